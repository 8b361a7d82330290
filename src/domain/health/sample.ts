import { z } from 'zod';

import type { FluidEntry } from '../fluid/fluid';
import { instantSchema } from '../record';
import { hasBloodPressure, type VitalReading } from '../vitals/reading';

export const HEALTH_TYPES = ['bloodPressure', 'pulse', 'weight', 'temperature', 'water'] as const;
/** Pulse would add a watch's continuous heart rate, and water would inflate the fluid total. */
export const READABLE_TYPES = ['bloodPressure', 'weight'] as const;

export type HealthType = (typeof HEALTH_TYPES)[number];
export type ReadableType = (typeof READABLE_TYPES)[number];

/** One switch on the settings page, and the platform permission that it needs. */
export type HealthAccess =
  { direction: 'write'; type: HealthType } | { direction: 'read'; type: ReadableType };

/** One measurement in Renday's stored units: mmHg, beats per minute, kg, °C or mL. */
export const healthSampleSchema = z.union([
  z.object({
    type: z.literal('bloodPressure'),
    at: instantSchema,
    systolic: z.number(),
    diastolic: z.number(),
  }),
  z.object({ type: z.enum(HEALTH_TYPES).exclude(['bloodPressure']), at: instantSchema, value: z.number() }),
]);

export type HealthSample = z.infer<typeof healthSampleSchema>;

const READING_FIELDS = { pulse: 'pulse', weight: 'weightKg', temperature: 'tempC' } as const;

/** Returns `undefined` when `record` has no value of `type`. */
export function findSample(record: VitalReading | FluidEntry, type: HealthType): HealthSample | undefined {
  if ('ml' in record) return type === 'water' ? { type, at: record.at, value: record.ml } : undefined;
  if (type === 'water') return undefined;

  const at = record.takenAt;
  if (type === 'bloodPressure') {
    return hasBloodPressure(record)
      ? { type, at, systolic: record.systolic, diastolic: record.diastolic }
      : undefined;
  }
  const value = record[READING_FIELDS[type]];
  return value === undefined ? undefined : { type, at, value };
}
