import { applyListContext } from './applyListContext';
import { getFoodCategory } from './getFoodCategory';
import { normalizeFoodText } from './normalizeFoodText';
import { type FoodPart, parseFoodPart, parseTrailingAmount } from './parseFoodPart';
import { splitAtConjunctions } from './splitAtConjunctions';

/** The `maxLength` of the text field. */
export const MAX_FOOD_TEXT_LENGTH = 500;

/** A run of text up to a list separator. A comma between digits is part of a number. */
const CLAUSE = /(?:\d,\d|[^,;+\n])+/g;
/** Two letters, so that the "x" of "2 x 150 g" does not match. */
const LETTERS_BEFORE_NUMBER = /[a-z]{2}\.?(?= \d)/gi;
const AMOUNT_BEFORE_LETTERS = /\d ?[a-z]*(?= [a-z]{2})/gi;

/** Splits text such as "2 eggs, 150 g rice and toast" into foods with their amounts. */
export function parseFoodList(text: string): FoodPart[] {
  const clauses = normalizeFoodText(text.slice(0, MAX_FOOD_TEXT_LENGTH)).match(CLAUSE) ?? [];
  const parts: FoodPart[] = [];
  for (const part of clauses
    .flatMap(splitAtConjunctions)
    .flatMap(splitAtAmounts)
    .map(parseFoodPart)) {
    const previousPart = parts[parts.length - 1];
    if (previousPart && completesPart(part, previousPart)) {
      previousPart.amount ??= part.amount;
      previousPart.kcal ??= part.kcal;
    } else {
      parts.push(part);
    }
  }
  return applyListContext(parts);
}

/** Whether `part` is only the amount or kcal that `previousPart` lacks, as in "rice, 150 g". */
function completesPart(part: FoodPart, previousPart: FoodPart): boolean {
  const repeatsAmount = part.amount !== null && previousPart.amount !== null;
  const repeatsKcal = part.kcal !== null && previousPart.kcal !== null;
  return part.name === '' && !repeatsAmount && !repeatsKcal;
}

/** Splits a list without separators, such as "2 eggs 150 g rice" or "oats 50g milk 200ml". */
function splitAtAmounts(text: string): string[] {
  const areAmountsTrailing = /^\D/.test(text) && parseTrailingAmount(text) !== null;
  const partEnd = areAmountsTrailing ? AMOUNT_BEFORE_LETTERS : LETTERS_BEFORE_NUMBER;
  for (const match of text.matchAll(partEnd)) {
    const spaceIndex = match.index + match[0].length;
    const head = text.slice(0, spaceIndex);
    const tail = text.slice(spaceIndex + 1);
    if (areSeparateFoods(parseFoodPart(head), parseFoodPart(tail))) {
      return [head, ...splitAtAmounts(tail)];
    }
  }
  return [text];
}

/** Without an amount in `head`, both must be known foods: "rice 100 g cooked" is one part. */
function areSeparateFoods(head: FoodPart, tail: FoodPart): boolean {
  const isFood = ({ name }: FoodPart) =>
    head.amount ? name !== '' : getFoodCategory(name) !== null;
  return tail.amount !== null && isFood(head) && isFood(tail);
}
