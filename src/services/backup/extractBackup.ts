import {
  type Backup,
  BACKUP_FILE_NAME,
  getPhotoPaths,
  MAX_ARCHIVE_BYTES,
  MAX_BACKUP_JSON_BYTES,
} from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/backupError';
import { parseBackup } from '../../domain/backup/parseBackup';
import { PHOTO_DIRECTORY } from '../../domain/meals';
import type { Dependencies } from '../../platform/dependencies';
import type { FileStorage, PickedDocument } from '../../platform/files';
import { detachMissingPhotos } from './backupPhotos';
import { EXTRACTED_DIRECTORY, findExtractedBackup, IMPORT_DIRECTORY } from './transferFiles';

const ZIP_PATH = `${IMPORT_DIRECTORY}/backup.zip`;

/** A validated backup whose photos are in `directory`. */
export interface ExtractedBackup extends Backup {
  directory: string;
  missingPhotoCount: number;
}

/** Rejects with a `BackupError` unless `document` is a valid backup. */
export async function extractBackup(
  { archiver, documentPicker, files }: Dependencies,
  document: PickedDocument,
): Promise<ExtractedBackup> {
  checkArchiveSize(document.sizeBytes);
  await documentPicker.copyDocument(document, ZIP_PATH);
  checkArchiveSize(await archiver.getUncompressedSizeBytes(ZIP_PATH).catch(throwUnreadableZip));
  await archiver.extractZip(ZIP_PATH, EXTRACTED_DIRECTORY).catch(throwUnreadableZip);
  await files.deletePath(ZIP_PATH);
  return readExtractedBackup(files);
}

async function readExtractedBackup(files: FileStorage): Promise<ExtractedBackup> {
  const extracted = await findExtractedBackup(files);
  if (!extracted) {
    throw new BackupError('foreignFile', `The archive has no ${BACKUP_FILE_NAME}`);
  }
  const { directory, jsonSizeBytes } = extracted;
  if (jsonSizeBytes > MAX_BACKUP_JSON_BYTES) {
    throw new BackupError(
      'recordsTooLarge',
      `jsonSizeBytes must be at most ${MAX_BACKUP_JSON_BYTES}, got ${jsonSizeBytes}`,
    );
  }

  const text = await files.readFile(`${directory}/${BACKUP_FILE_NAME}`, 'utf8');
  const { records, ...backup } = await parseBackup(text);
  const meals = await detachMissingPhotos(files, records.meals, `${directory}/${PHOTO_DIRECTORY}`);
  return {
    ...backup,
    directory,
    records: { ...records, meals },
    missingPhotoCount: getPhotoPaths(records.meals).length - getPhotoPaths(meals).length,
  };
}

function checkArchiveSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new BackupError(
      'archiveTooLarge',
      `sizeBytes must be at most ${MAX_ARCHIVE_BYTES}, got ${sizeBytes}`,
    );
  }
}

function throwUnreadableZip(error: unknown): never {
  throw new BackupError('unreadableZip', `Failed to read the archive at ${ZIP_PATH}: ${error}`);
}
