import { screen } from '@testing-library/react-native';

import { SAMPLE_RECOVERY_CODE } from '../../dev/scenarios/sync';
import { parseRecoveryCode } from '../../src/domain/sync/recoveryCode';
import { findRecoveryCode, isSyncEnabled } from '../../src/services/sync/connection.service';
import { syncNow } from '../../src/services/sync/sync.service';
import { advanceTimers, moveClock, pressControl, renderApp, typeText } from '../support/renderApp';
import { acceptDisclaimer, runSetup } from '../support/setup';
import { createDevice, createSyncedPair, joinDevice, saveDrink } from '../support/syncDevices';

const link = '/settings/sync';

async function submitAccount(address = 'cloud.example.com') {
  await typeText('Server address', address);
  await typeText('User name', 'sam');
  await typeText('App password', 'secret');
  await pressControl('Connect');
}

async function submitCode(code: string) {
  await typeText('Recovery code', code);
  await pressControl('Start syncing');
}

async function openConnectSheet(runtime = createDevice(new Map())) {
  await renderApp({ runtime, link });
  await pressControl('Set up sync');
  return runtime;
}

describe('turning sync on', () => {
  it.each(['active', 'lapsed'] as const)('syncs once the code is saved, while %s', async (entitlement) => {
    await openConnectSheet(createDevice(new Map(), { entitlement }));
    await submitAccount();
    await pressControl('I have saved this code', 'checkbox');
    await pressControl('Turn on sync');
    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });

  it('stays off until the code is confirmed as saved', async () => {
    const runtime = await openConnectSheet();
    await submitAccount();
    await pressControl('Turn on sync');
    expect(isSyncEnabled(runtime)).toBe(false);
  });

  it('refuses an HTTP address', async () => {
    await openConnectSheet();
    await submitAccount('http://cloud.example.com');
    expect(screen.getByText(/starts with https/)).toBeOnTheScreen();
  });

  it('shows a refused password and keeps the fields', async () => {
    const runtime = await openConnectSheet();
    runtime.ports.remoteStorage.connection.mode = 'refused';
    await submitAccount();
    expect(screen.getByText('Wrong user name or password')).toBeOnTheScreen();
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue('cloud.example.com');
  });

  it('says that a wrong code changed nothing', async () => {
    await openConnectSheet(createDevice((await createSyncedPair()).files));
    await submitAccount();
    await submitCode('A'.repeat(30));
    expect(screen.getByText(/^Nothing was changed/)).toBeOnTheScreen();
  });

  it('offers a new code when the old one is lost', async () => {
    await openConnectSheet(createDevice((await createSyncedPair()).files));
    await submitAccount();
    await pressControl('Make a new code');
    expect(screen.getByRole('heading', { name: 'Save your recovery code' })).toBeOnTheScreen();
  });
});

describe('setup', () => {
  async function openJoinSheet(files: Map<string, Uint8Array>) {
    await renderApp({ runtime: createDevice(files, { scenario: 'fresh-install' }) });
    await pressControl('Join sync');
    await submitAccount();
  }

  it('leaves sync off by default', async () => {
    expect(isSyncEnabled(await runSetup())).toBe(false);
  });

  it('ends on Private sync when the patient chooses their own cloud', async () => {
    await runSetup({ stopStep: 'sync' });
    await pressControl('Also in my own cloud', 'radio');
    await pressControl('Continue');
    await acceptDisclaimer();
    await advanceTimers();
    expect(screen.getByRole('button', { name: 'Set up sync' })).toBeOnTheScreen();
  });

  it('takes a second device from the welcome step to Home', async () => {
    await openJoinSheet((await createSyncedPair()).files);
    await submitCode(SAMPLE_RECOVERY_CODE.toLowerCase());
    expect(screen.getByRole('heading', { name: 'Hello, Sam' })).toBeOnTheScreen();
  });

  it('tells a second device that the server has no records', async () => {
    await openJoinSheet(new Map());
    expect(screen.getByText('No Renday records there yet')).toBeOnTheScreen();
  });
});

describe('with sync on', () => {
  it('uploads a drink shortly after the tap', async () => {
    const { files, phone } = await createSyncedPair();
    await renderApp({ runtime: phone });
    const fileCount = files.size;
    await pressControl('Add 250 mL');
    expect(files.size).toBe(fileCount + 1);
  });

  it('shows a drink from another device at the next minute', async () => {
    const { phone, tablet } = await createSyncedPair();
    await renderApp({ runtime: phone });
    saveDrink(tablet, 'drink', 250);
    await syncNow(tablet);
    await moveClock(phone, '2027-01-12T17:21:00-05:00');
    expect(screen.getByRole('img', { name: /^250 of 1,500 mL/ })).toBeOnTheScreen();
  });

  it('shows the last sync, the changes waiting and the reason for a refusal', async () => {
    const runtime = await joinDevice(new Map());
    runtime.ports.remoteStorage.connection.mode = 'refused';
    runtime.ports.remoteStorage.refusalReason = 'storageFull';
    ['a', 'b'].forEach((id) => saveDrink(runtime, id));
    await renderApp({ runtime, link });
    for (const text of [/^Today, 5:20/, '2', 'Your storage is full']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('keeps the recovery code when the password is corrected', async () => {
    const runtime = await joinDevice(new Map());
    runtime.ports.remoteStorage.connection.mode = 'refused';
    await renderApp({ runtime, link });
    runtime.ports.remoteStorage.connection.mode = 'online';
    await pressControl('Fix the connection');
    await submitAccount();
    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
    expect(await findRecoveryCode(runtime)).toBe(SAMPLE_RECOVERY_CODE);
  });

  it('copies the recovery code', async () => {
    const runtime = await renderApp({ runtime: await joinDevice(new Map()), link });
    await pressControl(/^Recovery code/);
    await pressControl('Copy code');
    expect(parseRecoveryCode(runtime.ports.linkOpener.clipboardText!)).toBe(SAMPLE_RECOVERY_CODE);
  });

  it('turns sync off after a confirmation', async () => {
    await renderApp({ runtime: await joinDevice(new Map()), link });
    await pressControl('Turn off sync');
    await pressControl('Turn off');
    expect(screen.getByRole('button', { name: 'Set up sync' })).toBeOnTheScreen();
  });
});
