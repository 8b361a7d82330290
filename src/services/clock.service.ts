import { MINUTE_MS, toCalendarDate, type CalendarDate } from '../lib/dates';
import { defineSessionValue } from '../storage/SessionState';
import type { Runtime } from './runtime';

export const MINUTE_TOPIC = 'clock/minute';
const announcedDate = defineSessionValue<CalendarDate | undefined>('announcedDate', undefined);

/** A query that calls this runs again every minute. */
export function getNow({ ports, changes }: Runtime): Date {
  changes.markRead(MINUTE_TOPIC);
  return ports.clock.getNow();
}

/** A query that calls this runs again when the local date changes. */
export function getToday({ ports, changes }: Runtime): CalendarDate {
  changes.markRead(announcedDate.key);
  return toCalendarDate(ports.clock.getNow());
}

/** Invalidates the queries that depend on the time. */
export function announceTime(runtime: Runtime): void {
  runtime.changes.runBatch(() => {
    runtime.changes.markChanged(MINUTE_TOPIC);
    runtime.sessionState.set(announcedDate, getToday(runtime));
  });
}

/** Calls `announceTime` at the start of each minute until the returned function is called. */
export function startMinuteTimer(runtime: Runtime): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function handleMinute(): void {
    announceTime(runtime);
    timer = setTimeout(handleMinute, MINUTE_MS - (getNow(runtime).getTime() % MINUTE_MS));
  }

  handleMinute();
  return () => clearTimeout(timer);
}
