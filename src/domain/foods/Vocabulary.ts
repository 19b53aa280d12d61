import SearchableMap from 'minisearch/SearchableMap';
import { sumBy } from '../../utils/math';
import { listInflections } from './inflections';
import { splitWords } from './splitWords';
import { listSynonyms } from './wordSynonyms';

/** The indexed words that a typed word can stand for, each with its cost. Lower is better. */
export type WordMatches = Map<string, number>;

export const EXACT_COST = 0;
export const LIKELY_TYPO_COST = 1;
/** Two edits, or one in a short word, can also be another food: "peda" is not "pea". */
const POSSIBLE_TYPO_COST = 2;
const PREFIX_COST = 3;

const MAX_QUERY_LENGTH = 140;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_LIKELY_TYPO = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** The distinct words of all food names. */
export class Vocabulary {
  /** One radix tree for each initial: a typo rarely changes it, and fuzzy search visits less. */
  private readonly treesByInitial = new Map<string, SearchableMap<string>>();

  addWord(word: string): void {
    this.getTree(word).set(word, word);
  }

  /** Returns the matches of each word of `text`. */
  buildQuery(text: string): WordMatches[] {
    return splitWords(text.slice(0, MAX_QUERY_LENGTH)).map(word => this.matchWord(word));
  }

  /** Matches whole words first, then longer words. Only an unknown word counts as a typo. */
  private matchWord(typedWord: string): WordMatches {
    const tree = this.getTree(typedWord);
    const wholeWords = listInflections(typedWord)
      .flatMap(listSynonyms)
      .filter(word => this.getTree(word).has(word));
    const matches: WordMatches = new Map(wholeWords.map(word => [word, EXACT_COST]));
    for (const word of tree.atPrefix(typedWord).values()) {
      matches.set(word, matches.get(word) ?? PREFIX_COST);
    }
    return matches.size > 0 ? matches : this.matchTypo(typedWord);
  }

  private matchTypo(typedWord: string): WordMatches {
    if (typedWord.length < MIN_LENGTH_FOR_ONE_EDIT) {
      return new Map();
    }
    const maxEditCount = typedWord.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
    // Levenshtein distance counts two swapped letters as two edits, but they are one typo.
    const candidates = [...this.getTree(typedWord).fuzzyGet(typedWord, 2).values()].map(
      ([word, distance]) => ({ word, editCount: isAnagram(word, typedWord) ? 1 : distance }),
    );
    const minEditCount = Math.min(maxEditCount, ...candidates.map(({ editCount }) => editCount));
    const isLikelyTypo = minEditCount === 1 && typedWord.length >= MIN_LENGTH_FOR_LIKELY_TYPO;
    return new Map(
      candidates
        .filter(({ editCount }) => editCount === minEditCount)
        .flatMap(({ word }) => listInflections(word))
        .map(word => [word, isLikelyTypo ? LIKELY_TYPO_COST : POSSIBLE_TYPO_COST]),
    );
  }

  private getTree(word: string): SearchableMap<string> {
    const initial = word.charAt(0);
    const tree = this.treesByInitial.get(initial) ?? new SearchableMap<string>();
    this.treesByInitial.set(initial, tree);
    return tree;
  }
}

/** Returns the total cost of the words of `query` that were read as typos. */
export function calculateTypoCost(query: WordMatches[]): number {
  return sumBy(query, wordMatches => {
    const [lowestCost = EXACT_COST] = wordMatches.values();
    return lowestCost === PREFIX_COST ? EXACT_COST : lowestCost;
  });
}

function isAnagram(first: string, second: string): boolean {
  return [...first].sort().join('') === [...second].sort().join('');
}
