import type { Page } from '@playwright/test';

import { pressControl, typeText } from './preview';

export async function submitSyncAccount(page: Page) {
  await typeText(page, 'Server address', 'cloud.example.com');
  await typeText(page, 'User name', 'sam');
  await page.getByLabel('App password', { exact: true }).fill('app-password');
  await pressControl(page, 'Connect');
}

/** Starts on the Private sync page. */
export async function turnOnSync(page: Page) {
  await pressControl(page, 'Set up sync');
  await submitSyncAccount(page);
  await pressControl(page, 'I have saved this code', 'checkbox');
  await pressControl(page, 'Turn on sync');
  await page.getByRole('heading', { name: 'Up to date' }).waitFor();
}
