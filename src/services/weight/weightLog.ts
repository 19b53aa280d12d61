import {
  deleteWeightEntry,
  findLatestWeightEntry,
  type ListedWeightEntry,
  listWeightEntries,
  listWeightEntriesAround,
  listWeightEntriesBefore,
  upsertWeightEntries,
} from '../../db/weightEntries';
import { getDayRange, type LocalDate, toLocalDate } from '../../domain/dates';
import {
  type DatedWeight,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  type WeightEntry,
} from '../../domain/weight';
import { getWeightPageRange, selectChangeWeights } from '../../domain/weightPeriods';
import type { Dependencies } from '../../platform/dependencies';

const PAGE_SIZE = 30;

interface SaveRequest {
  entry: WeightEntry;
  /** Allows `entry` to replace another entry on its date. */
  canReplace?: boolean;
}

/** Returns null once saved. Otherwise it returns the other entry that already has the date. */
export async function saveWeightEntry(
  { clock, database }: Dependencies,
  { entry, canReplace = false }: SaveRequest,
): Promise<WeightEntry | null> {
  const today = toLocalDate(clock.getNowMs());
  if (entry.date > today) {
    throw new RangeError(`date must not be after ${today}, got ${entry.date}`);
  }
  if (entry.kg < MIN_WEIGHT_KG || entry.kg > MAX_WEIGHT_KG) {
    throw new RangeError(
      `kg must be between ${MIN_WEIGHT_KG} and ${MAX_WEIGHT_KG}, got ${entry.kg}`,
    );
  }

  return database.runInTransaction(async transaction => {
    const [storedEntry] = await listWeightEntries(transaction, getDayRange(entry.date));
    if (storedEntry && storedEntry.id !== entry.id && !canReplace) {
      return storedEntry;
    }
    await upsertWeightEntries(transaction, [entry]);
    return null;
  });
}

export function removeWeightEntry({ database }: Dependencies, id: string): Promise<void> {
  return deleteWeightEntry(database, id);
}

/** `pageParam` is the last date of the previous page, or null for the first page. */
export function listWeightEntryPage(
  { database }: Dependencies,
  { pageParam }: { pageParam: LocalDate | null },
): Promise<ListedWeightEntry[]> {
  return listWeightEntriesBefore(database, pageParam, PAGE_SIZE);
}

/** Returns the week of change that ends with the latest entry, oldest first. */
export async function listRecentWeights({ database }: Dependencies): Promise<DatedWeight[]> {
  const latestEntry = await findLatestWeightEntry(database);
  if (latestEntry === null) {
    return [];
  }
  const range = getWeightPageRange('week', 0, latestEntry.date);
  return selectChangeWeights(await listWeightEntriesAround(database, range), range);
}
