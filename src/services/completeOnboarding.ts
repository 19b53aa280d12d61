import { v4 as createUuid } from 'uuid';
import { upsertWeightEntries } from '../db/weightEntries';
import { toLocalDate } from '../domain/dates';
import type { Profile } from '../domain/profile';
import type { Dependencies } from '../platform/dependencies';
import { updateProfile } from './profile';

interface OnboardingAnswers {
  profileChanges: Partial<Profile>;
  weightKg: number | null;
}

export async function completeOnboarding(
  dependencies: Dependencies,
  { profileChanges, weightKg }: OnboardingAnswers,
): Promise<Profile> {
  if (weightKg !== null) {
    const date = toLocalDate(dependencies.clock.getNowMs());
    await upsertWeightEntries(dependencies.database, [{ id: createUuid(), date, kg: weightKg }]);
  }
  return updateProfile(dependencies, { ...profileChanges, isOnboarded: true });
}
