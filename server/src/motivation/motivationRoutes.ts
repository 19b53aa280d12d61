import { Router } from 'express';
import { z } from 'zod';
import { HOUR_MS } from '../constants';
import type { AppContext } from '../dependencies';
import { generateJson } from '../model/modelClient';
import { createExpiringCache } from '../utils/expiringCache';

/** Longer lines are cut off in a notification. */
const MAX_LINE_LENGTH = 140;
const MOTIVATION_TASK = {
  name: 'motivation',
  replySchema: z.object({ line: z.string().trim().min(1).max(MAX_LINE_LENGTH) }),
  instructions: `You write the text of a daily weigh-in reminder for a health app.
Write one warm, original sentence of at most 100 characters about the habit of weighing in consistently.
Readers may want to lose, keep or gain weight, so mention no direction, number, diet or body shape. Use no emoji.`,
};

export function createMotivationRoutes({ modelClient, clock }: AppContext): Router {
  // Every user gets the same line, so the cache also bounds this public route's model calls.
  const cache = createExpiringCache<{ line: string }>(clock);

  async function generateLine() {
    const value = await generateJson(modelClient, MOTIVATION_TASK, {
      role: 'user',
      text: 'Write a new line.',
    });
    return { value, expiresAtMs: clock.getNowMs() + HOUR_MS };
  }

  return Router().get('/motivation', async (_request, response) => {
    response.json(await cache.getValue('line', generateLine));
  });
}
