import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { getAppearance } from '../../src/services/appearance.service';
import { findProfile, getFluidLimitOn } from '../../src/services/profile.service';
import { createTestRuntime, restartRuntime, type TestRuntimeOptions } from '../support/createTestRuntime';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { joinDevice, saveDrink } from '../support/syncDevices';

const getRow = (name: string) => screen.getByRole('button', { name });

async function openRow(name: RegExp, options?: TestRuntimeOptions) {
  const runtime = await renderApp({ link: '/settings', ...options });
  await pressControl(name);
  return runtime;
}

async function saveLimit(text: string, options?: TestRuntimeOptions) {
  const runtime = await openRow(/^Fluid limit, /, options);
  await typeText('Daily limit', text);
  await pressControl('Save');
  return runtime;
}

describe('profile', () => {
  it('shows an edited name', async () => {
    await openRow(/^Name, /);
    await typeText('Name', 'Alex Kim');
    await pressControl('Save');
    expect(getRow('Name, Alex Kim')).toBeOnTheScreen();
  });

  it('shows an edited modality', async () => {
    await openRow(/^Dialysis, /);
    await pressControl('Cycler', 'radio');
    await pressControl('Save');
    expect(getRow('Dialysis, Cycler')).toBeOnTheScreen();
  });
});

describe('units', () => {
  it('converts the displayed limit and keeps the stored limit', async () => {
    const runtime = await openRow(/^Units, /);
    await pressControl('Imperial', 'radio');
    await pressControl('Save');
    expect(getRow('Fluid limit, 50.7 fl oz a day')).toBeOnTheScreen();
    expect(findProfile(runtime)?.fluidLimitMl).toBe(1500);
  });

  it('keeps drinks in mL with imperial units', async () => {
    await openRow(/^Units, /, { units: 'imperial' });
    await pressControl('Keep drinks in mL', 'switch');
    await pressControl('Save');
    expect(getRow('Units, lb, °F, mL')).toBeOnTheScreen();
  });
});

describe('fluid limit', () => {
  it('stores 50 fl oz as 1479 mL, which 8 fl oz does not reach', async () => {
    const runtime = await saveLimit('50', { units: 'imperial' });
    await pressControl('Home', 'tab');
    await pressControl('Add 8 fl oz');
    expect(findProfile(runtime)?.fluidLimitMl).toBe(1479);
    expect(screen.getByRole('img', { name: '8 of 50 fl oz, 42 fl oz left' })).toBeOnTheScreen();
  });

  it.each(['', '0'])('removes the limit when the text is "%s"', async (text) => {
    await saveLimit(text);
    expect(getRow('Fluid limit, No limit')).toBeOnTheScreen();
  });

  it('asks about a limit below 500 mL and still saves it', async () => {
    await openRow(/^Fluid limit, /);
    await typeText('Daily limit', '499');
    expect(screen.getByText(/Is this right\?/)).toBeOnTheScreen();
    await pressControl('Save');
    expect(getRow('Fluid limit, 499 mL a day')).toBeOnTheScreen();
  });

  it('keeps the previous limit for earlier days', async () => {
    const runtime = await saveLimit('1000');
    expect(getFluidLimitOn(runtime, '2027-01-11')).toBe(1500);
  });

  it('opens no editor while lapsed', async () => {
    await openRow(/^Fluid limit, /, { entitlement: 'lapsed' });
    expect(screen.queryByLabelText('Daily limit')).toBeNull();
  });
});

it.each([
  ['trial', 'Free trial, 14 days left'],
  ['active', 'Active'],
  ['lapsed', 'Ended, logging is paused'],
] as const)('shows the subscription status when the entitlement is %s', async (entitlement, expected) => {
  await renderApp({ link: '/settings', entitlement });
  expect(getRow(`Subscription, ${expected}`)).toBeOnTheScreen();
});

describe('appearance', () => {
  it('keeps the choice after a restart, also while lapsed', async () => {
    const runtime = await renderApp({ link: '/settings', entitlement: 'lapsed' });
    await pressControl('Dark', 'radio');
    expect(getAppearance(restartRuntime(runtime))).toBe('dark');
  });

  it.each([
    ['Dark', 'light-content'],
    ['Light', 'dark-content'],
  ])('gives the status bar the style for %s', async (label, expectedStyle) => {
    await renderApp({ link: '/settings' });
    await pressControl(label, 'radio');
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedStyle);
  });
});

describe('Erase all data', () => {
  it('erases nothing before the acknowledgment', async () => {
    const runtime = await openRow(/^Erase all data/);
    await pressControl('Erase everything');
    expect(findProfile(runtime)).toBeDefined();
  });

  it('offers an export first', async () => {
    const runtime = await openRow(/^Erase all data/);
    await pressControl('Export a copy first');
    expect(runtime.ports.fileSharing.deliveredFiles).toHaveLength(1);
  });

  it('shows the recovery code that it is about to remove', async () => {
    await renderApp({ runtime: await joinDevice(new Map()), link: '/settings' });
    await pressControl(/^Erase all data/);
    await pressControl('Show the recovery code');
    expect(screen.getByRole('button', { name: 'Copy code' })).toBeOnTheScreen();
  });

  it('warns of the changes that the synced copy lacks', async () => {
    const runtime = await joinDevice(new Map());
    runtime.ports.remoteStorage.connection.mode = 'unreachable';
    saveDrink(runtime, 'drink');
    await renderApp({ runtime, link: '/settings' });
    await pressControl(/^Erase all data/);
    expect(screen.getByText('1 change has not been synced yet')).toBeOnTheScreen();
  });

  it('returns to the welcome step, also while lapsed', async () => {
    await openRow(/^Erase all data/, { entitlement: 'lapsed' });
    await pressControl('I understand this cannot be undone', 'switch');
    await pressControl('Erase everything');
    expect(screen.getByText('Welcome to Renday')).toBeOnTheScreen();
  });
});

it.each(['/', '/settings'])('reports a record that could not be read on %s', async (link) => {
  const runtime = createTestRuntime();
  runtime.ports.keyValueStore.set('record/fluidEntry/damaged', '{"id":');
  runtime.records.get('fluidEntry', 'damaged');
  await renderApp({ runtime, link });
  expect(screen.getByText('1 record could not be read')).toBeOnTheScreen();
});

it('shows the license of the typeface', async () => {
  await openRow(/^Licenses/);
  await pressControl(/^Inter, /);
  expect(screen.getByText(/licensed under the SIL Open Font License/)).toBeOnTheScreen();
});

it('shows the app version', async () => {
  const runtime = await renderApp({ link: '/settings' });
  expect(screen.getByText(runtime.ports.device.getAppVersion())).toBeOnTheScreen();
});

it('shows the disclaimer', async () => {
  await renderApp({ link: '/settings' });
  expect(screen.getByText(/personal tracker, not medical advice/)).toBeOnTheScreen();
});
