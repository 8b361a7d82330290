import type { Reconciler } from '../reconcile/reconciler';

export const billingReconciler: Reconciler = { name: 'billing', topics: [], reconcile: async () => {} };
