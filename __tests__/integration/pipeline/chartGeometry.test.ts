import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { covers } from '@/utils/bounds';
import { buildChart } from '../../../backend/pipeline/chart/buildChart';
import { readGeoreference } from '../../../backend/pipeline/chart/georeference';
import { scratchFolder } from '../../support/commands';
import { epsgKeys, lambertKeys, LAT_LON_KEYS, writeGeoTiff } from '../../support/geoTiffs';
import { describeOnRealData, realData } from '../../support/realData';
import {
  BLACK,
  colorName,
  GREEN,
  IFR_LAMBERT,
  RED,
  sheetAround,
  ST_LOUIS_LAMBERT,
  steps,
  WHITE,
} from '../../support/testSheets';
import { chartPixels, worldPixel } from '../../support/tileArchives';

// Projected coordinates in this file come from PROJ, through GDAL 3.6.2.
const DCA = { place: { lat: 38.8521, lon: -77.0377 }, metres: [1540664.3, 136433.2] };
const ALEUTIAN_LAMBERT = lambertKeys({ parallels: [54.6667, 49.3333], lat: 52, lon: -177 });

const folder = scratchFolder();
afterAll(folder.remove);

async function cut(input, kind = 'sectional', region = 'Test') {
  const out = folder.path;
  const [listing] = await buildChart({
    input,
    kind,
    region,
    effective: '2026-10-29',
    out,
    now: 0,
  });
  return { listing, ...chartPixels(out, listing) };
}
const cutDrawn = (name, picture, kind?) =>
  cut(writeGeoTiff(join(folder.path, name), picture), kind);

async function colorsOver(chart, lons, lats, zoom?) {
  const seen = new Set();
  for (const lon of lons)
    for (const lat of lats) seen.add(colorName(await chart.at({ lat, lon }, zoom)));
  return [...seen].sort();
}

/** Draws a dot in the middle of a sheet, and gives how many tile pixels it ends up from a place. */
async function dotError(picture, place) {
  const colorAt = (x, y) => (Math.hypot(x - 100, y - 100) < 4 ? BLACK : WHITE);
  const chart = await cutDrawn('dot.tif', { ...picture, colorAt });
  const expected = worldPixel(place, chart.listing.zooms.max);
  const sum = { x: 0, y: 0, ink: 0 };
  for (const x of steps(Math.floor(expected.x) - 12, Math.floor(expected.x) + 12, 24)) {
    for (const y of steps(Math.floor(expected.y) - 12, Math.floor(expected.y) + 12, 24)) {
      const [, green, , alpha] = await chart.atPixel({ x, y });
      const ink = alpha && green < 230 ? 255 - green : 0;
      Object.assign(sum, {
        x: sum.x + ink * (x + 0.5),
        y: sum.y + ink * (y + 0.5),
        ink: sum.ink + ink,
      });
    }
  }
  return Math.hypot(sum.x / sum.ink - expected.x, sum.y / sum.ink - expected.y);
}

test.each([
  [
    'Lambert in feet',
    DCA.place,
    sheetAround(
      DCA.metres.map((m) => m / 0.3048),
      { ...IFR_LAMBERT, 3076: 9002 },
    ),
  ],
  [
    'Lambert tied at pixel centres',
    DCA.place,
    sheetAround([1540664.3 + 21, 136433.2 - 21], { ...IFR_LAMBERT, 1025: 2 }),
  ],
  [
    'southern Lambert',
    { lat: -14.331, lon: -170.7105 },
    sheetAround([31155.4, -36552.7], lambertKeys({ parallels: [-10, -18], lat: -14, lon: -171 })),
  ],
  [
    'Lambert with the equator for a parallel',
    { lat: 21.3178, lon: -157.9203 },
    sheetAround([7619.1, -171557.2], lambertKeys({ parallels: [46, 0], lat: 23, lon: -158 })),
  ],
  ['UTM', { lat: 46.77, lon: -84.04 }, sheetAround([725993.5, 5183860.7], epsgKeys(26916))],
  ['Canadian UTM', { lat: 46.77, lon: -84.04 }, sheetAround([725993.5, 5183860.7], epsgKeys(3160))],
  [
    'Mercator',
    { lat: 18.44, lon: -66 },
    sheetAround([418588.3, 1951195.6], { 1024: 1, 3075: 7, 3078: [20], 3080: [-70], 3081: [0] }),
  ],
  [
    'transverse Mercator',
    { lat: 46.6, lon: -80.8 },
    sheetAround([320122.8, 5162283.4], {
      1024: 1,
      3075: 1,
      3080: [-81],
      3081: [0],
      3082: [304800],
      3092: [0.9999],
    }),
  ],
  [
    'degrees',
    { lat: 46.77, lon: -84.04 },
    sheetAround([-84.04, 46.77], LAT_LON_KEYS, { metres: 0.0005 }),
  ],
])('a mark on a sheet in %s lands within a quarter pixel', async (_, place, picture) => {
  expect(await dotError(picture, place)).toBeLessThan(0.25);
});

