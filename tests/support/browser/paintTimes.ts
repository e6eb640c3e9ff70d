import type { Locator, Page } from '@playwright/test';

declare global {
  /** For each selector, the epoch time of the first paint after an element matched it. */
  var paintTimesMs: Record<string, Promise<number>>;
  var lastTapTimeMs: number;
}

/** Call before `page.goto`. It times in the page and its frames, since Playwright's waits poll every 500 ms. */
export async function recordPaintTimes(page: Page, selectors: string[]): Promise<void> {
  await page.addInitScript((watchedSelectors) => {
    const getTimeMs = () => performance.timeOrigin + performance.now();
    const waitForPaint = (selector: string) =>
      new Promise<number>((resolve) => {
        const observer = new MutationObserver(() => {
          if (!document.querySelector(selector)) return;
          observer.disconnect();
          requestAnimationFrame(() => setTimeout(() => resolve(getTimeMs())));
        });
        observer.observe(document, { childList: true, subtree: true, attributeFilter: ['src'] });
      });
    globalThis.paintTimesMs = Object.fromEntries(watchedSelectors.map((each) => [each, waitForPaint(each)]));
    addEventListener(
      'pointerup',
      ({ timeStamp }) => (globalThis.lastTapTimeMs = performance.timeOrigin + timeStamp),
      true,
    );
  }, selectors);
}

/** Returns the time from the page's start, or its last tap, to the first paint of `selector` in `body`. */
export async function measurePaintMs(
  body: Locator,
  selector: string,
  origin: 'start' | 'tap',
): Promise<number> {
  const paintTimeMs = await body.evaluate((_body, name) => globalThis.paintTimesMs[name], selector);
  if (paintTimeMs === undefined)
    throw new Error(`recordPaintTimes was not given the selector "${selector}".`);
  const originTimesMs = await body
    .page()
    .evaluate(() => ({ start: performance.timeOrigin, tap: globalThis.lastTapTimeMs }));
  return paintTimeMs - originTimesMs[origin];
}
