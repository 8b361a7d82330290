import { listUnloggedTimes } from '../../domain/reminders/dialysisSchedule';
import type { Reminder, ReminderWindow } from '../../domain/reminders/reminder';
import { t } from '../../i18n';
import { DAY_MS, HOUR_MS, MINUTE_MS, toCalendarDate, toClockTime } from '../../lib/dates';
import { formatTime } from '../../lib/formatDates';
import { getNow } from '../clock.service';
import { findProfile } from '../profile.service';
import type { Runtime } from '../runtime';
import { findDialysisSchedule } from './dialysisSchedule.service';
import type { ReminderSource } from './reminderSource';

/** An unanswered reminder stays due this long, which spans a night on a cycler. */
const DUE_DURATION_MS = 12 * HOUR_MS;

/** No session that started earlier can end late enough to cancel a reminder that is still due. */
const SESSION_LOOKBACK_MS = 2 * DAY_MS;

/** The assumed duration of an unfinished session, during which a reminder would log it a second time. */
const UNFINISHED_DURATION_MS = 4 * HOUR_MS;

/** The end matters because a cycler night is logged in the morning, with the previous evening's start. */
function findLastSessionEnd(runtime: Runtime, nowMs: number): Date | undefined {
  const session = runtime.records.getNewest('dialysisSession', {
    from: new Date(nowMs - SESSION_LOOKBACK_MS).toISOString(),
    to: new Date(nowMs + 1).toISOString(),
  });
  if (!session) return undefined;
  const startMs = Date.parse(session.startAt);
  if (session.isUnfinished) return new Date(startMs + UNFINISHED_DURATION_MS);
  const endMs = startMs + (session.durationMin ?? 0) * MINUTE_MS;
  // A duration that was copied from the last session can reach past the time of saving.
  return new Date(Math.min(endMs, Date.parse(session.updatedAt)));
}

function createReminder(time: Date, title: string): Reminder {
  const body = t('reminders.dialysis.body', { time: formatTime(time) });
  return {
    id: `dialysis:${toCalendarDate(time)}:${toClockTime(time)}`,
    kind: 'dialysis',
    at: time.toISOString(),
    link: '/dialysis/new',
    detailedText: { title, body },
    privateBody: body,
  };
}

function listReminders(runtime: Runtime, { from, to }: ReminderWindow): Reminder[] {
  const schedule = findDialysisSchedule(runtime);
  if (!schedule?.isEnabled) return [];

  const nowMs = getNow(runtime).getTime();
  // A time that passed before the schedule was saved was never due.
  const savedMs = Math.min(Date.parse(schedule.updatedAt), nowMs);
  const window = { from: new Date(Math.max(from.getTime(), savedMs, nowMs - DUE_DURATION_MS)), to };
  const isExchange = findProfile(runtime)?.modality === 'pdManual';
  const title = t(isExchange ? 'reminders.dialysis.exchangeTitle' : 'reminders.dialysis.sessionTitle');
  return listUnloggedTimes(schedule, window, findLastSessionEnd(runtime, nowMs)).map((time) =>
    createReminder(time, title),
  );
}

/** Returns the latest reminder whose time has come and that no session has answered. */
export function findDueDialysisReminder(runtime: Runtime): Reminder | undefined {
  return listReminders(runtime, { from: new Date(0), to: new Date(getNow(runtime).getTime() + 1) }).at(-1);
}

export const dialysisReminderSource: ReminderSource = {
  topics: ['dialysisReminderSchedule', 'dialysisSession', 'profile'],
  listReminders,
};
