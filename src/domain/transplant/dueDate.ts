import { countDaysBetween, type CalendarDate } from '../../lib/dates';

const NOTICE_DAY_COUNT = 7;

/** A sample or a hold follow-up needs attention from `NOTICE_DAY_COUNT` days before `dueOn`. */
export function isDue(dueOn: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(today, dueOn) <= NOTICE_DAY_COUNT;
}
