import { format } from 'date-fns/format';
import { listDates, type LocalDate } from '../../domain/dates';
import { isBelowStepGoal } from '../../domain/history';
import { i18n } from '../../i18n';
import { formatDate, formatTime } from '../../i18n/formatDates';
import type { PeriodHistory } from '../../services/history/getPeriodHistory';
import type { Bar } from '../charts/BarChart';

const LABELLED_HOURS = [6, 12, 18];
const MONTH_DAYS_PER_LABEL = 7;

export function createHourlyBars(hourlyValues: number[], uses24HourClock: boolean): Bar[] {
  return hourlyValues.map((value, hour) => {
    const start = formatTime(toClockTime(hour), uses24HourClock);
    const end = formatTime(toClockTime(hour + 1), uses24HourClock);
    const axisLabel = uses24HourClock ? start : format(toClockTime(hour), i18n.t('history.hour12'));
    return {
      title: i18n.t('dates.range', { start, end }),
      value,
      axisLabel: LABELLED_HOURS.includes(hour) ? axisLabel : undefined,
      isDimmed: value === 0,
    };
  });
}

export function createDailyBars({ period, range, days }: PeriodHistory, today: LocalDate): Bar[] {
  return listDates(range).map((date, index) => {
    const day = days.find(candidate => candidate.date === date);
    const monthLabel = index % MONTH_DAYS_PER_LABEL === 0 ? formatDate(date, 'day') : undefined;
    return {
      title: formatDate(date, 'shortWeekdayMonthDay'),
      value: day?.value ?? null,
      axisLabel: period === 'week' ? formatDate(date, 'shortWeekday') : monthLabel,
      isLabelHighlighted: date === today,
      isDimmed: day !== undefined && isBelowStepGoal(day),
    };
  });
}

/** Uses a fixed date, because daylight saving skips an hour on some dates. */
function toClockTime(hour: number): Date {
  return new Date(2001, 0, 1, hour);
}
