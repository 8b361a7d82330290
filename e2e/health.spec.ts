import { expect, test } from '@playwright/test';

import { openPreview, pressControl, pressPanelButton } from './support/preview';

test('a weight from a scale appears in Vitals', async ({ page }) => {
  await openPreview(page, { path: '/settings/health', scenario: 'new-patient', panel: 'on' });
  await pressControl(page, 'Weight from a scale', 'switch');
  await pressPanelButton(page, 'Health samples', 'Scale 72.4 kg');
  await pressControl(page, 'Vitals', 'tab');
  await expect(page.getByText('72.4').filter({ visible: true }).first()).toBeVisible();
});
