import type { LocalDate } from '../../domain/dates';
import { defineRecord } from './defineRecord';

interface MotivationLine {
  /** The date of the weigh-in reminder that shows the line. */
  date: LocalDate;
  text: string;
}

export const motivationLineRecord = defineRecord<MotivationLine | null>('motivationLine', null);
