import { FakeAccountClient } from './FakeAccountClient';
import { FakeAnalysisClient } from './FakeAnalysisClient';
import { FakeBackend } from './FakeBackend';
import { FakeChallengesClient } from './FakeChallengesClient';
import type { FakeClientOptions } from './FakeClient';
import { FakeCoachClient } from './FakeCoachClient';
import { FakeMotivationClient } from './FakeMotivationClient';
import { FakeSupportClient } from './FakeSupportClient';

/**
 * To seed a signed-in user with a challenge:
 *
 *     const user = api.backend.addUser({ displayName: 'Alex' });
 *     await api.account.signInAs(user);
 *     api.backend.addChallenge({ name, startDate, endDate, participants: [{ userId: user.id }] });
 */
export function createFakeApiClients({
  backend = new FakeBackend(),
  ...device
}: Omit<FakeClientOptions, 'backend'> & { backend?: FakeBackend }) {
  const options = { ...device, backend };
  return {
    backend,
    account: new FakeAccountClient(options),
    challenges: new FakeChallengesClient(options),
    analysis: new FakeAnalysisClient(options),
    coach: new FakeCoachClient(options),
    motivation: new FakeMotivationClient(options),
    support: new FakeSupportClient(options),
  };
}
