import {
  addChallenge,
  createSignedInDependencies,
  getLatestSignInCode,
} from '../../../test-utils/challengeFixtures';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { getChallengeCache } from '../../challenges/challengeCache';
import { refreshLeaderboard, syncChallenges } from '../../challenges/syncChallenges';
import { deleteAllData } from '../../deletion/deleteAllData';
import { requestSignInCode, signIn, signOut } from '../accountActions';
import { getAccountState } from '../session';

async function signInByEmail(dependencies, email) {
  await requestSignInCode(dependencies, email);
  await signIn(dependencies, { email, code: getLatestSignInCode(dependencies) });
}

/** Refreshes a leaderboard, and runs `action` before the server's response arrives. */
function refreshDuring(dependencies, action) {
  const { id } = addChallenge(dependencies, { Alex: {}, Maya: {} });
  const client = dependencies.api.challenges;
  const response = client.getLeaderboard(id);
  client.getLeaderboard = async () => {
    await response;
    await action();
    return response;
  };
  return refreshLeaderboard(dependencies, id);
}

it('is signed out after a reinstall that kept the token in the keychain', async () => {
  const dependencies = await createTestDependencies();
  await dependencies.tokenStorage.setToken('token-of-an-earlier-install');

  expect(await getAccountState(dependencies)).toEqual({ account: null, expiredEmail: null });
});

it('removes the account and every cached leaderboard at sign-out', async () => {
  const dependencies = await createSignedInDependencies();
  await refreshLeaderboard(dependencies, addChallenge(dependencies, { Alex: {} }).id);

  await signOut(dependencies);

  expect(await dependencies.storage.getAllKeys()).toEqual(['profile']);
});

it("does not pass an expired session's challenges to the next account", async () => {
  const dependencies = await createSignedInDependencies();
  addChallenge(dependencies, { Alex: {} });
  await syncChallenges(dependencies);
  await dependencies.tokenStorage.clearToken();

  await signInByEmail(dependencies, 'sam@example.com');

  expect(await getChallengeCache(dependencies)).toBeNull();
});

it('drops a response that arrives after a change of account', async () => {
  const dependencies = await createSignedInDependencies();

  await refreshDuring(dependencies, () => signInByEmail(dependencies, 'sam@example.com'));

  expect(await getChallengeCache(dependencies)).toBeNull();
});

it('drops a response that arrives after all data was deleted', async () => {
  const dependencies = await createSignedInDependencies();

  await refreshDuring(dependencies, () => deleteAllData(dependencies));

  expect(JSON.stringify(dependencies.storage.state)).not.toContain('Maya');
});

it('finishes a pending account deletion before the same address signs in again', async () => {
  const dependencies = await createSignedInDependencies();
  dependencies.networkStatus.setOnline(false);
  await deleteAllData(dependencies);
  dependencies.networkStatus.setOnline(true);

  await signInByEmail(dependencies, 'alex@example.com');

  expect((await getAccountState(dependencies)).account.displayName).toBeNull();
});
