import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailable,
  requestAuthorization,
  saveCorrelationSample,
  saveQuantitySample,
  type SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import type { HealthAccess, HealthSample, HealthType, ReadableType } from '../domain/health/sample';
import { getErrorMessage } from '../lib/errors';
import type {
  HealthAvailability,
  HealthChanges,
  HealthCursor,
  HealthPermission,
  HealthPlatform,
  HealthPlatformName,
  SampleRevision,
} from '../ports/HealthPlatform';
import { getClientId } from './health/clientId';
import {
  BLOOD_PRESSURE_CORRELATION,
  PRESSURE_NAMES,
  QUANTITY_TYPES,
  type QuantityName,
} from './health/healthKitTypes';
import { readHealthKitChanges } from './health/readHealthKitChanges';

const HEALTH_APP_URL = 'x-apple-health://';
/** `HKError.Code` values. */
const INVALID_ARGUMENT_CODE = 3;
const NO_DATA_CODE = 11;

/** The library passes on only the description of the `NSError`. */
function hasErrorCode(error: unknown, code: number): boolean {
  return getErrorMessage(error).includes(`com.apple.healthkit Code=${code} `);
}

function listQuantityNames(type: HealthType): readonly QuantityName[] {
  return type === 'bloodPressure' ? PRESSURE_NAMES : [type];
}

/** HealthKit crashes on a request for the correlation type, or for one pressure without the other. */
function listIdentifiers(type: HealthType): SampleTypeIdentifierWriteable[] {
  return listQuantityNames(type).map((name) => QUANTITY_TYPES[name].identifier);
}

function createMetadata(
  { recordId, version }: SampleRevision,
  sampleName: string,
): { HKSyncIdentifier: string; HKSyncVersion: number } {
  return { HKSyncIdentifier: getClientId(recordId, sampleName), HKSyncVersion: version };
}

/** Resolves to `undefined` when HealthKit did not save the sample. */
function saveSample(sample: HealthSample, revision: SampleRevision): Promise<object | undefined> {
  const time = new Date(sample.at);
  const metadata = createMetadata(revision, sample.type);
  if (sample.type !== 'bloodPressure') {
    const { identifier, unit } = QUANTITY_TYPES[sample.type];
    return saveQuantitySample(identifier, unit, sample.value, time, time, metadata);
  }

  const pressures = PRESSURE_NAMES.map((name) => ({
    quantityType: QUANTITY_TYPES[name].identifier,
    unit: QUANTITY_TYPES[name].unit,
    quantity: sample[name],
    startDate: time,
    endDate: time,
    metadata: createMetadata(revision, name),
  }));
  return saveCorrelationSample(BLOOD_PRESSURE_CORRELATION, pressures, time, time, metadata);
}

async function deleteByClientId(identifier: SampleTypeIdentifierWriteable, clientId: string): Promise<void> {
  try {
    await deleteObjects(identifier, { metadata: { withMetadataKey: 'HKSyncIdentifier', value: clientId } });
  } catch (error) {
    if (!hasErrorCode(error, NO_DATA_CODE)) throw error;
  }
}

/** Apple Health, through HealthKit. */
export class NativeHealthPlatform implements HealthPlatform {
  readonly name: HealthPlatformName = 'appleHealth';

  async getAvailability(): Promise<HealthAvailability> {
    return isHealthDataAvailable() ? 'available' : 'unavailable';
  }

  async getPermission({ direction, type }: HealthAccess): Promise<HealthPermission> {
    if (direction === 'read') {
      const status = await getRequestStatusForAuthorization({ toRead: listIdentifiers(type) });
      return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
    }
    const statuses = listIdentifiers(type).map((identifier) => authorizationStatusFor(identifier));
    if (statuses.includes(AuthorizationStatus.sharingDenied)) return 'denied';
    return statuses.includes(AuthorizationStatus.notDetermined) ? 'undetermined' : 'granted';
  }

  async requestPermission({ direction, type }: HealthAccess): Promise<void> {
    const identifiers = listIdentifiers(type);
    await requestAuthorization(direction === 'read' ? { toRead: identifiers } : { toShare: identifiers });
  }

  async openPlatformApp(): Promise<void> {
    await openURL(HEALTH_APP_URL);
  }

  async writeSample(sample: HealthSample, revision: SampleRevision): Promise<'saved' | 'invalid'> {
    try {
      return (await saveSample(sample, revision)) ? 'saved' : 'invalid';
    } catch (error) {
      if (hasErrorCode(error, INVALID_ARGUMENT_CODE)) return 'invalid';
      throw error;
    }
  }

  async deleteSample(type: HealthType, recordId: string): Promise<void> {
    if (type === 'bloodPressure')
      await deleteByClientId(BLOOD_PRESSURE_CORRELATION, getClientId(recordId, type));
    for (const name of listQuantityNames(type)) {
      await deleteByClientId(QUANTITY_TYPES[name].identifier, getClientId(recordId, name));
    }
  }

  canRead(): boolean {
    return isProtectedDataAvailable();
  }

  readChanges(type: ReadableType, cursor: HealthCursor): Promise<HealthChanges> {
    return readHealthKitChanges(type, cursor);
  }
}
