import { addChallenge, createSignedInDependencies } from '../../../test-utils/challengeFixtures';
import { getCachedLeaderboard, getChallengeCache } from '../challengeCache';
import { joinChallenge, leaveChallenge } from '../membership';
import { syncChallenges } from '../syncChallenges';

async function createJoinedChallenge() {
  const dependencies = await createSignedInDependencies();
  const challenge = addChallenge(dependencies, { Maya: {} });
  await joinChallenge(dependencies, challenge.inviteCode);
  return { dependencies, challenge };
}

it('caches one challenge after joining twice', async () => {
  const { dependencies, challenge } = await createJoinedChallenge();

  await joinChallenge(dependencies, challenge.inviteCode);

  expect((await getChallengeCache(dependencies)).challenges).toHaveLength(1);
});

it("removes the other participants' daily steps from the phone after leaving", async () => {
  const { dependencies, challenge } = await createJoinedChallenge();

  await leaveChallenge(dependencies, challenge.id);

  expect(await getCachedLeaderboard(dependencies, challenge.id)).toEqual([]);
});

it('leaves a challenge from which the owner has already removed the user', async () => {
  const { dependencies, challenge } = await createJoinedChallenge();
  challenge.participants.pop();

  await leaveChallenge(dependencies, challenge.id);

  expect((await getChallengeCache(dependencies)).challenges).toEqual([]);
});

it('does not let a concurrent sync restore a challenge that the user has left', async () => {
  const { dependencies, challenge } = await createJoinedChallenge();
  const outdatedList = await dependencies.api.challenges.listChallenges();
  dependencies.api.challenges.listChallenges = async () => outdatedList;

  await Promise.all([syncChallenges(dependencies), leaveChallenge(dependencies, challenge.id)]);

  expect((await getChallengeCache(dependencies)).challenges).toEqual([]);
});
