import { getEffluentAlert, isHemodialysis, type DialysisSession } from '../../domain/dialysis/session';
import { calculateUfMl, calculateUfRate } from '../../domain/dialysis/ultrafiltration';
import type { DialysisKind } from '../../domain/profile/profile';
import { t } from '../../i18n';
import { formatDuration, formatMeasure } from '../../i18n/format';
import { formatAccessSite, formatRecorded, formatSolution } from '../../i18n/formatDialysis';
import { groupBy } from '../../lib/collections';
import { formatNumber, formatSignedNumber } from '../../lib/formatNumbers';
import { createBarChart } from '../kit/chart';
import type { PagedTableSection } from '../kit/section';
import { toAlertCell, toStrongCell, type Cell, type Column } from '../kit/table';
import { formatDateAndTime } from '../panels';
import type { VisitData } from '../reportData';
import { formatBarLabel, getDailyHeadline } from './dailyFigures';
import { formatLoggedDays, formatTitleWithUnit, type VisitPart } from './visitPart';

interface SessionColumn extends Column {
  getCell(session: DialysisSession): Cell;
}

function createNumberColumn(title: string, weight: number, getCell: SessionColumn['getCell']): SessionColumn {
  return { title, weight, getCell, isRightAligned: true };
}

function createCountColumn(
  field: 'fillMl' | 'drainMl' | 'totalVolumeMl' | 'initialDrainMl' | 'cycles',
  weight: number,
): SessionColumn {
  return createNumberColumn(t(`reports.pdf.dialysis.columns.${field}`), weight, (session) =>
    formatRecorded(session[field], formatNumber),
  );
}

function getEffluentCell({ kind, effluent }: DialysisSession): Cell {
  if (!effluent) return undefined;
  const text = t(`dialysis.effluent.${effluent}`);
  return getEffluentAlert(kind, effluent) ? toAlertCell(text) : text;
}

function listColumns(kind: DialysisKind, { measures, today }: VisitData): SessionColumn[] {
  const started: SessionColumn = {
    title: t('dialysis.fields.started'),
    weight: 16,
    getCell: ({ startAt }) => formatDateAndTime(startAt, today),
  };
  const uf = createNumberColumn(t('reports.pdf.dialysis.columns.uf'), 7, (session) =>
    formatRecorded(calculateUfMl(session), (ufMl) => toStrongCell(formatSignedNumber(ufMl))),
  );
  const duration = createNumberColumn(t('dialysis.fields.duration'), 9.5, ({ durationMin, isUnfinished }) =>
    isUnfinished ? t('dialysis.unfinished') : formatRecorded(durationMin, formatDuration),
  );
  const effluent = createNumberColumn(t('reports.pdf.dialysis.columns.effluent'), 8, getEffluentCell);

  if (isHemodialysis(kind)) {
    const weights = (['preWeightKg', 'postWeightKg'] as const).map((field) =>
      createNumberColumn(t(`reports.pdf.dialysis.columns.${field}`), 7.5, (session) =>
        formatRecorded(session[field], (kg) => formatMeasure(kg, measures.weight)),
      ),
    );
    const ufRate = createNumberColumn(t('reports.pdf.dialysis.columns.ufRate'), 8, (session) =>
      formatRecorded(calculateUfRate(session), (rate) => formatNumber(rate, 1, 1)),
    );
    const access = createNumberColumn(t('dialysis.fields.accessSite'), 11, ({ accessSite }) =>
      formatRecorded(accessSite, formatAccessSite),
    );
    return [started, duration, ...weights, uf, ufRate, access];
  }
  if (kind === 'pdCycler') {
    const counts = [
      createCountColumn('cycles', 6.5),
      createCountColumn('totalVolumeMl', 10),
      createCountColumn('initialDrainMl', 14),
    ];
    return [started, duration, ...counts, uf, effluent];
  }
  const solution: SessionColumn = {
    title: t('dialysis.fields.solution'),
    weight: 12,
    getCell: (session) => formatRecorded(session.solution, formatSolution),
  };
  return [started, solution, createCountColumn('fillMl', 8), createCountColumn('drainMl', 9), uf, effluent];
}

function createLog(
  kind: DialysisKind,
  sessions: readonly DialysisSession[],
  data: VisitData,
): PagedTableSection {
  const columns = listColumns(kind, data);
  return {
    title: t(`reports.pdf.dialysis.log.${kind}`),
    aside: t('reports.pdf.entryCount', { count: sessions.length }),
    tone: 'dialysis',
    columns,
    rows: sessions.map((session) => () => ({
      cells: columns.map((column) => column.getCell(session)),
      note: session.notes,
    })),
  };
}

export function createDialysisPart(data: VisitData): VisitPart {
  const { dialysisDays, range, today } = data;
  const days = dialysisDays.flatMap(({ date, ufMl }) => (ufMl === undefined ? [] : { date, value: ufMl }));
  const loggedDates = dialysisDays.map(({ date }) => date);
  const sessions = dialysisDays.flatMap((day) => day.sessions);
  const headline = getDailyHeadline(days, today);
  const title = formatTitleWithUnit(t('reports.pdf.dialysis.uf'), t('common.units.ml'));
  const aside = formatLoggedDays(loggedDates, range);
  return {
    loggedDates,
    tiles: [
      {
        title: t('dialysis.trend.chart'),
        tone: 'dialysis',
        value: headline && formatSignedNumber(headline.value),
        unit: t('common.units.ml'),
        details: [headline?.caption, t('reports.pdf.entryCount', { count: sessions.length })],
      },
    ],
    charts: headline && [
      {
        title,
        aside,
        tone: 'dialysis',
        figure: createBarChart({ label: title, range }, { label: formatBarLabel(range), days }),
      },
    ],
    logs: [...groupBy(sessions, ({ kind }) => kind)].map(([kind, group]) => createLog(kind, group, data)),
  };
}
