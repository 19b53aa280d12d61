import type { BadgeCode, EarnedBadge } from '../domain/badges';
import type { SqlExecutor } from '../platform/database';

export interface StoredBadge extends EarnedBadge {
  isCelebrated: boolean;
}

interface StoredBadgeRow {
  code: BadgeCode;
  earned_date: string;
  is_celebrated: number;
}

function mapBadgeRow(row: StoredBadgeRow): StoredBadge {
  return { code: row.code, earnedDate: row.earned_date, isCelebrated: row.is_celebrated === 1 };
}

export async function listBadges(executor: SqlExecutor): Promise<StoredBadge[]> {
  const rows = await executor.execute<StoredBadgeRow>(
    'SELECT * FROM badges ORDER BY earned_date, code',
  );
  return rows.map(mapBadgeRow);
}

/** A stored badge keeps its celebration state and the earlier of the two dates. */
export async function insertBadges(
  executor: SqlExecutor,
  badges: EarnedBadge[],
  { isCelebrated = false } = {},
): Promise<void> {
  await executor.execute(
    `INSERT INTO badges (code, earned_date, is_celebrated)
     SELECT value ->> 'code', value ->> 'earnedDate', ? FROM json_each(?) WHERE true
     ON CONFLICT (code) DO UPDATE SET earned_date = excluded.earned_date
     WHERE excluded.earned_date < earned_date`,
    [Number(isCelebrated), JSON.stringify(badges)],
  );
}

export async function updateBadge(executor: SqlExecutor, badge: StoredBadge): Promise<void> {
  await executor.execute('UPDATE badges SET earned_date = ?, is_celebrated = ? WHERE code = ?', [
    badge.earnedDate,
    Number(badge.isCelebrated),
    badge.code,
  ]);
}

export async function deleteBadge(executor: SqlExecutor, code: BadgeCode): Promise<void> {
  await executor.execute('DELETE FROM badges WHERE code = ?', [code]);
}
