import { randomUUID } from 'node:crypto';
import { createFakeApiClients } from '../../../dev/fakes/api/createFakeApiClients';
import { FakeBackend } from '../../../dev/fakes/api/FakeBackend';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeNetworkStatus } from '../../../dev/fakes/fakeDevice';
import { FakeTokenStorage } from '../../../dev/fakes/fakeStorage';
import { TEST_RECEIPT } from '../../../dev/fakes/testReceipt';
import { createApiClients } from '../../../src/api/apiClients';
import { DRAFT } from '../test-utils/challengeRequests';
import { JPEG_BASE64, startTestApp } from '../test-utils/startTestApp';

async function startRealBackend() {
  const { url, clock, smtp } = await startTestApp();
  return {
    clock,
    createClients: tokenStorage => createApiClients({ baseUrl: url, tokenStorage, clock }),
    getLatestCode: smtp.getLatestCode,
  };
}

function startFakeBackend() {
  const options = {
    backend: new FakeBackend(),
    clock: new FakeClock('2027-01-08T12:00Z'),
    networkStatus: new FakeNetworkStatus(),
  };
  return {
    clock: options.clock,
    createClients: tokenStorage => createFakeApiClients({ ...options, tokenStorage }),
    getLatestCode: () => options.backend.state.sentCodes[0].code,
  };
}

// The fakes pass the same tests, so that component tests see what the server would answer.
describe.each([
  ["the app's clients against the server", startRealBackend],
  ['the fake clients', startFakeBackend],
])('%s', (_name, startBackend) => {
  let backend, tokenStorage, api;

  beforeEach(async () => {
    backend = await startBackend();
    tokenStorage = new FakeTokenStorage();
    api = backend.createClients(tokenStorage);
  });

  async function signIn({ account }, displayName) {
    const email = `${displayName.toLowerCase()}@example.com`;
    await account.requestSignInCode(email);
    await account.signIn({ email, code: backend.getLatestCode() });
    return account.setDisplayName(displayName);
  }

  async function createSharedChallenge() {
    const friendApi = backend.createClients(new FakeTokenStorage());
    await signIn(api, 'Maya');
    const friend = await signIn(friendApi, 'Jonas');
    const challenge = await api.challenges.createChallenge({ id: randomUUID(), ...DRAFT });
    await friendApi.challenges.joinChallenge(challenge.inviteCode);
    return { challenge, friend, friendApi };
  }

  it("shows a friend's upload on the leaderboard", async () => {
    const { challenge, friendApi } = await createSharedChallenge();

    await friendApi.challenges.uploadDailySteps({ '2027-01-07': 1, '2027-01-08': 4200 });

    expect((await api.challenges.getLeaderboard(challenge.id)).participants).toMatchObject([
      { displayName: 'Jonas', totalSteps: 4200, updatedAtMs: Date.parse('2027-01-08T12:00Z') },
      { displayName: 'Maya', totalSteps: 0, updatedAtMs: null },
    ]);
  });

  it('names the new owner on the invite after the owner leaves', async () => {
    const { challenge } = await createSharedChallenge();

    await api.challenges.leaveChallenge(challenge.id);

    expect((await api.challenges.getInvite(challenge.inviteCode)).ownerName).toBe('Jonas');
  });

  it('lists a challenge without its removed participant', async () => {
    const { challenge, friend } = await createSharedChallenge();

    await api.challenges.removeParticipant(challenge.id, friend.id);

    expect(await api.challenges.listChallenges()).toMatchObject([
      { ...DRAFT, participants: [{ displayName: 'Maya' }] },
    ]);
  });

  it('keeps a final result after the winner leaves', async () => {
    const { challenge, friendApi } = await createSharedChallenge();
    await friendApi.challenges.uploadDailySteps({ '2027-01-08': 4200 });
    backend.clock.setNow('2027-01-16T12:00Z');

    await friendApi.challenges.leaveChallenge(challenge.id);

    expect(await api.challenges.getLeaderboard(challenge.id)).toMatchObject({
      participantCount: 2,
      participants: [{ displayName: 'Maya', rank: 2 }],
    });
  });

  it('rejects a removal from a final result', async () => {
    const { challenge, friend } = await createSharedChallenge();
    backend.clock.setNow('2027-01-16T12:00Z');

    const request = api.challenges.removeParticipant(challenge.id, friend.id);

    await expect(request).rejects.toMatchObject({ code: 'challenge_final' });
  });

  it('rejects a code that was never sent', async () => {
    const request = api.account.signIn({ email: 'maya@example.com', code: '123456' });

    await expect(request).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it('clears a token that is refused', async () => {
    await tokenStorage.setToken('revoked');

    await expect(api.challenges.listChallenges()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(await tokenStorage.getToken()).toBeNull();
  });

  it.each(['signOut', 'deleteAccount'])('clears the token in %s', async methodName => {
    await signIn(api, 'Maya');

    await api.account[methodName]();

    expect(await tokenStorage.getToken()).toBeNull();
  });

  it("keeps the current session when an earlier user's deletion is sent twice", async () => {
    await signIn(api, 'Maya');
    const earlierToken = await tokenStorage.getToken();
    await signIn(api, 'Jonas');

    await api.account.deleteAccount(earlierToken);
    const repeatedDeletion = api.account.deleteAccount(earlierToken);

    await expect(repeatedDeletion).rejects.toMatchObject({ code: 'unauthorized' });
    expect((await api.account.setDisplayName('Jo')).email).toBe('jonas@example.com');
  });

  it('analyses a meal', async () => {
    const items = await api.analysis.analyseMeal({ jpegBase64: JPEG_BASE64, receipt: null });

    expect(items.map(item => item.name)).toEqual(['Grilled salmon', 'White rice', 'Broccoli']);
  });

  it('analyses an exercise', async () => {
    const request = { jpegBase64: JPEG_BASE64, receipt: TEST_RECEIPT };

    expect(await api.analysis.analyseExercise(request)).toEqual({ type: 'run', durationMin: 32 });
  });

  it('asks the coach', async () => {
    const request = { messages: [{ role: 'user', text: 'Hi' }], receipt: TEST_RECEIPT };

    expect(await api.coach.askCoach(request)).toContain('20-minute walk');
  });

  it('reports a coach reply', async () => {
    await expect(api.coach.reportReply('Skip dinner.')).resolves.toBeUndefined();
  });

  it('gets a motivation line', async () => {
    expect(await api.motivation.getMotivationLine()).toContain('Keep showing up');
  });

  it('sends a support request', async () => {
    const request = { replyAddress: 'maya@example.com', message: 'Hello', receipt: null };

    await expect(api.support.sendSupportRequest(request)).resolves.toBeUndefined();
  });
});
