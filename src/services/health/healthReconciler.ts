import type { Reconciler } from '../reconcile/reconciler';

export const healthReconciler: Reconciler = { name: 'health', topics: [], reconcile: async () => {} };
