import { readdirSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { writeArrayBuffer } from 'geotiff';
import { readManifest } from '../../../backend/formats/manifestFile';
import { coarseCell } from '../../support/coarseCells';
import { runPackages, scratchFolder } from '../../support/commands';
import { cutTerrain, hgtBytes, VOID_M, writeInputs } from '../../support/elevation';
import { geoTiff, LAT_LON_KEYS } from '../../support/geoTiffs';
import { describeOnRealData, realData } from '../../support/realData';

let folder;
beforeEach(() => void (folder = scratchFolder()));
afterEach(() => folder.remove());

const cut = (files, more?) => cutTerrain(folder.path, writeInputs(folder.path, files), more);
const level = (corner, metres) => coarseCell(corner, 41, () => metres);
const SLOPE = hgtBytes(
  1201,
  (north, east) => 100 + 100 * Math.round(20 * north) + 20 * Math.round(20 * east),
);

/** 100 by 100 floats, filling the degree whose north-west corner is given. */
function elevationTiff([north, west], metresAt, tags = {}) {
  const values = Float32Array.from({ length: 1e4 }, (_, at) => metresAt(at % 100, (at / 100) | 0));
  const layout = {
    width: 100,
    height: 100,
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [0.01, 0.01, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
  };
  return new Uint8Array(writeArrayBuffer(values, { ...layout, ...tags }));
}

test.each([
  ['N46W122.hgt', 46, -122],
  ['S33W071.hgt', -33, -71],
  ['N27E086.hgt', 27, 86],
  ['s44e170.SRTMGL3.HGT', -44, 170],
  ['S01W001.hgt', -1, -1],
])('%s slopes the right way, at the right place', async (name, south, west) => {
  const { metresAt } = await cut({ [name]: SLOPE });
  expect(await metresAt(south + 0.25, west + 0.75)).toBe(900);
  expect(await metresAt(south + 0.9, west + 0.1)).toBe(1940);
  expect(await metresAt(south - 0.1, west + 0.5)).toBeNull();
});

test('a spike of one post survives at every zoom, wherever it stands', async () => {
  const post = fc.integer({ min: 0, max: 40 });
  const corner = fc.tuple(fc.integer({ min: -80, max: 79 }), fc.integer({ min: -179, max: 178 }));
  const figure = (degrees, digits) => String(Math.abs(degrees)).padStart(digits, '0');
  await fc.assert(
    fc.asyncProperty(corner, post, post, async ([south, west], row, column) => {
      const name = `${south < 0 ? 'S' : 'N'}${figure(south, 2)}${west < 0 ? 'W' : 'E'}${figure(west, 3)}`;
      const spike = coarseCell([south, west], 41, (n, e) =>
        n === row / 40 && e === column / 40 ? 8849 : 255,
      );
      const { zooms, metresAt } = await cut(spike, { region: name });
      for (const zoom of zooms) {
        expect(await metresAt(south + row / 40, west + column / 40, zoom)).toBe(8849);
      }
    }),
    { seed: 8, numRuns: 5 },
  );
});

test('a survey finer than the deepest zoom keeps its spike too', async () => {
  const fine = elevationTiff([40, -105], (x, y) => (x === 37 && y === 61 ? 3000.6 : 1600), {
    ModelPixelScale: [0.0001, 0.0001, 0],
  });
  const { zooms, metresAt } = await cut({ 'lidar.tif': fine });
  expect(zooms.at(-1)).toBe(10);
  for (const zoom of zooms) expect(await metresAt(40 - 0.00615, -105 + 0.00375, zoom)).toBe(3001);
});

test('cells on both sides of 180° make one narrow package', async () => {
  const { listing, metresAt } = await cut({ ...level([-17, 179], 700), ...level([-17, -180], 90) });
  expect([listing.bounds.west, listing.bounds.east].map(Math.round)).toEqual([179, -179]);
  expect([await metresAt(-16.5, 179.9), await metresAt(-16.5, -179.9)]).toEqual([700, 90]);
});

test('land below sea level keeps its depth, but the sea’s floor becomes its surface', async () => {
  const deadSea = await cut(level([31, 35], -430), { region: 'Dead Sea' });
  expect(await deadSea.metresAt(31.5, 35.5)).toBe(-430);
  expect(await deadSea.metresAt(31.5, 35.5, 2)).toBe(-430);
  const polder = await cut(level([52, 4], -4), { region: 'Holland' });
  expect(await polder.metresAt(52.31, 4.76)).toBe(-4);
  const ocean = elevationTiff([21, -150], (x) => (x < 90 ? -5200 : 30));
  const pacific = await cut({ 'etopo.tif': ocean }, { region: 'Pacific' });
  expect([await pacific.metresAt(20.5, -149.5), await pacific.metresAt(20.5, -149.05)]).toEqual([
    0, 30,
  ]);
});

test('a void stays unknown, and is flagged at every zoom however small it is', async () => {
  const holed = coarseCell([46, 7], 41, (north, east) =>
    north === 0.5 && east === 0.5 ? VOID_M : 500,
  );
  const { zooms, groundAt } = await cut(holed);
  expect(await groundAt(46.5, 7.5)).toEqual({ metres: null, hasVoid: true });
  expect(await groundAt(46.2, 7.2)).toEqual({ metres: 500, hasVoid: false });
  for (const zoom of zooms) expect((await groundAt(46.5, 7.5, zoom)).hasVoid).toBe(true);
});

test('a missing cell is unknown, unless it is named as sea', async () => {
  const seaCells = [{ west: 8, south: 47, east: 9, north: 48 }];
  const files = { ...level([46, 7], 500), ...level([46, 9], 600) };
  const { metresAt } = await cut(files, { seaCells });
  expect([await metresAt(46.5, 8.5), await metresAt(47.5, 8.5)]).toEqual([null, 0]);
});

test('a GeoTIFF’s marker, NaN and the lowest float are all voids', async () => {
  const stripes = elevationTiff([47, 11], (x) => [-9999, NaN, -3.4e38, 2500][(x / 25) | 0], {
    GDAL_NODATA: '-9999\0',
  });
  const { metresAt } = await cut({ 'alps.tiff': stripes });
  const read = await Promise.all([11.1, 11.4, 11.6, 11.9].map((lon) => metresAt(46.5, lon)));
  expect(read).toEqual([null, null, null, 2500]);
});

test('a GeoTIFF in UTM lands where its grid says', async () => {
  // On zone 10's central meridian, 123°W, northing 5,205,164 m is 47°N.
  const utm = elevationTiff([0, 0], (x, y) => (x < 50 ? 100 : 200) + (y < 50 ? 1000 : 0), {
    GTModelTypeGeoKey: 1,
    ProjectedCSTypeGeoKey: 32610,
    ModelPixelScale: [500, 500, 0],
    ModelTiepoint: [0, 0, 0, 475_000, 5_230_164, 0],
  });
  const { metresAt } = await cut({ 'utm.tif': utm });
  expect([await metresAt(47.005, -123.007), await metresAt(46.995, -122.993)]).toEqual([1100, 200]);
});

describeOnRealData('a real Copernicus cell', () => {
  test("has GDAL's heights, and keeps its summit at every zoom", async () => {
    const cell = realData('procedures/terrain/Copernicus_DSM_COG_30_N18_00_E073_00_DEM.tif');
    const { zooms, metresAt } = await cutTerrain(folder.path, [cell]);
    const waters = [
      [18.99, 73.01, 0],
      [18.99, 73.735, 648],
      [18.94, 73.25, 82],
      [18.1, 73.68, 666],
    ];
    for (const [lat, lon, metres] of waters) expect(await metresAt(lat, lon)).toBe(metres);
    for (const zoom of zooms) expect(await metresAt(18.048333, 73.710833, zoom)).toBe(1418);
  });
});

const PICTURE = geoTiff({
  size: [8, 8],
  geoTransform: [7, 0.1, 0, 47, 0, -0.1],
  keys: LAT_LON_KEYS,
  colorAt: () => [1, 2, 3],
});
const IN_FEET = elevationTiff([47, 11], () => 1, { VerticalUnitsGeoKey: 9002 });

test.each([
  ['alps.hgt', SLOPE, /alps\.hgt.*south-west corner/],
  ['N95W122.hgt', SLOPE, /south-west corner/],
  ['N46W122.hgt', SLOPE.subarray(0, 1000), /1000 bytes are not a square/],
  ['N46W122.hgt', SLOPE.subarray(0, 2 * 1024 ** 2), /not a square of 1201 or 3601/],
  ['N46W122.hgt', '', /0 bytes are not a square/],
  ['N46W122.hgt.gz', gzipSync(SLOPE).subarray(0, 99), /unexpected end of file/],
  ['N46W122.zip', zipSync({ 'n46w122.num': SLOPE }), /holds no \.hgt file/],
  ['N46W122.hgt', hgtBytes(1201, () => VOID_M), /no heights/],
  ['chart.tif', PICTURE, /a picture, not one band of heights/],
  ['feet.tif', IN_FEET, /not in metres/],
  ['page.tif', '<html>Sign in</html>', /page\.tif cannot be read as terrain/],
  ['heights.asc', 'ncols 4', /not a \.hgt/],
])('a bad %s is refused with its cause, and nothing is published', async (name, bytes, cause) => {
  await expect(cut({ [name]: bytes })).rejects.toThrow(cause);
  expect(readdirSync(folder.path).filter((file) => !file.startsWith('inputs-'))).toEqual([]);
});

test('`packages terrain` takes gzipped and zipped cells, and its package never expires', async () => {
  const inputs = writeInputs(folder.path, {
    'N46W122.hgt.gz': gzipSync(SLOPE),
    'NASADEM_HGT_n47w122.zip': zipSync({ 'n47w122.hgt': SLOPE, 'n47w122.num': SLOPE }),
  });
  const run = await runPackages([
    'terrain',
    ...inputs,
    '--region',
    'Cascades',
    '--out',
    folder.path,
  ]);
  expect(run).toMatchObject({
    code: 0,
    stderr: expect.stringMatching(/Published terrain-cascades/),
  });
  const [{ kind, expiresAt, bounds }] = readManifest(folder.path).packages;
  expect([kind, expiresAt]).toEqual(['terrain', null]);
  expect([bounds.south, bounds.north].map(Math.round)).toEqual([46, 48]);
});
