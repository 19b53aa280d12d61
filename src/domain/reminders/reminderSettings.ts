/** A wall-clock time as `HH:mm`. String order is time order. */
export type TimeOfDay = string;

export interface ReminderSettings {
  isNudgeEnabled: boolean;
  /** One of `INACTIVITY_MIN_OPTIONS`. */
  inactivityMin: number;
  /** Quiet hours can cross midnight. Equal times mean that there are none. */
  quietStart: TimeOfDay;
  quietEnd: TimeOfDay;
  /** The weekdays with nudges, numbered like `Date.getDay`. */
  days: number[];
  /** Null while the weigh-in reminder is off. */
  weighInTime: TimeOfDay | null;
}

export const INACTIVITY_MIN_OPTIONS = [30, 60, 90, 120, 180];

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isNudgeEnabled: true,
  inactivityMin: 60,
  quietStart: '21:00',
  quietEnd: '08:00',
  days: [0, 1, 2, 3, 4, 5, 6],
  weighInTime: null,
};
