import { planeToScreen, screenToPlane } from '@/utils/camera';
import { expect, fixAt, isOwnshipBlue, SIZES, test } from './cockpit';
import { expectNoAirplane, filmBrightness, shadesWithin } from './sight';

const PLATE = /^Plate /;
const ILS = 'ILS OR LOC RWY 14R';
const install = ['database', 'plates', 'diagrams'];
const onFinal = fixAt(47.6, -122.362, { trackDeg: 150, groundSpeedKt: 0, altitudeFt: 1400 });
const BFI = {
  lat: 47.53,
  lon: -122.302,
  label: 'BFI',
  waypoint: { kind: 'airport', ident: 'BFI' },
};

const title = (app, name) => app.button(`${name}. Choose another plate`);
const setActive = (app, point) =>
  app.page.evaluate((to) => isogon.services.activePoint.set(to), point);
const count = async (app, matches) => (await app.pixels()).where(matches).length;
const isPaper = (rgb) => Math.min(...rgb) === 255;
const isRedInk = ([red, green, blue]) => red > 190 && green < 80 && blue < 80;

async function openFromList(app, name) {
  await app.page.getByRole('button').filter({ hasText: name }).click();
  await expect(app.button('Rotate')).toBeEnabled();
}

async function switchTo(app, name) {
  await app.button(/Choose another plate/).click();
  await openFromList(app, name);
}

test("the destination's approach is 2 taps away, and the plate stays as it was left", async ({
  app,
  page,
}) => {
  await app.launch({ install, controls: { held: onFinal } });
  await setActive(app, BFI);
  await app.button('Plates').click();
  await openFromList(app, ILS);
  await expect.poll(() => count(app, isOwnshipBlue)).toBeGreaterThan(200);
  await app.toggle(`Pin ${ILS}`).click();

  await switchTo(app, 'PUGET TWO');
  await expect(app.text('No position on this plate')).toBeVisible();
  await expectNoAirplane(app);
  await app.button('Next page').click();
  await expect(app.text('2 of 2')).toBeVisible();

  await switchTo(app, 'RNAV (GPS) RWY 14R');
  const fitted = await app.restingView(PLATE);
  await page.mouse.move(170, 560);
  await page.mouse.wheel(0, -360);
  await expect
    .poll(async () => (await app.restingView(PLATE)).scale)
    .toBeGreaterThan(2.5 * fitted.scale);
  const { x, y, scale } = await app.restingView(PLATE);
  await page.setViewportSize(SIZES.sideways);
  await app.button('Map').click();
  await expect(app.toggle('Center')).toBeVisible();
  await app.button('Plates').click();
  await expect(title(app, 'BFI · RNAV (GPS) RWY 14R')).toBeVisible();
  expect(await app.restingView(PLATE)).toMatchObject({ x, y, scale, width: 844 });

  await page.getByRole('checkbox', { name: 'BFI ILS 14R' }).click();
  await expect(title(app, `BFI · ${ILS}`)).toBeVisible();
  await app.button('Rotate').click();
  await expect.poll(async () => (await app.view(PLATE)).bearingDeg).toBe(-90);

  await test.step('the page says when there are no plates, or a file is damaged', async () => {
    await page.setViewportSize(SIZES.upright);
    await app.button(/Choose another plate/).click();
    await app.button('Find airport').click();
    await page.getByRole('searchbox').fill('vashon');
    await app.button(/2S1/).click();
    await expect(app.text('No plates for 2S1')).toBeVisible();

    await page.getByRole('checkbox', { name: 'BFI', exact: true }).click();
    await page.evaluate(() => {
      const { packages } = isogon.services;
      const { reader } = packages;
      packages.reader = (edition) => ({
        read: async (offset, length) =>
          length > 9000 ? new Uint8Array(length) : reader(edition).read(offset, length),
      });
    });
    await app.button(/^ILS OR LOC RWY 32L/).click();
    await expect(app.text('This plate cannot be shown')).toBeVisible();
    await expect.poll(() => count(app, isPaper)).toBeLessThan(3000);
  });
});

