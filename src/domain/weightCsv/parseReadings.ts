import { parseDecimal } from '../numbers';
import { type DateCandidate, isTimeOnly, parseCsvDate } from './parseCsvDate';
import { type ParsedWeight, parseCsvWeight, POUNDS_PER_STONE } from './parseCsvWeight';
import { MAX_CELL_LENGTH, type TableRow } from './readWeightRows';

/** Cronometer appends the source, as in "Weight (Withings)". The last name is Apple Health's. */
const WEIGHT_METRIC = /^(weight( \(.+\))?|body ?(weight|mass)|HKQuantityTypeIdentifierBodyMass)$/i;

/** A row's values, before the file's date order and unit are known. */
export interface Reading {
  lineNumber: number;
  rowText: string;
  hasExtraColumns: boolean;
  dateText: string;
  dateCandidates: DateCandidate[];
  weightText: string;
  weight: ParsedWeight;
  person: string;
}

export function parseReadings(rows: TableRow[]): Reading[] {
  const readings: Reading[] = [];
  // Garmin writes each date on a row of its own, and only times on the rows below it.
  let lastDateText = '';
  for (const row of rows.filter(isWeighIn)) {
    const dateCell = getCell(row, row.columns.date);
    const inheritsDate = isTimeOnly(dateCell);
    if (!inheritsDate) {
      lastDateText = dateCell;
    }
    const reading = parseReading(
      row,
      lastDateText,
      inheritsDate ? dateCell : getCell(row, row.columns.time),
    );
    const isDateOnly = reading.dateCandidates.length > 0 && row.cells.filter(Boolean).length === 1;
    if (!isDateOnly) {
      readings.push(reading);
    }
  }
  return readings;
}

/** Lose It also exports the entries that the user deleted. */
function isWeighIn(row: TableRow): boolean {
  const { deleted, metric } = row.columns;
  const isDeleted = /^(true|yes|1)$/i.test(getCell(row, deleted));
  return !isDeleted && (!metric || WEIGHT_METRIC.test(getCell(row, metric)));
}

function parseReading(row: TableRow, dateText: string, timeText: string): Reading {
  const { lineNumber, cells, columns } = row;
  const weightText = getWeightText(row);
  return {
    lineNumber,
    rowText: cells.join(', ').slice(0, MAX_CELL_LENGTH),
    hasExtraColumns: hasExtraColumns(row),
    dateText,
    dateCandidates: parseCsvDate(dateText, columns.utcOffset ? `${dateText} UTC` : timeText),
    weightText,
    weight: parseCsvWeight(weightText, getCell(row, columns.unit) || (columns.weight.unit ?? '')),
    person: getCell(row, columns.person),
  };
}

/** Beside a column of stones, a column of pounds holds either the remainder or the whole weight. */
function getWeightText(row: TableRow): string {
  const weightCell = getCell(row, row.columns.weight);
  const poundsCell = getCell(row, row.columns.pounds);
  if (poundsCell === '') {
    return weightCell;
  }
  const isWholeWeight = (parseDecimal(poundsCell) ?? 0) >= POUNDS_PER_STONE;
  return isWholeWeight ? `${poundsCell} lb` : `${weightCell} st ${poundsCell} lb`;
}

/** An unquoted "82,5" splits at its comma, which adds a cell or fills an omitted note. */
function hasExtraColumns({ cells, columns }: TableRow): boolean {
  const extraCells = cells.slice(columns.count);
  const { index } = columns.weight;
  const isWeightSplit = /^\d+,\d+\s*(kg|lbs?)?$/i.test(cells.slice(index, index + 2).join(','));
  return isWeightSplit
    ? extraCells.length > 0 || columns.note?.index === index + 1
    : extraCells.some(cell => cell !== '');
}

function getCell({ cells }: TableRow, column: { index: number } | undefined): string {
  return (column && cells[column.index]?.normalize('NFKC')) ?? '';
}
