import type { Page } from '@playwright/test';

import { pressControl } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const HEALTH_PAGE = { path: '/settings/health', scenario: 'new-patient' } as const;

/** Presses buttons of the developer panel, given as `[section, button]`. */
async function configureFake(page: Page, ...choices: [string, string][]) {
  await pressControl(page, 'Developer panel');
  for (const [section, name] of choices) {
    await page.getByRole('group', { name: section }).getByRole('button', { name, exact: true }).click();
  }
  await pressControl(page, 'Close panel');
}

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
      await configureFake(page, ['Health permission', 'refuse']);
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
      await configureFake(page, ['Health samples', 'Scale 4.2 kg'], ['Health calls', 'time out']);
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
    prepare: (page) =>
      configureFake(page, ['Health platform', 'healthConnect'], ['Health availability', 'needsInstall']),
  },
  {
    name: 'health-unavailable',
    ...HEALTH_PAGE,
    panel: 'on',
    prepare: (page) => configureFake(page, ['Health availability', 'unavailable']),
  },
];
