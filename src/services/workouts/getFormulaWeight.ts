import { listWeightEntriesAround } from '../../db/weightEntries';
import { getDayRange, type LocalDate } from '../../domain/dates';
import { type FormulaWeight, selectFormulaWeight } from '../../domain/weight';
import type { Dependencies } from '../../platform/dependencies';

export async function getFormulaWeight(
  { database }: Dependencies,
  date: LocalDate,
): Promise<FormulaWeight> {
  return selectFormulaWeight(await listWeightEntriesAround(database, getDayRange(date)), date);
}
