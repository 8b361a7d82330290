import { expect, test } from '@playwright/test';

import { openPreview, pickDateTime, pressControl } from './support/preview';

test('a new listing appears on Home with its waiting time', async ({ page }) => {
  await openPreview(page, { path: '/transplant', scenario: 'new-patient' });
  await pressControl(page, 'I’m already on the list');
  await pressControl(page, 'Save');
  await pickDateTime(page, 'Start date', '2024-06-03');
  await pressControl(page, 'Save');
  await pressControl(page, 'Home', 'tab');
  await expect(
    page.getByRole('button', { name: /^Transplant, Active on the list, 2 years 7 months/ }),
  ).toBeVisible();
});

test('the call screen opens offline and lapsed, two taps from Home', async ({ page, context }) => {
  await openPreview(page, { scenario: 'pd-manual', entitlement: 'lapsed' });
  await context.setOffline(true);
  await pressControl(page, /^Transplant, /);
  await pressControl(page, 'When the call comes');
  await expect(page.getByRole('button', { name: 'Call Lakeside Transplant Center' })).toBeEnabled();
});
