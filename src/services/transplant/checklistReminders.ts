import type { Reminder, ReminderWindow } from '../../domain/reminders/reminder';
import { calculateExpiry, type ChecklistItem } from '../../domain/transplant/checklist';
import { t } from '../../i18n';
import { toLocalDate, type ClockTime } from '../../lib/dates';
import { formatDate } from '../../lib/formatDates';

const REMINDER_TIME: ClockTime = '10:00';

/** Returns the reminders in `window` for the first day that `item` is due soon and the first that it is expired. */
export function listExpiryReminders(item: ChecklistItem, window: ReminderWindow): Reminder[] {
  const expiry = calculateExpiry(item);
  if (!expiry) return [];

  const dates = { dueSoon: expiry.dueSoonOn, expired: expiry.expiredOn };
  return (['dueSoon', 'expired'] as const).flatMap((status): Reminder[] => {
    const date = dates[status];
    const at = toLocalDate(date, REMINDER_TIME);
    // With a validity of one or two months, dueSoonOn can precede the completion.
    const followsCompletion = item.doneAt !== undefined && date > item.doneAt;
    if (!followsCompletion || at < window.from || at >= window.to) return [];
    return [
      {
        id: `checklist:${item.id}:${status}:${date}`,
        kind: 'transplant',
        at: at.toISOString(),
        link: `/transplant/checklist/${encodeURIComponent(item.id)}`,
        detailedText: {
          title: t(`checklist.attention.${status}`, { title: item.title }),
          body: t(`checklist.reminder.${status}`, { date: formatDate(expiry.validUntil) }),
        },
        privateText: {
          title: t('checklist.reminder.privateTitle'),
          body: t('checklist.reminder.privateBody'),
        },
      },
    ];
  });
}
