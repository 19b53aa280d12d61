const DIGITS = /^\d+$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,'’\s])\d{3}(\1\d{3})*$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a non-negative integer as people type it: `1250`, `1,250`, `1.250` or `1 250`. */
export function parseInteger(text: string): number | null {
  const normalizedText = normalizeText(text);
  if (!DIGITS.test(normalizedText) && !GROUPED_DIGITS.test(normalizedText)) {
    return null;
  }
  return Number(normalizedText.replace(/\D/g, ''));
}

/**
 * Parses a non-negative decimal with a point or a comma. `1,250` is null, because the comma
 * could be either a decimal or a thousands separator.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeText(text);
  const isAmbiguous = normalizedText.includes(',') && GROUPED_DIGITS.test(normalizedText);
  if (isAmbiguous || !DECIMAL.test(normalizedText)) {
    return null;
  }
  return Number(normalizedText.replace(',', '.'));
}

/** NFKC maps the full-width digits of East Asian keyboards to ASCII. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').trim();
}

/** The values that a numeric field accepts. Both bounds are included. */
export interface NumberLimits {
  min: number;
  max: number;
  /** The number of decimals displayed. With 0, the field accepts integers only. */
  decimalCount: number;
}

/** Returns null if `text` is not a number within `limits`. */
export function parseWithinLimits(text: string, limits: NumberLimits): number | null {
  const value = limits.decimalCount === 0 ? parseInteger(text) : parseDecimal(text);
  return value !== null && value >= limits.min && value <= limits.max ? value : null;
}
