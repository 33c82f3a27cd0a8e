import { planeToScreen, pointGap, screenToPlane } from '@/utils/camera';
import { expect, fixAt, test } from './cockpit';
import { countWork, expectAirplaneAt, expectNoAirplane, shadesWithin } from './sight';

const OVER_THE_SOUND = { lat: 47.62, lon: -122.45 };
const CLEAR_OF_CONTROLS = { x: 20, y: 220, width: 280, height: 150 };
const flying = (rest = {}) =>
  fixAt(OVER_THE_SOUND.lat, OVER_THE_SOUND.lon, { trackDeg: 90, groundSpeedKt: 0, ...rest });
const expectChart = (app) =>
  expect.poll(() => shadesWithin(app, CLEAR_OF_CONTROLS)).toBeGreaterThan(80);
const reading = (app, name) => app.page.getByRole('group', { name });

test('acceptance 2: after setup and in airplane mode, the map pans and shows the chart at the fix', async ({
  app,
  page,
}) => {
  await app.launch({ firstRun: true, controls: { held: flying() } });
  await app.button('Continue').click();
  await app.button('I accept').click();
  await expect(page.getByRole('checkbox', { name: /Aviation database/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Seattle Sectional/ })).toBeChecked();
  await app.button(/^Download and fly/).click();
  await expect(app.button('Menu')).toBeVisible();
  await expect(app.text(/downloads? to go/)).toBeHidden();

  await app.set({ online: false });
  await app.restart();
  await expectChart(app);
  const before = await app.screenPointOf(OVER_THE_SOUND);
  expect(before.x).toBeCloseTo(195, 0);
  await expectAirplaneAt(app, before, 90);

  await app.drag({ x: 220, y: 300 }, { x: 140, y: 460 });
  await expect(app.toggle('Center')).not.toBeChecked();
  await expectAirplaneAt(app, { x: before.x - 80, y: before.y + 160 }, 90);
  await expectChart(app);
  await app.toggle('Center').click();
  await expectAirplaneAt(app, before, 90);
});

test('acceptance 12: at a ground speed of 0, Track Up stays North Up', async ({ app }) => {
  await app.launch({ controls: { held: flying() } });
  await app.toggle('Track Up').click();
  const parked = await app.screenPointOf(OVER_THE_SOUND);
  await expectAirplaneAt(app, parked, 90);
  await app.set({ held: flying({ groundSpeedKt: 2.9 }) });
  await app.frames(20);
  expect((await app.view()).bearingDeg).toBe(0);

  await app.set({ held: flying({ groundSpeedKt: 3 }) });
  await expect.poll(async () => (await app.view()).bearingDeg).toBeCloseTo(90, 1);
  const moving = await app.screenPointOf(OVER_THE_SOUND);
  expect(moving.y).toBeGreaterThan(parked.y + 100);
  await expectAirplaneAt(app, moving, 0);
  await expect(app.button(/^Compass/)).toBeVisible();

  await app.set({ held: flying() });
  await expect(app.button(/^Compass/)).toBeHidden();
});

test('when fixes stop the airplane turns gray and the strip shows dashes', async ({ app }) => {
  await app.launch({ controls: { held: flying({ groundSpeedKt: 110 }) } });
  // Seattle's variation is about 15° east.
  await expect(reading(app, 'Magnetic track')).toContainText('075°');
  await expect(reading(app, 'Ground speed')).toContainText('110');

  await app.set({ gpsSignal: false });
  await expect(app.page.getByRole('alert')).toContainText('GPS position lost');
  for (const name of ['Ground speed', 'Magnetic track', 'GPS altitude']) {
    await expect(reading(app, name)).toHaveText(/^\D*—\D*$/);
  }
  await expectNoAirplane(app);
  const { x, y } = await app.screenPointOf(OVER_THE_SOUND);
  for (const level of (await app.pixels()).at(x, y)) expect(Math.abs(level - 144)).toBeLessThan(8);
});

