import { isLogged, type Dose } from '../../domain/medications/dose';
import { joinDateAndTime } from '../../domain/medications/medication';
import { groupBy } from '../../lib/collections';
import { getRangeEndingOn, toCalendarDate, type CalendarDate, type Instant } from '../../lib/dates';
import { getNow } from '../clock.service';
import type { Runtime } from '../runtime';
import { listDoses } from './dose.service';
import { getSnoozes } from './snooze.service';

/** In display order. */
const PHASES = ['due', 'earlier', 'later'] as const;

export interface SnoozableDose extends Dose {
  /** Present while a snooze is running. */
  snoozedUntil?: Instant;
}

/** The doses that share a date and a time. */
export interface DoseGroup extends Pick<Dose, 'date' | 'time'> {
  phase: (typeof PHASES)[number];
  doses: SnoozableDose[];
}

export interface DoseDay {
  groups: DoseGroup[];
  /** Both counts cover the day's scheduled doses only. */
  scheduledCount: number;
  takenCount: number;
}

export function isAwaitingAction(dose: SnoozableDose): boolean {
  return dose.status === 'pending' || dose.snoozedUntil !== undefined;
}

function getPhase(doses: readonly SnoozableDose[], now: Instant): DoseGroup['phase'] {
  const awaiting = doses.find(isAwaitingAction);
  if (!awaiting) return 'earlier';
  return awaiting.scheduledAt <= now ? 'due' : 'later';
}

/** Today also has yesterday's doses while they are still due, such as a 23:55 dose at 00:05. */
export function getDoseDay(runtime: Runtime, date: CalendarDate): DoseDay {
  const now = getNow(runtime).toISOString();
  const snoozes = getSnoozes(runtime);
  const range = getRangeEndingOn(date, date === toCalendarDate(now) ? 2 : 1);
  const doses = listDoses(runtime, range).map((dose): SnoozableDose => {
    const until = snoozes[dose.id];
    return until !== undefined && until > now && !isLogged(dose) ? { ...dose, snoozedUntil: until } : dose;
  });

  const groups = [...groupBy(doses, (dose) => joinDateAndTime(dose.date, dose.time)).values()]
    .flatMap((members) => {
      const [first] = members;
      return first
        ? [{ date: first.date, time: first.time, phase: getPhase(members, now), doses: members }]
        : [];
    })
    .filter((group) => group.date === date || group.phase === 'due');
  const scheduled = doses.filter((dose) => dose.date === date && !dose.isUnscheduled);
  return {
    groups: PHASES.flatMap((phase) => groups.filter((group) => group.phase === phase)),
    scheduledCount: scheduled.length,
    takenCount: scheduled.filter(({ status }) => status === 'taken').length,
  };
}
