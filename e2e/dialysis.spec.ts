import { expect, test } from '@playwright/test';

import { openPreview, pressControl, typeText } from './support/preview';

test('shows UF +200 mL for a manual exchange with fill 2000 and drain 2200', async ({ page }) => {
  await openPreview(page, { scenario: 'new-patient', path: '/dialysis' });
  await pressControl(page, 'Log dialysis');
  await typeText(page, 'Fill volume', '2000');
  await typeText(page, 'Drain volume', '2200');
  await pressControl(page, 'Save');

  await expect(page.getByRole('button', { name: /In 2,000, out 2,200, UF \+200 mL/ })).toBeVisible();
});

test('repeats the last exchange with two taps from Home', async ({ page }) => {
  await openPreview(page, { scenario: 'pd-manual' });
  await pressControl(page, 'Log dialysis');
  await pressControl(page, 'Save');

  await expect(page.getByRole('button', { name: /^Last exchange, .*Today, 5:20.PM/ })).toBeVisible();
});

test('finishes a hemodialysis session that was saved with only its pre-weight', async ({ page }) => {
  await openPreview(page, { scenario: 'clinic-hd' });
  await pressControl(page, 'Log dialysis');
  await typeText(page, 'Weight before', '73.4');
  await pressControl(page, 'Finish later');
  await pressControl(page, 'Finish session');
  await typeText(page, 'UF removed', '2150');
  await pressControl(page, 'Save');

  await expect(page.getByRole('button', { name: /^Last session, UF \+2,150 mL/ })).toBeVisible();
});

for (const fontScale of [1, 2]) {
  test(`shows the cloudy prompt and its call button with no scrolling at fontScale ${fontScale}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openPreview(page, { scenario: 'pd-manual', path: '/dialysis/new', fontScale });
    await pressControl(page, 'Cloudy', 'radio');

    await expect(page.getByText('Call your care team now')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: /^Call / })).toBeInViewport({ ratio: 1 });
  });
}
