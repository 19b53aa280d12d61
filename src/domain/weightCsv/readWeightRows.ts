import Papa from 'papaparse';
import { type Columns, type Header, parseHeader } from './parseHeader';
import type { WeightCsvFailure } from './weightCsvResult';

const DELIMITERS = [',', ';', '\t'];
// No real export reaches these limits, which bound the work on any other file.
const MAX_ROW_COUNT_TO_HEADER = 100;
const MAX_COLUMN_COUNT = 500;
export const MAX_CELL_LENGTH = 80;

interface CsvRow {
  lineNumber: number;
  cells: string[];
}

export interface TableRow extends CsvRow {
  /** From the nearest header above the row. */
  columns: Columns;
}

interface Table {
  header: Header;
  rows: CsvRow[];
}

/** Returns the rows under each header with a date and a weight column. Lines must end in LF. */
export function readWeightRows(text: string): TableRow[] | WeightCsvFailure {
  const delimiter = findDelimiter(text);
  if (!delimiter) {
    return { status: 'failed', cause: 'noDateColumn' };
  }

  const { rows, brokenLineNumber } = parseRows(text, { delimiter });
  const tables = splitIntoTables(rows);
  const errors = tables.flatMap(({ header }) => ('error' in header ? header.error : []));
  const lastError = errors.at(-1);
  if (lastError && errors.length === tables.length) {
    return { status: 'failed', cause: lastError };
  }
  if (brokenLineNumber) {
    return { status: 'failed', cause: 'brokenQuotes', lineNumber: brokenLineNumber };
  }
  return tables.flatMap(getWeightRows);
}

/** Requires a header, because a guess from frequency fails on title rows and decimal commas. */
function findDelimiter(text: string): string | undefined {
  return DELIMITERS.find(delimiter => {
    const { rows } = parseRows(text, { delimiter, preview: MAX_ROW_COUNT_TO_HEADER });
    return rows.some(({ cells }) => parseHeader(cells));
  });
}

/** One file can hold several tables, such as the weights and the calories of a Fitbit export. */
function splitIntoTables(rows: CsvRow[]): Table[] {
  const tables: Table[] = [];
  for (const row of rows.filter(({ cells }) => cells.some(Boolean))) {
    const table = tables.at(-1);
    const hasDate = table && /\d/.test(row.cells[table.header.date.index] ?? '');
    const header = hasDate ? null : parseHeader(row.cells);
    if (header) {
      tables.push({ header, rows: [] });
    } else {
      table?.rows.push(row);
    }
  }
  return tables;
}

function getWeightRows({ header, rows }: Table): TableRow[] {
  return 'error' in header ? [] : rows.map(row => ({ ...row, columns: header }));
}

function parseRows(text: string, config: { delimiter: string; preview?: number }) {
  const { data, errors } = Papa.parse<string[]>(text, { ...config, newline: '\n' });
  let nextLineNumber = 1;
  const rows = data.map((cells): CsvRow => {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    return { lineNumber, cells: cells.slice(0, MAX_COLUMN_COUNT).map(trimCell) };
  });
  const brokenRowIndex = errors.find(error => error.type === 'Quotes')?.row ?? -1;
  return { rows, brokenLineNumber: rows[brokenRowIndex]?.lineNumber };
}

/** papaparse keeps the quotes of a value that follows a space. */
function trimCell(cell: string): string {
  const text = cell.trim().slice(0, MAX_CELL_LENGTH);
  return text.startsWith('"') && text.endsWith('"') ? text.slice(1, -1) : text;
}
