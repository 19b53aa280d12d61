import { format } from 'date-fns/format';
import { type DateRange, type LocalDate, shiftDate, toStartOfDay } from '../domain/dates';
import type { dates } from './en/dates';
import { i18n } from '.';

export function formatDate(date: LocalDate, pattern: keyof typeof dates.patterns): string {
  return format(toStartOfDay(date), i18n.t(`dates.patterns.${pattern}`));
}

export function formatTime(instant: Date | number, uses24HourClock: boolean): string {
  return format(instant, i18n.t(uses24HourClock ? 'dates.time24Hour' : 'dates.time12Hour'));
}

/** "Jan 8", with the year when it is not the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, isSameYear(date, today) ? 'monthDay' : 'monthDayYear');
}

/** "Today", "Yesterday", "Tomorrow", or the short date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  switch (date) {
    case today:
      return i18n.t('dates.today');
    case shiftDate(today, -1):
      return i18n.t('dates.yesterday');
    case shiftDate(today, 1):
      return i18n.t('dates.tomorrow');
    default:
      return formatShortDate(date, today);
  }
}

/** "Jan 4 – 10" or "Dec 10 – Jan 8", with the year when the range ends in another year. */
export function formatDateRange({ startDate, endDate }: DateRange, today: LocalDate): string {
  if (startDate === endDate) {
    return formatShortDate(startDate, today);
  }
  const isWithinOneMonth = formatDate(startDate, 'monthYear') === formatDate(endDate, 'monthYear');
  const range = i18n.t('dates.range', {
    start: formatDate(startDate, 'monthDay'),
    end: formatDate(endDate, isWithinOneMonth ? 'day' : 'monthDay'),
  });
  return isSameYear(endDate, today)
    ? range
    : i18n.t('dates.rangeWithYear', { range, year: formatDate(endDate, 'year') });
}

function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return toStartOfDay(firstDate).getFullYear() === toStartOfDay(secondDate).getFullYear();
}
