import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { parse } from 'csv-parse/sync';
import { buildDatabase } from '../../../backend/pipeline/database/buildDatabase';
import { scratchFolder } from '../../support/commands';
import { describeOnRealData, realData } from '../../support/realData';

const NATIONWIDE = realData('feeds/nasr/2026-02-19');

const quoted = (cell) => `"${cell.replaceAll('"', '""')}"`;
const plain = (rows, end = '\n', between = ',') =>
  Buffer.from(rows.map((cells) => cells.map(quoted).join(between) + end).join(''), 'latin1');

describeOnRealData('importing NASR', () => {
  let folder, tables;
  let builds = 0;
  beforeAll(() => {
    folder = scratchFolder();
    tables = readdirSync(NATIONWIDE)
      .filter((name) => name.endsWith('.csv.gz'))
      .map((name) => {
        const bytes = gunzipSync(readFileSync(join(NATIONWIDE, name)));
        return [name.replace('.gz', ''), parse(bytes, { encoding: 'latin1', to: 60 })];
      });
  });
  afterAll(() => folder.remove());

  async function build(sources) {
    const out = join(folder.path, `out-${++builds}`);
    const listing = await buildDatabase({ ...sources, out });
    const database = new Sqlite(readFileSync(join(out, listing.url)));
    return { ...listing, all: (sql) => database.prepare(sql).all() };
  }

  /** From the first rows of each real table, as `save` writes them. */
  function buildSaved(save) {
    const nasr = join(folder.path, `nasr-${builds}`);
    mkdirSync(nasr);
    for (const [name, rows] of tables) writeFileSync(join(nasr, name), save(rows));
    return build({ nasr });
  }

  test.each([
    ['CRLF', (rows) => plain(rows, '\r\n')],
    ['a BOM', (rows) => `\uFEFF${plain(rows).toString('latin1')}`],
    ['semicolons', (rows) => plain(rows, '\n', ';')],
    ['tabs', (rows) => plain(rows, '\n', '\t')],
    ['reordered columns', (rows) => plain(rows.map((cells) => cells.toReversed()))],
    ['blank rows', (rows) => plain(rows.flatMap((cells) => [[], cells, cells.map(() => '')]))],
    ['a title', (rows) => plain([['NASR export'], ...rows])],
  ])('tables with %s give the same database, byte for byte', async (_, save) => {
    const clean = await buildSaved((rows) => plain(rows));
    expect(clean.all('SELECT id FROM airports')).toHaveLength(59);
    expect((await buildSaved(save)).checksum).toBe(clean.checksum);
  });

  test('a missing column is named, and nothing is published', async () => {
    const without = (rows) =>
      plain(rows.map((cells) => cells.filter((_, at) => rows[0][at] !== 'RWY_LEN')));
    await expect(buildSaved(without)).rejects.toThrow('APT_RWY.csv: the column RWY_LEN is missing');
    expect(existsSync(join(folder.path, `out-${builds}`, 'manifest.json'))).toBe(false);
  });

  test('a table cut off after its header is refused', async () => {
    const cutOff = (rows) => plain(rows[0].includes('RWY_LEN') ? [rows[0]] : rows);
    await expect(buildSaved(cutOff)).rejects.toThrow('APT_RWY.csv: it has a header but no rows');
  });

  test('a runway reads the same in both layouts, though its lights moved a column', async () => {
    const abbeville =
      "SELECT ids, lengthFt, widthFt, lighted, lights FROM runways JOIN airports ON id = airportId WHERE ident = '0J0'";
    const older = await buildSaved((rows) => plain(rows));
    const newer = await build({ nasr: realData('feeds/nasr/2026-09-03-first-rows') });
    expect([older.cycle, newer.cycle]).toEqual(['2602', '2609']);
    const runway = {
      ids: '18/36',
      lengthFt: 5000,
      widthFt: 75,
      lighted: 1,
      lights: expect.stringMatching(/^med/i),
    };
    for (const database of [older, newer]) expect(database.all(abbeville)).toEqual([runway]);
  });

  describe('the whole country, with OurAirports and obstacles', () => {
    let database;
    beforeAll(async () => {
      database = await build({
        nasr: NATIONWIDE,
        dof: realData('feeds/dof/DOF_250119'),
        ourairports: realData('feeds/ourairports'),
      });
    });

    test('has every facility and tall obstacle in under 30 MB', () => {
      expect(database.all('SELECT count(faaId) AS count FROM airports')).toEqual([
        { count: 19_606 },
      ]);
      expect(database.all('SELECT count(*) AS count FROM obstacles')).toEqual([{ count: 10_736 }]);
      expect(database.sizeBytes).toBeLessThan(30e6);
    });

    test.each([
      ['CYVR', 49.194, -123.184],
      ['CYYZ', 43.677, -79.631],
      ['MYNN', 25.039, -77.466],
      ['TJSJ', 18.439, -66.002],
      ['MUHG', 20.785, -76.315],
    ])('has %s once, whichever sources list it', (icaoId, lat, lon) => {
      const near = `abs(lat - ${lat}) < 0.015 AND abs(lon - (${lon})) < 0.015`;
      expect(
        database.all(`SELECT icaoId FROM airports WHERE type = 'airport' AND ${near}`),
      ).toEqual([{ icaoId }]);
    });

    test('has no row that OurAirports marks as a mistake', () => {
      expect(
        database.all(
          "SELECT name FROM airports WHERE name LIKE '%duplicate%' OR name LIKE '%delete%'",
        ),
      ).toEqual([]);
    });

    test('keeps contacts only for public fields', () => {
      const uses = database.all(
        `SELECT DISTINCT isPublic FROM airports JOIN directory ON id = airportId WHERE notes LIKE '%"contacts"%'`,
      );
      expect(uses).toEqual([{ isPublic: 1 }]);
    });
  });
});
