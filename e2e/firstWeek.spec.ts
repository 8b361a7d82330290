import { expect, test, type Page } from '@playwright/test';

import { openPreview, pressControl, typeText } from './support/preview';
import { answerSetup } from './support/setup';

const FIRST_DAY = 11;
const LAST_DAY = 17;

/** The values are typed as people type them. Each later session copies them. */
const FIRST_SESSIONS = [
  { modality: 'Manual exchanges', values: { 'Fill volume': '2,000', 'Drain volume': '2 150' }, uf: '+150' },
  { modality: 'Cycler', values: { 'Total UF': '650', 'Total volume': '10,000', Cycles: '5' }, uf: '+650' },
  {
    modality: 'Home hemodialysis',
    values: { 'Weight before': '80,6', 'Weight after': '79.2', 'UF removed': '1500 mL' },
    uf: '+1,500',
  },
  {
    modality: 'In-center hemodialysis',
    values: { 'Weight before': '74', 'Weight after': '71,6', 'UF removed': '2400' },
    uf: '+2,400',
  },
];

/** Restarts the app on the stored data at 9 AM on `day` of January 2027. */
function openOnDay(page: Page, day: number, path = '/') {
  return openPreview(page, { path, now: `2027-01-${day}T09:00:00-05:00` });
}

for (const { modality, values, uf } of FIRST_SESSIONS) {
  test(`a week of two-tap sessions from a fresh install has the first session's UF: ${modality}`, async ({
    page,
  }) => {
    await openOnDay(page, FIRST_DAY);
    await answerSetup(page, { modality });
    await pressControl(page, 'Log dialysis');
    for (const [label, text] of Object.entries(values)) await typeText(page, label, text);
    await pressControl(page, 'Save');

    for (let day = FIRST_DAY + 1; day <= LAST_DAY; day++) {
      await openOnDay(page, day);
      await pressControl(page, 'Log dialysis');
      await pressControl(page, 'Save');
    }

    await pressControl(page, 'Dialysis', 'tab');
    await expect(page.getByText(`${uf} mL a day`)).toBeVisible();
    await expect(page.getByText(/, 6.(full|dialysis) days/)).toBeVisible();
  });
}

test('a checklist item that is booked on a fresh install appears on Home the next day', async ({ page }) => {
  await openOnDay(page, FIRST_DAY);
  await answerSetup(page, { modality: 'Not on dialysis now' });
  await pressControl(page, 'More', 'tab');
  await pressControl(page, /^Transplant/);
  await pressControl(page, 'Start my evaluation');
  await pressControl(page, 'Save');
  await pressControl(page, 'Open checklist');
  await pressControl(page, 'Use the standard list');
  await pressControl(page, /^Stress test/);
  await pressControl(page, /^Book as an appointment/);
  await pressControl(page, 'Save');

  await openOnDay(page, FIRST_DAY + 1);
  await expect(page.getByRole('button', { name: /^Stress test, Today/ })).toBeVisible();
});
