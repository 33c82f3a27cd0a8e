import type { LatLon } from '@/models/geo';
import { ACTIVE_TFR_CENTRE, UPCOMING_TFR_CENTRE } from '../../dev/fakes/weather/tfrs';
import { SAMPLE_STADIUMS } from '../../dev/samples/database/stadiums';
import { publishSampleDatabase } from '../../dev/samples/database/maker';
import { readSquawkAirports } from '../../dev/samples/database/squawkTables';
import { feedBackend } from '../support/feedBackend';
import { realFeeds } from '../support/feedMirror';
import { hasRealData } from '../support/realData';
import { expectAccessible } from './access';
import { type Cockpit, expect, fixAt, test } from './cockpit';

const SEATAC = { lat: 47.4499, lon: -122.3118 };
const BOEING_FIELD = { lat: 47.53, lon: -122.302 };
const HARVEY_FIELD = { lat: 47.9049, lon: -122.1027 };
const [GREEN, RED] = ['rgb(24, 122, 51)', 'rgb(197, 34, 31)'];
const HOUR_MS = 3_600_000;

const region = (app: Cockpit, name: string) => app.page.getByRole('region', { name, exact: true });
const tab = (app: Cockpit, name: string) => app.page.getByRole('tab', { name }).click();

async function tap(app: Cockpit, place: LatLon) {
  const { x, y } = await app.screenPointOf(place);
  await app.page.mouse.click(x, y);
}

test('acceptance 9: a METAR shows with its category and age, and again from the cache offline', async ({
  app,
}) => {
  await app.launch({ install: ['database'], controls: { held: fixAt(SEATAC.lat, SEATAC.lon) } });
  const card = region(app, 'Weather at SEA');
  async function expectReport() {
    await app.openFromMenu('Weather');
    await expect(card).toContainText(/METAR KSEA \d{6}Z 19011G18KT 10SM FEW025 BKN055/);
    await expect(card).toContainText(/Observed (1 h )?\d+ min ago\s·\sInternet/);
    await expect(card.getByRole('img', { name: 'VFR', exact: true })).toHaveCSS(
      'background-color',
      GREEN,
    );
  }
  await expectReport();
  await expect(card).toContainText('190° 11G18 kt');
  await expect(card.getByRole('img', { name: /^Forecast: VFR .* at times IFR/ })).toBeVisible();
  await expectAccessible(app);

  await app.set({ online: false });
  await app.restart();
  await expectReport();
  await expect(app.text('Offline. Showing what was last received.')).toBeVisible();
  await tab(app, 'Winds');
  await expect(app.text(/GFS model forecast/)).toBeVisible();
  await tab(app, 'PIREPs');
  await expect(app.text(/^Icing MOD-SEV RIME/)).toBeVisible();

  await test.step('a day later it is stale and muted, and one never received is absent', async () => {
    await app.skipTime(24 * HOUR_MS);
    await tab(app, 'Airports');
    await expect(card.getByRole('img', { name: 'VFR, stale' })).not.toHaveCSS(
      'background-color',
      GREEN,
    );
    await expect(card).toContainText(/StaleObserved 2[45] h/);
    await app.button('Close').click();
    await app.page.evaluate(() => isogon.services.map.openCard({ kind: 'station', id: 'BOS' }));
    await expect(region(app, 'Airport weather')).toContainText('No report');
    await expect(region(app, 'Airport weather')).not.toContainText(/ago|1970|VFR/);
  });
});

test('acceptance 9: the same through the real backend, on a mirror of the real files', async ({
  app,
}) => {
  test.skip(!hasRealData, 'needs REAL_DATA_DIR');
  const at = '2027-01-02T20:00:00Z';
  const backend = await feedBackend(realFeeds(), { at, settings: { NMS_CLIENT_ID: '' } });
  try {
    await publishSampleDatabase(
      backend.cache.path,
      Date.parse(at),
      readSquawkAirports().filter(({ state }) => state === 'WA'),
    );
    await backend.settled();
    await app.launch({
      api: await backend.listen(),
      at,
      install: ['database'],
      controls: { held: fixAt(SEATAC.lat, SEATAC.lon) },
    });
    const card = region(app, 'Weather at SEA');
    async function expectReport() {
      await app.openFromMenu('Weather');
      await expect(card).toContainText('METAR KSEA 021853Z 15004KT 9SM OVC007 04/03 A2972');
      await expect(card).toContainText(/Observed 1 h \d\d min ago/);
      await expect(card.getByRole('img', { name: 'IFR', exact: true })).toHaveCSS(
        'background-color',
        RED,
      );
    }
    await expectReport();
    await tab(app, 'TFRs');
    await expect(app.text('Not drawn · 15')).toBeVisible();
    await expect(app.button('In other states, 7')).toBeVisible();
    await expect(app.text(/MEXICO/)).toBeHidden();
    await app.button('Nationwide, 8').click();
    await expect(app.text('Stadiums and sporting events')).toBeVisible();
    await tab(app, 'Airports');
    await card.getByRole('button').first().click();
    await tab(app, 'NOTAMs');
    await expect(app.text('NOTAMs are unavailable from the server.')).toBeVisible();
    await expect(app.text('NOTAMs unknown')).toBeVisible();

    await app.set({ online: false });
    await app.restart();
    await expectReport();
  } finally {
    await backend.close();
  }
});

