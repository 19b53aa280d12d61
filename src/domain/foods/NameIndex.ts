import { sumBy } from '../../utils/math';
import type { Food } from './food';
import { compareMatches, type IndexedName, matchName, type NameMatch } from './matchName';
import { splitWords } from './splitWords';
import type { Vocabulary, WordMatches } from './Vocabulary';

/** Bounds the work for a broad query such as "beef", which over 1,000 names contain. */
const MAX_MATCH_COUNT = 100;
const CLAUSE_SEPARATOR = /[,;(]/;
/** The first two digits are the USDA food group. */
const MEAT_NDB_NUMBER = /^(05|10|13|15|17|23)/;

/** An inverted index from words to the food names that contain them. */
export class NameIndex {
  private readonly namesByWord = new Map<string, IndexedName[]>();
  private nameCount = 0;

  constructor(private readonly vocabulary: Vocabulary) {}

  /** Among equally good matches, the name that was added first ranks first. */
  addName(text: string, food: Food): void {
    const isRawMeat = MEAT_NDB_NUMBER.test(food.id) && text.includes(', raw');
    const name: IndexedName = {
      food,
      words: [],
      clauseEnds: [],
      insertionIndex: this.nameCount++,
      isRawMeat,
    };
    for (const clauseWords of text.split(CLAUSE_SEPARATOR).map(splitWords)) {
      name.words.push(...clauseWords);
      name.clauseEnds.push(...clauseWords.map(() => name.words.length));
    }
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
