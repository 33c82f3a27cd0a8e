import type { LatLon, Point } from '@/models/geo';
import { planeToScreen } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import { angleBetween, travel } from '../support/sphere';
import { expectAccessible } from './access';
import { expect, fixAt, SIZES, test, type Cockpit } from './cockpit';

// The expected bearings hold the variation of this day.
const AT = '2027-01-07T18:00:00Z';
const MISSOURI = { lat: 40, lon: -93 };
const BOEING_FIELD = { lat: 47.53, lon: -122.302 };
const SEATTLE_VOR = { lat: 47.43537, lon: -122.30961 };

const region = (app: Cockpit, name: string) => app.page.getByRole('region', { name });
const group = (app: Cockpit, name: string) => app.page.getByRole('group', { name, exact: true });
const heldAt = ({ lat, lon }, rest = {}) => ({ held: fixAt(lat, lon, rest) });
// With no track the airplane is not carried on between fixes, so the chart stays still.
const CRUISING = { groundSpeedKt: 120, trackDeg: null };

const isMagenta = ([red, green, blue]: number[]) =>
  red > 215 && green < 15 && Math.abs(blue - 200) < 10;
const isRedInk = ([red, green, blue]: number[]) => red > 205 && green < 70 && blue < 50;
const isBlueInk = ([red, green, blue]: number[]) => red < 60 && green < 80 && blue > 210;

async function showsAt(app: Cockpit, { x, y }: Point, matches: (rgb: number[]) => boolean) {
  const { at } = await app.pixels();
  return [-1, 0, 1].some((dx) => [-1, 0, 1].some((dy) => matches(at(x + dx, y + dy))));
}

/** Waits for no rest, which never comes while the map follows a moving airplane. */
const presentPointOf = async (app: Cockpit, place: LatLon) =>
  planeToScreen(await app.view(), mercator.toPlane(place));

const turnedTo = (app: Cockpit, upDeg: number) =>
  expect.poll(async () => angleBetween((await app.view()).bearingDeg, upDeg)).toBeLessThan(0.02);

test('acceptance 6: a point 10 nm due east reads to 090°, from 270°, corrected to magnetic', async ({
  app,
}) => {
  await app.launch({ at: AT, controls: heldAt(MISSOURI), view: { ...MISSOURI, zoom: 8.4 } });
  await app.toggle('Center').click();
  const card = region(app, 'Pressed point');

  for (const [place, line] of [
    [MISSOURI, 'to: 090° 10.0 nm / from: 270°'],
    [{ lat: 37.619, lon: -122.375 }, 'to: 077° 10.0 nm / from: 257°'],
    [{ lat: 42.363, lon: -71.006 }, 'to: 104° 10.0 nm / from: 284°'],
  ] as const) {
    await app.set(heldAt(place));
    await app.longPress(await app.screenPointOf(travel(place, 90, 10)));
    await expect(card).toContainText(line);
    await expect(card).toContainText('“10 miles west of this point, 3,000” GPS');
    await app.button('Close').click();
  }

  await test.step('in Track Up, what is straight up the screen is straight ahead', async () => {
    await app.set(heldAt(MISSOURI, { groundSpeedKt: 4, trackDeg: 230 }));
    await app.toggle('Track Up').click();
    await turnedTo(app, 230);
    const airplane = await presentPointOf(app, MISSOURI);
    await app.longPress({ x: airplane.x, y: airplane.y - 104.4 });
    await expect(card).toContainText('to: 230° 10.0 nm / from: 050°');
  });

  await test.step('the card follows the airplane, and the call stays in nautical miles', async () => {
    await app.page.evaluate(() => isogon.services.settings.change({ distanceUnit: 'sm' }));
    await app.set(heldAt(travel(MISSOURI, 230, 2), CRUISING));
    await expect(card).toContainText('to: 230° 9.2 sm / from: 050°4 min');
    await expect(card).toContainText('8 miles northeast');
  });

  await test.step('in 2031 bearings carry an old-magnetic-model notice', async () => {
    await expect(card).not.toContainText('old magnetic model');
    await app.setTime('2031-06-01T18:00:00Z');
    await expect(card).toContainText('Bearings use an old magnetic model');
    await expect(card).toContainText(/to: 23[01]°/);
  });
});