test('the wheel, a double tap and a pinch zoom about the fingers, and a flick coasts', async ({
  app,
  page,
}) => {
  await app.launch({ controls: { gpsSignal: false }, view: { ...OVER_THE_SOUND, zoom: 6 } });
  const spot = { x: 120, y: 520 };
  async function expectZoom(least, most, gesture) {
    const before = await app.restingView();
    await gesture();
    await expect
      .poll(async () => (await app.restingView()).scale / before.scale)
      .toBeGreaterThan(least);
    const after = await app.restingView();
    expect(after.scale / before.scale).toBeLessThan(most);
    expect(pointGap(planeToScreen(after, screenToPlane(before, spot)), spot)).toBeLessThan(6);
  }
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const fingers = (gap) => [-1, 1].map((side, id) => ({ id, x: spot.x, y: spot.y + side * gap }));

  await page.mouse.move(spot.x, spot.y);
  await expectZoom(1.99, 2.01, () => page.mouse.wheel(0, -240));
  await expectZoom(1.99, 2.01, () => page.mouse.dblclick(spot.x, spot.y));
  await expectZoom(1.3, 2.05, async () => {
    await touch('touchStart', ...fingers(60));
    for (let gap = 64; gap <= 120; gap += 4) await touch('touchMove', ...fingers(gap));
    await touch('touchEnd');
  });

  const before = await app.restingView();
  const start = Date.now() / 1000;
  const flick = (type, step) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: start + 0.016 * step,
      touchPoints: type === 'touchEnd' ? [] : [{ x: 40 + 30 * step, y: spot.y }],
    });
  await flick('touchStart', 0);
  for (const step of [1, 2, 3, 4, 5]) await flick('touchMove', step);
  await flick('touchEnd', 5);
  const slid = planeToScreen(await app.restingView(), before).x - before.width / 2;
  expect(slid).toBeGreaterThan(150 + 100);
});

test('a gesture renders nothing in React, and a still map draws nothing', async ({ app, page }) => {
  const workDone = await countWork(page);
  await app.launch({ install: ['database', 'sectional'], controls: { held: flying() } });
  await expectChart(app);
  await expect(async () => {
    await workDone();
    await page.waitForTimeout(2200);
    expect((await workDone()).draws).toBe(0);
  }).toPass({ timeout: 30_000 });

  await page.mouse.move(200, 300);
  await Promise.all([page.mouse.down(), page.mouse.move(200, 340)]);
  await expect(app.toggle('Center')).not.toBeChecked();
  // Fixes and the clock render on their own timers, which would be counted with the gesture.
  await page.evaluate(() => {
    for (let timer = Number(setInterval(() => {})); timer > 0; timer--) clearInterval(timer);
  });
  await app.frames(4);
  await workDone();
  for (let step = 1; step <= 20; step++) {
    await page.mouse.move(200, 340 + 12 * step);
    await app.frames(1);
  }
  const { commits, draws } = await workDone();
  expect(draws).toBeGreaterThan(20);
  expect(commits).toBe(0);
});

test('a crash in an overlay or a page leaves the map flying', async ({ app, page }) => {
  await app.launch({ install: ['sectional'], controls: { held: flying() } });
  await page.evaluate(() => {
    isogon.services.plates.onMap.setState({ plate: { pages: null } });
    isogon.services.packages.storage = null;
  });
  await expect(app.button('Plate overlay failed')).toBeVisible();
  await app.openFromMenu('Downloads');
  await app.button('Back to the map').click();
  await app.set({ held: flying({ trackDeg: 180 }) });
  await expectAirplaneAt(app, await app.screenPointOf(OVER_THE_SOUND), 180);
  await expectChart(app);
});

test('settings take effect at once and survive a restart', async ({ app, page }) => {
  await app.launch({ install: ['sectional'], controls: { held: flying({ groundSpeedKt: 100 }) } });
  await app.openFromMenu('Settings');
  for (const name of [/Statute/, 'Night', 'Track Up']) {
    await page.getByRole('radio', { name }).click();
  }
  await app.button(/^Default layer/).click();
  await page.getByRole('radio', { name: 'IFR Low' }).click();
  await app.button('Close').click();
  await expect(reading(app, 'Ground speed')).toContainText('115mph');

  await app.restart();
  await expect(reading(app, 'Ground speed')).toContainText('115mph');
  await expect(app.toggle('Track Up')).toBeChecked();
  expect(Math.max(...(await app.pixels()).at(5, 600))).toBeLessThan(90);
  await app.button('Layers').click();
  await expect(page.getByRole('radio', { name: 'IFR Low' })).toBeChecked();
});
