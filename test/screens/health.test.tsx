import { screen } from '@testing-library/react-native';

import type { FakeHealthPlatform } from '../../dev/fakes/FakeHealthPlatform';
import { enableAccess } from '../../src/services/health/healthSettings.service';
import { createTestRuntime, type TestRuntimeOptions } from '../support/createTestRuntime';
import { pressControl, renderApp } from '../support/renderApp';

const at = '2027-01-12T12:10:00.000Z';
const link = 'settings/health';

async function renderHealth(settings: Partial<FakeHealthPlatform> = {}, options: TestRuntimeOptions = {}) {
  const runtime = createTestRuntime(options);
  Object.assign(runtime.ports.healthPlatform, settings);
  await renderApp({ runtime, link });
  return runtime.ports.healthPlatform;
}

describe('Health settings', () => {
  it('starts with all seven switches off', async () => {
    await renderHealth();
    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(7);
  });

  it('turns a switch on and off again', async () => {
    await renderHealth();
    await pressControl('Water', 'switch');
    expect(screen.getByRole('switch', { name: 'Water' })).toBeChecked();
    await pressControl('Water', 'switch');
    expect(screen.getByRole('switch', { name: 'Water' })).not.toBeChecked();
  });

  it('shows "Not allowed" with a button to the platform when denied', async () => {
    const platform = await renderHealth({ promptAnswer: 'denied' });
    await pressControl('Pulse', 'switch');
    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
    await pressControl('Open Apple Health to allow Pulse');
    expect(platform.openCount).toBe(1);
  });

  it('prompts again for a switch that was restored from another phone', async () => {
    const runtime = createTestRuntime();
    enableAccess(runtime, { direction: 'write', type: 'pulse' });
    await renderApp({ runtime, link });
    await pressControl('Allow Pulse');
    expect(screen.queryByText('Not allowed')).toBeNull();
  });

  it('lists a value that was not imported until the list is cleared', async () => {
    const platform = await renderHealth();
    platform.addExternalSample({ type: 'weight', at, value: 4.2 });
    await pressControl('Weight from a scale', 'switch');
    expect(screen.getByText('Weight 4.2 kg')).toBeOnTheScreen();
    await pressControl('Clear this list');
    expect(screen.queryByText('Weight 4.2 kg')).toBeNull();
  });

  it('turns reading on while lapsed and says that readings wait', async () => {
    await renderHealth({}, { entitlement: 'lapsed' });
    await pressControl('Weight from a scale', 'switch');
    expect(screen.getByText('Adding is paused')).toBeOnTheScreen();
  });

  it('removes the failure banner after a successful retry', async () => {
    const platform = await renderHealth({ isFailing: true });
    await pressControl('Weight from a scale', 'switch');
    platform.isFailing = false;
    await pressControl('Retry');
    expect(screen.queryByText('Sharing is delayed')).toBeNull();
  });

  it('explains that the device has no health platform', async () => {
    await renderHealth({ availability: 'unavailable' });
    expect(screen.getByText('Apple Health is not on this device')).toBeOnTheScreen();
  });

  it('opens the store when Health Connect needs installing', async () => {
    const platform = await renderHealth({ name: 'healthConnect', availability: 'needsInstall' });
    await pressControl('Open Google Play');
    expect(platform.openCount).toBe(1);
  });
});
