import type { AppointmentFields } from '../../domain/appointments/appointment';
import type { ChecklistItem } from '../../domain/transplant/checklist';
import { toCalendarDate } from '../../lib/dates';
import { saveAppointment } from '../appointments/editAppointments.service';
import { getRecord, saveRecord } from '../records.service';
import type { Runtime } from '../runtime';

/** Reads `bookedOn` from the linked appointment, so that moving, deleting or restoring it needs no second write. */
export function resolveBooking(runtime: Runtime, item: ChecklistItem): ChecklistItem {
  if (item.appointmentId === undefined) return item;
  const appointment = runtime.records.get('appointment', item.appointmentId);
  return { ...item, bookedOn: appointment && toCalendarDate(appointment.startAt) };
}

/** Returns the item with its booking resolved. */
export function getChecklistItem(runtime: Runtime, itemId: string | undefined): ChecklistItem | undefined {
  const item = getRecord(runtime, 'checklistItem', itemId);
  return item && resolveBooking(runtime, item);
}

export function findBookedItem(runtime: Runtime, appointmentId: string): ChecklistItem | undefined {
  return runtime.records.list('checklistItem').find((item) => item.appointmentId === appointmentId);
}

/** Saves the appointment before the link to it. Repeating the call with the same `id` adds no duplicate. */
export function bookChecklistItem(
  runtime: Runtime,
  itemId: string,
  appointment: { id: string; fields: AppointmentFields },
): void {
  saveAppointment(runtime, appointment);
  const item = runtime.records.get('checklistItem', itemId);
  if (item)
    saveRecord(runtime, 'checklistItem', { ...item, bookedOn: undefined, appointmentId: appointment.id });
}
