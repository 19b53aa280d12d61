import {
  type Challenge,
  hasWonChallenge,
  MIN_PARTICIPANT_COUNT,
  type Participant,
} from '../../contract/challenges';
import { calculateLeadSteps, getChallengeStatus, getParticipant } from '../domain/challenges';
import { countDaysBetween, type DateRange, type LocalDate } from '../domain/dates';
import { formatDateRange } from './formatDates';
import { formatNumber } from './formatNumbers';
import { joinDetails } from './joinDetails';
import { i18n } from '.';

// Hermes has no Intl.PluralRules for ordinals. No rank is above 20, so only these are irregular.
const IRREGULAR_RANKS = ['first', 'second', 'third'] as const;

export function formatRank(rank: number): string {
  return i18n.t(`challenges.ranks.${IRREGULAR_RANKS[rank - 1] ?? 'other'}`, { rank });
}

export function formatStepTotal(stepCount: number): string {
  return i18n.t('challenges.steps', { count: stepCount, value: formatNumber(stepCount) });
}

export function formatParticipantName(participant: Participant, userId: string): string {
  return participant.userId === userId ? i18n.t('challenges.you') : participant.displayName;
}

/** "Starts in 24 days", "3 days left" or "Ended". */
export function formatCountdown(range: DateRange, today: LocalDate): string {
  switch (getChallengeStatus(range, today)) {
    case 'upcoming':
      return i18n.t('challenges.timing.startsIn', {
        count: countDaysBetween(today, range.startDate),
      });
    case 'active':
      return i18n.t('challenges.timing.daysLeft', {
        count: countDaysBetween(today, range.endDate) + 1,
      });
    case 'ended':
      return i18n.t('challenges.timing.ended');
  }
}

/** "Jan 4 – 10 · 3 days left" */
export function formatSchedule(range: DateRange, today: LocalDate): string {
  return joinDetails([formatDateRange(range, today), formatCountdown(range, today)]);
}

/** "2nd of 5" */
export function formatRanking(challenge: Challenge, userId: string): string {
  return i18n.t('challenges.standing.rank', {
    rank: formatRank(getParticipant(challenge, userId).rank),
    participantCount: challenge.participantCount,
  });
}

/** The user's position in an active challenge: "2nd of 5 · 1,930 behind the lead". */
function formatStanding(challenge: Challenge, userId: string): string {
  const leadSteps = calculateLeadSteps(challenge, userId);
  if (leadSteps === null) {
    return i18n.t('challenges.standing.waiting');
  }
  if (challenge.participants.every(participant => participant.totalSteps === 0)) {
    return i18n.t('challenges.standing.noSteps');
  }
  const direction = leadSteps > 0 ? 'ahead' : 'behind';
  const lead = i18n.t(`challenges.standing.${leadSteps === 0 ? 'tied' : direction}`, {
    steps: formatNumber(Math.abs(leadSteps)),
  });
  return joinDetails([formatRanking(challenge, userId), lead]);
}

/** The user's result in an ended challenge: "You won · 281,940 steps". */
function formatResult(challenge: Challenge, userId: string): string {
  if (challenge.participantCount < MIN_PARTICIPANT_COUNT) {
    return i18n.t('challenges.standing.alone');
  }
  const ranking = formatRanking(challenge, userId);
  if (!challenge.isFinal) {
    return joinDetails([ranking, i18n.t('challenges.standing.provisional')]);
  }
  return joinDetails([
    hasWonChallenge(challenge, userId) ? i18n.t('challenges.standing.won') : ranking,
    formatStepTotal(getParticipant(challenge, userId).totalSteps),
  ]);
}

/** One line below the challenge's name in a list. */
export function formatChallengeSummary(
  challenge: Challenge,
  userId: string,
  today: LocalDate,
): string {
  switch (getChallengeStatus(challenge, today)) {
    case 'upcoming':
      return joinDetails([
        formatCountdown(challenge, today),
        i18n.t('challenges.list.joined', { participantCount: challenge.participantCount }),
      ]);
    case 'active':
      return formatStanding(challenge, userId);
    case 'ended':
      return formatResult(challenge, userId);
  }
}

export function formatWinners(challenge: Challenge, userId: string): string {
  const winners = challenge.participants.filter(entry => hasWonChallenge(challenge, entry.userId));
  const [firstWinner] = winners;
  if (!firstWinner) {
    const hasWinnerLeft = challenge.participants.every(({ rank }) => rank > 1);
    return i18n.t(`challenges.detail.${hasWinnerLeft ? 'winnerLeft' : 'noWinner'}`);
  }
  if (hasWonChallenge(challenge, userId)) {
    return i18n.t(`challenges.detail.${winners.length === 1 ? 'youWon' : 'youShareWin'}`);
  }
  return i18n.t('challenges.detail.winners', {
    count: winners.length,
    name: firstWinner.displayName,
  });
}
