import { isSamplePending, type TransplantEvent } from '../../domain/transplant/event';
import { addCalendarDays } from '../../lib/dates';
import { getToday } from '../clock.service';
import { saveRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { areRemindersStopped } from './listing.service';
import { getLastSentDate } from './sample.service';

/** The rows that fit on a phone below the coordinator card. */
export const EVENTS_PER_PAGE = 5;
const RECENT_DAY_COUNT = 90;

/** Newest first. */
export function listUnreportedEvents(runtime: Runtime): TransplantEvent[] {
  return runtime.records.list('transplantEvent', { group: 'unreported', order: 'newestFirst' });
}

/** Newest first. */
export function listReportedEvents(runtime: Runtime, limit: number): TransplantEvent[] {
  return runtime.records.list('transplantEvent', { group: 'reported', order: 'newestFirst', limit });
}

/** Returns the events of the last 90 days, reported or not, newest first. It excludes planned events. */
export function listRecentEvents(runtime: Runtime): TransplantEvent[] {
  const today = getToday(runtime);
  return runtime.records.list('transplantEvent', {
    from: addCalendarDays(today, -RECENT_DAY_COUNT),
    to: addCalendarDays(today, 1),
    order: 'newestFirst',
  });
}

export function markEventReported(runtime: Runtime, event: TransplantEvent): void {
  saveRecord(runtime, 'transplantEvent', { ...event, reportedOn: getToday(runtime) });
}

/** Returns the transfusions of the last 90 days whose sample has not been sent, oldest first. */
export function listPendingTransfusions(runtime: Runtime): TransplantEvent[] {
  if (areRemindersStopped(runtime)) return [];
  const lastSentOn = getLastSentDate(runtime);
  return runtime.records
    .list('transplantEvent', { from: addCalendarDays(getToday(runtime), -RECENT_DAY_COUNT) })
    .filter((event) => isSamplePending(event, lastSentOn));
}
