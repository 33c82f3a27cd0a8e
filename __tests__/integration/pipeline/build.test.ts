import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { writeArrayBuffer } from 'geotiff';
import { editionInEffect } from '@/utils/cycles';
import { scopeOfRegion } from '../../../backend/pipeline/build/scope';
import { readManifest } from '../../../backend/formats/manifestFile';
import { NATIONAL_COUNTS } from '../../../backend/pipeline/database/nationalCounts';
import { publishDatabase } from '../../../backend/pipeline/database/writeDatabase';
import { runPackages } from '../../support/commands';
import { epsgKeys, faaMetadata, geoTiff } from '../../support/geoTiffs';
import { governmentMirror } from '../../support/governmentMirror';
import { colorName, GREEN, IFR_LAMBERT, RED, sheetAround, steps } from '../../support/testSheets';
import { chartPixels } from '../../support/tileArchives';

const WICHITA = { region: 'wichita' };
const [NOVEMBER, MID_DECEMBER, CHANGEOVER] = ['2026-11-01', '2026-12-10', '2026-12-24T09:01Z'];
const OCTOBER_ZIP = 'aeronav.faa.gov/visual/10-29-2026/sectional-files/Wichita.zip';
const DECEMBER_ZIP = 'aeronav.faa.gov/visual/12-24-2026/sectional-files/Wichita.zip';

const smallSheet = (centre) =>
  geoTiff(sheetAround(centre, IFR_LAMBERT, { side: 16, metres: 3000 }));
const wichitaZip = (first, last, centre = [-400000, -100000]) =>
  zipSync({
    'Wichita SEC.tif': smallSheet(centre),
    'Wichita SEC.htm': Buffer.from(faaMetadata(first, last)),
  });
const OCTOBER = wichitaZip('20261029', '20261223');
const DECEMBER = wichitaZip('20261224', '20270217');

let mirror;
beforeEach(async () => {
  mirror = await governmentMirror({ [OCTOBER_ZIP]: OCTOBER, [DECEMBER_ZIP]: DECEMBER });
});
afterEach(() => mirror.close());

async function withDatabasesOf(...days) {
  for (const day of days) {
    const edition = editionInEffect('database', Date.parse(day));
    const empty = { edition, credit: 'Test', airports: [], waypoints: [] };
    await publishDatabase(mirror.out, { ...empty, counts: NATIONAL_COUNTS });
  }
}
const charts = () => mirror.listed().filter((id) => !id.startsWith('database'));

test('a download is retried and cached, and a finished package is skipped', async () => {
  await withDatabasesOf(NOVEMBER);
  const answers = [503, 503, OCTOBER];
  mirror.files[OCTOBER_ZIP] = () => answers.shift();
  const { ids, published } = await mirror.build(WICHITA, NOVEMBER);
  expect(ids).toEqual(['sectional-wichita-2611']);

  expect(await mirror.build(WICHITA, NOVEMBER)).toMatchObject({ ids: [], failures: [] });
  expect(mirror.requests).toEqual([]);

  rmSync(join(mirror.out, published[0].url));
  expect((await mirror.build(WICHITA, NOVEMBER)).ids).toEqual(ids);
  expect(mirror.requests).toEqual([]);
});

test.each([
  ['cut short', (bytes) => bytes.subarray(0, 1000)],
  ['changed in one byte', (bytes) => bytes.with(500, ~bytes[500])],
])('a rerun mends a published file that was %s', async (_, damage) => {
  await withDatabasesOf(NOVEMBER);
  const { ids, published } = await mirror.build(WICHITA, NOVEMBER);
  const path = join(mirror.out, published[0].url);
  const whole = readFileSync(path);
  writeFileSync(path, damage(whole));
  expect((await mirror.build(WICHITA, NOVEMBER)).ids).toEqual(ids);
  expect(readFileSync(path).equals(whole)).toBe(true);
});

