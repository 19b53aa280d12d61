import { type LocalDate, shiftDate } from './dates';
import type { PastKcalTarget, Profile } from './profile';

export function getKcalTargetOn(profile: Profile, date: LocalDate): number {
  return profile.pastKcalTargets.find(({ endDate }) => date <= endDate)?.kcal ?? profile.kcalTarget;
}

/** Returns the `pastKcalTargets` that keep the dates before `today` on their target. */
export function freezePastKcalTargets(profile: Profile, today: LocalDate): PastKcalTarget[] {
  const yesterday = shiftDate(today, -1);
  return [
    ...profile.pastKcalTargets.filter(({ endDate }) => endDate < yesterday),
    { endDate: yesterday, kcal: getKcalTargetOn(profile, yesterday) },
  ];
}
