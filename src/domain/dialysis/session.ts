import { z } from 'zod';

import { addCalendarDays, HOUR_MS, toCalendarDate, toLocalDate, type Instant } from '../../lib/dates';
import type { Bounds } from '../../lib/measures';
import { DIALYSIS_KINDS, WEIGHT_BOUNDS_KG, type DialysisKind } from '../profile/profile';
import {
  createDecimalSchema,
  createIntegerSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  recordSchema,
  type Draft,
} from '../record';

const HEMODIALYSIS_KINDS: readonly DialysisKind[] = ['homeHd', 'clinicHd'];
export const EFFLUENT_APPEARANCES = ['clear', 'cloudy', 'bloody', 'other'] as const;

/** The values that the form offers. `solution` and `accessSite` can also hold the patient's own text. */
export const SOLUTION_PRESETS = ['1.5%', '2.5%', '4.25%', '7.5%', 'other'] as const;
export const ACCESS_SITE_PRESETS = ['fistula', 'graft', 'catheter', 'other'] as const;

export const SESSION_BOUNDS = {
  fillMl: { min: 0, max: 5000 },
  drainMl: { min: 0, max: 6000 },
  totalVolumeMl: { min: 500, max: 30_000 },
  cycles: { min: 0, max: 30 },
  cyclerDurationMin: { min: 1, max: 1440 },
  cyclerUfMl: { min: -3000, max: 6000 },
  hemodialysisDurationMin: { min: 1, max: 720 },
  hemodialysisUfMl: { min: 0, max: 8000 },
} satisfies Record<string, Bounds>;

/** Spans every kind, from a full bag with no drain to the largest hemodialysis UF. */
const STORED_UF_BOUNDS_ML: Bounds = {
  min: -SESSION_BOUNDS.fillMl.max,
  max: SESSION_BOUNDS.hemodialysisUfMl.max,
};

export const dialysisSessionSchema = recordSchema.extend({
  kind: z.enum(DIALYSIS_KINDS),
  startAt: instantSchema,
  durationMin: createIntegerSchema(SESSION_BOUNDS.cyclerDurationMin).optional(),
  /** `solution` and `fillMl` describe the bag that was drained, not the one that replaced it. */
  solution: nameSchema.optional(),
  fillMl: createIntegerSchema(SESSION_BOUNDS.fillMl).optional(),
  drainMl: createIntegerSchema(SESSION_BOUNDS.drainMl).optional(),
  totalVolumeMl: createIntegerSchema(SESSION_BOUNDS.totalVolumeMl).optional(),
  cycles: createIntegerSchema(SESSION_BOUNDS.cycles).optional(),
  initialDrainMl: createIntegerSchema(SESSION_BOUNDS.drainMl).optional(),
  preWeightKg: createDecimalSchema(WEIGHT_BOUNDS_KG).optional(),
  postWeightKg: createDecimalSchema(WEIGHT_BOUNDS_KG).optional(),
  ufMl: createIntegerSchema(STORED_UF_BOUNDS_ML).optional(),
  accessSite: nameSchema.optional(),
  effluent: z.enum(EFFLUENT_APPEARANCES).optional(),
  notes: noteSchema.optional(),
  /** A hemodialysis session that was saved with "Finish later". */
  isUnfinished: z.boolean().optional(),
});

export type DialysisSession = z.infer<typeof dialysisSessionSchema>;
export type SessionDraft = Draft<DialysisSession>;
export type Effluent = (typeof EFFLUENT_APPEARANCES)[number];

const OPEN_SESSION_MAX_AGE_MS = 36 * HOUR_MS;
const CYCLER_EVENING_START_HOUR = 18;
const CYCLER_DEFAULT_START_TIME = '22:00';

export function isHemodialysis(kind: DialysisKind): boolean {
  return HEMODIALYSIS_KINDS.includes(kind);
}

/** True for an unfinished session that is recent enough to be the one that the patient wants to finish. */
export function isSessionOpen(session: DialysisSession, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(session.startAt);
  return session.isUnfinished === true && ageMs <= OPEN_SESSION_MAX_AGE_MS;
}

/** A cycler session that is logged before the evening defaults to the previous night. */
export function getDefaultStartAt(kind: DialysisKind, now: Date): Instant {
  if (kind !== 'pdCycler' || now.getHours() >= CYCLER_EVENING_START_HOUR) return now.toISOString();
  return toLocalDate(addCalendarDays(toCalendarDate(now), -1), CYCLER_DEFAULT_START_TIME).toISOString();
}

/** Drops the values that are known only after the session, which the form may have copied from the last one. */
export function toUnfinishedSession(draft: SessionDraft): SessionDraft {
  return { ...draft, postWeightKg: undefined, durationMin: undefined, ufMl: undefined, isUnfinished: true };
}

/** Returns the peritoneal effluent appearance that requires a call to the care team, if any. */
export function getEffluentAlert(
  kind: DialysisKind,
  effluent: Effluent | undefined,
): 'cloudy' | 'bloody' | undefined {
  return !isHemodialysis(kind) && (effluent === 'cloudy' || effluent === 'bloody') ? effluent : undefined;
}
