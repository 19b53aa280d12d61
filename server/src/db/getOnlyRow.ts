import type { QueryResult, QueryResultRow } from 'pg';

/** For statements that always return one row, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row extends QueryResultRow>({ rows }: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row || rows.length > 1) {
    throw new Error(`rows must have length 1, got ${rows.length}`);
  }
  return row;
}
