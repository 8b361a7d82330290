import { DAY_MS } from '../../lib/dates';
import { roundToDecimals } from '../../lib/formatNumbers';
import { KILOGRAMS } from '../../lib/measures';
import { vitalReadingSchema, type VitalReading } from '../vitals/reading';
import type { HealthSample } from './sample';

const IMPORTED_ID_PREFIX = 'health-';

/** Depends on the measurement alone, because Health Connect assigns a different sample id on each device. */
export function getImportedReadingId({ type, at }: HealthSample): string {
  return `${IMPORTED_ID_PREFIX}${type}-${Math.floor(Date.parse(at) / 1000)}`;
}

export function isImportedReadingId(id: string): boolean {
  return id.startsWith(IMPORTED_ID_PREFIX);
}

/** True until the patient edits or deletes the reading, which sets `updatedAt` to the current time. */
export function isUneditedImport({ updatedAt }: VitalReading): boolean {
  return Date.parse(updatedAt) < DAY_MS;
}

export function hasSameMeasurement(left: VitalReading, right: VitalReading): boolean {
  return (
    left.weightKg === right.weightKg && left.systolic === right.systolic && left.diastolic === right.diastolic
  );
}

/**
 * Returns `undefined` when `sample` is outside the bounds of a reading. `updatedAt` counts revisions from the
 * epoch, so an import loses the last-write-wins merge to the patient's edit or deletion on any device.
 */
export function createImportedReading(
  sample: HealthSample,
  previous?: VitalReading,
): VitalReading | undefined {
  const values =
    sample.type === 'bloodPressure'
      ? { systolic: Math.round(sample.systolic), diastolic: Math.round(sample.diastolic) }
      : { weightKg: roundToDecimals(sample.value, KILOGRAMS.inputDecimals) };
  return vitalReadingSchema.safeParse({
    id: getImportedReadingId(sample),
    updatedAt: new Date(previous ? Date.parse(previous.updatedAt) + 1 : 0).toISOString(),
    takenAt: sample.at,
    symptoms: [],
    source: 'health',
    ...values,
  }).data;
}
