import { parseQuantity } from './parseQuantity';

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const AND_A_HALF = /(\w+) and a half\b/gi;
const COUNT_RANGE = /\b(\d)(?:-| or )(\d) /g;
const MEAL = '(?:breakfast|brunch|lunch|dinner|supper|dessert|(?:a )?snack)';
const FILLED_DISH = '(?:burrito|panini|quesadilla|sandwich|taco|wrap)';
const FILLING = 'ham and cheese|beef|chicken|ham|steak|tuna|turkey';
const ON_BREAD = ' on (white|brown|wheat|whole wheat|rye|sourdough)(?: bread)?(?=,| with | and |$)';

/** Applied in order. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [new RegExp(`\\bfor ${MEAL}\\b|^${MEAL}(?::| -| was\\b)`, 'gi'), ''],
  [/\b(?:i )?(?:just )?(?:had|ate|drank) |\b(?:about|around|approx\.?|roughly|then) |~/gi, ''],
  [/\b(?:a )?side of | on the side\b|\b(?:made|topped|served) (?=with )/gi, ''],
  [/ (?:w\/o|without|with no|no) (?=milk|sugar|cream)/gi, ', no '],
  [/ w(?:\/(?!o ) ?| )/gi, ' with '],
  // What follows "with" in these is a part of the food, not a second one.
  [/\b(latte|cappuccino|flat white)s? with (\S+ milk)\b/gi, '$2 $1'],
  [new RegExp(`(^|, |\\d |\\ba )(${FILLED_DISH}s?) with (${FILLING})\\b`, 'gi'), '$1$3 $2'],
  [/\bomelet(?:te)? with (\w+) eggs/gi, '$1 egg omelette'],
  [/\b(?:an? )?(cup|glass|pint|scoop|slice) and a half\b/gi, '1.5 $1'],
  [/\bhalf of (?=bitter|cider|guinness|lager)/gi, 'half a pint of '],
  [/\b(?:a )?double (?=espresso|gin|rum|vodka|whiske?y)/gi, '2 shots '],
  // A sandwich includes its bread, whereas "ham on rye" names it.
  [new RegExp(`(sandwich|sub|blt|melt|club|grilled cheese)${ON_BREAD}`, 'gi'), '$1'],
  [/(burgers?|hot dogs?) (?:with|on) (?:a )?buns?\b/gi, '$1'],
  [new RegExp(ON_BREAD, 'gi'), ', 2 slices $1 bread'],
  [/\b(\d+) ([a-z]+) (slices|rashers|pieces)(?=,| with | and | on |$)/gi, '$1 $3 $2'],
];

/** Rewrites shorthand and removes the words around the foods, such as "I had … for lunch". */
export function normalizeFoodText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeQuantities(text),
  );
}

/** Rewrites "1½" and "one and a half" as "1 1/2", and "2-3" as "2.5". */
function normalizeQuantities(text: string): string {
  return text
    .replace(VULGAR_FRACTION, ' $&')
    .normalize('NFKC')
    .replace(/\u2044/g, '/')
    .replace(COUNT_RANGE, (_, low: string, high: string) => `${(Number(low) + Number(high)) / 2} `)
    .replace(AND_A_HALF, (phrase, wholeText: string) => {
      const whole = parseQuantity(wholeText, null);
      return whole === null ? phrase : `${whole} 1/2`;
    });
}
