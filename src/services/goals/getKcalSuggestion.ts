import { findLatestWeightEntry } from '../../db/weightEntries';
import { getTrailingRange, type LocalDate, shiftDate, toStartOfDay } from '../../domain/dates';
import { type KcalSuggestion, suggestKcalTarget } from '../../domain/suggestKcalTarget';
import type { Dependencies } from '../../platform/dependencies';
import { sumBy } from '../../utils/math';
import { listDailyActiveKcal } from '../listDailyActiveKcal';
import { getProfile } from '../profile';

const RECENT_ACTIVITY_DAY_COUNT = 14;

/** Returns null without the height, birth year and weight that the formula needs. */
export async function getKcalSuggestion(
  dependencies: Dependencies,
  today: LocalDate,
): Promise<KcalSuggestion | null> {
  const { birthYear, heightCm, sex, weightTarget } = await getProfile(dependencies);
  const latestEntry = await findLatestWeightEntry(dependencies.database);
  if (birthYear === null || heightCm === null || latestEntry === null) {
    return null;
  }

  const recentRange = getTrailingRange(shiftDate(today, -1), RECENT_ACTIVITY_DAY_COUNT);
  const activeDays = (await listDailyActiveKcal(dependencies, recentRange)).filter(
    day => day.kcal > 0,
  );
  return suggestKcalTarget({
    sex,
    ageYears: toStartOfDay(today).getFullYear() - birthYear,
    heightCm,
    weightKg: latestEntry.kg,
    targetKg: weightTarget?.targetKg ?? null,
    averageActiveKcal: sumBy(activeDays, day => day.kcal / activeDays.length),
  });
}
