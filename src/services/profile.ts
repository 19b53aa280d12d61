import { profileRecord } from '../db/records/profileRecord';
import { updateStepGoalFrom } from '../db/stepDays';
import { toLocalDate } from '../domain/dates';
import { createDefaultProfile, type Profile } from '../domain/profile';
import type { Dependencies } from '../platform/dependencies';

export async function getProfile({ storage, locale }: Dependencies): Promise<Profile> {
  return (await profileRecord.read(storage)) ?? createDefaultProfile(locale.getCountryCode());
}

/** A new step goal applies from today; past dates keep theirs. */
export function updateProfile(
  dependencies: Dependencies,
  changes: Partial<Profile>,
): Promise<Profile> {
  const { clock, database, locks, storage } = dependencies;
  // The lock is the step sync's, which copies the profile's goal onto each new date.
  return locks.runExclusive('steps', async () => {
    const profile = { ...(await getProfile(dependencies)), ...changes };
    const nowMs = clock.getNowMs();
    await database.runInTransaction(async transaction => {
      const today = { date: toLocalDate(nowMs), stepGoal: profile.stepGoal };
      await updateStepGoalFrom(transaction, today, nowMs);
      await profileRecord.write(storage, profile);
    });
    return profile;
  });
}
