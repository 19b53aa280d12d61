import { rankParticipants } from '../../../contract/challenges';
import { formatChallengeSummary, formatCountdown, formatWinners } from '../formatChallenges';

const RANGE = { startDate: '2027-01-04', endDate: '2027-01-10' };

function createChallenge(totalsByName, isFinal = false) {
  const entries = Object.entries(totalsByName).map(([name, total]) => ({
    userId: name,
    displayName: name,
    dailySteps: { '2027-01-04': total },
  }));
  return {
    ...RANGE,
    isFinal,
    participantCount: entries.length,
    participants: rankParticipants(entries),
  };
}

it.each([
  ['2027-01-01', 'Starts in 3 days'],
  ['2027-01-03', 'Starts tomorrow'],
  ['2027-01-08', '3 days left'],
  ['2027-01-10', 'Last day'],
  ['2027-01-11', 'Ended'],
])('on %s, the countdown is "%s"', (today, expected) => {
  expect(formatCountdown(RANGE, today)).toBe(expected);
});

it.each([
  [{ Alex: 500 }, 'Waiting for friends'],
  [{ Alex: 0, Maya: 0 }, 'No steps yet'],
  [{ Alex: 3000, Maya: 1000 }, '1st of 2 · 2,000 ahead'],
  [{ Maya: 1000, Alex: 1000 }, '1st of 2 · tied for the lead'],
  [{ Alex: 400, Maya: 900, Theo: 900 }, '3rd of 3 · 500 behind the lead'],
  [{ Alex: 1, Maya: 4, Theo: 3, Lena: 2 }, '4th of 4 · 3 behind the lead'],
])('summarises the active standings %j as "%s"', (totalsByName, expected) => {
  const challenge = createChallenge(totalsByName);

  expect(formatChallengeSummary(challenge, 'Alex', '2027-01-08')).toBe(expected);
});

it('does not call a provisional first rank a win', () => {
  const challenge = createChallenge({ Alex: 3000, Maya: 1000 });

  expect(formatChallengeSummary(challenge, 'Alex', '2027-01-11')).toBe('1st of 2 · provisional');
});

it.each([
  [{ Alex: 2, Maya: 1 }, 'You won!'],
  [{ Alex: 1, Maya: 2 }, 'Maya won'],
  [{ Alex: 2, Maya: 2 }, 'You share the win!'],
  [{ Alex: 1, Maya: 2, Theo: 2 }, '2 people share the win'],
  [{ Alex: 0, Maya: 0 }, 'No winner this time'],
  [{ Alex: 2 }, 'No winner this time'],
])('announces the final totals %j as "%s"', (totalsByName, expected) => {
  expect(formatWinners(createChallenge(totalsByName, true), 'Alex')).toBe(expected);
});

describe('after the winner has left a final challenge', () => {
  const challenge = createChallenge({ Maya: 3000, Alex: 1000 }, true);
  challenge.participants.shift();

  it('keeps the ranking', () => {
    expect(formatChallengeSummary(challenge, 'Alex', '2027-01-13')).toBe('2nd of 2 · 1,000 steps');
  });

  it('names no other winner', () => {
    expect(formatWinners(challenge, 'Alex')).toBe('The winner has left');
  });
});
