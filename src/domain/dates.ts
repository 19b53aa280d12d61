import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAYS_PER_WEEK = 7;

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Both dates are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** `startMs` is included and `endMs` is not. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** The first day of the week, numbered like `Date.getDay`: Sunday, Monday or Saturday. */
export type WeekStartDay = 0 | 1 | 6;

export function toLocalDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the first instant of `date` in the phone's current time zone. */
export function toStartOfDay(date: LocalDate): Date {
  return parseISO(date);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toStartOfDay(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  // `Date.parse` reads a date without a time in UTC, where every day has 24 hours.
  return (Date.parse(endDate) - Date.parse(startDate)) / (24 * HOUR_MS);
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dateCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dateCount }, (_, index) => shiftDate(startDate, index));
}

export function getDayRange(date: LocalDate): DateRange {
  return { startDate: date, endDate: date };
}

/** Returns the `dayCount` dates that end on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

export function getWeekRange(date: LocalDate, weekStartDay: WeekStartDay): DateRange {
  const startDate = toLocalDate(startOfWeek(toStartOfDay(date), { weekStartsOn: weekStartDay }));
  return { startDate, endDate: shiftDate(startDate, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const day = toStartOfDay(date);
  return { startDate: toLocalDate(startOfMonth(day)), endDate: toLocalDate(endOfMonth(day)) };
}

export function toTimeRange({ startDate, endDate }: DateRange): TimeRange {
  return {
    startMs: toStartOfDay(startDate).getTime(),
    endMs: toStartOfDay(shiftDate(endDate, 1)).getTime(),
  };
}
