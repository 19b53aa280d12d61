import type { StoreReceipt } from './premium';

export const COACH_SUMMARY_DAY_COUNT = 14;
/** A request holds at most this many of the latest messages. */
export const MAX_COACH_MESSAGE_COUNT = 20;
export const MAX_COACH_QUESTION_LENGTH = 1000;
export const MAX_COACH_REPLY_LENGTH = 4000;

export interface CoachTurn {
  role: 'user' | 'assistant';
  /** A reply is plain text in which `**` marks bold and a blank line separates paragraphs. */
  text: string;
}

/** Null means that the date has no data, which differs from zero. */
export interface CoachSummaryDay {
  date: string;
  stepCount: number | null;
  eatenKcal: number | null;
  trendWeightKg: number | null;
}

export interface CoachSummary {
  /** Oldest first, ending today. */
  days: CoachSummaryDay[];
  trendKgPerWeek: number | null;
  stepGoal: number;
  kcalTarget: number;
  targetWeightKg: number | null;
  weightUnit: 'kg' | 'lb';
  distanceUnit: 'km' | 'mi';
  isMinor: boolean;
}

export interface CoachRequest {
  /** Oldest first. The last one is the user's question. */
  messages: CoachTurn[];
  /** Present only while the user consents to sharing it. */
  summary?: CoachSummary;
  receipt: StoreReceipt | null;
}
