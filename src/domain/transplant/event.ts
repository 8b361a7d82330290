import { z } from 'zod';

import { addCalendarDays, type CalendarDate } from '../../lib/dates';
import { calendarDateSchema, noteSchema, recordSchema } from '../record';

export const TRANSFUSION_SAMPLE_DELAY_DAYS = 14;

export const EVENT_KINDS = [
  'transfusion',
  'infection',
  'hospitalStay',
  'travel',
  'insuranceOrContact',
  'other',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** Something that the transplant coordinator needs to know. */
export const transplantEventSchema = recordSchema.extend({
  kind: z.enum(EVENT_KINDS),
  date: calendarDateSchema,
  note: noteSchema.optional(),
  /** Absent until the patient has told the coordinator. */
  reportedOn: calendarDateSchema.optional(),
  /** Applies to a transfusion only. */
  hasSampleReminder: z.boolean().optional(),
});
export type TransplantEvent = z.infer<typeof transplantEventSchema>;

/** A trip or a planned operation is reported before it happens. */
export function allowsFutureDate(kind: EventKind): boolean {
  return kind !== 'transfusion' && kind !== 'infection';
}

export function getSampleDueDate(transfusionDate: CalendarDate): CalendarDate {
  return addCalendarDays(transfusionDate, TRANSFUSION_SAMPLE_DELAY_DAYS);
}

/** A sample sent before the due date does not count, because antibodies take that long to form. */
export function isSamplePending(event: TransplantEvent, lastSentOn: CalendarDate | undefined): boolean {
  if (event.kind !== 'transfusion' || !event.hasSampleReminder) return false;
  return lastSentOn === undefined || lastSentOn < getSampleDueDate(event.date);
}
