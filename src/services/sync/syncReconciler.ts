import type { Reconciler } from '../reconcile/reconciler';

export const syncReconciler: Reconciler = { name: 'sync', topics: [], reconcile: async () => {} };
