import { SAMPLE_ACCOUNT, SAMPLE_RECOVERY_CODE } from '../../../dev/scenarios/sync';
import { restartRuntime } from '../../../test/support/createTestRuntime';
import {
  connectDevice,
  createDevice,
  createSyncedPair,
  joinDevice,
  listDrinkIds,
  restoreBackup,
  saveDrink,
  syncInOrder,
} from '../../../test/support/syncDevices';
import { SyncError } from '../../domain/sync/syncError';
import { runAllReconcilers } from '../reconcile';
import { eraseStorage } from '../storage.service';
import {
  connectSync,
  createRecoveryCode,
  disconnectSync,
  isSyncEnabled,
  joinSync,
  testConnection,
} from './connection.service';
import { resolveInstallationId } from './installation.service';
import { getSyncStatus, syncNow } from './sync.service';

it('makes no request while sync is off', async () => {
  const device = createDevice(new Map());
  saveDrink(device, 'drink');
  await runAllReconcilers(device);
  await syncNow(device);
  expect(device.ports.remoteStorage.requestCount).toBe(0);
});

it('keeps the password and the recovery code out of the key-value store', async () => {
  const { ports } = await joinDevice(new Map());
  const storedText = [...ports.keyValueStore.entries.values()].join();
  expect(storedText).not.toMatch(new RegExp(`${SAMPLE_ACCOUNT.password}|${SAMPLE_RECOVERY_CODE}`));
});

describe('testConnection', () => {
  it('leaves no file behind', async () => {
    const files = new Map();
    await testConnection(createDevice(files), SAMPLE_ACCOUNT);
    expect(files.size).toBe(0);
  });

  it('falls back to the Nextcloud path when the host itself has no WebDAV', async () => {
    const device = createDevice(new Map());
    device.ports.remoteStorage.onRequest = jest
      .fn()
      .mockRejectedValueOnce(new SyncError('badAddress', '405'));
    const { account } = await testConnection(device, SAMPLE_ACCOUNT);
    expect(account.address).toBe('https://cloud.example.com/remote.php/dav/files/sam/');
  });
});

describe('another recovery code', () => {
  it('is refused by joinSync, which changes nothing', async () => {
    const { files } = await createSyncedPair();
    const expectedFiles = new Map(files);
    const device = createDevice(files);
    const connection = await testConnection(device, SAMPLE_ACCOUNT);
    await expect(joinSync(device, connection, createRecoveryCode(device))).rejects.toMatchObject({
      reason: 'wrongCode',
    });
    expect(isSyncEnabled(device)).toBe(false);
    expect(files).toEqual(expectedFiles);
  });

  it('starts a separate copy and leaves the old files in place', async () => {
    const { files, phone } = await createSyncedPair();
    const oldNames = [...files.keys()];
    await connectSync(phone, { account: SAMPLE_ACCOUNT, recoveryCode: createRecoveryCode(phone) });
    await syncNow(phone);
    expect([...files.keys()]).toEqual([...oldNames, expect.any(String)]);
  });
});

describe('disconnectSync', () => {
  it('removes the password and the recovery code', async () => {
    const phone = await joinDevice(new Map());
    await disconnectSync(phone);
    expect([...phone.ports.secretStore.secrets.keys()]).toEqual(['installationId']);
  });

  it('keeps a pull in flight from writing to an erased store', async () => {
    const { phone, tablet } = await createSyncedPair();
    saveDrink(phone, 'drink');
    await syncNow(phone);
    const { cipher, keyValueStore } = tablet.ports;
    const decrypt = cipher.decrypt.bind(cipher);
    cipher.decrypt = async (sealed, key) => {
      await disconnectSync(tablet);
      eraseStorage(tablet, []);
      return decrypt(sealed, key);
    };
    await syncNow(tablet);
    expect(keyValueStore.listKeys()).toEqual(['meta/schemaVersion']);
  });

  it('delivers the edits and purged deletions of the time in between after reconnecting', async () => {
    const { phone, tablet } = await createSyncedPair();
    saveDrink(phone, 'deleted');
    await syncInOrder(phone, tablet);
    await disconnectSync(phone);
    saveDrink(phone, 'added');
    phone.records.delete('fluidEntry', 'deleted');
    phone.records.purge('fluidEntry', 'deleted');
    await connectDevice(phone);
    await syncInOrder(phone, tablet);
    expect([phone, tablet].map(listDrinkIds)).toEqual([['added'], ['added']]);
  });
});

describe('the installation id', () => {
  it('survives a restart', async () => {
    const phone = await joinDevice(new Map());
    expect(await resolveInstallationId(restartRuntime(phone))).toBe(await resolveInstallationId(phone));
  });

  it('is not replaced while the keychain cannot be read', async () => {
    const phone = await joinDevice(new Map());
    phone.ports.secretStore.isLocked = true;
    await expect(resolveInstallationId(restartRuntime(phone))).rejects.toThrow('locked');
  });

  it('is new on a phone that restored a backup', async () => {
    const phone = await joinDevice(new Map());
    expect(await resolveInstallationId(restoreBackup(phone))).not.toBe(await resolveInstallationId(phone));
  });
});

describe('a backup that is restored onto a second phone', () => {
  it('asks for the secrets that it did not get', async () => {
    const restored = restoreBackup(await joinDevice(new Map()));
    await syncNow(restored);
    expect(getSyncStatus(restored)?.failureReason).toBe('secretsMissing');
  });

  it.each(['device/calendarEventLinks', 'device/healthCursor/weight'])('forgets %s', async (key) => {
    const phone = await joinDevice(new Map());
    phone.ports.keyValueStore.set(key, '{}');
    const restored = restoreBackup(phone);
    await resolveInstallationId(restored);
    expect(restored.ports.keyValueStore.get(key)).toBeUndefined();
  });

  it('converges with the first phone while both stay in use', async () => {
    const phone = await joinDevice(new Map());
    saveDrink(phone, 'beforeBackup');
    const restored = restoreBackup(phone);
    await restored.ports.secretStore.set('syncSecrets', (await phone.ports.secretStore.get('syncSecrets'))!);
    saveDrink(phone, 'first');
    saveDrink(restored, 'second');
    await syncInOrder(phone, restored, phone);
    const expectedIds = ['beforeBackup', 'first', 'second'];
    expect([phone, restored].map(listDrinkIds)).toEqual([expectedIds, expectedIds]);
  });
});
