import type { CoachRequest } from '../../contract/coach';
import { coachReplySchema } from '../../contract/schemas/coach';
import { emptyResponseSchema } from '../../contract/schemas/common';
import { LONG_TIMEOUT_MS, type HttpClient } from './httpClient';

export interface CoachClient {
  /** Returns the text of the coach's reply. */
  askCoach(request: CoachRequest): Promise<string>;
  /** Mails the reply's text, and nothing else from the chat, to the support handler. */
  reportReply(text: string): Promise<void>;
}

export function createCoachClient(http: HttpClient): CoachClient {
  return {
    async askCoach(request) {
      const { text } = await http.sendRequest({
        method: 'POST',
        path: '/coach',
        body: request,
        responseSchema: coachReplySchema,
        timeoutMs: LONG_TIMEOUT_MS,
      });
      return text;
    },

    reportReply: text =>
      http.sendRequest({
        method: 'POST',
        path: '/coach-reports',
        body: { text },
        responseSchema: emptyResponseSchema,
        timeoutMs: LONG_TIMEOUT_MS,
      }),
  };
}
