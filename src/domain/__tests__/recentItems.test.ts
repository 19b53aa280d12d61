import { createTestItem } from '../../test-utils/meals';
import { filterItemsByName } from '../recentItems';

const items = ['Oat latte', 'Chocolate', 'Crème brûlée', 'Борщ'].map(name =>
  createTestItem({ name }),
);

it.each([
  ['lat', 'Oat latte'],
  ['latte oat', 'Oat latte'],
  ['creme', 'Crème brûlée'],
  ['борщ', 'Борщ'],
])('matches "%s" to %s only', (query, expectedName) => {
  expect(filterItemsByName(items, query)).toMatchObject([{ name: expectedName }]);
});
