import { expect, test } from '@playwright/test';

import { openPreview, pickDateTime, pressControl } from './support/preview';

test('a treatment schedule lists each occurrence', async ({ page }) => {
  await openPreview(page, { path: '/appointments', scenario: 'new-patient' });
  await pressControl(page, 'Add appointment');
  await pressControl(page, 'Treatment', 'radio');
  await pressControl(page, 'Repeat every week', 'switch');
  await pressControl(page, 'Friday', 'checkbox');
  await pickDateTime(page, 'Until', '2027-01-22');
  await pressControl(page, 'None', 'radio');
  await pressControl(page, 'Save');
  await expect(page.getByRole('button', { name: /^Dialysis, .*Repeats$/ })).toHaveCount(4);
});

test('a tablet shows the selected appointment beside the list', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openPreview(page, { path: '/appointments', scenario: 'pd-manual' });
  await pressControl(page, /^Monthly labs, .*Tue, Jan 19/);
  await expect(page.getByRole('heading', { name: 'Monthly labs' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Appointments' })).toBeVisible();
});
