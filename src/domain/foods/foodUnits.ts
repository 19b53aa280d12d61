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
  glass: 236.588,
  mug: 236.588,
  pint: 473.176,
  splash: 30,
  katori: 150,
};

/** Units whose weight depends on the food. */
const HOUSEHOLD_UNITS = `bar bottle bowl can clove ear fillet handful large link medium pack
  pat piece pinch plate pot rasher scoop serving shot slice small spear spoon square stalk stick
  strip`.split(/\s+/);

const UNITS_BY_SPELLING = new Map([
  ...[
    ...Object.keys(GRAMS_BY_MASS_UNIT),
    ...Object.keys(ML_BY_VOLUME_UNIT),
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
  }),
]);

/** Returns the canonical unit for a spelling such as "Grams", "tbsp." or "fl. oz". */
export function parseFoodUnit(text: string): string | undefined {
  return listInflections(text.toLowerCase().replace(/[. ]/g, ''))
    .map(spelling => UNITS_BY_SPELLING.get(spelling))
    .find(unit => unit !== undefined);
}
