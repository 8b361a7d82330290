import type { ReminderSource } from '../reminders/reminderSource';

export const transplantReminderSource: ReminderSource = { topics: [], listReminders: () => [] };
