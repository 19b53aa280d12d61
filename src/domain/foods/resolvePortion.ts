import type { Food, FoodAmount } from './food';
import {
  FACTORS_BY_SIZE,
  GRAMS_BY_MASS_UNIT,
  ML_BY_INFORMAL_UNIT,
  ML_BY_VOLUME_UNIT,
} from './foodUnits';
import { getFoodCategory } from './getFoodCategory';
import { pluralizeWord } from './inflections';
import { splitWords } from './splitWords';

/** A greater number without a unit, as in "150 chicken", is more likely grams or kcal. */
const MAX_COUNT = 40;
/** A greater number, as in "3 pizza", is more likely slices. */
const MAX_WHOLE_COUNT = 2;
const BULK_UNITS = new Set([
  'serving',
  'handful',
  'bowl',
  'plate',
  'glass',
  'oz',
  ...Object.keys(ML_BY_VOLUME_UNIT),
]);
const UNITS_WITHOUT_PLURAL =
  /^(small|medium|large|tall|grande|venti|whole|[mcd]?l|tb?sp|(fl )?oz|lb|kg)$/;

export interface Portion {
  /** Null if the amount cannot be converted. */
  grams: number | null;
  /** Null if the amount is in grams. */
  portionLabel: string | null;
}

/** Converts `amount` of `food` to grams, starting from the weights that are known for that food. */
export function resolvePortion(food: Food, amount: FoodAmount): Portion {
  const unit = resolveUnit(food, amount);
  const gramsPerUnit = unit && findGramsPerUnit(food, unit);
  if (!gramsPerUnit) {
    return resolveGenericPortion(amount);
  }
  return { grams: amount.quantity * gramsPerUnit, portionLabel: formatAmount({ ...amount, unit }) };
}

/** Converts `amount` without knowing the food, which is possible for mass units only. */
export function resolveGenericPortion(amount: FoodAmount): Portion {
  const gramsPerUnit = amount.unit && GRAMS_BY_MASS_UNIT[amount.unit];
  return {
    grams: gramsPerUnit ? amount.quantity * gramsPerUnit : null,
    portionLabel: amount.unit === 'g' ? null : formatAmount(amount),
  };
}

/** Reads a plural without a number, as in "eggs and toast", as two. "Onions" are only a garnish. */
export function inferPluralAmount(food: Food, typedName: string): FoodAmount | null {
  const [naturalUnit = 'serving'] = Object.keys(food.gramsByUnit);
  const lastWord = splitWords(food.name).pop() ?? '';
  const isPlural = typedName.toLowerCase().endsWith(pluralizeWord(lastWord));
  return isPlural && !BULK_UNITS.has(naturalUnit) && getFoodCategory(food.name) !== 'vegetable'
    ? { quantity: 2, unit: naturalUnit }
    : null;
}

/** Replaces a missing or generic unit with one of the food's own. */
function resolveUnit(food: Food, { quantity, unit }: FoodAmount): string | undefined {
  if (unit === null && quantity <= MAX_WHOLE_COUNT && food.gramsByUnit.whole) {
    return 'whole';
  }
  if (unit === null || (unit === 'piece' && !food.gramsByUnit.piece)) {
    return findCountUnit(food, quantity);
  }
  const [naturalUnit] = Object.keys(food.gramsByUnit);
  return unit === 'serving' && !food.gramsByUnit.serving ? naturalUnit : unit;
}

/** Finds what a bare number counts: "10 almonds" are pieces, and "2 coffees" are cups. */
function findCountUnit(food: Food, count: number): string | undefined {
  if (count > MAX_COUNT) {
    return undefined;
  }
  const units = Object.keys(food.gramsByUnit);
  const [naturalUnit] = units;
  if (isDrink(food)) {
    return naturalUnit;
  }
  if (naturalUnit === 'pack' && count > 1 && food.gramsByUnit.piece) {
    return 'piece';
  }
  const pieceUnit = units.find(unit => !BULK_UNITS.has(unit));
  // "Half a cake" is not half a slice, and the weight of the whole is unknown.
  if (pieceUnit === 'slice' && count < 1) {
    return undefined;
  }
  return pieceUnit ?? (count === 1 ? naturalUnit : undefined);
}

function findGramsPerUnit(food: Food, unit: string): number | undefined {
  return food.gramsByUnit[unit] ?? convertVolumeUnit(food, unit) ?? convertSizedUnit(food, unit);
}

function convertVolumeUnit(food: Food, unit: string): number | undefined {
  const ml = ML_BY_VOLUME_UNIT[unit] ?? ML_BY_INFORMAL_UNIT[unit];
  const gramsPerMl = ml && findDensity(food);
  return ml && gramsPerMl && ml * gramsPerMl;
}

/** Returns grams per ml. A drink without a measured volume counts as water. */
function findDensity(food: Food): number | undefined {
  // The "cup" of a café drink is a serving of any size.
  if (food.isRecipe && isDrink(food)) {
    return 1;
  }
  for (const [unit, grams] of Object.entries(food.gramsByUnit)) {
    const ml = ML_BY_VOLUME_UNIT[unit];
    if (ml) {
      return grams / ml;
    }
  }
  return isDrink(food) ? 1 : undefined;
}

/** Scales the unit of "large bowl", or for "large" alone, whatever a bare number counts. */
function convertSizedUnit(food: Food, sizedUnit: string): number | undefined {
  const [size = '', typedUnit = null] = sizedUnit.split(' ');
  const factor = FACTORS_BY_SIZE[size];
  const unit = resolveUnit(food, { quantity: 1, unit: typedUnit });
  const grams = factor && unit ? findGramsPerUnit(food, unit) : undefined;
  return factor && grams && factor * grams;
}

function isDrink(food: Food): boolean {
  return ['drink', 'alcohol'].includes(getFoodCategory(food.name) ?? '');
}

function formatAmount({ quantity, unit }: FoodAmount): string {
  const roundedQuantity = Number(quantity.toFixed(2));
  if (unit === null) {
    return `× ${roundedQuantity}`;
  }
  const isPlural = quantity > 1 && !UNITS_WITHOUT_PLURAL.test(unit);
  return `${roundedQuantity} ${isPlural ? pluralizeWord(unit) : unit}`;
}
