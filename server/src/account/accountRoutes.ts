import { Router } from 'express';
import type { Account, Session } from '../../../contract/account';
import {
  accountUpdateSchema,
  signInCodeRequestSchema,
  signInRequestSchema,
} from '../../../contract/schemas/account';
import type { AppContext } from '../dependencies';
import { HttpError } from '../http/httpError';
import { parseBody, readJsonBody } from '../http/parseBody';
import { deleteUser } from './deleteUser';
import { redeemEmailCode, sendEmailCode } from './emailCodes';
import {
  authenticateDeletion,
  authenticateRequest,
  createSession,
  revokeSession,
} from './sessions';
import { findOrCreateUser, setDisplayName } from './users';

export function createAccountRoutes(context: AppContext): Router {
  const { pool } = context;
  const router = Router();

  router.post('/sign-in-codes', readJsonBody, async (request, response) => {
    const { email } = parseBody(request, signInCodeRequestSchema);
    await sendEmailCode(context, request, { email, purpose: 'signIn' });
    response.status(204).end();
  });

  router.post('/sessions', readJsonBody, async (request, response) => {
    const { email, code } = parseBody(request, signInRequestSchema);
    if (!(await redeemEmailCode(context, request, { email, code, purpose: 'signIn' }))) {
      throw new HttpError('invalid_code', 'code is wrong, expired, used or out of attempts');
    }
    const account = await findOrCreateUser(pool, email);
    const token = await createSession(context, account.id);
    response.status(201).json({ token, account } satisfies Session);
  });

  router.delete('/sessions/current', async (request, response) => {
    await revokeSession(context, request);
    response.status(204).end();
  });

  router.get('/account', async (request, response) => {
    response.json(await authenticateRequest(context, request));
  });

  router.patch('/account', readJsonBody, async (request, response) => {
    const account = await authenticateRequest(context, request);
    const { displayName } = parseBody(request, accountUpdateSchema);
    await setDisplayName(pool, account.id, displayName);
    response.json({ ...account, displayName } satisfies Account);
  });

  router.delete('/account', async (request, response) => {
    const email = await authenticateDeletion(context, request);
    await deleteUser(context, email);
    response.status(204).end();
  });

  return router;
}
