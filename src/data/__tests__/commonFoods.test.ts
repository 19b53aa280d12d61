import { COMMON_FOODS_BY_CATEGORY } from '../commonFoods';
import { NDB_NUMBERS_BY_INGREDIENT } from '../commonFoods/ingredients';
import foodTable from '../foodTable.json';

const commonFoods = Object.values(COMMON_FOODS_BY_CATEGORY).flat();
const commonNdbNumbers = commonFoods
  .map(([source]) => source)
  .filter(source => typeof source === 'string');

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

it('bundles all 8,789 foods of SR28', () => {
  expect(foodTable).toHaveLength(8789);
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
  const names = commonFoods.flatMap(([, name, , synonyms = []]) => [
    name.toLowerCase(),
    ...synonyms,
  ]);

  expect(findDuplicates(names)).toEqual([]);
});
