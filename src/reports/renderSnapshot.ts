import { findUrgentContact } from '../domain/careTeam/careContact';
import { getEffluentAlert } from '../domain/dialysis/session';
import type { DialysisDay } from '../domain/dialysis/ultrafiltration';
import { getFluidStatus } from '../domain/fluid/fluid';
import { t } from '../i18n';
import { formatMeasure, formatMeasureValue, getUnitLabel } from '../i18n/format';
import { formatBloodType } from '../i18n/formatTransplant';
import { formatBloodPressure } from '../i18n/formatVitals';
import { toCalendarDate, type CalendarDate, type Instant } from '../lib/dates';
import { formatDate, formatShortDate } from '../lib/formatDates';
import { formatNumber } from '../lib/formatNumbers';
import { MILLILITERS } from '../lib/measures';
import { createFluidStatusCell, createWeightTile, hasFever } from './figures';
import { renderDocument, type Report } from './kit/document';
import type { Tile } from './kit/overview';
import type { Paper } from './kit/paper';
import type { TableSection } from './kit/section';
import { toAlertCell, toStrongCell, type Row } from './kit/table';
import {
  createAllergiesPanel,
  createAppointmentsPanel,
  createFlaggedLabsPanel,
  createMedicationsPanel,
  createTransplantPanel,
  formatDateAndTime,
} from './panels';
import type { SnapshotData } from './reportData';

function createFluidTile({ fluidToday: { totalMl, limitMl }, measures: { drink } }: SnapshotData): Tile {
  const status = getFluidStatus({ totalMl, limitMl });
  return {
    title: t('reports.pdf.fluid.today'),
    tone: status === 'overLimit' ? 'danger' : 'accent',
    value: totalMl > 0 ? formatMeasureValue(totalMl, drink) : undefined,
    unit: getUnitLabel(drink),
    details: [
      limitMl === undefined
        ? t('reports.pdf.fluid.status.noLimit')
        : t('reports.pdf.fluid.dailyLimit', { amount: formatMeasure(limitMl, drink) }),
      totalMl > 0 && limitMl !== undefined ? t(`reports.pdf.fluid.status.${status}`) : undefined,
    ],
  };
}

function createVitalsTiles(data: SnapshotData): Tile[] {
  const { bloodPressure, recentTrends, measures, today } = data;
  const { pulse, temperature } = recentTrends;
  const isFever = temperature !== undefined && hasFever(temperature.latest);
  const formatDay = (time: Instant): string => formatShortDate(toCalendarDate(time), today);
  return [
    createWeightTile(data, data.weight, data.targetWeightKg),
    {
      title: t('vitals.measures.bloodPressure'),
      tone: 'vitals',
      value: bloodPressure && formatBloodPressure(bloodPressure),
      unit: t('vitals.units.pressure'),
      details: [
        bloodPressure && formatDateAndTime(bloodPressure.takenAt, today),
        pulse &&
          t('reports.pdf.vitals.pulseOn', {
            pulse: formatNumber(pulse.latest),
            date: formatDay(pulse.latestAt),
          }),
      ],
    },
    {
      title: t('vitals.measures.tempC'),
      tone: isFever ? 'danger' : 'vitals',
      value: temperature && formatMeasureValue(temperature.latest, measures.temperature),
      unit: getUnitLabel(measures.temperature),
      details: temperature
        ? [
            formatDateAndTime(temperature.latestAt, today),
            isFever ? t('reports.pdf.alerts.fever') : undefined,
          ]
        : [t('reports.pdf.vitals.notRecent')],
    },
  ];
}

