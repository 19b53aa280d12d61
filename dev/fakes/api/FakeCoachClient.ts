import type { CoachRequest } from '../../../contract/coach';
import { ApiError } from '../../../src/api/apiError';
import type { CoachClient } from '../../../src/api/coachClient';
import { FakeClient } from './FakeClient';
import { FIXED_COACH_REPLY } from './fixedReplies';

export class FakeCoachClient extends FakeClient implements CoachClient {
  replyText = FIXED_COACH_REPLY;

  askCoach(request: CoachRequest): Promise<string> {
    return this.handleRequest('askCoach', request, () => {
      if (!request.receipt) {
        throw new ApiError('premium_required');
      }
      return this.replyText;
    });
  }

  reportReply(text: string): Promise<void> {
    return this.handleRequest('reportReply', { text }, () => undefined);
  }
}
