import { RecordingMethod, type HealthConnectRecord, type RecordType } from 'react-native-health-connect';

import type { HealthSample, HealthType } from '../../domain/health/sample';
import type { SampleRevision } from '../../ports/HealthPlatform';
import { getClientId } from './clientId';

export const RECORD_TYPES = {
  bloodPressure: 'BloodPressure',
  pulse: 'HeartRate',
  weight: 'Weight',
  temperature: 'BodyTemperature',
  water: 'Hydration',
} as const satisfies Record<HealthType, RecordType>;

/** An interval record must end after it starts. */
const INTERVAL_DURATION_MS = 1000;
const UNKNOWN_POSITION = 0;
const UNKNOWN_LOCATION = 0;

export function toHealthConnectRecord(
  sample: HealthSample,
  { recordId, version }: SampleRevision,
): HealthConnectRecord {
  const time = sample.at;
  const interval = {
    startTime: time,
    endTime: new Date(Date.parse(time) + INTERVAL_DURATION_MS).toISOString(),
  };
  const metadata = {
    clientRecordId: getClientId(recordId, sample.type),
    clientRecordVersion: version,
    recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };

  switch (sample.type) {
    case 'bloodPressure':
      return {
        recordType: 'BloodPressure',
        time,
        systolic: { value: sample.systolic, unit: 'millimetersOfMercury' },
        diastolic: { value: sample.diastolic, unit: 'millimetersOfMercury' },
        bodyPosition: UNKNOWN_POSITION,
        measurementLocation: UNKNOWN_LOCATION,
        metadata,
      };
    case 'pulse':
      return {
        recordType: 'HeartRate',
        ...interval,
        samples: [{ time, beatsPerMinute: sample.value }],
        metadata,
      };
    case 'weight':
      return { recordType: 'Weight', time, weight: { value: sample.value, unit: 'kilograms' }, metadata };
    case 'temperature':
      return {
        recordType: 'BodyTemperature',
        time,
        temperature: { value: sample.value, unit: 'celsius' },
        metadata,
      };
    case 'water':
      return {
        recordType: 'Hydration',
        ...interval,
        volume: { value: sample.value, unit: 'milliliters' },
        metadata,
      };
  }
}
