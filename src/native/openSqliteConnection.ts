import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import type { SqlExecutor, SqlValue } from '../platform/database';
import { createPrivateDirectory } from './fileStorage';

const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/database`;

/**
 * op-sqlite binds a whole number above 2^31, such as a time in milliseconds, as a REAL. An INTEGER
 * column converts it without loss, but SQL that divides such a parameter must cast it first.
 */
export async function openSqliteConnection(): Promise<SqlExecutor> {
  await createPrivateDirectory(DATABASE_DIRECTORY);
  const connection = open({ name: 'stepmint.db', location: DATABASE_DIRECTORY });

  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await connection.execute(sql, parameters);
      return rows as Row[];
    },
  };
}
