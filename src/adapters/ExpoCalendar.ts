// The legacy API stores and looks up the same iOS identifier, which the class API does not.
import {
  createEventAsync,
  deleteEventAsync,
  EntityTypes,
  getCalendarPermissionsAsync,
  getCalendarsAsync,
  getDefaultCalendarAsync,
  getEventAsync,
  getEventsAsync,
  requestCalendarPermissionsAsync,
  updateEventAsync,
  type Calendar as NativeCalendar,
  type Event as NativeEvent,
} from 'expo-calendar/legacy';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Instant } from '../lib/dates';
import type { Calendar, CalendarAccess, CalendarEventFields, StoredCalendarEvent } from '../ports/Calendar';

/** The first code is that of iOS, and the second that of Android. */
const notFoundErrorSchema = z.object({ code: z.enum(['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND']) });

/** Sends every field, because iOS overwrites the ones that an update omits. */
function toNativeEvent({
  title,
  startAt,
  endAt,
  location,
  notes,
}: CalendarEventFields): Partial<NativeEvent> {
  return { title, location, notes, startDate: startAt, endDate: endAt, allDay: false, alarms: [] };
}

function toStoredEvent({ id, notes }: NativeEvent): StoredCalendarEvent {
  return { id, notes: notes ?? '' };
}

async function listWritableCalendars(): Promise<NativeCalendar[]> {
  // Without the entity type, iOS also demands access to reminders.
  const calendars = await getCalendarsAsync(EntityTypes.EVENT);
  return calendars.filter(({ allowsModifications }) => allowsModifications);
}

/** Android has no default calendar. */
async function selectCalendar(): Promise<NativeCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarAsync();
  const writable = await listWritableCalendars();
  const visible = writable.filter(({ isVisible }) => isVisible);
  const calendar = visible.find(({ isPrimary }) => isPrimary) ?? visible[0] ?? writable[0];
  if (!calendar) throw new Error('createEvent requires a calendar with allowsModifications, found none');
  return calendar;
}

export class ExpoCalendar implements Calendar {
  async getAccess(): Promise<CalendarAccess> {
    return (await getCalendarPermissionsAsync()).status;
  }

  async requestAccess(): Promise<CalendarAccess> {
    return (await requestCalendarPermissionsAsync()).status;
  }

  async openSettings(): Promise<void> {
    await openSettings();
  }

  async getEvent(eventId: string): Promise<StoredCalendarEvent | undefined> {
    try {
      return toStoredEvent(await getEventAsync(eventId));
    } catch (error) {
      if (notFoundErrorSchema.safeParse(error).success) return undefined;
      throw error;
    }
  }

  async listEvents(from: Instant, to: Instant): Promise<StoredCalendarEvent[]> {
    const calendarIds = (await listWritableCalendars()).map(({ id }) => id);
    if (calendarIds.length === 0) return [];
    return (await getEventsAsync(calendarIds, new Date(from), new Date(to))).map(toStoredEvent);
  }

  async createEvent(fields: CalendarEventFields): Promise<string> {
    return createEventAsync((await selectCalendar()).id, toNativeEvent(fields));
  }

  async updateEvent(eventId: string, fields: CalendarEventFields): Promise<void> {
    await updateEventAsync(eventId, toNativeEvent(fields));
  }

  async deleteEvent(eventId: string): Promise<void> {
    await deleteEventAsync(eventId);
  }
}
