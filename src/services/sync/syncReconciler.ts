import { COLLECTION_NAMES } from '../../storage/collections';
import { MINUTE_TOPIC } from '../clock.service';
import type { Reconciler } from '../reconcile/reconciler';
import { isSyncEnabled } from './connection.service';
import { syncWhenDue } from './sync.service';
import { syncAccountValue } from './syncState';

/** The app's minute timer drives polling and retries, so sync has no timer of its own to stop. */
export const syncReconciler: Reconciler = {
  name: 'sync',
  topics: [...COLLECTION_NAMES, syncAccountValue.key, MINUTE_TOPIC],
  async reconcile(runtime) {
    // The run is not awaited: a background handler waits for every reconciler, and must not wait on the network.
    if (isSyncEnabled(runtime)) void syncWhenDue(runtime);
  },
};
