import { readFileSync } from 'node:fs';
import { startBackend, scratchFolder } from '../support/commands';
import { feedMirror, PATHS } from '../support/feedMirror';
import { REAL_MOSAIC } from '../support/mosaics';
import { hasRealData } from '../support/realData';
import { expect, SIZES, test } from './cockpit';

const SHOWERS = { lat: 47.41, lon: -123.62 };
const ONLY_RADAR = { showSigmets: false, showAirmets: false, showRangeRings: false };

const isGreen = ([red, green, blue]) => green - red > 45 && green - blue > 40;

/** The step of the scale that a colour over the pale backdrop is, by its hue. */
function minDbzOf([red, green, blue]) {
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < 70) return null;
  const hue = (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  const steps = { 20: 135, 30: 47, 40: 25, 45: 0, 50: -50, 55: -90 };
  return Number(Object.keys(steps).find((dbz) => Math.abs(steps[dbz] - hue) < 10));
}

/** How many thin dark lines cross a row of the screen, a stripe of hatching apart. */
async function stripesAt(app, { x, y }) {
  const { at } = await app.pixels();
  const isDark = (dx) => at(x + dx - 4, y)[1] - at(x + dx, y)[1] > 30;
  const counts = Array.from({ length: 16 }, (_, phase) =>
    [-48, -32, -16, 0, 16, 32].filter((dx) => isDark(dx + phase)),
  );
  return Math.max(...counts.map(({ length }) => length));
}

test('radar shows the showers with their age, loops, and is hatched once it is too old', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SIZES.small);
  await app.launch({
    at: '2027-01-07T18:00:05Z',
    view: { ...SHOWERS, zoom: 7 },
    settings: ONLY_RADAR,
  });
  const greenPixels = async () => (await app.pixels()).where(isGreen).length;
  await app.button('Layers').click();
  await app.toggle('Radar').click();
  await page.keyboard.press('Escape');
  await expect(app.button(/^Radar [23] min/)).toBeInViewport({ ratio: 1 });
  await expect.poll(greenPixels).toBeGreaterThan(1500);

  await app.button(/^Radar \d/).click();
  await app.button('Play loop').click();
  await expect(app.text(/Picture [1-4] of 5/)).toBeVisible();
  await app.button('Close').click();
  await app.set({ online: false });
  await app.setTime('2027-01-07T18:15:05Z');
  await app.restart();
  await expect(app.button(/^Radar 1[5-8] min/)).toBeInViewport({ ratio: 1 });
  await expect.poll(greenPixels).toBeGreaterThan(1500);

  await app.setTime('2027-01-07T18:31:00Z');
  await expect(app.button('Radar too old')).toBeInViewport({ ratio: 1 });
  await expect.poll(greenPixels).toBeLessThan(100);
  expect(await stripesAt(app, await app.screenPointOf(SHOWERS))).toBe(6);
});

test('the real mosaic, through the real backend, has its check values on the screen', async ({
  app,
  page,
}) => {
  test.skip(!hasRealData, 'needs REAL_DATA_DIR');
  const mirror = await feedMirror({ [PATHS.radar]: readFileSync(REAL_MOSAIC.path) });
  const packages = scratchFolder();
  const backend = await startBackend({ UPSTREAM_MIRROR: mirror.url, PACKAGES_DIR: packages.path });
  try {
    await app.launch({
      api: backend.url,
      at: '2026-09-24T20:27:00Z',
      view: { ...SHOWERS, zoom: 11 },
      settings: { ...ONLY_RADAR, showRadar: true },
    });
    for (const { lat, lon, covered, minDbz } of REAL_MOSAIC.checks) {
      await page.evaluate((place) => isogon.services.map.focusOn({ place }), { lat, lon });
      await expect(async () => {
        const spot = await app.screenPointOf({ lat, lon });
        expect(minDbzOf((await app.pixels()).at(spot.x, spot.y))).toBe(minDbz);
        expect((await stripesAt(app, spot)) === 6).toBe(!covered);
        await expect(app.button(/^Radar \d+ min/)).toBeVisible();
      }).toPass({ timeout: 30_000 });
    }
  } finally {
    await backend.stop();
    mirror.close();
    packages.remove();
  }
});
