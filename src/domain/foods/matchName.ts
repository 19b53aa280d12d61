import type { Food } from './food';
import { EXACT_COST, type WordMatches } from './Vocabulary';

/** Words that USDA adds without meaning another food: "Cheese, gouda", "Okra, raw". */
const NEUTRAL_WORDS = new Set(
  `raw cooked boiled drained without salt moist heat species ready to eat serve fast foods restaurant
  alcoholic beverage beverages candies cereals cheese crustaceans fish mollusks nuts seeds snacks
  spices`.split(/\s+/),
);

/** A description that starts with one of these words matches only a query that has it. */
const REQUIRED_WORDS = new Set(['babyfood', 'infant']);

export interface IndexedName {
  food: Food;
  words: string[];
  /** For each word, the position after the last word of its comma-separated clause. */
  clauseEnds: number[];
  insertionIndex: number;
}

export interface NameMatch {
  name: IndexedName;
  /** The sum of the costs of the query's words. */
  cost: number;
  unmatchedWordCount: number;
  /** The number of unmatched words that are not neutral. */
  qualifierCount: number;
  /**
   * The qualifiers up to the end of the last matched clause. They make it another food, as "mix"
   * does in "Pumpkin pie mix, canned", whereas later ones are details.
   */
  leadingQualifierCount: number;
}

/** Returns null unless each word of `query` matches a different word of `name`. */
export function matchName(name: IndexedName, query: WordMatches[]): NameMatch | null {
  const unmatchedWords: (string | null)[] = [...name.words];
  let cost = 0;
  let matchEnd = 0;
  for (const wordMatches of query) {
    const position = unmatchedWords.findIndex(word => word !== null && wordMatches.has(word));
    const wordCost = wordMatches.get(name.words[position] ?? '');
    if (wordCost === undefined) {
      return null;
    }
    unmatchedWords[position] = null;
    cost += wordCost;
    matchEnd = Math.max(matchEnd, name.clauseEnds[position] ?? 0);
  }
  if (REQUIRED_WORDS.has(unmatchedWords[0] ?? '')) {
    return null;
  }
  return {
    name,
    cost,
    unmatchedWordCount: name.words.length - query.length,
    qualifierCount: unmatchedWords.filter(isQualifier).length,
    leadingQualifierCount: unmatchedWords.slice(0, matchEnd).filter(isQualifier).length,
  };
}

/** Whether the query spells out the name, apart from neutral words. */
export function isExactMatch(match: NameMatch): boolean {
  return match.cost === EXACT_COST && match.qualifierCount === 0;
}

export function compareMatches(first: NameMatch, second: NameMatch): number {
  return (
    first.cost - second.cost ||
    first.leadingQualifierCount - second.leadingQualifierCount ||
    first.qualifierCount - second.qualifierCount ||
    first.unmatchedWordCount - second.unmatchedWordCount ||
    first.name.insertionIndex - second.name.insertionIndex
  );
}

function isQualifier(word: string | null): boolean {
  return word !== null && !NEUTRAL_WORDS.has(word);
}
