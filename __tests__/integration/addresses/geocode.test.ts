import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import Fastify from 'fastify';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { read } from 'shapefile';
import { createDataApi } from '@/native/api/dataApi';
import { ADDRESS_SCHEMA } from '../../../backend/formats/addressIndex';
import { streetOf, streetWord, wordsOf } from '../../../backend/formats/addressWords';
import { buildAddresses } from '../../../backend/pipeline/addresses/buildAddresses';
import { geocode } from '../../../backend/server/geocode/geocode';
import { geocodeRoutes } from '../../../backend/server/geocode/routes';
import { buildPackages, scratchFolder, startBackend } from '../../support/commands';
import { describeOnRealData, realData } from '../../support/realData';

describe('dividing a query into street, town and state', () => {
  const index = new Sqlite(':memory:').exec(ADDRESS_SCHEMA);
  for (const [town, state, lat, lon, ...streets] of [
    ['Seattle', 'WA', 47.62, -122.35, 'Broad St', 'N 45th St', 'NE 45th St'],
    ['Provo', 'UT', 40.24, -111.66, 'N 200 W', 'W 200 N'],
    ['West Palm Beach', 'FL', 26.75, -80.13, 'Main St'],
    ['Palm Beach', 'FL', 26.69, -80.04, 'Main St W'],
    ['Washington', 'DC', 38.9, -77.02, 'N St NW', 'E St SE'],
    ['St. Louis', 'MO', 38.64, -90.24, 'Oak Ct', "O'Fallon St", 'Ave A', 'Ave B', 'Deer Creek Rd'],
  ]) {
    index
      .prepare('INSERT INTO towns VALUES (?, ?, ?, ?, ?, 2)')
      .run(wordsOf(town).join(' '), town, state, lat, lon);
    for (const label of streets) {
      const { name, type, direction } = streetOf(wordsOf(label).map(streetWord));
      index
        .prepare("INSERT INTO ranges VALUES (?, ?, ?, ?, '', ?, '', 1, 999, NULL, ?, ?, ?)")
        .run(
          name,
          type,
          direction,
          label,
          state,
          lat,
          lon,
          `[[${lon},${lat}],[${lon},${lat + 0.01}]]`,
        );
    }
  }

  test.each([
    ['400 Broad St Seattle', '400 Broad St, Seattle, WA'],
    ['400 broad street apt. 4b, seattle, washington 98109-1234, USA', '400 Broad St, Seattle, WA'],
    ['400 Broad St, Queen Anne, Seattle', '400 Broad St, Seattle, WA'],
    ['9 N.E. 45th Street Seattle', '9 NE 45th St, Seattle, WA'],
    ['100 N 200 W, Provo', '100 N 200 W, Provo, UT'],
    ['1 Main St West Palm Beach FL', '1 Main St, West Palm Beach, FL'],
    ['1 Main St West, Palm Beach FL', '1 Main St W, Palm Beach, FL'],
    ['7 N St NW Washington DC', '7 N St NW, Washington, DC'],
    ['5 Oak Ct', '5 Oak Ct, MO'],
    ['5 OFALLON SAINT LOUIS MISSOURI', "5 O'Fallon St, St. Louis, MO"],
    ['5 Avenue B, St Louis', '5 Ave B, St. Louis, MO'],
    ['5 deer creek st louis', '5 Deer Creek Rd, St. Louis, MO'],
    ['4000 Broad St, Seattle', 'Seattle, WA (town only)'],
    ['400 Broad St, Provo', 'Provo, UT (town only)'],
    ['400 Broad St, Atlantis', undefined],
    ['400 Br% St', undefined],
    ["400 x' OR '1'='1", undefined],
  ])('"%s" is %s', (query, label) => expect(geocode(index, query)[0]?.label).toBe(label));

  test('no text makes it throw', () => {
    const word = fc.oneof(
      fc.constantFrom('1', ',', 'st', 'n', 'wa', 'constructor', '98109'),
      fc.string({ unit: 'binary' }),
    );
    const answers = (words) => Array.isArray(geocode(index, words.join(' ')));
    fc.assert(fc.property(fc.array(word), answers), { seed: 5 });
  });
});

