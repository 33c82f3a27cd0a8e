import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Geodesic } from 'geographiclib-geodesic';
import { planeToScreen, pointGap } from '@/utils/camera';
import { buildPackages, scratchFolder, startBackend } from '../support/commands';
import { hasRealData, realData } from '../support/realData';
import { expect, fixAt, SIZES, test } from './cockpit';
import { expectAirplaneAt, expectNoAirplane } from './sight';

const PAGE_HEIGHT_PT = 594;
const SUS = {
  ident: 'SUS',
  faaId: 'SUS',
  name: 'Spirit of St Louis',
  state: 'MO',
  lat: 38.6621,
  lon: -90.652,
};

test.skip(!hasRealData, 'needs REAL_DATA_DIR');
test.use({ timezoneId: 'Pacific/Honolulu' });

const runwayEndsIn = (file) =>
  JSON.parse(readFileSync(realData('raster/plates/2201', file), 'utf8')).runwayEnds.map(
    ({ pagePt: [x, y], ...end }) => ({ ...end, x, y: PAGE_HEIGHT_PT - y }),
  );
const geodesic = (from, to) => Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);
const noseDeg = (from, to) => (Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI;

async function installSus(app) {
  const [pdfs, out] = [scratchFolder(), scratchFolder()];
  for (const name of ['05400AD.PDF', '05400IL8R.PDF']) {
    copyFileSync(realData('raster/plates/2201', name), join(pdfs.path, name));
  }
  await buildPackages([
    'plates',
    ...['--metafile', realData('raster/plates/index/d-tpp_Metafile-2203.xml.gz')],
    ...['--nasr', realData('feeds/nasr/2026-02-19'), '--pdfs', pdfs.path, '--out', out.path],
  ]);
  const backend = await startBackend({ PACKAGES_DIR: out.path });
  try {
    await app.launch({
      api: backend.url,
      at: '2022-04-20T15:00:00Z',
      install: ['plates', 'diagrams'],
      controls: { held: fixAt(38.43, -90.652) },
    });
  } finally {
    await backend.stop();
    for (const folder of [pdfs, out]) folder.remove();
  }
  await app.set({ online: false });
}

test('the real plates of SUS place the airplane, offline, until they expire', async ({
  app,
  page,
}) => {
  test.slow();
  await installSus(app);
  await page.evaluate((airport) => isogon.services.plates.showList({ airport }), SUS);
  await app.button('Plates').click();
  await app.button(/^ILS OR LOC RWY 08R/).click();

  await test.step('14 nm south of the field, the airplane is not drawn over the profile', async () => {
    await expect(app.text('Off plate, 14 nm S')).toBeVisible();
    await expect(app.button('Rotate')).toBeEnabled();
    await expectNoAirplane(app);
  });

  await test.step('the print fills the width both ways up, and a double tap goes out and in', async () => {
    // The printed frame runs from 18 to 369 pt across a page of 387.
    const frameShare = async () => {
      const { scale, width } = await app.restingView(/^Plate /);
      return (351 * scale) / width;
    };
    await page.setViewportSize(SIZES.sideways);
    await expect.poll(frameShare).toBeCloseTo(0.84, 1);
    await page.mouse.dblclick(400, 250);
    await expect.poll(frameShare).toBeLessThan(0.25);
    await page.mouse.dblclick(400, 250);
    await expect.poll(frameShare).toBeCloseTo(0.84, 1);
    await page.setViewportSize(SIZES.upright);
    await expect.poll(frameShare).toBeCloseTo(0.93, 1.5);
  });

  await test.step('a flight down the ILS 8R stays on the printed course', async () => {
    const [, , threshold, farEnd] = runwayEndsIn('05400IL8R.truth.json');
    const runway = geodesic(threshold, farEnd);
    const view = await app.restingView(/^Plate /);
    const print = await app.pixels();
    for (const nm of [7, 4, 2.5, 1]) {
      const share = (-nm * 1852) / runway.s12;
      const spot = planeToScreen(view, {
        x: threshold.x + share * (farEnd.x - threshold.x),
        y: threshold.y + share * (farEnd.y - threshold.y),
      });
      expect(Math.min(...[-0.5, 0.5].map((dy) => print.at(spot.x, spot.y + dy)[1]))).toBeLessThan(
        150,
      );
      const { lat2, lon2, azi2 } = Geodesic.WGS84.Direct(
        threshold.lat,
        threshold.lon,
        runway.azi1,
        -nm * 1852,
      );
      await app.set({ held: fixAt(lat2, lon2, { trackDeg: azi2, groundSpeedKt: 90 }) });
      await expectAirplaneAt(app, spot, noseDeg(threshold, farEnd));
    }
  });

  await test.step('the airplane stands on each runway end of the sideways diagram', async () => {
    await app.button(/Choose another plate/).click();
    await app.button(/^AIRPORT DIAGRAM/).click();
    await expect(app.button('Rotate')).toBeEnabled();
    const ends = runwayEndsIn('05400AD.grid.json');
    for (const [index, end] of ends.entries()) {
      const opposite = ends[index ^ 1];
      await app.set({
        held: fixAt(end.lat, end.lon, { trackDeg: (geodesic(end, opposite).azi1 + 360) % 360 }),
      });
      await page.waitForFunction(
        (lat) => isogon.services.ownship.store.getState().fix?.lat === lat,
        end.lat,
      );
      await expect(app.toggle('Follow')).toBeChecked();
      const view = await app.restingView(/^Plate /);
      await expectAirplaneAt(app, planeToScreen(view, end), noseDeg(end, opposite), 22);
      const metresPerPt = geodesic(end, opposite).s12 / pointGap(end, opposite) / view.scale;
      expect((22 * metresPerPt) / 0.3048).toBeLessThan(205);
    }
  });

  await test.step('the red badge comes at 0901Z, in Hawaii too, with no restart', async () => {
    await app.setTime('2022-04-21T09:00:00Z');
    await page.waitForFunction(
      () => isogon.services.time.getState().now >= Date.parse('2022-04-21T09:00:00Z'),
    );
    await app.frames(2);
    await expect(app.text(/expired/)).toBeHidden();
    await app.setTime('2022-04-21T09:02:00Z');
    await expect(app.button('Plate expired 21 Apr 2022')).toBeVisible();
  });
});
