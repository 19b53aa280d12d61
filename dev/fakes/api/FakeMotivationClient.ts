import type { MotivationClient } from '../../../src/api/motivationClient';
import { FakeClient } from './FakeClient';
import { FIXED_MOTIVATION_LINE } from './fixedReplies';

export class FakeMotivationClient extends FakeClient implements MotivationClient {
  line = FIXED_MOTIVATION_LINE;

  getMotivationLine(): Promise<string> {
    return this.handleRequest('getMotivationLine', null, () => this.line);
  }
}
