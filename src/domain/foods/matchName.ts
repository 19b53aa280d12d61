import type { Food } from './food';
import { EXACT_COST, type WordMatches } from './Vocabulary';

/** Words that USDA adds without meaning another food: "Gouda cheese", "Okra, raw". */
const NEUTRAL_WORDS = new Set(
  `raw cooked boiled or steamed braised broiled grilled roasted drained without salt ready to eat
  fast food restaurant candy cereal cheese`.split(/\s+/),
);

/** A name that starts with one of these words matches only a query that has it. */
const REQUIRED_WORDS = new Set(['babyfood', 'infant']);

export interface IndexedName {
  food: Food;
  words: string[];
  /** For each word, the position after the last word of its comma-separated clause. */
  clauseEnds: number[];
  insertionIndex: number;
  /** People log meat and fish as eaten, so the raw food ranks after the cooked one. */
  isRawMeat: boolean;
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
  /** Whether the words are adjacent and in order, which tells "milk chocolate" from the drink. */
  isPhrase: boolean;
  /** Whether the query has the first or the last word of the name's first clause. */
  hasMainWord: boolean;
}

/** Returns null unless each word of `query` matches a different word of `name`. */
export function matchName(name: IndexedName, query: WordMatches[]): NameMatch | null {
  const unmatchedWords: (string | null)[] = [...name.words];
  let cost = 0;
  let matchEnd = 0;
  let isPhrase = true;
  let previousPosition: number | undefined;
  for (const wordMatches of query) {
    const position = unmatchedWords.findIndex(word => word !== null && wordMatches.has(word));
    const wordCost = wordMatches.get(name.words[position] ?? '');
    if (wordCost === undefined) {
      return null;
    }
    unmatchedWords[position] = null;
    cost += wordCost;
    isPhrase &&= previousPosition === undefined || position === previousPosition + 1;
    previousPosition = position;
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
    isPhrase,
    hasMainWord:
      unmatchedWords[0] === null || unmatchedWords[(name.clauseEnds[0] ?? 0) - 1] === null,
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
    Number(first.name.isRawMeat) - Number(second.name.isRawMeat) ||
    first.qualifierCount - second.qualifierCount ||
    first.unmatchedWordCount - second.unmatchedWordCount ||
    Number(second.isPhrase) - Number(first.isPhrase) ||
    first.name.insertionIndex - second.name.insertionIndex
  );
}

/** A first word is never neutral: "sauce" does not mean "Cheese sauce". */
function isQualifier(word: string | null, position: number): boolean {
  return word !== null && (position === 0 || !NEUTRAL_WORDS.has(word));
}
