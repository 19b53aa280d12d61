import type { LocalDate } from '../dates';
import { convertToKg, type WeightUnit } from '../units';
import { type DatedWeight, MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../weight';
import type { DateOrder } from './csvFormats';
import { inferDateOrder, selectDate } from './inferDateOrder';
import { parseReadings, type Reading } from './parseReadings';
import { readWeightRows } from './readWeightRows';
import type { SkippedRow, WeightCsvFailure, WeightCsvResult } from './weightCsvResult';

/** Both limits fit ten years of a smart scale's wide rows at five readings a day. */
export const MAX_WEIGHT_CSV_LENGTH = 5_000_000;
export const MAX_WEIGHT_CSV_LINE_COUNT = 25_000;

export interface WeightCsvOptions {
  /** Applies to weights whose unit the file does not state. */
  unit?: WeightUnit;
  /** Applies to dates such as "01/02/2024". */
  dateOrder?: DateOrder;
  /** If given, rows with a later date are skipped. */
  today?: LocalDate;
}

type TimedWeight = DatedWeight & { timestampMs: number };

/** Reads the weights that another tracker or a spreadsheet saved as CSV. */
export function parseWeightCsv(text: string, options: WeightCsvOptions = {}): WeightCsvResult {
  const normalizedText = text.trimEnd().replace(/\r\n?/g, '\n');
  const tableRows = findTextFailure(normalizedText) ?? readWeightRows(normalizedText);
  if ('cause' in tableRows) {
    return tableRows;
  }

  const readings = parseReadings(tableRows);
  if (new Set(readings.map(reading => reading.person).filter(Boolean)).size > 1) {
    return { status: 'failed', cause: 'severalPeople' };
  }

  const unitlessReading = options.unit ? undefined : readings.find(lacksOnlyUnit);
  if (unitlessReading) {
    const example = { lineNumber: unitlessReading.lineNumber, value: unitlessReading.weightText };
    return { status: 'needsOption', option: 'unit', example };
  }

  const dateOrder = options.dateOrder ?? inferDateOrder(readings);
  if (typeof dateOrder !== 'string') {
    return dateOrder;
  }

  const rows = readings.map(reading => convertReading(reading, dateOrder, options));
  const weights = rows.filter(row => 'kg' in row);
  const skippedRows = rows.filter(row => 'reason' in row);
  return weights.length > 0
    ? { status: 'parsed', entries: selectLatestPerDate(weights), skippedRows }
    : { status: 'failed', cause: 'noValidRows', skippedRows };
}

function findTextFailure(text: string): WeightCsvFailure | null {
  if (text.length > MAX_WEIGHT_CSV_LENGTH || text.split('\n').length > MAX_WEIGHT_CSV_LINE_COUNT) {
    return { status: 'failed', cause: 'fileTooLarge' };
  }
  if (text.includes('\0')) {
    return { status: 'failed', cause: 'notUtf8Text' };
  }
  return text === '' ? { status: 'failed', cause: 'emptyFile' } : null;
}

function lacksOnlyUnit({ weight, dateCandidates, hasExtraColumns }: Reading): boolean {
  return 'value' in weight && !weight.unit && dateCandidates.length > 0 && !hasExtraColumns;
}

function convertReading(
  reading: Reading,
  dateOrder: DateOrder,
  options: WeightCsvOptions,
): TimedWeight | SkippedRow {
  const { lineNumber, dateText, weightText, weight } = reading;
  if (reading.hasExtraColumns) {
    return { lineNumber, value: reading.rowText, reason: 'extraColumns' };
  }
  const candidate = selectDate(reading, dateOrder);
  if (!candidate) {
    return { lineNumber, value: dateText, reason: 'invalidDate' };
  }
  if (options.today && candidate.date > options.today) {
    return { lineNumber, value: dateText, reason: 'futureDate' };
  }
  if ('error' in weight) {
    return { lineNumber, value: weightText, reason: weight.error };
  }
  const unit = weight.unit ?? options.unit;
  const kg = unit && convertToKg(weight.value, unit);
  if (!kg || kg < MIN_WEIGHT_KG || kg > MAX_WEIGHT_KG) {
    return { lineNumber, value: weightText, reason: 'weightOutOfRange' };
  }
  return { date: candidate.date, timestampMs: candidate.timestampMs, kg };
}

/** Between readings without a time, the direction of the file tells which is the later one. */
function selectLatestPerDate(weights: TimedWeight[]): DatedWeight[] {
  const isNewestFirst = (weights[0]?.date ?? '') > (weights.at(-1)?.date ?? '');
  const latestByDate = new Map<LocalDate, TimedWeight>();
  for (const weight of isNewestFirst ? [...weights].reverse() : weights) {
    const latest = latestByDate.get(weight.date);
    if (!latest || weight.timestampMs >= latest.timestampMs) {
      latestByDate.set(weight.date, weight);
    }
  }
  return [...latestByDate.values()]
    .sort((first, second) => (first.date < second.date ? -1 : 1))
    .map(({ date, kg }) => ({ date, kg }));
}
