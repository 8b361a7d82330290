import {
  addMilliseconds,
  hasEnded,
  MAX_DURATION_MS,
  type Appointment,
} from '../../domain/appointments/appointment';
import {
  toCalendarDate,
  toInstantRange,
  type CalendarDate,
  type DateRange,
  type Instant,
} from '../../lib/dates';
import { getNow } from '../clock.service';
import { getRecord } from '../records.service';
import type { Runtime } from '../runtime';

function takeMatching(
  appointments: Iterable<Appointment>,
  limit: number,
  isMatch: (appointment: Appointment) => boolean,
): Appointment[] {
  const matches: Appointment[] = [];
  for (const appointment of appointments) {
    if (isMatch(appointment) && matches.push(appointment) >= limit) break;
  }
  return matches;
}

/** Returns the appointments that have not ended, soonest first. */
export function listUpcomingAppointments(runtime: Runtime, limit: number): Appointment[] {
  const now = getNow(runtime);
  const from = addMilliseconds(now.toISOString(), -MAX_DURATION_MS);
  const candidates = runtime.records.iterate('appointment', { from });
  return takeMatching(candidates, limit, (appointment) => !hasEnded(appointment, now));
}

/** Returns the appointments that have ended, latest first. */
export function listPastAppointments(runtime: Runtime, limit: number): Appointment[] {
  const now = getNow(runtime);
  const to = addMilliseconds(now.toISOString(), 1);
  const candidates = runtime.records.iterate('appointment', { to, order: 'newestFirst' });
  return takeMatching(candidates, limit, (appointment) => hasEnded(appointment, now));
}

/** An appointment in progress is still the next one. */
export function getNextAppointment(runtime: Runtime): Appointment | undefined {
  return listUpcomingAppointments(runtime, 1)[0];
}

/** Returns the appointments that start in `range`, oldest first. */
export function listAppointments(runtime: Runtime, range: DateRange): Appointment[] {
  return runtime.records.list('appointment', toInstantRange(range));
}

/** Returns the occurrences that start at or after `from`. A single appointment is a series with its own id. */
export function listOccurrences(runtime: Runtime, seriesId: string, from: Instant): Appointment[] {
  return runtime.records
    .list('appointment', { from })
    .filter(({ id, series }) => (series?.id ?? id) === seriesId);
}

/** Returns the date of the last occurrence, or `undefined` for an appointment that does not repeat. */
export function getSeriesEnd(runtime: Runtime, appointmentId: string | undefined): CalendarDate | undefined {
  const appointment = getRecord(runtime, 'appointment', appointmentId);
  if (!appointment?.series) return undefined;
  const last = listOccurrences(runtime, appointment.series.id, appointment.startAt).at(-1) ?? appointment;
  return toCalendarDate(last.startAt);
}
