import { convertToKg } from '../../units';
import { compareWithStored } from '../compareWithStored';

it.each([
  ['a date without an entry', { date: '2027-01-04', kg: 80 }, 'new'],
  ['a weight 0.1 kg away', { date: '2027-01-05', kg: 80.1 }, 'different'],
  [
    'the same weight rounded to 0.1 lb',
    { date: '2027-01-05', kg: convertToKg(176.4, 'lb') },
    'same',
  ],
])('classifies %s', (_, weight, status) => {
  expect(compareWithStored([weight], [{ date: '2027-01-05', kg: 80 }])).toMatchObject([{ status }]);
});
