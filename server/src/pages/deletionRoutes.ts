import express, { Router } from 'express';
import { z } from 'zod/v3';
import { parseSignInCode } from '../../../contract/account';
import { parseEmail } from '../../../contract/text';
import { deleteUser } from '../account/deleteUser';
import { redeemEmailCode, sendEmailCode } from '../account/emailCodes';
import type { AppContext } from '../dependencies';
import { parseBody } from '../http/parseBody';
import { renderCodePage, renderEmailPage } from './deletionPages';
import { renderNoticePage } from './layout';

const readFormBody = express.urlencoded({ limit: '2kb' });
/** The first form sends the address, and the second adds the code. */
const formSchema = z.object({ email: z.string(), code: z.string().optional() });

export function createDeletionRoutes(context: AppContext): Router {
  const purpose = 'accountDeletion';
  const router = Router();

  router.get('/delete-account', (_request, response) => response.send(renderEmailPage()));

  router.post('/delete-account', readFormBody, async (request, response) => {
    const form = parseBody(request, formSchema);
    const email = parseEmail(form.email);
    if (!email) {
      const errorText = 'Enter an address like name@example.com.';
      return response.status(400).send(renderEmailPage(form.email, errorText));
    }
    if (form.code === undefined) {
      await sendEmailCode(context, request, { email, purpose });
      return response.send(renderCodePage(email));
    }

    const code = parseSignInCode(form.code);
    if (!code || !(await redeemEmailCode(context, request, { email, code, purpose }))) {
      const errorText = 'That code is wrong or has expired. Check it, or start again.';
      return response.status(400).send(renderCodePage(email, errorText));
    }
    await deleteUser(context, email);
    return response.send(
      renderNoticePage({
        icon: 'check',
        title: 'Account deleted',
        description: `We no longer hold an account or any challenge steps for ${email}.`,
      }),
    );
  });

  return router;
}
