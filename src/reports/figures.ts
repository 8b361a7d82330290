import { getFluidStatus, type FluidTotal } from '../domain/fluid/fluid';
import { getVitalsAlert } from '../domain/vitals/alerts';
import type { Weight } from '../domain/vitals/weights';
import { t } from '../i18n';
import { formatMeasure, formatMeasureValue, getUnitLabel } from '../i18n/format';
import { formatTargetDifference } from '../i18n/formatVitals';
import { toCalendarDate } from '../lib/dates';
import { formatShortDate } from '../lib/formatDates';
import type { Measure } from '../lib/measures';
import type { Tile } from './kit/overview';
import { toAlertCell, toMutedCell, type Cell } from './kit/table';
import type { ReportContext } from './reportData';

/** With no symptoms, a fever is the only cause of an alert. */
export function hasFever(tempC: number): boolean {
  return getVitalsAlert({ tempC, symptoms: [] }, 'none') !== undefined;
}

export function createFluidStatusCell(day: FluidTotal, measure: Measure): Cell {
  const status = getFluidStatus(day);
  if (status === 'noLimit' || status === 'atLimit')
    return toMutedCell(t(`reports.pdf.fluid.status.${status}`));
  const amount = formatMeasure(Math.abs(day.totalMl - (day.limitMl ?? 0)), measure);
  const text = t(`reports.pdf.fluid.${status}`, { amount });
  return status === 'overLimit' ? toAlertCell(text) : toMutedCell(text);
}

export function createWeightTile(
  { measures, today }: ReportContext,
  weight: Weight | undefined,
  targetKg: number | undefined,
): Tile {
  const title = t(`reports.pdf.vitals.latestWeight.${weight?.source ?? 'reading'}`);
  const tile = { title, tone: 'vitals' } as const;
  if (!weight) return { ...tile, value: undefined, details: [] };

  const { weightKg, takenAt } = weight;
  return {
    ...tile,
    value: formatMeasureValue(weightKg, measures.weight),
    unit: getUnitLabel(measures.weight),
    details: [
      targetKg === undefined
        ? t('reports.pdf.vitals.noTarget')
        : formatTargetDifference(weightKg, targetKg, measures.weight),
      formatShortDate(toCalendarDate(takenAt), today),
    ],
  };
}
