import { expect, test, type Page } from '@playwright/test';

import { listScreenStates, openScreenState } from './support/screenStates';
import { listTextLayoutFaults } from './support/textLayout';

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_DELAY_MS = 500;

interface Variant {
  name: string;
  width: number;
  height: number;
  colorScheme?: 'light' | 'dark';
}

/** The variants of a group share one page load. `tall` shows what a phone reaches by scrolling. */
const VARIANT_GROUPS: Record<string, { fontScale?: number; variants: Variant[] }> = {
  phone: {
    variants: [
      { name: 'light', width: 390, height: 844 },
      { name: 'dark', width: 390, height: 844, colorScheme: 'dark' },
      { name: 'narrow-tall', width: 320, height: 1400 },
    ],
  },
  'large-text': { fontScale: 2, variants: [{ name: 'large-text', width: 320, height: 1400 }] },
  tablet: {
    variants: [
      { name: 'tablet-landscape', width: 1180, height: 820 },
      { name: 'tablet-portrait', width: 820, height: 1180, colorScheme: 'dark' },
    ],
  },
};

async function applyVariant(page: Page, { width, height, colorScheme = 'light' }: Variant) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
}

for (const state of listScreenStates()) {
  for (const [groupName, { fontScale, variants }] of Object.entries(VARIANT_GROUPS)) {
    test(`${state.name} ${groupName}`, async ({ page, context }) => {
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 20 } });
      await applyVariant(page, variants[0]!);
      await openScreenState(page, state, fontScale);
      for (const variant of variants) {
        await applyVariant(page, variant);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${state.name}.${variant.name}.png` });
        expect.soft(await listTextLayoutFaults(page), variant.name).toEqual([]);
      }
    });
  }
}
