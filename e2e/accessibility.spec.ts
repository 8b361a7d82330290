import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { listScreenStates, openScreenState } from './support/screenStates';

const THEME_DELAY_MS = 300;

/** Violations that come only from how a library renders in a browser. */
const LIBRARY_VIOLATIONS = [
  {
    ruleId: 'aria-allowed-attr',
    html: /role="switch"/,
    reason:
      "heroui-native's Switch sets aria-valuetext, which phones speak and ARIA does not allow on a switch",
  },
];

function isLibraryViolation(ruleId: string, html: string) {
  return LIBRARY_VIOLATIONS.some((known) => known.ruleId === ruleId && known.html.test(html));
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => ({ id, node })))
    .filter(({ id, node }) => !isLibraryViolation(id, node.html))
    .map(({ id, node }) => `${id}: ${node.html.slice(0, 160)} ${node.any[0]?.message ?? ''}`);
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
