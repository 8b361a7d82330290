import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { listScreenStates, openScreenState } from './support/screenStates';

const THEME_DELAY_MS = 300;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.any[0]?.message ?? ''}`),
    );
}

for (const state of listScreenStates()) {
  test(`${state.name} has no serious violation in either theme`, async ({ page }) => {
    await openScreenState(page, state);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_DELAY_MS);
      expect.soft(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