test('the next edition is listed early, and the old one goes at 0901Z with its file a week later', async () => {
  await withDatabasesOf(MID_DECEMBER, CHANGEOVER);
  const [old] = (await mirror.build(WICHITA, MID_DECEMBER)).published;
  const foreign = join(mirror.out, 'backup-0123456789ab.tar');
  writeFileSync(foreign, '');

  await mirror.build(WICHITA, '2026-12-24T09:00Z', 'next');
  expect(charts()).toEqual(['sectional-wichita-2611', 'sectional-wichita-2613']);
  await mirror.build(WICHITA, CHANGEOVER);
  expect(mirror.listed()).toEqual(['database-nationwide-2613', 'sectional-wichita-2613']);
  expect(readdirSync(mirror.cache)).toEqual(['until-2027-02-18']);

  await mirror.build(WICHITA, '2026-12-31T09:00Z');
  expect(existsSync(join(mirror.out, old.url))).toBe(true);
  await mirror.build(WICHITA, '2026-12-31T09:01Z');
  const kept = readManifest(mirror.out).packages.map(({ url }) => url);
  expect(readdirSync(mirror.out)).toEqual(
    ['backup-0123456789ab.tar', ...kept, 'manifest.json'].sort(),
  );
});

test('a next cycle in which charts do not change fetches none', async () => {
  await withDatabasesOf(MID_DECEMBER);
  expect(await mirror.build(WICHITA, NOVEMBER, 'next')).toMatchObject({ ids: [], failures: [] });
  expect(mirror.requests).toEqual([]);
});

test.each([
  ['status 404', 404],
  ['not a readable zip', DECEMBER.subarray(0, 200)],
  ['holds no Wichita SEC.tif', zipSync({ 'readme.txt': Buffer.from('moved') })],
  ['is the edition of', OCTOBER],
  ['but the catalog has it around', wichitaZip('20261224', '20270217', [-400000, 400000])],
])(
  'a sheet that fails with "%s" keeps its last edition, and is fetched anew',
  async (cause, answer) => {
    await withDatabasesOf(NOVEMBER, CHANGEOVER);
    await mirror.build(WICHITA, NOVEMBER);
    mirror.files[DECEMBER_ZIP] = answer;
    const { failures } = await mirror.build(WICHITA, CHANGEOVER);
    expect(failures).toEqual([
      { name: 'Sectional Wichita', cause: expect.stringContaining(cause) },
    ]);
    expect(charts()).toEqual(['sectional-wichita-2611']);

    mirror.files[DECEMBER_ZIP] = DECEMBER;
    await mirror.build(WICHITA, CHANGEOVER);
    expect(charts()).toEqual(['sectional-wichita-2613']);
  },
);

test("a cycle's charts are not offered before its database", async () => {
  await withDatabasesOf(MID_DECEMBER);
  await expect(mirror.build(WICHITA, MID_DECEMBER, 'next')).rejects.toThrow(
    'https://nfdc.faa.gov/webContent/28DaySub/extra/24_Dec_2026_CSV.zip answered with status 404',
  );
  expect(charts()).toEqual([]);
});

test('--all asks for every kind of sheet, and goes on past those that fail', async () => {
  await withDatabasesOf(NOVEMBER);
  const seattleZip = 'aeronav.faa.gov/visual/10-29-2026/tac-files/Seattle_TAC.zip';
  mirror.files[seattleZip] = zipSync({
    'Seattle TAC.tif': smallSheet([-2040344, 1245966]),
    'Portland TAC.tif': smallSheet([-2122000, 1055000]),
  });
  const { ids, failures } = await mirror.build('all', NOVEMBER);
  expect(ids).toEqual(['sectional-wichita-2611', 'tac-portland-2611', 'tac-seattle-2611']);
  expect(failures.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['IFR Low L-6 North', 'Plates']),
  );
  expect(mirror.requests.filter((path) => path === seattleZip)).toHaveLength(1);
  const expected = [
    'visual/10-29-2026/sectional-files/Hawaiian_Islands.zip',
    'visual/10-29-2026/tac-files/Puerto_Rico-VI_TAC.zip',
    'visual/10-29-2026/Caribbean/Caribbean_2_VFR.zip',
    'enroute/10-29-2026/ENR_AKH02.zip',
    'enroute/10-29-2026/DELCB5_tif.zip',
    'd-tpp/2611/xml_data/d-tpp_Metafile.xml',
  ];
  for (const path of expected) expect(mirror.requests).toContain(`aeronav.faa.gov/${path}`);
});

