import { readFileSync, statSync, truncateSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { createFakePorts } from '../dev/fakes';
import { FakeClock } from '../dev/fakes/FakeClock';
import { loadScenario } from '../dev/scenarios';
import { WebDavStorage } from '../src/adapters/WebDavStorage';
import { getRuntime } from '../src/services/runtime';
import {
  connectSync,
  createRecoveryCode,
  joinSync,
  testConnection,
} from '../src/services/sync/connection.service';
import { getSyncStatus, syncNow } from '../src/services/sync/sync.service';
import { NodeCipher } from '../test/support/NodeCipher';
import { getSyncedState, saveDrink, syncInOrder } from '../test/support/syncDevices';
import { WebDavServer } from './support/WebDavServer';

let server: WebDavServer;
/** The adapter's `fetch`. A test replaces it to interrupt a request. */
let fetchUrl: WebDavServer['fetchUrl'];

test.beforeEach(async () => {
  server = new WebDavServer();
  fetchUrl = server.fetchUrl;
  await server.start();
});

test.afterEach(() => server.dispose());

function createDevice({ dayCount }: { dayCount?: number } = {}) {
  const ports = createFakePorts(new FakeClock(new Date('2027-01-12T22:20:00Z')));
  const remoteStorage = new WebDavStorage((url, init) => fetchUrl(url, init));
  if (dayCount) loadScenario(ports, { modality: 'pdManual', dayCount });
  return getRuntime({ ...ports, cipher: new NodeCipher(), remoteStorage });
}

/** Uploads a month of records from a phone. `joinNewDevice` syncs an empty device with the same code. */
async function syncPhone() {
  const phone = createDevice({ dayCount: 30 });
  const recoveryCode = createRecoveryCode(phone);
  const { account } = await testConnection(phone, server.account);
  await connectSync(phone, { account, recoveryCode });
  await syncNow(phone);

  async function joinNewDevice() {
    const device = createDevice();
    await joinSync(device, await testConnection(device, server.account), recoveryCode);
    await syncNow(device);
    return device;
  }
  return { phone, recoveryCode, joinNewDevice };
}

test('two stores exchange edits and deletions through several compactions', async () => {
  const { phone, joinNewDevice } = await syncPhone();
  const tablet = await joinNewDevice();
  for (let index = 0; index < 12; index += 1) {
    saveDrink(phone, `phone-${index}`);
    tablet.records.delete('fluidEntry', `phone-${index - 2}`);
    await syncInOrder(phone, tablet);
  }
  await syncNow(phone);
  expect(getSyncedState(tablet)).toEqual(getSyncedState(phone));
  expect(phone.records.get('fluidEntry', 'phone-0')).toBeUndefined();
  expect(server.listFilePaths().length).toBeLessThan(12);
});

test('no file on the server holds readable health data', async () => {
  await syncPhone();
  expect(server.listFilePaths()).not.toEqual([]);
  for (const filePath of server.listFilePaths()) {
    expect(filePath).toMatch(/\/[\da-f-]+\.renday$/);
    expect(readFileSync(filePath, 'latin1')).not.toMatch(/Sam Carter|fluidEntry|2027-01|[ -~]{40}/);
  }
});

test('a wrong password is reported, and the change arrives after it is corrected', async () => {
  const { phone, recoveryCode, joinNewDevice } = await syncPhone();
  saveDrink(phone, 'drink');
  await connectSync(phone, { account: { ...server.account, password: 'wrong' }, recoveryCode });
  await syncNow(phone);
  expect(getSyncStatus(phone)).toMatchObject({ failureReason: 'wrongPassword', waitingChangeCount: 1 });

  await connectSync(phone, { account: server.account, recoveryCode });
  await syncNow(phone);
  expect(getSyncedState(await joinNewDevice())).toEqual(getSyncedState(phone));
});

test('a directory that does not exist is a bad address', async () => {
  const account = { ...server.account, address: `${server.account.address}missing/` };
  await expect(testConnection(createDevice(), account)).rejects.toMatchObject({ reason: 'badAddress' });
});

test('a server that stops in the middle of a push loses nothing', async () => {
  const { phone, joinNewDevice } = await syncPhone();
  const tablet = await joinNewDevice();
  const fileCount = server.listFilePaths().length;
  for (let index = 0; index < 3000; index += 1) saveDrink(phone, `drink-${index}`);
  fetchUrl = async (url, init) => {
    if (init.method !== 'PUT') return server.fetchUrl(url, init);
    // The body never ends. rclone creates the file once it has received 100 KiB.
    const body = new ReadableStream({
      start: (stream) => stream.enqueue((init.body as Uint8Array).slice(0, 200_000)),
    });
    const upload = server.fetchUrl(url, { ...init, body, duplex: 'half' } as RequestInit);
    const stopping = expect
      .poll(() => server.listFilePaths().length)
      .toBe(fileCount + 1)
      .then(() => server.stop());
    return upload.finally(() => stopping);
  };
  await syncNow(phone);
  expect(getSyncStatus(phone)).toMatchObject({ failureReason: 'unreachable', waitingChangeCount: 3000 });

  fetchUrl = server.fetchUrl;
  await server.start();
  await syncInOrder(tablet, phone, tablet);
  expect(getSyncedState(tablet)).toEqual(getSyncedState(phone));
});

test('a file that is cut off on the server is skipped, then replaced by its owner', async () => {
  const { phone, joinNewDevice } = await syncPhone();
  const filePath = server.listFilePaths()[0]!;
  truncateSync(filePath, Math.floor(statSync(filePath).size / 2));
  const tablet = await joinNewDevice();
  expect(getSyncStatus(tablet)?.damagedFileCount).toBe(1);

  await syncInOrder(phone, tablet);
  expect(getSyncedState(tablet)).toEqual(getSyncedState(phone));
});

test('an emptied target is refilled and removes nothing from the phone', async () => {
  const { phone, joinNewDevice } = await syncPhone();
  const expectedState = getSyncedState(phone);
  server.removeAppDirectory();
  await syncNow(phone);
  expect(getSyncedState(phone)).toEqual(expectedState);
  expect(getSyncedState(await joinNewDevice())).toEqual(expectedState);
});
