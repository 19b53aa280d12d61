import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlExecutor, SqlValue } from '../../src/platform/database';

export function createSqlJsConnection(sqlJsDatabase: SqlJsDatabase): SqlExecutor {
  return {
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = sqlJsDatabase.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
