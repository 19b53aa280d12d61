import type { CoachMessage } from '../domain/coach';
import type { SqlExecutor } from '../platform/database';

/** Returns the newest message first. */
export function listLatestCoachMessages(
  executor: SqlExecutor,
  { limit, offset = 0 }: { limit: number; offset?: number },
): Promise<CoachMessage[]> {
  return executor.execute<CoachMessage>(
    `SELECT id, role, text, created_at_ms AS createdAtMs FROM coach_messages
     ORDER BY created_at_ms DESC, rowid DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

export async function hasCoachMessage(executor: SqlExecutor, id: string): Promise<boolean> {
  const rows = await executor.execute('SELECT 1 FROM coach_messages WHERE id = ?', [id]);
  return rows.length > 0;
}

/** Skips a message whose id is already stored. */
export async function insertCoachMessages(
  executor: SqlExecutor,
  messages: CoachMessage[],
): Promise<void> {
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  await executor.execute(
    `INSERT INTO coach_messages (id, role, text, created_at_ms)
     SELECT value ->> 'id', value ->> 'role', value ->> 'text', value ->> 'createdAtMs'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(messages)],
  );
}

export async function deleteCoachMessages(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM coach_messages');
}
