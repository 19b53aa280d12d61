import type { FoodAmount } from './food';
import type { FoodPart } from './parseFoodPart';

const SWEETENER = /\b(sugar|sweetener|splenda|stevia|honey)s?$/i;
const DRINK_ADDITION = /\b(milk|cream|sugars?)$/i;
const OMITTED_ADDITION = /^no (milk|cream|sugar)$/i;
const HOT_DRINK = /\b(coffee|tea|americano|espresso|decaf|cold brew)s?$/i;
const PLAIN_DRINK = /^(black |green )?(coffee|tea|americano|latte|cappuccino|milk)s?$/i;
const HOT_DISH = /(burger|steak|fish|fingers|cod|egg|sausage|chicken|nugget|pie|beans)s?$/i;
const DIP = /^(salsa|guac|guacamole|queso)$/i;
const MILK_IN_HOT_DRINK: FoodAmount = { quantity: 30, unit: 'ml' };

/** Resolves the parts that depend on their neighbours: "coffee with milk", "steak and chips". */
export function applyListContext(parts: FoodPart[]): FoodPart[] {
  return parts.flatMap((part, index) => {
    const previousName = findPreviousFoodName(parts.slice(0, index));
    const isOmitted = OMITTED_ADDITION.test(part.name) && PLAIN_DRINK.test(previousName);
    return isOmitted ? [] : resolvePart(part, previousName, parts[index + 1]?.name ?? '');
  });
}

function findPreviousFoodName(previousParts: FoodPart[]): string {
  const names = previousParts.map(part => part.name);
  return names.filter(name => !SWEETENER.test(name) && !OMITTED_ADDITION.test(name)).pop() ?? '';
}

function resolvePart(part: FoodPart, previousName: string, nextName: string): FoodPart {
  const name = part.name.toLowerCase();
  if (name.endsWith('milk') && HOT_DRINK.test(previousName)) {
    return { ...part, amount: part.amount ?? MILK_IN_HOT_DRINK };
  }
  // In some regions these names include milk and sugar, which must not count twice.
  if ((name === 'tea' || name === 'coffee') && DRINK_ADDITION.test(nextName)) {
    return { ...part, name: `black ${name}` };
  }
  if (name === 'chips' && DIP.test(nextName)) {
    return { ...part, name: 'tortilla chips' };
  }
  if (name === 'chips' && part.amount?.unit !== 'pack' && HOT_DISH.test(previousName)) {
    return { ...part, name: 'fries' };
  }
  if (name === 'pepper' && previousName.toLowerCase() === 'salt') {
    return { ...part, name: 'black pepper' };
  }
  return part;
}
