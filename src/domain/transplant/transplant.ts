import type { z } from 'zod';

import { idSchema, nameSchema, noteSchema, recordSchema } from '../record';

export const TRANSPLANT_ID = 'transplant';

/** The single record of the patient's center and coordinator. The status is derived from the listing changes. */
export const transplantSchema = recordSchema.extend({
  coordinatorId: idSchema.optional(),
  centerName: nameSchema.optional(),
  /** The on-call number, as typed. */
  centerPhone: nameSchema.optional(),
  centerAddress: noteSchema.optional(),
});

export type Transplant = z.infer<typeof transplantSchema>;
