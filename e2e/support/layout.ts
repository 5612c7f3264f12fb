import type { Page } from '@playwright/test';

/** Covers the double-tap cooldown and deferred list rendering. */
const SETTLE_DELAY_MS = 550;

export async function waitForStableLayout(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/** Returns how far the visible screen's content extends below its scroll view. */
export function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

/** Lists the controls smaller than `minSize` in either direction. */
export function findSmallTargets(page: Page, minSize: number): Promise<string[]> {
  const selector =
    '[role="button"], [role="checkbox"], [role="radio"], [role="tab"], div[role="switch"], input:not([role="switch"]), textarea';
  return page.locator(selector).evaluateAll(
    (elements, size) =>
      elements
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .filter((element) => {
          const { width, height } = element.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < size;
        })
        .map((element) => element.getAttribute('aria-label') ?? element.textContent),
    minSize,
  );
}

/** Lists the text that overflows its own box, its card or the screen, and hidden digits. */
export function findClippedText(page: Page): Promise<string[]> {
  return page
    .locator('[dir="auto"]:not(input, textarea), input[inputmode="decimal"]')
    .evaluateAll((elements) => {
      function findClippingAncestor(element: Element): Element {
        const parent = element.parentElement ?? document.body;
        return parent === document.body || getComputedStyle(parent).overflowX !== 'visible'
          ? parent
          : findClippingAncestor(parent);
      }

      function isClipped(element: Element): boolean {
        const ancestor = findClippingAncestor(element);
        const scrollsHorizontally = getComputedStyle(ancestor).overflowX === 'auto';
        const overflowsAncestor =
          element.getBoundingClientRect().right > ancestor.getBoundingClientRect().right + 1;
        return (
          element.scrollWidth > element.clientWidth + 1 ||
          (overflowsAncestor && !scrollsHorizontally)
        );
      }

      return elements
        .filter((element) => !element.closest('[aria-hidden="true"]') && isClipped(element))
        .map((element) => element.getAttribute('aria-label') ?? element.textContent);
    });
}
