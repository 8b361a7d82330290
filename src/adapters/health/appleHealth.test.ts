import * as healthKit from '@kingstinct/react-native-healthkit';

import { NativeHealthPlatform } from '../NativeHealthPlatform.ios';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  queryCorrelationSamplesWithAnchor: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
  saveCorrelationSample: jest.fn(),
  saveQuantitySample: jest.fn(),
}));

const library = healthKit as unknown as Record<keyof typeof healthKit, jest.Mock>;
const platform = new NativeHealthPlatform();
const at = '2027-01-12T12:10:00.000Z';
const time = new Date(at);
const REVISION = { recordId: 'r1', version: 7 };
const WEIGHT = { type: 'weight', at, value: 72.4 } as const;
const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';

function createHealthKitError(code: number) {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "Description"`);
}

function mockWeights(samples: object[], deletedSamples: object[] = []) {
  library.queryQuantitySamplesWithAnchor.mockResolvedValue({ samples, deletedSamples, newAnchor: 'next' });
}

beforeEach(() => jest.resetAllMocks());

describe('Apple Health permissions', () => {
  it('requests both pressures and not the correlation type', async () => {
    await platform.requestPermission({ direction: 'write', type: 'bloodPressure' });
    expect(library.requestAuthorization).toHaveBeenCalledWith({ toShare: [SYSTOLIC, DIASTOLIC] });
  });

  it('returns denied when one pressure is denied', async () => {
    library.authorizationStatusFor.mockReturnValueOnce(2).mockReturnValueOnce(1);
    expect(await platform.getPermission({ direction: 'write', type: 'bloodPressure' })).toBe('denied');
  });

  it('returns undetermined for reading before the first request', async () => {
    library.getRequestStatusForAuthorization.mockResolvedValue(1);
    expect(await platform.getPermission({ direction: 'read', type: 'weight' })).toBe('undetermined');
  });
});

describe('Apple Health writes', () => {
  it.each([
    ['pulse', 'HeartRate', 'count/min'],
    ['weight', 'BodyMass', 'kg'],
    ['temperature', 'BodyTemperature', 'degC'],
    ['water', 'DietaryWater', 'mL'],
  ] as const)('saves %s as %s in %s with the deduplication keys', async (type, name, unit) => {
    await platform.writeSample({ type, at, value: 40 }, REVISION);
    expect(library.saveQuantitySample).toHaveBeenCalledWith(
      `HKQuantityTypeIdentifier${name}`,
      unit,
      40,
      time,
      time,
      {
        HKSyncIdentifier: `renday:r1:${type}`,
        HKSyncVersion: 7,
      },
    );
  });

  it('gives the correlation and each pressure a distinct identifier', async () => {
    await platform.writeSample({ type: 'bloodPressure', at, systolic: 132, diastolic: 84 }, REVISION);
    expect(library.saveCorrelationSample.mock.lastCall).toMatchObject([
      'HKCorrelationTypeIdentifierBloodPressure',
      [
        { quantityType: SYSTOLIC, quantity: 132, metadata: { HKSyncIdentifier: 'renday:r1:systolic' } },
        { quantityType: DIASTOLIC, quantity: 84, metadata: { HKSyncIdentifier: 'renday:r1:diastolic' } },
      ],
      time,
      time,
      { HKSyncIdentifier: 'renday:r1:bloodPressure' },
    ]);
  });

  it('returns invalid for errorInvalidArgument', async () => {
    library.saveQuantitySample.mockRejectedValue(createHealthKitError(3));
    expect(await platform.writeSample(WEIGHT, REVISION)).toBe('invalid');
  });

  it('rejects for errorDatabaseInaccessible', async () => {
    library.saveQuantitySample.mockRejectedValue(createHealthKitError(6));
    await expect(platform.writeSample(WEIGHT, REVISION)).rejects.toThrow('Code=6');
  });

  it('deletes the correlation and both pressures', async () => {
    await platform.deleteSample('bloodPressure', 'r1');
    expect(library.deleteObjects.mock.calls.map(([, filter]) => filter.metadata.value)).toEqual([
      'renday:r1:bloodPressure',
      'renday:r1:systolic',
      'renday:r1:diastolic',
    ]);
  });

  it('resolves when the sample to delete does not exist', async () => {
    library.deleteObjects.mockRejectedValue(createHealthKitError(11));
    await expect(platform.deleteSample('weight', 'r1')).resolves.toBeUndefined();
  });
});

describe('Apple Health reads', () => {
  it('returns samples and deletions without Renday’s own samples', async () => {
    const sample = { startDate: time, quantity: 72.4 };
    mockWeights(
      [
        { ...sample, uuid: 'scale', metadata: {} },
        { ...sample, uuid: 'own', metadata: { HKSyncIdentifier: 'renday:r1:weight' } },
      ],
      [{ uuid: 'deleted' }],
    );
    expect(await platform.readChanges('weight', { since: at })).toEqual({
      samples: [{ platformId: 'scale', sample: WEIGHT }],
      deletedPlatformIds: ['deleted'],
      anchor: 'next',
      hasMore: true,
    });
  });

  it('keeps the anchor and stops on an empty page', async () => {
    mockWeights([]);
    const changes = await platform.readChanges('weight', { since: at, anchor: 'previous' });
    expect(changes).toMatchObject({ anchor: 'previous', hasMore: false });
  });

  it('converts a blood pressure from the preferred unit', async () => {
    const objects = [
      { quantityType: DIASTOLIC, quantity: 10, unit: 'kPa' },
      { quantityType: SYSTOLIC, quantity: 16, unit: 'kPa' },
    ];
    library.queryCorrelationSamplesWithAnchor.mockResolvedValue({
      correlations: [{ uuid: 'cuff', startDate: time, metadata: {}, objects }],
      deletedSamples: [],
      newAnchor: 'next',
    });
    const { samples } = await platform.readChanges('bloodPressure', { since: at });
    expect(samples).toMatchObject([
      { sample: { systolic: expect.closeTo(120, 1), diastolic: expect.closeTo(75, 1) } },
    ]);
  });
});
