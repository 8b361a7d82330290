import type { Instant } from '../../lib/dates';

export type ReminderKind = 'dialysis' | 'dose' | 'refill' | 'appointment' | 'transplant';

export interface ReminderText {
  title: string;
  body: string;
}

export interface Reminder {
  /** Deterministic: the same occurrence has the same id in every plan. */
  id: string;
  kind: ReminderKind;
  at: Instant;
  /** The deep link path that a tap opens, such as `/dialysis/new`. */
  link: string;
  /** Shown in the app, and in notifications when "Show details in reminders" is on. */
  detailedText: ReminderText;
  /** Names no medicine, test or value. */
  privateText: ReminderText;
}

/** `from` is inclusive and `to` is exclusive. */
export interface ReminderWindow {
  from: Date;
  to: Date;
}
