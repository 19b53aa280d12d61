import type { DateRange, LocalDate } from '../domain/dates';
import type { HistoryMetric, HistoryPeriod } from '../domain/history';
import { formatDate, formatDateRange, formatRelativeDate } from './formatDates';
import { formatNumber } from './formatNumbers';
import { i18n } from '.';

export function formatMetricUnit(metric: HistoryMetric, value: number): string {
  return metric === 'steps' ? i18n.t('history.stepUnit', { count: value }) : i18n.t('units.kcal');
}

export function formatMetricValue(metric: HistoryMetric, value: number): string {
  return i18n.t('units.quantity', {
    value: formatNumber(value),
    unit: formatMetricUnit(metric, value),
  });
}

export function formatPeriod(period: HistoryPeriod, range: DateRange, today: LocalDate): string {
  switch (period) {
    case 'day':
      return formatRelativeDate(range.startDate, today);
    case 'week':
      return formatDateRange(range, today);
    case 'month':
      return formatDate(range.startDate, 'monthYear');
  }
}
