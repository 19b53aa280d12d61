import { parseDecimal, parseInteger } from '../numbers';

const COUNT_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** A phrase comes before any shorter phrase that it starts with. */
const QUANTITIES_BY_PHRASE = new Map([
  ['half a dozen', 6],
  ['a dozen', 12],
  ['a couple', 2],
  ['couple', 2],
  ['a few', 3],
  ['a half', 0.5],
  ['half', 0.5],
  ['a quarter', 0.25],
  ['quarter of', 0.25],
  ['an', 1],
  ['a', 1],
  ...COUNT_WORDS.map((word, index) => [word, index + 1] as const),
]);

const FRACTION = /^(?:(\d+) )?(\d+)\/(\d+)$/;
/** Nobody weighs to three decimals in these units, so "1,250" and "1.250" are 1250. */
const INTEGER_UNITS = ['g', 'ml', 'kcal'];

/** Regular expression sources for the two forms that `parseQuantity` reads. */
export const NUMERIC_QUANTITY = String.raw`(?:\d+ )?\d+/\d+|\d \d{3}|\d*[.,]?\d+`;
export const SPELLED_QUANTITY = [...QUANTITIES_BY_PHRASE.keys()].join('|');

/** Parses "2", "1,5", "1 1/2", "two" or "half". */
export function parseQuantity(text: string, unit: string | null): number | null {
  const integer = unit && INTEGER_UNITS.includes(unit) ? parseInteger(text) : null;
  return (
    QUANTITIES_BY_PHRASE.get(text.toLowerCase()) ??
    integer ??
    parseFraction(text) ??
    parseDecimal(text)
  );
}

function parseFraction(text: string): number | null {
  const groups = FRACTION.exec(text)?.slice(1) ?? [];
  const [whole, numerator, denominator] = groups.map((digits = '') => parseInteger(digits));
  return numerator && denominator ? (whole ?? 0) + numerator / denominator : null;
}
