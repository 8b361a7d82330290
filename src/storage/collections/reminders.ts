import { dialysisScheduleSchema } from '../../domain/reminders/dialysisSchedule';
import { defineCollection } from './defineCollection';

export const remindersCollections = {
  dialysisReminderSchedule: defineCollection(dialysisScheduleSchema),
};
