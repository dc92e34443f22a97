import type { Page } from 'playwright-core';

/** Text that overflows its box, ends in an ellipsis, or has a word broken across lines. */
export function cutTextOn(page: Page): Promise<string[]> {
  return page.locator('div[dir=auto]:visible, [role=heading]:visible').evaluateAll((elements) =>
    elements
      .filter(({ scrollWidth, clientWidth, scrollHeight, clientHeight, firstChild }) => {
        if (scrollWidth > clientWidth + 1 || scrollHeight > clientHeight + 4) return true;
        if (!(firstChild instanceof window.Text)) return false;
        return [...firstChild.data.matchAll(/[\p{L}\u00ad]{2,}/gu)].some(({ 0: word, index }) => {
          const span = document.createRange();
          span.setStart(firstChild, index);
          span.setEnd(firstChild, index + word.length);
          return !word.includes('\u00ad') && span.getClientRects().length > 1;
        });
      })
      .map(({ textContent }) => textContent ?? ''),
  );
}
