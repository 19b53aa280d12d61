import { isExists } from 'date-fns/isExists';
import { HOUR_MS, type LocalDate, MINUTE_MS, toLocalDate } from '../dates';
import { DATE_FORMATS, type DateOrder, MONTH_NAMES } from './csvFormats';

const MIN_YEAR = 1900;
/** A two-digit year is in the hundred years from this one. */
const MIN_TWO_DIGIT_YEAR = 1970;

const CLOCK = String.raw`(\d{1,2})(?:[:.h](\d\d)|(?=\s*[ap]\.?m))(?::(\d\d)(?:[.,]\d+)?)?`;
const MERIDIEM = String.raw`(?:\s*([ap])\.?m\.?)?`;
const ZONE = String.raw`\s*((?:Z|UTC|[A-Z]{2,3}T\b)?\s*(?:[+-]\d{1,2}:?(?:\d\d)?)?)`;
const TRAILING_TIME = new RegExp(String.raw`(?:^|\bat |[T\s,])${CLOCK}${MERIDIEM}${ZONE}$`, 'i');
const UTC_ZONE = /^(Z|UTC|\+00:?00)$/i;
/** In seconds or milliseconds, from 2001 to 2033. */
const UNIX_TIME = /^1\d{9}(\d{3})?$/;
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b( of)?/i;

const FORMATS = DATE_FORMATS.map(format => ({
  ...format,
  shape: format.pattern.replace(/\b(yy|M|d)\b/g, 'n'),
}));

/** One way to read a date. `order` is undefined if the spelling allows no other. */
export interface DateCandidate {
  order: DateOrder | undefined;
  date: LocalDate;
  /** The written date and time as if they were in UTC. It only orders readings. */
  timestampMs: number;
}

/** "02.03" does not count, because it can be a date without a year. */
export function isTimeOnly(text: string): boolean {
  return text.includes(':') && TRAILING_TIME.exec(text)?.index === 0;
}

/**
 * Returns every valid way to read `text`: one for "2024-02-01 7:30 PM", two for "01/02/2024".
 * `timeText` is the value of a separate time column, or empty.
 */
export function parseCsvDate(text: string, timeText: string): DateCandidate[] {
  if (UNIX_TIME.test(text)) {
    return parseCsvDate(new Date(Number(text.slice(0, 10)) * 1000).toISOString(), '');
  }
  const { timeOfDayMs, isUtc } = parseTime(timeText || text);
  const parts = splitDate(text.replace(TRAILING_TIME, ''));
  const shape = parts.map(getShape).join(' ');
  return FORMATS.filter(format => format.shape === shape).flatMap(({ pattern, order }) => {
    const day = parseDay(parts, pattern);
    if (!day) {
      return [];
    }
    const timestampMs = Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) + timeOfDayMs;
    // Programs write a date without a time as midnight UTC, so that one is not converted.
    const isUtcInstant = isUtc && timeOfDayMs > 0;
    return [{ order, date: toLocalDate(isUtcInstant ? timestampMs : day), timestampMs }];
  });
}

function parseTime(text: string): { timeOfDayMs: number; isUtc: boolean } {
  const [, hour = 0, minute = 0, second = 0, meridiem, zone = ''] = TRAILING_TIME.exec(text) ?? [];
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hours = meridiem ? (Number(hour) % 12) + afternoonHours : Number(hour);
  return {
    timeOfDayMs: hours * HOUR_MS + Number(minute) * MINUTE_MS + Number(second) * 1000,
    isUtc: UTC_ZONE.test(zone),
  };
}

/** Splits "Mon, Sept. 2nd, 2024" into "Sept", "2" and "2024". */
function splitDate(text: string): string[] {
  const parts = text
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .match(/\d+|[a-z]+/gi);
  return parts ?? [];
}

/** "n" is a number that can be a day, a month or a two-digit year. */
function getShape(part: string): string {
  if (Number.isNaN(Number(part))) {
    return 'MMMM';
  }
  return part.length <= 2 ? 'n' : 'y'.repeat(part.length);
}

function parseDay(parts: string[], pattern: string): Date | null {
  const tokens = pattern.split(' ');
  const getPart = (letter: string) => parts[tokens.findIndex(token => token[0] === letter)] ?? '';
  const year = parseYear(getPart('y'));
  const monthIndex = parseMonthIndex(getPart('M'));
  const day = Number(getPart('d'));
  return year >= MIN_YEAR && isExists(year, monthIndex, day)
    ? new Date(year, monthIndex, day)
    : null;
}

function parseYear(text: string): number {
  if (text.length !== 2) {
    return Number(text);
  }
  const year = Number(`19${text}`);
  return year >= MIN_TWO_DIGIT_YEAR ? year : year + 100;
}

/** Accepts a number, or the first three or more letters of a name. Returns -1 for other text. */
function parseMonthIndex(text: string): number {
  return text.length <= 2
    ? (Number(text) || 0) - 1
    : MONTH_NAMES.findIndex(name => name.startsWith(text.toLowerCase()));
}
