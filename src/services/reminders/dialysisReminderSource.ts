import type { ReminderSource } from './reminderSource';

export const dialysisReminderSource: ReminderSource = { topics: [], listReminders: () => [] };
