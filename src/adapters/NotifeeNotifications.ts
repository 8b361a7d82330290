import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { ReminderAction, ReminderData } from '../domain/reminders/reminder';
import { t } from '../i18n';
import type {
  NotificationAccess,
  NotificationContent,
  NotificationEvent,
  NotificationHandler,
  NotificationPermission,
  Notifications,
  NotificationSummary,
  ScheduledNotification,
} from '../ports/Notifications';

const CHANNEL_ID = 'reminders';
const SMALL_ICON = 'notification_icon';
/** Notifee's id for a tap on the notification itself, and its name for the main activity. */
const DEFAULT_PRESS = { id: 'default', launchActivity: 'default' };

/** `rendayLink` and `rendayAt` are stored beside the reminder's own data. */
function readData(notification: Notification | undefined): ReminderData {
  return Object.fromEntries(
    Object.entries(notification?.data ?? {}).map(([key, value]) => [key, String(value)]),
  );
}

function toSummaries(entries: readonly { notification: Notification }[]): NotificationSummary[] {
  return entries.flatMap(({ notification }) =>
    notification.id === undefined ? [] : [{ id: notification.id, at: readData(notification).rendayAt }],
  );
}

function toNotificationEvent({ type, detail }: Event): NotificationEvent | undefined {
  const { rendayLink: link = '/', rendayAt, ...data } = readData(detail.notification);
  // `show` also raises DELIVERED, but only a delivered trigger frees a pending slot.
  if (type === EventType.DELIVERED && rendayAt !== undefined) return { type: 'delivered' };
  if (type === EventType.PRESS) return { type: 'press', link };
  if (type === EventType.ACTION_PRESS && detail.pressAction) {
    return { type: 'action', actionId: detail.pressAction.id, link, data };
  }
  return undefined;
}

function getCategoryId(actions: readonly ReminderAction[]): string {
  return actions.map(({ id, label }) => `${id}:${label}`).join(',');
}

/** On Android, Notifee renders the title and the body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS === 'ios') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function toNotifeeNotification(content: NotificationContent, at?: string): Notification {
  const { id, link, actions, data } = content;
  const body = escapeText(content.body);
  return {
    id,
    title: escapeText(content.title),
    body,
    data: { ...data, rendayLink: link, ...(at && { rendayAt: at }) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON,
      category: AndroidCategory.REMINDER,
      // Android 7 has no channels and reads the importance and the sound from here.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      pressAction: DEFAULT_PRESS,
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      actions: actions.map((action) => ({
        title: action.label,
        pressAction: action.opensApp ? { ...DEFAULT_PRESS, id: action.id } : { id: action.id },
      })),
    },
    ios: { sound: 'default', ...(actions.length > 0 && { categoryId: getCategoryId(actions) }) },
  };
}

async function getPermission(status: AuthorizationStatus): Promise<NotificationPermission> {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  const isBlocked = status === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(CHANNEL_ID));
  return isBlocked ? 'denied' : 'granted';
}

export class NotifeeNotifications implements Notifications {
  /** iOS keeps 64 pending requests, and Notifee documents 50 for Android. */
  readonly maxPendingCount = Platform.OS === 'ios' ? 60 : 50;

  private hasChannel = false;
  private categories: ReadonlyMap<string, readonly ReminderAction[]> = new Map();
  private unsubscribeForeground: (() => void) | undefined;

  async getAccess(): Promise<NotificationAccess> {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    return {
      permission: await getPermission(authorizationStatus),
      hasExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  }

  async requestPermission(): Promise<void> {
    await notifee.requestPermission();
  }

  openPermissionSettings(): Promise<void> {
    // Notifee's own call does nothing on iOS.
    return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
  }

  openAlarmSettings(): Promise<void> {
    return notifee.openAlarmPermissionSettings();
  }

  async schedule(notification: ScheduledNotification, isExact: boolean): Promise<void> {
    await this.prepareDelivery(notification.actions);
    const notifeeNotification = toNotifeeNotification(notification, notification.at);
    const timestamp = Date.parse(notification.at);
    // The time can pass between planning and this call, and Notifee throws for a past timestamp.
    if (timestamp <= Date.now()) {
      await notifee.displayNotification(notifeeNotification);
      return;
    }
    await notifee.createTriggerNotification(notifeeNotification, {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Without the exact alarm grant, Android discards a trigger that has `alarmManager` and raises no error.
      ...(isExact && { alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } }),
    });
  }

  async show(notification: NotificationContent): Promise<void> {
    await this.prepareDelivery(notification.actions);
    await notifee.displayNotification(toNotifeeNotification(notification));
  }

  async listPending(): Promise<NotificationSummary[]> {
    return toSummaries(await notifee.getTriggerNotifications());
  }

  async listShown(): Promise<NotificationSummary[]> {
    return toSummaries(await notifee.getDisplayedNotifications());
  }

  cancelPending(id: string): Promise<void> {
    return notifee.cancelTriggerNotification(id);
  }

  removeShown(id: string): Promise<void> {
    return notifee.cancelDisplayedNotification(id);
  }

  setHandler(handler: NotificationHandler): void {
    async function forwardEvent(notifeeEvent: Event): Promise<void> {
      const event = toNotificationEvent(notifeeEvent);
      if (event) await handler(event);
    }

    notifee.onBackgroundEvent(forwardEvent);
    this.unsubscribeForeground?.();
    this.unsubscribeForeground = notifee.onForegroundEvent(forwardEvent);

    // iOS sends the tap that launched the app as a foreground event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then(async (initial) => {
        if (initial?.pressAction?.id !== DEFAULT_PRESS.id) return;
        await forwardEvent({ type: EventType.PRESS, detail: initial });
      });
    }
  }

  private prepareDelivery(actions: readonly ReminderAction[]): Promise<void> {
    return Platform.OS === 'ios' ? this.registerCategory(actions) : this.createChannel();
  }

  private async createChannel(): Promise<void> {
    if (this.hasChannel) return;
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: t('reminders.channelName'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    this.hasChannel = true;
  }

  /** `setNotificationCategories` replaces every category, so the earlier ones are sent again. */
  private async registerCategory(actions: readonly ReminderAction[]): Promise<void> {
    const categoryId = getCategoryId(actions);
    if (actions.length === 0 || this.categories.has(categoryId)) return;
    const categories = new Map(this.categories).set(categoryId, actions);
    await notifee.setNotificationCategories(
      [...categories].map(([id, categoryActions]) => ({
        id,
        // A cold background launch may run no JavaScript, which would lose the action.
        actions: categoryActions.map((action) => ({ id: action.id, title: action.label, foreground: true })),
      })),
    );
    this.categories = categories;
  }
}
