import { compareStrings } from '../../lib/collections';
import { DAY_MS } from '../../lib/dates';
import type { Reminder, ReminderWindow } from './reminder';

/** No reminder is planned further ahead than this. */
const HORIZON_DAYS = 400;

/**
 * The end of each successive read, in days from now. A dense schedule fills the plan in the first reads and
 * never pays for the later ones. The last read only detects a schedule that continues past the horizon.
 */
const WINDOW_END_DAYS = [4, 10, 24, 64, 160, HORIZON_DAYS, 2 * HORIZON_DAYS];

export interface ReminderPlan {
  /** Ordered by time. Every reminder from now to the last of these is included. */
  reminders: Reminder[];
  /** Later reminders exist, so the last notification must ask the patient to open the app. */
  isTruncated: boolean;
}

interface PlanRequest {
  now: Date;
  maxCount: number;
  /** Returns the reminders of every source whose time is in `window`, in any order. */
  listReminders(window: ReminderWindow): Reminder[];
}

/** Reads until more than `maxCount` reminders are found or no window is left. */
function collectReminders({ now, maxCount, listReminders }: PlanRequest): Reminder[] {
  const reminders: Reminder[] = [];
  // A trigger must be in the future, so the window excludes `now`.
  let from = new Date(now.getTime() + 1);
  for (const dayCount of WINDOW_END_DAYS) {
    const to = new Date(now.getTime() + dayCount * DAY_MS);
    reminders.push(...listReminders({ from, to }));
    if (reminders.length > maxCount) break;
    from = to;
  }
  return reminders.sort(
    (left, right) => compareStrings(left.at, right.at) || compareStrings(left.id, right.id),
  );
}

/** Selects the next `maxCount` reminders, or fewer, over all sources. */
export function planReminders(request: PlanRequest): ReminderPlan {
  const candidates = collectReminders(request);
  const horizon = new Date(request.now.getTime() + HORIZON_DAYS * DAY_MS).toISOString();
  const fitting = candidates.slice(0, request.maxCount).filter(({ at }) => at < horizon);
  const firstOmitted = candidates[fitting.length];
  if (!firstOmitted) return { reminders: fitting, isTruncated: false };

  // Reminders that share an instant are kept or omitted together, unless that would empty the plan.
  const earlier = fitting.filter(({ at }) => at < firstOmitted.at);
  return { reminders: earlier.length > 0 ? earlier : fitting, isTruncated: true };
}
