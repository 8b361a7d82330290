import { expect, test } from '@playwright/test';

import { openPreview, pressControl, typeText } from './support/preview';

test('adds a half-tablet medication, takes a dose and refills', async ({ page }) => {
  await openPreview(page, { path: '/meds', scenario: 'new-patient', now: '2027-01-12T07:00:00-05:00' });
  await pressControl(page, 'Add medication');
  await typeText(page, 'Name', 'Metoprolol');
  await typeText(page, 'Dose', '25');
  await typeText(page, 'Pills per dose', '1/2');
  await typeText(page, 'Pills on hand', '5.5');
  await typeText(page, 'Refill threshold', '5');
  await pressControl(page, 'Save');
  await pressControl(page, 'Keep them private');

  await pressControl(page, /^Metoprolol 25 mg, ½ tablet/);
  await pressControl(page, 'Mark taken');
  await expect(page.getByText('5 left, about 10 days')).toBeVisible();

  await pressControl(page, 'Refill, Metoprolol');
  await typeText(page, 'Pills added', '30');
  await pressControl(page, 'Save');
  await expect(page.getByText('Metoprolol: 35 on hand')).toBeVisible();
  await expect(page.getByText('Metoprolol is running low')).toBeHidden();
});
