import { COMMON_FOODS_BY_CATEGORY } from '../commonFoods';
import foodTable from '../foodTable.json';

const commonFoods = Object.values(COMMON_FOODS_BY_CATEGORY).flat();

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

it('bundles all 8,789 foods of SR28', () => {
  expect(foodTable).toHaveLength(8789);
});

it('has a USDA row for every common food', () => {
  const ndbNumbers = new Set(foodTable.map(([ndbNumber]) => ndbNumber));

  expect(commonFoods.filter(([ndbNumber]) => !ndbNumbers.has(ndbNumber))).toEqual([]);
});

it('lists each NDB number once', () => {
  expect(findDuplicates(commonFoods.map(([ndbNumber]) => ndbNumber))).toEqual([]);
});

it('gives each name and synonym to one food', () => {
  const names = commonFoods.flatMap(([, name, , synonyms = []]) => [
    name.toLowerCase(),
    ...synonyms,
  ]);

  expect(findDuplicates(names)).toEqual([]);
});
