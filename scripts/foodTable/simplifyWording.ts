/** Leading clauses that name a food group or a manufacturer, not the food. */
const HEADINGS = [
  'alcoholic beverages?',
  'beverages',
  'cereals(?: ready-to-eat)?',
  'crustaceans',
  'desserts',
  'fish',
  'formulated bar',
  'frozen novelties',
  'game meat',
  'leavening agents',
  'M&M MARS',
  'MARS SNACKFOOD US',
  'mollusks',
  'nuts',
  'seeds',
  'snacks?',
  'spices',
  'The COCA-COLA company',
];

/** Clauses that state what a reader assumes anyway. Their opposites, such as "lean only", stay. */
const DEFAULT_CLAUSES = [
  'all (?:areas|classes|commercial varieties|grades|types|varieties)',
  'broilers?(?: or fryers)?',
  'commercial(?:ly prepared)?',
  'composite of trimmed retail cuts',
  'domestic(?:ated)?',
  'drained, without salt',
  'drained(?=, with salt)',
  'dry heat',
  'fluid',
  'imported',
  'mature seeds',
  'mixed species',
  'ready.to.serve',
  'regular pack',
  'separable lean and fat',
  'table',
  'variety meats and by-products',
  'year round average',
];

const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/^Cereals ready-to-eat, (?!.*cereal).+/i, '$& cereal'],
  [/^Candies, (?=\S*[A-Z]\S*[A-Z])/, ''],
  [new RegExp(`^(?:(?:${HEADINGS.join('|')}), )+`, 'i'), ''],
  [new RegExp(`, (?:${DEFAULT_CLAUSES.join('|')})(?=,|$)`, 'gi'), ''],
  [/^Candies, (.+)/, '$1, candy'],
  [/^Fast foods?, (?:Pizza Chain, )?(.+)/i, '$1, fast food'],
  [/^Restaurant, ([^,]+), (.+)/, '$2, $1 restaurant'],
  [/^(Pork|Lamb(?:, Australian)?), fresh,/, '$1,'],
  [/^Pork, cured, (?=bacon|ham)/, ''],
  [/^carbonated(?: beverage)?,/i, 'Soda,'],
  [/^(Frosting|Ice cream|Melon|Pudding|Syrup)s,/, '$1,'],
  [/^Salad dressing,/, 'Dressing,'],
  [/^Squash, (?:summer|winter), (?!raw|cooked)/, 'Squash, '],
  [/ \((?:includes?|may) [^)]*\)/g, ''],
  [
    /(?<=, )cooked, (?=[\w -]*(?:baked|boiled|braised|broiled|fried|grilled|roasted|simmered|stewed))/,
    '',
  ],
  [/, \(/, ' ('],
  [/(Bacon|Sausage), (?=Egg (&|and) Cheese)/, '$1 '],
  [/ --/, ','],
  [/cooked, moist heat/, 'boiled or steamed'],
  [/(baked|boiled|cooked), without salt/, '$1'],
  [/trimmed to (\S+) fat/, '$1 trim'],
  [/(?:prepared.from.recipe|home.prepared|home recipe)/, 'homemade'],
  [/solids and liquids?/, 'with liquid'],
  [/drained solids/, 'drained'],
  [/meat and skin with/, 'with skin and'],
  [/meat and skin/, 'with skin'],
  [/meat only/, 'skinless'],
  [/separable /, ''],
];

/** Replaces the laboratory wording of a USDA description. */
export function simplifyWording(description: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    description.replace(/\s+/g, ' ').trim(),
  );
}
