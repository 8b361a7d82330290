import {
  addMilliseconds,
  getAppointmentLink,
  getReminderTime,
  hasEnded,
  MAX_REMIND_MIN,
  type Appointment,
} from '../../domain/appointments/appointment';
import type { Reminder, ReminderWindow } from '../../domain/reminders/reminder';
import { t } from '../../i18n';
import { formatDayAndTime } from '../../i18n/format';
import { MINUTE_MS, toCalendarDate } from '../../lib/dates';
import { getNow } from '../clock.service';
import type { ReminderSource } from '../reminders/reminderSource';
import type { Runtime } from '../runtime';

function createReminder({ id, title, startAt, location }: Appointment, time: Date): Reminder {
  const startText = formatDayAndTime(startAt, toCalendarDate(time));
  return {
    id: `appointment:${id}:${time.toISOString()}`,
    kind: 'appointment',
    at: time.toISOString(),
    link: getAppointmentLink(id),
    detailedText: { title, body: location ? `${startText}, ${location.split('\n')[0]}` : startText },
    privateBody: t('appointments.reminder.privateBody', { time: startText }),
  };
}

function listReminders(runtime: Runtime, { from, to }: ReminderWindow): Reminder[] {
  const now = getNow(runtime);
  return runtime.records
    .list('appointment', {
      from: from.toISOString(),
      to: addMilliseconds(to.toISOString(), MAX_REMIND_MIN * MINUTE_MS),
    })
    .flatMap((appointment) => {
      const time = getReminderTime(appointment);
      const isListed = time !== undefined && time >= from && time < to && !hasEnded(appointment, now);
      return isListed ? [createReminder(appointment, time)] : [];
    });
}

export const appointmentReminderSource: ReminderSource = { topics: ['appointment'], listReminders };
