import { z } from 'zod';

import type { NotificationAccess } from '../../ports/Notifications';
import { defineDeviceValue } from '../../storage/DeviceState';
import { defineSessionValue } from '../../storage/SessionState';
import type { Runtime } from '../runtime';

/** `inexact` is granted, but without Android's exact alarms. */
export type NotificationStatus = 'undetermined' | 'denied' | 'inexact' | 'granted';

const wasRequestedValue = defineDeviceValue('wasNotificationPermissionRequested', z.boolean(), false);
const statusValue = defineSessionValue<NotificationStatus | undefined>('notificationStatus', undefined);

function resolveStatus(access: NotificationAccess, wasRequested: boolean): NotificationStatus {
  if (access.permission === 'granted') return access.hasExactAlarms ? 'granted' : 'inexact';
  // Android reports `denied` before the first request too.
  return wasRequested ? access.permission : 'undetermined';
}

export function canNotify(status: NotificationStatus): boolean {
  return status === 'granted' || status === 'inexact';
}

/** Returns `undefined` until the first `refreshNotificationStatus` has finished. */
export function getNotificationStatus(runtime: Runtime): NotificationStatus | undefined {
  return runtime.sessionState.get(statusValue);
}

export async function refreshNotificationStatus(runtime: Runtime): Promise<NotificationStatus> {
  const access = await runtime.ports.notifications.getAccess();
  const status = resolveStatus(access, runtime.deviceState.get(wasRequestedValue));
  runtime.sessionState.set(statusValue, status);
  return status;
}

/** Shows the system prompt unless it has been answered, and returns the resulting status. */
export async function requestNotificationPermission(runtime: Runtime): Promise<NotificationStatus> {
  const status = await refreshNotificationStatus(runtime);
  if (status !== 'undetermined') return status;
  await runtime.ports.notifications.requestPermission();
  runtime.deviceState.set(wasRequestedValue, true);
  return refreshNotificationStatus(runtime);
}
