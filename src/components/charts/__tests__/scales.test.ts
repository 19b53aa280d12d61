import { createDateScale, getValueExtent } from '../lineScales';
import { formatCompactTick, listDateTicks, listValueTicks } from '../ticks';

it.each([
  [0, 11_000, [0, 4000, 8000, 12_000]],
  [0, 104_000, [0, 40_000, 80_000, 120_000]],
  [0, 1, [0, 1]],
  [0, 0, [0, 1]],
  [72, 77.4, [72, 74, 76, 78]],
])('encloses %p to %p in the ticks %p', (min, max, expected) => {
  expect(listValueTicks(min, max)).toEqual(expected);
});

it('keeps the ticks on multiples of the tick unit', () => {
  expect(listValueTicks(0, 50, 30)).toEqual([0, 30, 60]);
});

it.each([
  [72.5, '72.5'],
  [800, '800'],
  [1500, '1.5k'],
  [12_000, '12k'],
])('formats the tick %p as "%s"', (value, expected) => {
  expect(formatCompactTick(value)).toBe(expected);
});

it.each([
  ['2027-01-08', ['Jan 8']],
  ['2027-01-07', ['Jan 7', 'Jan 8']],
  ['2027-01-02', ['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri']],
  ['2017-01-08', ['Jan 2017', 'Jan 2022', 'Jan 2027']],
])('labels the dates from %s to 2027-01-08 as %p', (startDate, expected) => {
  const ticks = listDateTicks({ startDate, endDate: '2027-01-08' }, 3);

  expect(ticks.map(tick => tick.text)).toEqual(expected);
});

it('positions a date in proportion to time', () => {
  const getX = createDateScale({ startDate: '2027-01-01', endDate: '2027-01-11' }, 114);

  expect(['2027-01-01', '2027-01-02', '2027-01-11'].map(getX)).toEqual([7, 17, 107]);
});

it('centres a single date', () => {
  const getX = createDateScale({ startDate: '2027-01-08', endDate: '2027-01-08' }, 300);

  expect(getX('2027-01-08')).toBe(150);
});

it('centres equal values in the minimum span', () => {
  expect(getValueExtent([70, 70], 1)).toEqual([69.5, 70.5]);
});
