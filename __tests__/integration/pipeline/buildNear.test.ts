import { existsSync, readdirSync, readFileSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { faaMetadata } from '../../support/geoTiffs';
import { governmentMirror } from '../../support/governmentMirror';
import { latin1Csv, nasrCut, realText, redated, saveTables } from '../../support/nasrTables';
import { describeOnRealData, realData } from '../../support/realData';
import { chartPixels } from '../../support/tileArchives';

const KSUS = { near: 'ksus', radiusNm: 50 };
const TODAY = '2026-11-01';
const NASR = 'nfdc.faa.gov/webContent/28DaySub/extra';
const SUPPLEMENT = 'aeronav.faa.gov/upload_313-d/supplements/DCS_20261029.zip';
const PLATES = 'aeronav.faa.gov/d-tpp/2611';

const real = (path) => readFileSync(realData(path));
const zip = (files) => zipSync(files, { level: 0 });

/** The real rows of the two states around St. Louis. */
function nasrZip(day) {
  const nasrTables = nasrCut(/"(MO|IL|AARCH\.AARCH2|ACCRA5\.ACCRA)"/);
  return zip(saveTables(nasrTables, (rows) => latin1Csv(redated(day)(rows))));
}

const supplementIndex = `<airports from_edate="0901Z 10/29/26" to_edate="0901Z 12/24/26">
  <location state="MISSOURI"><airport><aptid>SUS</aptid><pages><pdf>nc_1.pdf</pdf></pages></airport></location>
</airports>`;

const faaDirectories = () => ({
  [`${NASR}/29_Oct_2026_CSV.zip`]: nasrZip('2026/10/29'),
  'aeronav.faa.gov/Obst_Data/DAILY_DOF_CSV.ZIP': zip({
    'DOF.CSV': gunzipSync(real('feeds/dof/DOF_2026-09-28.northeast-extract.CSV.gz')),
  }),
  'aeronav.faa.gov/visual/10-29-2026/sectional-files/St_Louis.zip': zip({
    'St Louis SEC.tif': real('raster/charts/geotiff/St_Louis_SEC_southwest_corner.tif'),
    'St Louis SEC.htm': Buffer.from(faaMetadata('20261029', '20261223')),
  }),
  [`${PLATES}/xml_data/d-tpp_Metafile.xml`]: realText(
    'raster/plates/index/d-tpp_Metafile-2203.xml.gz',
  )
    .replace(/<state_code ID="(?!MO|IL|KS).*?<\/state_code>/gs, '')
    .replace('03/24/22', '10/29/26')
    .replace('04/21/22', '11/26/26'),
  [`${PLATES}/05400AD.PDF`]: real('raster/plates/2201/05400AD.PDF'),
  [`${PLATES}/05400IL26L.PDF`]: real('raster/plates/2201/05400IL26L.PDF'),
  [SUPPLEMENT]: zip({
    'afd_29OCT2026.xml': Buffer.from(supplementIndex),
    'nc_1.pdf': real('raster/plates/2201/00582RRZ16C_C.PDF'),
  }),
});

describeOnRealData('build --near KSUS, from a mirror of real files', () => {
  let mirror, first;
  beforeAll(async () => {
    mirror = await governmentMirror(faaDirectories());
    await expect(mirror.build({ ...KSUS, near: 'KXYZ' }, TODAY)).rejects.toThrow(
      'no airport "KXYZ"',
    );
    expect(existsSync(mirror.out)).toBe(false);
    first = await mirror.build(KSUS, TODAY);
  });
  afterAll(() => mirror.close());

  test('it publishes the database, then the chart and plates, and names what the mirror lacks', async () => {
    expect(first.published.map(({ kind, cycle }) => `${kind} ${cycle}`)).toEqual([
      'database 2611',
      'sectional 2611',
      'plates 2611',
      'diagrams 2611',
    ]);
    expect(first.failures.map(({ name }) => name)).toEqual([
      'OurAirports',
      'Airspace',
      'Stadiums',
      'Coded approaches',
      'Sectional Kansas City',
      'TAC St. Louis',
      'IFR Low L-16',
      'IFR Low L-27',
      'IFR High H-5',
      'Plates Illinois',
      'Plates Missouri',
      expect.stringMatching(/^Terrain Missouri.*35°N 95°W$/),
      expect.stringMatching(/^Terrain .*35°N 90°W$/),
    ]);
    const kirkField = { lat: 36.064, lon: -90.509 };
    expect(await chartPixels(mirror.out, first.published[1]).isDrawn(kirkField)).toBe(true);
    expect(first.said).toContainEqual(
      expect.stringMatching(/^Missouri: 3 of \d+ PDFs, 3 pages, 2 georeferenced$/),
    );
  });

  test('a rerun builds a state again only when a missing plate has appeared', async () => {
    expect((await mirror.build({ ...KSUS, radiusNm: 5 }, TODAY)).ids).toEqual([]);
    mirror.files[`${PLATES}/05400IL8R.PDF`] = real('raster/plates/2201/05400IL8R.PDF');
    const { ids } = await mirror.build({ ...KSUS, radiusNm: 5 }, TODAY);
    expect(ids).toEqual(['plates-missouri-2611', 'diagrams-missouri-2611']);
    expect(mirror.requests.filter((path) => mirror.files[path])).toEqual([
      `${PLATES}/05400IL8R.PDF`,
    ]);
  });

  test('damaged diagrams are rebuilt though the Supplement fails, and a rerun adds its pages', async () => {
    async function rerun() {
      const { ids, failures, said } = await mirror.build({ ...KSUS, radiusNm: 5 }, TODAY);
      const pages = /(\d+) pages/.exec(said.join())?.[1];
      return { ids, pages, cause: failures.find(({ name }) => name === 'Chart Supplement')?.cause };
    }
    for (const name of readdirSync(mirror.out).filter((file) => file.startsWith('diagrams'))) {
      truncateSync(join(mirror.out, name), 1000);
    }
    rmSync(join(mirror.cache, 'until-2026-12-24', SUPPLEMENT));
    const whole = mirror.files[SUPPLEMENT];
    const ids = ['plates-missouri-2611', 'diagrams-missouri-2611'];

    mirror.files[SUPPLEMENT] = 503;
    expect(await rerun()).toEqual({ ids, pages: '3', cause: expect.stringContaining('503') });
    mirror.files[SUPPLEMENT] = whole.subarray(0, 1000);
    expect(await rerun()).toEqual({
      ids: [],
      cause: expect.stringContaining('not a readable zip'),
    });
    mirror.files[SUPPLEMENT] = whole;
    expect(await rerun()).toEqual({ ids, pages: '4' });
  });

  test('--region adds the address index of a state', async () => {
    const census = 'www2.census.gov/geo';
    mirror.files[`${census}/tiger/TIGER2025/ADDRFEAT/tl_2025_30059_addrfeat.zip`] = real(
      'feeds/geocode/tl_2021_30059_addrfeat.zip',
    );
    mirror.files[
      `${census}/docs/maps-data/data/gazetteer/2025_Gazetteer/2025_Gaz_place_national.zip`
    ] = zip({
      '2025_Gaz_place_national.txt': gunzipSync(
        real('feeds/geocode/2025_Gaz_place_national.txt.gz'),
      ),
    });
    const { said } = await mirror.build({ region: 'Montana' }, TODAY);
    expect(said).toContain('Indexed the addresses of 1 of 56 counties');
    expect(readdirSync(mirror.out)).toContain('addresses.sqlite');
  });
});
