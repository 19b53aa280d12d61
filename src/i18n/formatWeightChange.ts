import { countDaysBetween } from '../domain/dates';
import { convertToKg, type WeightUnit } from '../domain/units';
import { calculateWeightChange, type DatedWeight } from '../domain/weight';
import { formatDate } from './formatDates';
import { formatNumber, formatWeight } from './formatNumbers';
import { i18n } from '.';

const MAX_SPAN_IN_DAYS = 99;

/** "−0.4", "+0.3" or "0.0". */
export function formatSignedChange(change: number): string {
  const value = formatNumber(Math.abs(change), 1);
  if (change === 0) {
    return value;
  }
  return i18n.t(change < 0 ? 'weight.change.loss' : 'weight.change.gain', { value });
}

/** "↓ 1.5 kg in 30 days", from the first of `weights` to the last. Null with fewer than two. */
export function formatWeightChange(weights: DatedWeight[], unit: WeightUnit): string | null {
  const [first, ...laterWeights] = weights;
  const last = laterWeights.at(-1);
  if (first === undefined || last === undefined) {
    return null;
  }

  const dayCount = countDaysBetween(first.date, last.date);
  const span =
    dayCount <= MAX_SPAN_IN_DAYS
      ? i18n.t('weight.change.inDays', { count: dayCount })
      : i18n.t('weight.change.since', { date: formatDate(first.date, 'shortMonthYear') });
  const change = calculateWeightChange(first.kg, last.kg, unit);
  if (change === 0) {
    return i18n.t('weight.change.none', { span });
  }
  const amount = formatWeight(convertToKg(Math.abs(change), unit), unit);
  return i18n.t(change < 0 ? 'weight.change.down' : 'weight.change.up', { amount, span });
}
