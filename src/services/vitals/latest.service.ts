import { isHemodialysis, type DialysisSession } from '../../domain/dialysis/session';
import { DIALYSIS_KINDS, type DialysisKind } from '../../domain/profile/profile';
import { hasBloodPressure, type BloodPressure } from '../../domain/vitals/reading';
import { listWeights, type Weight } from '../../domain/vitals/weights';
import type { Instant } from '../../lib/dates';
import type { Runtime } from '../runtime';
import { listReadingsWith } from './readings.service';

/** Sessions are not indexed by whether they hold a weight, so the search stops after this many of a kind. */
const SESSION_SEARCH_LIMIT = 30;

export function getLatestBloodPressure(runtime: Runtime): (BloodPressure & { takenAt: Instant }) | undefined {
  return listReadingsWith(runtime, 'pressure', 1).find(hasBloodPressure);
}

function findLastWeighedSession(runtime: Runtime, kind: DialysisKind): DialysisSession | undefined {
  let sessionCount = 0;
  for (const session of runtime.records.iterate('dialysisSession', { group: kind, order: 'newestFirst' })) {
    if ((session.postWeightKg ?? session.preWeightKg) !== undefined) return session;
    if (++sessionCount === SESSION_SEARCH_LIMIT) break;
  }
  return undefined;
}

/** Returns the newest weight, whether from a vital reading or from a hemodialysis session. */
export function getLatestWeight(runtime: Runtime): Weight | undefined {
  const sessions = DIALYSIS_KINDS.filter(isHemodialysis).flatMap(
    (kind) => findLastWeighedSession(runtime, kind) ?? [],
  );
  return listWeights(listReadingsWith(runtime, 'weight', 1), sessions).at(-1);
}
