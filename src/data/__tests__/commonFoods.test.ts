import { COMMON_FOODS } from '../commonFoods';
import { combineRecipes } from '../commonFoods/combineRecipes';
import { NDB_NUMBERS_BY_INGREDIENT } from '../commonFoods/ingredients';
import foodTable from '../foodTable.json';

const commonNdbNumbers = COMMON_FOODS.map(([source]) => source).filter(
  source => typeof source === 'string',
);

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

it('bundles all 8,789 foods of SR28', () => {
  expect(foodTable).toHaveLength(8789);
});

it('gives each USDA food a name of its own', () => {
  expect(new Set(foodTable.map(([, name]) => name.toLowerCase())).size).toBe(8789);
});

it.each([
  ['common food', commonNdbNumbers],
  ['ingredient', Object.values(NDB_NUMBERS_BY_INGREDIENT)],
])('has a USDA row for every %s', (_, usedNdbNumbers) => {
  const ndbNumbers = new Set(foodTable.map(([ndbNumber]) => ndbNumber));

  expect(usedNdbNumbers.filter(ndbNumber => !ndbNumbers.has(ndbNumber))).toEqual([]);
});

it('lists each NDB number once', () => {
  expect(findDuplicates(commonNdbNumbers)).toEqual([]);
});

it('gives each name and synonym to one food', () => {
  const names = COMMON_FOODS.flatMap(([, name, , synonyms = []]) => [
    name.toLowerCase(),
    ...synonyms,
  ]);

  expect(findDuplicates(names)).toEqual([]);
});

it('adds a variant to the recipe, the name and the natural portion of a dish', () => {
  const rows = combineRecipes(
    [[{ cod: 50, oil: 5 }, 'Fish', ['cod']]],
    [[{ tortilla: 30, oil: 2 }, 'taco', { taco: 32, plate: 250 }]],
  );

  expect(rows).toEqual([
    [{ tortilla: 30, oil: 7, cod: 50 }, 'Fish taco', { taco: 87, plate: 250 }, ['cod taco']],
  ]);
});
