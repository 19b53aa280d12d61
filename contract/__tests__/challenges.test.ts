import { findChallengeDateError } from '../challengeDates';
import { hasWonChallenge, rankParticipants } from '../challenges';

function rankTotals(totals) {
  return rankParticipants(
    totals.map((total, index) => ({
      userId: `user-${index}`,
      dailySteps: { '2027-01-08': total },
    })),
  );
}

it('ranks a tie as 1, 1, 3', () => {
  expect(rankTotals([100, 900, 900])).toMatchObject([
    { userId: 'user-1', rank: 1 },
    { userId: 'user-2', rank: 1 },
    { userId: 'user-0', rank: 3 },
  ]);
});

it.each([
  ['the highest total', true, [900, 100]],
  ['a shared highest total', true, [900, 900]],
  ['a lower total', false, [100, 900]],
  ['the only participant', false, [900]],
  ['a tie at zero steps', false, [0, 0]],
])('hasWonChallenge for %s is %s', (_name, expected, totals) => {
  const challenge = {
    isFinal: true,
    participantCount: totals.length,
    participants: rankTotals(totals),
  };

  expect(hasWonChallenge(challenge, 'user-0')).toBe(expected);
});

it('awards no win while the result is provisional', () => {
  const challenge = { isFinal: false, participantCount: 2, participants: rankTotals([900, 100]) };

  expect(hasWonChallenge(challenge, 'user-0')).toBe(false);
});

it.each([
  ['2027-01-08', '2028-01-07', null],
  ['2027-01-08', '2028-01-08', 'too_long'],
  ['2027-01-07', '2027-01-09', 'start_in_past'],
  ['2027-01-10', '2027-01-09', 'end_before_start'],
])('on 8 January gives %s to %s the date error %s', (startDate, endDate, expected) => {
  expect(findChallengeDateError({ startDate, endDate }, '2027-01-08')).toBe(expected);
});
