import { HEADER_NAMES } from './csvFormats';
import { type CsvUnit, parseCsvUnit } from './parseCsvWeight';

/** Symbols count as words, so that "Weight +/-" and "Weight %" are other columns. */
const HEADER_WORD = /[a-z0-9%+±\u00c0-\uffff]+/g;
/** Header words that describe the format of a column: "Weight in kg", "Date (dd/mm/yyyy)". */
const FORMAT_WORD = /^(in|utc|local|d+|m+|y+|h+|s+)$/;

interface Column {
  index: number;
  name: string;
  unit: CsvUnit | undefined;
}

export interface Columns {
  count: number;
  date: Column;
  weight: Column;
  /** A column of pounds that follows a `weight` in stones. */
  pounds: Column | undefined;
  time: Column | undefined;
  unit: Column | undefined;
  person: Column | undefined;
  note: Column | undefined;
  deleted: Column | undefined;
  /** Set if the times in `date` are in UTC without being marked so. */
  utcOffset: Column | undefined;
  /** Set if `weight` also holds other measurements. It names the one in each row. */
  metric: Column | undefined;
}

export type Header =
  Columns | { date: Column; error: 'noWeightColumn' | 'severalPeople' | 'workoutLog' };

/**
 * Returns null unless `cells` name a date column. Names must match whole, so "Goal weight" is not
 * the weight.
 */
export function parseHeader(cells: string[]): Header | null {
  const columns = cells.map(parseColumn);
  const filterByName = (names: string[]) =>
    names.flatMap(name => columns.filter(column => column.name === name));

  const [date] = filterByName(HEADER_NAMES.date).filter(column => !column.unit);
  if (!date) {
    return null;
  }
  const namedWeights = filterByName(HEADER_NAMES.weight).filter(({ name, unit }) => name || unit);
  const metric = namedWeights.length === 0 ? filterByName(HEADER_NAMES.metric)[0] : undefined;
  const weights = metric ? filterByName(HEADER_NAMES.value) : namedWeights;
  const [firstWeight] = weights;
  if (!firstWeight) {
    return { date, error: 'noWeightColumn' };
  }
  if (filterByName(HEADER_NAMES.repetitions).length > 0 && !firstWeight.name.startsWith('body')) {
    return { date, error: 'workoutLog' };
  }

  const sameNameColumns = weights.filter(column => column.name === firstWeight.name);
  const weight = sameNameColumns.find(column => column.unit === 'kg') ?? firstWeight;
  if (sameNameColumns.some(column => column !== weight && column.unit === weight.unit)) {
    return { date, error: 'severalPeople' };
  }
  return {
    count: cells.length,
    date,
    weight,
    pounds: weights.find(column => weight.unit === 'st' && column.unit === 'lb'),
    time: filterByName(HEADER_NAMES.time).find(column => column !== date),
    unit: filterByName(HEADER_NAMES.unit)[0],
    person: filterByName(HEADER_NAMES.person)[0],
    note: filterByName(HEADER_NAMES.note)[0],
    deleted: filterByName(HEADER_NAMES.deleted)[0],
    utcOffset: filterByName(HEADER_NAMES.utcOffset)[0],
    metric,
  };
}

function parseColumn(cell: string, index: number): Column {
  const words =
    cell
      .normalize('NFKC')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .match(HEADER_WORD) ?? [];
  const units = words.flatMap(word => parseCsvUnit(word) ?? []);
  const allowsEitherUnit = units.includes('kg') && units.includes('lb');
  return {
    index,
    name: words.filter(word => !parseCsvUnit(word) && !FORMAT_WORD.test(word)).join(' '),
    unit: allowsEitherUnit ? undefined : units[0],
  };
}
