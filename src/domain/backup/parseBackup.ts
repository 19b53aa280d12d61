import type { ErrorMapCtx, ZodIssue } from 'zod/v3';
import { type Backup, BACKUP_FILE_NAME, BACKUP_FORMAT, BACKUP_VERSION } from './backup';
import { BackupError } from './backupError';

/** Rejects with a `BackupError` unless `text` is a valid backup. */
export async function parseBackup(text: string): Promise<Backup> {
  // Loaded on demand, because zod is large and startup does not need it.
  const { backupHeaderSchema, backupSchema } = await import('./backupSchema');
  const json = parseJson(text);

  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError('foreignFile', `format must be "${BACKUP_FORMAT}", with a version`);
  }
  const { version } = header.data;
  if (version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version must be ${BACKUP_VERSION}, got ${version}`);
  }

  const backup = backupSchema.safeParse(json, { errorMap: throwOnInvalidRecord });
  if (!backup.success) {
    throw toBackupError(backup.error.issues[0]);
  }
  return backup.data;
}

/** zod has no option to stop at the first issue, and millions of issues exhaust the memory. */
function throwOnInvalidRecord({ path }: Pick<ZodIssue, 'path'>, { defaultError }: ErrorMapCtx) {
  if (path[0] === 'records') {
    throw toBackupError({ path, message: defaultError });
  }
  return { message: defaultError };
}

function toBackupError(issue: Pick<ZodIssue, 'path' | 'message'> | undefined): BackupError {
  return new BackupError('damagedRecords', `${issue?.path.join('.')}: ${issue?.message}`);
}

function parseJson(text: string): unknown {
  try {
    // Trimming also removes the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new BackupError('damagedRecords', `${BACKUP_FILE_NAME} is not valid JSON: ${error}`);
  }
}
