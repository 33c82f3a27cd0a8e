import { DAY_MS } from '@/constants/units';
import { planeToScreen } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import { UPCOMING_TFR_CENTRE } from '../../dev/fakes/weather/tfrs';
import { travel } from '../support/sphere';
import { expect, fixAt, SIZES, test } from './cockpit';

const HERE = { lat: 47.66, lon: -122.45 };
const BFI = {
  lat: 47.53,
  lon: -122.302,
  label: 'BFI',
  waypoint: { kind: 'airport', ident: 'BFI' },
};
// Under the Class B, so that no alert is up.
const flying = (groundSpeedKt) =>
  fixAt(HERE.lat, HERE.lon, { trackDeg: 140, groundSpeedKt, altitudeFt: 1500 });

const bothWays = (...sizes) =>
  sizes.flatMap(([short, long]) => [
    { width: long, height: short },
    { width: short, height: long },
  ]);
const DEVICES = {
  phone: bothWays([320, 568], [360, 800], [375, 667], [390, 844]),
  tablet: bothWays([768, 1024]),
};

/** Whatever is painted over the chart or can be tapped, as the browser has laid it out. */
const controlBoxes = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('#root *')].flatMap((element) => {
      const isPainted = getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (!isPainted && !element.matches('[role=button], [role=switch]')) return [];
      // What scrolls in a card is cut off by it, and the card is counted.
      if (element.matches('[role=region] [tabindex="0"]:not([role]) *')) return [];
      const { left, top, right, bottom } = element.getBoundingClientRect();
      const row = element.closest('[aria-label=Status]')?.getBoundingClientRect();
      const isBackdrop = right - left === innerWidth && bottom - top === innerHeight;
      return isBackdrop || right === left || top >= row?.bottom ? [] : { left, top, right, bottom };
    }),
  );

const touches =
  ({ x, y }, reach) =>
  (box) =>
    x + reach > box.left && x - reach < box.right && y + reach > box.top && y - reach < box.bottom;

/** Waits until the map is at rest with a clear square, as large as the airplane, round each place. */
async function expectInSight(app, places) {
  const screen = app.page.viewportSize();
  const surface = await app.surface('Moving map');
  await expect(async () => {
    const { view, atRest } = await surface.evaluate(({ shared, viewStore }) => ({
      view: shared.motion.get().view,
      atRest: viewStore.getState().atRest,
    }));
    const boxes = await controlBoxes(app.page);
    const hidden = places
      .map((place) => planeToScreen(view, mercator.toPlane(place)))
      .filter(
        (at) =>
          Math.min(at.x, at.y, view.width - at.x, view.height - at.y) < 10 ||
          boxes.some(touches(at, 19)),
      );
    const offScreen = boxes.filter(
      ({ right, bottom }) => right > screen.width || bottom > screen.height,
    );
    expect(
      { ...view, atRest, hidden, offScreen },
      `${screen.width}x${screen.height}`,
    ).toMatchObject({ ...screen, atRest: true, hidden: [], offScreen: [] });
  }).toPass({ timeout: 20_000, intervals: [100] });
}

test('in flight the controls cover at most 20% of a phone, and 25% on its side', async ({
  app,
  page,
}) => {
  await app.launch({
    install: ['database', 'sectional', 'terrain'],
    controls: { held: flying(118) },
    settings: { orientation: 'trackUp' },
  });
  await page.evaluate((point) => {
    isogon.services.activePoint.set(point);
    isogon.services.toasts.dismiss();
  }, BFI);
  await expect(app.text(/\d AGL/)).toBeVisible();
  await expect(app.button(/^Compass/)).toBeVisible();
  await expect(app.button(/^TFRs (just now|.* ago)/)).toBeVisible();
  for (const [size, most] of [
    ['sideways', 0.25],
    ['upright', 0.2],
  ]) {
    const { width, height } = SIZES[size];
    await page.setViewportSize({ width, height });
    await expectInSight(app, [HERE]);
    const boxes = await controlBoxes(page);
    let covered = 0;
    for (let y = 0.5; y < height; y++) {
      for (let x = 0.5; x < width; x++) covered += boxes.some(touches({ x, y }, 0));
    }
    expect(covered / (width * height)).toBeGreaterThan(0.1);
    expect(covered / (width * height)).toBeLessThanOrEqual(most);
  }

  await test.step('Night and the dimmer are each two taps away, and Day is never dimmed', async () => {
    const brightest = async () => {
      const { where } = await app.pixels();
      return [250, 120].find((level) => where((rgb) => Math.max(...rgb) > level).length > 0);
    };
    await app.button('Layers').click();
    await page.getByRole('radio', { name: '50%' }).click();
    await expect(page.getByRole('radio', { name: 'Night' })).toBeChecked();
    await expect.poll(brightest).toBe(120);
    await page.getByRole('radio', { name: 'Day' }).click();
    await expect.poll(brightest).toBe(250);
    await page.keyboard.press('Escape');
  });

  await test.step('under an alert the chips keep to one row, with the stale badge in sight', async () => {
    await page.setViewportSize(SIZES.small);
    await app.skipTime(60 * DAY_MS, { online: false, locationPermission: 'denied' });
    await expect(page.getByRole('alert')).toContainText('No ownship position: allow precise');
    await expect(app.button(/^Chart expired/)).toBeInViewport({ ratio: 0.99 });
    expect((await page.getByRole('group', { name: 'Status' }).boundingBox()).height).toBe(44);
    await expect(app.button(/^Database expired/)).not.toBeInViewport({ ratio: 0.1 });
    await app.button('All status chips').click();
    await expect(app.button(/^Database expired/)).toBeInViewport({ ratio: 0.99 });
  });

  await test.step('on a tablet a page from the map replaces the last, and Nearest names the refusal', async () => {
    await page.setViewportSize(SIZES.tablet);
    await app.openFromMenu('Help');
    await page.getByRole('navigation').getByRole('button', { name: 'Nearest' }).click();
    await expect(app.text('Location is not allowed')).toBeVisible();
    await app.button('Close').click();
    await expect(app.button('Close')).toBeHidden();
  });
});

