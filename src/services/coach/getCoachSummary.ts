import { COACH_SUMMARY_DAY_COUNT, type CoachSummary } from '../../../contract/coach';
import { listDailyEatenKcal } from '../../db/meals';
import { listStepDays } from '../../db/stepDays';
import { getTrailingRange, listDates, type LocalDate, toStartOfDay } from '../../domain/dates';
import { mayBeMinor } from '../../domain/profile';
import type { Dependencies } from '../../platform/dependencies';
import { getProfile } from '../profile';
import { getWeightForecast, listDailyTrendWeights } from '../weight/weightTrend';

/** Both the consent sheet and the request use this, so the user sees what is sent. */
export async function getCoachSummary(
  dependencies: Dependencies,
  today: LocalDate,
): Promise<CoachSummary> {
  const { database } = dependencies;
  const range = getTrailingRange(today, COACH_SUMMARY_DAY_COUNT);
  const [profile, stepDays, eatenDays, trendWeights, forecast] = await Promise.all([
    getProfile(dependencies),
    listStepDays(database, range),
    listDailyEatenKcal(database, range),
    listDailyTrendWeights(dependencies, range),
    getWeightForecast(dependencies, today),
  ]);
  const currentYear = toStartOfDay(today).getFullYear();

  return {
    days: listDates(range).map(date => ({
      date,
      stepCount: stepDays.find(day => day.date === date)?.stepCount ?? null,
      eatenKcal: eatenDays.find(day => day.date === date)?.kcal ?? null,
      trendWeightKg: trendWeights.find(day => day.date === date)?.kg ?? null,
    })),
    trendKgPerWeek: forecast.kgPerWeek,
    stepGoal: profile.stepGoal,
    kcalTarget: profile.kcalTarget,
    targetWeightKg: profile.weightTarget?.targetKg ?? null,
    weightUnit: profile.weightUnit,
    distanceUnit: profile.distanceUnit,
    isMinor: profile.birthYear !== null && mayBeMinor(currentYear - profile.birthYear),
  };
}
