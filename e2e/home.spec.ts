import { expect, test } from '@playwright/test';

import { openPreview, pressControl } from './support/preview';

test('keeps the toast off the control that was pressed', async ({ page }) => {
  // At this height the toast's default position is over the drink buttons.
  await page.setViewportSize({ width: 375, height: 460 });
  await openPreview(page, { scenario: 'new-patient' });
  await pressControl(page, 'Add 250 mL');

  const button = (await page.getByRole('button', { name: 'Add 250 mL' }).boundingBox())!;
  const toast = (await page.getByRole('status').boundingBox())!;
  expect(toast.y + toast.height).toBeLessThan(button.y);
});

test('hides the toast when a form opens', async ({ page }) => {
  await openPreview(page, { scenario: 'new-patient' });
  await pressControl(page, 'Add 250 mL');
  await pressControl(page, 'Log dialysis');

  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden({ timeout: 2000 });
});
