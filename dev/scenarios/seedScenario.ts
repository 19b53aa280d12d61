import { upsertMeals } from '../../src/db/meals';
import { recalculateStepDays } from '../../src/db/stepDays';
import { mergeStepIntervals } from '../../src/db/stepIntervals';
import { upsertWeightEntries } from '../../src/db/weightEntries';
import { upsertWorkouts } from '../../src/db/workouts';
import { listDates, shiftDate, toLocalDate } from '../../src/domain/dates';
import { awardBadges } from '../../src/services/badges/awardBadges';
import { updateProfile } from '../../src/services/profile';
import type { FakeDependencies } from '../fakes/createFakeDependencies';
import {
  generateMeals,
  generateStepIntervals,
  generateWeightEntries,
  generateWorkouts,
} from './generateRecords';
import { PAST_DAY_COUNT_BY_SCENARIO, type Scenario } from './scenarios';
import { seedChallenges } from './seedChallenges';

/** Fills the empty fakes of a phone. */
export async function seedScenario(
  dependencies: FakeDependencies,
  scenario: Scenario,
): Promise<void> {
  const { database, notifier, stepSource } = dependencies;
  await database.open();

  if (scenario === 'new-user') {
    stepSource.state.permissionStatus = 'undetermined';
    notifier.state.permissionStatus = 'undetermined';
  } else if (scenario === 'first-day') {
    await updateProfile(dependencies, { isOnboarded: true });
  } else {
    await seedRecords(dependencies, PAST_DAY_COUNT_BY_SCENARIO[scenario]);
    await seedChallenges(dependencies);
    await awardBadges(dependencies);
    await database.execute('UPDATE badges SET is_celebrated = 1');
  }
}

async function seedRecords(dependencies: FakeDependencies, pastDayCount: number): Promise<void> {
  const { clock, database, stepSource } = dependencies;
  const nowMs = clock.getNowMs();
  const today = toLocalDate(nowMs);
  const dates = listDates({ startDate: shiftDate(today, -pastDayCount), endDate: today }).reverse();
  const startDate = shiftDate(today, -90);
  const { stepGoal } = await updateProfile(dependencies, {
    isOnboarded: true,
    heightCm: 174,
    sex: 'female',
    birthYear: 1991,
    weightTarget: { targetKg: 72, startKg: 80, startEntryDate: startDate, startDate },
  });

  const intervals = generateStepIntervals(dates).filter(interval => interval.startMs <= nowMs);
  await database.runInTransaction(async transaction => {
    await mergeStepIntervals(transaction, intervals);
    // An earlier write time, so that the first start finds no step days changed since the seeding.
    await recalculateStepDays(
      transaction,
      dates.map(date => ({ date, stepGoal })),
      nowMs - 1,
    );
    await upsertMeals(
      transaction,
      generateMeals(dates).filter(meal => meal.eatenAtMs <= nowMs),
    );
    await upsertWorkouts(transaction, generateWorkouts(dates));
    await upsertWeightEntries(transaction, generateWeightEntries(dates));
  });

  for (const { stepCount, startMs } of intervals.filter(interval => interval.date === today)) {
    stepSource.addSteps(stepCount, startMs);
  }
}
