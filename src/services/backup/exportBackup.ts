import { readAllRecords } from '../../db/allRecords';
import {
  type Backup,
  BACKUP_FILE_NAME,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getPhotoPaths,
} from '../../domain/backup/backup';
import { createCsvFiles } from '../../domain/backup/createCsvFiles';
import { toLocalDate } from '../../domain/dates';
import { PHOTO_DIRECTORY } from '../../domain/meals';
import type { Dependencies } from '../../platform/dependencies';
import { detachMissingPhotos } from './backupPhotos';
import { readSettings } from './backupSettings';
import { EXPORT_DIRECTORY, TRANSFER_LOCK } from './transferFiles';

const CONTENT_DIRECTORY = `${EXPORT_DIRECTORY}/content`;

/** The part of the progress bar that each stage fills. */
const STAGE_SPANS = {
  records: { start: 0, length: 0.2 },
  photos: { start: 0.2, length: 0.3 },
  archive: { start: 0.5, length: 0.5 },
};

export interface ExportProgress {
  stage: keyof typeof STAGE_SPANS;
  /** Of the whole export, from 0 to 1. */
  fraction: number;
}

type ProgressReporter = (stage: ExportProgress['stage'], stageFraction: number) => void;

/** The ZIP outlives this call, because the receiving app can read it after the sheet closes. */
export async function exportBackup(
  dependencies: Dependencies,
  onProgress: (progress: ExportProgress) => void,
): Promise<void> {
  const { archiver, clock, files, locks, shareSheet } = dependencies;
  const zipPath = `${EXPORT_DIRECTORY}/stepmint-${toLocalDate(clock.getNowMs())}.zip`;
  const reportProgress: ProgressReporter = (stage, stageFraction) => {
    const { start, length } = STAGE_SPANS[stage];
    onProgress({ stage, fraction: start + length * stageFraction });
  };

  await locks.runExclusive(TRANSFER_LOCK, async () => {
    try {
      await files.deletePath(EXPORT_DIRECTORY);
      await writeContent(dependencies, reportProgress);
      reportProgress('archive', 0);
      await archiver.createZip(CONTENT_DIRECTORY, zipPath, fraction =>
        reportProgress('archive', fraction),
      );
      await files.deletePath(CONTENT_DIRECTORY);
    } catch (error) {
      await files.deletePath(EXPORT_DIRECTORY);
      throw error;
    }
  });
  await shareSheet.shareFile({ path: zipPath, mimeType: 'application/zip' });
}

async function writeContent(
  dependencies: Dependencies,
  reportProgress: ProgressReporter,
): Promise<void> {
  const { files } = dependencies;
  reportProgress('records', 0);
  const backup = await createBackup(dependencies);
  const textFiles = Object.entries({
    [BACKUP_FILE_NAME]: JSON.stringify(backup),
    ...createCsvFiles(backup.records),
  });
  for (const [index, [name, text]] of textFiles.entries()) {
    reportProgress('records', index / textFiles.length);
    await files.writeFile(`${CONTENT_DIRECTORY}/${name}`, text, 'utf8');
  }

  const photoPaths = getPhotoPaths(backup.records.meals);
  for (const [index, photoPath] of photoPaths.entries()) {
    reportProgress('photos', index / photoPaths.length);
    await files.copyFile(photoPath, `${CONTENT_DIRECTORY}/${photoPath}`);
  }
}

async function createBackup(dependencies: Dependencies): Promise<Backup> {
  const { clock, database, files } = dependencies;
  const records = await database.runInTransaction(readAllRecords);
  const meals = await detachMissingPhotos(files, records.meals, PHOTO_DIRECTORY);
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAtMs: clock.getNowMs(),
    settings: await readSettings(dependencies),
    records: { ...records, meals },
  };
}
