import type {
  Reminder,
  ReminderData,
  ReminderMessage,
  ReminderWindow,
} from '../../domain/reminders/reminder';
import type { Runtime } from '../runtime';

/** One area's contribution to the reminder plan. */
export interface ReminderSource {
  /** The collection names and device value keys that `listReminders` and `listAlerts` read. */
  topics: readonly string[];
  /**
   * Returns every reminder whose time is in `window`, which can start in the past, in any order. Each one
   * uses a pending notification, so items that share a time, such as doses, must share a reminder. A delivered
   * notification is removed once its reminder is no longer listed.
   */
  listReminders(runtime: Runtime, window: ReminderWindow): Reminder[];
  /**
   * Returns the conditions that hold now, such as low stock. An alert is shown at once, and not again while it
   * stays listed. Once it is no longer listed, it is removed and can be shown again.
   */
  listAlerts?(runtime: Runtime): ReminderMessage[];
  /** By `ReminderAction.id`. A handler can run with no React tree, hours late, and twice for one press. */
  actionHandlers?: Readonly<Record<string, (runtime: Runtime, data: ReminderData) => void>>;
}
