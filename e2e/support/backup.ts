import type { Page } from '@playwright/test';

import { pressControl } from './preview';

/** Presses Export data in Settings and returns the path of the downloaded file. */
export async function downloadExport(page: Page) {
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await pressControl(page, 'Export data');
  return (await download).path();
}

/** Opens Restore data and chooses a file, given by its path or by its content. */
export async function chooseRestoreFile(page: Page, file: { path: string } | { text: string }) {
  await pressControl(page, 'Restore data');
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a file');
  await (
    await chooser
  ).setFiles(
    'path' in file
      ? file.path
      : { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(file.text) },
  );
  await page.getByRole('button', { name: /^(Restore \d|Choose another file)/ }).waitFor({ timeout: 60_000 });
}
