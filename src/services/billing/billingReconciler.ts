import { persistTrialStart } from '../entitlement.service';
import { isSetupComplete } from '../profile.service';
import type { Reconciler } from '../reconcile/reconciler';
import { runReconciler } from '../reconcile/runReconciler';
import type { Runtime } from '../runtime';
import { refreshSubscription } from './billing.service';

export const billingReconciler: Reconciler = {
  name: 'billing',
  // A restored or synced period can still be open although this device is subscribed.
  topics: ['lapsedPeriod'],
  async reconcile(runtime) {
    // A profile that arrived by restore or sync did not pass through setup.
    if (isSetupComplete(runtime)) persistTrialStart(runtime);
    await refreshSubscription(runtime);
  },
};

/** Refreshes the subscription now and after each store transaction, until the returned function is called. */
export function watchSubscription(runtime: Runtime): () => void {
  function requestRefresh(): void {
    void runReconciler(runtime, billingReconciler);
  }

  requestRefresh();
  return runtime.ports.billing.addTransactionListener(requestRefresh);
}
