import { t } from '../../i18n';
import { formatPraPercent } from '../../i18n/formatPra';
import { formatDate } from '../../lib/formatDates';
import type { TableSection } from '../kit/section';
import { toStrongCell, type Row } from '../kit/table';
import { createTransplantPanel } from '../panels';
import type { TransplantData, VisitData } from '../reportData';
import type { VisitPart } from './visitPart';

function listNoteRows({ currentChange }: TransplantData): Row[] {
  return [
    { cells: [t('transplant.hold.reason'), ''], note: currentChange?.hold?.reason },
    { cells: [t('transplant.hold.liftCondition'), ''], note: currentChange?.hold?.liftCondition },
    { cells: [t('forms.notes'), ''], note: currentChange?.note },
  ].filter(({ note }) => note);
}

/** Lists every result, whatever the range, because the peak matters and a year adds only a few. */
function createPraTable({ praEntries }: TransplantData): TableSection {
  return {
    title: t('pra.title'),
    aside: t('reports.pdf.transplant.allResults'),
    tone: 'success',
    columns: [
      { title: t('reports.pdf.date'), weight: 1 },
      { title: t('pra.form.type'), weight: 2 },
      { title: t('reports.pdf.labs.result'), weight: 2, isRightAligned: true },
    ],
    rows: praEntries.map(({ date, type, percent, note }) => ({
      cells: [formatDate(date), type, toStrongCell(formatPraPercent(percent))],
      note,
    })),
  };
}

function createEventsTable({ transplantEvents }: VisitData): TableSection {
  return {
    title: t('reports.pdf.transplant.events'),
    tone: 'success',
    columns: [
      { title: t('reports.pdf.date'), weight: 1 },
      { title: t('careTeam.events.form.kind'), weight: 2 },
      { title: t('reports.pdf.transplant.reported'), weight: 2, isRightAligned: true },
    ],
    rows: transplantEvents.map(({ date, kind, reportedOn, note }) => ({
      cells: [
        formatDate(date),
        toStrongCell(t(`careTeam.events.kinds.${kind}`)),
        reportedOn ? formatDate(reportedOn) : t('reports.pdf.transplant.notReported'),
      ],
      note,
    })),
  };
}

export function createTransplantPart(data: VisitData): VisitPart {
  const { transplant, today } = data;
  const panel = createTransplantPanel(transplant, today);
  return {
    panel,
    tables: [
      { ...panel, rows: [...panel.rows, ...listNoteRows(transplant)] },
      createPraTable(transplant),
      createEventsTable(data),
    ],
  };
}
