import type { Reminder, ReminderWindow } from '../../domain/reminders/reminder';
import type { Runtime } from '../runtime';

/** One area's contribution to the reminder plan. */
export interface ReminderSource {
  /** The collection names and device value keys that `listReminders` reads. */
  topics: readonly string[];
  /** Returns every reminder whose time is in `window`, which can start in the past, in any order. */
  listReminders(runtime: Runtime, window: ReminderWindow): Reminder[];
}
