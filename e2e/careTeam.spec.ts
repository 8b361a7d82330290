import { expect, test } from '@playwright/test';

import { openPreview, pressControl, typeText } from './support/preview';

test('a coordinator created from the picker appears on the card', async ({ page }) => {
  await openPreview(page, { path: '/transplant/events', scenario: 'pd-manual' });
  await pressControl(page, /^Alex Rivera/);
  await pressControl(page, /^Change coordinator/);
  await pressControl(page, 'New contact');
  await typeText(page, 'Name', 'Jo Park');
  await typeText(page, 'Phone', '(202) 555-0160 x4');
  await pressControl(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressControl(page, 'Back');
  await expect(page.getByRole('button', { name: 'Call Jo Park' })).toBeVisible();
});

test('a tablet shows the selected contact beside the list', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openPreview(page, { path: '/care-team', scenario: 'pd-manual' });
  await pressControl(page, /^Mei Tanaka/);
  await expect(page.getByRole('heading', { name: 'Mei Tanaka' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Care team' })).toBeVisible();
});
