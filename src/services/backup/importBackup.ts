import { omitStoredRecords, writeAllRecords } from '../../db/allRecords';
import { getPhotoPaths } from '../../domain/backup/backup';
import type { Profile } from '../../domain/profile';
import type { Dependencies } from '../../platform/dependencies';
import { updateProfile } from '../profile';
import { restoreSettings } from './backupSettings';
import type { ExtractedBackup } from './extractBackup';
import { TRANSFER_LOCK } from './transferFiles';

interface ImportRequest {
  backup: ExtractedBackup;
  shouldRestoreSettings: boolean;
}

/**
 * Merges `backup` into the stored records, and returns the resulting profile. Idempotent, so an
 * interrupted import is finished by importing again.
 */
export function importBackup(
  dependencies: Dependencies,
  { backup, shouldRestoreSettings }: ImportRequest,
): Promise<Profile> {
  return dependencies.locks.runExclusive(TRANSFER_LOCK, async () => {
    await mergeRecords(dependencies, backup);
    // An empty update gives today this phone's step goal instead of the backup's.
    return shouldRestoreSettings
      ? restoreSettings(dependencies, backup.settings)
      : updateProfile(dependencies, {});
  });
}

async function mergeRecords(
  { clock, database, files }: Dependencies,
  { directory, records }: ExtractedBackup,
): Promise<void> {
  // Photos can take minutes to copy, and a transaction would block every screen meanwhile.
  const { meals } = await omitStoredRecords(database, records);
  for (const photoPath of getPhotoPaths(meals)) {
    await files.copyFile(`${directory}/${photoPath}`, photoPath);
  }

  await database.runInTransaction(async transaction => {
    const newRecords = await omitStoredRecords(transaction, { ...records, meals });
    await writeAllRecords(transaction, newRecords, clock.getNowMs());
  });
}