test('acceptance 7: a long-press on A, then on B, shows the distance, with no position', async ({
  app,
}) => {
  await app.launch({ at: AT, controls: { gpsSignal: false }, view: { ...MISSOURI, zoom: 8.8 } });
  const a = travel(MISSOURI, 235, 11);
  const b = travel(a, 90, 15);
  const movedB = travel(a, 45, 12);
  const c = travel(movedB, 180, 13);
  const card = region(app, 'Measurement');

  await app.longPress(await app.screenPointOf(a));
  await expect(region(app, 'Pressed point')).toContainText('No position to measure from');
  await app.longPress(await app.screenPointOf(b));
  await expect(card).toContainText('15.0 nm');
  await expect(card).toContainText(/A to B 090°.*B to A 27[01]°/);

  await app.drag(await app.screenPointOf(b), await app.screenPointOf(movedB));
  await expect(card).toContainText(/12\.0 nm.*A to B 045°/);
  await app.longPress(await app.screenPointOf(c));
  await expect(card).toContainText('25.0 nm total');
  await app.button('Show more').click();
  await expect(group(app, 'B to C')).toContainText('13.0 nm · 180° / 360°');

  await test.step('a placed position is measured from, until one tap returns to GPS', async () => {
    await app.button('Only C').click();
    await app.button('Track from here').click();
    await app.set({ gpsSignal: true, ...heldAt(travel(c, 180, 3)) });
    await app.longPress(await app.screenPointOf(movedB));
    await expect(region(app, 'Pressed point')).toContainText(/to: 360° 13\.0 nm.*PLACED/);
    await app.button('Placed position · Back to GPS').click();
    await expect(region(app, 'Pressed point')).toContainText('to: 360° 16.0 nm');
  });
});

test('a wobbling press 20 pt off an airport gives its card, with weather', async ({ app }) => {
  const start = travel(BOEING_FIELD, 330, 8);
  await app.launch({
    install: ['database', 'sectional'],
    controls: heldAt(start, { ...CRUISING, altitudeFt: 3470 }),
    view: { lat: 47.54, lon: -122.31, zoom: 9.2 },
  });
  const field = await app.screenPointOf(BOEING_FIELD);
  await app.longPress({ x: field.x + 12, y: field.y + 16 }, 10);

  const card = region(app, 'Pressed point');
  await expect(card.getByRole('heading')).toContainText('BFI');
  await expect(card).toContainText('“8 miles northwest of Boeing Field, 3,500” GPS');
  await expect(card).toContainText(/Tower(118\.3|120\.6)/);
  await expect(card).toContainText(/VFR|IFR/);
  const box = (await card.boundingBox())!;
  expect(box.height).toBeLessThan(0.3 * SIZES.upright.height);

  await test.step('the rest is a drag away, and a drag from a button does not press it', async () => {
    const tile = { x: box.x + 60, y: box.y + box.height - 30 };
    await app.drag(tile, { ...tile, y: tile.y - 140 });
    await expect(group(app, 'Field elevation')).toContainText(/2[12] ft/);
    await expect(group(app, 'Active point')).toBeHidden();
    await expectAccessible(app);
    await card.getByRole('checkbox', { name: 'This exact point' }).click();
    await expect(card).toContainText('of this point');
    await card.getByRole('checkbox', { name: 'BFI' }).click();
  });

  await test.step('Set as Active draws the course, which survives a restart', async () => {
    await app.button('Set as Active').click();
    const row = group(app, 'Active point');
    await expect(row).toContainText(/BFI13\d°8\.0 nm4 min/);
    await expect(row.getByRole('img', { name: 'On course' })).toBeVisible();
    await app.set(heldAt(travel(start, 240, 1), CRUISING));
    await app.restart();
    await expect(row.getByRole('img', { name: 'Course is 1.0 nm to the left' })).toBeVisible();
    // The opened card moved the map, and left the course under the flight data.
    const moved = await app.screenPointOf(BOEING_FIELD);
    await app.drag(field, { x: 2 * field.x - moved.x, y: 2 * field.y - moved.y });
    const onCourse = await app.screenPointOf(travel(BOEING_FIELD, 330, 6.3));
    await expect.poll(() => showsAt(app, onCourse, isMagenta)).toBe(true);

    await app.button('Clear active point').click();
    await expect(row).toBeHidden();
    await app.button('Undo').click();
    await row.getByRole('button', { name: /BFI/ }).click();
    await app.button('Restart course').click();
    await expect(row.getByRole('img', { name: 'On course' })).toBeVisible();
  });

  await test.step('a VOR gives the radial by its own 19° east', async () => {
    await app.set(heldAt(travel(SEATTLE_VOR, 349, 12)));
    await app.longPress(await app.screenPointOf(SEATTLE_VOR));
    await expect(card).toContainText(/VORTAC.*Radial330°/);
    await app.button('Show more').click();
    await expect(card).toContainText('SEA radial 330°, 12.0 nm');
  });
});

