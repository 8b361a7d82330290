import type { ReminderAction, ReminderData, ReminderText } from '../domain/reminders/reminder';
import type { Instant } from '../lib/dates';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface NotificationAccess {
  /** Android reports `denied` before the first request too. */
  permission: NotificationPermission;
  /** False on Android without the "Alarms & reminders" grant: notifications still come, but can be late. */
  hasExactAlarms: boolean;
}

export interface NotificationContent extends ReminderText {
  id: string;
  /** The deep link path that a tap opens. */
  link: string;
  actions: readonly ReminderAction[];
  data: ReminderData;
}

export interface ScheduledNotification extends NotificationContent {
  at: Instant;
}

export interface NotificationSummary {
  id: string;
  /** Absent for a notification that `show` posted. */
  at?: Instant;
}

export type NotificationEvent =
  | { type: 'delivered' }
  | { type: 'press'; link: string }
  | { type: 'action'; actionId: string; link: string; data: ReminderData };

/** Can receive the same event twice, and an action hours after its notification was shown. */
export type NotificationHandler = (event: NotificationEvent) => Promise<void>;

export interface Notifications {
  /** The most notifications that may be pending at once. */
  readonly maxPendingCount: number;
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system prompt, if the system still allows one, and resolves when it is answered. */
  requestPermission(): Promise<void>;
  openPermissionSettings(): Promise<void>;
  openAlarmSettings(): Promise<void>;
  /** Creates a one-shot trigger, replacing a pending notification that has the same id. */
  schedule(notification: ScheduledNotification, isExact: boolean): Promise<void>;
  show(notification: NotificationContent): Promise<void>;
  listPending(): Promise<NotificationSummary[]>;
  listShown(): Promise<NotificationSummary[]>;
  cancelPending(id: string): Promise<void>;
  removeShown(id: string): Promise<void>;
  /** Replaces the handler of foreground and background events, and of the tap that launched the app. */
  setHandler(handler: NotificationHandler): void;
}
