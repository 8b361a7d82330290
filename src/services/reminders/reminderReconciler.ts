import type { Reconciler } from '../reconcile/reconciler';

export const reminderReconciler: Reconciler = { name: 'reminders', topics: [], reconcile: async () => {} };
