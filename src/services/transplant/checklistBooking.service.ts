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

/**
 * Saves the appointment, then the link to it. The appointment's id is derived from the item's version, which the
 * link changes, so a booking repeated after a failed link replaces the unlinked appointment.
 */
export function bookChecklistItem(runtime: Runtime, item: ChecklistItem, fields: AppointmentFields): void {
  const appointmentId = `${item.id}@${Date.parse(item.updatedAt)}`;
  saveAppointment(runtime, { id: appointmentId, fields });
  saveRecord(runtime, 'checklistItem', { ...item, bookedOn: undefined, appointmentId });
}
