import type { z } from 'zod';

import type { CalendarDate } from '../../lib/dates';
import { calendarDateSchema, createIntegerSchema, recordSchema } from '../record';
import { FLUID_LIMIT_BOUNDS_ML } from './profile';

/** The limit that the profile held until it was changed on `changedOn`. The id is `changedOn`. */
export const pastFluidLimitSchema = recordSchema.extend({
  changedOn: calendarDateSchema,
  fluidLimitMl: createIntegerSchema(FLUID_LIMIT_BOUNDS_ML).optional(),
});

export type PastFluidLimit = z.infer<typeof pastFluidLimitSchema>;

/** Returns the limit in force on `date`, or `undefined` for no limit. `pastLimits` is ordered oldest first. */
export function resolveFluidLimit(
  date: CalendarDate,
  pastLimits: readonly PastFluidLimit[],
  currentLimitMl: number | undefined,
): number | undefined {
  const pastLimit = pastLimits.find(({ changedOn }) => changedOn > date);
  const limitMl = pastLimit ? pastLimit.fluidLimitMl : currentLimitMl;
  return limitMl === 0 ? undefined : limitMl;
}
