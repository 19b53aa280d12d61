import { setTimeZone } from '../../test-utils/timeZone';
import {
  countDaysBetween,
  getDayRange,
  getMonthRange,
  getTrailingRange,
  getWeekRange,
  HOUR_MS,
  listDates,
  toLocalDate,
  toTimeRange,
} from '../dates';

it('dates 07:00 on 5 January in UTC+8 as 5 January', () => {
  setTimeZone('Asia/Singapore');

  expect(toLocalDate(new Date('2027-01-05T07:00+08:00'))).toBe('2027-01-05');
});

it('lists each date once across the end of daylight saving', () => {
  const dates = listDates({ startDate: '2027-10-30', endDate: '2027-11-01' });

  expect(dates).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
});

it('counts a 23-hour day as one day', () => {
  expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
});

it('ends the first day of daylight saving after 23 hours', () => {
  const { startMs, endMs } = toTimeRange(getDayRange('2027-03-28'));

  expect((endMs - startMs) / HOUR_MS).toBe(23);
});

it.each([
  [0, '2027-01-03', '2027-01-09'],
  [1, '2027-01-04', '2027-01-10'],
  [6, '2027-01-02', '2027-01-08'],
])('starts the week on day %d', (weekStartDay, startDate, endDate) => {
  expect(getWeekRange('2027-01-08', weekStartDay)).toEqual({ startDate, endDate });
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02-10').endDate).toBe('2028-02-29');
});

it('includes the end date in a trailing range', () => {
  expect(getTrailingRange('2027-01-08', 30).startDate).toBe('2026-12-10');
});
