import { screen } from '@testing-library/react-native';

import { findProfile, getFluidLimitOn } from '../../src/services/profile.service';
import type { TestRuntimeOptions } from '../support/createTestRuntime';
import { pressControl, renderApp, typeText } from '../support/renderApp';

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

it('shows the disclaimer', async () => {
  await renderApp({ link: '/settings' });
  expect(screen.getByText(/personal tracker, not medical advice/)).toBeOnTheScreen();
});
