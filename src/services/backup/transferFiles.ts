import type { Dependencies } from '../../platform/dependencies';

export const EXPORT_DIRECTORY = 'export';
export const IMPORT_DIRECTORY = 'import';

/** Held by whatever reads, writes or deletes the two directories. */
export const TRANSFER_LOCK = 'transfer';

export function deleteExportFiles({ files, locks }: Dependencies): Promise<void> {
  return locks.runExclusive(TRANSFER_LOCK, () => files.deletePath(EXPORT_DIRECTORY));
}

export function deleteImportFiles({ files, locks }: Dependencies): Promise<void> {
  return locks.runExclusive(TRANSFER_LOCK, () => files.deletePath(IMPORT_DIRECTORY));
}
