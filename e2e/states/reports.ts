import type { Page } from '@playwright/test';

import { pressControl } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

async function waitForReport(page: Page) {
  await page.frameLocator('iframe').last().getByRole('heading').first().waitFor();
}

export const states: ScreenState[] = [
  { name: 'reports', path: '/reports', scenario: 'pd-manual' },
  { name: 'reports-snapshot', path: '/reports/snapshot', scenario: 'pd-manual', prepare: waitForReport },
  {
    name: 'reports-snapshot-empty',
    path: '/reports/snapshot',
    scenario: 'new-patient',
    prepare: waitForReport,
  },
  { name: 'reports-visit-options', path: '/reports/visit', scenario: 'clinic-hd' },
  {
    name: 'reports-visit-no-sections',
    path: '/reports/visit',
    scenario: 'new-patient',
    prepare: async (page) => {
      await pressControl(page, 'Custom', 'radio');
      for (const toggle of await page.getByRole('switch').all()) await toggle.click();
    },
  },
  {
    name: 'reports-visit-preview-lapsed',
    path: '/reports/visit',
    scenario: 'clinic-hd',
    entitlement: 'lapsed',
    prepare: async (page) => {
      // A tablet shows the preview beside the options and has no Preview button.
      if (await page.getByRole('button', { name: 'Preview' }).isVisible())
        await pressControl(page, 'Preview');
      await waitForReport(page);
    },
  },
];
