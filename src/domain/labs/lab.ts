import { z } from 'zod';

import type { Bounds } from '../../lib/measures';
import {
  calendarDateSchema,
  createDecimalSchema,
  idSchema,
  nameSchema,
  noteSchema,
  recordSchema,
  type Draft,
} from '../record';

export const MAX_UNIT_LENGTH = 30;
export const MAX_LAB_DECIMALS = 3;
export const LAB_VALUE_BOUNDS: Bounds = { min: 0, max: 100_000_000 };
export const COMPARATORS = ['<', '>'] as const;
export const SAMPLE_TIMINGS = ['pre', 'post'] as const;

const valueSchema = createDecimalSchema(LAB_VALUE_BOUNDS);
const unitSchema = z.string().max(MAX_UNIT_LENGTH);

export const labTestSchema = recordSchema
  .extend({
    name: nameSchema,
    code: nameSchema.optional(),
    /** The unit of the chart and of new results. */
    unit: unitSchema,
    low: valueSchema.optional(),
    high: valueSchema.optional(),
    /** The unit in which `low` and `high` were typed. Absent means `unit`. */
    rangeUnit: unitSchema.optional(),
    /** The catalog's range for the current modality applies instead of `low` and `high`. */
    usesDefaultRange: z.boolean().optional(),
    custom: z.boolean(),
  })
  // An export lists the default limits, which must not be stored when it is restored.
  .overwrite((test) => (test.usesDefaultRange ? { ...test, low: undefined, high: undefined } : test));

export const labResultSchema = recordSchema.extend({
  testId: idSchema,
  drawnAt: calendarDateSchema,
  /** As typed, in `unit`. */
  value: valueSchema,
  unit: unitSchema,
  comparator: z.enum(COMPARATORS).optional(),
  /** Before or after a hemodialysis session. */
  timing: z.enum(SAMPLE_TIMINGS).optional(),
  note: noteSchema.optional(),
});

/** A stored test, or a catalog test that has no record yet. */
export type LabTest = Draft<z.infer<typeof labTestSchema>> & { id: string };
export type LabResult = z.infer<typeof labResultSchema>;
export type Comparator = (typeof COMPARATORS)[number];
export type LabValue = Pick<LabResult, 'value' | 'unit' | 'comparator'>;

/** A sample taken after hemodialysis runs far lower, so it is compared only with another such sample. */
export function isPostDialysis({ timing }: Pick<LabResult, 'timing'>): boolean {
  return timing === 'post';
}

/** Both limits are inclusive. A missing limit is unbounded. */
export interface LabRange {
  low?: number;
  high?: number;
}
