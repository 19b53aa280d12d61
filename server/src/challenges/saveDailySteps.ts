import { getEarliestOpenEndDate, getLatestCurrentDate } from '../../../contract/challengeDates';
import type { DailySteps } from '../../../contract/challenges';
import type { AppContext } from '../dependencies';

/**
 * Merges an upload into each of the user's challenges that has started and is not final. A
 * challenge takes the dates in its range that have begun somewhere, and keeps the greater count.
 */
export async function saveDailySteps(
  { pool, clock }: AppContext,
  userId: string,
  dailySteps: DailySteps,
): Promise<void> {
  const nowMs = clock.getNowMs();
  await pool.query({
    name: 'save-daily-steps',
    text: `
      UPDATE participants
      SET updated_at = $3, daily_steps = daily_steps || coalesce((
        SELECT jsonb_object_agg(day, greatest(step_count::integer, (daily_steps -> day)::integer))
        FROM jsonb_each($2) AS upload (day, step_count)
        WHERE day::date BETWEEN start_date AND least(end_date, $4)
      ), '{}')
      FROM challenges
      WHERE challenges.id = challenge_id AND user_id = $1 AND start_date <= $4 AND end_date >= $5`,
    values: [
      userId,
      dailySteps,
      new Date(nowMs),
      getLatestCurrentDate(nowMs),
      getEarliestOpenEndDate(nowMs),
    ],
  });
}