test('a mark lands within a quarter pixel however the sheet is turned and scaled', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: 20, max: 750 }),
      async (turnedDeg, metres) => {
        const picture = sheetAround(DCA.metres, IFR_LAMBERT, { turnedDeg, metres });
        expect(await dotError(picture, DCA.place)).toBeLessThan(0.25);
      },
    ),
    { seed: 12, numRuns: 4, examples: [[61, 79]] },
  ));

test('a sheet that the catalog lacks is whole, beneath the others, and clear off its paper', async () => {
  const chart = await cutDrawn('new.tif', sheetAround(DCA.metres, IFR_LAMBERT, { turnedDeg: 56 }));
  const { bounds } = chart.listing;
  // Zoom 11 has 30 m pixels there and zoom 10 has 60 m, against the sheet's 42 m.
  expect(chart.listing).toMatchObject({
    beneath: true,
    metresPerPixel: 42,
    zooms: { min: 2, max: 11 },
  });
  for (const zoom of steps(2, 11, 9)) expect(await chart.isDrawn(DCA.place, zoom)).toBe(true);
  const cornerOfBox = { lat: bounds.north - 0.005, lon: bounds.west + 0.005 };
  expect(await chart.isDrawn(cornerOfBox)).toBe(false);
  expect([DCA.place, cornerOfBox].map((place) => covers(chart.listing, place))).toEqual([
    true,
    false,
  ]);
});

test('the sheet that crosses 180° is drawn on both sides and nowhere else', async () => {
  const picture = sheetAround([-205753, 4246.9], ALEUTIAN_LAMBERT, { metres: 500 });
  const chart = await cutDrawn('Western Aleutian Islands East SEC.tif', picture);
  const { bounds, beneath } = chart.listing;
  expect(beneath).toBeUndefined();
  expect([bounds.west, bounds.east].map(Math.round)).toEqual([179, -179]);
  for (const zoom of [2, 5, chart.listing.zooms.max]) {
    expect(await colorsOver(chart, [179.6, 179.9999, -179.9999, -179.6], [52], zoom)).toEqual([
      'green',
    ]);
  }
  const covered = [179.6, -179.6, 178, 0].map((lon) => covers(chart.listing, { lat: 52, lon }));
  expect(covered).toEqual([true, true, false, false]);
});

test('an inset is not drawn as the ground that it is printed over', async () => {
  // The Jacksonville sheet at a tenth of its resolution, with its insets of Tampa and Jacksonville.
  const isInset = (x, y) => (x > 225 && x < 465 && y > 780 && y < 1064) || (x > 1361 && y < 348);
  const chart = await cutDrawn('Jacksonville SEC.tif', {
    size: [1662, 1235],
    geoTransform: [-369014, 423.37, 0, 255650, 0, -423.36],
    keys: lambertKeys({ parallels: [30.6667, 25.3333], lat: 30, lon: -82 }),
    colorAt: (x, y) => (x < 170 || y > 1131 ? WHITE : isInset(x, y) ? RED : GREEN),
  });
  const overTheGulf = { lat: 28.75, lon: -84.25 };
  const overTheAtlantic = { lat: 31.6, lon: -79.1 };
  const daytona = { lat: 29.18, lon: -81.06 };
  const drawn = [overTheGulf, overTheAtlantic, daytona].map((place) => chart.isDrawn(place));
  expect(await Promise.all(drawn)).toEqual([false, false, true]);
  for (const zoom of [5, chart.listing.zooms.max]) {
    expect(await colorsOver(chart, steps(-86, -78, 130), steps(27.5, 32.5, 110), zoom)).toEqual([
      'clear',
      'green',
    ]);
  }
});

test('the Pribilof inset is drawn at St. Paul and St. George, with nothing of the sheet around it', async () => {
  // The Dutch Harbor sheet at a twentieth of its resolution.
  const input = writeGeoTiff(join(folder.path, 'Dutch Harbor SEC.tif'), {
    size: [830, 617],
    geoTransform: [-365400.6, 846.717, 0, 232527.8, 0, -846.711],
    keys: lambertKeys({ parallels: [54.66667, 49.33333], lat: 54.16667, lon: -168.5 }),
    colorAt: (x, y) => (x > 256 && x < 368 && y > 21 && y < 198 ? RED : GREEN),
  });
  const chart = await cut(input, 'sectional', 'Pribilof Islands');
  expect(await colorsOver(chart, [-170.2226, -169.6637], [57.1663, 56.5774])).toEqual(['red']);
  expect(await colorsOver(chart, steps(-172, -168, 60), steps(54, 58, 60))).toEqual([
    'clear',
    'red',
  ]);
});

