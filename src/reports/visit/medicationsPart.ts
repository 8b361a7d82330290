import { COUNTED_STATUSES, countDoses, isLogged, type Dose } from '../../domain/medications/dose';
import { t } from '../../i18n';
import { formatDateRange } from '../../i18n/format';
import { formatMedicationName } from '../../i18n/formatMedications';
import { groupBy } from '../../lib/collections';
import type { CalendarDate } from '../../lib/dates';
import { formatNumber } from '../../lib/formatNumbers';
import type { TableSection } from '../kit/section';
import { toAlertCell, toStrongCell, type Row } from '../kit/table';
import { createAllergiesPanel, createMedicationRow, createMedicationsPanel } from '../panels';
import type { VisitData } from '../reportData';
import type { VisitPart } from './visitPart';

/** `doses` share a medication and a strength, and are ordered oldest first. */
function createDoseRows(doses: readonly Dose[], today: CalendarDate): Row[] {
  const [first] = doses;
  if (!first) return [];
  const { taken, skipped, missed } = countDoses(doses);
  const cells = [
    toStrongCell(formatMedicationName(first.medication, first)),
    formatDateRange({ start: first.date, end: (doses.at(-1) ?? first).date }, today),
    formatNumber(taken),
    formatNumber(skipped),
    missed > 0 ? toAlertCell(formatNumber(missed)) : formatNumber(missed),
  ];
  return [{ cells }];
}

/** Gives each strength its own row, so that a later change of dose does not relabel earlier doses. */
function createDosesTable({ doses, today }: VisitData): TableSection {
  const countedDoses = doses.filter((dose) => isLogged(dose) || dose.status === 'missed');
  const groups = [...groupBy(countedDoses, ({ medication }) => medication.id).values()]
    .sort(([left], [right]) => (left?.medication.name ?? '').localeCompare(right?.medication.name ?? ''))
    .flatMap((medicationDoses) => [
      ...groupBy(medicationDoses, ({ dose, unit }) => `${dose}/${unit}`).values(),
    ]);
  return {
    title: t('reports.pdf.medications.doses'),
    aside: t('reports.pdf.medications.missedMeaning'),
    tone: 'meds',
    columns: [
      { title: t('reports.pdf.medications.name'), weight: 3.9 },
      { title: t('reports.pdf.medications.dates'), weight: 3 },
      ...COUNTED_STATUSES.map((status) => ({
        title: t(`reports.pdf.medications.${status}`),
        weight: 1.1,
        isRightAligned: true,
      })),
    ],
    rows: groups.flatMap((group) => createDoseRows(group, today)),
  };
}

export function createMedicationsPart(data: VisitData): VisitPart {
  const { medications, doses, profile } = data;
  const panel = createMedicationsPanel(medications);
  const titles = (['name', 'quantity', 'schedule'] as const).map((key) =>
    t(`reports.pdf.medications.${key}`),
  );
  return {
    loggedDates: doses.filter(isLogged).map(({ date }) => date),
    panel,
    tables: [
      {
        ...panel,
        columns: panel.columns.map((column, index) => ({ ...column, title: titles[index] })),
        rows: medications.map((medication) => ({
          ...createMedicationRow(medication),
          note: medication.note,
        })),
      },
      createAllergiesPanel(profile),
      createDosesTable(data),
    ],
  };
}
