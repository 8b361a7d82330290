import { t } from '../../i18n';
import { formatDate } from '../../lib/formatDates';
import { toAlertCell, toMutedCell, toStrongCell } from '../kit/table';
import { createFlaggedLabsPanel } from '../panels';
import type { VisitData } from '../reportData';
import type { VisitPart } from './visitPart';

export function createLabsPart({ labs, latestLabs, range, today }: VisitData): VisitPart {
  const earlierLabs = latestLabs.filter(({ date }) => date < range.start);
  const tables = [
    { title: t('reports.pdf.labs.results'), lines: labs },
    { title: t('reports.pdf.labs.earlierResults'), lines: earlierLabs },
  ];
  return {
    panel: createFlaggedLabsPanel(latestLabs, today),
    tables: tables.map(({ title, lines }) => ({
      title,
      tone: 'labs',
      columns: [
        { title: t('reports.pdf.labs.test'), weight: 3.2 },
        { title: t('reports.pdf.date'), weight: 1.5 },
        { title: t('reports.pdf.labs.result'), weight: 2.4 },
        { title: t('reports.pdf.labs.flag'), weight: 0.9 },
        { title: t('reports.pdf.labs.range'), weight: 2.6, isRightAligned: true },
      ],
      rows: lines.map(({ name, date, value, flag, range: labRange = '', note }, index) => () => ({
        cells: [
          name === lines[index - 1]?.name ? toMutedCell(name) : toStrongCell(name),
          formatDate(date),
          toStrongCell(value),
          flag && toAlertCell(flag),
          toMutedCell(labRange),
        ],
        note,
      })),
    })),
  };
}
