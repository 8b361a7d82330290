import { isHemodialysis } from '../../domain/dialysis/session';
import { DIALYSIS_KINDS } from '../../domain/profile/profile';
import type { TargetWeight } from '../../domain/vitals/targetWeight';
import { createVitalsTrends, type VitalsTrends } from '../../domain/vitals/trends';
import { listWeights } from '../../domain/vitals/weights';
import { addCalendarDays, toInstantRange, type CalendarDate, type DateRange } from '../../lib/dates';
import type { Runtime } from '../runtime';

/** Returns the points and the latest, average, lowest and highest figures of each measure in `range`. */
export function getVitalsTrends(runtime: Runtime, range: DateRange): VitalsTrends {
  const { from, to } = toInstantRange(range);
  const readings = runtime.records.list('vitalReading', { from, to });
  // An overnight session that starts the day before `range` has its post-weight inside it.
  const sessionRange = toInstantRange({ ...range, start: addCalendarDays(range.start, -1) });
  const sessions = DIALYSIS_KINDS.filter(isHemodialysis).flatMap((group) =>
    runtime.records.list('dialysisSession', { group, ...sessionRange }),
  );
  const weights = listWeights(readings, sessions).filter(({ takenAt }) => takenAt >= from && takenAt < to);
  return createVitalsTrends(readings, weights);
}

export function getTargetWeightOn(runtime: Runtime, date: CalendarDate): TargetWeight | undefined {
  return runtime.records.getNewest('targetWeight', { to: addCalendarDays(date, 1) });
}

/** Returns the targets that were in force during `range`, oldest first. The first can start before it. */
export function listTargetWeightsIn(runtime: Runtime, { start, end }: DateRange): TargetWeight[] {
  const firstTarget = getTargetWeightOn(runtime, start);
  const laterTargets = runtime.records.list('targetWeight', {
    from: addCalendarDays(start, 1),
    to: addCalendarDays(end, 1),
  });
  return firstTarget ? [firstTarget, ...laterTargets] : laterTargets;
}

/** Returns the latest `limit` targets, newest first. */
export function listTargetWeights(runtime: Runtime, limit: number): TargetWeight[] {
  return runtime.records.list('targetWeight', { order: 'newestFirst', limit });
}
