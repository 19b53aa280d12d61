import { isBelowStepGoal, sumValues } from '../../domain/history';
import { getKcalTargetOn } from '../../domain/kcalTargets';
import { getStrideCm, type Profile } from '../../domain/profile';
import { calculateDistanceKm } from '../../domain/steps';
import { i18n } from '../../i18n';
import { formatDistance, formatKcal, formatNumber } from '../../i18n/formatNumbers';
import { joinDetails } from '../../i18n/joinDetails';
import type { PeriodHistory } from '../../services/history/getPeriodHistory';

/** Returns the line below a period's total, such as "31.9 km · goal met on 4 days". */
export function describePeriod(history: PeriodHistory, profile: Profile): string {
  const lastDay = history.days.at(-1);
  if (lastDay === undefined) {
    return i18n.t('history.nothingRecorded');
  }
  switch (history.metric) {
    case 'steps':
      return describeSteps(history, profile);
    case 'eaten':
      return describeEatenKcal(history, getKcalTargetOn(profile, lastDay.date));
    case 'burned':
      return joinDetails([
        i18n.t('history.burnedSources'),
        history.days.some(day => day.isEstimated) ? i18n.t('history.estimated') : null,
      ]);
  }
}

function describeSteps({ period, days, dailyGoal }: PeriodHistory, profile: Profile): string {
  const stepCount = sumValues(days);
  const distanceKm = calculateDistanceKm(stepCount, getStrideCm(profile));
  const distance = formatDistance(distanceKm, profile.distanceUnit);
  if (period === 'day' && dailyGoal !== null) {
    const percent = formatProgressPercent(stepCount, dailyGoal);
    return joinDetails([distance, i18n.t('history.goalPercent', { percent })]);
  }
  const count = days.filter(day => !isBelowStepGoal(day)).length;
  return joinDetails([distance, count > 0 ? i18n.t('history.goalDays', { count }) : null]);
}

function describeEatenKcal({ period, days }: PeriodHistory, kcalTarget: number): string {
  const target = formatKcal(kcalTarget);
  if (period === 'day') {
    const percent = formatProgressPercent(sumValues(days), kcalTarget);
    return i18n.t('history.targetPercent', { percent, target });
  }
  return joinDetails([
    i18n.t('history.loggedDays', { count: days.length }),
    i18n.t('history.dailyTarget', { target }),
  ]);
}

/** Rounds down, so that only a goal that is met shows 100. */
function formatProgressPercent(value: number, goal: number): string {
  return formatNumber(Math.floor((value * 100) / goal));
}
