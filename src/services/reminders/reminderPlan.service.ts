import { planReminders, type ReminderPlan } from '../../domain/reminders/planReminders';
import type { Reminder, ReminderWindow } from '../../domain/reminders/reminder';
import { getNow } from '../clock.service';
import type { Runtime } from '../runtime';
import { getNotificationStatus, type NotificationStatus } from './notificationAccess.service';
import { REMINDER_SOURCES } from './sources';

export function listAllReminders(runtime: Runtime, window: ReminderWindow): Reminder[] {
  return REMINDER_SOURCES.flatMap((source) => source.listReminders(runtime, window));
}

export function getReminderPlan(runtime: Runtime, maxCount: number, now = getNow(runtime)): ReminderPlan {
  return planReminders({ now, maxCount, listReminders: (window) => listAllReminders(runtime, window) });
}

/** Returns the status when it keeps an existing reminder from arriving on time. */
export function getBlockingStatus(runtime: Runtime): Exclude<NotificationStatus, 'granted'> | undefined {
  const status = getNotificationStatus(runtime);
  if (status === undefined || status === 'granted') return undefined;
  return getReminderPlan(runtime, 1).reminders.length > 0 ? status : undefined;
}
