export const system = {
  reminderChannel: 'Reminders',
} as const;
