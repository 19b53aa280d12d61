import { listWeightEntriesAround } from '../../db/weightEntries';
import { getDayRange, type LocalDate } from '../../domain/dates';
import type { Dependencies } from '../../platform/dependencies';

export async function getLatestWeightKg(
  { database }: Dependencies,
  today: LocalDate,
): Promise<number | null> {
  const entries = await listWeightEntriesAround(database, getDayRange(today));
  return entries.at(-1)?.kg ?? null;
}
