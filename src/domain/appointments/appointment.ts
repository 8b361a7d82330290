import { z } from 'zod';

import { DAY_MS, MINUTE_MS, type Instant } from '../../lib/dates';
import { MAX_ADDRESS_LENGTH } from '../careTeam/careContact';
import {
  createIntegerSchema,
  idSchema,
  instantSchema,
  nameSchema,
  recordSchema,
  weekdaySchema,
} from '../record';

export const APPOINTMENT_TYPES = ['doctor', 'lab', 'treatment', 'other'] as const;
export type AppointmentType = (typeof APPOINTMENT_TYPES)[number];

/** Appointments are indexed by start, so these two limits bound the reads by end and by reminder time. */
export const MAX_DURATION_MS = DAY_MS;
export const MAX_REMIND_MIN = 7 * 24 * 60;

const fieldsSchema = z.object({
  type: z.enum(APPOINTMENT_TYPES),
  title: nameSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  location: z.string().min(1).max(MAX_ADDRESS_LENGTH).optional(),
  contactId: idSchema.optional(),
  mirror: z.boolean().default(false),
  remindMin: createIntegerSchema({ min: 0, max: MAX_REMIND_MIN }).optional(),
  /** Present on each occurrence of a repeating schedule. */
  series: z.object({ id: idSchema, weekdays: z.array(weekdaySchema).min(1) }).optional(),
});

export const appointmentSchema = recordSchema
  .extend(fieldsSchema.shape)
  .refine(({ startAt, endAt }) => startAt <= endAt, 'endAt must not precede startAt');
export type Appointment = z.infer<typeof appointmentSchema>;

/** The fields that the patient enters for one appointment. */
export type AppointmentFields = Omit<z.infer<typeof fieldsSchema>, 'series'>;

/** One action's writes. Applying it twice gives the same records as applying it once. */
export const appointmentChangeSchema = z.object({
  saved: z.array(fieldsSchema.extend({ id: idSchema })),
  deletedIds: z.array(idSchema),
});
export type AppointmentChange = z.infer<typeof appointmentChangeSchema>;

export function getDurationMs({ startAt, endAt }: Pick<Appointment, 'startAt' | 'endAt'>): number {
  return Date.parse(endAt) - Date.parse(startAt);
}

export function hasEnded({ endAt }: Appointment, now: Date): boolean {
  return endAt <= now.toISOString();
}

/** Returns `undefined` for an appointment with no reminder. */
export function getReminderTime({ startAt, remindMin }: Appointment): Date | undefined {
  return remindMin === undefined ? undefined : new Date(Date.parse(startAt) - remindMin * MINUTE_MS);
}

export function addMilliseconds(instant: Instant, durationMs: number): Instant {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/** Returns the deep link path of the detail page. */
export function getAppointmentLink(appointmentId: string): string {
  return `/appointments/detail/${encodeURIComponent(appointmentId)}`;
}
