import { viewShift } from '@/utils/camera';
import { expect, fixAt, test } from './cockpit';
import { expectAirplaneAt, expectNoAirplane } from './sight';

const BOEING_FIELD = { lat: 47.53, lon: -122.302 };

test('a double tap only zooms, a resting hand spoils no stroke, and a held dot is drawn', async ({
  app,
  page,
}) => {
  await app.launch({
    install: ['database'],
    controls: { gpsSignal: false },
    settings: { showTfrs: false },
    view: { ...BOEING_FIELD, zoom: 9 },
  });
  const card = () => page.evaluate(() => isogon.services.map.store.getState().card?.kind);
  await app.longPress({ x: 80, y: 300 });
  await app.longPress({ x: 280, y: 260 });

  const field = await app.screenPointOf(BOEING_FIELD);
  await page.mouse.dblclick(field.x, field.y);
  await expect.poll(async () => (await app.restingView()).scale).toBe(512 * 2 ** 10);
  expect(await card()).toBe('press');
  await page.mouse.click(field.x, field.y);
  await expect.poll(card).toBe('station');
  await app.button('Undo').click();
  expect(await card()).toBe('press');
  await page.evaluate(() => isogon.services.map.closeCard());

  await app.toggle('Draw').click();
  const before = await app.restingView();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const pen = (x) => ({ id: 0, x, y: 300 });
  const hand = (y) => ({ id: 1, x: 250, y });
  await touch('touchStart', pen(40));
  for (const x of [60, 80, 100]) await touch('touchMove', pen(x));
  await touch('touchStart', pen(100), hand(450));
  for (const x of [120, 140, 160]) await touch('touchMove', pen(x), hand(340 + x));
  await touch('touchEnd');
  await app.longPress({ x: 100, y: 400 });

  const strokes = await page.evaluate(
    () => isogon.services.drawings.onChart('sectional').store.getState().strokes,
  );
  const spans = strokes.map(({ points }) =>
    ['x', 'y'].map((axis) => Math.round((points.at(-1)[axis] - points[0][axis]) * before.scale)),
  );
  expect(spans).toEqual([
    [120, 0],
    [0, 0],
  ]);
  expect(viewShift(before, await app.restingView())).toBeLessThan(0.01);
});

test('the view is known with no fix and holds through a dropout, and a stuck app grays the airplane', async ({
  app,
  page,
}) => {
  const held = fixAt(BOEING_FIELD.lat, BOEING_FIELD.lon, { trackDeg: 90, groundSpeedKt: 5 });
  await app.launch({ controls: { gpsSignal: false, held }, settings: { orientation: 'trackUp' } });
  await expect(app.text(/^\d+ nm$/)).toBeVisible();

  await app.set({ gpsSignal: true });
  await expect.poll(async () => (await app.restingView()).bearingDeg).toBeCloseTo(90, 1);
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 1200);
  await expect.poll(async () => (await app.restingView()).scale).toBeLessThan(2 ** 14);
  const chosen = await app.restingView();
  for (const gpsSignal of [false, true]) {
    await app.set({ gpsSignal });
    await expect(app.text('GPS position lost')).toBeVisible({ visible: !gpsSignal });
    const { scale, bearingDeg } = await app.restingView();
    expect([scale, Math.round(bearingDeg)]).toEqual([chosen.scale, 90]);
  }

  await expectAirplaneAt(app, await app.screenPointOf(BOEING_FIELD), 0);
  // With its timers gone, JavaScript neither hears a fix nor notices that none came.
  await page.evaluate(() => {
    for (let timer = Number(setInterval(() => {})); timer > 0; timer--) clearInterval(timer);
  });
  await expectNoAirplane(app);
  expect(
    await page.evaluate(() => isogon.services.ownship.store.getState().position),
  ).not.toBeNull();
});
