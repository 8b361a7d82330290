import type { Reconciler } from '../reconcile/reconciler';

export const calendarReconciler: Reconciler = { name: 'calendar', topics: [], reconcile: async () => {} };
