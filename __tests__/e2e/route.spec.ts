import { readFileSync } from 'node:fs';
import { destination, initialBearing } from '@/utils/geodesy';
import { expect, test } from './cockpit';

const BFI = { lat: 47.53, lon: -122.302 };
const SEA = { lat: 47.43537, lon: -122.30961 };
const CARRO = { lat: 47.2938, lon: -122.8577 };
const OLM = { lat: 46.97163, lon: -122.90183 };
const TIW = { lat: 47.268, lon: -122.578 };

const parkedAt = (place) => ({
  held: {
    ...place,
    altitudeFt: 20,
    altitudeDatum: 'msl',
    groundSpeedKt: 0,
    trackDeg: null,
    accuracyM: 5,
  },
});
/** A mile into the leg. */
function flyingOn(from, to) {
  const trackDeg = initialBearing(from, to);
  const { held } = parkedAt(destination(from, trackDeg, 1));
  return { held: { ...held, altitudeFt: 6000, groundSpeedKt: 120, trackDeg } };
}

const rollingAt = (place, groundSpeedKt) => ({
  held: { ...parkedAt(place).held, groundSpeedKt, trackDeg: 180 },
});

async function shared(app, button) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button(button).click(),
  ]);
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

test('a typed route is flown in two taps, through a restart and a diversion, and is found in Flights', async ({
  app,
}) => {
  const { page } = app;
  const active = page.getByRole('group', { name: 'Active point' });
  await app.launch({ install: ['database'], controls: parkedAt(BFI) });

  await app.button('Search').click();
  await page.getByRole('searchbox').fill('kbfi sea v27 olm kolm');
  await expect(app.text('OLM: Not on V27')).toBeVisible();
  await expect(app.button('Fly this route')).toBeDisabled();
  await page.getByRole('searchbox').fill('kbfi..sea v27 v165 olm dct kolm');
  await expect(app.text('Left for V165 at CARRO')).toBeVisible();
  await app.button('Fly this route').dblclick();
  await expect(active).toContainText('SEA');

  await app.set(rollingAt(BFI, 60));
  await page.waitForFunction(() => isogon.services.motion.store.getState().phase === 'airborne');
  await app.set(flyingOn(SEA, CARRO));
  await expect(active).toContainText('CARRO');
  // The recorder wants half a minute of flight, and saves every few seconds.
  await app.skipTime(300_000);
  const savedBytes = () =>
    page.evaluate(async () => {
      const { files, flights } = isogon.services;
      return (
        (await files.sizeOf(`flight-${flights.recording.getState().current?.flight.id}.track`)) ?? 0
      );
    });
  await expect.poll(savedBytes, { timeout: 30_000 }).toBeGreaterThan(32);
  await app.restart();
  await expect(active).toContainText('CARRO');
  await expect(active.getByRole('img', { name: 'On course' })).toBeVisible();

  await app.button('Search').click();
  await page.getByRole('searchbox').fill('KTIW');
  await app.button(/^TIW · /).click();
  await expect(active).toContainText('TIW');
  await app.button('Resume route').click();
  await app.set(flyingOn(CARRO, OLM));
  await expect(active).toContainText('OLM');

  await app.button('Open route').click();
  await app.set(flyingOn(OLM, destination(OLM, 190, 5)));
  await expect(page.getByRole('radio').last()).toBeChecked();

  await app.set(rollingAt(OLM, 10));
  await app.button('Close').click();
  await app.openFromMenu('Flights');
  await expect(app.button(/^BFI to OLM/)).toContainText('Recording', { timeout: 40_000 });
  await app.set({ ...parkedAt(OLM), gpsSignal: false });
  await app.skipTime(900_000);
  await app.restart();
  await app.openFromMenu('Flights');
  await app.button(/^BFI to OLM/).click();
  await expect(page.getByRole('img', { name: 'Altitude against time' })).toBeVisible();
  expect(String((await shared(app, 'Share GPX')).buffer)).toContain(
    '<trkpt lat="47.530000" lon="-122.302000">',
  );
  await app.button('Delete flight').click();
  await app.button('Delete').dblclick();
  await expect(app.text('No flights yet')).toBeVisible();
});

test('a route has a nav log, and goes out as a file that opens again', async ({ app }) => {
  const { page } = app;
  const totals = page.getByRole('group', { name: 'Totals' });
  async function open(file) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      app.button(/^Open a file/).click(),
    ]);
    await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
  }
  await app.launch({ install: ['database', 'terrain'], controls: parkedAt(BFI) });
  await app.button('Search').click();
  await page.getByRole('searchbox').fill('KBFI SEA V27 CARRO KOLM');
  await app.button('Fly this route').click();
  await app.button('Open route').click();
  await app.button(/^Nav log/).click();
  await expect(totals).toContainText('No cruise speed is set');
  await page.evaluate(() => isogon.services.aircraft.change({ cruiseKt: 110, fuelGalPerHour: 9 }));
  await expect(totals).toContainText('still air');
  await page.getByLabel('Altitude (ft MSL)').fill('4,500');
  await expect(totals).not.toContainText('still air');
  await expect(page.getByRole('group', { name: 'Leg to CARRO' })).toContainText(
    /V27.*°Heading\d+ kt.* gal.*MEA \d.*Ground \d/,
  );
  await expect(page.getByRole('group', { name: 'Profile' })).toContainText('Planned, 4,500 ft');
  await app.button('Close').click();

  const file = await shared(app, 'Share as Garmin .fpl');
  await app.button('Reverse').click();
  await open({ ...file, buffer: file.buffer.subarray(0, 900) });
  await expect(app.text('Nothing was changed. The file is damaged or cut short')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Summary' })).toContainText('OLM to BFI');
  await open(file);
  await expect(app.text('Route: BFI to OLM')).toBeVisible();
});

test('a measurement becomes a route, which is bent, arranged, saved and undone', async ({
  app,
}) => {
  const { page } = app;
  const summary = page.getByRole('group', { name: 'Summary' });
  await app.launch({
    install: ['database'],
    controls: parkedAt(BFI),
    view: { lat: 47.2, lon: -122.6, zoom: 7.3 },
  });
  await app.longPress(await app.screenPointOf(BFI));
  await app.longPress(await app.screenPointOf(OLM));
  await expect(app.text('BFI – OLM')).toBeVisible();
  await app.button('Fly this').click();
  await expect(app.text('Route: BFI to OLM')).toBeVisible();

  const onLeg = await app.screenPointOf(destination(OLM, initialBearing(OLM, BFI), 10));
  await page.mouse.move(onLeg.x, onLeg.y);
  await page.mouse.down();
  await expect(app.button('Add to route')).toBeVisible();
  await page.mouse.move(onLeg.x + 60, onLeg.y, { steps: 4 });
  const onto = await app.screenPointOf(TIW);
  await page.mouse.move(onto.x, onto.y, { steps: 4 });
  await page.mouse.up();
  await expect(app.text('Added TIW after BFI')).toBeVisible();

  await app.button('Open route').click();
  await app.button('Save').click();
  await app.button('Arrange').click();
  await app.button('Move TIW down').click();
  await app.button('Reverse').click();
  await expect(summary).toContainText('KTIW KOLM KBFI');
  await app.button('Undo the last change').click();
  await expect(summary).toContainText('KBFI KOLM KTIW');
  await app.button('Clear').click();
  await app.button(/^BFI to OLM/).click();
  await expect(page.getByRole('group', { name: 'Active point' })).toContainText('TIW');
});
