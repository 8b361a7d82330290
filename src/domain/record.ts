import { z } from 'zod';

import type { Bounds } from '../lib/measures';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;

const UTC_INSTANT_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

/** Ids are part of storage keys and deep links, so they cannot contain a slash. */
export const idSchema = z.string().regex(/^[\w.:@-]{1,200}$/);
/** Normalizes to UTC with milliseconds, so that instants compare as strings. */
export const instantSchema = z.iso.datetime({ offset: true }).overwrite(toUtcInstant);
export const calendarDateSchema = z.iso.date();
export const clockTimeSchema = z.iso.time({ precision: -1 });
export const weekdaySchema = z.int().min(0).max(6);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

function toUtcInstant(text: string): string {
  if (text.length === UTC_INSTANT_LENGTH && text.endsWith('Z')) return text;
  const time = new Date(text);
  return Number.isNaN(time.getTime()) ? text : time.toISOString();
}

export function createIntegerSchema({ min, max }: Bounds): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

export function createDecimalSchema({ min, max }: Bounds): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** The fields of every stored record. Each collection's schema extends this one. */
export const recordSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable().default(null),
});

export type StoredRecord = z.infer<typeof recordSchema>;

/** A record without the fields that the store assigns. A draft with no `id` creates a record. */
export type Draft<Record extends StoredRecord> = Record extends unknown
  ? Omit<Record, keyof StoredRecord> & { id?: string }
  : never;
