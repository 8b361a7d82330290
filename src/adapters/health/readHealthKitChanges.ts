import {
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  type BaseSample,
  type CorrelationSample,
  type DeletedSample,
  type QueryOptionsWithAnchor,
} from '@kingstinct/react-native-healthkit';

import type { HealthSample, ReadableType } from '../../domain/health/sample';
import type { HealthChanges, HealthCursor } from '../../ports/HealthPlatform';
import { isOwnClientId } from './clientId';
import { BLOOD_PRESSURE_CORRELATION, QUANTITY_TYPES } from './healthKitTypes';

const PAGE_SIZE = 200;
/** A correlation query returns the user's preferred unit and accepts no other. */
const MMHG_PER_UNIT: Partial<Record<string, number>> = { mmHg: 1, kPa: 7.50062 };

interface Page {
  entries: { source: Pick<BaseSample, 'uuid' | 'metadata'>; sample: HealthSample | undefined }[];
  deletedSamples: readonly DeletedSample[];
  newAnchor: string;
}

function findPressureMmHg({ objects }: CorrelationSample, identifier: string): number | undefined {
  const pressure = objects
    .filter((object) => 'quantityType' in object)
    .find(({ quantityType }) => quantityType === identifier);
  if (!pressure) return undefined;
  const mmHgPerUnit = MMHG_PER_UNIT[pressure.unit];
  if (mmHgPerUnit === undefined)
    throw new Error(`pressure.unit must be mmHg or kPa, received ${pressure.unit}`);
  return pressure.quantity * mmHgPerUnit;
}

function toBloodPressureSample(correlation: CorrelationSample): HealthSample | undefined {
  const systolic = findPressureMmHg(correlation, QUANTITY_TYPES.systolic.identifier);
  const diastolic = findPressureMmHg(correlation, QUANTITY_TYPES.diastolic.identifier);
  if (systolic === undefined || diastolic === undefined) return undefined;
  return { type: 'bloodPressure', at: correlation.startDate.toISOString(), systolic, diastolic };
}

async function queryBloodPressures(options: QueryOptionsWithAnchor): Promise<Page> {
  const { correlations, ...page } = await queryCorrelationSamplesWithAnchor(
    BLOOD_PRESSURE_CORRELATION,
    options,
  );
  return {
    ...page,
    entries: correlations.map((source) => ({ source, sample: toBloodPressureSample(source) })),
  };
}

async function queryWeights(options: QueryOptionsWithAnchor): Promise<Page> {
  const { identifier, unit } = QUANTITY_TYPES.weight;
  const { samples, ...page } = await queryQuantitySamplesWithAnchor(identifier, { ...options, unit });
  return {
    ...page,
    entries: samples.map((source) => ({
      source,
      sample: { type: 'weight', at: source.startDate.toISOString(), value: source.quantity },
    })),
  };
}

export async function readHealthKitChanges(
  type: ReadableType,
  { anchor, since }: HealthCursor,
): Promise<HealthChanges> {
  const queryPage = type === 'weight' ? queryWeights : queryBloodPressures;
  const { entries, deletedSamples, newAnchor } = await queryPage({
    limit: PAGE_SIZE,
    anchor,
    filter: { date: { startDate: new Date(since) } },
  });
  const isEmpty = entries.length === 0 && deletedSamples.length === 0;
  return {
    samples: entries.flatMap(({ source, sample }) =>
      sample && !isOwnClientId(source.metadata.HKSyncIdentifier) ? [{ platformId: source.uuid, sample }] : [],
    ),
    deletedPlatformIds: deletedSamples.map(({ uuid }) => uuid),
    // A denied read is also empty. Keeping the anchor returns the hidden samples once reading is allowed.
    anchor: isEmpty ? anchor : newAnchor,
    hasMore: !isEmpty,
  };
}
