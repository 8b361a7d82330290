import { z } from 'zod';

import {
  CELSIUS,
  FAHRENHEIT,
  FLUID_OUNCES,
  KILOGRAMS,
  MILLILITERS,
  POUNDS,
  type Bounds,
  type Measure,
} from '../../lib/measures';
import { createIntegerSchema, instantSchema, nameSchema, noteSchema, recordSchema } from '../record';

export const PROFILE_ID = 'profile';

export const DIALYSIS_KINDS = ['pdManual', 'pdCycler', 'homeHd', 'clinicHd'] as const;
export type DialysisKind = (typeof DIALYSIS_KINDS)[number];

/** `none` is a patient who is not on dialysis now. */
export const MODALITIES = [...DIALYSIS_KINDS, 'none'] as const;
export type Modality = (typeof MODALITIES)[number];

export const BLOOD_TYPES = ['O+', 'O-', 'A+', 'A-', 'B+', 'B-', 'AB+', 'AB-'] as const;

export const FLUID_LIMIT_BOUNDS_ML: Bounds = { min: 0, max: 5000 };
export const WEIGHT_BOUNDS_KG: Bounds = { min: 20, max: 300 };

export const profileSchema = recordSchema.extend({
  displayName: nameSchema,
  modality: z.enum(MODALITIES),
  /** Absent or 0 means no limit. */
  fluidLimitMl: createIntegerSchema(FLUID_LIMIT_BOUNDS_ML).optional(),
  units: z.enum(['metric', 'imperial']),
  /** Shows drinks in mL although `units` is `imperial`. */
  keepDrinksInMl: z.boolean().optional(),
  bloodType: z.enum(BLOOD_TYPES).optional(),
  allergies: noteSchema.optional(),
  disclaimerAcceptedAt: instantSchema,
  createdAt: instantSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export interface Measures {
  drink: Measure;
  weight: Measure;
  temperature: Measure;
}

const METRIC: Measures = { drink: MILLILITERS, weight: KILOGRAMS, temperature: CELSIUS };
const IMPERIAL: Measures = { drink: FLUID_OUNCES, weight: POUNDS, temperature: FAHRENHEIT };
const IMPERIAL_WITH_ML: Measures = { ...IMPERIAL, drink: MILLILITERS };

export function selectMeasures(preferences?: Pick<Profile, 'units' | 'keepDrinksInMl'>): Measures {
  if (preferences?.units !== 'imperial') return METRIC;
  return preferences.keepDrinksInMl ? IMPERIAL_WITH_ML : IMPERIAL;
}
