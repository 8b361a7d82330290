import type { Appointment } from '../domain/appointments/appointment';
import type { Medication } from '../domain/medications/medication';
import type { Profile } from '../domain/profile/profile';
import { getSampleDueDate } from '../domain/transplant/event';
import { summarizePra } from '../domain/transplant/pra';
import { t } from '../i18n';
import { joinParts } from '../i18n/formatDialysis';
import { formatMedicationName, formatQuantity, formatSchedule } from '../i18n/formatMedications';
import { formatPraPercent } from '../i18n/formatPra';
import { formatElapsedTime, formatListingStatus } from '../i18n/formatTransplant';
import { compareStrings } from '../lib/collections';
import { toCalendarDate, type CalendarDate, type Instant } from '../lib/dates';
import { formatDate, formatShortDate, formatTime } from '../lib/formatDates';
import { SINGLE_COLUMN, type TableSection } from './kit/section';
import { toAlertCell, toMutedCell, toStrongCell, type Row } from './kit/table';
import type { LabLine, TransplantData } from './reportData';

/** "Jan 12, 7:10 AM". A report never says "Today", because it is read on another day. */
export function formatDateAndTime(time: Instant, today: CalendarDate): string {
  return t('common.dayAndTime', {
    day: formatShortDate(toCalendarDate(time), today),
    time: formatTime(time),
  });
}

export function createAllergiesPanel({ allergies }: Profile): TableSection {
  return {
    title: t('transplant.medical.allergies'),
    tone: 'danger',
    columns: SINGLE_COLUMN,
    rows: allergies?.trim() ? [{ cells: [], note: allergies }] : [],
    emptyText: t('common.notRecorded'),
  };
}

/** `instruction` follows the schedule: "As needed, for pain". */
export function createMedicationRow(medication: Medication, instruction?: string): Row {
  return {
    cells: [
      toStrongCell(formatMedicationName(medication)),
      formatQuantity(medication.perDose, medication.form),
      joinParts([formatSchedule(medication), instruction]),
    ],
  };
}

export function createMedicationsPanel(medications: readonly Medication[]): TableSection {
  return {
    title: t('reports.pdf.medications.title'),
    aside:
      medications.length > 0 ? t('reports.pdf.medications.count', { count: medications.length }) : undefined,
    tone: 'meds',
    priority: 5,
    columns: [{ weight: 4 }, { weight: 1.6 }, { weight: 5 }],
    rows: medications.map((medication) => createMedicationRow(medication, medication.note)),
    emptyText: t('reports.pdf.medications.empty'),
  };
}

export function createFlaggedLabsPanel(latestLabs: readonly LabLine[], today: CalendarDate): TableSection {
  return {
    title: t('reports.pdf.labs.flagged'),
    aside: t('reports.pdf.labs.latest'),
    tone: 'labs',
    priority: 2,
    columns: [{ weight: 3.2 }, { weight: 3.1 }, { weight: 1.5 }, { weight: 2, isRightAligned: true }],
    rows: [...latestLabs]
      .sort((left, right) => compareStrings(right.date, left.date))
      .flatMap(({ name, value, flag, date }) =>
        flag
          ? {
              cells: [
                toStrongCell(name),
                value,
                toAlertCell(flag),
                toMutedCell(formatShortDate(date, today)),
              ],
            }
          : [],
      ),
    emptyText: t(latestLabs.length > 0 ? 'reports.pdf.labs.noneFlagged' : 'reports.pdf.labs.empty'),
  };
}

export function createAppointmentsPanel(
  appointments: readonly Appointment[],
  today: CalendarDate,
): TableSection {
  return {
    title: t('reports.pdf.appointments.next'),
    tone: 'accent',
    columns: [{ weight: 1.1 }, { weight: 1, isRightAligned: true }],
    rows: appointments.map(({ title, startAt }) => ({
      cells: [toStrongCell(title), formatDateAndTime(startAt, today)],
    })),
    emptyText: t('reports.pdf.appointments.noneUpcoming'),
  };
}

function listDueRows(transplant: TransplantData, today: CalendarDate): Row[] {
  const { currentChange, checklistItems, sampleDueOn, pendingTransfusions } = transplant;
  return [
    { title: t('transplant.hold.followUp'), date: currentChange?.hold?.followUpOn },
    { title: t('pra.sample.title'), date: sampleDueOn },
    ...checklistItems.map(({ title, validUntil }) => ({ title, date: validUntil })),
    ...pendingTransfusions.map(({ date }) => ({
      title: t('careTeam.events.sample.title'),
      date: getSampleDueDate(date),
    })),
  ]
    .flatMap(({ title, date }) => (date ? { title, date } : []))
    .sort((left, right) => compareStrings(left.date, right.date))
    .map(({ title, date }) => {
      const values = { date: formatShortDate(date, today) };
      const status =
        date < today
          ? toAlertCell(t('reports.pdf.transplant.overdue', values))
          : t('reports.pdf.transplant.due', values);
      return { cells: [title, status] };
    });
}

/** Lists the status, the PRA, what is due and the waiting time, in that order of importance. */
export function createTransplantPanel(transplant: TransplantData, today: CalendarDate): TableSection {
  const { status, currentChange, waitingTime, praEntries } = transplant;
  const pra = summarizePra(praEntries);
  const rows: Row[] = [];
  if (currentChange) {
    const since = t('transplant.since', { date: formatDate(currentChange.statusChangedAt) });
    rows.push({ cells: [toStrongCell(formatListingStatus(status)), since] });
  }
  if (pra) {
    const { type, date, percent } = pra.latest;
    const values = { percent: formatPraPercent(percent), peak: formatPraPercent(pra.peak.percent) };
    const label = t('pra.latest', { type, date: formatShortDate(date, today) });
    rows.push({ cells: [label, t('reports.pdf.transplant.pra', values)] });
  }
  rows.push(...listDueRows(transplant, today));
  if (waitingTime) {
    rows.push({ cells: [t('transplant.waitingTime.title'), formatElapsedTime(waitingTime.elapsed, 'long')] });
  }
  return {
    title: t('transplant.title'),
    tone: 'success',
    columns: [{ weight: 1 }, { weight: 1.1, isRightAligned: true }],
    rows,
    emptyText: formatListingStatus(status),
  };
}