test('drawing stays on its ground and its chart, and does not stop following', async ({ app }) => {
  const here = { lat: 47.7, lon: -122.45 };
  await app.launch({
    install: ['sectional'],
    controls: heldAt(here, { groundSpeedKt: 4, trackDeg: 90 }),
    settings: { orientation: 'trackUp', showRangeRings: false, showTfrs: false },
    view: { ...here, zoom: 9.5 },
  });
  await app.toggle('Center').click();
  await app.toggle('Draw').click();
  await turnedTo(app, 90);
  const [near, middle, far] = [2, 3, 4].map((nm) => travel(here, 0, nm));
  const isInked = async (matches = isRedInk) =>
    showsAt(app, await presentPointOf(app, middle), matches);

  await app.drag(await presentPointOf(app, near), await presentPointOf(app, far));
  await expect(app.toggle('Center')).toBeChecked();
  await app.set(heldAt(here));
  await turnedTo(app, 0);
  await expect.poll(isInked).toBe(true);

  await app.page.getByRole('radio', { name: 'Blue pen' }).click();
  await app.drag(await presentPointOf(app, near), await presentPointOf(app, far));
  await expect.poll(() => isInked(isBlueInk)).toBe(true);
  await expectAccessible(app);
  await app.button('Undo drawing').click();
  await expect.poll(isInked).toBe(true);
  await app.button('Clear').click();
  await expect.poll(isInked).toBe(false);
  await app.button('Undo drawing').click();
  await expect.poll(isInked).toBe(true);

  await test.step('a tap is a dot', async () => {
    const spot = await presentPointOf(app, travel(here, 270, 3));
    await app.page.mouse.click(spot.x, spot.y);
    await expect.poll(() => showsAt(app, spot, isBlueInk)).toBe(true);
  });

  await test.step('two fingers pan and zoom, and leave no ink', async () => {
    const before = await app.restingView();
    const touch = await app.page.context().newCDPSession(app.page);
    for (let step = 0; step <= 8; step++) {
      await touch.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [-1, 1].map((side, id) => ({
          id,
          x: 140 + side * (40 + 6 * step),
          y: 380 + 14 * step,
        })),
      });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    expect((await app.restingView()).scale / before.scale).toBeGreaterThan(1.3);
    await expect(app.toggle('Center')).not.toBeChecked();
    const strokeCount = () =>
      isogon.services.drawings.onChart('sectional').store.getState().strokes.length;
    expect(await app.page.evaluate(strokeCount)).toBe(2);
  });

  await app.restart();
  await app.restingView();
  await expect.poll(isInked).toBe(true);
  await app.page.evaluate(() => isogon.services.settings.change({ layer: 'tac' }));
  await app.page.evaluate(() => isogon.install(['tac']));
  await expect.poll(isInked).toBe(false);
});
