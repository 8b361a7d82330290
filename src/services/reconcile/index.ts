import { billingReconciler } from '../billing/billingReconciler';
import { reminderReconciler } from '../reminders/reminderReconciler';
import type { Runtime } from '../runtime';
import { tombstoneReconciler } from '../storage.service';
import type { Reconciler } from './reconciler';
import { runReconciler } from './runReconciler';

export const RECONCILERS: readonly Reconciler[] = [
  billingReconciler,
  reminderReconciler,
  tombstoneReconciler,
];

export async function runAllReconcilers(runtime: Runtime): Promise<void> {
  await Promise.all(RECONCILERS.map((reconciler) => runReconciler(runtime, reconciler)));
}
