import { motivationLineRecord } from '../../db/records/motivationLineRecord';
import { listStepDays } from '../../db/stepDays';
import { getDayRange, toLocalDate } from '../../domain/dates';
import { i18n } from '../../i18n';
import { formatNumber } from '../../i18n/formatNumbers';
import type { Dependencies } from '../../platform/dependencies';
import type { LocalNotification } from '../../platform/notifier';
import { getProfile } from '../profile';
import { getWeighInId } from './notificationIds';

/** An exact count would reschedule the nudge on every step. */
const REMAINING_STEP_PRECISION = 100;
const MAX_SHORT_WALK_STEP_COUNT = 2000;

/** The user can walk while iOS suspends the app, so the text never claims that they were idle. */
export async function createNudge(
  dependencies: Dependencies,
  { id, dueAtMs }: Pick<LocalNotification, 'id' | 'dueAtMs'>,
): Promise<LocalNotification> {
  const [{ stepGoal }, [stepDay]] = await Promise.all([
    getProfile(dependencies),
    listStepDays(dependencies.database, getDayRange(toLocalDate(dueAtMs))),
  ]);
  const body = formatNudgeBody(stepDay?.stepCount ?? 0, stepGoal);
  return { id, dueAtMs, title: i18n.t('reminders.nudge.title'), body, target: 'today' };
}

function formatNudgeBody(stepCount: number, stepGoal: number): string {
  if (stepCount === 0) {
    return i18n.t('reminders.nudge.withoutCount', { stepGoal: formatNumber(stepGoal) });
  }
  if (stepCount >= stepGoal) {
    return i18n.t('reminders.nudge.goalReached');
  }
  const remainingCount =
    Math.ceil((stepGoal - stepCount) / REMAINING_STEP_PRECISION) * REMAINING_STEP_PRECISION;
  const distance = remainingCount <= MAX_SHORT_WALK_STEP_COUNT ? 'nearGoal' : 'farFromGoal';
  return i18n.t(`reminders.nudge.${distance}`, { stepCount: formatNumber(remainingCount) });
}

export async function createWeighInReminders(
  { storage }: Dependencies,
  dueTimesMs: number[],
): Promise<LocalNotification[]> {
  const fetchedLine = await motivationLineRecord.read(storage);
  const stockLines = i18n.t('reminders.weighIn.stockLines', { returnObjects: true });
  const title = i18n.t('reminders.weighIn.title');

  return dueTimesMs.map(dueAtMs => {
    const dayOfMonth = new Date(dueAtMs).getDate();
    const stockLine = stockLines[dayOfMonth % stockLines.length] ?? stockLines[0];
    const body = fetchedLine?.date === toLocalDate(dueAtMs) ? fetchedLine.text : stockLine;
    return { id: getWeighInId(dayOfMonth), dueAtMs, title, body, target: 'logWeight' };
  });
}
