import { compareStrings } from '../../lib/collections';
import { MINUTE_MS, type Instant } from '../../lib/dates';
import type { DialysisSession } from '../dialysis/session';
import type { VitalReading } from './reading';

type WeightSource = 'reading' | 'preDialysis' | 'postDialysis';

export interface Weight {
  weightKg: number;
  takenAt: Instant;
  source: WeightSource;
}

/** A session that was logged at its end may start "now", so the result is never later than its last save. */
function getSessionEnd({ startAt, durationMin = 0, updatedAt }: DialysisSession): Instant {
  const startMs = Date.parse(startAt);
  const endMs = Math.min(startMs + durationMin * MINUTE_MS, Date.parse(updatedAt));
  return new Date(Math.max(startMs, endMs)).toISOString();
}

/** Returns every weight in `readings` and `sessions`, oldest first. */
export function listWeights(
  readings: readonly VitalReading[],
  sessions: readonly DialysisSession[],
): Weight[] {
  const weights: Weight[] = [];
  for (const session of sessions) {
    const { preWeightKg, postWeightKg, startAt } = session;
    if (preWeightKg !== undefined) {
      weights.push({ weightKg: preWeightKg, takenAt: startAt, source: 'preDialysis' });
    }
    if (postWeightKg !== undefined) {
      weights.push({ weightKg: postWeightKg, takenAt: getSessionEnd(session), source: 'postDialysis' });
    }
  }
  for (const { weightKg, takenAt } of readings) {
    if (weightKg !== undefined) weights.push({ weightKg, takenAt, source: 'reading' });
  }
  return weights.sort((left, right) => compareStrings(left.takenAt, right.takenAt));
}
