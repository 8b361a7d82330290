import type { AppointmentFields } from '../../src/domain/appointments/appointment';
import { HOUR_MS } from '../../src/lib/dates';
import { saveAppointment } from '../../src/services/appointments/editAppointments.service';
import type { Runtime } from '../../src/services/runtime';

/** Returns the fields of a one-hour appointment that starts at the local time `start`. */
export function createAppointmentFields(
  start = '2027-01-14T10:30',
  fields: Partial<AppointmentFields> = {},
): AppointmentFields {
  const startMs = new Date(start).getTime();
  return {
    type: 'doctor',
    title: 'Kidney clinic',
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + HOUR_MS).toISOString(),
    mirror: false,
    ...fields,
  };
}

/** Saves the appointment whose id is `visit`, and returns it. */
export function saveVisit(runtime: Runtime, start?: string, fields?: Partial<AppointmentFields>) {
  saveAppointment(runtime, { id: 'visit', fields: createAppointmentFields(start, fields) });
  return runtime.records.get('appointment', 'visit')!;
}

export const TREATMENT_RULE = { weekdays: [1, 3, 5], until: '2027-01-20' };

/** Saves a series on January 13, 15, 18 and 20 at 7:00. */
export function saveTreatments(runtime: Runtime) {
  const fields = createAppointmentFields('2027-01-13T07:00', { type: 'treatment', title: 'Dialysis' });
  return saveAppointment(runtime, { id: 'series', fields, rule: TREATMENT_RULE });
}
