import type { ChallengeDraft, DailySteps } from '../../contract/challenges';
import type { FakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { seedSession } from '../../dev/scenarios/seedSession';
import { createTestDependencies, type TestOptions } from './createTestDependencies';

/** Returns the fakes of a phone on which Alex is signed in. */
export async function createSignedInDependencies(options?: TestOptions) {
  const dependencies = await createTestDependencies(options);
  await seedSession(dependencies);
  return dependencies;
}

/**
 * Adds "New Year Miles", 4 to 10 January 2027, to the fake backend. `stepsByName` lists the
 * participants, owner first. A name that has no account gets one.
 */
export function addChallenge(
  { api: { backend }, clock }: FakeDependencies,
  stepsByName: Record<string, DailySteps>,
  overrides: Partial<ChallengeDraft> = {},
) {
  const users = Object.values(backend.state.usersById);
  const participants = Object.entries(stepsByName).map(([displayName, dailySteps]) => {
    const user = users.find(candidate => candidate.displayName === displayName);
    const { id: userId } = user ?? backend.addUser({ displayName });
    return { userId, dailySteps, updatedAtMs: clock.getNowMs() };
  });

  return backend.addChallenge({
    name: 'New Year Miles',
    startDate: '2027-01-04',
    endDate: '2027-01-10',
    inviteCode: 'K7M2QX9P',
    participants,
    ...overrides,
  });
}

export function getLatestSignInCode({ api }: FakeDependencies): string {
  return api.backend.state.sentCodes[0]?.code ?? '';
}

/** Returns the body of every step upload, oldest first. */
export function listUploads({ api }: FakeDependencies): unknown[] {
  return api.challenges.requests
    .filter(request => request.name === 'uploadDailySteps')
    .map(request => request.body);
}

/** Makes the backend answer the stored token with 401. */
export function revokeSessions({ api }: FakeDependencies): void {
  api.backend.state.userIdsByToken = {};
}
