import { getStoredPhotoPaths } from '../../db/allRecords';
import { PHOTO_DIRECTORY } from '../../domain/meals';
import type { Dependencies } from '../../platform/dependencies';
import { listPhotoPaths } from './backupPhotos';

export const EXPORT_DIRECTORY = 'export';
export const IMPORT_DIRECTORY = 'import';
/** Holds the picked archive's files from its preview until its import. */
export const EXTRACTED_DIRECTORY = `${IMPORT_DIRECTORY}/content`;
export const EXTRACTED_PHOTO_DIRECTORY = `${EXTRACTED_DIRECTORY}/${PHOTO_DIRECTORY}`;

/** Held by whatever reads, writes or deletes these directories. */
export const TRANSFER_LOCK = 'transfer';

export function deleteExportFiles({ files, locks }: Dependencies): Promise<void> {
  return locks.runExclusive(TRANSFER_LOCK, () => files.deletePath(EXPORT_DIRECTORY));
}

export function deleteImportFiles(dependencies: Dependencies): Promise<void> {
  return dependencies.locks.runExclusive(TRANSFER_LOCK, async () => {
    await deleteUncommittedPhotos(dependencies);
    await dependencies.files.deletePath(IMPORT_DIRECTORY);
  });
}

/** A failed or interrupted import can have copied photos whose meals it never committed. */
async function deleteUncommittedPhotos({ database, files }: Dependencies): Promise<void> {
  const extractedPaths = await listPhotoPaths(files, EXTRACTED_PHOTO_DIRECTORY);
  if (extractedPaths.size === 0) {
    return;
  }
  const storedPaths = await getStoredPhotoPaths(database);
  for (const path of await listPhotoPaths(files, PHOTO_DIRECTORY)) {
    if (extractedPaths.has(path) && !storedPaths.has(path)) {
      await files.deletePath(path);
    }
  }
}
