import { expect, test } from '@playwright/test';

import { openPreview, pressControl } from './support/preview';

const path = '/transplant/checklist';

test('the overview tile opens the list, where one tap raises the progress', async ({ page }) => {
  await openPreview(page, { path: '/transplant', scenario: 'pd-cycler' });
  await pressControl(page, /^Checklist, 36%/);
  await pressControl(page, 'Stress test, done', 'checkbox');
  await expect(page.getByText('9 of 22 current').last()).toBeVisible();
});

test('a tablet shows the selected item beside the list', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openPreview(page, { path, scenario: 'pd-manual' });
  await pressControl(page, /^Echocardiogram, Good until/);
  await expect(page.getByRole('heading', { name: 'Echocardiogram' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Evaluation checklist' })).toBeVisible();
});
