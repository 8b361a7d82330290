import { expect, test } from '@playwright/test';

import { openPreview, pressControl } from './support/preview';
import { answerSetup } from './support/setup';

test.beforeEach(async ({ page }) => {
  await openPreview(page, {});
  await answerSetup(page);
});

test('setup leads to Home with 0 mL of the limit and 14 trial days left', async ({ page }) => {
  await expect(page.getByRole('img', { name: '0 of 1,500 mL, 1,500 mL left' })).toBeVisible();
  await expect(page.getByText('Free trial: 14 days left')).toBeVisible();
});

test('six taps of +250 reach the limit of 1,500 mL', async ({ page }) => {
  for (let tapCount = 0; tapCount < 6; tapCount++) await pressControl(page, 'Add 250 mL');
  await expect(page.getByRole('img', { name: '1,500 of 1,500 mL, Limit reached' })).toBeVisible();
});

test('the profile and a drink survive a reload', async ({ page }) => {
  await pressControl(page, 'Add 250 mL');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Hello, Sam' })).toBeVisible();
  await expect(page.getByRole('img', { name: '250 of 1,500 mL, 1,250 mL left' })).toBeVisible();
});
