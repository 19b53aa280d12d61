import {
  calculateDailyAverage,
  findLinkedInviteCode,
  getChallengeRange,
  getChallengeStatus,
  groupChallenges,
  splitIntoWeeks,
} from '../challenges';

it.each([
  ['2027-01-03', 'upcoming'],
  ['2027-01-04', 'active'],
  ['2027-01-10', 'active'],
  ['2027-01-11', 'ended'],
])('on %s, a challenge from 4 to 10 January is %s', (today, expected) => {
  const range = { startDate: '2027-01-04', endDate: '2027-01-10' };

  expect(getChallengeStatus(range, today)).toBe(expected);
});

it('counts calendar days across a daylight-saving change', () => {
  expect(getChallengeRange('2027-03-27', 3).endDate).toBe('2027-03-29');
});

it('lists the active challenge that ends soonest first', () => {
  const challenges = [
    { id: 'month', startDate: '2027-01-01', endDate: '2027-01-31' },
    { id: 'week', startDate: '2027-01-04', endDate: '2027-01-10' },
  ];

  const { active } = groupChallenges(challenges, '2027-01-08');

  expect(active.map(({ id }) => id)).toEqual(['week', 'month']);
});

it('ends the last week on the end date', () => {
  expect(splitIntoWeeks({ startDate: '2027-01-04', endDate: '2027-01-12' })).toEqual([
    { startDate: '2027-01-04', endDate: '2027-01-10' },
    { startDate: '2027-01-11', endDate: '2027-01-12' },
  ]);
});

it('leaves today and unknown days out of the daily average', () => {
  const dailySteps = { '2027-01-04': 6000, '2027-01-07': 8000, '2027-01-08': 100 };

  expect(calculateDailyAverage(dailySteps, '2027-01-08')).toBe(7000);
});

it('has no daily average on the first day', () => {
  expect(calculateDailyAverage({ '2027-01-08': 100 }, '2027-01-08')).toBeNull();
});

it.each([
  ['stepmint://join/K7M2QX9P', 'K7M2QX9P'],
  ['https://api.stepmint.example/join/K7M2QX9P/?source=chat', 'K7M2QX9P'],
  ['https://api.stepmint.example/join/K7M2', 'K7M2'],
  ['stepmint://today', null],
])('finds the invite code of %s', (url, expected) => {
  expect(findLinkedInviteCode(url)).toBe(expected);
});
