import { profileRecord } from '../db/records/profileRecord';
import { updateStepGoalFrom } from '../db/stepDays';
import { toLocalDate } from '../domain/dates';
import { freezePastKcalTargets } from '../domain/kcalTargets';
import { createDefaultProfile, type Profile } from '../domain/profile';
import type { Dependencies } from '../platform/dependencies';

export async function getProfile({ storage, locale }: Dependencies): Promise<Profile> {
  return (await profileRecord.read(storage)) ?? createDefaultProfile(locale.getCountryCode());
}

/** A new step goal or calorie target applies from today; past dates keep theirs. */
export function updateProfile(
  dependencies: Dependencies,
  changes: Partial<Profile>,
): Promise<Profile> {
  const { clock, database, locks, storage } = dependencies;
  // The lock is the step sync's, which copies the profile's goal onto each new date.
  return locks.runExclusive('steps', async () => {
    const storedProfile = await getProfile(dependencies);
    const nowMs = clock.getNowMs();
    const today = toLocalDate(nowMs);
    const pastKcalTargets =
      changes.kcalTarget === undefined
        ? storedProfile.pastKcalTargets
        : freezePastKcalTargets(storedProfile, today);
    const profile = { ...storedProfile, pastKcalTargets, ...changes };
    await database.runInTransaction(async transaction => {
      await updateStepGoalFrom(transaction, { date: today, stepGoal: profile.stepGoal }, nowMs);
      await profileRecord.write(storage, profile);
    });
    return profile;
  });
}
