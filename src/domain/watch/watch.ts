import { z } from 'zod';

import type { Measure } from '../../lib/measures';
import { fluidEntrySchema } from '../fluid/fluid';
import { idSchema, instantSchema } from '../record';

/** A drink or its Undo. An Undo repeats the drink's fields, because it can arrive first. */
export const watchMessageSchema = z.object({
  entryId: idSchema,
  at: instantSchema,
  ml: fluidEntrySchema.shape.ml,
  isUndo: z.boolean(),
});

export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** Everything that the watch shows. `targets/watch/PhoneContext.swift` decodes it. */
export interface WatchContext {
  totalMl: number;
  /** 0 means no limit. */
  limitMl: number;
  /** `totalMl` covers this interval, in milliseconds since the epoch. */
  dayStartMs: number;
  dayEndMs: number;
  isPaused: boolean;
  unitLabel: string;
  unitsPerMl: number;
  unitDecimals: number;
  quickAmountsMl: number[];
  complicationAmountMl: number;
  /** The messages that `totalMl` includes. The watch removes them from its outbox. */
  acknowledgedIds: string[];
}

/** Returns the amounts that Settings offers. `selectedMl` stays among them after a change of units. */
export function listComplicationAmountsMl(drinkMeasure: Measure, selectedMl: number): number[] {
  const amounts = drinkMeasure.unit === 'flOz' ? [2, 4, 6, 8, 12] : [30, 50, 100, 150, 200, 250];
  return [...new Set([...amounts.map(drinkMeasure.toStored), selectedMl])].sort(
    (left, right) => left - right,
  );
}