test('the METAR of an airport in view is 1 tap from the map, with default settings', async ({
  app,
}) => {
  await app.launch({
    install: ['database'],
    controls: { held: fixAt(47.6, -122.5) },
    view: { lat: 47.66, lon: -122.2, zoom: 8.5 },
  });
  await app.page.waitForFunction(() => isogon.services.weather.reportStore.getState().size > 0);
  const card = region(app, 'Airport weather');
  await tap(app, BOEING_FIELD);
  await expect(card.getByText(/^METAR KBFI \d{6}Z 16009KT/)).toBeInViewport();

  await test.step('a field with no station names the one that it borrows', async () => {
    await tap(app, HARVEY_FIELD);
    await expect(card).toContainText(/From KPAE .*, 7\.2 nm W/);
    await app.button('All weather').click();
    await expect(app.text(/^\d+ kt head$/).first()).toBeVisible();
  });

  await test.step('NOTAMs list closures first, then procedures', async () => {
    await app.button('Close').last().click();
    await tap(app, BOEING_FIELD);
    await expect(card).toContainText('METAR KBFI');
    await app.button('NOTAMs').click();
    await expect(app.page.getByRole('heading', { name: /·/ })).toContainText([
      'Closures · 3',
      'Procedures · 2',
    ]);
    await expectAccessible(app);
  });
});

test('advisories, PIREPs and a stadium answer a tap, and an old list is not shown as clear', async ({
  app,
}) => {
  const [STORM, STADIUM] = [{ lat: 47.7, lon: -123.45 }, SAMPLE_STADIUMS[0]];
  await app.launch({
    install: ['database'],
    controls: { held: fixAt(47.45, -122.5) },
    view: { lat: 47.5, lon: -122.8, zoom: 6.8 },
  });
  await app.page.waitForFunction(() => isogon.services.weather.reportStore.getState().size > 0);
  await tap(app, { ...STADIUM, lat: STADIUM.lat - 3 / 60 });
  await expect(region(app, 'Stadium')).toContainText(/TFR during events.*Surface to 3,000 ft AGL/);
  await tap(app, STORM);
  const card = region(app, 'Advisory');
  await expect(card).toContainText(
    /Thunderstorms.*Tops to FL280Valid .*55Z.*Convective SIGMET 12W/,
  );
  await app.button('Show more').click();
  await expect(card).toContainText('LINE TS 20 NM WIDE');

  await app.button('Advisory list').click();
  await expect(app.text(/^4 advisories as of/)).toBeVisible();
  await expectAccessible(app);
  await tab(app, 'PIREPs');
  await expect(app.button(/^23,000 ft/)).toBeVisible();
  await app.page.getByRole('radio', { name: 'To 10,000' }).click();
  await expect(app.button(/^23,000 ft/)).toBeHidden();
  await app.button(/Wind shear/).click();
  await expect(region(app, 'Pilot report')).toContainText(/Urgent.*Wind shear \+\/-15KT/);

  await app.skipTime(3 * HOUR_MS, { online: false });
  await app.button('PIREP list').click();
  await tab(app, 'Advisories');
  await expect(app.text(/^SIGMETs, center advisories, G-AIRMETs: stale/)).toBeVisible();
  await expect(app.button(/^Thunderstorms/)).toBeHidden();
});

test('TFRs are drawn by their state, tell their limits on a tap, and are unknown beyond what was fetched', async ({
  app,
}) => {
  await app.launch({
    install: ['sectional'],
    controls: { held: fixAt(47.6, -122.5) },
    view: { lat: 47.78, lon: -122.45, zoom: 8.5 },
    settings: { showRangeRings: false },
  });
  await expect(app.button(/^TFRs (just now|\d+ min ago)$/)).toBeVisible();
  const [active, upcoming] = [
    await app.screenPointOf(ACTIVE_TFR_CENTRE),
    await app.screenPointOf(UPCOMING_TFR_CENTRE),
  ];
  const threeNmPt =
    active.y -
    (await app.screenPointOf({ ...ACTIVE_TFR_CENTRE, lat: ACTIVE_TFR_CENTRE.lat + 3 / 60 })).y;
  const { at } = await app.pixels();
  /** How much of the 3 nm circle round a point has a colour. */
  const share = ({ x, y }, [red, green, blue]: number[]) =>
    Array.from({ length: 100 }, (_, step) =>
      at(x + threeNmPt * Math.sin(step), y + threeNmPt * Math.cos(step)),
    ).filter((pixel) => Math.hypot(pixel[0] - red, pixel[1] - green, pixel[2] - blue) < 40).length /
    100;
  expect(share(active, [255, 59, 48])).toBeGreaterThan(0.9);
  const dashed = share(upcoming, [255, 159, 10]);
  expect(dashed).toBeGreaterThan(0.4);
  expect(dashed).toBeLessThan(0.8);

  await tap(app, ACTIVE_TFR_CENTRE);
  await expect(region(app, 'TFR')).toContainText(/Active.*Surface to 4,500 ft MSLActive until/);
  await app.button('Show more').click();
  await expect(region(app, 'TFR')).toContainText('FIRE FIGHTING');
  await app.button('Close').click();

  await app.button(/^TFRs /).click();
  await expect(app.text(/^2 TFRs here as of/)).toBeVisible();
  await app.button(/Everett/).click();
  await expect(region(app, 'TFR')).toContainText(/Upcoming.*Surface to 17,999 ft MSL/);
  await expect
    .poll(async () => Math.round((await app.screenPointOf(UPCOMING_TFR_CENTRE)).x))
    .toBe(195);

  await test.step('the chip gives the cache’s age, or says unknown', async () => {
    await app.skipTime(3 * HOUR_MS, { online: false });
    await expect(app.button(/^TFRs stale, 3 h/)).toBeVisible();
    await app.page.evaluate(() =>
      isogon.services.map.focusOn({ place: { lat: 43.6, lon: -116.2 } }),
    );
    await expect(app.button('TFRs unknown')).toBeVisible();
    expect((await app.button('TFRs unknown').boundingBox()).width).toBeLessThan(160);
  });
});
