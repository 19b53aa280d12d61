import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp } from '../../utils/math';
import { GoalRing } from '../GoalRing';

/** The ring grows with the text inside it up to this scale, where it fills a small phone. */
export const MAX_RING_FONT_SCALE = 1.3;

interface Props {
  fraction: number;
  children: ReactNode;
}

export function StepRing({ fraction, children }: Props) {
  const { fontScale } = useWindowDimensions();

  return (
    <GoalRing
      fraction={fraction}
      size={196 * clamp(fontScale, 1, MAX_RING_FONT_SCALE)}
      strokeWidth={17}
      hasMilestones
    >
      {children}
    </GoalRing>
  );
}
