import type { SupportRequest } from '../../../contract/support';
import type { SupportClient } from '../../../src/api/supportClient';
import { FakeClient } from './FakeClient';

export class FakeSupportClient extends FakeClient implements SupportClient {
  sendSupportRequest(request: SupportRequest): Promise<void> {
    return this.handleRequest('sendSupportRequest', request, () => undefined);
  }
}
