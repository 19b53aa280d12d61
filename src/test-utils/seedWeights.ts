import { upsertWeightEntries } from '../db/weightEntries';
import { getTrailingRange, listDates, type LocalDate, toLocalDate } from '../domain/dates';
import type { Dependencies } from '../platform/dependencies';

/** Each entry has its date as its id. */
export function seedWeights({ database }: Dependencies, kgByDate: Record<LocalDate, number>) {
  const entries = Object.entries(kgByDate).map(([date, kg]) => ({ id: date, date, kg }));
  return upsertWeightEntries(database, entries);
}

/** Stores 80 kg on each of the `dayCount` dates that end today. */
export function seedDailyWeights(dependencies: Dependencies, dayCount: number) {
  const today = toLocalDate(dependencies.clock.getNowMs());
  const dates = listDates(getTrailingRange(today, dayCount));
  return seedWeights(dependencies, Object.fromEntries(dates.map(date => [date, 80])));
}
