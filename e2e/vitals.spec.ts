import { expect, test } from '@playwright/test';

import { openPreview, pressControl } from './support/preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'new-patient' });
  await pressControl(page, 'Log vitals');
  await expect(page.getByRole('textbox', { name: 'Systolic' })).toBeFocused();
});

test('logs a blood pressure from Home with two taps and its digits', async ({ page }) => {
  await page.keyboard.type('12878', { delay: 100 });
  await pressControl(page, 'Save');
  await expect(page.getByRole('button', { name: /^Blood pressure, 128\/78/ })).toBeVisible();
});

test('logs a weight from Home with three taps and its digits', async ({ page }) => {
  await pressControl(page, 'Weight', 'textbox');
  await page.keyboard.type('71.4');
  await pressControl(page, 'Save');
  await expect(page.getByRole('button', { name: /^Weight, 71\.4 kg/ })).toBeVisible();
});
