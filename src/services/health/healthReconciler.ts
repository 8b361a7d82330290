import { getQueueKey } from '../../storage/ChangeQueue';
import { storeSubscriptionValue } from '../entitlement.service';
import type { Reconciler } from '../reconcile/reconciler';
import { runReconciler } from '../reconcile/runReconciler';
import type { Runtime } from '../runtime';
import { exportChanges } from './exportChanges.service';
import { enabledAccessValue } from './healthSettings.service';
import { getHealthAvailability, refreshHealthStatus } from './healthStatus.service';
import { importChanges } from './importChanges.service';

async function exchangeChanges(runtime: Runtime): Promise<void> {
  await refreshHealthStatus(runtime);
  // The queue keeps its changes while the platform is being installed or updated.
  if (getHealthAvailability(runtime) !== 'available') return;
  try {
    await exportChanges(runtime);
  } finally {
    await importChanges(runtime);
  }
}

export const healthReconciler: Reconciler = {
  name: 'health',
  topics: [getQueueKey('health'), enabledAccessValue.key, storeSubscriptionValue.key],
  reconcile: exchangeChanges,
};

export function reconcileHealth(runtime: Runtime): Promise<void> {
  return runReconciler(runtime, healthReconciler);
}
