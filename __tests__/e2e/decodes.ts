import type { Page } from '@playwright/test';

/** Counts the images that are decoded from now on, by Skia itself or for it. */
export async function countDecodes(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const skia = Reflect.get(globalThis, 'CanvasKit');
    const seen = { count: 0 };
    for (const name of ['MakeImageFromEncoded', 'MakeImage']) {
      const make = skia[name];
      skia[name] = (...values) => (seen.count++, make(...values));
    }
    return seen;
  });
  return () => counter.evaluate(({ count }) => count);
}
