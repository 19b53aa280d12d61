import { formatDateRange, formatRelativeDate, formatTime } from '../formatDates';

const TODAY = '2027-01-08';

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-03', 'Jan 3'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formats the date %s as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

it.each([
  ['2027-01-04', '2027-01-10', 'Jan 4 – 10'],
  ['2026-12-10', '2027-01-08', 'Dec 10 – Jan 8'],
  ['2026-10-03', '2026-10-21', 'Oct 3 – 21, 2026'],
  ['2027-01-04', '2027-01-04', 'Jan 4'],
])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, TODAY)).toBe(expected);
});

it.each([
  [true, '18:09'],
  [false, '6:09 PM'],
])('formats a time with uses24HourClock %s as "%s"', (uses24HourClock, expected) => {
  expect(formatTime(new Date('2027-01-08T18:09'), uses24HourClock)).toBe(expected);
});
