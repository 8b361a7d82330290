import { SAMPLE_RECOVERY_CODE } from '../../../dev/scenarios/sync';
import type { TestRuntime } from '../../../test/support/createTestRuntime';
import {
  createSyncedPair,
  getSyncedState,
  joinDevice,
  listDrinkIds,
  saveDrink,
  syncInOrder,
  type ServerFiles,
} from '../../../test/support/syncDevices';
import { createSyncFile } from '../../domain/sync/syncFile';
import { SCHEMA_VERSION } from '../../storage/migrations';
import { getSyncStatus, syncNow } from './sync.service';
import { deriveSyncKey } from './syncKey';

const FRESH_INSTALL = { scenario: 'fresh-install' } as const;

async function pushDrinks(device: TestRuntime, ids: string[]) {
  for (const id of ids) {
    saveDrink(device, id);
    await syncNow(device);
  }
}

function getNewestFile(files: ServerFiles) {
  return [...files].at(-1)!;
}

async function addForeignFile({ ports }: TestRuntime, schemaVersion: number, syncRecord: object) {
  const key = await deriveSyncKey(ports.cipher, SAMPLE_RECOVERY_CODE);
  const text = [{ formatVersion: 1, schemaVersion }, syncRecord]
    .map((line) => JSON.stringify(line))
    .join('\n');
  const content = await ports.cipher.encrypt(new TextEncoder().encode(text), key.bytes);
  const fields = { keyId: key.id, installationId: 'ff', recordCount: 1, byteCount: content.length };
  ports.remoteStorage.files.set(createSyncFile(fields, '01').name, content);
}

it('uploads a deletion as an id and a time', async () => {
  const { files, phone } = await createSyncedPair();
  saveDrink(phone, 'drink');
  phone.records.delete('fluidEntry', 'drink');
  await syncNow(phone);
  const key = await deriveSyncKey(phone.ports.cipher, SAMPLE_RECOVERY_CODE);
  const text = new TextDecoder().decode(await phone.ports.cipher.decrypt(getNewestFile(files)[1], key.bytes));
  expect(Object.keys(JSON.parse(text.split('\n')[1]!).record)).toEqual(['id', 'updatedAt', 'deletedAt']);
});

describe('compaction', () => {
  it('gives a reader every record when its listed files are compacted away', async () => {
    const { phone, tablet } = await createSyncedPair();
    await pushDrinks(phone, ['a', 'b', 'c']);
    tablet.ports.remoteStorage.onRequest = async (operation) => {
      if (operation !== 'readFile') return;
      tablet.ports.remoteStorage.onRequest = undefined;
      await pushDrinks(phone, ['d']);
    };
    await syncNow(tablet);
    expect(listDrinkIds(tablet)).toEqual(['a', 'b', 'c', 'd']);
  });

  it('loses nothing, whichever request of a push and its compaction is the last', async () => {
    for (let requestCount = 0, hasFailed = true; hasFailed; requestCount += 1) {
      const files: ServerFiles = new Map();
      const phone = await joinDevice(files);
      await pushDrinks(phone, ['a', 'b', 'c']);
      phone.ports.remoteStorage.remainingRequestCount = requestCount;
      await pushDrinks(phone, ['d']);
      hasFailed = getSyncStatus(phone)?.failureReason !== undefined;
      const tablet = await joinDevice(files, FRESH_INSTALL);
      expect(listDrinkIds(tablet)).toEqual(expect.arrayContaining(['a', 'b', 'c']));

      phone.ports.remoteStorage.remainingRequestCount = Infinity;
      await syncInOrder(phone, tablet);
      expect(listDrinkIds(tablet)).toEqual(['a', 'b', 'c', 'd']);
    }
  });

  it('never deletes the files of another installation', async () => {
    const { files, tablet } = await createSyncedPair();
    const phoneFileNames = [...files.keys()];
    await pushDrinks(tablet, [...'abcdefghijkl']);
    expect([...files.keys()]).toEqual(expect.arrayContaining(phoneFileNames));
  });

  it('uploads the records of an altered file again when compaction finds it', async () => {
    const { files, phone } = await createSyncedPair();
    await pushDrinks(phone, ['a']);
    getNewestFile(files)[1].fill(0, 10, 20);
    await pushDrinks(phone, ['b', 'c', 'd', 'e']);
    expect(listDrinkIds(await joinDevice(files, FRESH_INSTALL))).toEqual(['a', 'b', 'c', 'd', 'e']);
  });
});

