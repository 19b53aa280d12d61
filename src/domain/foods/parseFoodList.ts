import { COMMON_FOODS_BY_CATEGORY } from '../../data/commonFoods';
import { applyListContext } from './applyListContext';
import { type FoodPart, parseFoodPart } from './parseFoodPart';
import { parseQuantity } from './parseQuantity';

/** The `maxLength` of the text field. */
export const MAX_FOOD_TEXT_LENGTH = 500;

/** A run of text up to a list separator. A comma between digits is part of a number. */
const CLAUSE = /(?:\d,\d|[^,;+\n])+/g;
const CONJUNCTION = /^(and|with|on|plus|&)$/i;
const COMPOUND_NAME = /^(.+ (?:and|with|on)) (.+)$/;
/** The milk in "latte with oat milk" is part of the drink, not a second food. */
const MILK_DRINK_WITH_MILK = /\b(latte|cappuccino|flat white|mocha)s? with (\S+ milk)\b/gi;
/** Two letters, so that the "x" of "2 x 150 g" does not match. */
const LETTERS_BEFORE_NUMBER = /[a-z]{2} \d/gi;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const AND_A_HALF = /(\w+) and a half\b/gi;

let compoundNames: RegExpExecArray[] | undefined;

/** Splits text such as "2 eggs, 150 g rice and toast" into foods with their amounts. */
export function parseFoodList(text: string): FoodPart[] {
  const normalizedText = normalizeFractions(text.slice(0, MAX_FOOD_TEXT_LENGTH));
  const clauses = normalizedText.replace(MILK_DRINK_WITH_MILK, '$2 $1').match(CLAUSE) ?? [];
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
  return parts.map((part, index) => applyListContext(part, parts.slice(0, index)));
}

/** Whether `part` is only the amount or kcal that `previousPart` lacks, as in "rice, 150 g". */
function completesPart(part: FoodPart, previousPart: FoodPart): boolean {
  const repeatsAmount = part.amount !== null && previousPart.amount !== null;
  const repeatsKcal = part.kcal !== null && previousPart.kcal !== null;
  return part.name === '' && !repeatsAmount && !repeatsKcal;
}

/** Rewrites "1½" and "one and a half" as "1 1/2". */
function normalizeFractions(text: string): string {
  return text
    .replace(VULGAR_FRACTION, ' $&')
    .normalize('NFKC')
    .replace(/\u2044/g, '/')
    .replace(AND_A_HALF, (phrase, wholeText: string) => {
      const whole = parseQuantity(wholeText, null);
      return whole === null ? phrase : `${whole} 1/2`;
    });
}

function splitAtConjunctions(clause: string): string[] {
  const words = clause.trim().split(/\s+/);
  const isSeparator = (word: string, index: number) =>
    CONJUNCTION.test(word) && !isInCompoundName(words, index);
  return words
    .map((word, index) => (isSeparator(word, index) ? '\n' : word))
    .join(' ')
    .split('\n')
    .map(partText => partText.trim())
    .filter(partText => partText !== '');
}

/** Splits a list without separators, such as "2 eggs 150 g rice". */
function splitAtAmounts(text: string): string[] {
  for (const { index } of text.matchAll(LETTERS_BEFORE_NUMBER)) {
    const spaceIndex = text.indexOf(' ', index);
    const head = text.slice(0, spaceIndex);
    const tail = text.slice(spaceIndex + 1);
    if ([head, tail].map(parseFoodPart).every(part => part.name !== '' && part.amount !== null)) {
      return [head, ...splitAtAmounts(tail)];
    }
  }
  return [text];
}

/** Whether the conjunction at `index` belongs to a name such as "mac and cheese" or "mac & che". */
function isInCompoundName(words: string[], index: number): boolean {
  compoundNames ??= Object.values(COMMON_FOODS_BY_CATEGORY)
    .flat()
    .flatMap(([, name, , synonyms = []]) => [name.toLowerCase(), ...synonyms])
    .map(name => COMPOUND_NAME.exec(name))
    .filter(match => match !== null);
  const typedHead = words
    .slice(0, index + 1)
    .join(' ')
    .toLowerCase()
    .replace(/&$/, 'and');
  const typedTail = words
    .slice(index + 1)
    .join(' ')
    .toLowerCase();
  return compoundNames.some(([, head = '', tail = '']) => {
    // "Ham and cheese" is two foods, not the start of "ham and cheese sandwich".
    const isPartlyTyped = tail.startsWith(typedTail) && !tail.startsWith(`${typedTail} `);
    return ` ${typedHead}`.endsWith(` ${head}`) && (typedTail.startsWith(tail) || isPartlyTyped);
  });
}
