import { openURL } from 'expo-linking';
import { AppState } from 'react-native';
import {
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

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
import { RECORD_TYPES, toHealthConnectRecord } from './health/healthConnectRecords';
import { readHealthConnectChanges } from './health/readHealthConnectChanges';

const STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Object && 'code' in error && error.code === code;
}

/** An unknown id and a failed call to the Health Connect app share one error code, so the message decides. */
function isMissingRecordError(error: unknown): boolean {
  return hasErrorCode(error, 'UNDERLYING_ERROR') && /invalid uid/i.test(getErrorMessage(error));
}

export class NativeHealthPlatform implements HealthPlatform {
  readonly name: HealthPlatformName = 'healthConnect';

  async getAvailability(): Promise<HealthAvailability> {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'needsInstall';
    return status === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize())
      ? 'available'
      : 'unavailable';
  }

  async getPermission({ direction, type }: HealthAccess): Promise<HealthPermission> {
    const isGranted = (await getGrantedPermissions()).some(
      ({ accessType, recordType }) => accessType === direction && recordType === RECORD_TYPES[type],
    );
    return isGranted ? 'granted' : 'denied';
  }

  async requestPermission({ direction, type }: HealthAccess): Promise<void> {
    await requestPermission([{ accessType: direction, recordType: RECORD_TYPES[type] }]);
  }

  async openPlatformApp(): Promise<void> {
    if ((await this.getAvailability()) === 'available') openHealthConnectSettings();
    else await openURL(STORE_URL);
  }

  /** Inserts one record per call, because one invalid record fails its whole batch. */
  async writeSample(sample: HealthSample, revision: SampleRevision): Promise<'saved' | 'invalid'> {
    try {
      await insertRecords([toHealthConnectRecord(sample, revision)]);
      return 'saved';
    } catch (error) {
      if (hasErrorCode(error, 'ARGUMENT_VALIDATION_ERROR')) return 'invalid';
      throw error;
    }
  }

  async deleteSample(type: HealthType, recordId: string): Promise<void> {
    try {
      await deleteRecordsByUuids(RECORD_TYPES[type], [], [getClientId(recordId, type)]);
    } catch (error) {
      if (!isMissingRecordError(error)) throw error;
    }
  }

  canRead(): boolean {
    return AppState.currentState !== 'background';
  }

  readChanges(type: ReadableType, cursor: HealthCursor): Promise<HealthChanges> {
    return readHealthConnectChanges(type, cursor);
  }
}
