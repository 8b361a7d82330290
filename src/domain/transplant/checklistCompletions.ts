import type { CalendarDate } from '../../lib/dates';
import { evaluateItem, isCurrent, type ChecklistItem } from './checklist';

/** Returns every date on which `item` was done, newest first. */
export function listCompletionDates({ doneAt, earlierDates }: ChecklistItem): CalendarDate[] {
  return doneAt === undefined ? earlierDates : [doneAt, ...earlierDates];
}

function sortDates(dates: readonly CalendarDate[]): CalendarDate[] {
  return [...new Set(dates)].sort().reverse();
}

/** Makes the newest of `dates` the item's `doneAt`. With no dates the item is not done. */
function setCompletionDates(item: ChecklistItem, dates: readonly CalendarDate[]): ChecklistItem {
  const [doneAt, ...earlierDates] = sortDates(dates);
  return { ...item, done: doneAt !== undefined, doneAt, earlierDates };
}

/**
 * Completes or renews `item`. A new latest date clears the booking and `centerHasResult`. An older date only
 * joins the history.
 */
export function addCompletion(item: ChecklistItem, date: CalendarDate): ChecklistItem {
  const completed = setCompletionDates(item, [date, ...listCompletionDates(item)]);
  if (completed.doneAt === item.doneAt) return completed;
  return {
    ...completed,
    bookedOn: undefined,
    appointmentId: undefined,
    isNotNeeded: false,
    centerHasResult: false,
  };
}

export function correctCompletion(
  item: ChecklistItem,
  oldDate: CalendarDate,
  newDate: CalendarDate,
): ChecklistItem {
  const dates = listCompletionDates(item).map((date) => (date === oldDate ? newDate : date));
  return item.done ? setCompletionDates(item, dates) : { ...item, earlierDates: sortDates(dates) };
}

/** Removing `doneAt` makes the previous completion the latest one. */
export function removeCompletion(item: ChecklistItem, removedDate: CalendarDate): ChecklistItem {
  const earlierDates = item.earlierDates.filter((date) => date !== removedDate);
  if (removedDate !== item.doneAt) return { ...item, earlierDates };
  return { ...setCompletionDates(item, earlierDates), centerHasResult: false };
}

/**
 * Unchecks `item`. A completion dated `today` is discarded as a mistaken tap, so an expired item returns to
 * expired. Any other completion stays in the history.
 */
export function uncheckItem(item: ChecklistItem, today: CalendarDate): ChecklistItem {
  const reverted = removeCompletion(item, today);
  if (evaluateItem(reverted, today).status === 'expired') return reverted;
  return {
    ...reverted,
    done: false,
    doneAt: undefined,
    earlierDates: listCompletionDates(reverted),
    centerHasResult: false,
  };
}

/**
 * Checks `item`. An unchecked item whose last completion is still valid gets that date back, so that two taps
 * do not extend its validity. Any other item, and one whose booked date has arrived, is completed `today`.
 */
export function checkItem(item: ChecklistItem, today: CalendarDate): ChecklistItem {
  const restored = setCompletionDates(item, listCompletionDates(item));
  const isBookingReached = item.bookedOn !== undefined && item.bookedOn <= today;
  const canRestore = !isBookingReached && isCurrent(evaluateItem(restored, today).status);
  return canRestore ? restored : addCompletion(item, today);
}
