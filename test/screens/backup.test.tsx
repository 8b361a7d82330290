import { screen } from '@testing-library/react-native';

import { createExportText, DRINK, PROFILE } from '../support/backup';
import { createTestRuntime, type TestRuntime } from '../support/createTestRuntime';
import { pressControl, renderApp } from '../support/renderApp';

const TEXT = createExportText({ profile: [PROFILE], fluidEntry: [DRINK] });

async function exportData(runtime = createTestRuntime()) {
  await renderApp({ runtime, link: '/settings' });
  await pressControl('Export data');
  return runtime.ports.fileSharing;
}

async function chooseFile(text: string, runtime: TestRuntime = createTestRuntime()) {
  runtime.ports.fileSharing.offerFile(text);
  await renderApp({ runtime, link: '/settings' });
  await pressControl('Restore data');
  await pressControl('Choose a file');
  return runtime;
}

describe('Export data', () => {
  it('shares the file after one press, also while lapsed', async () => {
    const { deliveredFiles } = await exportData(createTestRuntime({ entitlement: 'lapsed' }));
    expect(deliveredFiles).toMatchObject([{ method: 'share', name: 'renday-export-2027-01-12.json' }]);
  });

  it('confirms a save', async () => {
    await exportData();
    await pressControl('Save to a folder');
    expect(screen.getByText('Your file is saved')).toBeOnTheScreen();
  });

  it('does not confirm a canceled save', async () => {
    const fileSharing = await exportData();
    fileSharing.behavior = 'cancel';
    await pressControl('Save to a folder');
    expect(screen.queryByText('Your file is saved')).toBeNull();
  });

  it('offers Retry after a failed write', async () => {
    const runtime = createTestRuntime();
    runtime.ports.fileSharing.behavior = 'fail';
    const fileSharing = await exportData(runtime);
    expect(screen.getByText('The export did not finish')).toBeOnTheScreen();
    fileSharing.behavior = 'succeed';
    await pressControl('Retry');
    expect(fileSharing.deliveredFiles).toHaveLength(1);
  });
});

describe('Restore data', () => {
  it('opens Home after a restore from the welcome step', async () => {
    await chooseFile(TEXT, createTestRuntime({ scenario: 'fresh-install' }));
    await pressControl('Restore 2 records');
    expect(screen.getByRole('button', { name: 'Add 100 mL' })).toBeOnTheScreen();
  });

  it('closes the sheet and reports the count', async () => {
    await chooseFile(TEXT);
    await pressControl('Restore 2 records');
    expect(screen.getByText('2 records restored')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('brings back a deleted record on request', async () => {
    const runtime = createTestRuntime();
    runtime.records.save('fluidEntry', DRINK);
    runtime.records.delete('fluidEntry', DRINK.id);
    await chooseFile(createExportText({ fluidEntry: [DRINK] }), runtime);
    await pressControl('Bring back 1 deleted record', 'switch');
    await pressControl('Restore 1 record');
    expect(runtime.records.list('fluidEntry')).toHaveLength(1);
  });

  it('names the collection, record and field of an invalid value', async () => {
    await chooseFile(createExportText({ fluidEntry: [{ ...DRINK, ml: 0 }] }));
    expect(
      screen.getByText(/In “fluidEntry”, record 1 \(id drink\) has a missing or invalid “ml”/),
    ).toBeOnTheScreen();
  });

  it('offers Retry after a failed write', async () => {
    const runtime = await chooseFile(TEXT);
    runtime.ports.keyValueStore.remainingWriteCount = 2;
    await pressControl('Restore 2 records');
    runtime.ports.keyValueStore.remainingWriteCount = Infinity;
    await pressControl('Retry');
    expect(runtime.records.list('fluidEntry')).toHaveLength(1);
  });

  it('is locked while lapsed when the app has records', async () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    runtime.records.save('fluidEntry', DRINK);
    await renderApp({ runtime, link: '/settings' });
    await pressControl('Restore data');
    expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
  });
});
