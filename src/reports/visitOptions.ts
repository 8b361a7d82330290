import type { DateRange } from '../lib/dates';

/** In the order of the toggles. */
export const VISIT_SECTIONS = [
  'dialysis',
  'fluid',
  'vitals',
  'symptoms',
  'labs',
  'medications',
  'transplant',
  'appointments',
] as const;
export type VisitSection = (typeof VISIT_SECTIONS)[number];

export interface VisitOptions {
  range: DateRange;
  sections: readonly VisitSection[];
}
