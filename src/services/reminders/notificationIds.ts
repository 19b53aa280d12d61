const MAX_DAYS_PER_MONTH = 31;

export const SCHEDULED_NUDGE_ID = 'nudge';
/** A separate id, because scheduling the next nudge would replace one with the same id. */
export const IMMEDIATE_NUDGE_ID = 'nudge-immediate';

export function getWeighInId(dayOfMonth: number): string {
  return `weighIn-${dayOfMonth}`;
}

/** The set is fixed, so that displayed notifications can be removed without a record of them. */
export const NOTIFICATION_IDS = [
  SCHEDULED_NUDGE_ID,
  IMMEDIATE_NUDGE_ID,
  ...Array.from({ length: MAX_DAYS_PER_MONTH }, (_, index) => getWeighInId(index + 1)),
];
