import type { Modality } from '../../profile/profile';

/** In display order. `custom` holds the patient's own tests. */
export const LAB_CATEGORIES = [
  'electrolytes',
  'kidney',
  'bone',
  'blood',
  'general',
  'transplant',
  'custom',
] as const;
export type LabCategory = (typeof LAB_CATEGORIES)[number];

/** Both limits are inclusive. A missing limit is unbounded. */
type Limits = readonly [low: number | undefined, high?: number];

export interface CatalogUnit {
  /** Empty for a ratio. */
  unit: string;
  /** The LOINC code of the test in this unit. */
  code?: string;
  /** A value in this unit is `conventionalValue * factor + offset`. The defaults are 1 and 0. */
  factor?: number;
  offset?: number;
  /** The precision that laboratories report. */
  decimals: number;
  /** The values that a form accepts. */
  bounds: readonly [min: number, max: number];
  /** The range for the general population. */
  general?: Limits;
  /** Replaces `general` for a patient on dialysis. */
  target?: Limits;
}

export interface CatalogTest<Id extends string = string> {
  id: Id;
  category: LabCategory;
  /** The modalities for which the test is offered. Absent means all. */
  modalities?: readonly Modality[];
  /** The general range misleads on dialysis and there is no target. */
  isUnflaggedOnDialysis?: boolean;
  /** The target holds only for the in-center schedule. */
  assumesThreeSessionsPerWeek?: boolean;
  /** The conventional unit, then the SI unit where it differs, then any others. */
  units: readonly [CatalogUnit, ...CatalogUnit[]];
}
