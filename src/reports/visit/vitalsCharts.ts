import { t } from '../../i18n';
import { formatMeasure, getUnitLabel } from '../../i18n/format';
import type { TimePoint } from '../../lib/charts/scale';
import { listSteps } from '../../lib/charts/steps';
import { toTimeBounds } from '../../lib/charts/timeAxis';
import { toLocalDate } from '../../lib/dates';
import type { Measure } from '../../lib/measures';
import { createLineChart, type Chart, type Series } from '../kit/chart';
import type { FigureSection } from '../kit/section';
import type { VisitData } from '../reportData';
import { formatTitleWithUnit } from './visitPart';

function convertPoints(points: readonly TimePoint[], measure: Measure): TimePoint[] {
  return points.map(({ time, value }) => ({ time, value: measure.toDisplay(value) }));
}

/** Returns no section when no series has a point. */
function createChartSections(chart: Chart, allSeries: readonly Series[], aside?: string): FigureSection[] {
  const series = allSeries.filter(({ points }) => points.length > 0);
  if (series.length === 0) return [];
  return [{ title: chart.label, aside, tone: 'vitals', figure: createLineChart(chart, series) }];
}

export function listWeightCharts({ trends, targetWeights, range, measures }: VisitData): FigureSection[] {
  const measure = measures.weight;
  const targets = targetWeights.map(({ startsOn, weightKg }) => ({
    time: toLocalDate(startsOn).getTime(),
    value: weightKg,
  }));
  const steps = listSteps(convertPoints(targets, measure), toTimeBounds(range));
  const target = targetWeights.at(-1);
  return createChartSections(
    {
      label: formatTitleWithUnit(t('vitals.measures.weightKg'), getUnitLabel(measure)),
      range,
      reference: { label: t('reports.pdf.vitals.target'), steps },
    },
    (['postDialysis', 'preDialysis', 'reading'] as const).map((source) => ({
      label: t(`reports.pdf.vitals.series.${source}`),
      points: convertPoints(trends.weight?.[`${source}Points`] ?? [], measure),
    })),
    target && t('reports.pdf.vitals.targetValue', { weight: formatMeasure(target.weightKg, measure) }),
  );
}

export function listPressureCharts({ trends, range }: VisitData): FigureSection[] {
  return createChartSections(
    { label: formatTitleWithUnit(t('vitals.measures.bloodPressure'), t('vitals.units.pressure')), range },
    (['systolic', 'diastolic'] as const).map((name) => ({
      label: t(`vitals.measures.${name}`),
      points: trends.bloodPressure?.[`${name}Points`] ?? [],
    })),
  );
}