function createDialysisRow({ date, sessions, ufMl }: DialysisDay, today: CalendarDate): Row {
  const alert = sessions.map(({ kind, effluent }) => getEffluentAlert(kind, effluent)).find(Boolean);
  const isManual = sessions.every(({ kind }) => kind === 'pdManual');
  const count = t(isManual ? 'reports.pdf.dialysis.exchanges' : 'reports.pdf.dialysis.sessions', {
    count: sessions.length,
  });
  const uf =
    ufMl === undefined
      ? undefined
      : t(ufMl < 0 ? 'reports.pdf.dialysis.kept' : 'reports.pdf.dialysis.removed', {
          amount: formatMeasure(Math.abs(ufMl), MILLILITERS),
        });
  return {
    cells: [
      toStrongCell(formatShortDate(date, today)),
      alert ? toAlertCell(t(`reports.pdf.alerts.${alert}`)) : count,
      uf,
    ],
  };
}

function createDialysisPanel({ dialysisDays, today }: SnapshotData): TableSection {
  return {
    title: t('reports.pdf.dialysis.recent'),
    tone: 'dialysis',
    columns: [{ weight: 3 }, { weight: 3.1 }, { weight: 3.9, isRightAligned: true }],
    rows: dialysisDays.map((day) => createDialysisRow(day, today)),
    emptyText: t('reports.pdf.dialysis.empty'),
  };
}

function createFluidPanel({ fluidDays, measures, today }: SnapshotData): TableSection {
  return {
    title: t('reports.pdf.fluid.recent'),
    tone: 'accent',
    columns: [{ weight: 3 }, { weight: 2.6 }, { weight: 4.4, isRightAligned: true }],
    rows: fluidDays.map((day) => ({
      cells: [
        toStrongCell(formatShortDate(day.date, today)),
        formatMeasure(day.totalMl, measures.drink),
        createFluidStatusCell(day, measures.drink),
      ],
    })),
    emptyText: t('reports.pdf.fluid.empty'),
  };
}

/** The contact that the safety prompts call comes first, so that it is the last to be omitted. */
function createContactsPanel({ contacts, center }: SnapshotData): TableSection {
  const urgentContact = findUrgentContact(contacts);
  const otherContacts = contacts.filter((contact) => contact.phone && contact !== urgentContact);
  const entries = [...(urgentContact ? [urgentContact] : []), ...otherContacts].map(
    ({ name, role, phone }) => ({
      name,
      role: t(`careTeam.roles.${role}`),
      phone,
    }),
  );
  const centerEntry = {
    name: center.centerName,
    role: t('transplant.center.title'),
    phone: center.centerPhone,
  };
  return {
    title: t('reports.pdf.contacts.title'),
    aside: t('reports.pdf.contacts.emergency'),
    tone: 'danger',
    columns: [{ weight: 4 }, { weight: 3 }, { weight: 3.6, isRightAligned: true }],
    rows: [...entries, ...(center.centerPhone ? [centerEntry] : [])].map(({ name, role, phone = '' }) => ({
      cells: [toStrongCell(name ?? role), role, toStrongCell(phone)],
    })),
    emptyText: t('reports.pdf.contacts.empty'),
  };
}

export function renderSnapshot(data: SnapshotData, paper: Paper): Report {
  const { profile, today } = data;
  const bloodType =
    profile.bloodType && t('reports.pdf.bloodType', { bloodType: formatBloodType(profile.bloodType) });
  return renderDocument(
    {
      title: t('reports.snapshot.title'),
      patientName: profile.displayName,
      dateText: formatDate(today),
      fileDateText: today,
      introLines: [[t(`reports.pdf.modality.${profile.modality}`), bloodType].filter(Boolean).join(' ')],
      overview: {
        tiles: [createFluidTile(data), ...createVitalsTiles(data)],
        bands: [
          [createDialysisPanel(data), createFluidPanel(data)],
          [createMedicationsPanel(data.medications)],
          [createAllergiesPanel(profile), createFlaggedLabsPanel(data.latestLabs, today)],
          [createAppointmentsPanel(data.appointments, today), createTransplantPanel(data.transplant, today)],
          [createContactsPanel(data)],
        ],
        formatOmission: (count) => t('reports.pdf.omittedRows', { count }),
      },
      sectionPages: [],
    },
    paper,
  );
}
