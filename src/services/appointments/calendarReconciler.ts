import { z } from 'zod';

import { addMilliseconds } from '../../domain/appointments/appointment';
import { DAY_MS } from '../../lib/dates';
import { defineDeviceValue } from '../../storage/DeviceState';
import { getNow } from '../clock.service';
import type { Reconciler } from '../reconcile/reconciler';
import { getReconcileFailure, runReconciler } from '../reconcile/runReconciler';
import type { Runtime } from '../runtime';
import { calendarAccessValue, refreshCalendarAccess } from './calendarAccess.service';
import { deleteOwnEvent, findEventId, writeEvent } from './calendarEvents';

/** An older appointment's event is no longer tracked, so that a run's cost does not grow with the history. */
const TRACKED_HISTORY_MS = 180 * DAY_MS;

/** By appointment id: its event, and the `updatedAt` of the version that the event shows. */
const eventLinksValue = defineDeviceValue(
  'calendarEventLinks',
  z.record(z.string(), z.object({ calendarEventId: z.string(), updatedAt: z.string() })),
  {},
);

/** An unchanged appointment is skipped, so an event that the user removed stays removed until the next edit. */
async function mirrorAppointments(runtime: Runtime): Promise<void> {
  if ((await refreshCalendarAccess(runtime)) !== 'granted') return;

  const { records, deviceState, ports } = runtime;
  const from = addMilliseconds(getNow(runtime).toISOString(), -TRACKED_HISTORY_MS);
  const links = new Map(Object.entries(deviceState.get(eventLinksValue)));
  const mirroredIds = records.list('appointment', { from }).flatMap(({ id, mirror }) => (mirror ? [id] : []));

  try {
    for (const id of new Set([...links.keys(), ...mirroredIds])) {
      const appointment = records.get('appointment', id);
      const link = links.get(id);
      if (!appointment?.mirror) {
        if (link) await deleteOwnEvent(ports.calendar, id, link.calendarEventId);
      } else if (appointment.updatedAt !== link?.updatedAt) {
        const calendarEventId = await writeEvent(ports.calendar, appointment, link?.calendarEventId);
        links.set(id, { calendarEventId, updatedAt: appointment.updatedAt });
      }
      if (!appointment?.mirror || appointment.startAt < from) links.delete(id);
    }
  } finally {
    deviceState.set(eventLinksValue, Object.fromEntries(links));
  }
}

export const calendarReconciler: Reconciler = {
  name: 'calendar',
  topics: ['appointment', calendarAccessValue.key],
  reconcile: mirrorAppointments,
};

export function hasMirrorFailed(runtime: Runtime): boolean {
  return getReconcileFailure(runtime, calendarReconciler.name) !== undefined;
}

export function reconcileCalendar(runtime: Runtime): Promise<void> {
  return runReconciler(runtime, calendarReconciler);
}

/** Drops the stored event ids and leaves the calendar as it is. */
export function forgetMirroredEvents(runtime: Runtime): void {
  runtime.deviceState.set(eventLinksValue, undefined);
}

async function deleteAllEvents(runtime: Runtime): Promise<void> {
  if ((await refreshCalendarAccess(runtime)) !== 'granted') return;

  const { calendar } = runtime.ports;
  const links = runtime.deviceState.get(eventLinksValue);
  for (const [id, { calendarEventId }] of Object.entries(links)) {
    await deleteOwnEvent(calendar, id, calendarEventId);
  }
  for (const appointment of runtime.records.list('appointment')) {
    if (!appointment.mirror || appointment.id in links) continue;
    const eventId = await findEventId(calendar, appointment);
    if (eventId !== undefined) await calendar.deleteEvent(eventId);
  }
  forgetMirroredEvents(runtime);
}

/**
 * Deletes the event of every appointment. Call it just before erasing the records, because the next run mirrors
 * them again. It does nothing without access, and rejects when the calendar fails.
 */
export async function removeMirroredEvents(runtime: Runtime): Promise<void> {
  // Sharing the reconciler's name keeps this from overlapping a run that creates events.
  await runReconciler(runtime, { ...calendarReconciler, reconcile: deleteAllEvents });
  const failure = getReconcileFailure(runtime, calendarReconciler.name);
  if (failure !== undefined) throw new Error(`removeMirroredEvents failed: ${failure}`);
}
