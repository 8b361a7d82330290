import { t } from '../../i18n';
import { formatSeverity, formatSymptomName } from '../../i18n/formatVitals';
import { toCalendarDate } from '../../lib/dates';
import type { TableSection } from '../kit/section';
import { toAlertCell, toStrongCell, type Cell, type Row } from '../kit/table';
import { formatDateAndTime } from '../panels';
import type { VisitData } from '../reportData';
import type { VisitPart } from './visitPart';
import { hasMeasurement } from './vitalsPart';

const SEVERE = 3;

function createSeverityCell(severity: number): Cell {
  return severity === SEVERE ? toAlertCell(formatSeverity(severity)) : formatSeverity(severity);
}

/** Most severe first, then most frequent. */
function createPanel({ trends }: VisitData): TableSection {
  return {
    title: t('vitals.measures.symptoms'),
    aside: t('reports.pdf.symptoms.aside'),
    tone: 'vitals',
    columns: [{ weight: 5 }, { weight: 2.3 }, { weight: 2.5, isRightAligned: true }],
    rows: [...trends.symptoms]
      .sort((left, right) => right.highest - left.highest)
      .map(({ name, points, highest }) => ({
        cells: [
          toStrongCell(formatSymptomName(name)),
          t('reports.pdf.symptoms.times', { count: points.length }),
          createSeverityCell(highest),
        ],
      })),
  };
}

export function createSymptomsPart(data: VisitData): VisitPart {
  const readings = data.readings.filter(({ symptoms }) => symptoms.length > 0);
  const rows = readings.flatMap((reading) => {
    const isNoteInVitalsLog = data.sections.includes('vitals') && hasMeasurement(reading);
    return reading.symptoms.map(({ name, severity }, index) => (): Row => ({
      cells: [
        formatDateAndTime(reading.takenAt, data.today),
        toStrongCell(formatSymptomName(name)),
        createSeverityCell(severity),
      ],
      note: index === reading.symptoms.length - 1 && !isNoteInVitalsLog ? reading.notes : undefined,
    }));
  });
  return {
    loggedDates: readings.map(({ takenAt }) => toCalendarDate(takenAt)),
    panel: createPanel(data),
    logs: [
      {
        title: t('reports.pdf.symptoms.log'),
        tone: 'vitals',
        columns: [
          { title: t('reports.pdf.date'), weight: 2.6 },
          { title: t('reports.pdf.symptoms.name'), weight: 6 },
          { title: t('reports.pdf.symptoms.severity'), weight: 1.4, isRightAligned: true },
        ],
        rows,
      },
    ],
  };
}
