import { motivationSchema } from '../../contract/schemas/motivation';
import { LONG_TIMEOUT_MS, type HttpClient } from './httpClient';

export interface MotivationClient {
  /** Returns a line for the weigh-in reminder. The request carries no health data. */
  getMotivationLine(): Promise<string>;
}

export function createMotivationClient(http: HttpClient): MotivationClient {
  return {
    async getMotivationLine() {
      const { line } = await http.sendRequest({
        method: 'GET',
        path: '/motivation',
        responseSchema: motivationSchema,
        timeoutMs: LONG_TIMEOUT_MS,
      });
      return line;
    },
  };
}
