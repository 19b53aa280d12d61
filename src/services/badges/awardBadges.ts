import { deleteBadge, insertBadges, listBadges, updateBadge } from '../../db/badges';
import { reachedTargetRecord, stepBadgeCheckRecord } from '../../db/records/badgeRecords';
import { findFirstChangedDate, listStepDays } from '../../db/stepDays';
import { findTargetReachedDate } from '../../db/weightEntries';
import { findStepBadges, STREAK_BADGE_DAY_COUNTS } from '../../domain/badges';
import { shiftDate, toLocalDate } from '../../domain/dates';
import type { Dependencies } from '../../platform/dependencies';
import { getProfile } from '../profile';
import { getWeightTarget, refreshStartWeight } from '../weight/weightTarget';

/** Awards the step and target weight badges. The challenge sync awards the first win. */
export async function awardBadges(dependencies: Dependencies): Promise<void> {
  await awardStepBadges(dependencies);
  const hasTargetBadge = await recheckTargetBadge(dependencies);
  if (!hasTargetBadge) {
    await awardTargetBadge(dependencies);
  }
}

async function awardStepBadges(dependencies: Dependencies): Promise<void> {
  const { clock, database, storage } = dependencies;
  const { weekStartDay } = await getProfile(dependencies);
  const nowMs = clock.getNowMs();
  const today = toLocalDate(nowMs);
  const lastCheck = await stepBadgeCheckRecord.read(storage);
  const sinceMs = lastCheck?.weekStartDay === weekStartDay ? lastCheck.checkedAtMs : 0;
  const firstChangedDate = (await findFirstChangedDate(database, sinceMs)) ?? today;

  // A changed day can complete the longest streak, which then began this many days earlier.
  const startDate = shiftDate(firstChangedDate, -STREAK_BADGE_DAY_COUNTS.streak30);
  const days = await listStepDays(database, { startDate, endDate: today });
  await insertBadges(database, findStepBadges(days, weekStartDay));
  await stepBadgeCheckRecord.write(storage, { checkedAtMs: nowMs, weekStartDay });
}

/** Revokes or redates the badge after its entry was corrected. Returns whether it is earned. */
async function recheckTargetBadge(dependencies: Dependencies): Promise<boolean> {
  const { database, storage } = dependencies;
  const badge = (await listBadges(database)).find(({ code }) => code === 'targetWeight');
  const reachedTarget = await reachedTargetRecord.read(storage);
  // An imported badge has no reached target to check against.
  if (badge === undefined || reachedTarget === null) {
    return badge !== undefined;
  }

  const target = await refreshStartWeight(dependencies, reachedTarget);
  const earnedDate = await findTargetReachedDate(database, target);
  if (earnedDate === null) {
    await deleteBadge(database, badge.code);
    await reachedTargetRecord.write(storage, null);
  } else if (earnedDate !== badge.earnedDate) {
    await updateBadge(database, { ...badge, earnedDate });
  }
  return earnedDate !== null;
}

async function awardTargetBadge(dependencies: Dependencies): Promise<void> {
  const { database, storage } = dependencies;
  const weightTarget = await getWeightTarget(dependencies);
  const earnedDate = weightTarget && (await findTargetReachedDate(database, weightTarget));
  if (earnedDate) {
    await reachedTargetRecord.write(storage, weightTarget);
    await insertBadges(database, [{ code: 'targetWeight', earnedDate }]);
  }
}
