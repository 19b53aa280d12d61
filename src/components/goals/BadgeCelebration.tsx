import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { BadgeCode } from '../../domain/badges';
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
  const isFocused = useIsFocused();
  const isAnySheetOpen = useIsAnySheetOpen();
  const [shownCode, setShownCode] = useState<BadgeCode | null>(null);
  const [markCelebrated, { isError }] = useMarkBadgeCelebratedMutation();
  const { data: badges } = useListBadgesQuery();
  // After a failed write the badge stays new, and its sheet could otherwise never be closed.
  const newBadge = isError ? undefined : badges?.find(badge => !badge.isCelebrated);
  const newCode = newBadge && isFocused ? newBadge.code : null;

  useEffect(() => {
    if (newCode === null) {
      setShownCode(null);
    } else if (!isAnySheetOpen) {
      setShownCode(newCode);
      haptics.playFeedback('success');
    }
  }, [haptics, isAnySheetOpen, newCode]);

  if (newBadge?.code !== shownCode) {
    return null;
  }
  return (
    <BadgeSheet
      code={newBadge.code}
      earnedDate={newBadge.earnedDate}
      isCelebration
      onClose={() => markCelebrated(newBadge)}
    />
  );
}
