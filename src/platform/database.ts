export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement and returns its rows. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Opens the file and applies pending migrations. Idempotent, and can be retried. */
  open(): Promise<void>;
  /**
   * Commits if `operation` resolves and rolls back if it rejects. Other statements wait until
   * then, so `operation` must use `transaction` and never the database itself.
   */
  runInTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}
