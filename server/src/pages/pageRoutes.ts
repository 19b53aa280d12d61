import express, { Router } from 'express';
import { parseInviteCode } from '../../../contract/inviteCodes';
import { PRIVACY_STATEMENT } from '../../../contract/privacy';
import { getInvite } from '../challenges/invites';
import { createNotFoundError } from '../challenges/notFoundError';
import { PUBLIC_DIRECTORY } from '../constants';
import type { AppContext } from '../dependencies';
import { createErrorHandler } from '../http/errorHandler';
import type { HttpError } from '../http/httpError';
import { createDeletionRoutes } from './deletionRoutes';
import { renderInvitePage } from './invitePage';
import { renderNoticePage } from './layout';
import { renderStatementPage } from './statementPage';
import { TERMS_OF_USE } from './termsOfUse';

function renderErrorPage({ code }: HttpError): string {
  if (code === 'challenge_not_found') {
    return renderNoticePage({
      icon: 'search',
      title: 'Challenge not found',
      description:
        'This challenge has ended, or the link is incomplete. Ask your friend for a new invite.',
    });
  }
  return renderNoticePage({
    icon: 'clock',
    title: code === 'rate_limited' ? 'Too many tries' : 'Something went wrong',
    description: 'Nothing was changed. Please go back and try again later.',
  });
}

export function createPageRoutes(context: AppContext): Router {
  const { supportEmail, appStoreUrl } = context.config;
  const router = Router();

  router.use('/assets', express.static(PUBLIC_DIRECTORY));

  router.get('/join/:inviteCode', async (request, response) => {
    const inviteCode = parseInviteCode(request.params.inviteCode);
    if (!inviteCode) {
      throw createNotFoundError('inviteCode', request.params.inviteCode);
    }
    const invite = await getInvite(context, request, null);
    response.setHeader('X-Robots-Tag', 'noindex');
    response.send(renderInvitePage(invite, inviteCode, appStoreUrl));
  });

  router.get('/privacy', (_request, response) => {
    response.send(
      renderStatementPage({
        title: 'Privacy',
        description: 'What stays on your phone, what can leave it, and how to delete it.',
        sections: PRIVACY_STATEMENT,
        supportEmail,
      }),
    );
  });

  router.get('/terms', (_request, response) => {
    response.send(
      renderStatementPage({
        title: 'Terms of use',
        description: 'What you can expect from Stepmint, and what we ask of you.',
        sections: TERMS_OF_USE,
        supportEmail,
      }),
    );
  });

  router.use(createDeletionRoutes(context));
  router.use(
    createErrorHandler(context.logger, (response, error) => response.send(renderErrorPage(error))),
  );
  return router;
}
