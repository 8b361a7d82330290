import type { Reminder, ReminderWindow } from '../../domain/reminders/reminder';
import { t } from '../../i18n';
import { toLocalDate } from '../../lib/dates';
import type { ReminderSource } from '../reminders/reminderSource';
import type { Runtime } from '../runtime';
import { checklistReminderSource } from './checklist.service';
import { eventReminderSource } from './event.service';
import { areRemindersStopped, getCurrentListingChange } from './listing.service';
import { sampleReminderSource } from './sample.service';

const FOLLOW_UP_TIME = '09:00';

const SAMPLE_AND_EXPIRY_SOURCES = [sampleReminderSource, checklistReminderSource, eventReminderSource];

function listHoldReminders(runtime: Runtime, { from, to }: ReminderWindow): Reminder[] {
  const followUpOn = getCurrentListingChange(runtime)?.hold?.followUpOn;
  if (followUpOn === undefined) return [];
  const time = toLocalDate(followUpOn, FOLLOW_UP_TIME);
  if (time < from || time >= to) return [];
  return [
    {
      id: `hold-follow-up:${followUpOn}`,
      kind: 'transplant',
      at: time.toISOString(),
      link: '/transplant',
      detailedText: {
        title: t('transplant.hold.followUp'),
        body: t('transplant.hold.reminder.detailedBody'),
      },
      privateText: {
        title: t('transplant.hold.reminder.privateTitle'),
        body: t('transplant.hold.reminder.privateBody'),
      },
    },
  ];
}

export const transplantReminderSource: ReminderSource = {
  topics: ['listingChange', ...SAMPLE_AND_EXPIRY_SOURCES.flatMap(({ topics }) => topics)],
  listReminders(runtime, window) {
    if (areRemindersStopped(runtime)) return [];
    return [
      ...listHoldReminders(runtime, window),
      ...SAMPLE_AND_EXPIRY_SOURCES.flatMap((source) => source.listReminders(runtime, window)),
    ];
  },
};
