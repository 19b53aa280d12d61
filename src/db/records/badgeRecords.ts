import type { WeekStartDay } from '../../domain/dates';
import type { WeightTarget } from '../../domain/weightTarget';
import { defineRecord } from './defineRecord';

/** Lets a badge check read only the step days that changed since the previous one. */
export const stepBadgeCheckRecord = defineRecord<{
  checkedAtMs: number;
  weekStartDay: WeekStartDay;
} | null>('stepBadgeCheck', null);

/** The target that earned the badge. It stays when the user sets a new target. */
export const reachedTargetRecord = defineRecord<WeightTarget | null>('reachedTarget', null);
