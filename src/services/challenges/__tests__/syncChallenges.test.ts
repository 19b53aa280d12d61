import { listBadges } from '../../../db/badges';
import {
  addChallenge,
  createSignedInDependencies,
  listUploads,
} from '../../../test-utils/challengeFixtures';
import { seedSteps } from '../../../test-utils/seedSteps';
import { getCachedLeaderboard, getChallengeCache } from '../challengeCache';
import { joinChallenge } from '../membership';
import { refreshLeaderboard, syncChallenges } from '../syncChallenges';

describe('uploads', () => {
  it("hold only dates inside the user's challenges", async () => {
    const dependencies = await createSignedInDependencies();
    addChallenge(dependencies, { Alex: {} }, { startDate: '2027-01-06', endDate: '2027-01-06' });
    addChallenge(dependencies, { Alex: {} }, { startDate: '2027-01-08' });
    await seedSteps(dependencies, {
      '2027-01-05': 5000,
      '2027-01-06': 6000,
      '2027-01-07': 7000,
      '2027-01-08': 8000,
    });

    await syncChallenges(dependencies);

    expect(listUploads(dependencies)).toEqual([
      { dailySteps: { '2027-01-06': 6000, '2027-01-08': 8000 } },
    ]);
  });

  it.each([
    ['wait for the start date', '2027-01-03T12:00', 0],
    ['continue while the result is provisional', '2027-01-11T12:00', 1],
    ['stop when the result is final', '2027-01-13T12:00', 0],
  ])('%s', async (_, now, expectedCount) => {
    const dependencies = await createSignedInDependencies({ now });
    addChallenge(dependencies, { Alex: {} });

    await syncChallenges(dependencies);

    expect(listUploads(dependencies)).toHaveLength(expectedCount);
  });

  it('include steps that the sensor has not synced yet', async () => {
    const dependencies = await createSignedInDependencies();
    addChallenge(dependencies, { Alex: {} });
    dependencies.stepSource.addSteps(700, '2027-01-08T11:00');

    await syncChallenges(dependencies);

    expect(listUploads(dependencies)).toEqual([{ dailySteps: { '2027-01-08': 700 } }]);
  });

  it("cap a day at the server's limit", async () => {
    const dependencies = await createSignedInDependencies();
    addChallenge(dependencies, { Alex: {} });
    await seedSteps(dependencies, { '2027-01-05': 250_000 });

    await syncChallenges(dependencies);

    expect(listUploads(dependencies)).toEqual([{ dailySteps: { '2027-01-05': 200_000 } }]);
  });

  it("count a late joiner's steps from the start date", async () => {
    const dependencies = await createSignedInDependencies();
    addChallenge(dependencies, { Maya: {} });
    await seedSteps(dependencies, { '2027-01-03': 100, '2027-01-04': 4000, '2027-01-08': 500 });
    const challengeId = await joinChallenge(dependencies, 'K7M2QX9P');

    await refreshLeaderboard(dependencies, challengeId);

    const [leader] = await getCachedLeaderboard(dependencies, challengeId);
    expect(leader).toMatchObject({ displayName: 'Alex', totalSteps: 4500 });
  });

  it('show in the cached list', async () => {
    const dependencies = await createSignedInDependencies();
    addChallenge(dependencies, { Alex: {} });
    await seedSteps(dependencies, { '2027-01-05': 5000 });

    await syncChallenges(dependencies);

    const { challenges } = await getChallengeCache(dependencies);
    expect(challenges[0].participants[0].totalSteps).toBe(5000);
  });
});

describe('the first-win badge', () => {
  const FIRST_WIN = { code: 'firstWin', earnedDate: '2027-01-10', isCelebrated: false };
  const createSteps = stepCount => ({ '2027-01-04': stepCount });

  it.each([
    ['the most steps', { Alex: createSteps(2), Maya: createSteps(1) }, [FIRST_WIN]],
    ['a tie', { Maya: createSteps(2), Alex: createSteps(2) }, [FIRST_WIN]],
    ['the second rank', { Alex: createSteps(1), Maya: createSteps(2) }, []],
    ['no opponent', { Alex: createSteps(2) }, []],
    ['zero steps', { Alex: {}, Maya: {} }, []],
  ])('follows a final result with %s', async (_, stepsByName, expected) => {
    const dependencies = await createSignedInDependencies({ now: '2027-01-13T12:00' });
    addChallenge(dependencies, stepsByName);

    await syncChallenges(dependencies);

    expect(await listBadges(dependencies.database)).toEqual(expected);
  });

  it('is not awarded while the result is provisional', async () => {
    const dependencies = await createSignedInDependencies({ now: '2027-01-11T12:00' });
    addChallenge(dependencies, { Alex: createSteps(2), Maya: createSteps(1) });

    await syncChallenges(dependencies);

    expect(await listBadges(dependencies.database)).toEqual([]);
  });
});
