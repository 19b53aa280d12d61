import type { Food, FoodAmount } from './food';
import { GRAMS_BY_MASS_UNIT, ML_BY_VOLUME_UNIT } from './foodUnits';
import { getFoodCategory } from './getFoodCategory';
import { pluralizeWord } from './inflections';

/** A greater number without a unit, as in "150 chicken", is more likely grams or kcal. */
const MAX_COUNT = 40;
/** A greater number, as in "3 pizza", is more likely slices. */
const MAX_WHOLE_COUNT = 2;
const BULK_UNITS = new Set([
  'serving',
  'handful',
  'bowl',
  'plate',
  ...Object.keys(ML_BY_VOLUME_UNIT),
]);
const UNITS_WITHOUT_PLURAL = /^(small|medium|large|whole|[mcd]?l|tb?sp|(fl )?oz|lb|kg)$/;

export interface Portion {
  /** Null if the amount cannot be converted. */
  grams: number | null;
  /** Null if the amount is in grams. */
  portionLabel: string | null;
}

/** Converts `amount` of `food` to grams, using only weights that are known for that food. */
export function resolvePortion(food: Food, amount: FoodAmount): Portion {
  const unit = resolveUnit(food, amount);
  const gramsPerUnit = unit && (food.gramsByUnit[unit] ?? convertVolumeUnit(food, unit));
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
  if (getFoodCategory(food.name) === 'drink') {
    return naturalUnit;
  }
  const pieceUnit = units.find(unit => !BULK_UNITS.has(unit));
  // "Half a cake" is not half a slice, and the weight of the whole is unknown.
  if (pieceUnit === 'slice' && count < 1) {
    return undefined;
  }
  return pieceUnit ?? (count === 1 ? naturalUnit : undefined);
}

/** Returns the grams of one `unit`, from the density that another of the food's volumes gives. */
function convertVolumeUnit(food: Food, unit: string): number | undefined {
  const ml = ML_BY_VOLUME_UNIT[unit];
  for (const [knownUnit, knownGrams] of Object.entries(food.gramsByUnit)) {
    const knownMl = ML_BY_VOLUME_UNIT[knownUnit];
    if (ml && knownMl) {
      return (ml / knownMl) * knownGrams;
    }
  }
  return undefined;
}

function formatAmount({ quantity, unit }: FoodAmount): string {
  const roundedQuantity = Number(quantity.toFixed(2));
  if (unit === null) {
    return `× ${roundedQuantity}`;
  }
  const isPlural = quantity > 1 && !UNITS_WITHOUT_PLURAL.test(unit);
  return `${roundedQuantity} ${isPlural ? pluralizeWord(unit) : unit}`;
}
