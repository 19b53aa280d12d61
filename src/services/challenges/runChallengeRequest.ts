import type { Session } from '../../../contract/account';
import type { Dependencies } from '../../platform/dependencies';
import { requireSession } from '../account/session';

/** Runs requests one at a time, so that a slow list response cannot undo a later join or leave. */
export function runChallengeRequest<Result>(
  dependencies: Dependencies,
  sendRequest: (session: Session) => Promise<Result>,
): Promise<Result> {
  return dependencies.locks.runExclusive('challengeRequests', async () =>
    sendRequest(await requireSession(dependencies)),
  );
}
