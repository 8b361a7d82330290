import type { ReminderSource } from '../reminders/reminderSource';

export const medicationReminderSource: ReminderSource = { topics: [], listReminders: () => [] };
