import { leaveAllChallenges } from '../challenges/membership';
import { runInTransaction } from '../db/runInTransaction';
import type { AppContext } from '../dependencies';

/** Deletes the account with its sessions and challenge rows. Does nothing without an account. */
export function deleteUser({ pool, clock }: AppContext, email: string): Promise<void> {
  return runInTransaction(pool, async client => {
    // The lock keeps the user from joining a challenge meanwhile.
    const { rows } = await client.query<{ id: string }>(
      'SELECT id FROM users WHERE email = $1 FOR UPDATE',
      [email],
    );
    const [user] = rows;
    if (user) {
      await leaveAllChallenges(client, user.id, clock.getNowMs());
      await client.query('DELETE FROM users WHERE id = $1', [user.id]);
    }
  });
}
