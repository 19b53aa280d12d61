import { scaleLinear } from 'd3-scale';
import {
  DAYS_PER_WEEK,
  countDaysBetween,
  type DateRange,
  listDates,
  type LocalDate,
  shiftDate,
} from '../../domain/dates';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/formatDates';
import { formatNumber } from '../../i18n/formatNumbers';

const INTERVAL_COUNT = 3;
const DAYS_PER_YEAR = 365;

/** Returns evenly spaced multiples of `tickUnit` that enclose `min` and `max`: at least two. */
export function listValueTicks(min: number, max: number, tickUnit = 1): number[] {
  const minStep = (max - min) / tickUnit / INTERVAL_COUNT;
  const [, roundStep = 1] = scaleLinear().domain([0, minStep]).nice(4).domain();
  const step = Math.max(Math.ceil(roundStep), 1) * tickUnit;
  const firstTick = Math.floor(min / step) * step;
  const intervalCount = Math.max(Math.ceil((max - firstTick) / step), 1);
  return Array.from({ length: intervalCount + 1 }, (_, index) => firstTick + index * step);
}

/** A week gets its weekdays. Any other range gets up to `maxCount` evenly spaced dates. */
export function listDateTicks(
  range: DateRange,
  maxCount: number,
): { date: LocalDate; text: string }[] {
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  if (dayCount + 1 === DAYS_PER_WEEK) {
    return listDates(range).map(date => ({ date, text: formatDate(date, 'shortWeekday') }));
  }
  const tickCount = Math.min(dayCount + 1, maxCount);
  const daysPerTick = dayCount / Math.max(tickCount - 1, 1);
  const pattern = dayCount < DAYS_PER_YEAR ? 'monthDay' : 'shortMonthYear';
  return Array.from({ length: tickCount }, (_, index) => {
    const date = shiftDate(range.startDate, Math.round(index * daysPerTick));
    return { date, text: formatDate(date, pattern) };
  });
}

/** "72.5", "800", "1.5k" or "12k". */
export function formatCompactTick(value: number): string {
  const isThousands = value >= 1000;
  const roundedValue = Number((isThousands ? value / 1000 : value).toFixed(1));
  const text = formatNumber(roundedValue, Number.isInteger(roundedValue) ? 0 : 1);
  return isThousands ? i18n.t('charts.thousands', { value: text }) : text;
}
