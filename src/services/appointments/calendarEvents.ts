import { addMilliseconds, type Appointment } from '../../domain/appointments/appointment';
import { t } from '../../i18n';
import { MINUTE_MS } from '../../lib/dates';
import type { Calendar, CalendarEventFields, StoredCalendarEvent } from '../../ports/Calendar';

/** The proof of ownership in an event's notes. An event id alone can belong to an unrelated event. */
function createMarker(appointmentId: string): string {
  return `[renday:${appointmentId}]`;
}

function isOwnEvent(event: StoredCalendarEvent | undefined, appointmentId: string): boolean {
  return event?.notes.includes(createMarker(appointmentId)) ?? false;
}

function toEventFields({ id, title, startAt, endAt, location = '' }: Appointment): CalendarEventFields {
  const notes = `${t('appointments.calendar.eventNote')}\n${createMarker(id)}`;
  return { title, startAt, endAt, location, notes };
}

/** Finds an event whose id is not stored: after an interruption, a restore, or another phone's write. */
export async function findEventId(calendar: Calendar, appointment: Appointment): Promise<string | undefined> {
  const events = await calendar.listEvents(
    addMilliseconds(appointment.startAt, -MINUTE_MS),
    addMilliseconds(appointment.endAt, MINUTE_MS),
  );
  return events.find((event) => isOwnEvent(event, appointment.id))?.id;
}

/** Updates the appointment's event, or creates one when it has none. Returns the event's id. */
export async function writeEvent(
  calendar: Calendar,
  appointment: Appointment,
  storedEventId: string | undefined,
): Promise<string> {
  const isStoredIdValid =
    storedEventId !== undefined && isOwnEvent(await calendar.getEvent(storedEventId), appointment.id);
  const eventId = isStoredIdValid ? storedEventId : await findEventId(calendar, appointment);
  if (eventId === undefined) return calendar.createEvent(toEventFields(appointment));
  await calendar.updateEvent(eventId, toEventFields(appointment));
  return eventId;
}

/** Does nothing when the event is missing or lacks the marker of `appointmentId`. */
export async function deleteOwnEvent(
  calendar: Calendar,
  appointmentId: string,
  eventId: string,
): Promise<void> {
  if (isOwnEvent(await calendar.getEvent(eventId), appointmentId)) await calendar.deleteEvent(eventId);
}
