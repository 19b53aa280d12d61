import type { NumberLimits } from '../domain/numbers';
import {
  convertFromKg,
  convertFromKm,
  convertToFeetAndInches,
  type DistanceUnit,
  type LengthUnit,
  type WeightUnit,
} from '../domain/units';
import { i18n } from '.';

const MIN_GROUPED_LIMIT = 10_000;

function createNumberFormat(decimalCount: number): Intl.NumberFormat {
  return new Intl.NumberFormat(i18n.language, {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

/** Created once, because constructing an `Intl.NumberFormat` is slow on Hermes. */
const NUMBER_FORMATS = [createNumberFormat(0), createNumberFormat(1)] as const;

export function formatNumber(value: number, decimalCount: 0 | 1 = 0): string {
  // On iOS, Hermes' `Intl.NumberFormat` would round a tie to the even digit.
  const scale = 10 ** decimalCount;
  return NUMBER_FORMATS[decimalCount].format(Math.round(value * scale) / scale);
}

export function formatLimits({ min, max }: NumberLimits, unit?: string): string {
  // Smaller limits include years, which take no thousands separator.
  const formatBound = max < MIN_GROUPED_LIMIT ? String : formatNumber;
  const range = i18n.t('units.range', { min: formatBound(min), max: formatBound(max) });
  return unit === undefined ? range : i18n.t('units.quantity', { value: range, unit });
}

/** Returns the number alone, for a `Metric` that shows the unit separately. */
export function formatWeightValue(kg: number, unit: WeightUnit): string {
  return formatNumber(convertFromKg(kg, unit), 1);
}

export function formatWeight(kg: number, unit: WeightUnit): string {
  return formatQuantity(formatWeightValue(kg, unit), unit);
}

/** Returns the number alone, for a `Metric` that shows the unit separately. */
export function formatDistanceValue(km: number, unit: DistanceUnit): string {
  return formatNumber(convertFromKm(km, unit), 1);
}

export function formatDistance(km: number, unit: DistanceUnit): string {
  return formatQuantity(formatDistanceValue(km, unit), unit);
}

export function formatHeight(cm: number, unit: LengthUnit): string {
  return unit === 'cm'
    ? formatQuantity(formatNumber(cm), 'cm')
    : i18n.t('units.feetAndInches', convertToFeetAndInches(cm));
}

export function formatKcal(kcal: number): string {
  return formatQuantity(formatNumber(kcal), 'kcal');
}

function formatQuantity(value: string, unit: WeightUnit | DistanceUnit | 'cm' | 'kcal'): string {
  return i18n.t('units.quantity', { value, unit: i18n.t(`units.${unit}`) });
}
