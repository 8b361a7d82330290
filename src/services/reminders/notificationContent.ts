import type { ReminderPlan } from '../../domain/reminders/planReminders';
import type { ReminderMessage, ReminderText } from '../../domain/reminders/reminder';
import { t } from '../../i18n';
import type { NotificationContent, ScheduledNotification } from '../../ports/Notifications';

export function getPrivateText({ privateBody }: ReminderMessage): ReminderText {
  return { title: t('reminders.private.title'), body: privateBody ?? t('reminders.private.body') };
}

export function createNotificationContent(
  message: ReminderMessage,
  hasDetails: boolean,
): NotificationContent {
  const { id, link, detailedText, actions = [], data = {} } = message;
  return { id, link, actions, data, ...(hasDetails ? detailedText : getPrivateText(message)) };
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
