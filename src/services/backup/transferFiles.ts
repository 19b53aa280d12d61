import { getStoredPhotoPaths } from '../../db/allRecords';
import { BACKUP_FILE_NAME } from '../../domain/backup/backup';
import { PHOTO_DIRECTORY } from '../../domain/meals';
import type { Dependencies } from '../../platform/dependencies';
import type { FileStorage } from '../../platform/files';
import { listPhotoPaths } from './backupPhotos';

export const EXPORT_DIRECTORY = 'export';
export const IMPORT_DIRECTORY = 'import';
/** Holds the picked archive's files from its preview until its import. */
export const EXTRACTED_DIRECTORY = `${IMPORT_DIRECTORY}/content`;

/** Held by whatever reads, writes or deletes these directories. */
export const TRANSFER_LOCK = 'transfer';

/** An export that was unpacked and zipped again often has its files one directory deeper. */
export async function findExtractedBackup(
  files: FileStorage,
): Promise<{ directory: string; jsonSizeBytes: number } | null> {
  const names = await files.listDirectories(EXTRACTED_DIRECTORY);
  for (const directory of [
    EXTRACTED_DIRECTORY,
    ...names.map(name => `${EXTRACTED_DIRECTORY}/${name}`),
  ]) {
    const jsonFile = (await files.listFiles(directory)).find(
      ({ name }) => name === BACKUP_FILE_NAME,
    );
    if (jsonFile) {
      return { directory, jsonSizeBytes: jsonFile.sizeBytes };
    }
  }
  return null;
}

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
  const extracted = await findExtractedBackup(files);
  if (!extracted) {
    return;
  }
  const extractedPaths = await listPhotoPaths(files, `${extracted.directory}/${PHOTO_DIRECTORY}`);
  const storedPaths = await getStoredPhotoPaths(database);
  for (const path of await listPhotoPaths(files, PHOTO_DIRECTORY)) {
    if (extractedPaths.has(path) && !storedPaths.has(path)) {
      await files.deletePath(path);
    }
  }
}
