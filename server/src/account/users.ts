import type { Pool } from 'pg';
import type { Account } from '../../../contract/account';
import { getOnlyRow } from '../db/getOnlyRow';

export const ACCOUNT_COLUMNS = 'id, email, display_name AS "displayName"';

export async function findOrCreateUser(pool: Pool, email: string): Promise<Account> {
  // DO NOTHING would return no row for an existing user.
  const result = await pool.query<Account>(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = $1
     RETURNING ${ACCOUNT_COLUMNS}`,
    [email],
  );
  return getOnlyRow(result);
}

export async function setDisplayName(
  pool: Pool,
  userId: string,
  displayName: string,
): Promise<void> {
  await pool.query('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}
