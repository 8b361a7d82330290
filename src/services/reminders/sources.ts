import { appointmentReminderSource } from '../appointments/appointmentReminderSource';
import { medicationReminderSource } from '../medications/medicationReminderSource';
import { transplantReminderSource } from '../transplant/transplantReminderSource';
import { dialysisReminderSource } from './dialysisReminderSource';
import type { ReminderSource } from './reminderSource';

export const REMINDER_SOURCES: readonly ReminderSource[] = [
  dialysisReminderSource,
  transplantReminderSource,
  medicationReminderSource,
  appointmentReminderSource,
];
