import { upsertMeals } from '../../../db/meals';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { createTestMeal } from '../../../test-utils/meals';
import { getItemSuggestions } from '../getItemSuggestions';

async function getSuggestionsFrom(meals, excludedMealId) {
  const dependencies = await createTestDependencies();
  await upsertMeals(dependencies.database, meals);
  return getItemSuggestions(dependencies, { today: '2027-01-08', excludedMealId });
}

const listNames = items => items.map(item => item.name);

it('lists a food once, with its last portion', async () => {
  const { recentItems } = await getSuggestionsFrom([
    createTestMeal('2027-01-06T12:00', { name: 'rice', grams: 200 }),
    createTestMeal('2027-01-07T12:00', { name: 'Rice', grams: 150 }),
  ]);

  expect(recentItems).toMatchObject([{ name: 'Rice', grams: 150 }]);
});

it('lists recent foods newest first', async () => {
  const { recentItems } = await getSuggestionsFrom([
    createTestMeal('2027-01-07T08:00', { name: 'Apple' }),
    createTestMeal('2027-01-07T12:00', { name: 'Soup' }),
  ]);

  expect(listNames(recentItems)).toEqual(['Soup', 'Apple']);
});

it('ranks frequent foods by their uses before today', async () => {
  const { frequentItems } = await getSuggestionsFrom([
    createTestMeal('2027-01-06T08:00', { name: 'Toast' }),
    createTestMeal('2027-01-08T08:00', { name: 'Apple' }),
    createTestMeal('2027-01-08T09:00', { name: 'Apple' }),
  ]);

  expect(listNames(frequentItems)).toEqual(['Toast', 'Apple']);
});

it('leaves out bare calories', async () => {
  const { recentItems } = await getSuggestionsFrom([
    createTestMeal('2027-01-07T08:00', { name: 'Quick add' }),
  ]);

  expect(recentItems).toEqual([]);
});

it('leaves out the meal that is being logged', async () => {
  const meal = createTestMeal('2027-01-08T08:00', { name: 'Apple' });

  expect((await getSuggestionsFrom([meal], meal.id)).recentItems).toEqual([]);
});

it('reads only the latest 100 meals', async () => {
  const latestMeals = Array.from({ length: 100 }, (_, index) => ({
    ...createTestMeal('2027-01-07T12:00', { name: 'Rice' }),
    id: `meal-${index}`,
  }));

  const { recentItems } = await getSuggestionsFrom([
    createTestMeal('2027-01-06T12:00', { name: 'Soup' }),
    ...latestMeals,
  ]);

  expect(listNames(recentItems)).toEqual(['Rice']);
});
