import { DEFAULT_REMINDER_SETTINGS } from '../../domain/reminders/reminderSettings';
import { defineRecord } from './defineRecord';

export const reminderSettingsRecord = defineRecord('reminderSettings', DEFAULT_REMINDER_SETTINGS);
