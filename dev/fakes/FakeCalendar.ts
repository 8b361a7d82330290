import type { Instant } from '../../src/lib/dates';
import type {
  Calendar,
  CalendarAccess,
  CalendarEventFields,
  StoredCalendarEvent,
} from '../../src/ports/Calendar';

/** An in-memory calendar. Its event ids are row numbers, as on Android. */
export class FakeCalendar implements Calendar {
  access: CalendarAccess = 'undetermined';
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  /** False simulates a phone with no calendar account. */
  hasWritableCalendar = true;
  settingsOpenCount = 0;
  readonly events = new Map<string, CalendarEventFields>();
  private lastRowNumber = 0;

  async getAccess(): Promise<CalendarAccess> {
    return this.access;
  }

  async requestAccess(): Promise<CalendarAccess> {
    if (this.access === 'undetermined') this.access = this.promptAnswer;
    return this.access;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async getEvent(eventId: string): Promise<StoredCalendarEvent | undefined> {
    this.assertAccess();
    const event = this.events.get(eventId);
    return event && { id: eventId, notes: event.notes };
  }

  async listEvents(from: Instant, to: Instant): Promise<StoredCalendarEvent[]> {
    this.assertAccess();
    return [...this.events]
      .filter(([, { startAt, endAt }]) => startAt >= from && endAt <= to)
      .map(([id, { notes }]) => ({ id, notes }));
  }

  async createEvent(fields: CalendarEventFields): Promise<string> {
    this.assertAccess();
    if (!this.hasWritableCalendar) throw new Error('createEvent requires a writable calendar');
    this.lastRowNumber += 1;
    const eventId = String(this.lastRowNumber);
    this.events.set(eventId, fields);
    return eventId;
  }

  async updateEvent(eventId: string, fields: CalendarEventFields): Promise<void> {
    this.assertEventExists(eventId);
    this.events.set(eventId, fields);
  }

  async deleteEvent(eventId: string): Promise<void> {
    this.assertEventExists(eventId);
    this.events.delete(eventId);
  }

  private assertAccess(): void {
    if (this.access !== 'granted') throw new Error(`access must be granted, is ${this.access}`);
  }

  private assertEventExists(eventId: string): void {
    this.assertAccess();
    if (!this.events.has(eventId)) throw new Error(`no event has eventId ${eventId}`);
  }
}
