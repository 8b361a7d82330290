import type { Reconciler } from '../reconcile/reconciler';

export const watchReconciler: Reconciler = { name: 'watch', topics: [], reconcile: async () => {} };
