import type { LocalDate } from '../dates';
import type { DatedWeight } from '../weight';
import type { DateOrder } from './csvFormats';

/** Text from the file, for a message to quote. */
interface CsvExcerpt {
  /** Counted from 1, as in a text editor. */
  lineNumber: number;
  value: string;
}

export interface SkippedRow extends CsvExcerpt {
  reason:
    | 'invalidDate'
    | 'futureDate'
    | 'missingWeight'
    | 'invalidWeight'
    | 'weightOutOfRange'
    /** "12.4 st" is typed both for 12.4 stone and for 12 st 4 lb. */
    | 'ambiguousStones'
    /** More values than the header has columns, usually from an unquoted decimal comma. */
    | 'extraColumns';
}

export type WeightCsvFailure = { status: 'failed' } & (
  | {
      cause:
        | 'emptyFile'
        | 'fileTooLarge'
        /** UTF-16 text, or a binary file such as a spreadsheet. */
        | 'notUtf8Text'
        | 'noDateColumn'
        | 'noWeightColumn'
        /** Several weight columns of one name, or several names in a user column. */
        | 'severalPeople'
        /** The weights are lifted ones: the file has a column of repetitions. */
        | 'workoutLog';
    }
  | { cause: 'brokenQuotes'; lineNumber: number }
  | { cause: 'noValidRows'; skippedRows: SkippedRow[] }
);

export interface DateOrderQuestion {
  status: 'needsOption';
  option: 'dateOrder';
  example: CsvExcerpt;
  /** Each possible order, with the date that it makes of `example`. */
  choices: { dateOrder: DateOrder; date: LocalDate }[];
}

export type WeightCsvResult =
  /** `entries` has one weight for each date, oldest first. */
  | { status: 'parsed'; entries: DatedWeight[]; skippedRows: SkippedRow[] }
  | { status: 'needsOption'; option: 'unit'; example: CsvExcerpt }
  | DateOrderQuestion
  | WeightCsvFailure;
