import { calculateSum, groupBy } from '../../lib/collections';
import { toCalendarDate, type CalendarDate } from '../../lib/dates';
import type { DialysisSession, SessionDraft } from './session';

export interface DialysisDay {
  date: CalendarDate;
  sessions: DialysisSession[];
  /** `undefined` when no session of the day has a UF. */
  ufMl: number | undefined;
}

/** Drain minus fill for a manual exchange, and the machine's figure for every other kind. */
export function calculateUfMl({
  kind,
  fillMl,
  drainMl,
  ufMl,
}: Pick<SessionDraft, 'kind' | 'fillMl' | 'drainMl' | 'ufMl'>): number | undefined {
  if (kind !== 'pdManual') return ufMl;
  if (fillMl === undefined || drainMl === undefined) return undefined;
  const hadNoDwell = fillMl === 0 && drainMl === 0;
  return hadNoDwell ? undefined : drainMl - fillMl;
}

/** Pre-weight minus post-weight. Negative when the weight rose. */
export function calculateWeightLossKg({
  preWeightKg,
  postWeightKg,
}: Pick<SessionDraft, 'preWeightKg' | 'postWeightKg'>): number | undefined {
  return preWeightKg === undefined || postWeightKg === undefined ? undefined : preWeightKg - postWeightKg;
}

/** Returns mL per kg of post-weight per hour. */
export function calculateUfRate({
  ufMl,
  durationMin,
  postWeightKg,
}: Pick<SessionDraft, 'ufMl' | 'durationMin' | 'postWeightKg'>): number | undefined {
  if (ufMl === undefined || durationMin === undefined || postWeightKg === undefined) return undefined;
  return ufMl / (durationMin / 60) / postWeightKg;
}

/** Files each session under the local date of its start, keeping the order of `sessions`. */
export function groupSessionsByDay(sessions: readonly DialysisSession[]): DialysisDay[] {
  return [...groupBy(sessions, (session) => toCalendarDate(session.startAt))].map(([date, daySessions]) => {
    const volumesMl = daySessions.map(calculateUfMl).filter((ufMl) => ufMl !== undefined);
    return { date, sessions: daySessions, ufMl: volumesMl.length > 0 ? calculateSum(volumesMl) : undefined };
  });
}
