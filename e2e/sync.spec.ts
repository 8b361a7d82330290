import { expect, test } from '@playwright/test';

import { SAMPLE_RECOVERY_CODE } from '../dev/scenarios/sync';
import { openPreview, pressControl, pressPanelButton, typeText } from './support/preview';
import { answerSetup } from './support/setup';
import { submitSyncAccount } from './support/sync';

const PATHS = [
  '/fluid',
  '/transplant',
  '/appointments',
  '/care-team',
  '/reports',
  '/settings',
  '/settings/sync',
];

test('with sync off, a whole journey requests only the files of the app', async ({ page, baseURL }) => {
  const otherRequests: string[] = [];
  page.context().on('request', (request) => {
    const isAppFile =
      request.method() === 'GET' &&
      request.url().startsWith(`${baseURL}/`) &&
      !['fetch', 'xhr', 'ping', 'eventsource'].includes(request.resourceType());
    if (!isAppFile && !/^(data|blob):/.test(request.url())) otherRequests.push(request.url());
  });

  await openPreview(page, {});
  await answerSetup(page);
  await pressControl(page, 'Add 250 mL');
  for (const tabName of ['Dialysis', 'Vitals', 'Labs', 'Meds', 'More'])
    await pressControl(page, tabName, 'tab');
  for (const path of PATHS) await openPreview(page, { path });
  await expect(page.getByRole('button', { name: 'Set up sync' })).toBeVisible();
  expect(otherRequests).toEqual([]);
});

test('a second device goes from the welcome step to Home with its recovery code', async ({ page }) => {
  await openPreview(page, { panel: undefined });
  await pressPanelButton(page, 'Sync server', 'Sync another device');
  await pressControl(page, 'Join sync');
  await submitSyncAccount(page);
  await typeText(page, 'Recovery code', SAMPLE_RECOVERY_CODE);
  await pressControl(page, 'Start syncing');
  await expect(page.getByRole('heading', { name: 'Hello, Sam' })).toBeVisible();
});

test('choosing sync in setup leads to Private sync', async ({ page }) => {
  await openPreview(page, {});
  await answerSetup(page, { stopStep: 'sync' });
  await pressControl(page, 'Also in my own cloud', 'radio');
  await pressControl(page, 'Continue');
  await pressControl(page, 'I understand and accept', 'checkbox');
  await pressControl(page, 'Finish setup');
  await expect(page.getByRole('button', { name: 'Set up sync' })).toBeVisible();
});
