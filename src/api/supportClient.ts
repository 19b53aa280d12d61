import { emptyResponseSchema } from '../../contract/schemas/common';
import type { SupportRequest } from '../../contract/support';
import { LONG_TIMEOUT_MS, type HttpClient } from './httpClient';

export interface SupportClient {
  sendSupportRequest(request: SupportRequest): Promise<void>;
}

export function createSupportClient(http: HttpClient): SupportClient {
  return {
    sendSupportRequest: request =>
      http.sendRequest({
        method: 'POST',
        path: '/support-requests',
        body: request,
        responseSchema: emptyResponseSchema,
        timeoutMs: LONG_TIMEOUT_MS,
      }),
  };
}
