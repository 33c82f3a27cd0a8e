import { writeFileSync } from 'node:fs';
import { editionInEffect } from '@/utils/cycles';
import { readManifest } from '../../backend/formats/manifestFile';
import { publishPackage } from '../../backend/pipeline/publish';
import { publishSampleDatabase } from '../../dev/samples/database/maker';
import { readSquawkAirports } from '../../dev/samples/database/squawkTables';
import { scratchFolder, startBackend } from '../support/commands';
import { publishPlainChart } from '../support/plainCharts';
import { expectAccessible } from './access';
import { expect, fixAt, test, type Cockpit, type Launch } from './cockpit';

// Both the database and the charts turn over at 0901Z on 18 February 2027.
const BEFORE = '2027-02-10T18:00:00Z';
const AFTER = '2027-02-20T18:00:00Z';
const INKS = { [BEFORE]: [200, 220, 160], [AFTER]: [240, 220, 160] };

let folder: ReturnType<typeof scratchFolder>;
let backend: Awaited<ReturnType<typeof startBackend>>;

test.describe.configure({ mode: 'default' });
test.use({ timezoneId: 'Pacific/Honolulu' });

test.beforeAll(async () => {
  folder = scratchFolder();
  const strip = (south: number, north: number) => ({ west: -125, east: -117, south, north });
  const sheets = { Seattle: strip(44.5, 49), 'Klamath Falls': strip(40, 44.5) };
  const airports = readSquawkAirports().filter(({ state }) => state === 'WA');
  for (const [at, ink] of Object.entries(INKS)) {
    await publishSampleDatabase(folder.path, Date.parse(at), airports);
    for (const [region, bounds] of Object.entries(sheets)) {
      await publishPlainChart(folder.path, { region, bounds, at, color: `rgb(${ink})` });
    }
  }
  await publishPackage(folder.path, 'plates', async (path) => {
    writeFileSync(path, Buffer.alloc(30e6));
    const dates = editionInEffect('plates', Date.parse(AFTER));
    return { kind: 'plates', region: 'California', format: 1, bounds: strip(32, 40), ...dates };
  });
  backend = await startBackend({ PACKAGES_DIR: folder.path });
});

test.afterAll(async () => {
  await backend.stop();
  folder.remove();
});

/** At SEA, with the database and only the Seattle sheet unless `install` says less. */
async function launch(app: Cockpit, options: Launch = {}) {
  await app.launch({
    api: backend.url,
    at: BEFORE,
    install: ['database', 'sectional'],
    view: { lat: 47.45, lon: -122.31, zoom: 7 },
    ...options,
    controls: { held: fixAt(47.45, -122.31), ...options.controls },
  });
  await app.page.evaluate(() => isogon.services.packages.remove('sectional/klamath falls'));
}

const card = (app: Cockpit, name: string | RegExp) => app.page.getByRole('group', { name });
const expectChartOf = (app: Cockpit, edition: keyof typeof INKS) =>
  expect.poll(async () => (await app.pixels()).at(60, 560)).toEqual(INKS[edition]);

test('acceptance 3: an expired chart shows the red stale badge, which leads to Update all', async ({
  app,
}) => {
  await launch(app, { at: '2027-02-18T08:50:00Z' });
  const badge = app.button('Chart expired 18 Feb 2027');
  await expectChartOf(app, BEFORE);
  await expect(badge).toBeHidden();

  await app.setTime('2027-02-18T09:02:00Z');
  await expect(badge.locator('div').first()).toHaveCSS('background-color', 'rgb(197, 34, 31)');
  await expectChartOf(app, BEFORE);

  await badge.click();
  await expect(app.text(/^Outdated charts can misplace the aircraft/)).toBeVisible();
  await app.button(/^Update all/).click();
  await expect(card(app, 'Seattle Sectional')).toContainText('Valid until 15 Apr 2027');
  await app.button('Close').click();
  await expectChartOf(app, AFTER);
  await expect(badge).toBeHidden();
});

test('acceptance 4: with an old database, Update on a chart asks for the database first', async ({
  app,
}) => {
  await launch(app);
  await app.setTime(AFTER);
  const fetched: string[] = [];
  app.page.on('request', (request) =>
    fetched.push(...(request.url().match(/\w+(?=-.*-2702-)/) ?? [])),
  );

  await app.openFromMenu('Downloads');
  await app.button('Update Seattle Sectional').click();
  await expect(app.page.getByRole('dialog')).toContainText('Update the database first');
  expect(fetched).toEqual([]);

  await app.button('Update both').click();
  await expect(card(app, 'Seattle Sectional')).toContainText('Installed');
  expect(fetched).toEqual(['database', 'sectional']);
});

