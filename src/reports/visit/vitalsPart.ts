import { hasBloodPressure, isReadingEmpty, type VitalReading } from '../../domain/vitals/reading';
import type { TrendFigures, WeightTrend } from '../../domain/vitals/trends';
import type { Weight } from '../../domain/vitals/weights';
import { t } from '../../i18n';
import { formatMeasure, formatMeasureValue, getUnitLabel } from '../../i18n/format';
import { formatRecorded } from '../../i18n/formatDialysis';
import { formatBloodPressure } from '../../i18n/formatVitals';
import { toCalendarDate } from '../../lib/dates';
import { formatShortDate } from '../../lib/formatDates';
import { formatNumber } from '../../lib/formatNumbers';
import { createWeightTile, hasFever } from '../figures';
import type { Tile } from '../kit/overview';
import type { TableSection } from '../kit/section';
import { toAlertCell, toStrongCell, type Row } from '../kit/table';
import { formatDateAndTime } from '../panels';
import type { VisitData } from '../reportData';
import { formatLoggedDays, formatTitleWithUnit, type VisitPart } from './visitPart';
import { listPressureCharts, listWeightCharts } from './vitalsCharts';

const FIGURE_NAMES = ['latest', 'average', 'lowest', 'highest'] as const;

export function hasMeasurement(reading: VitalReading): boolean {
  return !isReadingEmpty({ ...reading, symptoms: [] });
}

function getMeasureTitles({
  measures,
}: VisitData): Record<'pressure' | 'pulse' | 'weight' | 'temperature', string> {
  return {
    pressure: formatTitleWithUnit(t('vitals.measures.bloodPressure'), t('vitals.units.pressure')),
    pulse: formatTitleWithUnit(t('vitals.measures.pulse'), t('vitals.units.pulse')),
    weight: formatTitleWithUnit(t('vitals.measures.weightKg'), getUnitLabel(measures.weight)),
    temperature: formatTitleWithUnit(t('vitals.measures.tempC'), getUnitLabel(measures.temperature)),
  };
}

function createFigureRows<Value>(
  title: string,
  trend: TrendFigures<Value> | undefined,
  format: (value: Value) => string,
): Row[] {
  return trend ? [{ cells: [toStrongCell(title), ...FIGURE_NAMES.map((name) => format(trend[name]))] }] : [];
}

function createFiguresTable(data: VisitData): TableSection {
  const { trends, measures } = data;
  const titles = getMeasureTitles(data);
  return {
    title: t('reports.pdf.vitals.figures'),
    tone: 'vitals',
    columns: [
      { title: t('reports.pdf.vitals.measure'), weight: 2 },
      ...FIGURE_NAMES.map((name) => ({
        title: t(`reports.pdf.vitals.${name}`),
        weight: 1,
        isRightAligned: true,
      })),
    ],
    rows: [
      ...createFigureRows(titles.pressure, trends.bloodPressure, formatBloodPressure),
      ...createFigureRows(titles.pulse, trends.pulse, formatNumber),
      ...createFigureRows(titles.weight, trends.weight, (kg) => formatMeasureValue(kg, measures.weight)),
      ...createFigureRows(titles.temperature, trends.temperature, (celsius) =>
        formatMeasureValue(celsius, measures.temperature),
      ),
    ],
  };
}

function createReadingRow(reading: VitalReading, { measures, today }: VisitData): Row {
  return {
    cells: [
      formatDateAndTime(reading.takenAt, today),
      hasBloodPressure(reading) ? toStrongCell(formatBloodPressure(reading)) : undefined,
      formatRecorded(reading.pulse, formatNumber),
      formatRecorded(reading.weightKg, (kg) => formatMeasureValue(kg, measures.weight)),
      formatRecorded(reading.tempC, (celsius) => {
        const text = formatMeasureValue(celsius, measures.temperature);
        return hasFever(celsius) ? toAlertCell(text) : text;
      }),
    ],
    note: reading.notes,
  };
}

function createPressureTile({ trends: { bloodPressure } }: VisitData): Tile {
  return {
    title: t('vitals.measures.bloodPressure'),
    tone: 'vitals',
    value: bloodPressure && formatBloodPressure(bloodPressure.average),
    unit: t('vitals.units.pressure'),
    details: bloodPressure
      ? [
          t('reports.pdf.vitals.averageOf', { count: bloodPressure.systolicPoints.length }),
          t('common.dateRange', {
            start: formatBloodPressure(bloodPressure.lowest),
            end: formatBloodPressure(bloodPressure.highest),
          }),
        ]
      : [],
  };
}

function getLatestWeight(trend: WeightTrend): Weight {
  const { latest, latestAt } = trend;
  const source = (['postDialysis', 'preDialysis'] as const).find((candidate) => {
    const point = trend[`${candidate}Points`].at(-1);
    return point?.time === Date.parse(latestAt) && point.value === latest;
  });
  return { weightKg: latest, takenAt: latestAt, source: source ?? 'reading' };
}

function formatLastTarget({ targetWeights, measures, today }: VisitData): string | undefined {
  return formatRecorded(targetWeights.at(-1), ({ weightKg, startsOn }) =>
    t('reports.pdf.vitals.targetSince', {
      weight: formatMeasure(weightKg, measures.weight),
      date: formatShortDate(startsOn, today),
    }),
  );
}

export function createVitalsPart(data: VisitData): VisitPart {
  const readings = data.readings.filter(hasMeasurement);
  const loggedDates = readings.map(({ takenAt }) => toCalendarDate(takenAt));
  const latestWeight = data.trends.weight && getLatestWeight(data.trends.weight);
  const target =
    latestWeight &&
    data.targetWeights.findLast(({ startsOn }) => startsOn <= toCalendarDate(latestWeight.takenAt));
  return {
    loggedDates,
    intro: formatLastTarget(data),
    tiles: [createWeightTile(data, latestWeight, target?.weightKg), createPressureTile(data)],
    charts: [...listWeightCharts(data), ...listPressureCharts(data)],
    tables: [createFiguresTable(data)],
    logs: [
      {
        title: t('reports.pdf.vitals.log'),
        aside: formatLoggedDays(loggedDates, data.range),
        tone: 'vitals',
        columns: [
          { title: t('reports.pdf.date'), weight: 24 },
          ...Object.values(getMeasureTitles(data)).map((title) => ({
            title,
            weight: title.length + 4,
            isRightAligned: true,
          })),
        ],
        rows: readings.map((reading) => () => createReadingRow(reading, data)),
      },
    ],
  };
}
