import type { Reminder, ReminderText } from '../../domain/reminders/reminder';
import { calculateExpiry, type ChecklistItem } from '../../domain/transplant/checklist';
import { getSampleDueDate, TRANSFUSION_SAMPLE_DELAY_DAYS } from '../../domain/transplant/event';
import { listReminderDates } from '../../domain/transplant/sample';
import { t } from '../../i18n';
import { groupBy } from '../../lib/collections';
import { toCalendarDate, toLocalDate, type CalendarDate, type ClockTime } from '../../lib/dates';
import { formatDate } from '../../lib/formatDates';
import type { ReminderSource } from '../reminders/reminderSource';
import type { Runtime } from '../runtime';
import { listChecklistItems } from './checklist.service';
import { listPendingTransfusions } from './event.service';
import { areRemindersStopped, getCurrentListingChange } from './listing.service';
import { getSampleStatus } from './sample.service';

const REMINDER_TIME: ClockTime = '09:00';

interface ReminderContent extends ReminderText {
  link: string;
}

/** The first day on which `item` has `status`. */
interface ExpiryNotice {
  item: ChecklistItem;
  status: 'dueSoon' | 'expired';
  date: CalendarDate;
  validUntil: CalendarDate;
}

function createReminder(
  idPrefix: string,
  date: CalendarDate,
  { link, ...detailedText }: ReminderContent,
): Reminder {
  return {
    id: `${idPrefix}:${date}`,
    kind: 'transplant',
    at: toLocalDate(date, REMINDER_TIME).toISOString(),
    link,
    detailedText,
  };
}

function listHoldReminders(runtime: Runtime): Reminder[] {
  const followUpOn = getCurrentListingChange(runtime)?.hold?.followUpOn;
  if (followUpOn === undefined) return [];
  return [
    createReminder('hold-follow-up', followUpOn, {
      link: '/transplant',
      title: t('transplant.hold.followUp'),
      body: t('transplant.hold.reminderBody'),
    }),
  ];
}

function listSampleReminders(runtime: Runtime, lastDate: CalendarDate): Reminder[] {
  const { next } = getSampleStatus(runtime);
  if (!next) return [];
  return listReminderDates(next.dueOn, next.intervalMonths, lastDate).map((date) =>
    createReminder('antibody-sample', date, {
      link: '/transplant/samples',
      title: t('pra.sample.reminder.title'),
      body: t('pra.sample.reminder.body'),
    }),
  );
}

function listTransfusionReminders(runtime: Runtime): Reminder[] {
  const dueDates = new Set(listPendingTransfusions(runtime).map(({ date }) => getSampleDueDate(date)));
  return [...dueDates].map((date) =>
    createReminder('transfusion-sample', date, {
      link: '/transplant/samples',
      title: t('careTeam.events.sample.reminderTitle'),
      body: t('careTeam.events.sample.reminderBody', { days: TRANSFUSION_SAMPLE_DELAY_DAYS }),
    }),
  );
}

function listExpiryNotices(item: ChecklistItem): ExpiryNotice[] {
  const expiry = calculateExpiry(item);
  if (!expiry) return [];
  const { dueSoonOn, validUntil, expiredOn } = expiry;
  const notices: ExpiryNotice[] = [
    { item, status: 'dueSoon', date: dueSoonOn, validUntil },
    { item, status: 'expired', date: expiredOn, validUntil },
  ];
  // With a validity of one or two months, dueSoonOn can precede the completion.
  return notices.filter(({ date }) => item.doneAt !== undefined && date > item.doneAt);
}

function describeNotice({ item, status, validUntil }: ExpiryNotice): ReminderContent {
  return {
    link: `/transplant/checklist/${encodeURIComponent(item.id)}`,
    title: t(`checklist.attention.${status}`, { title: item.title }),
    body: t(`checklist.reminder.${status}`, { date: formatDate(validUntil) }),
  };
}

function describeNoticeGroup(
  status: ExpiryNotice['status'],
  notices: readonly ExpiryNotice[],
): ReminderContent {
  return {
    link: '/transplant/checklist',
    title: t(`checklist.reminder.groupTitle.${status}`, { itemCount: notices.length }),
    body: notices.map(({ item }) => item.title).join(', '),
  };
}

/** An evaluation completes many items on one day, so notices with the same status and date share a reminder. */
function listChecklistReminders(runtime: Runtime, lastDate: CalendarDate): Reminder[] {
  const notices = listChecklistItems(runtime)
    .flatMap(listExpiryNotices)
    .filter(({ date }) => date <= lastDate);
  return [...groupBy(notices, ({ status, date }) => `${status}:${date}`).values()].flatMap((group) => {
    const [first] = group;
    if (!first) return [];
    const content = group.length === 1 ? describeNotice(first) : describeNoticeGroup(first.status, group);
    return createReminder(`checklist:${first.status}`, first.date, content);
  });
}

export const transplantReminderSource: ReminderSource = {
  topics: ['listingChange', 'antibodySample', 'sampleSchedule', 'transplantEvent', 'checklistItem'],
  listReminders(runtime, { from, to }) {
    if (areRemindersStopped(runtime)) return [];
    const lastDate = toCalendarDate(to);
    return [
      ...listHoldReminders(runtime),
      ...listSampleReminders(runtime, lastDate),
      ...listTransfusionReminders(runtime),
      ...listChecklistReminders(runtime, lastDate),
    ].filter(({ at }) => at >= from.toISOString() && at < to.toISOString());
  },
};
