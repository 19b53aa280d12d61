export const BACKUP_ERROR_CODES = [
  'unreadableZip',
  'foreignFile',
  'newerVersion',
  'damagedRecords',
  'archiveTooLarge',
  'recordsTooLarge',
] as const;

type BackupErrorCode = (typeof BACKUP_ERROR_CODES)[number];

/** The picked file cannot be imported. `code` selects the message that the user sees. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
