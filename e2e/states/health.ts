import type { Page } from '@playwright/test';

import { pressControl, pressPanelButton } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const HEALTH_PAGE = { path: '/settings/health', scenario: 'new-patient' } as const;

async function turnOn(page: Page, ...labels: string[]) {
  for (const label of labels) await pressControl(page, label, 'switch');
}

export const states: ScreenState[] = [
  { name: 'health', ...HEALTH_PAGE },
  {
    name: 'health-reading',
    ...HEALTH_PAGE,
    prepare: async (page) => {
      await turnOn(page, 'Weight', 'Water', 'Weight from a scale');
      await page.getByText('How Renday uses your data').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'health-denied',
    ...HEALTH_PAGE,
    panel: 'on',
    prepare: async (page) => {
      await pressPanelButton(page, 'Health permission', 'refuse');
      await turnOn(page, 'Blood pressure');
      await page.getByText('Not allowed', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'health-skipped',
    ...HEALTH_PAGE,
    panel: 'on',
    prepare: async (page) => {
      await turnOn(page, 'Weight from a scale');
      await pressPanelButton(page, 'Health samples', 'Scale 4.2 kg');
      await pressPanelButton(page, 'Health calls', 'time out');
      await page.getByText('Sharing is delayed', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'health-lapsed',
    ...HEALTH_PAGE,
    entitlement: 'lapsed',
    prepare: (page) => turnOn(page, 'Weight from a scale'),
  },
  {
    name: 'health-needs-install',
    ...HEALTH_PAGE,
    panel: 'on',
    prepare: async (page) => {
      await pressPanelButton(page, 'Health platform', 'healthConnect');
      await pressPanelButton(page, 'Health availability', 'needsInstall');
    },
  },
  {
    name: 'health-unavailable',
    ...HEALTH_PAGE,
    panel: 'on',
    prepare: (page) => pressPanelButton(page, 'Health availability', 'unavailable'),
  },
];
