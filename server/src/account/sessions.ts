import { createHash, randomBytes } from 'node:crypto';
import type { Request } from 'express';
import type { Account } from '../../../contract/account';
import { DAY_MS } from '../constants';
import type { AppContext } from '../dependencies';
import { HttpError } from '../http/httpError';
import { ACCOUNT_COLUMNS } from './users';

const TOKEN_BYTE_COUNT = 32;
/** Exceeds the maximum duration of a challenge. */
const SESSION_LIFETIME_MS = 400 * DAY_MS;

/** A subquery for the signed-in user's id. `getSessionValues` returns its $1 and $2. */
export const SESSION_USER_ID =
  '(SELECT user_id FROM sessions WHERE token_hash = $1 AND expires_at > $2)';

type SessionContext = Pick<AppContext, 'pool' | 'clock'>;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function getTokenHash(request: Request): Buffer {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw new HttpError('unauthorized', 'The Authorization header must hold a bearer token');
  }
  return hashToken(token);
}

export function getSessionValues({ clock }: SessionContext, request: Request): [Buffer, Date] {
  return [getTokenHash(request), new Date(clock.getNowMs())];
}

/** Returns the new session's token. The database keeps only its hash. */
export async function createSession(
  { pool, clock }: SessionContext,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await pool.query('INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    hashToken(token),
    userId,
    new Date(clock.getNowMs() + SESSION_LIFETIME_MS),
  ]);
  return token;
}

export async function authenticateRequest(
  context: SessionContext,
  request: Request,
): Promise<Account> {
  const { rows } = await context.pool.query<Account>({
    name: 'authenticate-request',
    text: `SELECT ${ACCOUNT_COLUMNS} FROM users WHERE id = ${SESSION_USER_ID}`,
    values: getSessionValues(context, request),
  });
  const [account] = rows;
  if (!account) {
    throw new HttpError('unauthorized', 'The bearer token is unknown or expired');
  }
  return account;
}

/**
 * Returns the account's email address. It accepts an expired token, because a phone that has been
 * wiped cannot sign in again, and takes 401 to mean that the account no longer exists.
 */
export async function authenticateDeletion(
  { pool }: SessionContext,
  request: Request,
): Promise<string> {
  const { rows } = await pool.query<{ email: string }>(
    'SELECT email FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1',
    [getTokenHash(request)],
  );
  const [user] = rows;
  if (!user) {
    throw new HttpError('unauthorized', 'The bearer token is unknown');
  }
  return user.email;
}

export async function revokeSession({ pool }: SessionContext, request: Request): Promise<void> {
  await pool.query('DELETE FROM sessions WHERE token_hash = $1', [getTokenHash(request)]);
}
