import type { Instant } from '../../lib/dates';

export type ReminderKind = 'dialysis' | 'dose' | 'refill' | 'appointment' | 'transplant';

export interface ReminderText {
  title: string;
  body: string;
}

/** A button on a notification. */
export interface ReminderAction {
  /** The key of its handler in `ReminderSource.actionHandlers`. */
  id: string;
  label: string;
  /** Opens the app on Android. On iOS every action opens it. */
  opensApp?: boolean;
}

/** The operating system stores this with the notification, so every value is a string. */
export type ReminderData = Readonly<Record<string, string>>;

/** A notification with no time. */
export interface ReminderMessage {
  /** Deterministic: the same occurrence has the same id in every plan. */
  id: string;
  kind: ReminderKind;
  /** The deep link path that a tap opens, such as `/dialysis/new`. */
  link: string;
  /** Shown in the app, and in notifications when "Show details in reminders" is on. */
  detailedText: ReminderText;
  /** The body while details are hidden. It names no medicine, test or value. Absent means a generic sentence. */
  privateBody?: string;
  actions?: readonly ReminderAction[];
  /** Passed to the action's handler. */
  data?: ReminderData;
}

export interface Reminder extends ReminderMessage {
  at: Instant;
}

/** `from` is inclusive and `to` is exclusive. */
export interface ReminderWindow {
  from: Date;
  to: Date;
}
