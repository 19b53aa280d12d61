import { createHash, randomBytes } from 'node:crypto';
import type { Request } from 'express';
import type { Account } from '../../../contract/account';
import { DAY_MS } from '../constants';
import type { AppContext } from '../dependencies';
import { HttpError } from '../http/httpError';
import { ACCOUNT_COLUMNS } from './users';

const TOKEN_BYTE_COUNT = 32;
/** Outlasts the longest challenge. */
const SESSION_LIFETIME_MS = 400 * DAY_MS;

type SessionContext = Pick<AppContext, 'pool' | 'clock'>;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function getBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw new HttpError('unauthorized', 'The Authorization header must hold a bearer token');
  }
  return token;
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
  { pool, clock }: SessionContext,
  request: Request,
): Promise<Account> {
  const { rows } = await pool.query<Account>({
    name: 'authenticate-request',
    text: `SELECT ${ACCOUNT_COLUMNS}
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE token_hash = $1 AND expires_at > $2`,
    values: [hashToken(getBearerToken(request)), new Date(clock.getNowMs())],
  });
  const [account] = rows;
  if (!account) {
    throw new HttpError('unauthorized', 'The bearer token is unknown or expired');
  }
  return account;
}

export async function revokeSession({ pool }: SessionContext, request: Request): Promise<void> {
  const tokenHash = hashToken(getBearerToken(request));
  await pool.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
