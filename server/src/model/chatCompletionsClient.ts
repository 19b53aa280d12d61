import { setTimeout as waitForDelay } from 'node:timers/promises';
import { z } from 'zod';
import { HttpError } from '../http/httpError';
import type { ModelClient, ModelMessage, ModelRequest } from './modelClient';

/** Leaves time to answer before the app's own 30-second timeout. */
const DEFAULT_DEADLINE_MS = 25_000;
const DEFAULT_RETRY_DELAY_MS = 1000;
/** Includes reasoning tokens, so it is far above the length of a reply. */
const MAX_TOKEN_COUNT = 2048;

export interface ChatCompletionsOptions {
  /** The URL before `/chat/completions`, such as `http://127.0.0.1:11434/v1`. */
  baseUrl: string;
  modelName: string;
  apiKey?: string;
  tokenLimitField: 'max_tokens' | 'max_completion_tokens';
  /** Covers the request, its retry and reading the body. */
  deadlineMs?: number;
  retryDelayMs?: number;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

function toChatMessage({ role, text, jpegBase64 }: ModelMessage) {
  if (!jpegBase64) {
    return { role, content: text };
  }
  const image = { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpegBase64}` } };
  return { role, content: [image, { type: 'text', text }] };
}

function getReplyText(completion: unknown): string {
  const [{ finish_reason: finishReason, message }] = completionSchema.parse(completion).choices;
  if (finishReason === 'length' || finishReason === 'content_filter') {
    throw new HttpError('model_failed', `The model stopped with finish_reason ${finishReason}`);
  }
  // Inline reasoning can lack its opening tag, which some chat templates put in the prompt.
  const text = message.content?.replace(/^.*<\/think>/s, '').trim();
  if (message.refusal || !text) {
    throw new HttpError('model_failed', 'The model refused or returned no content');
  }
  return text;
}

/** Implements the Chat Completions protocol that Ollama, llama.cpp and vLLM serve. */
export function createChatCompletionsClient({
  baseUrl,
  modelName,
  apiKey,
  tokenLimitField,
  deadlineMs = DEFAULT_DEADLINE_MS,
  retryDelayMs = DEFAULT_RETRY_DELAY_MS,
}: ChatCompletionsOptions): ModelClient {
  const url = `${baseUrl.replace(/\/$/, '')}/chat/completions`;

  function postRequest({ systemPrompt, messages, jsonSchema }: ModelRequest, signal: AbortSignal) {
    return fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model: modelName,
        messages: [{ role: 'system', content: systemPrompt }, ...messages.map(toChatMessage)],
        response_format: jsonSchema && { type: 'json_schema', json_schema: jsonSchema },
        [tokenLimitField]: MAX_TOKEN_COUNT,
      }),
      signal,
    });
  }

  async function fetchCompletion(request: ModelRequest): Promise<unknown> {
    const signal = AbortSignal.timeout(deadlineMs);
    let response = await postRequest(request, signal);
    if (response.status === 429 || response.status >= 500) {
      await response.body?.cancel();
      await waitForDelay(retryDelayMs, undefined, { signal });
      response = await postRequest(request, signal);
    }
    if (!response.ok) {
      await response.body?.cancel();
      throw new HttpError('model_failed', `The model server returned status ${response.status}`);
    }
    return response.json();
  }

  return {
    async generateText(request) {
      try {
        return getReplyText(await fetchCompletion(request));
      } catch (cause) {
        if (cause instanceof HttpError) {
          throw cause;
        }
        const message = `The model server gave no valid response within ${deadlineMs} ms`;
        throw new HttpError('model_failed', message, { cause });
      }
    },
  };
}
