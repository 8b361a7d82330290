import { expect, test } from '@playwright/test';

import { openPreview, pickDateTime, pressControl } from './support/preview';

test('a tap on a dialysis reminder opens the form', async ({ page }) => {
  await openPreview(page, { path: '/reminders/dialysis', scenario: 'new-patient', panel: 'on' });
  await pressControl(page, 'Set reminders');
  await pickDateTime(page, 'Time 1', '18:00');
  await pressControl(page, 'Save');
  await pressControl(page, 'Keep them private');

  await page.clock.setFixedTime('2027-01-12T18:00:00-05:00');
  await pressControl(page, 'Developer panel');
  await pressControl(page, 'Tap');
  await pressControl(page, 'Close panel');

  await expect(page.getByRole('heading', { name: 'Log dialysis' })).toBeVisible();
});
