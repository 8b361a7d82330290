import { z } from 'zod';

import { compareStrings } from '../../lib/collections';
import {
  countDaysBetween,
  getWeekday,
  HOUR_MS,
  toLocalDate,
  type CalendarDate,
  type ClockTime,
  type Instant,
} from '../../lib/dates';
import type { LapsedPeriod } from '../entitlement/lapsedPeriod';
import {
  calendarDateSchema,
  clockTimeSchema,
  createDecimalSchema,
  idSchema,
  instantSchema,
  recordSchema,
} from '../record';
import {
  joinDateAndTime,
  PER_DOSE_BOUNDS,
  strengthSchema,
  type Medication,
  type RegimenVersion,
  type Schedule,
  type Strength,
} from './medication';

export const MISSED_AFTER_MS = 2 * HOUR_MS;

/** Only taken and skipped doses are stored. The other statuses are derived. */
export const doseEventSchema = recordSchema.extend({
  medId: idSchema,
  date: calendarDateSchema,
  time: clockTimeSchema,
  scheduledAt: instantSchema,
  status: z.enum(['taken', 'skipped']),
  actedAt: instantSchema,
  quantity: createDecimalSchema(PER_DOSE_BOUNDS),
  ...strengthSchema.shape,
  /** An as-needed or extra dose. Its scheduled time is the time at which it was logged. */
  isUnscheduled: z.boolean().optional(),
});

export type DoseEvent = z.infer<typeof doseEventSchema>;
export type LoggedStatus = DoseEvent['status'];
/** `notLogged` replaces `missed` in a lapsed period, when the patient could not log the dose. */
export type DoseStatus = LoggedStatus | 'pending' | 'missed' | 'notLogged';

/** One dose, with the strength and the quantity that applied at its time. */
export interface Dose extends Strength {
  id: string;
  medication: Medication;
  date: CalendarDate;
  time: ClockTime;
  scheduledAt: Instant;
  status: DoseStatus;
  quantity: number;
  actedAt?: Instant;
  isUnscheduled?: boolean;
}

export const COUNTED_STATUSES = ['taken', 'skipped', 'missed'] as const;
export type DoseCounts = Record<(typeof COUNTED_STATUSES)[number], number>;

const DOSE_ID_PATTERN = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d@(.+)$/;

/** The same on every device and in every time zone, so that a dose cannot be stored twice. */
export function createDoseId(medId: string, date: CalendarDate, time: ClockTime): string {
  return `${joinDateAndTime(date, time)}@${medId}`;
}

export function parseDoseId(id: string): { medId: string; date: CalendarDate } | undefined {
  const [, date, medId] = DOSE_ID_PATTERN.exec(id) ?? [];
  return date && medId ? { medId, date } : undefined;
}

function isScheduledOn({ days, interval }: Schedule, date: CalendarDate): boolean {
  if (!days.includes(getWeekday(date))) return false;
  if (!interval) return true;
  const weekIndex = Math.floor(countDaysBetween(interval.firstDate, date) / 7);
  return weekIndex >= 0 && weekIndex % interval.weeks === 0;
}

/** Returns the doses that `versions`, oldest first, put on `date`, all as pending. */
export function listScheduledDoses(
  medication: Medication,
  date: CalendarDate,
  versions: readonly RegimenVersion[],
): Dose[] {
  const doses: Dose[] = [];
  versions.forEach((version, index) => {
    const { appliesAfter, active, times, dose, unit, perDose } = version;
    const appliesUntil = versions[index + 1]?.appliesAfter;
    const hasEnded = appliesUntil !== undefined && appliesUntil < date;
    if (!active || hasEnded || !isScheduledOn(version, date)) return;

    for (const time of times) {
      const minute = joinDateAndTime(date, time);
      if (minute <= appliesAfter || (appliesUntil !== undefined && minute > appliesUntil)) continue;
      const id = createDoseId(medication.id, date, time);
      const scheduledAt = toLocalDate(date, time).toISOString();
      doses.push({
        id,
        medication,
        date,
        time,
        scheduledAt,
        status: 'pending',
        quantity: perDose,
        dose,
        unit,
      });
    }
  });
  return doses;
}

export function toLoggedDose(medication: Medication, event: DoseEvent): Dose {
  const { id, date, time, scheduledAt, status, quantity, dose, unit, actedAt, isUnscheduled } = event;
  return { id, medication, date, time, scheduledAt, status, quantity, dose, unit, actedAt, isUnscheduled };
}

/** Returns the status of a dose that has no event. */
export function getUnloggedStatus(
  scheduledAt: Instant,
  now: Date,
  lapsedPeriods: readonly LapsedPeriod[],
): DoseStatus {
  const missedAtMs = Date.parse(scheduledAt) + MISSED_AFTER_MS;
  if (now.getTime() < missedAtMs) return 'pending';
  const overlapsLapse = lapsedPeriods.some(
    ({ startedAt, endedAt }) =>
      Date.parse(startedAt) < missedAtMs && (endedAt === undefined || scheduledAt < endedAt),
  );
  return overlapsLapse ? 'notLogged' : 'missed';
}

/** True for a dose that was logged after it had become missed. Its real time is unknown. */
export function isCorrection({ scheduledAt, actedAt }: Pick<DoseEvent, 'scheduledAt' | 'actedAt'>): boolean {
  return Date.parse(actedAt) - Date.parse(scheduledAt) >= MISSED_AFTER_MS;
}

export function isLogged({ status }: Dose): boolean {
  return status === 'taken' || status === 'skipped';
}

/** Orders by local date and time, then by name. */
export function compareDoses(left: Dose, right: Dose): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.time, right.time) ||
    compareStrings(left.medication.name.toLowerCase(), right.medication.name.toLowerCase())
  );
}

export function countDoses(doses: readonly Dose[]): DoseCounts {
  const counts = { taken: 0, skipped: 0, missed: 0 };
  for (const { status } of doses) {
    if (status !== 'pending' && status !== 'notLogged') counts[status] += 1;
  }
  return counts;
}
