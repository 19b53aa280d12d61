import { sumBy } from '../../utils/math';
import type { Food } from './food';
import { splitWords } from './splitWords';
import type { Vocabulary, WordMatches } from './Vocabulary';

/** Bounds the work for a broad query such as "beef", which over 1,000 descriptions contain. */
const MAX_MATCH_COUNT = 80;

interface IndexedName {
  food: Food;
  words: string[];
  insertionIndex: number;
}

export interface NameMatch {
  name: IndexedName;
  /** The sum of the costs of the query's words. */
  cost: number;
  /** The number of words in the name beyond those of the query. */
  extraWordCount: number;
  /** For each word of the query, its position in the name. */
  positions: number[];
  firstPosition: number;
}

/** An inverted index from words to the food names that contain them. */
export class NameIndex {
  private readonly namesByWord = new Map<string, IndexedName[]>();
  private nameCount = 0;

  constructor(private readonly vocabulary: Vocabulary) {}

  /** Among equally good matches, the name that was added first ranks first. */
  addName(text: string, food: Food): void {
    const name = { food, words: splitWords(text), insertionIndex: this.nameCount++ };
    for (const word of name.words) {
      const names = this.namesByWord.get(word);
      if (names) {
        names.push(name);
      } else {
        this.namesByWord.set(word, [name]);
        this.vocabulary.addWord(word);
      }
    }
  }

  /** Returns the names that match every word of `query`, best first. */
  findMatches(query: WordMatches[]): NameMatch[] {
    const matches: NameMatch[] = [];
    for (const name of this.listCandidates(query)) {
      const match = matchName(name, query);
      if (match) {
        matches.push(match);
      }
      if (matches.length === MAX_MATCH_COUNT) {
        break;
      }
    }
    return matches.sort(compareMatches);
  }

  /** Returns the names that match the rarest word of `query`. */
  private listCandidates(query: WordMatches[]): IndexedName[] {
    const [rarest] = query
      .map(wordMatches => {
        const nameLists = [...wordMatches.keys()].map(word => this.namesByWord.get(word) ?? []);
        return { nameLists, nameCount: sumBy(nameLists, names => names.length) };
      })
      .sort((first, second) => first.nameCount - second.nameCount);
    return rarest?.nameLists.flat() ?? [];
  }
}

function matchName(name: IndexedName, query: WordMatches[]): NameMatch | null {
  const positions: number[] = [];
  let cost = 0;
  for (const wordMatches of query) {
    const position = name.words.findIndex(
      (word, index) => wordMatches.has(word) && !positions.includes(index),
    );
    const wordCost = wordMatches.get(name.words[position] ?? '');
    if (wordCost === undefined) {
      return null;
    }
    positions.push(position);
    cost += wordCost;
  }
  return {
    name,
    cost,
    extraWordCount: name.words.length - query.length,
    positions,
    firstPosition: Math.min(...positions),
  };
}

/** USDA puts the food before its details, so a match near the start is about the food itself. */
function compareMatches(first: NameMatch, second: NameMatch): number {
  return (
    first.cost - second.cost ||
    first.firstPosition - second.firstPosition ||
    first.extraWordCount - second.extraWordCount ||
    first.name.insertionIndex - second.name.insertionIndex
  );
}