describe('a truncated file', () => {
  async function truncatePushedFile() {
    const pair = await createSyncedPair();
    await pushDrinks(pair.phone, ['a']);
    const [name, content] = getNewestFile(pair.files);
    await pushDrinks(pair.phone, ['b']);
    pair.files.set(name, content.slice(0, 20));
    return { ...pair, name, content };
  }

  it('is reported, and does not block the other files', async () => {
    const { tablet } = await truncatePushedFile();
    await syncNow(tablet);
    expect(listDrinkIds(tablet)).toEqual(['b']);
    expect(getSyncStatus(tablet)).toMatchObject({ damagedFileCount: 1, failureReason: undefined });
  });

  it('is read once its upload completes', async () => {
    const { files, tablet, name, content } = await truncatePushedFile();
    await syncNow(tablet);
    files.set(name, content);
    await syncNow(tablet);
    expect(listDrinkIds(tablet)).toEqual(['a', 'b']);
  });

  it('is replaced by its owner', async () => {
    const { files, phone, tablet, name } = await truncatePushedFile();
    await syncInOrder(phone, tablet);
    expect(listDrinkIds(tablet)).toEqual(['a', 'b']);
    expect(files.has(name)).toBe(false);
  });
});

describe('an emptied target', () => {
  it('gets all 50 records again, and none is removed locally', async () => {
    const { files, phone } = await createSyncedPair();
    for (let index = 0; index < 50; index += 1) saveDrink(phone, `drink-${index}`);
    await syncNow(phone);
    files.clear();
    await syncNow(phone);
    expect(listDrinkIds(phone)).toHaveLength(50);
    expect(getSyncedState(await joinDevice(files, FRESH_INSTALL))).toEqual(getSyncedState(phone));
  });

  it('is refilled by a device that has only ever pulled', async () => {
    const { files, phone, tablet } = await createSyncedPair();
    await pushDrinks(phone, ['a']);
    await syncNow(tablet);
    files.clear();
    await syncNow(tablet);
    expect(listDrinkIds(await joinDevice(files, FRESH_INSTALL))).toEqual(['a']);
  });

  it('does not bring back a record whose tombstone was purged', async () => {
    const { files, phone, tablet } = await createSyncedPair();
    await pushDrinks(phone, ['a']);
    await syncNow(tablet);
    phone.records.delete('fluidEntry', 'a');
    await syncNow(phone);
    phone.records.purge('fluidEntry', 'a');
    files.clear();
    await syncInOrder(tablet, phone, tablet);
    expect([phone, tablet].map(listDrinkIds)).toEqual([[], []]);
  });
});

describe('data from a newer app', () => {
  const record = { id: 'new', updatedAt: '2027-01-12T00:00:00.000Z', deletedAt: null };

  it('stops sync at a newer schema version, with no change to the server', async () => {
    const { files, phone } = await createSyncedPair();
    await addForeignFile(phone, SCHEMA_VERSION + 1, { collection: 'fluidEntry', record });
    const expectedFiles = new Map(files);
    await pushDrinks(phone, ['a']);
    expect(getSyncStatus(phone)).toMatchObject({ failureReason: 'newerVersion', waitingChangeCount: 1 });
    expect(files).toEqual(expectedFiles);
  });

  it('reports a record of an unknown collection and goes on', async () => {
    const { phone } = await createSyncedPair();
    await addForeignFile(phone, SCHEMA_VERSION, { collection: 'futureCollection', record });
    await pushDrinks(phone, ['a']);
    expect(getSyncStatus(phone)).toMatchObject({ hasSkippedRecords: true, waitingChangeCount: 0 });
  });

  it('reads the skipped file again after an app update', async () => {
    const { files, phone } = await createSyncedPair();
    await addForeignFile(phone, SCHEMA_VERSION, { collection: 'futureCollection', record });
    await syncNow(phone);
    phone.ports.device.getAppVersion = () => '99.0.0';
    const operations: string[] = [];
    phone.ports.remoteStorage.onRequest = async (operation) => void operations.push(operation);
    await syncNow(phone);
    expect(operations.filter((operation) => operation === 'readFile')).toHaveLength(files.size);
  });
});
