import { countBackupRecords, getPhotoPaths, type RecordCounts } from '../../domain/backup/backup';
import { type LocalDate, toLocalDate } from '../../domain/dates';
import type { Dependencies } from '../../platform/dependencies';
import { hasCustomSettings } from './backupSettings';
import { extractBackup, type ExtractedBackup } from './extractBackup';
import { deleteImportFiles, IMPORT_DIRECTORY, TRANSFER_LOCK } from './transferFiles';

export interface PickedBackup {
  fileName: string;
  exportDate: LocalDate;
  recordCounts: RecordCounts;
  photoCount: number;
  hasCustomSettings: boolean;
  content: ExtractedBackup;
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

  await deleteImportFiles(dependencies);
  return locks.runExclusive(TRANSFER_LOCK, async () => {
    try {
      const content = await extractBackup(dependencies, document);
      const { exportedAtMs, records } = content;
      return {
        fileName: document.name,
        exportDate: toLocalDate(exportedAtMs),
        recordCounts: countBackupRecords(records),
        photoCount: getPhotoPaths(records.meals).length,
        hasCustomSettings: await hasCustomSettings(dependencies),
        // Redux Toolkit does not traverse a frozen object to freeze each record in it.
        content: Object.freeze(content),
      };
    } catch (error) {
      await files.deletePath(IMPORT_DIRECTORY);
      throw error;
    }
  });
}
