import { readFileSync } from 'node:fs';
import proj4 from 'proj4';
import sharp from 'sharp';
import { buildPackages, scratchFolder, startBackend } from '../support/commands';
import { copyNationwideDatabase } from '../support/nationwide';
import { hasRealData, realData } from '../support/realData';
import { expect, fixAt, test } from './cockpit';
import { expectAirplaneAt } from './sight';

const SHEET = realData('raster/charts/geotiff/St_Louis_SEC_northwest');
const STL = { lat: 38.7486972, lon: -90.3700289 };
const EQUATOR_M = 2 * Math.PI * 6378137;

test.skip(!hasRealData, 'needs REAL_DATA_DIR');

/** The FAA's own pixels at a step from STL on the screen, placed by GDAL's figures for the sheet. */
async function printedRoundStl(metresPerPt) {
  const truth = JSON.parse(readFileSync(`${SHEET}.truth.json`, 'utf8'));
  const [left, across, , top, , down] = truth.geoTransform;
  const [east, north] = proj4('EPSG:3857', [STL.lon, STL.lat]);
  const toSheet = proj4('EPSG:3857', truth.proj4);
  const pixelOf = (dx, dy) => {
    const [x, y] = toSheet.forward([east + dx * metresPerPt, north - dy * metresPerPt]);
    return [Math.floor((x - left) / across), Math.floor((y - top) / down)];
  };
  const [cornerX, cornerY] = pixelOf(0, 0).map((middle) => middle - 200);
  const patch = await sharp(`${SHEET}.tif`)
    .extract({ left: cornerX, top: cornerY, width: 400, height: 400 })
    .extractChannel('green')
    .raw()
    .toBuffer();
  return (dx, dy) => {
    const [x, y] = pixelOf(dx, dy);
    return patch[(y - cornerY) * 400 + x - cornerX];
  };
}

test('acceptance 2: on the real sectional through the real backend, offline, the airplane stands on STL', async ({
  app,
  page,
}) => {
  test.slow();
  const out = scratchFolder();
  await copyNationwideDatabase(out.path);
  await buildPackages([
    'chart',
    `${SHEET}.tif`,
    '--kind',
    'sectional',
    '--region',
    'St. Louis',
    '--effective',
    '2026-01-22',
    '--out',
    out.path,
  ]);
  const backend = await startBackend({ PACKAGES_DIR: out.path });
  try {
    await app.launch({
      firstRun: true,
      api: backend.url,
      at: '2026-03-01T15:00:00Z',
      controls: { held: fixAt(STL.lat, STL.lon) },
      settings: { showRangeRings: false },
      view: { ...STL, zoom: 11 },
    });
    await app.button('Continue').click();
    await app.button('I accept').click();
    await expect(page.getByRole('checkbox', { name: /St\. Louis Sectional/ })).toBeChecked();
    await app.button(/^Download and fly/).click();
    await expect(app.button('Menu')).toBeVisible();
    await expect(app.text(/downloads? to go/)).toBeHidden();
  } finally {
    await backend.stop();
    out.remove();
  }
  await app.set({ online: false });
  await app.restart();

  await app.drag({ x: 200, y: 300 }, { x: 170, y: 350 });
  const airplane = { x: 195 - 30, y: 422 + 50 };
  await expectAirplaneAt(app, airplane, 0);

  const printed = await printedRoundStl(EQUATOR_M / (512 * 2 ** 11));
  const steps = Array.from({ length: 40 }, (_, index) => 5 * index - 99.5);
  const samples = steps
    .flatMap((dx) => steps.map((dy) => ({ dx, dy, green: printed(dx, dy) })))
    .filter(({ dx, dy }) => Math.hypot(dx, dy) > 30);
  await expect(async () => {
    const { at } = await app.pixels();
    const misfit = ([x, y]) =>
      samples.reduce(
        (sum, { dx, dy, green }) =>
          sum + Math.abs(at(airplane.x + dx + x, airplane.y + dy + y)[1] - green),
        0,
      ) / samples.length;
    expect(misfit([0, 0])).toBeLessThan(15);
    for (const shift of [
      [1, 0],
      [-1, 0],
      [0, 1],
      [0, -1],
    ])
      expect(misfit(shift)).toBeGreaterThan(misfit([0, 0]));
  }).toPass({ timeout: 30_000 });

  await app.longPress(airplane);
  await expect(app.text(/St Louis Lambert/i).first()).toBeVisible();
});
