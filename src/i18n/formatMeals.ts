import type { CandidateItem } from '../domain/meals';
import { formatKcal, formatNumber } from './formatNumbers';
import { i18n } from '.';

/** A name with a second capital letter, such as "Big Mac", or with a proper adjective. */
const PROPER_NAME =
  /.[A-Z]|^(American|Brussels|Caesar|California|Danish|English|French|Greek|Italian|Swiss|Thai|Yorkshire) /;

export function formatGrams(grams: number): string {
  return i18n.t('units.quantity', { value: formatNumber(grams), unit: i18n.t('units.g') });
}

/** "580 kcal left" or "100 kcal over". */
export function formatKcalBalance(eatenKcal: number, kcalTarget: number): string {
  return i18n.t(eatenKcal > kcalTarget ? 'food.kcalOver' : 'food.kcalLeft', {
    kcal: formatKcal(Math.abs(kcalTarget - eatenKcal)),
  });
}

/** "1 medium" or "150 g". Null for an item without an amount. */
export function formatPortion({ portionLabel, grams }: CandidateItem): string | null {
  return portionLabel ?? (grams === null ? null : formatGrams(grams));
}

/** "1 medium (118 g)" or "150 g". Null for an item without an amount. */
export function formatPortionWithGrams(item: CandidateItem): string | null {
  const { portionLabel, grams } = item;
  return portionLabel !== null && grams !== null
    ? i18n.t('food.portionWithGrams', { portionLabel, grams: formatGrams(grams) })
    : formatPortion(item);
}

/** "Grilled salmon, white rice". Each of several names is cut at its first comma. */
export function formatItemNames(items: CandidateItem[]): string {
  return items
    .map(({ name }) => (items.length === 1 ? name : name.replace(/, .*| \(.*/, '')))
    .map((name, index) => (index === 0 || PROPER_NAME.test(name) ? name : name.toLowerCase()))
    .join(i18n.t('food.listSeparator'));
}
