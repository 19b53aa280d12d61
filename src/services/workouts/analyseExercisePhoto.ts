import type { AnalysedExercise } from '../../../contract/analysis';
import { entitlementRecord } from '../../db/records/entitlementRecord';
import type { Dependencies } from '../../platform/dependencies';

/** Returns null when the photo shows no exercise. The photo is not stored. */
export async function analyseExercisePhoto(
  { api, storage }: Dependencies,
  { jpegBase64, signal }: { jpegBase64: string; signal: AbortSignal },
): Promise<AnalysedExercise | null> {
  const entitlement = await entitlementRecord.read(storage);
  return api.analysis.analyseExercise(
    { jpegBase64, receipt: entitlement?.receipt ?? null },
    signal,
  );
}
