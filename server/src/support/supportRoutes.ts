import { Router } from 'express';
import { coachReplySchema } from '../../../contract/schemas/coach';
import { supportRequestSchema } from '../../../contract/schemas/support';
import type { AppContext } from '../dependencies';
import { parseBody, readJsonBody } from '../http/parseBody';
import { findSubscriptionId } from '../premium/premiumAccess';

export function createSupportRoutes(context: AppContext): Router {
  const { mailer, config, rateLimiter } = context;
  const router = Router();

  router.post('/support-requests', readJsonBody, async (request, response) => {
    const { replyAddress, message, receipt } = parseBody(request, supportRequestSchema);
    await rateLimiter.countByIp('supportMailsPerIp', request);
    const isPriority = (await findSubscriptionId(context, request, receipt)) !== null;
    await mailer.sendMail({
      to: config.supportEmail,
      replyTo: replyAddress,
      subject: `${isPriority ? '[Priority] ' : ''}Support request from ${replyAddress}`,
      priority: isPriority ? 'high' : 'normal',
      text: message,
    });
    response.status(204).end();
  });

  router.post('/coach-reports', readJsonBody, async (request, response) => {
    const { text } = parseBody(request, coachReplySchema);
    await rateLimiter.countByIp('supportMailsPerIp', request);
    await mailer.sendMail({
      to: config.supportEmail,
      subject: 'Reported coach reply',
      text: `A user reported this reply from the coach:\n\n${text}`,
    });
    response.status(204).end();
  });

  return router;
}
