import { Buffer } from 'node:buffer';
import express, { Router, type Request } from 'express';
import { MAX_PHOTO_BYTES, type PhotoAnalysisRequest } from '../../../contract/analysis';
import { photoAnalysisRequestSchema } from '../../../contract/schemas/analysis';
import type { AppContext } from '../dependencies';
import { HttpError } from '../http/httpError';
import { parseBody } from '../http/parseBody';
import { generateJson, type ModelMessage } from '../model/modelClient';
import { findSubscriptionId, requirePremium } from '../premium/premiumAccess';
import { EXERCISE_TASK, MEAL_TASK } from './analysisTasks';

// Fits the largest photo, which Base64 makes a third larger, and a receipt.
const readPhotoBody = express.json({ limit: '7mb' });

function parsePhotoRequest(request: Request): PhotoAnalysisRequest {
  const body = parseBody(request, photoAnalysisRequestSchema);
  const byteCount = Buffer.byteLength(body.jpegBase64, 'base64');
  if (byteCount > MAX_PHOTO_BYTES) {
    const message = `jpegBase64 must hold at most ${MAX_PHOTO_BYTES} bytes, got ${byteCount}`;
    throw new HttpError('payload_too_large', message);
  }
  return body;
}

function toPhotoMessage(jpegBase64: string): ModelMessage {
  return { role: 'user', text: 'Analyse this photo.', jpegBase64 };
}

export function createAnalysisRoutes(context: AppContext): Router {
  const { modelClient, rateLimiter } = context;
  const router = Router();

  router.post('/analyse-meal', readPhotoBody, async (request, response) => {
    const { jpegBase64, receipt } = parsePhotoRequest(request);
    const subscriptionId = await findSubscriptionId(context, request, receipt);
    if (subscriptionId) {
      await rateLimiter.countByKey('modelRequestsPerSubscription', subscriptionId);
    } else {
      // In this order, one address cannot use up everyone's allowance.
      await rateLimiter.countByIp('freeAnalysesPerIp', request);
      await rateLimiter.countByKey('freeAnalysesInTotal', 'all');
    }
    response.json(await generateJson(modelClient, MEAL_TASK, toPhotoMessage(jpegBase64)));
  });

  router.post('/analyse-exercise', readPhotoBody, async (request, response) => {
    const { jpegBase64, receipt } = parsePhotoRequest(request);
    await requirePremium(context, request, receipt);
    response.json(await generateJson(modelClient, EXERCISE_TASK, toPhotoMessage(jpegBase64)));
  });

  return router;
}
