import type { FoodAmount } from './food';
import type { FoodPart } from './parseFoodPart';

const SWEETENER = /\b(sugar|sweetener|honey)s?$/i;
const HOT_DRINK = /\b(coffee|tea|americano|espresso|decaf)s?$/i;
const HOT_DISH = /(burger|steak|fish|fingers|cod|egg|sausage|chicken|nugget|pie|beans)s?$/i;
const MILK_IN_HOT_DRINK: FoodAmount = { quantity: 30, unit: 'ml' };

/** Resolves a part that depends on the previous food: "coffee with milk", "steak and chips". */
export function applyListContext(part: FoodPart, previousParts: FoodPart[]): FoodPart {
  const name = part.name.toLowerCase();
  const previousName = previousParts.filter(other => !SWEETENER.test(other.name)).pop()?.name ?? '';
  if (name.endsWith('milk') && HOT_DRINK.test(previousName)) {
    return { ...part, amount: part.amount ?? MILK_IN_HOT_DRINK };
  }
  if (name === 'chips' && part.amount?.unit !== 'pack' && HOT_DISH.test(previousName)) {
    return { ...part, name: 'fries' };
  }
  if (name === 'pepper' && previousName.toLowerCase() === 'salt') {
    return { ...part, name: 'black pepper' };
  }
  return part;
}
