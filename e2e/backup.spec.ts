import { expect, test } from '@playwright/test';

import { chooseRestoreFile, downloadExport } from './support/backup';
import { openPreview, pressControl } from './support/preview';

test('an export restores an erased app from the welcome step', async ({ page }) => {
  await openPreview(page, { scenario: 'pd-manual' });
  const fluidRing = page.getByRole('img', { name: /of 1,500 mL/ });
  const expectedLabel = await fluidRing.getAttribute('aria-label');

  await pressControl(page, 'Settings');
  const path = await downloadExport(page);
  await pressControl(page, 'Close');
  await pressControl(page, /^Erase all data/);
  await pressControl(page, 'I understand this cannot be undone', 'switch');
  await pressControl(page, 'Erase everything');
  await expect(page.getByRole('heading', { name: 'Welcome to Renday' })).toBeVisible();

  await chooseRestoreFile(page, { path });
  await pressControl(page, /^Restore [\d,]+ records$/);
  await pressControl(page, 'Home', 'tab');
  await expect(fluidRing).toHaveAttribute('aria-label', expectedLabel!);
});

test('the chosen appearance overrides the system color scheme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await openPreview(page, { path: '/settings', scenario: 'new-patient' });
  await pressControl(page, 'Dark', 'radio');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(252, 252, 252)');
});
