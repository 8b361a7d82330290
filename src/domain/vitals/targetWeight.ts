import type { z } from 'zod';

import { WEIGHT_BOUNDS_KG } from '../profile/profile';
import { calendarDateSchema, createDecimalSchema, recordSchema } from '../record';

/** A target (dry) weight, in force from `startsOn` until the next one starts. */
export const targetWeightSchema = recordSchema.extend({
  startsOn: calendarDateSchema,
  weightKg: createDecimalSchema(WEIGHT_BOUNDS_KG),
});

export type TargetWeight = z.infer<typeof targetWeightSchema>;
