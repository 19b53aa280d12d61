import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../dates';
import type { TimeOfDay } from './reminderSettings';

export function toTimeOfDay(instant: Date | number): TimeOfDay {
  return lightFormat(instant, 'HH:mm');
}

/** When the clocks change, a skipped time moves an hour later and a repeated time is the first. */
export function toInstantMs(date: LocalDate, time: TimeOfDay): number {
  return parseISO(`${date}T${time}`).getTime();
}
