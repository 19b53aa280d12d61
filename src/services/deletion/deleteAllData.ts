import { deleteAllRecords } from '../../db/allRecords';
import { entitlementRecord } from '../../db/records/entitlementRecord';
import { profileRecord } from '../../db/records/profileRecord';
import { stepSyncRecord } from '../../db/records/stepSyncRecord';
import { PHOTO_DIRECTORY } from '../../domain/meals';
import type { Profile } from '../../domain/profile';
import type { Dependencies } from '../../platform/dependencies';
import type { KeyValueStorage } from '../../platform/storage';
import { deleteExportFiles, deleteImportFiles } from '../backup/transferFiles';
import { getProfile } from '../profile';
import { cancelReminders } from '../reminders/cancelReminders';
import { queueAccountDeletion } from './accountDeletion';

/**
 * Wipes the phone without waiting for the server, and returns the default profile. The server's
 * part is `finishAccountDeletion`.
 */
export async function deleteAllData(dependencies: Dependencies): Promise<Profile> {
  const { locks } = dependencies;
  // These wait for a running import or export, and free the space that SQLite's journal needs.
  await deleteImportFiles(dependencies);
  await deleteExportFiles(dependencies);
  await locks.runExclusive('account', () =>
    locks.runExclusive('derivedState', () =>
      locks.runExclusive('steps', () => deleteLocalData(dependencies)),
    ),
  );
  return getProfile(dependencies);
}

async function deleteLocalData(dependencies: Dependencies): Promise<void> {
  const { clock, database, files, stepSource, storage, widgetWriter } = dependencies;
  await deleteAllRecords(database);
  await queueAccountDeletion(dependencies);

  const nowMs = clock.getNowMs();
  await stepSyncRecord.write(storage, {
    cutoffMs: nowMs,
    trackingStartedAtMs: nowMs,
    lastSyncedAtMs: nowMs,
  });
  await stepSource.pruneHistory(nowMs);

  await files.deletePath(PHOTO_DIRECTORY);
  await cancelReminders(dependencies);
  await widgetWriter.clearSnapshot();
  await deleteStoredValues(storage);
}

/** The profile goes last, so that onboarding opens only after a deletion that finished. */
async function deleteStoredValues(storage: KeyValueStorage): Promise<void> {
  const excludedKeys = [entitlementRecord.key, stepSyncRecord.key, profileRecord.key];
  const keys = (await storage.getAllKeys()).filter(key => !excludedKeys.includes(key));
  await Promise.all(keys.map(key => storage.removeItem(key)));
  await storage.removeItem(profileRecord.key);
}
