import { formatTime } from '../i18n/formatDates';
import { useDependencies } from './useDependencies';

/** Returns a formatter for times of day in the phone's 12- or 24-hour format. */
export function useFormatTime(): (instant: Date | number) => string {
  const { locale } = useDependencies();
  return instant => formatTime(instant, locale.uses24HourClock());
}
