import { selectFormulaWeight } from '../weight';

const entries = [
  { id: 'first', date: '2027-01-05', kg: 80 },
  { id: 'second', date: '2027-01-07', kg: 79 },
];

it('selects the latest weight on or before the date', () => {
  expect(selectFormulaWeight(entries, '2027-01-07')).toEqual({ kg: 79, isEstimated: false });
});

it('selects the earliest weight for a date before every entry', () => {
  expect(selectFormulaWeight(entries, '2027-01-01')).toEqual({ kg: 80, isEstimated: false });
});

it('estimates 70 kg without entries', () => {
  expect(selectFormulaWeight([], '2027-01-01')).toEqual({ kg: 70, isEstimated: true });
});
