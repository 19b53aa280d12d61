import type { Challenge, DailySteps, Participant } from '../../contract/challenges';
import { sumBy } from '../utils/math';
import {
  DAYS_PER_WEEK,
  countDaysBetween,
  type DateRange,
  type LocalDate,
  shiftDate,
} from './dates';

type ChallengeStatus = 'upcoming' | 'active' | 'ended';

export interface CachedChallenge extends Challenge {
  fetchedAtMs: number;
}

/** The server's last answer for one user. */
export interface ChallengeCache {
  userId: string;
  challenges: CachedChallenge[];
  /** When the whole list was fetched. A single challenge can be newer. */
  fetchedAtMs: number;
}

export function getChallengeStatus(range: DateRange, today: LocalDate): ChallengeStatus {
  if (today < range.startDate) {
    return 'upcoming';
  }
  return today > range.endDate ? 'ended' : 'active';
}

export function getChallengeRange(startDate: LocalDate, dayCount: number): DateRange {
  return { startDate, endDate: shiftDate(startDate, dayCount - 1) };
}

/** The start date is day 1, so the end date's number is the challenge's length. */
export function getDayNumber({ startDate }: DateRange, date: LocalDate): number {
  return countDaysBetween(startDate, date) + 1;
}

/** Weeks count from the start date, and the last one can be shorter. */
export function splitIntoWeeks(range: DateRange): DateRange[] {
  const dayCount = getDayNumber(range, range.endDate);
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_, index) => ({
    startDate: shiftDate(range.startDate, index * DAYS_PER_WEEK),
    endDate: shiftDate(range.startDate, Math.min((index + 1) * DAYS_PER_WEEK, dayCount) - 1),
  }));
}

/** In each group, the challenge whose start or end is nearest to `today` comes first. */
export function groupChallenges(
  challenges: CachedChallenge[],
  today: LocalDate,
): Record<ChallengeStatus, CachedChallenge[]> {
  const filterByStatus = (status: ChallengeStatus) =>
    challenges.filter(challenge => getChallengeStatus(challenge, today) === status);

  return {
    active: filterByStatus('active').sort((a, b) => a.endDate.localeCompare(b.endDate)),
    upcoming: filterByStatus('upcoming').sort((a, b) => a.startDate.localeCompare(b.startDate)),
    ended: filterByStatus('ended').sort((a, b) => b.endDate.localeCompare(a.endDate)),
  };
}

export function getParticipant({ id, participants }: Challenge, userId: string): Participant {
  const participant = participants.find(candidate => candidate.userId === userId);
  if (!participant) {
    throw new Error(`userId ${userId} is not a participant of challenge ${id}`);
  }
  return participant;
}

/**
 * Returns the user's total minus the best total of the others: negative when the user is behind,
 * and null when nobody else has joined.
 */
export function calculateLeadSteps(challenge: Challenge, userId: string): number | null {
  const bestOpponent = challenge.participants.find(participant => participant.userId !== userId);
  return bestOpponent
    ? getParticipant(challenge, userId).totalSteps - bestOpponent.totalSteps
    : null;
}

/** Leaves out today and unknown days. Returns null when no other day remains. */
export function calculateDailyAverage(dailySteps: DailySteps, today: LocalDate): number | null {
  const pastDays = Object.entries(dailySteps).filter(([date]) => date < today);
  return pastDays.length === 0
    ? null
    : sumBy(pastDays, ([, stepCount]) => stepCount) / pastDays.length;
}

/** Returns the code of an invite link even if it is malformed, and null for any other link. */
export function findLinkedInviteCode(url: string): string | null {
  return /\/join\/([^/?#]+)/i.exec(url)?.[1] ?? null;
}
