import { getFluidStatus } from '../../domain/fluid/fluid';
import { t } from '../../i18n';
import { formatMeasure, formatMeasureValue, getUnitLabel } from '../../i18n/format';
import { formatRecorded } from '../../i18n/formatDialysis';
import { listSteps } from '../../lib/charts/steps';
import { toTimeBounds } from '../../lib/charts/timeAxis';
import { toLocalDate } from '../../lib/dates';
import { formatShortDate } from '../../lib/formatDates';
import { createFluidStatusCell } from '../figures';
import { createBarChart } from '../kit/chart';
import type { Figure, PagedTableSection } from '../kit/section';
import { toStrongCell } from '../kit/table';
import type { VisitData } from '../reportData';
import { formatBarLabel, getDailyHeadline } from './dailyFigures';
import { formatLoggedDays, formatTitleWithUnit, type VisitPart } from './visitPart';

function createChart(label: string, { fluidDays, range, measures: { drink } }: VisitData): Figure {
  const days = fluidDays.map((day) => ({
    date: day.date,
    value: drink.toDisplay(day.totalMl),
    isMarked: getFluidStatus(day) === 'overLimit',
  }));
  const limits = fluidDays.map(({ date, limitMl = 0 }) => ({
    time: toLocalDate(date).getTime(),
    value: drink.toDisplay(limitMl),
  }));
  const steps = listSteps(limits, toTimeBounds(range)).filter(({ value }) => value > 0);
  return createBarChart(
    { label, range, reference: { label: t('reports.pdf.fluid.limit'), steps } },
    { label: formatBarLabel(range), days, markedLabel: t('reports.pdf.fluid.status.overLimit') },
  );
}

function createLog(aside: string, { fluidDays, today, measures: { drink } }: VisitData): PagedTableSection {
  return {
    title: t('reports.pdf.fluid.log'),
    aside,
    tone: 'accent',
    columns: [
      { title: t('reports.pdf.date'), weight: 2 },
      { title: t('reports.pdf.fluid.intake'), weight: 2, isRightAligned: true },
      { title: t('reports.pdf.fluid.limit'), weight: 2, isRightAligned: true },
      { title: t('reports.pdf.fluid.difference'), weight: 3, isRightAligned: true },
    ],
    rows: fluidDays.map((day) => () => ({
      cells: [
        formatShortDate(day.date, today),
        toStrongCell(formatMeasure(day.totalMl, drink)),
        formatRecorded(day.limitMl, (limitMl) => formatMeasure(limitMl, drink)),
        createFluidStatusCell(day, drink),
      ],
    })),
  };
}

export function createFluidPart(data: VisitData): VisitPart {
  const { fluidDays, range, today, measures } = data;
  const loggedDates = fluidDays.map(({ date }) => date);
  const headline = getDailyHeadline(
    fluidDays.map(({ date, totalMl }) => ({ date, value: totalMl })),
    today,
  );
  const overLimitCount = fluidDays.filter((day) => getFluidStatus(day) === 'overLimit').length;
  const hasLimit = fluidDays.some(({ limitMl }) => limitMl !== undefined);
  const unit = getUnitLabel(measures.drink);
  const title = formatTitleWithUnit(t('reports.pdf.fluid.intake'), unit);
  const aside = formatLoggedDays(loggedDates, range);
  return {
    loggedDates,
    tiles: [
      {
        title: t('reports.pdf.fluid.intake'),
        tone: 'accent',
        value: headline && formatMeasureValue(headline.value, measures.drink),
        unit,
        details: [
          headline?.caption,
          hasLimit ? t('reports.pdf.fluid.daysOver', { count: overLimitCount }) : undefined,
        ],
      },
    ],
    charts: headline && [{ title, aside, tone: 'accent', figure: createChart(title, data) }],
    logs: [createLog(aside, data)],
  };
}