test('Canadian sheets that meet edge to edge make one package with no gap', async () => {
  const sheetZip = (east, color) => {
    const picture = sheetAround([east, 5195000], epsgKeys(26916), {
      metres: 250,
      colorAt: () => color,
    });
    return zipSync({ 'sheet.tif': geoTiff(picture) });
  };
  const folder = 'ftp.maps.canada.ca/pub/nrcan_rncan/raster/toporama/50k_utm_tif/041/k';
  mirror.files[`${folder}/toporama_041k15_utm.zip`] = sheetZip(671500, RED);
  mirror.files[`${folder}/toporama_041k16_utm.zip`] = sheetZip(709500, GREEN);
  const { published } = await mirror.build({ region: '41 k' }, NOVEMBER);
  expect(published).toMatchObject([{ region: 'NTS 041K', expiresAt: null }]);

  const chart = chartPixels(mirror.out, published[0]);
  const sides = await Promise.all([-84.52, -84.48].map((lon) => chart.at({ lat: 46.9, lon })));
  expect(sides.map(colorName)).toEqual(['red', 'green']);
  for (const lat of steps(46.77, 46.98, 40)) {
    const drawn = steps(-84.51, -84.49, 20).map((lon) => chart.isDrawn({ lat, lon }));
    expect(await Promise.all(drawn)).not.toContain(false);
  }
  expect((await mirror.build({ region: '041K' }, CHANGEOVER)).ids).toEqual([]);
});

test("a country's terrain is built once, credited, with sea only where there is no land", async () => {
  const cell = 'Copernicus_DSM_COG_30_N18_00_W078_00_DEM';
  const heights = writeArrayBuffer(new Float32Array(100).fill(500), {
    width: 10,
    height: 10,
    ModelPixelScale: [0.1, 0.1, 0],
    ModelTiepoint: [0, 0, 0, -78, 19, 0],
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
  });
  mirror.files[`copernicus-dem-90m.s3.amazonaws.com/${cell}/${cell}.tif`] = Buffer.from(heights);
  const { published, failures } = await mirror.build({ region: 'Jamaica' }, NOVEMBER);
  expect(failures).toEqual([]);
  expect(published).toMatchObject([
    {
      kind: 'terrain',
      expiresAt: null,
      bounds: { south: expect.closeTo(15) },
      credit: expect.stringContaining('Copernicus WorldDEM-90'),
    },
  ]);
  const [{ landless }] = scopeOfRegion('Jamaica').terrain;
  const [blueMountains, openSea] = [
    { lat: 18, lon: -77 },
    { lat: 15, lon: -77 },
  ];
  expect(landless).toContainEqual(openSea);
  expect(landless).not.toContainEqual(blueMountains);

  await mirror.build({ region: 'Jamaica' }, CHANGEOVER);
  expect(mirror.requests).toEqual([]);
});

test('the command builds the edition in effect, keeps the app version, and exits 1 for a failed sheet', async () => {
  await withDatabasesOf(new Date().toISOString());
  const [year, month, day] = editionInEffect('tac', Date.now()).effectiveAt.split(/[-T]/);
  mirror.files[`aeronav.faa.gov/visual/${month}-${day}-${year}/sectional-files/Memphis.zip`] =
    zipSync({ 'Memphis SEC.tif': smallSheet([300000, -500000]) });
  expect(await runPackages(['app-version', 'v1.2.0', '--out', mirror.out])).toMatchObject({
    code: 0,
  });

  const settings = { UPSTREAM_MIRROR: mirror.url, CACHE_DIR: mirror.cache };
  const result = await runPackages(['build', '--region', 'Memphis', '--out', mirror.out], settings);
  expect(result).toMatchObject({ code: 1, stdout: '' });
  expect(result.stderr).toMatch(/1 new package in .*\. Failed: TAC Memphis\n$/);
  expect(readManifest(mirror.out)).toMatchObject({
    latestAppVersion: '1.2.0',
    packages: [{ kind: 'database' }, { kind: 'sectional', region: 'Memphis' }],
  });
});
