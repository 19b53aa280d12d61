import {
  getDayRange,
  HOUR_MS,
  type LocalDate,
  MINUTE_MS,
  shiftDate,
  type TimeRange,
  toLocalDate,
  toStartOfDay,
  toTimeRange,
} from '../dates';
import type { ReminderSettings } from './reminderSettings';
import { toInstantMs, toTimeOfDay } from './timeOfDay';

/** The schedule repeats weekly. The second week covers a day that a clock change shortens. */
const SEARCH_DAY_COUNT = 14;

/**
 * Returns the first instant from `earliestMs` whose whole inactivity window, and the following
 * `marginMs`, lie outside quiet hours on active days. Null if `settings` leave no such instant.
 */
export function findNudgeTime(
  settings: ReminderSettings,
  earliestMs: number,
  marginMs = 0,
): number | null {
  const windowMs = settings.inactivityMin * MINUTE_MS;
  const windowStartDate = toLocalDate(earliestMs - windowMs);
  let dueAtMs = earliestMs;

  // The previous date's quiet hours can reach into the window.
  for (let dayOffset = -1; dayOffset <= SEARCH_DAY_COUNT + 1; dayOffset += 1) {
    const date = shiftDate(windowStartDate, dayOffset);
    if (toStartOfDay(date).getTime() > dueAtMs + marginMs) {
      return dueAtMs;
    }
    for (const { startMs, endMs } of listBlockedRanges(settings, date)) {
      if (startMs <= dueAtMs + marginMs && endMs > dueAtMs - windowMs) {
        dueAtMs = endMs + windowMs;
      }
    }
  }
  return null;
}

/** Returns the ranges without nudges that start on `date`, in the order of their starts. */
function listBlockedRanges(settings: ReminderSettings, date: LocalDate): TimeRange[] {
  const ranges: TimeRange[] = [];
  if (!settings.days.includes(toStartOfDay(date).getDay())) {
    ranges.push(toTimeRange(getDayRange(date)));
  }
  if (settings.quietStart !== settings.quietEnd) {
    ranges.push(getQuietRange(settings, date));
  }
  return ranges;
}

/** A clock change that skips the start or repeats the end makes the range longer. */
function getQuietRange({ quietStart, quietEnd }: ReminderSettings, date: LocalDate): TimeRange {
  const startMs = toInstantMs(date, quietStart);
  const endMs = toInstantMs(quietEnd > quietStart ? date : shiftDate(date, 1), quietEnd);
  const isStartSkipped = toTimeOfDay(startMs) !== quietStart;
  const isEndRepeated = toTimeOfDay(endMs + HOUR_MS) === quietEnd;
  return {
    startMs: isStartSkipped ? startMs - HOUR_MS : startMs,
    endMs: isEndRepeated ? endMs + HOUR_MS : endMs,
  };
}
