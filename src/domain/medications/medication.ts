import { z } from 'zod';

import { toCalendarDate, toClockTime, type CalendarDate, type ClockTime } from '../../lib/dates';
import type { Bounds } from '../../lib/measures';
import {
  calendarDateSchema,
  clockTimeSchema,
  createDecimalSchema,
  createIntegerSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  recordSchema,
  weekdaySchema,
} from '../record';

export const STRENGTH_BOUNDS: Bounds = { min: 0.001, max: 1_000_000 };
export const STRENGTH_DECIMALS = 3;
export const PER_DOSE_BOUNDS: Bounds = { min: 0.25, max: 100 };
export const STOCK_BOUNDS: Bounds = { min: 0, max: 9999 };
export const INTERVAL_WEEKS_BOUNDS: Bounds = { min: 2, max: 26 };

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
export const DOSAGE_FORMS = ['tablet', 'capsule', 'injection', 'other'] as const;
export type DosageForm = (typeof DOSAGE_FORMS)[number];

/** `YYYY-MM-DDTHH:mm` on the local clock, so that travel does not move it. String order equals time order. */
type LocalDateTime = string;

export function joinDateAndTime(date: CalendarDate, time: ClockTime): LocalDateTime {
  return `${date}T${time}`;
}

export function toLocalDateTime(time: Date): LocalDateTime {
  return joinDateAndTime(toCalendarDate(time), toClockTime(time));
}

export const strengthSchema = z.object({
  dose: createDecimalSchema(STRENGTH_BOUNDS).optional(),
  unit: nameSchema.optional(),
});

const scheduleSchema = z.object({
  /** Empty for a medication that is taken as needed. */
  times: z.array(clockTimeSchema),
  days: z.array(weekdaySchema),
  /** Limits `days` to every nth week, counted from `firstDate`. */
  interval: z
    .object({ weeks: createIntegerSchema(INTERVAL_WEEKS_BOUNDS), firstDate: calendarDateSchema })
    .optional(),
});

/** The fields that an edit must not change for past doses. */
export const regimenSchema = z.object({
  ...strengthSchema.shape,
  ...scheduleSchema.shape,
  perDose: createDecimalSchema(PER_DOSE_BOUNDS),
  active: z.boolean(),
});

export const regimenVersionSchema = regimenSchema.extend({
  /** The version governs the doses after this minute, until the next version applies. */
  appliesAfter: z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/),
});

/** The top-level regimen fields are the latest version. */
export const medicationSchema = recordSchema.extend({
  name: nameSchema,
  form: z.enum(DOSAGE_FORMS).default('tablet'),
  note: noteSchema.optional(),
  ...regimenVersionSchema.shape,
  /** Oldest first. Older versions are `archivedRegimen` records. */
  earlierVersions: z.array(regimenVersionSchema).default([]),
  /** Distinguishes stopped from paused while `active` is false. */
  isStopped: z.boolean().optional(),
  /** The count at `countedAt`, not the current stock. Both are absent when pills are not counted. */
  onHand: createDecimalSchema(STOCK_BOUNDS).optional(),
  countedAt: instantSchema.optional(),
  refillAt: createDecimalSchema(STOCK_BOUNDS).optional(),
});

export const archivedRegimenSchema = recordSchema.extend({ medId: idSchema, ...regimenVersionSchema.shape });

export type Strength = z.infer<typeof strengthSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type Regimen = z.infer<typeof regimenSchema>;
export type RegimenVersion = z.infer<typeof regimenVersionSchema>;
export type Medication = z.infer<typeof medicationSchema>;

export const MEDICATION_STATES = ['active', 'paused', 'stopped'] as const;
export type MedicationState = (typeof MEDICATION_STATES)[number];

export function getMedicationState({ active, isStopped }: Medication): MedicationState {
  if (active) return 'active';
  return isStopped ? 'stopped' : 'paused';
}

export function isAsNeeded({ times }: Schedule): boolean {
  return times.length === 0;
}
