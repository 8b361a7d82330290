import { compareDoses, isLogged, type Dose } from '../../domain/medications/dose';
import type { Reminder, ReminderAction, ReminderWindow } from '../../domain/reminders/reminder';
import { t } from '../../i18n';
import { formatAmountAndNote, formatMedicationName } from '../../i18n/formatMedications';
import { groupBy } from '../../lib/collections';
import { listDates, toCalendarDate, type Instant } from '../../lib/dates';
import { formatTime } from '../../lib/formatDates';
import { areDetailsShown } from '../reminders/reminderDetails.service';
import type { Runtime } from '../runtime';
import { findDose, hasDoseEvent } from './dose.service';
import { listActiveMedications } from './medication.service';
import { listDosesScheduledOn } from './schedule.service';
import { getSnoozes } from './snooze.service';

export const DOSE_ID_SEPARATOR = ' ';

function listActions(isListHidden: boolean): ReminderAction[] {
  const label = t('medications.dose.taken');
  return [
    // The patient must see which medicines are due before confirming several at once.
    isListHidden ? { id: 'openDoses', label, opensApp: true } : { id: 'takeDoses', label },
    { id: 'skipDoses', label: t('medications.dose.skip') },
    { id: 'snoozeDoses', label: t('medications.reminder.snooze') },
  ];
}

function createReminder(runtime: Runtime, at: Instant, first: Dose, doses: readonly Dose[]): Reminder {
  const count = doses.length;
  const time = formatTime(first.scheduledAt);
  const { medication } = first;
  const link = `/meds/day/${first.date}`;
  const details =
    count === 1
      ? formatAmountAndNote(medication, first.quantity)
      : doses.map((dose) => formatMedicationName(dose.medication, dose)).join(', ');
  return {
    id: at === first.scheduledAt ? `dose:${at}` : `dose:${first.scheduledAt}:snooze:${at}`,
    kind: 'dose',
    at,
    link,
    detailedText: {
      title: t('medications.reminder.title', { count, name: formatMedicationName(medication, first) }),
      body: t('medications.reminder.body', { time, details }),
    },
    privateBody: t('medications.reminder.privateBody', { count, time }),
    actions: listActions(count > 1 && !areDetailsShown(runtime)),
    data: { link, doseIds: doses.map(({ id }) => id).join(DOSE_ID_SEPARATOR) },
  };
}

/** A snoozed dose rings at the end of its snooze instead of at its own time. A logged dose does not ring. */
export function listDoseReminders(runtime: Runtime, window: ReminderWindow): Reminder[] {
  const medications = listActiveMedications(runtime);
  if (medications.length === 0) return [];

  const [from, to] = [window.from.toISOString(), window.to.toISOString()];
  const isInWindow = (at: Instant): boolean => at >= from && at < to;
  const snoozes = getSnoozes(runtime);
  const dates = listDates({ start: toCalendarDate(from), end: toCalendarDate(to) });
  const onTime = listDosesScheduledOn(runtime, medications, dates).filter(
    ({ id, scheduledAt }) => isInWindow(scheduledAt) && !snoozes[id] && !hasDoseEvent(runtime, id),
  );
  const snoozed = Object.entries(snoozes)
    .filter(([, until]) => isInWindow(until))
    .flatMap(([doseId]) => findDose(runtime, doseId) ?? [])
    .filter((dose) => dose.medication.active && !isLogged(dose));

  const getRingTime = ({ id, scheduledAt }: Dose): Instant => snoozes[id] ?? scheduledAt;
  const groups = groupBy(
    [...onTime, ...snoozed].sort(compareDoses),
    (dose) => `${dose.scheduledAt}/${getRingTime(dose)}`,
  );
  return [...groups.values()].flatMap((doses) =>
    doses[0] ? [createReminder(runtime, getRingTime(doses[0]), doses[0], doses)] : [],
  );
}
