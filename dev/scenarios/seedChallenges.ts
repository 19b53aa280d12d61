import type { DailySteps } from '../../contract/challenges';
import { listStepDays } from '../../src/db/stepDays';
import { getChallengeRange } from '../../src/domain/challenges';
import {
  type DateRange,
  listDates,
  MINUTE_MS,
  shiftDate,
  toLocalDate,
  toTimeRange,
} from '../../src/domain/dates';
import { requireSession } from '../../src/services/account/session';
import { cacheLeaderboard } from '../../src/services/challenges/challengeCache';
import type { FakeDependencies } from '../fakes/createFakeDependencies';
import { createRandom } from './createRandom';
import { seedSession } from './seedSession';

const FRIEND_NAMES = ['Maya', 'Jonas', 'Priya', 'Theo', 'Sofia', 'Kwame', 'Lena'];

/** `friendPercents` has one entry a friend: their steps as a percentage of Alex's. */
const CHALLENGES = [
  {
    name: 'New Year Miles',
    inviteCode: 'K7M2QX9P',
    startOffsetDays: -4,
    dayCount: 7,
    friendPercents: [106, 88, 70, 51],
  },
  {
    name: 'Office February',
    inviteCode: 'F3BR8WRK',
    startOffsetDays: 24,
    dayCount: 28,
    friendPercents: [0, 0, 0, 0, 0, 0, 0],
  },
  {
    name: 'Family November',
    inviteCode: 'N4VE6MBR',
    startOffsetDays: -68,
    dayCount: 30,
    friendPercents: [92, 81, 64],
  },
  {
    name: 'Autumn weekend',
    inviteCode: 'A5TM7NWK',
    startOffsetDays: -83,
    dayCount: 2,
    friendPercents: [124, 78, 145, 66, 52],
  },
];

/** Signs in Alex, with an active, an upcoming and two past challenges, one of them won. */
export async function seedChallenges(dependencies: FakeDependencies): Promise<void> {
  const { api, clock } = dependencies;
  const friends = FRIEND_NAMES.map(displayName => api.backend.addUser({ displayName }));
  const alex = await seedSession(dependencies);
  const session = await requireSession(dependencies);

  for (const { startOffsetDays, dayCount, friendPercents, ...challenge } of CHALLENGES) {
    const startDate = shiftDate(toLocalDate(clock.getNowMs()), startOffsetDays);
    const range = getChallengeRange(startDate, dayCount);
    const alexSteps = await listOwnSteps(dependencies, range);
    const lastUploadMs = Math.min(clock.getNowMs(), toTimeRange(range).endMs);
    const friendEntries = friends.slice(0, friendPercents.length).map((friend, index) => ({
      userId: friend.id,
      dailySteps: deriveFriendSteps(alexSteps, friendPercents[index] ?? 0),
    }));
    const participants = [{ userId: alex.id, dailySteps: alexSteps }, ...friendEntries].map(
      (entry, index) => ({
        ...entry,
        updatedAtMs: startOffsetDays > 0 ? null : lastUploadMs - (index + 1) * 13 * MINUTE_MS,
      }),
    );

    const { id } = api.backend.addChallenge({ ...challenge, ...range, participants });
    await cacheLeaderboard(dependencies, session, await api.challenges.getLeaderboard(id));
  }
}

/** Returns the stored counts up to today, and random ones for dates before the first record. */
async function listOwnSteps(
  { clock, database }: FakeDependencies,
  range: DateRange,
): Promise<DailySteps> {
  const getRandomInteger = createRandom(11);
  const today = toLocalDate(clock.getNowMs());
  const stepDays = await listStepDays(database, range);
  const getStepCount = (date: string) =>
    stepDays.find(day => day.date === date)?.stepCount ?? getRandomInteger(7000, 12_000);

  return Object.fromEntries(
    listDates(range)
      .filter(date => date <= today)
      .map(date => [date, getStepCount(date)]),
  );
}

/** Every other day is above `percent` and the rest below, so that each chart has its own shape. */
function deriveFriendSteps(ownSteps: DailySteps, percent: number): DailySteps {
  return Object.fromEntries(
    Object.entries(ownSteps).map(([date, stepCount], index) => {
      const variation = index % 2 === 0 ? 1.1 : 0.86;
      return [date, Math.round((stepCount * percent * variation) / 100)];
    }),
  );
}
