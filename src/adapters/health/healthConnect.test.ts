import * as healthConnect from 'react-native-health-connect';

import { NativeHealthPlatform } from '../NativeHealthPlatform.android';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  deleteRecordsByUuids: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  readRecords: jest.fn(),
}));

const library = healthConnect as unknown as Record<keyof typeof healthConnect, jest.Mock>;
const platform = new NativeHealthPlatform();
const at = '2027-01-12T12:10:00.000Z';
const interval = { startTime: at, endTime: '2027-01-12T12:10:01.000Z' };
const REVISION = { recordId: 'r1', version: 7 };
const WEIGHT = { type: 'weight', at, value: 72.4 } as const;

function createWeightRecord(id: string, clientRecordId?: string) {
  return { time: '2027-01-12T12:10:00Z', weight: { inKilograms: 72.4 }, metadata: { id, clientRecordId } };
}

function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}

beforeEach(() => jest.resetAllMocks());

describe('Health Connect status', () => {
  it.each([
    [1, 'unavailable'],
    [2, 'needsInstall'],
    [3, 'available'],
  ])('maps SDK status %i to %s', async (status, expected) => {
    library.getSdkStatus.mockResolvedValue(status);
    library.initialize.mockResolvedValue(true);
    expect(await platform.getAvailability()).toBe(expected);
  });

  it.each([
    ['write', 'granted'],
    ['read', 'denied'],
  ] as const)('with only the write permission, %s is %s', async (direction, expected) => {
    library.getGrantedPermissions.mockResolvedValue([{ accessType: 'write', recordType: 'Weight' }]);
    expect(await platform.getPermission({ direction, type: 'weight' })).toBe(expected);
  });
});

describe('Health Connect writes', () => {
  it.each([
    [WEIGHT, { recordType: 'Weight', time: at, weight: { value: 72.4, unit: 'kilograms' } }],
    [
      { type: 'pulse', at, value: 71 },
      { recordType: 'HeartRate', ...interval, samples: [{ time: at, beatsPerMinute: 71 }] },
    ],
    [
      { type: 'temperature', at, value: 37 },
      { recordType: 'BodyTemperature', temperature: { value: 37, unit: 'celsius' } },
    ],
    [
      { type: 'water', at, value: 250 },
      { recordType: 'Hydration', ...interval, volume: { value: 250, unit: 'milliliters' } },
    ],
    [
      { type: 'bloodPressure', at, systolic: 220, diastolic: 110 },
      { recordType: 'BloodPressure', systolic: { value: 220 }, diastolic: { value: 110 }, bodyPosition: 0 },
    ],
  ] as const)('upserts %j as one record', async (sample, expected) => {
    await platform.writeSample(sample, REVISION);
    const metadata = { clientRecordId: `renday:r1:${sample.type}`, clientRecordVersion: 7 };
    expect(library.insertRecords.mock.lastCall).toMatchObject([[{ ...expected, metadata }]]);
  });

  it('returns invalid for a validation error', async () => {
    library.insertRecords.mockRejectedValue(createNativeError('ARGUMENT_VALIDATION_ERROR'));
    expect(await platform.writeSample(WEIGHT, REVISION)).toBe('invalid');
  });

  it('rejects when the service is unavailable', async () => {
    library.insertRecords.mockRejectedValue(createNativeError('SERVICE_UNAVAILABLE'));
    await expect(platform.writeSample(WEIGHT, REVISION)).rejects.toThrow('SERVICE_UNAVAILABLE');
  });

  it('deletes by client record id', async () => {
    await platform.deleteSample('water', 'r1');
    expect(library.deleteRecordsByUuids).toHaveBeenCalledWith('Hydration', [], ['renday:r1:water']);
  });

  it('resolves when the record to delete does not exist', async () => {
    library.deleteRecordsByUuids.mockRejectedValue(
      createNativeError('UNDERLYING_ERROR', 'Request contains invalid UID.'),
    );
    await expect(platform.deleteSample('water', 'r1')).resolves.toBeUndefined();
  });

  it('rejects when a deletion fails for another reason', async () => {
    library.deleteRecordsByUuids.mockRejectedValue(createNativeError('UNDERLYING_ERROR', 'Binder died'));
    await expect(platform.deleteSample('water', 'r1')).rejects.toThrow('Binder died');
  });
});

describe('Health Connect reads', () => {
  it('reads history pages until the page token is empty', async () => {
    library.getChanges.mockResolvedValue({ nextChangesToken: 'token' });
    library.readRecords
      .mockResolvedValueOnce({ records: [createWeightRecord('a')], pageToken: 'page-2' })
      .mockResolvedValueOnce({ records: [createWeightRecord('b')], pageToken: '' });
    expect(await platform.readChanges('weight', { since: at })).toMatchObject({
      samples: [{ platformId: 'a' }, { platformId: 'b' }],
      anchor: 'token',
      hasMore: false,
    });
  });

  it('returns changes without Renday’s own records', async () => {
    library.getChanges.mockResolvedValue({
      upsertionChanges: [
        { record: createWeightRecord('scale') },
        { record: createWeightRecord('own', 'renday:r1:weight') },
      ],
      deletionChanges: [{ recordId: 'deleted' }],
      nextChangesToken: 'next',
      hasMore: true,
    });
    expect(await platform.readChanges('weight', { since: at, anchor: 'token' })).toEqual({
      samples: [{ platformId: 'scale', sample: WEIGHT }],
      deletedPlatformIds: ['deleted'],
      anchor: 'next',
      hasMore: true,
    });
  });

  it('reads the history again when the token has expired', async () => {
    library.getChanges
      .mockResolvedValueOnce({ changesTokenExpired: true })
      .mockResolvedValueOnce({ nextChangesToken: 'new' });
    library.readRecords.mockResolvedValue({ records: [createWeightRecord('a')] });
    const changes = await platform.readChanges('weight', { since: at, anchor: 'expired' });
    expect(changes).toMatchObject({ samples: [{ platformId: 'a' }], anchor: 'new' });
  });
});
