import { removeMirroredEvents } from './appointments/calendarReconciler';
import {
  earliestLapseStartValue,
  persistTrialStart,
  storeSubscriptionValue,
  trialStartValue,
} from './entitlement.service';
import { disableHealthSync } from './health/healthSettings.service';
import { runReconciler } from './reconcile/runReconciler';
import { reminderReconciler } from './reminders/reminderReconciler';
import type { Runtime } from './runtime';
import { eraseStorage } from './storage.service';
import { disconnectSync } from './sync/connection.service';
import { watchReconciler } from './watch/watchReconciler';
import { widgetReconciler } from './widgets/widgetReconciler';

/** Erasing must not restart the trial or end a subscription. */
const KEPT_VALUES = [trialStartValue, storeSubscriptionValue, earliestLapseStartValue];

export interface EraseResult {
  /** The calendar failed, so the patient has to delete the mirrored events. */
  areCalendarEventsLeft: boolean;
}

/** The reminder reconciler cannot do this, because the ids of the shown alerts were erased. */
async function removeShownNotifications({ ports: { notifications } }: Runtime): Promise<void> {
  for (const { id } of await notifications.listShown()) await notifications.removeShown(id);
}

/** While lapsed, the watch reconciler keeps these drinks and would import them after a new subscription. */
async function discardWatchArrivals({ ports: { watchConnection } }: Runtime): Promise<void> {
  if (!watchConnection.isSupported()) return;
  const arrivals = await watchConnection.listArrivals();
  await watchConnection.removeArrivals(arrivals.map(({ messageId }) => messageId));
}

/** Never rejects. A reconciler that fails runs again on the next foreground. */
async function clearDeviceSurfaces(runtime: Runtime): Promise<void> {
  await Promise.allSettled([
    runReconciler(runtime, reminderReconciler).then(() => removeShownNotifications(runtime)),
    runReconciler(runtime, widgetReconciler),
    runReconciler(runtime, watchReconciler),
    discardWatchArrivals(runtime),
    runtime.ports.fileSharing.removeTemporaryFiles(),
  ]);
}

/**
 * Removes everything on this device and writes no tombstones, so a synced copy stays. It also works while
 * lapsed. Rejects, with every record intact, when sync cannot be turned off.
 */
export async function eraseAllData(runtime: Runtime): Promise<EraseResult> {
  persistTrialStart(runtime);
  disableHealthSync(runtime);
  await disconnectSync(runtime);
  // A failing calendar must not keep the patient from erasing.
  const [calendarRemoval] = await Promise.allSettled([removeMirroredEvents(runtime)]);
  eraseStorage(runtime, KEPT_VALUES);
  await clearDeviceSurfaces(runtime);
  return { areCalendarEventsLeft: calendarRemoval.status === 'rejected' };
}
