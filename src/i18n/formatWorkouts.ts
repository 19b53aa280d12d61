import { convertFromKm, type DistanceUnit } from '../domain/units';
import { MINUTES_PER_HOUR, type Workout } from '../domain/workouts';
import { formatNumber } from './formatNumbers';
import { i18n } from '.';

const SECONDS_PER_MINUTE = 60;

export function formatMinutes(durationMin: number): string {
  return i18n.t('activity.minutes', { minuteCount: formatNumber(durationMin) });
}

/** "Pace 6:09 per km", or "Speed 21.0 km/h" for a ride. Null without a distance or duration. */
export function formatPace(
  { type, durationMin, distanceKm }: Pick<Workout, 'type' | 'durationMin' | 'distanceKm'>,
  unit: DistanceUnit,
): string | null {
  if (distanceKm === null || durationMin === 0) {
    return null;
  }
  const minutesPerUnit = durationMin / convertFromKm(distanceKm, unit);
  if (type === 'cycle') {
    const value = formatNumber(MINUTES_PER_HOUR / minutesPerUnit, 1);
    return i18n.t(`activity.form.speed.${unit}`, { value });
  }
  const secondsPerUnit = Math.round(minutesPerUnit * SECONDS_PER_MINUTE);
  return i18n.t('activity.form.pace', {
    minutes: Math.floor(secondsPerUnit / SECONDS_PER_MINUTE),
    seconds: String(secondsPerUnit % SECONDS_PER_MINUTE).padStart(2, '0'),
    unit: i18n.t(`units.${unit}`),
  });
}
