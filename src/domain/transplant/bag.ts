import { z } from 'zod';

import { nameSchema, recordSchema } from '../record';

export const bagItemSchema = recordSchema.extend({
  title: nameSchema,
  isPacked: z.boolean(),
  order: z.int(),
});

export type BagItem = z.infer<typeof bagItemSchema>;

/** In display order. The ids are stored, so they never change. */
export const STARTER_BAG_ITEM_IDS = [
  'documents',
  'medications',
  'charger',
  'clothes',
  'toiletries',
  'contacts',
] as const;
