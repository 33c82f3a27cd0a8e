import { expect, fixAt, isOwnshipBlue, test, type Cockpit } from './cockpit';

const held = fixAt(47.5, -122.4);
const ownshipPixels = async (app: Cockpit) => (await app.pixels()).where(isOwnshipBlue).length;
const installedKinds = (app: Cockpit) =>
  app.page.evaluate(() =>
    isogon.services.packages.inUse.getState().packages.map(({ kind }) => kind),
  );

test('acceptance 1: with location denied, the map shows the permission banner and no ownship', async ({
  app,
}) => {
  await app.launch({
    firstRun: true,
    view: { ...held, zoom: 9 },
    controls: { held, locationAnswer: 'denied' },
  });
  await app.button('Continue').click();
  await app.button('I accept').click();
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveText([/Aviation database/]);
  await app.button('Close').click();

  const banner = app.page.getByRole('alert').filter({ hasText: 'No ownship position' });
  await expect(banner).toBeVisible();
  await app.restingView();
  expect(await ownshipPixels(app)).toBe(0);

  await banner.getByRole('button', { name: 'Settings' }).click();
  await expect(banner).toBeHidden();
  await expect.poll(() => ownshipPixels(app)).toBeGreaterThan(100);
});

test('the first run asks for storage and the notice, then fetches everything for the area', async ({
  app,
}) => {
  await app.launch({ firstRun: true, controls: { held, storageWritable: false } });
  await app.button('Continue').click();
  await expect(app.text('Not for primary navigation')).toBeVisible();
  await app.button('I accept').click();
  await expect(app.text(/^No downloads/)).toBeVisible();
  await app.button('Settings').click();
  await expect(app.text(/^No downloads/)).toBeHidden();

  const pick = (name: RegExp) => app.page.getByRole('checkbox', { name });
  await expect(pick(/Aviation database/)).toBeChecked();
  await expect(pick(/Sectional.*The chart under you/)).toBeChecked();
  await pick(/IFR High/).click();
  await app.button(/^Download and fly/).click();

  await expect(app.button('Menu')).toBeVisible();
  await expect(app.text(/downloads? to go/)).toBeHidden();
  const kinds = await installedKinds(app);
  expect(kinds.slice(0, 2)).toEqual(['database', 'sectional']);
  expect(kinds).toEqual(expect.arrayContaining(['ifrLow', 'tac']));
  expect(kinds).not.toContain('ifrHigh');
});

test('a double tap does what one tap does, whatever comes under the finger', async ({ app }) => {
  await app.launch({ firstRun: true, controls: { held } });
  await app.button('Continue').dblclick({ delay: 60 });
  await app.frames(10);
  await expect(app.text('Not for primary navigation')).toBeVisible();
  await app.button('I accept').dblclick({ delay: 60 });
  await app.frames(10);
  await expect(app.button(/^Download and fly/)).toBeVisible();
  await app.button('Close').click();

  await test.step('a card that closes leaves the dock and the chart untouched', async () => {
    const map = await app.surface('Moving map');
    const taps = await map.evaluateHandle(({ touchHandlers }) => {
      const heard = [];
      touchHandlers.add({ order: Infinity, current: { onTap: () => !heard.push('tap') } });
      return heard;
    });
    await app.longPress({ x: 150, y: 250 });
    // The chart times its taps by the wall clock, which stands still so that load cannot part them.
    const realNow = await app.page.evaluateHandle(() => {
      const [{ now }, at] = [Date, Date.now()];
      Date.now = () => at;
      return now;
    });
    await app
      .button(/^Close/)
      .last()
      .dblclick({ position: { x: 6, y: 20 } });
    await realNow.evaluate((now) => void (Date.now = now));
    await app.longPress({ x: 150, y: 250 });
    await app.button('Set as Active').dblclick({ delay: 60 });
    await expect(app.text(/^Active point/)).toBeVisible();
    expect(await taps.jsonValue()).toEqual([]);
  });

  await app.button('Menu').dblclick({ delay: 60 });
  await app.frames(10);
  await app.page.getByRole('dialog').getByRole('button', { name: 'Downloads' }).click();

  await test.step('both taps on a stepper count', async () => {
    await app.button('Day after').dblclick();
    await app.button('Day before').click();
    await expect(app.text(/^Tomorrow/)).toBeVisible();
  });
});
