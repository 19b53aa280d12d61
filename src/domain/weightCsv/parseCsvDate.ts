import { parse } from 'date-fns/parse';
import { HOUR_MS, type LocalDate, MINUTE_MS, toLocalDate } from '../dates';
import { DATE_FORMATS, type DateOrder } from './csvFormats';

const MIN_YEAR = 1900;
/** date-fns reads a two-digit year as the nearest to this date: 1970 to 2069. */
const REFERENCE_DATE = new Date(2020, 0, 1);

const CLOCK = String.raw`(\d{1,2})(?:[:.h](\d\d)|(?=\s*[ap]\.?m))(?::(\d\d)(?:[.,]\d+)?)?`;
const MERIDIEM = String.raw`(?:\s*([ap])\.?m\.?)?`;
const ZONE = String.raw`\s*((?:Z|UTC|[A-Z]{2,3}T\b)?\s*(?:[+-]\d{1,2}:?(?:\d\d)?)?)`;
const TRAILING_TIME = new RegExp(String.raw`(?:^|\bat |[T\s,])${CLOCK}${MERIDIEM}${ZONE}$`, 'i');
const UTC_ZONE = /^(Z|UTC|\+00:?00)$/i;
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

export function isTimeOnly(text: string): boolean {
  return TRAILING_TIME.exec(text)?.index === 0;
}

/**
 * Returns every valid way to read `text`: one for "2024-02-01 7:30 PM", two for "01/02/2024".
 * `timeText` is the value of a separate time column, or empty.
 */
export function parseCsvDate(text: string, timeText: string): DateCandidate[] {
  const { timeOfDayMs, isUtc } = parseTime(timeText || text);
  const dateText = normalizeDate(text.replace(TRAILING_TIME, ''));
  const shape = getShape(dateText);
  return FORMATS.filter(format => format.shape === shape).flatMap(({ pattern, order }) => {
    const day = parse(dateText, pattern, REFERENCE_DATE);
    if (Number.isNaN(day.getTime()) || day.getFullYear() < MIN_YEAR) {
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

/** Turns "Mon, Sept. 2nd, 2024" into "Sep 2 2024". */
function normalizeDate(text: string): string {
  const words = text
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(/sept\b/i, 'Sep')
    .match(/\d+|[a-z]+/gi);
  return words?.join(' ') ?? '';
}

/** Turns "5 Jan 2024" into "n MMMM yyyy". On its own, date-fns would accept "5" for `yyyy`. */
function getShape(dateText: string): string {
  return dateText
    .replace(/[a-z]+/gi, 'MMMM')
    .replace(/\d{8}/, 'yyyyMMdd')
    .replace(/\d{4}/, 'yyyy')
    .replace(/\d+/g, 'n');
}
