import { prefillNewSession, prefillUnfinishedSession, type SessionPrefill } from '../domain/dialysis/prefill';
import {
  isHemodialysis,
  isSessionOpen,
  type DialysisSession,
  type SessionDraft,
} from '../domain/dialysis/session';
import { calculateUfMl, groupSessionsByDay, type DialysisDay } from '../domain/dialysis/ultrafiltration';
import type { DialysisKind } from '../domain/profile/profile';
import { DAY_MS, toCalendarDate, toInstantRange, toLocalDate, type DateRange } from '../lib/dates';
import { getNow } from './clock.service';
import { findProfile } from './profile.service';
import { saveRecord } from './records.service';
import type { Runtime } from './runtime';

/** The number of sessions that `getLastValues` searches for a finished one. */
const LAST_VALUES_SEARCH_LIMIT = 5;
/** After a longer gap, the previous logged session is unlikely to be the previous treatment. */
const WEIGHT_GAIN_MAX_GAP_MS = 7 * DAY_MS;

/** Returns the session of any kind with the latest start, finished or not. */
export function getLastSession(runtime: Runtime): DialysisSession | undefined {
  return runtime.records.getNewest('dialysisSession');
}

/** Returns the session that Home offers to finish. */
export function getOpenSession(runtime: Runtime): DialysisSession | undefined {
  const session = getLastSession(runtime);
  return session?.isUnfinished && isSessionOpen(session, getNow(runtime)) ? session : undefined;
}

/** Returns the session whose values a form of `kind` copies. A finished one is preferred, as it has them all. */
function getLastValues(runtime: Runtime, kind: DialysisKind): DialysisSession | undefined {
  const sessions = runtime.records.list('dialysisSession', {
    group: kind,
    order: 'newestFirst',
    limit: LAST_VALUES_SEARCH_LIMIT,
  });
  return sessions.find((session) => !session.isUnfinished) ?? sessions[0];
}

/** Returns the opening values of a form of `kind`, which edits or finishes `session` when one is given. */
export function prepareSessionForm(
  runtime: Runtime,
  kind: DialysisKind,
  session?: DialysisSession,
): SessionPrefill {
  if (!session) return prefillNewSession(kind, getNow(runtime), getLastValues(runtime, kind));
  if (session.isUnfinished) return prefillUnfinishedSession(session, getLastValues(runtime, kind));
  return { initial: { ...session, kind }, copied: {} };
}

/** Returns the kind that a new form opens on. */
export function getDefaultKind(runtime: Runtime): DialysisKind {
  const modality = findProfile(runtime)?.modality ?? 'none';
  return modality === 'none' ? (getLastSession(runtime)?.kind ?? 'pdManual') : modality;
}

/** Also stores the computed UF of a manual exchange, so that an export has `ufMl` for every kind. */
export function saveSession(runtime: Runtime, draft: SessionDraft): DialysisSession {
  return saveRecord(runtime, 'dialysisSession', { ...draft, ufMl: calculateUfMl(draft) });
}

/** Returns the days in `range` that have sessions, oldest first. A day with none is a gap, not a zero. */
export function listDialysisDays(runtime: Runtime, range: DateRange): DialysisDay[] {
  return groupSessionsByDay(runtime.records.list('dialysisSession', toInstantRange(range)));
}

/** Returns the whole days that hold the latest `sessionCount` sessions, newest first. */
export function listRecentDialysisDays(runtime: Runtime, sessionCount: number): DialysisDay[] {
  const oldest = runtime.records
    .list('dialysisSession', { order: 'newestFirst', limit: sessionCount })
    .at(-1);
  if (!oldest) return [];
  const from = toLocalDate(toCalendarDate(oldest.startAt)).toISOString();
  return groupSessionsByDay(runtime.records.list('dialysisSession', { from, order: 'newestFirst' }));
}

/** Returns the pre-weight of a session minus the post-weight of the hemodialysis session before it. */
export function getWeightGainKg(runtime: Runtime, sessionId: string): number | undefined {
  const session = runtime.records.get('dialysisSession', sessionId);
  if (session?.preWeightKg === undefined) return undefined;

  const from = new Date(Date.parse(session.startAt) - WEIGHT_GAIN_MAX_GAP_MS).toISOString();
  const previous = runtime.records
    .list('dialysisSession', { from, to: session.startAt, order: 'newestFirst' })
    .find(({ kind }) => isHemodialysis(kind));
  return previous?.postWeightKg === undefined ? undefined : session.preWeightKg - previous.postWeightKg;
}
