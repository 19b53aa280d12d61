import { listInflections } from './inflections';

export const GRAMS_BY_MASS_UNIT: Record<string, number> = {
  g: 1,
  kg: 1000,
  oz: 28.3495,
  lb: 453.592,
};

/** Spoons, cups and pints are US customary measures, which USDA's portions use. */
export const ML_BY_VOLUME_UNIT: Record<string, number> = {
  ml: 1,
  cl: 10,
  dl: 100,
  l: 1000,
  tsp: 4.929,
  tbsp: 14.787,
  'fl oz': 29.574,
  cup: 236.588,
  pint: 473.176,
  'UK pint': 568.261,
  'UK shot': 25,
};

/** Typical volumes, for a food that has no weight of its own for the unit. */
export const ML_BY_INFORMAL_UNIT: Record<string, number> = {
  drizzle: 7,
  spoon: 10,
  dollop: 30,
  splash: 30,
  handful: 80,
  katori: 150,
  glass: 236.588,
  mug: 236.588,
  bowl: 300,
  tall: 355,
  grande: 473,
  venti: 591,
};

export const FACTORS_BY_SIZE: Record<string, number> = { small: 0.7, medium: 1, large: 1.4 };

/** Units whose weight depends on the food. */
const HOUSEHOLD_UNITS = `bar bottle can clove cube ear fillet knob link pack pat peg piece pinch
  plate pot rasher scoop serving shot slice spear square stalk stick strip`.split(/\s+/);

const UNITS_BY_SPELLING = new Map([
  ...[
    ...Object.keys(GRAMS_BY_MASS_UNIT),
    ...Object.keys(ML_BY_VOLUME_UNIT),
    ...Object.keys(ML_BY_INFORMAL_UNIT),
    ...Object.keys(FACTORS_BY_SIZE),
    ...HOUSEHOLD_UNITS,
  ].map(unit => [unit, unit] as const),
  ...Object.entries({
    gr: 'g',
    gm: 'g',
    gram: 'g',
    gramme: 'g',
    kilo: 'kg',
    kilogram: 'kg',
    ounce: 'oz',
    pound: 'lb',
    milliliter: 'ml',
    millilitre: 'ml',
    liter: 'l',
    litre: 'l',
    teaspoon: 'tsp',
    tablespoon: 'tbsp',
    tbs: 'tbsp',
    floz: 'fl oz',
    bag: 'pack',
    packet: 'pack',
    pc: 'piece',
    portion: 'serving',
    spoonful: 'spoon',
    tin: 'can',
    c: 'cup',
    sachet: 'pack',
    tub: 'pot',
    order: 'serving',
    med: 'medium',
    lg: 'large',
  }),
]);

const SIZED_UNIT = /^(small|large|big) (.+)/;

/** Returns the canonical unit for a spelling such as "Grams", "fl. oz" or "big bowls". */
export function parseFoodUnit(text: string): string | undefined {
  const [, size, unitText] = SIZED_UNIT.exec(text.toLowerCase()) ?? [];
  if (unitText) {
    return `${size === 'small' ? size : 'large'} ${parseFoodUnit(unitText)}`;
  }
  return listInflections(text.toLowerCase().replace(/[. ]/g, ''))
    .map(spelling => UNITS_BY_SPELLING.get(spelling))
    .find(unit => unit !== undefined);
}
