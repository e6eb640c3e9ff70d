import type { Page } from '@playwright/test';

const CPU_SLOWDOWN_FACTOR = 4;

declare global {
  /** The text so far of each response from Firestore. */
  var firestoreResponses: { text: string }[];
}

/** Slows the page's CPU to about that of a mid-range phone. It lasts across reloads. */
export async function throttleCpu(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN_FACTOR });
}

/**
 * Call before `page.goto`. Returns a function that counts the reads since the page last loaded: one for each
 * document that Firestore delivered or reported missing, and one for each count query.
 */
export async function startReadCounter(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(() => {
    globalThis.firestoreResponses = [];
    const originalFetch = window.fetch;
    window.fetch = async (...args) => {
      const response = await originalFetch(...args);
      if (/\/Listen\/channel|:runAggregationQuery/.test(response.url)) {
        const received = { text: '' };
        globalThis.firestoreResponses.push(received);
        const sink = new WritableStream<string>({ write: (chunk) => void (received.text += chunk) });
        response.clone().body?.pipeThrough(new TextDecoderStream()).pipeTo(sink).catch(console.debug);
      }
      return response;
    };
  });
  return () =>
    page.evaluate(() =>
      globalThis.firestoreResponses
        .map(({ text }) => text.match(/"(documentChange|documentDelete|aggregateFields)"/g)?.length ?? 0)
        .reduce((sum, count) => sum + count, 0),
    );
}

export async function measureDurationMs(action: () => Promise<unknown>): Promise<number> {
  const startTime = performance.now();
  await action();
  return performance.now() - startTime;
}

/** Returns the value below which `fraction` (0 to 1) of `samples` lie. */
export function getPercentile(samples: readonly number[], fraction: number): number {
  const sortedSamples = [...samples].sort((left, right) => left - right);
  return sortedSamples[Math.max(0, Math.ceil(fraction * sortedSamples.length) - 1)] ?? NaN;
}

/** Prints a figure, or the median and the range of several samples. A missed `limit` is marked, not thrown. */
export function reportMeasurement(
  name: string,
  samples: number | number[],
  unit: string,
  limit?: number,
): void {
  const values = [samples].flat();
  const format = (fraction: number) => Number(getPercentile(values, fraction).toFixed(1));
  const range = values.length > 1 ? ` (median of ${values.length}, ${format(0)} to ${format(1)})` : '';
  const verdict = limit === undefined ? '' : `, limit ${limit}: ${format(0.5) <= limit ? 'met' : 'MISSED'}`;
  console.log(`    ${name}: ${format(0.5)} ${unit}${range}${verdict}`);
}
