import Papa from 'papaparse';
import { type Columns, findColumns, type Header, type HeaderError } from './findColumns';
import type { WeightCsvFailure } from './weightCsvResult';

const DELIMITERS = [',', ';', '\t'];

export interface TableRow {
  lineNumber: number;
  cells: string[];
  /** From the nearest header above the row. */
  columns: Columns;
}

type Table = { status: 'read'; rows: TableRow[] };

/**
 * Returns the rows under a header with a date and a weight column. The delimiter is the one that
 * gives such a header, because title rows and decimal commas mislead a guess from frequency.
 */
export function readWeightTable(text: string): Table | WeightCsvFailure {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const table = readWithDelimiter(normalizedText, delimiter);
    if (table.status === 'read' || table.cause !== 'noDateColumn') {
      return table;
    }
  }
  return { status: 'failed', cause: 'noDateColumn' };
}

function readWithDelimiter(text: string, delimiter: string): Table | WeightCsvFailure {
  const { records, brokenLineNumber } = parseRecords(text, delimiter);
  const rows: TableRow[] = [];
  let columns: Columns | null = null;
  let hasWeightHeader = false;
  let headerError: HeaderError = 'noDateColumn';

  for (const record of records) {
    const header: Header | null = isDataRow(record.cells, columns)
      ? null
      : findColumns(record.cells);
    if (header && !('error' in header)) {
      columns = header;
      hasWeightHeader = true;
    } else if (header && header.error !== 'noDateColumn') {
      // A table of something else starts here, such as the calories in a Fitbit export.
      columns = null;
      headerError = header.error;
    } else if (columns && record.cells.some(cell => cell !== '')) {
      rows.push({ ...record, columns });
    }
  }

  if (!hasWeightHeader) {
    return { status: 'failed', cause: headerError };
  }
  return brokenLineNumber
    ? { status: 'failed', cause: 'brokenQuotes', lineNumber: brokenLineNumber }
    : { status: 'read', rows };
}

function isDataRow(cells: string[], columns: Columns | null): boolean {
  return columns !== null && /\d/.test(cells[columns.date.index] ?? '');
}

function parseRecords(text: string, delimiter: string) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  let nextLineNumber = 1;
  const records = data.map(cells => {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    // papaparse keeps the quotes of a value that follows a space.
    return { lineNumber, cells: cells.map(cell => cell.trim().replace(/^"(.*)"$/, '$1')) };
  });
  const brokenRowIndex = errors.find(error => error.type === 'Quotes')?.row ?? -1;
  return { records, brokenLineNumber: records[brokenRowIndex]?.lineNumber };
}
