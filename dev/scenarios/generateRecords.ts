import { v4 as createUuid } from 'uuid';
import { type LocalDate, MINUTE_MS } from '../../src/domain/dates';
import type { Meal } from '../../src/domain/meals';
import type { StepInterval } from '../../src/domain/steps';
import type { WeightEntry } from '../../src/domain/weight';
import type { Workout } from '../../src/domain/workouts';
import { createRandom } from './createRandom';
import { SAMPLE_MEALS } from './sampleMeals';

const STREAK_DAY_COUNT = 12;
const INTERVALS_PER_DAY = 30;

const WORKOUT_BY_DAY_OF_CYCLE: Record<
  number,
  Pick<Workout, 'type' | 'durationMin' | 'distanceKm' | 'kcal'>
> = {
  1: { type: 'run', durationMin: 32, distanceKm: 5.2, kcal: 394 },
  2: { type: 'strength', durationMin: 50, distanceKm: null, kcal: 314 },
  4: { type: 'cycle', durationMin: 40, distanceKm: 14, kcal: 377 },
  5: { type: 'walk', durationMin: 75, distanceKm: 6.4, kcal: 332 },
};

// Each function takes `dates` newest first, so that an index is a date's age in days and every
// scenario ends with the same records.

function toEpochMs(date: LocalDate, time: string): number {
  return new Date(`${date}T${time}`).getTime();
}

export function generateStepIntervals(dates: LocalDate[]): StepInterval[] {
  const getRandomInteger = createRandom(7);
  return dates.flatMap((date, ageInDays) => {
    const isGoalDay =
      ageInDays <= STREAK_DAY_COUNT ||
      (ageInDays > STREAK_DAY_COUNT + 1 && getRandomInteger(1, 4) > 1);
    const baseCount = isGoalDay ? getRandomInteger(190, 260) : getRandomInteger(80, 140);
    return Array.from({ length: INTERVALS_PER_DAY }, (_, index) => {
      const isWalk = index % 10 === 2;
      return {
        startMs: toEpochMs(date, '07:00') + index * 30 * MINUTE_MS,
        date,
        stepCount: (isWalk ? 6 : 1) * baseCount + getRandomInteger(-70, 70),
      };
    });
  });
}

export function generateMeals(dates: LocalDate[]): Meal[] {
  return dates.flatMap((date, ageInDays) =>
    SAMPLE_MEALS.map(({ time, menus }) => ({
      id: createUuid(),
      date,
      eatenAtMs: toEpochMs(date, time),
      photoPath: null,
      source: 'manual',
      status: 'complete',
      items: menus[ageInDays % menus.length] ?? [],
    })),
  );
}

export function generateWorkouts(dates: LocalDate[]): Workout[] {
  return dates.flatMap((date, ageInDays) => {
    const workout = WORKOUT_BY_DAY_OF_CYCLE[ageInDays % 7];
    return workout
      ? {
          ...workout,
          id: createUuid(),
          date,
          startedAtMs: toEpochMs(date, '18:00'),
          isKcalCustom: false,
          source: 'manual',
        }
      : [];
  });
}

/** A steady loss over the last three months, and a seasonal wave before them. None is today's. */
export function generateWeightEntries(dates: LocalDate[]): WeightEntry[] {
  const getRandomInteger = createRandom(11);
  return dates.slice(1).map((date, index) => {
    const lossKg = Math.min(index, 90) * 0.05;
    const seasonalKg = 1.5 * Math.sin(Math.max(index - 90, 0) / 58);
    const kg = 75.4 + lossKg + seasonalKg + getRandomInteger(-3, 3) / 10;
    return { id: createUuid(), date, kg: Number(kg.toFixed(1)) };
  });
}
