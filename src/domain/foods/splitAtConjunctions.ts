import { COMMON_FOODS } from '../../data/commonFoods';
import { DISH_NOUN } from './foodWords';
import { getFoodCategory } from './getFoodCategory';
import { parseFoodPart } from './parseFoodPart';

const AND = /^(and|&|n)$/i;
const OTHER_CONJUNCTION = /^(with|on|plus)$/i;
const CONJUNCTION_IN_NAME = / (and|with|on) /g;
const FILLING_CATEGORIES = new Set(['meat', 'fish', 'egg', 'cheese', 'vegetable', 'condiment']);

/** The text of each common name up to and after each of its conjunctions. */
let compoundNames: [head: string, tail: string][] | undefined;

/** Splits "eggs and toast", but not "mac and cheese". */
export function splitAtConjunctions(clause: string): string[] {
  const words = clause.trim().split(/\s+/);
  const plainWords = words.map(word => word.toLowerCase().replace(AND, 'and'));
  return words
    .map((word, index) => (isSeparator(plainWords, index) ? '\n' : word))
    .join(' ')
    .split('\n')
    .map(partText => partText.trim())
    .filter(partText => partText !== '');
}

function isSeparator(words: string[], index: number): boolean {
  const word = words[index] ?? '';
  if (word !== 'and' && !OTHER_CONJUNCTION.test(word)) {
    return false;
  }
  const textAfter = words.slice(index + 1).join(' ');
  const lastWordsBefore = words.slice(0, index).slice(-2).join(' ');
  return (
    !isInCompoundName(words.slice(0, index + 1).join(' '), textAfter) &&
    !(word === 'and' && joinsFillings(lastWordsBefore, textAfter))
  );
}

/** Whether the text around a conjunction is a name such as "mac and cheese" or "mac and che". */
function isInCompoundName(typedHead: string, typedTail: string): boolean {
  compoundNames ??= COMMON_FOODS.flatMap(([, name, , synonyms = []]) => [
    name.toLowerCase(),
    ...synonyms,
  ]).flatMap(listHeadsAndTails);
  return compoundNames.some(([head, tail]) => {
    // "Ham and cheese" is two foods, not the start of "ham and cheese sandwich".
    const isPartlyTyped = tail.startsWith(typedTail) && !tail.startsWith(`${typedTail} `);
    return ` ${typedHead}`.endsWith(` ${head}`) && (typedTail.startsWith(tail) || isPartlyTyped);
  });
}

function listHeadsAndTails(name: string): [head: string, tail: string][] {
  return [...name.matchAll(CONJUNCTION_IN_NAME)].map(({ 0: conjunction, index }) => {
    const tailIndex = index + conjunction.length;
    return [name.slice(0, tailIndex - 1), name.slice(tailIndex)];
  });
}

/** Whether "and" joins two fillings of one dish: "chicken and ham pie" has no chicken breast. */
function joinsFillings(textBefore: string, textAfter: string): boolean {
  const [nextFood = ''] = textAfter.split(CONJUNCTION_IN_NAME);
  const fillings = [textBefore, nextFood.replace(DISH_NOUN, '')];
  return (
    DISH_NOUN.test(nextFood) &&
    parseFoodPart(nextFood).amount === null &&
    fillings.every(filling => FILLING_CATEGORIES.has(getFoodCategory(filling) ?? ''))
  );
}
