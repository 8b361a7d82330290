import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/previewOptions';

const DEFAULT_NOW = '2027-01-12T17:20:00-05:00';

export interface PreviewRequest extends PreviewOptions {
  path?: string;
  now?: string;
  /** The initial keys of the store. A `scenario` ignores them. */
  storedValues?: Record<string, string>;
}

/** Opens the preview at a fixed date. With no `scenario` it is a fresh install. */
export async function openPreview(
  page: Page,
  { path = '/', now = DEFAULT_NOW, storedValues = {}, ...options }: PreviewRequest,
) {
  const entries = Object.entries({ panel: 'off', ...options }).filter(([, value]) => value !== undefined);
  // Disconnects the dev server's live reload, which would restart the app during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.addInitScript((values) => {
    for (const [key, value] of Object.entries(values)) localStorage.setItem(`renday/${key}`, value);
  }, storedValues);
  await page.clock.setFixedTime(now);
  await page.goto(`${path}?${new URLSearchParams(entries.map(([name, value]) => [name, String(value)]))}`);
  await page.getByRole('heading').last().waitFor({ timeout: 60_000 });
}

/** Presses the control with `name`. A sheet comes last in the document, so the last match is used. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function typeText(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Opens the date or time field `label` and enters `text` in the format of the matching HTML input. */
export async function pickDateTime(page: Page, label: string, text: string) {
  const field = new RegExp(`^${label}, `);
  await pressControl(page, field);
  await page.getByLabel(`${label} picker`).fill(text);
  await pressControl(page, field);
}

/** Presses a button of the developer panel, which the preview must have been opened with. */
export async function pressPanelButton(page: Page, sectionName: string, name: string) {
  await pressControl(page, 'Developer panel');
  await page.getByRole('group', { name: sectionName }).getByRole('button', { name, exact: true }).click();
  await pressControl(page, 'Close panel');
}
