import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { buildChart } from '../../../backend/pipeline/chart/buildChart';
import { readManifest } from '../../../backend/formats/manifestFile';
import { runPackages, scratchFolder } from '../../support/commands';
import { epsgKeys, faaMetadata, geoTiff } from '../../support/geoTiffs';
import { describeOnRealData, realData } from '../../support/realData';
import { colorName, GREEN, IFR_LAMBERT, RED, sheetAround } from '../../support/testSheets';
import { chartPixels, openArchive } from '../../support/tileArchives';

const SEATTLE = geoTiff(sheetAround([-2040344, 1245966], IFR_LAMBERT, { side: 20, metres: 900 }));
const PORTLAND = geoTiff(sheetAround([-2122000, 1055000], IFR_LAMBERT, { side: 20, metres: 900 }));
const DATES = Buffer.from(faaMetadata('20261029', '20261223'));

let folder, out;
beforeEach(() => {
  folder = scratchFolder();
  out = join(folder.path, 'out');
});
afterEach(() => folder.remove());

function save(name, bytes) {
  const path = join(folder.path, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  return path;
}
const cut = (input, options = {}) =>
  buildChart({ input, kind: 'tac', region: 'Seattle', out, now: 0, ...options });
const plain = (side, [r, g, b]) =>
  sharp({ create: { width: side, height: side, channels: 3, background: { r, g, b } } });

test('the command publishes each chart of an FAA zip, dated by its .htm', async () => {
  const zip = zipSync({
    'Portland TAC.tif': PORTLAND,
    'Portland TAC.htm': DATES,
    'Seattle FLY.tif': SEATTLE,
    'SEATTLE TAC.TIF': SEATTLE,
    'Seattle TAC.htm': DATES,
  });
  const words = ['chart', save('Seattle_TAC.zip', zip), '--kind', 'TAC', '--region', 'Seattle'];
  expect(await runPackages([...words, '--out', out])).toMatchObject({ code: 0, stdout: '' });

  const edition = {
    kind: 'tac',
    cycle: '2611',
    effectiveAt: '2026-10-29T09:01:00.000Z',
    expiresAt: '2026-12-24T09:01:00.000Z',
  };
  const { packages } = readManifest(out);
  expect(packages).toMatchObject([
    { region: 'Portland', ...edition },
    { region: 'Seattle', ...edition },
  ]);
  expect(await chartPixels(out, packages[1]).isDrawn({ lat: 47.4499, lon: -122.3118 })).toBe(true);
});

test('the command refuses a sheet that is cut short in one line, and leaves nothing', async () => {
  const temporary = dirname(save('tmp/.keep', ''));
  const words = [
    'chart',
    save('half.tif', SEATTLE.subarray(0, 600)),
    '--kind',
    'tac',
    '--region',
    'X',
  ];
  const result = await runPackages([...words, '--effective', '2026-10-29', '--out', out], {
    TMPDIR: temporary,
  });
  expect(result).toEqual({
    code: 1,
    stdout: '',
    stderr: 'half.tif cannot be used: it is damaged, or not a TIFF\n',
  });
  expect(existsSync(out)).toBe(false);
  expect(readdirSync(temporary).filter((name) => name.startsWith('isogon'))).toEqual([]);
});

test('an .htm beside a GeoTIFF dates it, and --effective cannot make it newer', async () => {
  const input = save('ENR_L01.tif', SEATTLE);
  await expect(cut(input, { kind: 'ifrLow' })).rejects.toThrow('give --effective YYYY-MM-DD');
  save('ENR_L01_tif.htm', DATES);
  await expect(cut(input, { kind: 'ifrLow', effective: '2026-12-24' })).rejects.toThrow(
    'The FAA dates ENR_L01.tif from 2026-10-29',
  );
  expect(await cut(input, { kind: 'ifrLow' })).toMatchObject([{ id: 'ifrLow-seattle-2611' }]);
});

test.each([
  ['does not exist', () => join(folder.path, 'absent.tif')],
  ['damaged, or not a TIFF', () => save('page.tif', '<html>Sign in</html>')],
  ['damaged, or not a TIFF', () => save('empty.tif', '')],
  ['has no georeferencing', async () => save('photo.tif', await plain(8, RED).tiff().toBuffer())],
  [
    'EPSG:26716, is not supported',
    () => save('old.tif', geoTiff(sheetAround([7e5, 5e6], epsgKeys(26716)))),
  ],
  [
    'neither NAD83 nor WGS 84',
    () => save('old.tif', geoTiff(sheetAround([0, 0], { ...IFR_LAMBERT, 2048: 4267 }))),
  ],
  ['but the catalog has it around', () => save('Seattle TAC.tif', PORTLAND)],
  ['is not a readable zip', () => save('a.zip', 'not a zip')],
  ['holds no GeoTIFF', () => save('a.zip', zipSync({ 'a.htm': DATES }))],
  ['has no z/x/y tiles', () => folder.path],
  ['is not the address of a tile', () => save('t/3/8/0.png', '') && join(folder.path, 't')],
  ['is not a readable tile', () => save('t/3/1/2.png', 'x') && join(folder.path, 't')],
  [
    'is 300 by 300 px',
    async () =>
      save('t/3/1/2.png', await plain(300, RED).png().toBuffer()) && join(folder.path, 't'),
  ],
])('input that "%s" is refused', async (cause, makeInput) => {
  await expect(cut(await makeInput(), { effective: '2026-10-29' })).rejects.toThrow(cause);
  expect(existsSync(out)).toBe(false);
});

test.each([
  [{ region: 'St. Louis' }, 'Seattle TAC.tif is TAC Seattle, not TAC St. Louis'],
  [{ region: 'portland' }, 'not TAC portland'],
  [{ region: 'Jacksonville' }, 'not TAC Jacksonville'],
  [{ kind: 'sectional' }, 'not Sectional Seattle'],
  [{ effective: '2027-01-05' }, 'No FAA chart starts on 2027-01-05'],
])('a sheet is not published as what it is not: %j', async (claim, cause) => {
  const input = save('Seattle TAC.tif', SEATTLE);
  await expect(cut(input, { effective: '2026-10-29', ...claim })).rejects.toThrow(cause);
  expect(existsSync(out)).toBe(false);
});

test('256 px tiles are joined in fours and given overviews', async () => {
  // Tile 6/16/24 runs from 90°W to 84.375°W, and from 36.6°N to 41°N.
  save('tiles/6/16/24.png', await plain(256, RED).png().toBuffer());
  save('tiles/6/17/25.JPG', await plain(256, GREEN).jpeg().toBuffer());
  save('tiles/6/17/.DS_Store', '');
  const [listing] = await cut(join(folder.path, 'tiles'), {
    region: 'East',
    effective: '2026-10-29',
  });
  expect(listing).toMatchObject({ zooms: { min: 2, max: 5 }, bounds: { west: -90, east: -78.75 } });

  const chart = chartPixels(out, listing);
  const places = [
    { lat: 39, lon: -87 },
    { lat: 34, lon: -81 },
    { lat: 39, lon: -81 },
  ];
  for (const zoom of [5, 2]) {
    const pixels = await Promise.all(places.map((place) => chart.at(place, zoom)));
    expect(pixels.map(colorName)).toEqual(['red', 'green', 'clear']);
  }
});

test('rows counted from the south are turned over where that is stated, and else refused', async () => {
  save('tiles/6/10/41.png', await plain(256, RED).png().toBuffer());
  const pack = () => cut(join(folder.path, 'tiles'), { effective: '2026-10-29' });
  await expect(pack()).rejects.toThrow('but the catalog has it around');
  save('tiles/tilemapresource.xml', '');
  const [listing] = await pack();
  expect(await chartPixels(out, listing).isDrawn({ lat: 47.4499, lon: -122.3118 })).toBe(true);
});

describeOnRealData('real tile folders', () => {
  test('512 px WebP tiles are packed unchanged', async () => {
    const tiles = realData('raster/charts/tiles-seattle-2609/ifr-high');
    const [listing] = await cut(tiles, { kind: 'ifrHigh', effective: '2026-09-03' });
    expect(listing).toMatchObject({ cycle: '2609', zooms: { min: 2, max: 10 } });
    const archive = openArchive(out, listing);
    const names = readdirSync(tiles, { recursive: true }).filter((name) => name.endsWith('.webp'));
    expect(names).toHaveLength(79);
    for (const name of names) {
      const { data } = await archive.getZxy(...name.match(/\d+/g).map(Number));
      expect(readFileSync(join(tiles, name)).equals(Buffer.from(data))).toBe(true);
    }
  });

  test('NRCan tiles make a credited package that never expires', async () => {
    const options = { kind: 'canadaTopo', region: 'Searchmont', now: Date.parse('2027-01-07') };
    const [listing] = await cut(realData('raster/canada/searchmont'), options);
    expect(listing).toMatchObject({
      expiresAt: null,
      zooms: { max: 11 },
      credit: expect.stringContaining('Open Government Licence'),
    });
    expect(await chartPixels(out, listing).isDrawn({ lat: 46.77, lon: -84.04 })).toBe(true);
  });
});
