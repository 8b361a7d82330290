import { z } from 'zod';

import { roundToDecimals } from '../../lib/formatNumbers';
import type { Bounds } from '../../lib/measures';
import { calendarDateSchema, createDecimalSchema, noteSchema, recordSchema } from '../record';

export const PRA_TYPES = ['cPRA', 'PRA', 'cRF', 'vPRA'] as const;
export const DEFAULT_PRA_TYPE = 'cPRA';
export const PRA_PERCENT_BOUNDS: Bounds = { min: 0, max: 100 };
export const PRA_DECIMAL_COUNT = 2;

/** From this percent, "1 donor in N" shows a difference that "N of 100" hides. */
const ONE_IN_N_MIN_PERCENT = 95;

export const praEntrySchema = recordSchema.extend({
  date: calendarDateSchema,
  percent: createDecimalSchema(PRA_PERCENT_BOUNDS).refine(
    (percent) => roundToDecimals(percent, PRA_DECIMAL_COUNT) === percent,
    `percent must have at most ${PRA_DECIMAL_COUNT} decimals`,
  ),
  type: z.enum(PRA_TYPES),
  note: noteSchema.optional(),
});

export type PraEntry = z.infer<typeof praEntrySchema>;

export interface PraSummary {
  latest: PraEntry;
  /** The most recent of the highest results. */
  peak: PraEntry;
}

/** `entries` is ordered newest first. Returns `undefined` when it is empty. */
export function summarizePra(entries: readonly PraEntry[]): PraSummary | undefined {
  const [latest] = entries;
  if (!latest) return undefined;
  return { latest, peak: entries.reduce((peak, entry) => (entry.percent > peak.percent ? entry : peak)) };
}

export type PraMeaning =
  | { kind: 'almostNone' | 'almostAll' }
  /** `donorCount` of 100 donors are ruled out. */
  | { kind: 'outOfHundred'; donorCount: number }
  /** One donor in `donorCount` is left. */
  | { kind: 'oneIn'; donorCount: number };

export function getPraMeaning(percent: number): PraMeaning {
  if (percent < 1) return { kind: 'almostNone' };
  if (percent < ONE_IN_N_MIN_PERCENT) return { kind: 'outOfHundred', donorCount: Math.round(percent) };
  if (percent === 100) return { kind: 'almostAll' };
  return { kind: 'oneIn', donorCount: Number((100 / (100 - percent)).toPrecision(2)) };
}
