import { getChanges, readRecords, type RecordResult } from 'react-native-health-connect';

import type { HealthSample, ReadableType } from '../../domain/health/sample';
import type { Instant } from '../../lib/dates';
import type { HealthChanges, HealthCursor, PlatformSample } from '../../ports/HealthPlatform';
import { isOwnClientId } from './clientId';
import { RECORD_TYPES } from './healthConnectRecords';

type ReadableRecord = RecordResult<'BloodPressure'> | RecordResult<'Weight'>;

function toSample(record: ReadableRecord): HealthSample {
  const at = new Date(record.time).toISOString();
  if ('weight' in record) return { type: 'weight', at, value: record.weight.inKilograms };
  return {
    type: 'bloodPressure',
    at,
    systolic: record.systolic.inMillimetersOfMercury,
    diastolic: record.diastolic.inMillimetersOfMercury,
  };
}

/** Filters Renday's own records here, because the native module ignores `dataOriginFilter` for changes. */
function toPlatformSamples(records: readonly ReadableRecord[]): PlatformSample[] {
  return records.flatMap((record) => {
    const { id, clientRecordId } = record.metadata ?? {};
    return id && !isOwnClientId(clientRecordId) ? [{ platformId: id, sample: toSample(record) }] : [];
  });
}

/** A new token has no history. It is created before the read, so that a record written meanwhile is not missed. */
async function readHistory(type: ReadableType, since: Instant): Promise<HealthChanges> {
  const { nextChangesToken } = await getChanges({ recordTypes: [RECORD_TYPES[type]] });
  const samples: PlatformSample[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(RECORD_TYPES[type], {
      timeRangeFilter: { operator: 'after', startTime: since },
      pageToken,
    });
    samples.push(...toPlatformSamples(page.records as ReadableRecord[]));
    pageToken = page.pageToken;
  } while (pageToken);
  return { samples, deletedPlatformIds: [], anchor: nextChangesToken, hasMore: false };
}

export async function readHealthConnectChanges(
  type: ReadableType,
  { anchor, since }: HealthCursor,
): Promise<HealthChanges> {
  if (anchor === undefined) return readHistory(type, since);
  const changes = await getChanges({ changesToken: anchor });
  if (changes.changesTokenExpired) return readHistory(type, since);
  return {
    // The token covers only the record type that it was created for.
    samples: toPlatformSamples(changes.upsertionChanges.map(({ record }) => record as ReadableRecord)),
    deletedPlatformIds: changes.deletionChanges.map(({ recordId }) => recordId),
    anchor: changes.nextChangesToken,
    hasMore: changes.hasMore,
  };
}