test('a server with no index says so, and does not answer "not found"', async () => {
  const folder = scratchFolder();
  const server = Fastify().register(geocodeRoutes, { settings: { PACKAGES_DIR: folder.path } });
  expect((await server.inject('/geocode?q=Seattle')).statusCode).toBe(503);
  folder.remove();
});

describeOnRealData('Meagher County, Montana, through the backend', () => {
  const county = realData('feeds/geocode/tl_2021_30059_addrfeat.zip');
  const places = realData('feeds/geocode/2025_Gaz_place_national.txt.gz');
  const member = (extension) =>
    unzipSync(readFileSync(county))[`tl_2021_30059_addrfeat.${extension}`];
  let folder, backend, api;
  beforeAll(async () => {
    folder = scratchFolder();
    await buildPackages(['addresses', county, '--places', places, '--out', folder.path]);
    backend = await startBackend({ PACKAGES_DIR: folder.path });
    api = createDataApi(backend.url);
  });
  afterAll(async () => {
    await backend.stop();
    folder.remove();
  });

  test.each([
    '50 Main St W, White Sulphur Springs MT 59645',
    '50 west main street white sulphur springs montana',
    '50 W. MAIN, 59645',
  ])('"%s" lies on its block', async (query) => {
    const [{ lat, lon, label }] = await api.geocode(query);
    expect(label).toMatch(/^50 .*Main St.*MT 59645$/);
    expect(lat).toBeCloseTo(46.54819, 3);
    expect(lon).toBeGreaterThan(-110.90633);
    expect(lon).toBeLessThan(-110.90325);
  });

  test('the first number of a range lies at the start of its segment, whichever way it runs', async () => {
    const { features } = await read(member('shp'), member('dbf'));
    const ranges = features.filter(
      ({ properties: { ZIPL, LFROMHN, LTOHN } }) => ZIPL && LFROMHN !== LTOHN,
    );
    const missed = [];
    for (const { properties, geometry } of ranges) {
      const query = `${properties.LFROMHN} ${properties.FULLNAME}, ${properties.ZIPL}`;
      const [[lon, lat]] = geometry.coordinates;
      const [found] = await api.geocode(query);
      if (!(Math.hypot(found?.lat - lat, found?.lon - lon) < 1e-4)) missed.push(query);
    }
    expect(ranges.length).toBeGreaterThan(400);
    expect(missed).toEqual([]);
  });

  test.each([
    ['1 Nowhere Rd, White Sulphur Springs, MT', 'White Sulphur Springs, MT', -110.9],
    ['nashville tn', 'Nashville-Davidson, TN', -86.79],
    ['Honolulu', 'Urban Honolulu, HI', -157.85],
    ['San Francisco, CA', 'San Francisco, CA', -122.42],
  ])('"%s" finds only the town, and says so', async (query, town, lon) => {
    expect((await api.geocode(query))[0]).toMatchObject({
      label: `${town} (town only)`,
      lon: expect.closeTo(lon, 1),
    });
  });

  test('a long query is refused, none is logged, and the index is not served', async () => {
    await expect(api.geocode('Main '.repeat(41))).rejects.toMatchObject({ status: 400 });
    expect(backend.log()).not.toMatch(/Main|geocode/);
    expect((await fetch(`${backend.url}/addresses.sqlite`)).status).toBe(404);
  });

  test('a county is added beside the others, and a bad file changes nothing', async () => {
    const other = join(folder.path, 'other.zip');
    const add = (...tiger) => buildAddresses({ tiger, places, out: folder.path });
    const states = async () =>
      (await api.geocode('50 E Main St')).map(({ label }) => label.slice(-8, -6)).sort();
    writeFileSync(
      other,
      zipSync({
        'tl_2021_56001_addrfeat.shp': member('shp'),
        'tl_2021_56001_addrfeat.dbf': member('dbf'),
      }),
    );
    await expect(add(other, places)).rejects.toThrow('is not a TIGER/Line ADDRFEAT zip');
    expect(readdirSync(folder.path)).toEqual(['addresses.sqlite', 'other.zip']);
    expect(await states()).toEqual(['MT']);
    await add(other);
    expect(await states()).toEqual(['MT', 'WY']);
  });
});
