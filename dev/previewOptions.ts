import { z } from 'zod';

import { SCENARIOS, type ScenarioName } from './scenarios';
import { ENTITLEMENT_STATES } from './scenarios/entitlement';

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

const previewOptionsSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).optional(),
  entitlement: z.enum(ENTITLEMENT_STATES).optional(),
  units: z.enum(['metric', 'imperial']).optional(),
  fontScale: z.coerce.number().positive().optional(),
  panel: z.enum(['on', 'off']).optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Throws on an unknown value, so that a mistyped parameter does not pass for a fresh install. */
export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
