import { watchMessageSchema } from '../../domain/watch/watch';
import type { Ports } from '../../ports';
import type { WatchArrival } from '../../ports/WatchConnection';
import { parseJson } from '../../storage/parseJson';
import { isLapsed, storeSubscriptionValue } from '../entitlement.service';
import { isSetupComplete } from '../profile.service';
import type { Reconciler } from '../reconcile/reconciler';
import { runReconciler } from '../reconcile/runReconciler';
import { findRuntime, type Runtime } from '../runtime';
import { widgetReconciler } from '../widgets/widgetReconciler';
import {
  acknowledgedIdsValue,
  applyWatchMessage,
  buildWatchContext,
  complicationAmountValue,
} from './watch.service';

/** Keeps the context small. The watch resends a message whose acknowledgment it missed. */
const MAX_ACKNOWLEDGED_ID_COUNT = 200;

/** Discards an invalid message, and one left from before Erase all data. Both are acknowledged, so the watch stops resending. */
function importArrivals(runtime: Runtime, arrivals: readonly WatchArrival[]): void {
  const messageIds = arrivals.map(({ messageId }) => messageId);
  const acknowledgedIds = runtime.deviceState.get(acknowledgedIdsValue);
  for (const { messageId, json } of arrivals) {
    const message = parseJson(json, watchMessageSchema);
    if (message && isSetupComplete(runtime) && !acknowledgedIds.includes(messageId))
      applyWatchMessage(runtime, message);
  }
  const earlierIds = acknowledgedIds.filter((id) => !messageIds.includes(id));
  runtime.deviceState.set(acknowledgedIdsValue, [
    ...earlierIds.slice(-MAX_ACKNOWLEDGED_ID_COUNT),
    ...messageIds,
  ]);
}

/** While lapsed, arrivals stay on disk, so a drink logged just before a lapse is not lost. */
async function reconcileWatch(runtime: Runtime): Promise<void> {
  const { watchConnection } = runtime.ports;
  if (!watchConnection.isSupported()) return;

  const arrivals = await watchConnection.listArrivals();
  if (arrivals.length > 0 && !isLapsed(runtime)) {
    runtime.changes.runBatch(() => importArrivals(runtime, arrivals));
    await watchConnection.removeArrivals(arrivals.map(({ messageId }) => messageId));
  }
  await watchConnection.sendContext(buildWatchContext(runtime));
}

export const watchReconciler: Reconciler = {
  name: 'watch',
  topics: ['fluidEntry', 'profile', complicationAmountValue.key, storeSubscriptionValue.key],
  reconcile: reconcileWatch,
};

/** Needs no React tree, so it also updates the widgets, which show the same total. */
export function registerWatchHandler(ports: Ports): void {
  ports.watchConnection.setHandler(() => {
    const runtime = findRuntime(ports);
    if (!runtime) return;
    void runReconciler(runtime, watchReconciler).then(() => runReconciler(runtime, widgetReconciler));
  });
}
