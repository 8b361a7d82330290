import { appointmentChangeSchema, type AppointmentChange } from '../../domain/appointments/appointment';
import { defineDeviceValue } from '../../storage/DeviceState';
import { assertWritable } from '../entitlement.service';
import type { Reconciler } from '../reconcile/reconciler';
import type { Runtime } from '../runtime';

/** An undo log. It holds the inverse of a change to several records until all of them are written. */
const rollbackValue = defineDeviceValue('appointmentRollback', appointmentChangeSchema.optional(), undefined);

function writeRecords({ records, changes }: Runtime, { saved, deletedIds }: AppointmentChange): void {
  changes.runBatch(() => {
    saved.forEach((draft) => records.save('appointment', draft));
    deletedIds.forEach((id) => records.delete('appointment', id));
  });
}

/** An interrupted change was never confirmed to the patient, who may enter it again, so none of it is kept. */
function rollBackInterruptedChange(runtime: Runtime): void {
  const inverse = runtime.deviceState.get(rollbackValue);
  if (!inverse) return;
  writeRecords(runtime, inverse);
  runtime.deviceState.set(rollbackValue, undefined);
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
 * any interrupted change has been rolled back, so it never reads half of a series.
 */
export function commitChange(runtime: Runtime, planChange: () => AppointmentChange): AppointmentChange {
  assertWritable(runtime);
  rollBackInterruptedChange(runtime);
  const change = appointmentChangeSchema.parse(planChange());
  const inverse = invertChange(runtime, change);
  if (change.saved.length + change.deletedIds.length > 1) runtime.deviceState.set(rollbackValue, inverse);
  writeRecords(runtime, change);
  runtime.deviceState.set(rollbackValue, undefined);
  return inverse;
}

/** Rolls back a change that a crash or a full disk interrupted. */
export const appointmentChangeReconciler: Reconciler = {
  name: 'appointmentChange',
  topics: [rollbackValue.key],
  reconcile: async (runtime) => rollBackInterruptedChange(runtime),
};
