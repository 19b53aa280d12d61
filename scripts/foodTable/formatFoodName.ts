import { simplifyWording } from './simplifyWording';

/** A comma or semicolon outside parentheses. */
const CLAUSE_SEPARATOR = /[,;](?![^(]*\))/;
const UPPER_CASE_WORD = /[A-Z][A-Z']+/g;
const INITIALISM = /^(ARA|BBQ|BLT|DHA|EAS|KFC|NOS|PBM|TLC|USA?|USDA|M'S)$/;
const BRAND = /^(Mc)?[^a-z]{3,}$/;
const ANIMAL = /^(beef|bison|chicken|deer|duck|elk|emu|lamb|ostrich|pork|turkey|veal)$/;
const CUT_WORDS = `arm back belly blade brain breast brisket chop chuck clod drumstick filet flank
  gizzard heart kidney leg liver loin neck rib roast round rump shank shoulder sirloin steak
  tenderloin thigh tongue wing`.split(/\s+/);
const CUT = new RegExp(String.raw`^(?!with|from|skin)[^(]*\b(${CUT_WORDS.join('|')})s?\b`, 'i');
/** USDA puts these nouns before their variety: "Cheese, gouda". */
const LEADING_NOUNS = new Set(
  `bagels beans bologna bread cabbage cake cheese cookies crab crackers dressing frankfurter frosting
  gravy lettuce melon muffins mushrooms noodles oil pancakes peppers pie pudding rice rolls salmon
  sauce sausage soup squash syrup tea vinegar waffles wine yogurt`.split(/\s+/),
);
const NOT_A_VARIETY =
  /[A-Z]{3}|[(%]|[^s]s$|\b(with|for|or|raw|cooked|canned|dry|dried|frozen|mix|liquid|sandwich|ready)\b/;
const MINOR_DETAIL = /^(.+ trim|choice|select|prime|Australian|New Zealand|lip.o(n|ff))$/i;

/** Returns the name that the app shows and searches for a USDA description. */
export function formatFoodName(description: string): string {
  const clauses = simplifyWording(description)
    .split(CLAUSE_SEPARATOR)
    .map(clause => clause.replace(/\s+/g, ' ').trim())
    .filter(clause => clause !== '');
  const name = [
    ...joinLeadingClauses(clauses.filter(clause => !MINOR_DETAIL.test(clause))),
    ...clauses.filter(clause => MINOR_DETAIL.test(clause)),
  ]
    .join(', ')
    .replace(UPPER_CASE_WORD, word =>
      INITIALISM.test(word) ? word : capitalizeText(word.toLowerCase()),
    );
  return capitalizeText(name);
}

/** Makes the first clause name the food, because a summary of a meal shows no more than that. */
function joinLeadingClauses(clauses: string[]): string[] {
  const [first = '', second, ...details] = clauses;
  if (BRAND.test(first)) {
    return joinClausesWhile(clauses, index => BRAND.test(clauses[index - 1] ?? ''));
  }
  const noun = first.toLowerCase();
  if (ANIMAL.test(noun)) {
    return second === 'ground'
      ? [`ground ${noun}`, ...details]
      : joinClausesWhile(clauses, index => CUT.test(clauses[index] ?? ''));
  }
  if (second && LEADING_NOUNS.has(noun) && !NOT_A_VARIETY.test(second)) {
    return [second.includes(noun) ? second : `${second} ${noun}`, ...details];
  }
  return clauses;
}

/** Omits a clause that the next one repeats, as in "Beef, rib, back ribs". */
function joinClausesWhile(clauses: string[], isJoined: (index: number) => boolean): string[] {
  let joinedCount = 1;
  while (joinedCount < clauses.length && isJoined(joinedCount)) {
    joinedCount++;
  }
  const joinedClauses = clauses
    .slice(0, joinedCount)
    .filter((clause, index, all) => !all[index + 1]?.includes(clause));
  return [joinedClauses.join(' '), ...clauses.slice(joinedCount)];
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
