import { COMMON_FOODS_BY_CATEGORY } from '../../data/commonFoods';
import { type FoodPart, parseFoodPart } from './parseFoodPart';
import { parseQuantity } from './parseQuantity';

/** The `maxLength` of the text field. */
export const MAX_FOOD_TEXT_LENGTH = 500;

/** A run of text up to a list separator. A comma between digits is part of a number. */
const CLAUSE = /(?:\d,\d|[^,;+\n])+/g;
const CONJUNCTION = /^(and|with|plus|&)$/i;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const AND_A_HALF = /(\w+) and a half\b/gi;

let compoundNames: string[] | undefined;

/** Splits text such as "2 eggs, 150 g rice and toast" into foods with their amounts. */
export function parseFoodList(text: string): FoodPart[] {
  const clauses = normalizeFractions(text.slice(0, MAX_FOOD_TEXT_LENGTH)).match(CLAUSE) ?? [];
  const parts: FoodPart[] = [];
  for (const part of clauses.flatMap(splitAtConjunctions).map(parseFoodPart)) {
    const previousPart = parts[parts.length - 1];
    if (previousPart && completesPart(part, previousPart)) {
      previousPart.amount ??= part.amount;
      previousPart.kcal ??= part.kcal;
    } else {
      parts.push(part);
    }
  }
  return parts;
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
    CONJUNCTION.test(word) && !isInCompoundName(`${words[index - 1]} ${word} ${words[index + 1]}`);
  return words
    .map((word, index) => (isSeparator(word, index) ? '\n' : word))
    .join(' ')
    .split('\n')
    .map(partText => partText.trim())
    .filter(partText => partText !== '');
}

/** Whether a common food's name starts with `phrase`, such as "mac and cheese" or "mac & che". */
function isInCompoundName(phrase: string): boolean {
  compoundNames ??= Object.values(COMMON_FOODS_BY_CATEGORY)
    .flat()
    .flatMap(([, name, , synonyms = []]) => [name.toLowerCase(), ...synonyms])
    .filter(name => / (and|with) /.test(name));
  const prefix = phrase.toLowerCase().replace('&', 'and');
  return compoundNames.some(name => name.startsWith(prefix));
}
