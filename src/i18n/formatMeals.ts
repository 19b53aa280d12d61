import type { CandidateItem } from '../domain/meals';
import { formatNumber } from './formatNumbers';
import { i18n } from '.';

export function formatGrams(grams: number): string {
  return i18n.t('units.quantity', { value: formatNumber(grams), unit: i18n.t('units.g') });
}

/** "1 medium" or "150 g". Undefined for an item without an amount. */
export function formatPortion({ portionLabel, grams }: CandidateItem): string | undefined {
  return portionLabel ?? (grams === null ? undefined : formatGrams(grams));
}

/** Several names each end at their first comma, so that "Rice, cooked" does not read as two foods. */
export function formatItemNames(items: CandidateItem[]): string {
  return items
    .map(({ name }) => (items.length === 1 ? name : name.split(', ')[0]))
    .join(i18n.t('food.listSeparator'));
}

/** "1 cup · 135 kcal". An undefined detail is left out. */
export function joinDetails(...details: (string | undefined)[]): string {
  return details.filter(detail => detail !== undefined).join(i18n.t('food.detailSeparator'));
}
