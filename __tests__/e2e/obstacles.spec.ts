import { editionInEffect } from '@/utils/cycles';
import { publishDatabase } from '../../backend/pipeline/database/writeDatabase';
import { scratchFolder, startBackend } from '../support/commands';
import { travel } from '../support/sphere';
import { worldPixel } from '../support/tileArchives';
import { expect, fixAt, SIZES, test, type Cockpit } from './cockpit';

const AT = '2027-01-07T18:00:00Z';
// One of NGA's EGM96 test points: the geoid is 31.628 m below the ellipsoid there.
const HERE = { lat: 38.628155, lon: -90.220845 };
const ZOOM = 10;

const TOWERS = [
  [2900, 600],
  [2700, 600],
  [5000, 500],
  [5000, 501],
  [4800, 600],
  [5200, 600],
  [4799, 600],
  [5201, 600],
].map(([mslFt, aglFt], index) => ({
  id: `${mslFt}/${aglFt}`,
  ...travel(HERE, 45 * index, 3.3),
  mslFt,
  aglFt,
}));
const WIND_FARM = Array.from({ length: 24 }, (_, index) => ({
  id: `turbine ${index}`,
  lat: HERE.lat - 0.085 - 0.015 * Math.floor(index / 12),
  lon: HERE.lon - 0.09 + 0.014 * (index % 12),
  mslFt: 7000,
  aglFt: 650,
}));
const MAST = { id: 'mast', ...travel(HERE, 20, 2.1), mslFt: 2049, aglFt: 1500 };
const OBSTACLES = [...TOWERS, ...WIND_FARM, MAST];

const isTowerRed = ([red, green, blue]: number[]) => red > 210 && green < 40 && blue < 60;
const flying = (values = {}) => ({ held: fixAt(HERE.lat, HERE.lon, values) });

/** Waits until a red tower stands on the screen at these obstacles, and at no other. */
function expectTowers(app: Cockpit, ids: string[]) {
  const middle = worldPixel(HERE, ZOOM);
  const { width, height } = SIZES.upright;
  return expect
    .poll(async () => {
      const { at } = await app.pixels();
      return OBSTACLES.filter((obstacle) => {
        const { x, y } = worldPixel(obstacle, ZOOM);
        return isTowerRed(at(x - middle.x + width / 2, y - middle.y + height / 2 - 11));
      }).map(({ id }) => id);
    })
    .toEqual(ids);
}

test('acceptance 5: at 3,000 ft, of towers at 2,900 and 2,700 ft only the first shows', async ({
  app,
  page,
}) => {
  const out = scratchFolder();
  const edition = editionInEffect('database', Date.parse(AT));
  await publishDatabase(out.path, {
    edition,
    credit: 'Test',
    airports: [],
    waypoints: [],
    tables: { obstacles: OBSTACLES },
  });
  const backend = await startBackend({ PACKAGES_DIR: out.path });
  try {
    const controls = flying({ groundSpeedKt: 100, trackDeg: null });
    await app.launch({ api: backend.url, at: AT, controls, view: { ...HERE, zoom: ZOOM } });
    await expect(app.button('Obstacles unknown')).toBeVisible();
    await page.evaluate(() => isogon.install(['database']));
  } finally {
    await backend.stop();
    out.remove();
  }
  await expectTowers(app, ['2900/600']);
  await expect(app.button('Obstacles unknown')).toBeHidden();

  await test.step('exactly 500 ft AGL is hidden, and exactly 200 ft away is shown', async () => {
    await app.set(flying({ altitudeFt: 5000 }));
    await expectTowers(app, ['5000/501', '4800/600', '5200/600']);
  });

  await test.step('882.4 m over the ellipsoid is 3,000 ft, and shows one tower', async () => {
    await app.set(flying({ altitudeFt: 882.4 / 0.3048 }));
    await expectTowers(app, ['2900/600', '2700/600']);
    await app.set(flying({ altitudeFt: 882.4 / 0.3048, altitudeDatum: 'ellipsoid' }));
    await expectTowers(app, ['2900/600']);
    await expect(page.getByRole('group', { name: 'GPS altitude' })).toContainText(/2,999|3,000/);
  });

  await test.step('a wind farm keeps every symbol', async () => {
    await app.set(flying({ altitudeFt: 7000 }));
    await expectTowers(
      app,
      WIND_FARM.map(({ id }) => id),
    );
  });

  await test.step('well below a tower’s top there is no symbol, but a caution', async () => {
    await app.set(flying({ altitudeFt: 1500, groundSpeedKt: 120, trackDeg: 20 }));
    await expect(app.text("Obstacle 12 o'clock, 2.1 nm, top 549 ft above you")).toBeVisible();
    await expectTowers(app, []);
  });

  await test.step('when fixes stop there are no obstacles', async () => {
    await app.set(flying());
    await expectTowers(app, ['2900/600']);
    await app.set({ gpsSignal: false });
    await expectTowers(app, []);
    await app.set({ gpsSignal: true });
    await expectTowers(app, ['2900/600']);
  });

  await test.step('the switch hides them', async () => {
    await app.button('Layers').click();
    await app.toggle(/^Obstacles/).click();
    await app.button('Close Layers').click({ position: { x: 30, y: 30 } });
    await expect(page.getByRole('dialog')).toBeHidden();
    await expectTowers(app, []);
  });
});
