import { transplantReminderSource } from '../transplant/transplantReminderSource';
import { dialysisReminderSource } from './dialysisReminderSource';
import type { ReminderSource } from './reminderSource';
import { medicationReminderSource } from '../medications/medicationReminderSource';
import { appointmentReminderSource } from '../appointments/appointmentReminderSource';

export const REMINDER_SOURCES: readonly ReminderSource[] = [
  dialysisReminderSource,
  transplantReminderSource,
  medicationReminderSource,
  appointmentReminderSource,
];
