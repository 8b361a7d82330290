import { HOUR_MS } from '../../lib/dates';
import { getNow } from '../clock.service';
import type { Reconciler } from '../reconcile/reconciler';

/** A share target can still be reading its file when the app returns to the foreground. */
const RETENTION_MS = HOUR_MS;

export const temporaryFilesReconciler: Reconciler = {
  name: 'temporaryFiles',
  topics: [],
  reconcile: (runtime) =>
    runtime.ports.fileSharing.removeTemporaryFiles(new Date(getNow(runtime).getTime() - RETENTION_MS)),
};
