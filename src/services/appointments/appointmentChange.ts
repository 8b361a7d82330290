import { appointmentChangeSchema, type AppointmentChange } from '../../domain/appointments/appointment';
import { defineDeviceValue } from '../../storage/DeviceState';
import { assertWritable } from '../entitlement.service';
import type { Reconciler } from '../reconcile/reconciler';
import type { Runtime } from '../runtime';

/** A write-ahead journal. It holds a change to several records until all of them are written. */
const pendingChangeValue = defineDeviceValue(
  'pendingAppointmentChange',
  appointmentChangeSchema.optional(),
  undefined,
);

function writeRecords({ records, changes }: Runtime, { saved, deletedIds }: AppointmentChange): void {
  changes.runBatch(() => {
    saved.forEach((draft) => records.save('appointment', draft));
    deletedIds.forEach((id) => records.delete('appointment', id));
  });
}

/** It needs no write check, because the change passed one before it was journaled. */
function finishPendingChange(runtime: Runtime): void {
  const change = runtime.deviceState.get(pendingChangeValue);
  if (!change) return;
  writeRecords(runtime, change);
  runtime.deviceState.set(pendingChangeValue, undefined);
}

function invertChange({ records }: Runtime, { saved, deletedIds }: AppointmentChange): AppointmentChange {
  const savedIds = saved.map(({ id }) => id);
  return {
    saved: [...savedIds, ...deletedIds].flatMap((id) => records.get('appointment', id) ?? []),
    deletedIds: savedIds.filter((id) => !records.get('appointment', id)),
  };
}

/**
 * Writes the change that `planChange` returns, and returns the change that undoes it. `planChange` runs after
 * any interrupted change has been finished, so it never reads half of a series.
 */
export function commitChange(runtime: Runtime, planChange: () => AppointmentChange): AppointmentChange {
  assertWritable(runtime);
  finishPendingChange(runtime);
  const change = appointmentChangeSchema.parse(planChange());
  const inverse = invertChange(runtime, change);
  if (change.saved.length + change.deletedIds.length > 1) runtime.deviceState.set(pendingChangeValue, change);
  writeRecords(runtime, change);
  runtime.deviceState.set(pendingChangeValue, undefined);
  return inverse;
}

/** Finishes a change that a crash or a full disk interrupted. */
export const appointmentChangeReconciler: Reconciler = {
  name: 'appointmentChange',
  topics: [],
  reconcile: async (runtime) => finishPendingChange(runtime),
};
