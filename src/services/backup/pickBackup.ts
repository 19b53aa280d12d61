import { countBackupRecords, getPhotoPaths, type RecordCounts } from '../../domain/backup/backup';
import { type LocalDate, toLocalDate } from '../../domain/dates';
import type { Dependencies } from '../../platform/dependencies';
import { hasCustomSettings } from './backupSettings';
import { extractBackup, readExtractedBackup } from './extractedBackup';
import { IMPORT_DIRECTORY, TRANSFER_LOCK } from './transferFiles';

export interface PickedBackup {
  fileName: string;
  exportDate: LocalDate;
  recordCounts: RecordCounts;
  photoCount: number;
  missingPhotoCount: number;
  hasCustomSettings: boolean;
}

/**
 * Extracts and validates the archive that the user picks, for `importBackup`. It changes no record.
 * Resolves with null if the user cancels.
 */
export async function pickBackup(dependencies: Dependencies): Promise<PickedBackup | null> {
  const { documentPicker, files, locks } = dependencies;
  const document = await documentPicker.pickDocument('zip');
  if (document === null) {
    return null;
  }

  return locks.runExclusive(TRANSFER_LOCK, async () => {
    try {
      await files.deletePath(IMPORT_DIRECTORY);
      await extractBackup(dependencies, document);
      const { exportedAtMs, records, missingPhotoCount } = await readExtractedBackup(files);
      return {
        fileName: document.name,
        exportDate: toLocalDate(exportedAtMs),
        recordCounts: countBackupRecords(records),
        photoCount: getPhotoPaths(records.meals).length,
        missingPhotoCount,
        hasCustomSettings: await hasCustomSettings(dependencies),
      };
    } catch (error) {
      await files.deletePath(IMPORT_DIRECTORY);
      throw error;
    }
  });
}
