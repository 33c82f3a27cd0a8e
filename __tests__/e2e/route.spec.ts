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

test('a typed route is flown in two taps, to its end, through a restart and a diversion', async ({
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

  await app.set(flyingOn(SEA, CARRO));
  await expect(active).toContainText('CARRO');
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
