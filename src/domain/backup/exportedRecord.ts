import type { z } from 'zod';

import { InvalidFileError } from './exportFile';

/** Marks a record that the export computed. It is not stored, and Restore skips it. */
export const DERIVED_MARKER = { isDerived: true } as const;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isDerivedRecord(record: unknown): boolean {
  return isObject(record) && record.isDerived === true;
}

/** In the store, a medication's `onHand` is its last count. In an export, it is what is left of that count. */
export function toExportedStock(lastCount: number | undefined, pillsLeft: number | undefined): object {
  return { onHand: pillsLeft, lastCount };
}

/** Reverses `toExportedStock`. */
export function toStoredStock(medication: unknown): unknown {
  if (!isObject(medication) || typeof medication.lastCount !== 'number') return medication;
  return { ...medication, onHand: medication.lastCount };
}

/** Other tools write `null` where Renday omits an optional field. */
function omitNullFields(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(omitNullFields);
  if (!isObject(value)) return value;
  const entries = Object.entries(value).filter(([, fieldValue]) => fieldValue !== null);
  return Object.fromEntries(entries.map(([name, fieldValue]) => [name, omitNullFields(fieldValue)]));
}

/** Drops the fields that `schema` does not declare. Throws `InvalidFileError` for the first invalid field. */
export function parseExportedRecord<Parsed>(
  record: unknown,
  schema: z.ZodType<Parsed>,
  location: { collection: string; position: number },
): Parsed {
  const result = schema.safeParse(omitNullFields(record));
  if (result.success) return result.data;
  throw new InvalidFileError({
    cause: 'invalidRecord',
    ...location,
    id: isObject(record) && typeof record.id === 'string' ? record.id : undefined,
    field: result.error.issues[0]?.path.join('.') ?? '',
  });
}