test('a Canadian sheet is cut on its own meridians and parallels, and credited', async () => {
  // Sheet 041K16 has its south-west corner at 46°45'N 84°30'W.
  const picture = sheetAround([690945 + 3500, 5180418.3 + 3600], epsgKeys(26916));
  const chart = await cutDrawn('toporama_041k16_utm.tif', picture, 'canadaTopo');
  expect(await colorsOver(chart, [-84.4992], [46.7506, 46.78])).toEqual(['green']);
  expect(await colorsOver(chart, [-84.5008], [46.78])).toEqual(['clear']);
  expect(await colorsOver(chart, [-84.45], [46.7494])).toEqual(['clear']);
  expect(chart.listing.expiresAt).toBeNull();
  expect(chart.listing.credit).toContain(
    'Contains information licensed under the Open Government Licence – Canada',
  );
});

describeOnRealData('real sectionals', () => {
  const file = (name) => realData('raster/charts/geotiff', name);
  const truthOf = (name) => JSON.parse(readFileSync(file(`${name}.truth.json`), 'utf8'));
  const cuts = {};
  const cutReal = (name) => (cuts[name] ??= cut(file(`${name}.tif`)));
  const CORNER = 'St_Louis_SEC_southwest_corner';

  test.each(['St_Louis_SEC_northwest', CORNER, 'Jacksonville_SEC_Daytona'])(
    '%s is placed as GDAL places it',
    async (name) => {
      const { graticule, airports } = truthOf(name);
      const image = await readGeoreference(file(`${name}.tif`));
      for (const { pixel, ...place } of [...graticule, ...airports]) {
        const { x, y } = image.toPlane(place);
        expect(Math.hypot(x - pixel[0], y - pixel[1])).toBeLessThan(0.02);
      }
    },
  );

  test.each([
    [CORNER, { meridian: -87.5, middleLat: 36 }],
    ['Jacksonville_SEC_Daytona', { meridian: -82, middleLat: 28 }],
  ])(
    'the tiles of %s match it best, to the pixel, at each surveyed point',
    async (name, { meridian, middleLat }) => {
      const { graticule, airports, size } = truthOf(name);
      const chart = await cutReal(name);
      const greens = await sharp(file(`${name}.tif`))
        .extractChannel('green')
        .raw()
        .toBuffer();
      const RAD = Math.PI / 180;
      const square = (reach, count) =>
        steps(-reach, reach, count).flatMap((x) => steps(-reach, reach, count).map((y) => [x, y]));

      for (const { pixel, ...place } of [...graticule, ...airports]) {
        const isOnNeatline = place.lat === 36;
        if (isOnNeatline) continue;
        const centre = worldPixel(place, 11);
        const scale = (38.2185 * Math.cos(place.lat * RAD)) / 42.335;
        const turn = (meridian - place.lon) * Math.sin(middleLat * RAD) * RAD;
        const misfits = square(1, 2).map(async (shift) => {
          let misfit = 0;
          for (const [across, down] of square(20, 20)) {
            const [x, y] = [Math.floor(centre.x) + across, Math.floor(centre.y) + down];
            const [east, south] = [(x + 0.5 - centre.x) * scale, (y + 0.5 - centre.y) * scale];
            const printed =
              greens[
                Math.floor(pixel[1] + south + east * turn) * size[0] +
                  Math.floor(pixel[0] + east - south * turn)
              ];
            misfit += Math.abs(
              printed - (await chart.atPixel({ x: x + shift[0], y: y + shift[1] }))[1],
            );
          }
          return { shift, misfit };
        });
        const [best] = (await Promise.all(misfits)).sort((a, b) => a.misfit - b.misfit);
        expect({ ...place, shift: best.shift }).toEqual({ ...place, shift: [0, 0] });
      }
    },
  );

  test('the collar of the St. Louis sheet is gone south of 36°N', async () => {
    const chart = await cutReal(CORNER);
    const lons = steps(-90.85, -89.96, 200);
    expect(await colorsOver(chart, lons, steps(35.96, 36, 20))).toEqual(['clear']);
    expect(await colorsOver(chart, lons, [36.002, 36.3])).not.toContain('clear');
    expect(chart.listing.bounds.south).toBeCloseTo(36, 2);
  });

  test('St. Louis and the sheet south of it join with no gap and no white, whichever is on top', async () => {
    const stLouis = await cutReal(CORNER);
    const memphis = await cutDrawn(
      'Memphis SEC.tif',
      sheetAround([-260000, -230000], ST_LOUIS_LAMBERT, { metres: 200, side: 300 }),
    );
    for (const zoom of [11, 9, 7]) {
      const lons = steps(-90.6, -90.2, 60);
      expect(await colorsOver(memphis, lons, steps(35.95, 36.05, 20), Math.min(zoom, 9))).toEqual([
        'green',
      ]);
      expect(await colorsOver(stLouis, lons, steps(35.95, 35.9995, 20), zoom)).not.toContain(
        'white',
      );
    }
  });

  test("the FAA's own palette and keys are read, with an alpha band beside them", async () => {
    const chart = await cut(file('Seattle_TAC_181px_faa_palette.tif'), 'tac');
    const possessionSound = { lat: 47.975, lon: -122.29 };
    const [red, , blue, alpha] = await chart.at(possessionSound);
    expect(alpha).toBe(255);
    expect(blue).toBeGreaterThan(red);
  });
});
