import { z } from 'zod';

import { calculateSum, groupBy } from '../../lib/collections';
import { toCalendarDate, type CalendarDate } from '../../lib/dates';
import { roundToDecimals } from '../../lib/formatNumbers';
import type { Bounds, Measure } from '../../lib/measures';
import { createIntegerSchema, instantSchema, recordSchema } from '../record';

export const FLUID_ENTRY_BOUNDS_ML: Bounds = { min: 1, max: 3000 };
export const UNUSUAL_FLUID_ENTRY_ML = 1000;

export const fluidEntrySchema = recordSchema.extend({
  at: instantSchema,
  ml: createIntegerSchema(FLUID_ENTRY_BOUNDS_ML),
  source: z.enum(['app', 'watch', 'widget']),
});

export type FluidEntry = z.infer<typeof fluidEntrySchema>;

export interface FluidTotal {
  date: CalendarDate;
  totalMl: number;
  /** The limit in force on `date`, or `undefined` for no limit. */
  limitMl: number | undefined;
}

export type FluidStatus = 'noLimit' | 'underLimit' | 'atLimit' | 'overLimit';

export function getFluidStatus({ totalMl, limitMl }: Omit<FluidTotal, 'date'>): FluidStatus {
  if (limitMl === undefined) return 'noLimit';
  if (totalMl === limitMl) return 'atLimit';
  return totalMl < limitMl ? 'underLimit' : 'overLimit';
}

export function isLimitReached(total: Omit<FluidTotal, 'date'>): boolean {
  return total.limitMl !== undefined && total.totalMl >= total.limitMl;
}

/**
 * Adds the amounts as `drinkMeasure` displays them. Each 8 fl oz is stored as 237 mL, so the stored values
 * of four would exceed a limit of 32 fl oz (946 mL).
 */
export function sumFluidMl(entries: readonly FluidEntry[], drinkMeasure: Measure): number {
  const { toDisplay, toStored, displayDecimals } = drinkMeasure;
  return toStored(calculateSum(entries.map(({ ml }) => roundToDecimals(toDisplay(ml), displayDecimals))));
}

export function groupFluidByDate(entries: readonly FluidEntry[]): Map<CalendarDate, FluidEntry[]> {
  return groupBy(entries, (entry) => toCalendarDate(entry.at));
}

/** Returns the one-tap amounts in mL: 50, 100 and 250 mL, or 2, 4 and 8 fl oz. */
export function listQuickAmountsMl(drinkMeasure: Measure): number[] {
  return (drinkMeasure.unit === 'flOz' ? [2, 4, 8] : [50, 100, 250]).map(drinkMeasure.toStored);
}
