import express from 'express';
import { MEAL_TASK } from '../../analysis/analysisTasks';
import { startHttpServer } from '../../test-utils/loopbackServers';
import { createChatCompletionsClient } from '../chatCompletionsClient';
import { generateJson } from '../modelClient';

const APPLE = { name: 'Apple', grams: 180, kcal: 94, proteinG: 0.5, carbsG: 25, fatG: 0.3 };
const MEAL_JSON = JSON.stringify({ items: [APPLE] });

const replyWithChoice = choice => response => response.json({ choices: [choice] });
const replyWithContent = content =>
  replyWithChoice({ finish_reason: 'stop', message: { content } });
const replyWithItem = item => replyWithContent(JSON.stringify({ items: [{ ...APPLE, ...item }] }));
const replyWithStatus = status => response => response.sendStatus(status);

/** The model server gives `replies` in order, and repeats the last. */
async function startModelServer(replies, options = {}) {
  const requests = [];
  const url = await startHttpServer(
    express().post('/v1/chat/completions', express.json(), (request, response) => {
      const sendReply = replies[requests.length] ?? replies.at(-1);
      requests.push(request);
      sendReply(response);
    }),
  );
  const client = createChatCompletionsClient({
    baseUrl: `${url}/v1/`,
    modelName: 'vision-model',
    tokenLimitField: 'max_tokens',
    retryDelayMs: 0,
    ...options,
  });
  const message = { role: 'user', text: 'Analyse', jpegBase64: '/9j/' };
  return { requests, analyseMeal: () => generateJson(client, MEAL_TASK, message) };
}

it('sends the photo as a data URI, with the schema', async () => {
  const model = await startModelServer([replyWithContent(MEAL_JSON)]);

  await model.analyseMeal();

  expect(model.requests[0].body).toMatchObject({
    model: 'vision-model',
    max_tokens: 2048,
    response_format: { type: 'json_schema', json_schema: { schema: { required: ['items'] } } },
    messages: [
      { role: 'system', content: expect.stringContaining('"proteinG"') },
      {
        role: 'user',
        content: [
          { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,/9j/' } },
          { type: 'text', text: 'Analyse' },
        ],
      },
    ],
  });
});

it('sends the configured key as a bearer token', async () => {
  const model = await startModelServer([replyWithContent(MEAL_JSON)], { apiKey: 'model-key' });

  await model.analyseMeal();

  expect(model.requests[0].headers.authorization).toBe('Bearer model-key');
});

it.each([
  ['a good reply', [replyWithContent(MEAL_JSON)]],
  ['a fenced reply', [replyWithContent(`Here it is:\n\`\`\`json\n${MEAL_JSON}\n\`\`\``)]],
  ['inline reasoning', [replyWithContent(`<think>Maybe {"items": []}</think>\n${MEAL_JSON}`)]],
  ['fractional kcal', [replyWithItem({ kcal: 93.6 })]],
  ['a 429, then a good reply', [replyWithStatus(429), replyWithContent(MEAL_JSON)]],
  ['a 500, then a good reply', [replyWithStatus(500), replyWithContent(MEAL_JSON)]],
])('returns the items for %s', async (_name, replies) => {
  const model = await startModelServer(replies);

  expect(await model.analyseMeal()).toEqual({ items: [APPLE] });
});

it.each([
  [
    'a truncated reply',
    replyWithChoice({ finish_reason: 'length', message: { content: MEAL_JSON } }),
  ],
  ['unfinished JSON', replyWithContent(MEAL_JSON.slice(0, -2))],
  ['kcal out of range', replyWithItem({ kcal: 5001 })],
  ['negative grams', replyWithItem({ grams: -5 })],
  ['a refusal', replyWithChoice({ message: { content: null, refusal: 'No' } })],
  ['empty content', replyWithContent('')],
  ['an HTML page', response => response.send('<h1>Welcome</h1>')],
])('fails for %s', async (_name, reply) => {
  const model = await startModelServer([reply]);

  await expect(model.analyseMeal()).rejects.toMatchObject({ code: 'model_failed' });
});

it.each([
  [429, 2],
  [500, 2],
  [400, 1],
])('fails for a repeated status %i after %i requests', async (status, expectedRequestCount) => {
  const model = await startModelServer([replyWithStatus(status)]);

  await expect(model.analyseMeal()).rejects.toThrow(`returned status ${status}`);

  expect(model.requests).toHaveLength(expectedRequestCount);
});

it.each([
  ['headers', () => {}],
  ['the rest of the body', response => response.write('{"choices":')],
  ['a retry', replyWithStatus(503)],
])('stops at the deadline while waiting for %s', async (_name, reply) => {
  const model = await startModelServer([reply], { deadlineMs: 100, retryDelayMs: 600_000 });

  await expect(model.analyseMeal()).rejects.toThrow('no valid response within 100 ms');
});
