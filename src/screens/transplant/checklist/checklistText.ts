import type { ChecklistEntry } from '../../../domain/transplant/checklist';
import { t } from '../../../i18n';
import type { CalendarDate } from '../../../lib/dates';
import { formatShortDate } from '../../../lib/formatDates';

export function describeValidity(validUntil: CalendarDate, today: CalendarDate): string {
  return t(validUntil < today ? 'checklist.dates.wasGoodUntil' : 'checklist.dates.goodUntil', {
    date: formatShortDate(validUntil, today),
  });
}

export function describeBooking(bookedOn: CalendarDate, today: CalendarDate): string {
  return t(bookedOn < today ? 'checklist.dates.wasBooked' : 'checklist.dates.booked', {
    date: formatShortDate(bookedOn, today),
  });
}

/** Returns the dates that explain the entry's status, most important first. */
export function describeDates({ item, expiry }: ChecklistEntry, today: CalendarDate): string[] {
  if (item.isNotNeeded) return [];
  const lines: string[] = [];
  if (expiry) lines.push(describeValidity(expiry.validUntil, today));
  else if (item.doneAt) lines.push(t('checklist.dates.done', { date: formatShortDate(item.doneAt, today) }));
  if (item.bookedOn) lines.push(describeBooking(item.bookedOn, today));
  return lines;
}
