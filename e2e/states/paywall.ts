import type { Page } from '@playwright/test';

import { pressControl, pressPanelButton } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const LAPSED = { scenario: 'new-patient', entitlement: 'lapsed' } as const;

async function openPaywallWithStore(page: Page, group: string, value: string) {
  await pressPanelButton(page, group, value);
  await pressControl(page, 'See plans');
}

function createPurchaseState(outcome: string): ScreenState {
  return {
    name: `paywall-${outcome}`,
    ...LAPSED,
    panel: 'on',
    prepare: async (page) => {
      await openPaywallWithStore(page, 'Next purchase', outcome);
      await pressControl(page, 'Subscribe');
      await page.getByRole('alert').last().scrollIntoViewIfNeeded();
    },
  };
}

export const states: ScreenState[] = [
  { name: 'paywall-trial', path: '/subscription', scenario: 'new-patient' },
  { name: 'paywall-active', path: '/subscription', scenario: 'new-patient', entitlement: 'active' },
  { name: 'paywall-lapsed', path: '/subscription', ...LAPSED },
  {
    name: 'paywall-renewal-terms',
    path: '/subscription',
    ...LAPSED,
    prepare: (page) => page.getByRole('button', { name: 'Terms' }).scrollIntoViewIfNeeded(),
  },
  ...['slow', 'unreachable'].map((mode): ScreenState => ({
    name: `paywall-${mode}`,
    ...LAPSED,
    panel: 'on',
    prepare: (page) => openPaywallWithStore(page, 'Store connection', mode),
  })),
  createPurchaseState('declined'),
  createPurchaseState('pending'),
  { name: 'legal-privacy', path: '/privacy', scenario: 'new-patient' },
  { name: 'legal-terms', path: '/terms', scenario: 'new-patient' },
];
