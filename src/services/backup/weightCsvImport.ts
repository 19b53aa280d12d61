import { v4 as createUuid } from 'uuid';
import { upsertWeightEntries } from '../../db/weightEntries';
import type { DatedWeight } from '../../domain/weight';
import { MAX_WEIGHT_CSV_LENGTH } from '../../domain/weightCsv/parseWeightCsv';
import type { Dependencies } from '../../platform/dependencies';
import { IMPORT_DIRECTORY, TRANSFER_LOCK } from './transferFiles';

const CSV_PATH = `${IMPORT_DIRECTORY}/weights.csv`;

export interface PickedWeightCsv {
  fileName: string;
  /** Null if the file is too large to read. */
  text: string | null;
}

/** Resolves with null if the user cancels. */
export async function pickWeightCsv({
  documentPicker,
  files,
  locks,
}: Dependencies): Promise<PickedWeightCsv | null> {
  const document = await documentPicker.pickDocument('csv');
  if (document === null) {
    return null;
  }
  if (document.sizeBytes > MAX_WEIGHT_CSV_LENGTH) {
    return { fileName: document.name, text: null };
  }

  return locks.runExclusive(TRANSFER_LOCK, async () => {
    try {
      await documentPicker.copyDocument(document, CSV_PATH);
      return { fileName: document.name, text: await files.readFile(CSV_PATH, 'utf8') };
    } finally {
      await files.deletePath(CSV_PATH);
    }
  });
}

/** Each weight replaces the stored entry of its date. */
export function importWeights({ database }: Dependencies, weights: DatedWeight[]): Promise<void> {
  return upsertWeightEntries(
    database,
    weights.map(({ date, kg }) => ({ id: createUuid(), date, kg })),
  );
}
