import type { Page } from '@playwright/test';

/** Lists each word that is split across lines or crosses the window's edge, and each truncated text. */
export function listTextLayoutFaults(page: Page) {
  return page.evaluate(() => {
    // Addresses and package names have no spaces, so they can be longer than a line.
    const wordPattern = /(?<=^|\s)\p{L}{2,}(?=[,.]?(\s|$))/gu;
    const faults = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement!;
      if (!element.checkVisibility()) continue;
      if (
        getComputedStyle(element).webkitLineClamp !== 'none' &&
        element.scrollHeight > element.clientHeight + 4
      ) {
        faults.add(`truncated: ${node.textContent}`);
      }

      for (const { 0: word, index } of node.textContent!.matchAll(wordPattern)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (rectangles.length > 1) faults.add(`split: ${word}`);
        if (rectangles.some(({ left, right }) => left < innerWidth && right > innerWidth))
          faults.add(`clipped: ${word}`);
      }
    }
    return [...faults];
  });
}
