import { z } from 'zod';

import type { Bounds } from '../../lib/measures';
import { WEIGHT_BOUNDS_KG } from '../profile/profile';
import {
  createDecimalSchema,
  createIntegerSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  recordSchema,
  type Draft,
} from '../record';

export const VITAL_BOUNDS = {
  systolic: { min: 50, max: 300 },
  diastolic: { min: 30, max: 200 },
  pulse: { min: 20, max: 250 },
  weightKg: WEIGHT_BOUNDS_KG,
  tempC: { min: 30, max: 45 },
} satisfies Record<string, Bounds>;

export const SEVERITIES = [1, 2, 3] as const;

export const symptomSchema = z.object({
  /** A value of `STANDARD_SYMPTOMS`, or the patient's own words. */
  name: nameSchema,
  severity: z.literal(SEVERITIES),
});

export const vitalReadingSchema = recordSchema
  .extend({
    takenAt: instantSchema,
    systolic: createIntegerSchema(VITAL_BOUNDS.systolic).optional(),
    diastolic: createIntegerSchema(VITAL_BOUNDS.diastolic).optional(),
    pulse: createIntegerSchema(VITAL_BOUNDS.pulse).optional(),
    weightKg: createDecimalSchema(VITAL_BOUNDS.weightKg).optional(),
    tempC: createDecimalSchema(VITAL_BOUNDS.tempC).optional(),
    symptoms: z.array(symptomSchema),
    notes: noteSchema.optional(),
    /** Present on a reading that was imported from the health platform. */
    source: z.literal('health').optional(),
  })
  .refine(isBloodPressureValid, {
    path: ['systolic'],
    message: 'systolic and diastolic must both be absent, or systolic must be greater than diastolic',
  });

export type VitalReading = z.infer<typeof vitalReadingSchema>;
export type ReadingDraft = Draft<VitalReading>;
export type Symptom = z.infer<typeof symptomSchema>;
export type Severity = Symptom['severity'];
export type VitalName = keyof typeof VITAL_BOUNDS;

export interface BloodPressure {
  systolic: number;
  diastolic: number;
}

function isBloodPressureValid({ systolic, diastolic }: Partial<BloodPressure>): boolean {
  if (systolic === undefined || diastolic === undefined) return systolic === diastolic;
  return systolic > diastolic;
}

export function hasBloodPressure<Reading extends Partial<BloodPressure>>(
  reading: Reading,
): reading is Reading & BloodPressure {
  return reading.systolic !== undefined && reading.diastolic !== undefined;
}

/** A note alone is not a reading. */
export function isReadingEmpty({ systolic, pulse, weightKg, tempC, symptoms }: ReadingDraft): boolean {
  return (systolic ?? pulse ?? weightKg ?? tempC) === undefined && symptoms.length === 0;
}
