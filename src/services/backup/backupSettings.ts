import { reminderSettingsRecord } from '../../db/records/reminderSettingsRecord';
import { widgetChoiceRecord } from '../../db/records/widgetChoiceRecord';
import type { BackupSettings } from '../../domain/backup/backup';
import { createDefaultProfile, type Profile } from '../../domain/profile';
import type { Dependencies } from '../../platform/dependencies';
import { getProfile, updateProfile } from '../profile';

export async function readSettings(dependencies: Dependencies): Promise<BackupSettings> {
  return {
    profile: await getProfile(dependencies),
    reminderSettings: await reminderSettingsRecord.read(dependencies.storage),
    widgetChoice: await widgetChoiceRecord.read(dependencies.storage),
  };
}

/** The profile is written last, because it ends onboarding. */
export async function restoreSettings(
  dependencies: Dependencies,
  { profile, reminderSettings, widgetChoice }: BackupSettings,
): Promise<Profile> {
  await reminderSettingsRecord.write(dependencies.storage, reminderSettings);
  await widgetChoiceRecord.write(dependencies.storage, widgetChoice);
  return updateProfile(dependencies, { ...profile, isOnboarded: true });
}

/** Tells whether restoring a backup's settings could overwrite a choice made on this phone. */
export async function hasCustomSettings(dependencies: Dependencies): Promise<boolean> {
  const { locale, storage } = dependencies;
  const profile = await getProfile(dependencies);
  if (!profile.isOnboarded) {
    return false;
  }
  const defaultProfile = { ...createDefaultProfile(locale.getCountryCode()), isOnboarded: true };
  const storedKeys = await storage.getAllKeys();
  return (
    JSON.stringify(profile) !== JSON.stringify(defaultProfile) ||
    storedKeys.includes(reminderSettingsRecord.key) ||
    storedKeys.includes(widgetChoiceRecord.key)
  );
}
