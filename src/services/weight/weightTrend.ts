import { listWeightEntriesAround } from '../../db/weightEntries';
import {
  type DateRange,
  getDayRange,
  listDates,
  type LocalDate,
  shiftDate,
} from '../../domain/dates';
import type { DatedWeight, WeightEntry } from '../../domain/weight';
import {
  calculateForecast,
  calculateTrend,
  TREND_WINDOW_DAY_COUNT,
  type WeightForecast,
} from '../../domain/weightTrend';
import type { Dependencies } from '../../platform/dependencies';
import { getWeightTarget } from './weightTarget';

/** Returns the entries that determine the trend within the range. */
export function listTrendEntries(
  { database }: Dependencies,
  { startDate, endDate }: DateRange,
): Promise<WeightEntry[]> {
  const windowStartDate = shiftDate(startDate, -TREND_WINDOW_DAY_COUNT);
  return listWeightEntriesAround(database, { startDate: windowStartDate, endDate });
}

/** Leaves out the dates before the first entry and after the latest. */
export async function listDailyTrendWeights(
  dependencies: Dependencies,
  range: DateRange,
): Promise<DatedWeight[]> {
  return calculateTrend(await listTrendEntries(dependencies, range), listDates(range));
}

export async function getWeightForecast(
  dependencies: Dependencies,
  today: LocalDate,
): Promise<WeightForecast> {
  const entries = await listTrendEntries(dependencies, getDayRange(today));
  return calculateForecast(entries, await getWeightTarget(dependencies), today);
}
