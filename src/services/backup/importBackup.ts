import { omitStoredRecords, writeAllRecords } from '../../db/allRecords';
import { type BackupRecords, getPhotoPaths } from '../../domain/backup/backup';
import type { Profile } from '../../domain/profile';
import type { Dependencies } from '../../platform/dependencies';
import { updateProfile } from '../profile';
import { restoreSettings } from './backupSettings';
import { readExtractedBackup } from './extractedBackup';
import { TRANSFER_LOCK } from './transferFiles';

/**
 * Merges the backup that `pickBackup` extracted, and returns the resulting profile. Idempotent, so
 * an interrupted import is finished by importing again.
 */
export function importBackup(
  dependencies: Dependencies,
  { shouldRestoreSettings }: { shouldRestoreSettings: boolean },
): Promise<Profile> {
  const { files, locks } = dependencies;
  return locks.runExclusive(TRANSFER_LOCK, async () => {
    const { directory, records, settings } = await readExtractedBackup(files);
    await mergeRecords(dependencies, records, directory);
    // An empty update gives today this phone's step goal instead of the backup's.
    return shouldRestoreSettings
      ? restoreSettings(dependencies, settings)
      : updateProfile(dependencies, {});
  });
}

async function mergeRecords(
  { clock, database, files }: Dependencies,
  records: BackupRecords,
  backupDirectory: string,
): Promise<void> {
  // Photos can take minutes to copy, and a transaction would block every screen meanwhile.
  const { meals } = await omitStoredRecords(database, records);
  for (const photoPath of getPhotoPaths(meals)) {
    await files.copyFile(`${backupDirectory}/${photoPath}`, photoPath);
  }

  await database.runInTransaction(async transaction => {
    const newRecords = await omitStoredRecords(transaction, { ...records, meals });
    await writeAllRecords(transaction, newRecords, clock.getNowMs());
  });
}
