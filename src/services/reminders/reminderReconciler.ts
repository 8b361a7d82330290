import { z } from 'zod';

import { HOUR_MS } from '../../lib/dates';
import type { NotificationSummary } from '../../ports/Notifications';
import { defineDeviceValue } from '../../storage/DeviceState';
import { defineSessionValue } from '../../storage/SessionState';
import { getNow } from '../clock.service';
import type { Reconciler } from '../reconcile/reconciler';
import { runReconciler } from '../reconcile/runReconciler';
import type { Runtime } from '../runtime';
import { canNotify, refreshNotificationStatus, type NotificationStatus } from './notificationAccess.service';
import { createNotificationContent, createScheduledNotifications } from './notificationContent';
import { areDetailsShown, showDetailsValue } from './reminderDetails.service';
import { getReminderPlan, listAllReminders } from './reminderPlan.service';
import { REMINDER_SOURCES } from './sources';

/** How long a trigger whose time has passed may wait for Android to deliver it. */
const MAX_DELIVERY_DELAY_MS = 2 * HOUR_MS;

/**
 * The serialized content of each trigger that this process created, by id. A cold start has none and so
 * re-creates every trigger, because a force stop clears Android's alarms but not the list of pending ids.
 */
const signaturesValue = defineSessionValue<ReadonlyMap<string, string>>('triggerSignatures', new Map());

const shownAlertIdsValue = defineDeviceValue('shownAlertIds', z.array(z.string()), []);

function isStillListed(runtime: Runtime, id: string, at: string): boolean {
  const window = { from: new Date(at), to: new Date(Date.parse(at) + 1) };
  return listAllReminders(runtime, window).some((reminder) => reminder.id === id);
}

function isAwaitingDelivery(runtime: Runtime, { id, at }: NotificationSummary, now: Date): boolean {
  if (at === undefined) return false;
  const delayMs = now.getTime() - Date.parse(at);
  return delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS && isStillListed(runtime, id, at);
}

async function reconcilePending(runtime: Runtime, status: NotificationStatus): Promise<void> {
  const { notifications } = runtime.ports;
  const pending = await notifications.listPending();
  const now = getNow(runtime);
  const overdue = pending.filter((notification) => isAwaitingDelivery(runtime, notification, now));
  const planned = canNotify(status)
    ? createScheduledNotifications(
        getReminderPlan(runtime, notifications.maxPendingCount - overdue.length, now),
        areDetailsShown(runtime),
      )
    : [];

  // Cancelling comes first, so that the count never exceeds the platform's limit.
  const keptIds = new Set([...overdue, ...planned].map(({ id }) => id));
  for (const { id } of pending) {
    if (!keptIds.has(id)) await notifications.cancelPending(id);
  }

  const pendingIds = new Set(pending.map(({ id }) => id));
  const previousSignatures = runtime.sessionState.get(signaturesValue);
  const signatures = new Map<string, string>();
  try {
    for (const notification of planned) {
      const { id } = notification;
      const signature = JSON.stringify([notification, status]);
      const isCurrent = pendingIds.has(id) && previousSignatures.get(id) === signature;
      if (!isCurrent) await notifications.schedule(notification, status === 'granted');
      signatures.set(id, signature);
    }
  } finally {
    runtime.sessionState.set(signaturesValue, signatures);
  }
}

async function removeObsoleteShown(runtime: Runtime): Promise<void> {
  const { notifications } = runtime.ports;
  for (const { id, at } of await notifications.listShown()) {
    if (at !== undefined && !isStillListed(runtime, id, at)) await notifications.removeShown(id);
  }
}

async function reconcileAlerts(runtime: Runtime, status: NotificationStatus): Promise<void> {
  const { deviceState, ports } = runtime;
  const alerts = REMINDER_SOURCES.flatMap((source) => source.listAlerts?.(runtime) ?? []);
  const shownIds = new Set(deviceState.get(shownAlertIdsValue));

  for (const id of [...shownIds].filter((shownId) => !alerts.some((alert) => alert.id === shownId))) {
    await ports.notifications.removeShown(id);
    shownIds.delete(id);
    deviceState.set(shownAlertIdsValue, [...shownIds]);
  }
  if (!canNotify(status)) return;
  for (const alert of alerts.filter(({ id }) => !shownIds.has(id))) {
    await ports.notifications.show(createNotificationContent(alert, areDetailsShown(runtime)));
    shownIds.add(alert.id);
    deviceState.set(shownAlertIdsValue, [...shownIds]);
  }
}

export const reminderReconciler: Reconciler = {
  name: 'reminders',
  topics: [showDetailsValue.key, ...REMINDER_SOURCES.flatMap(({ topics }) => topics)],
  async reconcile(runtime) {
    const status = await refreshNotificationStatus(runtime);
    await reconcilePending(runtime, status);
    await removeObsoleteShown(runtime);
    await reconcileAlerts(runtime, status);
  },
};

/** Never rejects: a failure is available from `getReconcileFailure`. */
export function reconcileReminders(runtime: Runtime): Promise<void> {
  return runReconciler(runtime, reminderReconciler);
}
