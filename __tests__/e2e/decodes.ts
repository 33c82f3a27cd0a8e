import type { Page } from '@playwright/test';

/** Counts the images that Skia decodes from now on. */
export async function countDecodes(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const skia = Reflect.get(globalThis, 'CanvasKit');
    const decode = skia.MakeImageFromEncoded;
    const seen = { count: 0 };
    skia.MakeImageFromEncoded = (bytes: ArrayBuffer) => (seen.count++, decode(bytes));
    return seen;
  });
  return () => counter.evaluate(({ count }) => count);
}
