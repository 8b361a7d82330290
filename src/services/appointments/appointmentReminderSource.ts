import type { ReminderSource } from '../reminders/reminderSource';

export const appointmentReminderSource: ReminderSource = { topics: [], listReminders: () => [] };