test('a plate is measured on, written on and laid over the map', async ({ app, page }) => {
  await app.launch({ install, controls: { held: onFinal }, settings: { showTfrs: false } });
  await app.button('Plates').click();
  await openFromList(app, ILS);
  const view = await app.restingView(PLATE);

  await app.longPress(planeToScreen(view, { x: 200, y: 530 }));
  await expect(app.text(/Not to scale/)).toBeVisible();
  await app.longPress(planeToScreen(view, { x: 250, y: 250 }));
  await expect(app.text(/to:\s*\d{3}°/)).toBeVisible();
  await app.button('Close').click();

  await app.toggle('Notes').click();
  await app.drag({ x: 100, y: 250 }, { x: 160, y: 250 });
  await app.toggle('Notes').click();
  await app.restart();
  await app.button('Plates').click();
  await app.button('Rotate').click();
  await expect(async () => {
    const spot = planeToScreen(
      await app.restingView(PLATE),
      screenToPlane(view, { x: 130, y: 250 }),
    );
    expect(spot.x).toBeGreaterThan(250);
    expect(isRedInk((await app.pixels()).at(spot.x, spot.y))).toBe(true);
  }).toPass({ timeout: 30_000 });

  await app.toggle('Show on map').click();
  await page.getByRole('radio', { name: '100%' }).click();
  await app.button('Close').click();
  await expect.poll(() => count(app, isPaper)).toBeGreaterThan(50_000);
  await app.button('BFI ILS 14R').click();
  await app.button('Remove from the map').click();
  await expect.poll(() => count(app, isPaper)).toBeLessThan(5000);
});

test('after landing a chip offers the diagram, and on a tablet it stands beside the map', async ({
  app,
  page,
}) => {
  await app.launch({ install, controls: { held: { ...onFinal, groundSpeedKt: 80 } } });
  await app.button('Plates').click();
  await openFromList(app, ILS);
  const offer = app.button('Taxi diagram for BFI');
  await expect(offer).toBeHidden();
  await app.set({
    held: fixAt(47.53, -122.302, { trackDeg: 150, groundSpeedKt: 0, altitudeFt: 20 }),
  });
  await expect(offer).toBeVisible();
  await expect(title(app, `BFI · ${ILS}`)).toBeVisible();
  await offer.click();
  await expect(title(app, 'BFI · AIRPORT DIAGRAM')).toBeVisible();

  await page.setViewportSize(SIZES.tablet);
  await app.toggle('Split with the map').click();
  await expect(app.toggle('Center')).toBeVisible();
  const halvesWithAirplane = async () =>
    new Set((await app.pixels()).where(isOwnshipBlue).map(({ x }) => x < 590)).size;
  await expect.poll(halvesWithAirplane).toBe(2);
});

test('a cold start offline brings all back, with no bright frame at night', async ({
  app,
  page,
}) => {
  await app.launch({
    install: [...install, 'sectional'],
    controls: { held: onFinal },
    settings: { appearance: 'night' },
  });
  const stopFilming = await filmBrightness(page);
  await setActive(app, BFI);
  await app.button('Plates').click();
  await openFromList(app, ILS);
  await app.button('Map').click();
  await app.openFromMenu('Downloads');
  await app.button('Delete Seattle Sectional').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Cancel|Keep)/ })
    .click();
  await app.button('Close').click();
  await app.drag({ x: 200, y: 300 }, { x: 140, y: 380 });
  const { x, y, scale } = await app.restingView();
  await page.waitForFunction((saved) => isogon.services.map.view.getState().camera.x === saved, x);

  await app.set({ online: false });
  await app.restart();
  expect(await app.restingView()).toMatchObject({ x, y, scale });
  await expect
    .poll(() => shadesWithin(app, { x: 20, y: 300, width: 280, height: 300 }))
    .toBeGreaterThan(10);
  await expect(page.getByRole('region', { name: 'Flight data' })).toContainText('BFI');
  await app.button('Plates').click();
  await expect(title(app, `BFI · ${ILS}`)).toBeVisible();
  await expect.poll(() => count(app, isOwnshipBlue)).toBeGreaterThan(200);

  const brightness = await stopFilming();
  expect(brightness.length).toBeGreaterThan(10);
  expect(Math.max(...brightness)).toBeLessThan(100);
});
