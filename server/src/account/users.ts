import type { Pool } from 'pg';
import type { Account } from '../../../contract/account';
import { leaveAllChallenges } from '../challenges/membership';
import { getOnlyRow } from '../db/getOnlyRow';
import { runInTransaction } from '../db/runInTransaction';

export const ACCOUNT_COLUMNS = 'users.id, users.email, users.display_name AS "displayName"';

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

/** Deletes the account with its sessions and challenge rows. Does nothing without an account. */
export function deleteUser(pool: Pool, email: string): Promise<void> {
  return runInTransaction(pool, async client => {
    // The lock keeps the user from joining a challenge meanwhile.
    const { rows } = await client.query<{ id: string }>(
      'SELECT id FROM users WHERE email = $1 FOR UPDATE',
      [email],
    );
    const [user] = rows;
    if (user) {
      await leaveAllChallenges(client, user.id);
      await client.query('DELETE FROM users WHERE id = $1', [user.id]);
    }
  });
}
