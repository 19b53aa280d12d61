import { parseDecimal } from '../numbers';
import type { WeightUnit } from '../units';

export type CsvUnit = WeightUnit | 'st' | 'grams';

export const POUNDS_PER_STONE = 14;

const UNIT_SPELLINGS: [CsvUnit, RegExp][] = [
  ['kg', /^(kg|kilo|kilogram|kilogramme)s?\.?$/i],
  ['lb', /^(lb|pound)s?\.?$/i],
  ['st', /^(st|stone)s?\.?$/i],
  ['grams', /^grams$/i],
];
const NUMBER_AND_UNIT = /^([\d.,]+)\s*(\D*)$/;
const STONES_AND_POUNDS = /^(\d+)\s*(st[a-z]*\.?|[\s:-])\s*(\d[\d.,]*)\s*(?:lbs?|pounds?)?$/i;

/** `unit` is undefined if the file does not state it. */
export type ParsedWeight =
  | { value: number; unit: WeightUnit | undefined }
  | { error: 'missingWeight' | 'invalidWeight' | 'ambiguousStones' };

export function parseCsvUnit(text: string): CsvUnit | undefined {
  return UNIT_SPELLINGS.find(([, spelling]) => spelling.test(text))?.[0];
}

/** Parses "82.5", "82,5 kg" or "12 st 4 lb". A unit in `text` overrides `defaultUnitText`. */
export function parseCsvWeight(text: string, defaultUnitText: string): ParsedWeight {
  if (text === '') {
    return { error: 'missingWeight' };
  }
  return parseStonesAndPounds(text, defaultUnitText) ?? parseSingleNumber(text, defaultUnitText);
}

function parseStonesAndPounds(text: string, defaultUnitText: string): ParsedWeight | null {
  const [, stonesText = '', separator = '', poundsText = ''] = STONES_AND_POUNDS.exec(text) ?? [];
  const isInStones = (parseCsvUnit(separator) ?? parseCsvUnit(defaultUnitText)) === 'st';
  const stones = parseDecimal(stonesText);
  const pounds = parseDecimal(poundsText);
  if (!isInStones || stones === null || pounds === null || pounds >= POUNDS_PER_STONE) {
    return null;
  }
  return { value: stones * POUNDS_PER_STONE + pounds, unit: 'lb' };
}

function parseSingleNumber(text: string, defaultUnitText: string): ParsedWeight {
  const [, numberText = '', ownUnitText] = NUMBER_AND_UNIT.exec(text) ?? [];
  // No body weight has thousands, so the comma in "82,125" is a decimal separator.
  const value = parseDecimal(numberText.replace(',', '.'));
  const unitText = ownUnitText || defaultUnitText;
  const unit = parseCsvUnit(unitText);
  if (value === null || (unitText !== '' && !unit)) {
    return { error: 'invalidWeight' };
  }
  if (unit === 'grams') {
    return { value: value / 1000, unit: 'kg' };
  }
  if (unit !== 'st') {
    return { value, unit };
  }
  return Number.isInteger(value)
    ? { value: value * POUNDS_PER_STONE, unit: 'lb' }
    : { error: 'ambiguousStones' };
}
