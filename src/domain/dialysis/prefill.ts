import type { DialysisKind } from '../profile/profile';
import { getDefaultStartAt, type SessionDraft } from './session';

export interface SessionPrefill {
  /** The values that the form opens with. */
  initial: SessionDraft;
  /** The part of `initial` that comes from `lastSession`. */
  copied: Partial<SessionDraft>;
  /** The session that a new or unfinished one is compared with. */
  lastSession?: SessionDraft;
}

function copyEndValues({ postWeightKg, durationMin, ufMl }: Partial<SessionDraft>): Partial<SessionDraft> {
  return { postWeightKg, durationMin, ufMl };
}

/** Copies the numbers, the solution and the access site. The time, the effluent and the notes are never copied. */
export function prefillNewSession(kind: DialysisKind, now: Date, lastSession?: SessionDraft): SessionPrefill {
  const copied = {
    ...copyEndValues(lastSession ?? {}),
    solution: lastSession?.solution,
    fillMl: lastSession?.fillMl,
    drainMl: lastSession?.drainMl,
    totalVolumeMl: lastSession?.totalVolumeMl,
    cycles: lastSession?.cycles,
    initialDrainMl: lastSession?.initialDrainMl,
    preWeightKg: lastSession?.preWeightKg,
    accessSite: lastSession?.accessSite,
  };
  return { initial: { ...copied, kind, startAt: getDefaultStartAt(kind, now) }, copied, lastSession };
}

/** Copies only the values that "Finish later" left out. */
export function prefillUnfinishedSession(session: SessionDraft, lastSession?: SessionDraft): SessionPrefill {
  const copied = copyEndValues(lastSession ?? {});
  return { initial: { ...session, ...copied }, copied, lastSession };
}
