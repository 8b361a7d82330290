import { getBounds, type TimePoint } from '../../lib/charts/scale';
import { calculateSum, groupBy } from '../../lib/collections';
import type { Instant } from '../../lib/dates';
import { hasBloodPressure, type BloodPressure, type VitalReading } from './reading';
import type { Weight } from './weights';

export interface TrendFigures<Value> {
  latest: Value;
  average: Value;
  lowest: Value;
  highest: Value;
  /** When `latest` was taken. */
  latestAt: Instant;
}

/** Values are in the stored metric unit, and points are ordered oldest first. */
export interface Trend extends TrendFigures<number> {
  points: TimePoint[];
}

/** `lowest` and `highest` are whole readings, chosen by their systolic value. */
export interface BloodPressureTrend extends TrendFigures<BloodPressure> {
  systolicPoints: TimePoint[];
  diastolicPoints: TimePoint[];
}

/** The figures and `points` cover every weight. The other lists divide `points` by source. */
export interface WeightTrend extends Trend {
  readingPoints: TimePoint[];
  preDialysisPoints: TimePoint[];
  postDialysisPoints: TimePoint[];
}

/** The values are severities. */
export interface SymptomTrend extends Trend {
  name: string;
}

/** A measure with no values is `undefined`, never zero. */
export interface VitalsTrends {
  bloodPressure: BloodPressureTrend | undefined;
  pulse: Trend | undefined;
  weight: WeightTrend | undefined;
  temperature: Trend | undefined;
  /** Most frequent first. */
  symptoms: SymptomTrend[];
}

function toPoints<Item extends { takenAt: Instant }>(
  items: readonly Item[],
  getValue: (item: Item) => number | undefined,
): TimePoint[] {
  return items.flatMap((item) => {
    const value = getValue(item);
    return value === undefined ? [] : { time: Date.parse(item.takenAt), value };
  });
}

function createTrend(points: TimePoint[]): Trend | undefined {
  const latestPoint = points.at(-1);
  if (!latestPoint) return undefined;
  const values = points.map(({ value }) => value);
  const { min, max } = getBounds(values);
  return {
    points,
    latest: latestPoint.value,
    latestAt: new Date(latestPoint.time).toISOString(),
    average: calculateSum(values) / values.length,
    lowest: min,
    highest: max,
  };
}

function createBloodPressureTrend(allReadings: readonly VitalReading[]): BloodPressureTrend | undefined {
  const readings = allReadings.filter(hasBloodPressure);
  const systolic = createTrend(toPoints(readings, (reading) => reading.systolic));
  const diastolic = createTrend(toPoints(readings, (reading) => reading.diastolic));
  if (!systolic || !diastolic) return undefined;
  return {
    systolicPoints: systolic.points,
    diastolicPoints: diastolic.points,
    latest: { systolic: systolic.latest, diastolic: diastolic.latest },
    latestAt: systolic.latestAt,
    average: { systolic: systolic.average, diastolic: diastolic.average },
    lowest: readings.reduce((lowest, reading) => (reading.systolic <= lowest.systolic ? reading : lowest)),
    highest: readings.reduce((highest, reading) =>
      reading.systolic >= highest.systolic ? reading : highest,
    ),
  };
}

function createWeightTrend(weights: readonly Weight[]): WeightTrend | undefined {
  const listPoints = (selectedSource: Weight['source']): TimePoint[] =>
    toPoints(weights, ({ source, weightKg }) => (source === selectedSource ? weightKg : undefined));
  const trend = createTrend(toPoints(weights, ({ weightKg }) => weightKg));
  return (
    trend && {
      ...trend,
      readingPoints: listPoints('reading'),
      preDialysisPoints: listPoints('preDialysis'),
      postDialysisPoints: listPoints('postDialysis'),
    }
  );
}

function createSymptomTrends(readings: readonly VitalReading[]): SymptomTrend[] {
  const entries = readings.flatMap(({ takenAt, symptoms }) =>
    symptoms.map((symptom) => ({ ...symptom, takenAt })),
  );
  return [...groupBy(entries, ({ name }) => name)]
    .flatMap(([name, group]) => {
      const trend = createTrend(toPoints(group, ({ severity }) => severity));
      return trend ? { ...trend, name } : [];
    })
    .sort((left, right) => right.points.length - left.points.length);
}

/** `readings` and `weights` are ordered oldest first. */
export function createVitalsTrends(
  readings: readonly VitalReading[],
  weights: readonly Weight[],
): VitalsTrends {
  return {
    bloodPressure: createBloodPressureTrend(readings),
    pulse: createTrend(toPoints(readings, ({ pulse }) => pulse)),
    weight: createWeightTrend(weights),
    temperature: createTrend(toPoints(readings, ({ tempC }) => tempC)),
    symptoms: createSymptomTrends(readings),
  };
}
