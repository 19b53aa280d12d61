import { MAX_ARCHIVE_BYTES, MAX_BACKUP_JSON_BYTES } from '../../domain/backup/backup';
import {
  MAX_WEIGHT_CSV_LENGTH,
  MAX_WEIGHT_CSV_LINE_COUNT,
} from '../../domain/weightCsv/parseWeightCsv';

const BYTES_PER_MB = 1_000_000;
const BYTES_PER_GB = 1000 * BYTES_PER_MB;

/** The values that the import's texts interpolate. */
export const IMPORT_LIMITS = {
  archiveGb: MAX_ARCHIVE_BYTES / BYTES_PER_GB,
  recordsMb: MAX_BACKUP_JSON_BYTES / BYTES_PER_MB,
  csvMb: MAX_WEIGHT_CSV_LENGTH / BYTES_PER_MB,
  csvLineCount: MAX_WEIGHT_CSV_LINE_COUNT,
};
