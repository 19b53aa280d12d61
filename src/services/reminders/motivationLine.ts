import { motivationLineRecord } from '../../db/records/motivationLineRecord';
import { reminderScheduleRecord } from '../../db/records/reminderScheduleRecord';
import { type LocalDate, toLocalDate } from '../../domain/dates';
import type { Dependencies } from '../../platform/dependencies';

/** Returns the date of the next weigh-in reminder, if it still has a stock line. */
export async function findDateWithoutLine({ storage }: Dependencies): Promise<LocalDate | null> {
  const { nextWeighInAtMs } = await reminderScheduleRecord.read(storage);
  if (nextWeighInAtMs === null) {
    return null;
  }
  const date = toLocalDate(nextWeighInAtMs);
  const line = await motivationLineRecord.read(storage);
  return line?.date === date ? null : date;
}

export async function prefetchMotivationLine(dependencies: Dependencies): Promise<void> {
  const text = await dependencies.api.motivation.getMotivationLine();
  // Read after the request, during which the user can turn the reminder off or delete all data.
  const date = await findDateWithoutLine(dependencies);
  if (date !== null) {
    await motivationLineRecord.write(dependencies.storage, { date, text });
  }
}