test('Update all is three taps from the map, and the next cycle takes over offline', async ({
  app,
}) => {
  await launch(app);
  await app.openFromMenu('Downloads');
  await expect(app.button(/^Update all/)).toBeInViewport({ ratio: 1 });
  await test.step('with no room it says so in sight, and Delete stays', async () => {
    await app.set({ freeBytes: 100 });
    await app.button(/^Update all/).click();
    await expect(card(app, 'Download queue').getByText(/^Not enough storage/)).toBeInViewport({
      ratio: 1,
    });
    await expect(card(app, 'Seattle Sectional')).toContainText('Waiting for the database');
    await expect(app.button('Delete Seattle Sectional')).toBeEnabled();
    await app.set({ freeBytes: 1e9 });
  });
  // The second tap falls on Pause all.
  await app.button('Retry all').dblclick({ delay: 20 });
  await expect(card(app, 'Seattle Sectional')).toContainText(
    'Cycle 2702 is downloaded, and takes over on 18 Feb 2027 at 0901Z',
  );
  await app.button('Close').click();

  await app.set({ online: false });
  await expectChartOf(app, BEFORE);
  await app.setTime('2027-02-18T09:01:00Z');
  await expectChartOf(app, AFTER);
  await expect(app.text(/expired/)).toBeHidden();
});

test('an expired chart that is no longer offered stays listed until deleted', async ({ app }) => {
  await launch(app, { install: ['sectional'] });
  const manifest = readManifest(folder.path);
  const packages = manifest.packages.filter(({ region }) => region !== 'Seattle');
  await app.page.route('**/manifest', (route) =>
    route.fulfill({ json: { ...manifest, packages } }),
  );
  await app.setTime(AFTER);
  await app.button(/^Chart expired/).click();
  await expect(card(app, 'Seattle Sectional')).toContainText(/Outdated.*No longer offered/);

  await app.button('Delete Seattle Sectional').click();
  await app.button('Delete').click();
  await expect(card(app, 'Seattle Sectional')).toBeHidden();
  await expect(app.text(/^0 kB used/)).toBeVisible();
});

test('a blank map names the missing package, with its size and a Download button', async ({
  app,
}) => {
  await launch(app, {
    install: [],
    view: { lat: 42, lon: -121, zoom: 7 },
    controls: { freeBytes: 100 },
  });
  await app.button(/^Download Klamath Falls Sectional · \d+ kB$/).click();
  await expect(app.text(/^Not enough storage/)).toBeVisible();

  await app.set({ freeBytes: 1e9, online: false });
  await app.button('Retry Klamath Falls Sectional').click();
  await expect(app.text('Waiting for internet')).toBeVisible();
  await app.set({ online: true });
  await expectChartOf(app, BEFORE);
  await expect(app.text('Klamath Falls Sectional')).toBeHidden();
});

test('"Ready to fly?" answers offline, and the coverage map fetches what the trip lacks', async ({
  app,
}) => {
  await launch(app);
  await app.set({ online: false });
  await app.openFromMenu('Downloads');
  const charts = card(app, /^Sectional charts/);
  await expect(charts).toContainText('Seattle, until 18 Feb 2027');
  await expect(card(app, /^TFRs/)).toContainText('TFRs unknown');
  await expect(app.text(/^Could not check for updates/)).toBeVisible();
  await expectAccessible(app);

  await app.page.evaluate(() =>
    isogon.services.activePoint.set({ lat: 42.16, lon: -121.73, label: 'KLMT', waypoint: null }),
  );
  await expect(charts).toContainText('Klamath Falls Sectional is not installed');

  await app.set({ online: true });
  await app.button('Choose on a map').click();
  const map = app.page.getByRole('img', { name: 'Coverage map' });
  await expect(card(app, 'Seattle Sectional')).toContainText('Installed');
  await app.frames(3);
  const { width, height } = (await map.boundingBox())!;
  await map.click({ position: { x: width / 2, y: height / 2 + 145 } });
  await expect(card(app, 'Klamath Falls Sectional')).toContainText('Not installed');
  await app.page.evaluate(() => isogon.services.toasts.dismiss());
  await app.button(/^Everything for this area/).click();
  await app.button('Close').click();
  await expect(charts).toContainText('Seattle, Klamath Falls, until 18 Feb 2027');

  // In Hawaii, 0901Z on the 18th is still the evening of the 17th.
  for (let day = 10; day < 17; day++) await app.button('Day after').click();
  await expect(charts).toContainText('expires 18 Feb 2027 0901Z');
  await app.button(/^Get Sectional charts/).click();
  await app.button('Update both').click();
  await expect(charts).toContainText('until 15 Apr 2027');
});

test('a large download asks before using mobile data, and goes on after a pause and a kill', async ({
  app,
}) => {
  await launch(app, { at: AFTER, install: [], controls: { metered: true } });
  const starts: number[] = [];
  await app.page.route(/\.plates$/, (route) => {
    // The second request is left hanging.
    if (starts.push(parseInt(route.request().headers().range.slice('bytes='.length))) !== 2)
      void route.continue();
  });
  await app.openFromMenu('Downloads');
  await app.page.getByRole('searchbox').fill('calif');
  const plates = card(app, 'California Plates');
  await app.button('Download California Plates').click();
  await app.button('Wait for Wi-Fi').click();
  await expect(plates).toContainText('Waiting for Wi-Fi');
  expect(starts).toEqual([]);

  await app.button('Resume California Plates').click();
  await app.button('Use mobile data').click();
  await expect.poll(() => starts).toHaveLength(2);
  await app.button('Pause California Plates').click();
  await app.restart();
  await app.openFromMenu('Downloads');
  await expect(plates).toContainText(/Paused.*55%/);

  await app.set({ metered: false });
  await app.button('Resume all').click();
  await expect(plates).toContainText('Installed');
  expect(starts).toEqual([0, 2 ** 24, 2 ** 24]);
});
