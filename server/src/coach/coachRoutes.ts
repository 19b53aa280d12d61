import express, { Router } from 'express';
import { MAX_COACH_REPLY_LENGTH } from '../../../contract/coach';
import { coachRequestSchema } from '../../../contract/schemas/coach';
import type { AppContext } from '../dependencies';
import { HttpError } from '../http/httpError';
import { parseBody } from '../http/parseBody';
import { requirePremium } from '../premium/premiumAccess';
import { buildCoachRequest } from './buildCoachRequest';

// Fits the longest allowed chat at three bytes a character, with a summary and a receipt.
const readChatBody = express.json({ limit: '300kb' });

export function createCoachRoutes(context: AppContext): Router {
  return Router().post('/coach', readChatBody, async (request, response) => {
    const coachRequest = parseBody(request, coachRequestSchema);
    await requirePremium(context, request, coachRequest.receipt);
    const text = await context.modelClient.generateText(buildCoachRequest(coachRequest));
    if (text.length > MAX_COACH_REPLY_LENGTH) {
      const message = `The reply must have at most ${MAX_COACH_REPLY_LENGTH} characters, got ${text.length}`;
      throw new HttpError('model_failed', message);
    }
    response.json({ text });
  });
}