for (const [device, screens] of Object.entries(DEVICES)) {
  test(`no control or card hides the airplane, a pin, a TFR or a destination on any ${device}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize(screens.at(-1));
    await app.launch({
      unpainted: true,
      install: ['database', 'plates'],
      controls: { held: flying(4) },
      settings: { orientation: 'trackUp', showRangeRings: false },
    });
    const onEveryScreen = (title, places, check = async () => {}) =>
      test.step(title, async () => {
        for (const screen of screens) {
          await page.setViewportSize(screen);
          await check();
          await expectInSight(app, places);
        }
      });
    const withButton = (name) => async () => {
      await expect(app.button(name)).toBeInViewport({ ratio: 0.99 });
      await expect(app.button('Nearest')).toBeVisible();
    };
    const openCard = (card) => page.evaluate((which) => isogon.services.map.openCard(which), card);
    const toast = () => page.evaluate((point) => isogon.services.activePoint.set(point), BFI);

    await onEveryScreen('the missing-chart card and a toast', [HERE], toast);
    await app.button('Put this notice away').click();
    await expect(app.button('Sectional missing')).toBeVisible();
    await app.toggle('Draw').click();
    await onEveryScreen('the drawing tools and a toast', [HERE], toast);
    await app.toggle('Draw').click();
    await page.evaluate(() => isogon.services.toasts.dismiss());

    await app.longPress({ x: 260, y: screens.at(-1).height - 84 });
    const pin = await page.evaluate(() => {
      const [point] = isogon.services.press.onMap.store.getState().points;
      return point.waypoint ?? point.exact;
    });
    await onEveryScreen(
      'a pin pressed where its card opens',
      [HERE, pin],
      withButton('Set as Active'),
    );

    await app.button('Show more').click();
    await page.setViewportSize(screens[1]);
    await expect(page.getByRole('group', { name: 'Airspace' })).toBeInViewport();
    await expectInSight(app, [HERE]);

    await openCard({ kind: 'station', id: 'BFI' });
    await onEveryScreen('a station’s card', [HERE], withButton('All weather'));
    await openCard({ kind: 'traffic', id: 'lost' });
    await onEveryScreen('a traffic card', [HERE], withButton('Close'));

    await app.button('Close').click();
    await app.button('Plates').click();
    await app.button(/^ILS OR LOC RWY 14R/).click();
    await app.toggle('Show on map').click();
    await app.toggle('Center').click();
    await onEveryScreen('a plate’s card', [HERE], withButton('Remove from the map'));

    await app.button(/^TFRs /).click();
    await app.button(/Everett/).click();
    const rim = [0, 90, 180, 270].map((bearing) => travel(UPCOMING_TFR_CENTRE, bearing, 3));
    await onEveryScreen('a TFR opened from its list', rim, withButton('TFR list'));

    await test.step('a direct-to from Nearest comes back from another city', async () => {
      await page.evaluate(() => isogon.services.map.focusOn({ place: { lat: 43.6, lon: -116.2 } }));
      await app.button('Nearest').click();
      await page.getByRole('list').getByRole('button', { name: /BFI/ }).first().click();
      await app.button('Set as Active').click();
      await expect(app.toggle('Center')).toBeChecked();
      await expectInSight(app, [HERE, BFI]);
    });
    await onEveryScreen('a destination', [HERE, BFI], () =>
      page.evaluate((place) => isogon.services.map.focusOn({ place, withAirplane: true }), BFI),
    );
  });
}
