import type { ReminderPlan } from '../../domain/reminders/planReminders';
import type { ReminderMessage } from '../../domain/reminders/reminder';
import { t } from '../../i18n';
import type { NotificationContent, ScheduledNotification } from '../../ports/Notifications';

export function createNotificationContent(
  { id, link, detailedText, privateText, actions = [], data = {} }: ReminderMessage,
  hasDetails: boolean,
): NotificationContent {
  return { id, link, actions, data, ...(hasDetails ? detailedText : privateText) };
}

export function createScheduledNotifications(
  { reminders, isTruncated }: ReminderPlan,
  hasDetails: boolean,
): ScheduledNotification[] {
  return reminders.map((reminder, index) => {
    const notification = { ...createNotificationContent(reminder, hasDetails), at: reminder.at };
    const isFinal = isTruncated && index === reminders.length - 1;
    // The request comes first, because a collapsed notification shows only its first line.
    return isFinal
      ? { ...notification, body: `${t('reminders.openAppRequest')}\n${notification.body}` }
      : notification;
  });
}
