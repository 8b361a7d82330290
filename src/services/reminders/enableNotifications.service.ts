import type { Runtime } from '../runtime';
import {
  canNotify,
  getNotificationStatus,
  requestNotificationPermission,
} from './notificationAccess.service';
import { setDetailsShown, wereDetailsOffered } from './reminderDetails.service';
import { reconcileReminders } from './reminderReconciler';

/**
 * Asks for permission unless it has been answered, then schedules the reminders. Resolves to true, once per
 * installation, when the caller must offer "Show details in reminders".
 */
export async function enableNotifications(runtime: Runtime): Promise<boolean> {
  const status = await requestNotificationPermission(runtime);
  void reconcileReminders(runtime);
  if (!canNotify(status) || wereDetailsOffered(runtime)) return false;
  setDetailsShown(runtime, false);
  return true;
}

/** Opens the system page that can change the current status. The reconciler runs when the app returns. */
export function openNotificationSettings(runtime: Runtime): Promise<void> {
  const { notifications } = runtime.ports;
  return getNotificationStatus(runtime) === 'inexact'
    ? notifications.openAlarmSettings()
    : notifications.openPermissionSettings();
}
