import { aeronauticalInk } from '@/constants/aeronauticalInks';
import { mercator, scaleAtZoom } from '@/utils/mercator';
import { expect, fixAt, test, type Cockpit } from './cockpit';

const SEA = { lat: 47.45, lon: -122.31 };

async function pixelsIn(app: Cockpit, ink: keyof typeof aeronauticalInk.day) {
  const wanted = Buffer.from(aeronauticalInk.day[ink].slice(1), 'hex');
  const { where } = await app.pixels();
  return where((rgb) => rgb.every((level, index) => Math.abs(level - wanted[index]) < 6)).length;
}

test('the Aeronautical layer stands in for a chart, gives way to it, and names its airports from afar', async ({
  app,
  page,
}) => {
  await app.launch({
    install: ['database'],
    controls: { held: { ...fixAt(46, -120), groundSpeedKt: 0 } },
    view: { ...SEA, zoom: 9.25 },
  });
  const expectInk = (ink) => expect.poll(() => pixelsIn(app, ink), { timeout: 30_000 });
  await expectInk('blueEdge').toBeGreaterThan(100);

  await page.evaluate(() => isogon.install(['sectional']));
  await expectInk('blueEdge').toBeLessThan(5);
  const surface = await app.surface('Moving map');
  const afar = { ...mercator.toPlane(SEA), scale: scaleAtZoom(7), bearingDeg: 0 };
  await surface.evaluate(({ jumpTo }, camera) => jumpTo(camera), afar);
  await expectInk('magenta').toBeGreaterThan(150);

  await app.button('Layers').click();
  await page.getByRole('radio', { name: 'Aeronautical' }).click();
  await surface.evaluate(({ zoomTo }, scale) => zoomTo(scale), scaleAtZoom(9.25));
  await expectInk('blueEdge').toBeGreaterThan(100);
  await expect(app.text(/missing|failed|not installed/i)).toHaveCount(0);
});
