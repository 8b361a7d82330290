import { act, screen } from '@testing-library/react-native';

import type { ConnectionMode } from '../../dev/fakes/FakeConnection';
import { createTestRuntime } from '../support/createTestRuntime';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';

async function renderLapsedPaywall(mode: ConnectionMode = 'online') {
  const runtime = createTestRuntime({ entitlement: 'lapsed' });
  runtime.ports.billing.connection.mode = mode;
  await renderApp({ runtime, link: '/subscription' });
  return runtime.ports.billing;
}

const getHeading = (name: string) => screen.getByRole('heading', { name });

describe('Paywall', () => {
  it('shows four plans at the store’s prices', async () => {
    await renderLapsedPaywall();
    for (const name of [
      'Annual, $39.99 a year, Save 33%',
      'Six months, $23.99 every 6 months, Save 19%',
      'Quarterly, $12.99 every 3 months, Save 13%',
      'Monthly, $4.99 a month',
    ]) {
      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    }
  });

  it('shows the end date of the trial', async () => {
    await renderApp({ link: '/subscription' });
    expect(screen.getByText(/Your trial ends Jan 26/)).toBeOnTheScreen();
  });

  it('purchases the selected plan once on a double tap', async () => {
    const billing = await renderLapsedPaywall();
    await pressControl(/^Quarterly/, 'radio');
    billing.connection.mode = 'slow';
    await pressControl('Subscribe');
    await pressControl('Subscribe');
    expect(billing.requestedPlanIds).toEqual(['quarterly']);
  });

  it('unlocks logging after a purchase', async () => {
    await renderLapsedPaywall();
    await pressControl('Subscribe');
    await pressControl('Done');
    await pressControl('Add 100 mL');
    expect(screen.getByRole('img', { name: /^100 of 1,500 mL/ })).toBeOnTheScreen();
  });

  it('shows progress while the plans load', async () => {
    await renderLapsedPaywall('slow');
    expect(screen.getByText('Getting prices from the store')).toBeOnTheScreen();
  });

  it('shows progress in Subscribe during a slow purchase', async () => {
    const billing = await renderLapsedPaywall();
    billing.connection.mode = 'slow';
    await pressControl('Subscribe');
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
  });

  it('loads the plans on Retry after the store was unreachable', async () => {
    const billing = await renderLapsedPaywall('unreachable');
    billing.connection.mode = 'online';
    await pressControl('Retry');
    expect(screen.getByRole('radio', { name: /^Annual/ })).toBeChecked();
  });

  it('repeats a failed purchase on Retry', async () => {
    const billing = await renderLapsedPaywall();
    billing.connection.mode = 'unreachable';
    await pressControl('Subscribe');
    billing.connection.mode = 'online';
    await pressControl('Retry');
    expect(getHeading('You’re subscribed')).toBeOnTheScreen();
  });

  it.each([
    ['declined', 'The payment was declined'],
    ['pending', 'Waiting for approval'],
  ] as const)('explains a %s purchase', async (purchaseOutcome, expectedText) => {
    const billing = await renderLapsedPaywall();
    billing.purchaseOutcome = purchaseOutcome;
    await pressControl('Subscribe');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('enables Subscribe again after a cancelled purchase', async () => {
    const billing = await renderLapsedPaywall();
    billing.purchaseOutcome = 'cancelled';
    await pressControl('Subscribe');
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  it('shows the subscription when the store approves a pending purchase', async () => {
    const billing = await renderLapsedPaywall();
    billing.purchaseOutcome = 'pending';
    await pressControl('Subscribe');
    act(() => billing.confirmPurchase());
    await advanceTimers();
    expect(getHeading('You’re subscribed')).toBeOnTheScreen();
  });

  it('confirms a restored subscription', async () => {
    const billing = await renderLapsedPaywall();
    billing.isSubscribed = true;
    await pressControl('Restore purchases');
    expect(screen.getByText('Subscription restored')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderLapsedPaywall();
    await pressControl('Restore purchases');
    expect(screen.getByText('No subscription found')).toBeOnTheScreen();
  });

  it('opens the store’s subscription management', async () => {
    const { ports } = await renderApp({ entitlement: 'active', link: '/subscription' });
    await pressControl('Manage subscription');
    expect(ports.billing.managementOpenCount).toBe(1);
  });

  it.each([
    ['Privacy', 'Your records stay on your phone'],
    ['Terms', 'Terms of use'],
  ])('opens %s', async (name, expectedHeading) => {
    await renderLapsedPaywall();
    await pressControl(name);
    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });
});
