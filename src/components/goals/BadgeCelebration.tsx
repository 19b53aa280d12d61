import { useEffect, useState } from 'react';
import type { StoredBadge } from '../../db/badges';
import { useDependencies } from '../../hooks/useDependencies';
import { useIsAnySheetOpen } from '../../hooks/useOpenSheets';
import {
  useListBadgesQuery,
  useMarkBadgeCelebratedMutation,
} from '../../store/endpoints/goalEndpoints';
import { BadgeSheet } from './BadgeSheet';

/** Celebrates each new badge once, one at a time. */
export function BadgeCelebration() {
  const { haptics } = useDependencies();
  const isAnySheetOpen = useIsAnySheetOpen();
  const [shownBadge, setShownBadge] = useState<StoredBadge | null>(null);
  const [markCelebrated, { isError }] = useMarkBadgeCelebratedMutation();
  const { newBadge } = useListBadgesQuery(undefined, {
    selectFromResult: ({ data }) => ({ newBadge: data?.find(badge => !badge.isCelebrated) }),
  });
  // After a failed write the badge stays new, and would otherwise reopen each time it is closed.
  const canCelebrate = shownBadge === null && !isAnySheetOpen && !isError;

  useEffect(() => {
    if (newBadge && canCelebrate) {
      setShownBadge(newBadge);
      haptics.playFeedback('success');
      markCelebrated(newBadge);
    }
  }, [canCelebrate, haptics, markCelebrated, newBadge]);

  return (
    shownBadge && (
      <BadgeSheet
        code={shownBadge.code}
        earnedDate={shownBadge.earnedDate}
        isCelebration
        onClose={() => setShownBadge(null)}
      />
    )
  );
}
