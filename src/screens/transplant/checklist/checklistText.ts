import type { ChecklistEntry } from '../../../domain/transplant/checklist';
import { t } from '../../../i18n';
import { formatDay } from '../../../i18n/format';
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

function describeCompletion(doneAt: CalendarDate | undefined, today: CalendarDate): string {
  return doneAt ? t('checklist.dates.done', { date: formatShortDate(doneAt, today) }) : t('common.done');
}

export function formatItemHeadline({ item, status, expiry }: ChecklistEntry, today: CalendarDate): string {
  if (status === 'notNeeded') return t('checklist.detail.notCounted');
  if (expiry) return describeValidity(expiry.validUntil, today);
  if (item.done) return describeCompletion(item.doneAt, today);
  return item.bookedOn ? describeBooking(item.bookedOn, today) : t('checklist.detail.notDone');
}

/** Adds to the row's status pill without repeating it. Empty for an item with no date to show. */
export function formatRowSubtitle({ item, status, expiry }: ChecklistEntry, today: CalendarDate): string {
  if (status === 'notNeeded') return '';
  if (!item.done) return item.bookedOn ? formatDay(item.bookedOn, today) : '';

  const lines = [
    expiry && status !== 'expired'
      ? describeValidity(expiry.validUntil, today)
      : describeCompletion(item.doneAt, today),
  ];
  if (item.bookedOn) lines.push(describeBooking(item.bookedOn, today));
  return lines.join('\n');
}
