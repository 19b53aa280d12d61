import type { FoodPart } from './parseFoodPart';

/** What a name or a unit means in one region only. */
interface Dialect {
  names: Map<string, string>;
  units: Map<string, string>;
}

const AMERICAN = createDialect({
  biscuit: 'buttermilk biscuit',
  biscuits: 'buttermilk biscuits',
  'chicken salad': 'chicken salad with mayonnaise',
});

const BRITISH = createDialect(
  {
    bacon: 'back bacon',
    beans: 'baked beans',
    chips: 'oven chips',
    chutney: 'mango chutney',
    jelly: 'gelatin dessert',
    lemonade: 'lemon-lime soda',
    pickle: 'sweet pickle',
    pie: 'meat pie',
    squash: 'orange squash',
  },
  { pint: 'UK pint', shot: 'UK shot' },
);

const INDIAN = createDialect({
  beans: 'green beans',
  biscuit: 'plain tea biscuit',
  biscuits: 'plain tea biscuits',
  buttermilk: 'chaas',
  coffee: 'indian filter coffee',
  'filter coffee': 'indian filter coffee',
  pickle: 'indian pickle',
  sprouts: 'bean sprouts',
  tea: 'masala chai',
});

const DIALECTS_BY_COUNTRY_CODE: Record<string, Dialect> = {
  GB: BRITISH,
  IE: BRITISH,
  IN: INDIAN,
  US: AMERICAN,
};

/** Replaces the name and the unit of `part` with what they mean in the region `countryCode`. */
export function localizeFoodPart(part: FoodPart, countryCode: string): FoodPart {
  const dialect = DIALECTS_BY_COUNTRY_CODE[countryCode];
  const { name, amount } = part;
  return {
    ...part,
    name: dialect?.names.get(name.toLowerCase()) ?? name,
    amount: amount && { ...amount, unit: dialect?.units.get(amount.unit ?? '') ?? amount.unit },
  };
}

function createDialect(names: Record<string, string>, units: Record<string, string> = {}): Dialect {
  return { names: new Map(Object.entries(names)), units: new Map(Object.entries(units)) };
}
