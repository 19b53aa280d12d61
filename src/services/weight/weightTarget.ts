import { listWeightEntries } from '../../db/weightEntries';
import { getDayRange } from '../../domain/dates';
import { isAtTarget, type WeightTarget } from '../../domain/weightTarget';
import type { Dependencies } from '../../platform/dependencies';
import { getProfile } from '../profile';

/** Reads `startKg` from its entry again, because the user can correct that entry. */
export async function refreshStartWeight(
  { database }: Dependencies,
  target: WeightTarget,
): Promise<WeightTarget> {
  const [startEntry] = await listWeightEntries(database, getDayRange(target.startEntryDate));
  // A starting weight that equals the target would give no direction.
  return startEntry && !isAtTarget(startEntry.kg, target.targetKg)
    ? { ...target, startKg: startEntry.kg }
    : target;
}

export async function getWeightTarget(dependencies: Dependencies): Promise<WeightTarget | null> {
  const { weightTarget } = await getProfile(dependencies);
  return weightTarget && refreshStartWeight(dependencies, weightTarget);
}
