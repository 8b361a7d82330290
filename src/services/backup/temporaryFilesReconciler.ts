import type { Reconciler } from '../reconcile/reconciler';

export const temporaryFilesReconciler: Reconciler = {
  name: 'temporaryFiles',
  topics: [],
  reconcile: async () => {},
};
