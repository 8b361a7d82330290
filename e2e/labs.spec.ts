import { expect, test } from '@playwright/test';

import { openPreview, pressControl, typeText } from './support/preview';

test('a draw leads to a flagged result and its description', async ({ page }) => {
  await openPreview(page, { path: '/labs', scenario: 'new-patient' });
  await pressControl(page, 'Add results');
  await typeText(page, 'Potassium', '5.8');
  await pressControl(page, 'Add another test');
  await pressControl(page, /^Ferritin, /);
  await typeText(page, 'Ferritin', '400');
  await pressControl(page, 'Save');
  await pressControl(page, 'Potassium, Jan 12, 5.8 mEq/L, High');
  await pressControl(page, /^Learn about this test/);
  await expect(page.getByText(/^A mineral that helps/)).toBeVisible();
});
