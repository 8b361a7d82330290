import type { Instant } from '../lib/dates';

export type CalendarAccess = 'undetermined' | 'granted' | 'denied';

export interface CalendarEventFields {
  title: string;
  startAt: Instant;
  endAt: Instant;
  /** Empty for none. */
  location: string;
  notes: string;
}

export interface StoredCalendarEvent {
  /** Valid on this device only. On another one it can identify an unrelated event. */
  id: string;
  notes: string;
}

/** The phone's calendar. The event methods reject without access. */
export interface Calendar {
  getAccess(): Promise<CalendarAccess>;
  /** Shows the system prompt, unless it has been answered. */
  requestAccess(): Promise<CalendarAccess>;
  openSettings(): Promise<void>;
  /** Resolves to `undefined` when no event has `eventId`. */
  getEvent(eventId: string): Promise<StoredCalendarEvent | undefined>;
  /** Lists the events of every writable calendar that lie within `from` and `to`. */
  listEvents(from: Instant, to: Instant): Promise<StoredCalendarEvent[]>;
  /** Resolves to the event's id. Rejects when the phone has no writable calendar. */
  createEvent(fields: CalendarEventFields): Promise<string>;
  /** The event must exist: the platforms disagree on the result for a missing one. */
  updateEvent(eventId: string, fields: CalendarEventFields): Promise<void>;
  /** The event must exist: the platforms disagree on the result for a missing one. */
  deleteEvent(eventId: string): Promise<void>;
}
