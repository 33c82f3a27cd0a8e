import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { unzipSync, zipSync } from 'fflate';
import { buildAddresses } from '../../../backend/pipeline/addresses/buildAddresses';
import { readGazetteer } from '../../../backend/pipeline/addresses/gazetteer';
import { readTiger } from '../../../backend/pipeline/addresses/tiger';
import { buildPackages, loopbackServer, scratchFolder } from '../../support/commands';
import { writeInputs } from '../../support/elevation';
import { describeOnRealData, realData } from '../../support/realData';

const folder = scratchFolder();
afterAll(folder.remove);
const saved = (name, bytes) => writeInputs(folder.path, { [name]: bytes })[0];

const gazetteer = (row) => `USPS|GEOID|NAME|ALAND|AWATER|INTPTLAT|INTPTLONG\n${row}\n`;
const CANON_CITY = gazetteer('CO|0811810|Cañon City city|32000000|30000|38.443|-105.22');

test.each([
  ['as published', CANON_CITY],
  ['by a spreadsheet', gazetteer('co|811810.0|Cañon City city|3.2E+07|30000|38,443|-105,22')],
])('a gazetteer saved %s gives the town and its state', async (_, text) => {
  const { towns, states } = await readGazetteer(saved('places.txt', text));
  expect(towns).toMatchObject([{ label: 'Cañon City', lat: 38.443, lon: -105.22 }]);
  expect([...states]).toEqual([['08', 'CO']]);
});

test('a gazetteer in Latin-1 is refused by name', async () => {
  const places = saved('places.txt', Buffer.from(CANON_CITY, 'latin1'));
  await expect(readGazetteer(places)).rejects.toThrow('places.txt: it is not in UTF-8');
});

test('a gazetteer that should be national is refused if it is cut short', async () => {
  const sources = { tiger: [], places: saved('places.txt', CANON_CITY), out: folder.path };
  await expect(buildAddresses({ ...sources, usualTowns: 32_350 })).rejects.toThrow('cut short');
});

describeOnRealData('address ranges', () => {
  function countyZip(county, change = (_, bytes) => bytes) {
    const real = unzipSync(readFileSync(realData('feeds/geocode/tl_2021_30059_addrfeat.zip')));
    const members = ['shp', 'dbf'].map((ending) => [
      `tl_2021_${county}_addrfeat.${ending}`,
      change(ending, Buffer.from(real[`tl_2021_30059_addrfeat.${ending}`])),
    ]);
    return saved('county.zip', zipSync(Object.fromEntries(members), { level: 0 }));
  }

  test.each([
    ['dbf', 'in half', (bytes) => bytes.length / 2],
    ['dbf', 'after a record', (bytes) => bytes.readUInt16LE(8) + 100 * bytes.readUInt16LE(10)],
    ['shp', 'after a record', (bytes) => 108 + 2 * bytes.readUInt32BE(104)],
    ['shp', 'to nothing', () => 0],
  ])('a .%s cut %s is refused', async (damaged, _, lengthOf) => {
    const zip = countyZip('30059', (ending, bytes) =>
      ending === damaged ? bytes.subarray(0, lengthOf(bytes)) : bytes,
    );
    await expect(readTiger(zip)).rejects.toThrow(`its .${damaged} is cut short`);
  });

  test('a write that the system refuses is named, with its folder', async () => {
    const mirror = await loopbackServer();
    const out = join(folder.path, 'limited');
    const words = ['addresses', countyZip('30059'), '--places', saved('places.txt', CANON_CITY)];
    const command = [process.execPath, '--import', 'tsx', 'backend/pipeline/cli.ts', ...words];
    // Under the limit, tsx would leave files cut short in its cache.
    const env = { ...process.env, TSX_DISABLE_CACHE: '1', UPSTREAM_MIRROR: mirror.url };
    const run = spawnSync('sh', ['-c', 'ulimit -f 64; exec "$0" "$@"', ...command, '--out', out], {
      env,
    });
    mirror.close();
    expect([run.status, String(run.stderr)]).toEqual([
      1,
      `Cannot write in ${out}: the disk is full, over a limit or failing\n`,
    ]);
  });

  test("two runs at once keep both counties, and clear a killed run's lock and scratch", async () => {
    const [out, TMPDIR] = ['out', 'tmp'].map((name) => join(folder.path, name));
    const living = `isogon-scratch-${process.pid}-a`;
    const ended = `isogon-scratch-${spawnSync(process.execPath, ['-v']).pid}-a`;
    for (const path of [join(out, '.lock'), join(TMPDIR, living), join(TMPDIR, ended)]) {
      mkdirSync(path, { recursive: true });
    }
    utimesSync(join(out, '.lock'), 0, 0);
    writeFileSync(join(out, `.draft-${randomUUID()}`), '');

    const options = ['--places', saved('places.txt', CANON_CITY), '--out', out];
    await Promise.all(
      ['30059', '56001'].map((county) =>
        // Several copies keep each run at work long enough to meet the other.
        buildPackages(['addresses', ...Array(8).fill(countyZip(county)), ...options], { TMPDIR }),
      ),
    );
    const index = new Sqlite(readFileSync(join(out, 'addresses.sqlite')));
    const counties = index.prepare('SELECT DISTINCT county FROM ranges ORDER BY 1').pluck().all();
    expect(counties).toEqual(['30059', '56001']);
    expect(readdirSync(out)).toEqual(['addresses.sqlite']);
    expect(readdirSync(TMPDIR).filter((name) => name.startsWith('isogon'))).toEqual([living]);
  });
});
