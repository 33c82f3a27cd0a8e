import { LAYER_NAMES } from '@/constants/packageKinds';
import { MAP_LAYERS, PACKAGE_KINDS } from '@/models/packages';
import { SCRIPT_MS, scriptedFlight } from '../../dev/flight/scriptedFlight';
import { expect, fixAt, SIZES, test, type Cockpit } from './cockpit';

const ELLIOTT_BAY = { lat: 47.6, lon: -122.38 };

test('every kind of sample is made, in effect and readable', async ({ app, page }) => {
  await app.launch({
    install: [...PACKAGE_KINDS],
    controls: { held: fixAt(47.9, -122.3) },
    settings: { showRangeRings: false, showTfrs: false },
    view: { ...ELLIOTT_BAY, zoom: 9 },
  });
  const flight = Array.from({ length: SCRIPT_MS / 5000 }, (_, step) => scriptedFlight(5000 * step));
  const found = await page.evaluate(async (fixes) => {
    const { packages, database, obstacles, terrain } = isogon.services;
    const clearancesFt = [];
    for (const fix of fixes) {
      clearancesFt.push(fix.altitudeFt! - ((await terrain.elevationFt(fix)) ?? Infinity));
    }
    return {
      editions: packages.inUse.getState().packages,
      states: await database.all('SELECT DISTINCT state FROM airports'),
      obstacles: obstacles.store.getState().status,
      rainierFt: await terrain.elevationFt({ lat: 46.853, lon: -121.76 }),
      clearancesFt,
    };
  }, flight);

  expect(found.editions.map(({ kind }) => kind).sort()).toEqual([...PACKAGE_KINDS].sort());
  await expect(app.text(/expired/i)).toHaveCount(0);
  expect(found.states.length).toBeGreaterThan(50);
  expect(found.obstacles).toBe('ready');
  expect(Math.abs(found.rainierFt! - 14_410)).toBeLessThan(150);
  // The scripted flight never goes underground, and parks on the ground.
  expect(Math.min(...found.clearancesFt)).toBeGreaterThan(-20);
  expect(found.clearancesFt.at(-1)).toBeLessThan(20);

  const looks = new Set<string>();
  for (const layer of MAP_LAYERS) {
    await page.evaluate((choice) => isogon.services.settings.change(choice), { layer });
    await expect(async () => {
      const { at } = await app.pixels();
      const colors = Array.from({ length: 4900 }, (_, spot) =>
        at(20 + 4 * (spot % 70), 250 + 4 * Math.floor(spot / 70)).join(),
      );
      expect(new Set(colors).size, LAYER_NAMES[layer]).toBeGreaterThan(150);
      expect(looks.has(colors.join()), LAYER_NAMES[layer]).toBe(false);
      looks.add(colors.join());
    }).toPass({ timeout: 30_000 });
    await expect(app.text(/damaged|failed/)).toHaveCount(0);
    if (layer === 'canadaTopo') await expect(app.text('Not an aeronautical chart')).toBeVisible();
  }
});

/** Scrolling can bring any control to the tab's height, so all that reach its column count. */
async function controlsUnderTab(app: Cockpit) {
  await app.frames(3);
  return app.button('Dev panel').evaluate((tab) => {
    const roles = ['button', 'switch', 'radio', 'checkbox', 'tab', 'link', 'slider'];
    const controls = `input, ${roles.map((role) => `[role=${role}]`).join()}`;
    return [...document.getElementById('root')!.querySelectorAll(controls)]
      .filter((control) => {
        const { left, width } = control.getBoundingClientRect();
        return width > 0 && left < tab.getBoundingClientRect().right;
      })
      .map((control) => control.ariaLabel ?? control.textContent);
  });
}

test('the dev panel sets the pretend world, and when collapsed covers no control', async ({
  app,
  page,
}) => {
  await app.launch({ install: ['database'] });
  const panel = page.getByRole('complementary', { name: 'Pretend world' });
  const strip = page.getByRole('region', { name: 'Flight data' });
  await expect(strip).toContainText(/124.*2,300/);

  await app.button('Dev panel').click();
  await app.button('Taxi').click();
  await expect(strip).toContainText(/GPS ALT\s*18\s*ft/);
  await panel.getByLabel('Paused').check();
  const typed = { Latitude: '40', Longitude: '-93', 'Altitude, ft': '4500', 'Speed, kt': '0' };
  for (const [label, value] of Object.entries(typed)) await panel.getByLabel(label).fill(value);
  await app.button('Hold here').click();
  await expect(strip).toContainText('4,500');
  const launchedAt = await page.evaluate(() => new Date(isogon.world.clock.now()).toISOString());
  await app.button('+28 days').click();
  await expect(app.text(/Database expired/i)).toBeVisible();
  for (const name of ['Real time', 'Offline', 'Denied', '1 MB']) await app.button(name).click();
  expect(await page.evaluate(() => isogon.world.controls.getState())).toMatchObject({
    held: { lat: 40, lon: -93 },
    clockOffsetMs: 0,
    online: false,
    locationPermission: 'denied',
    freeBytes: 1e6,
  });
  await app.button('Hide').click();
  await app.setTime(launchedAt);

  for (const screen of [null, 'Settings']) {
    if (screen) await app.openFromMenu(screen);
    for (const size of Object.values(SIZES)) {
      await page.setViewportSize(size);
      await expect.poll(() => controlsUnderTab(app)).toEqual([]);
    }
  }
});
