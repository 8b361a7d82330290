import type { Reconciler } from '../reconcile/reconciler';

export const widgetReconciler: Reconciler = { name: 'widget', topics: [], reconcile: async () => {} };
