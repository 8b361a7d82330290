import { expect, test } from '@playwright/test';

import { openPreview, pressControl } from './support/preview';

test('a lapsed patient subscribes from a locked control and logs again', async ({ page }) => {
  await openPreview(page, { scenario: 'new-patient', entitlement: 'lapsed' });
  await pressControl(page, 'Add 100 mL');
  await pressControl(page, /^Monthly/, 'radio');
  await pressControl(page, 'Subscribe');
  await pressControl(page, 'Done');
  await pressControl(page, 'Add 100 mL');
  await expect(page.getByRole('img', { name: '100 of 1,500 mL, 1,400 mL left' })).toBeVisible();
});
