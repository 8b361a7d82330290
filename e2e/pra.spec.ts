import { expect, test } from '@playwright/test';

import { openPreview, pickDateTime, pressControl, typeText } from './support/preview';

test('charts two PRA results and shows the value under the pointer', async ({ page }) => {
  await openPreview(page, { path: '/transplant/pra', scenario: 'new-patient' });

  for (const [date, percent] of [
    ['2026-06-01', '58'],
    ['2027-01-05', '42.5'],
  ] as const) {
    await pressControl(page, 'Add PRA result');
    await typeText(page, 'PRA percent', percent);
    await pickDateTime(page, 'Result date', date);
    await pressControl(page, 'Save');
    await expect(page.getByRole('textbox', { name: 'PRA percent' })).toBeHidden();
  }

  await page.getByRole('img', { name: /^PRA chart/ }).click({ position: { x: 280, y: 60 } });
  await expect(page.getByText('Tue, Jan 5')).toBeVisible();
});
