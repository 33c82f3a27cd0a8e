import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { zipSync } from 'fflate';
import { readManifest } from '../../../backend/formats/manifestFile';
import { buildDatabase } from '../../../backend/pipeline/database/buildDatabase';
import { NATIONAL_COUNTS } from '../../../backend/pipeline/database/nationalCounts';
import { readRowCounts, shortTables } from '../../../backend/pipeline/database/rowCounts';
import { scratchFolder } from '../../support/commands';
import { writeInputs } from '../../support/elevation';
import {
  csvText,
  inColumn,
  latin1Csv,
  nasrCut,
  ourAirportsCut,
  saveTables,
} from '../../support/nasrTables';
import { nationwideDatabase } from '../../support/nationwide';
import { describeOnRealData, realData } from '../../support/realData';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const NUMBER = /^-?\d+\.?\d*$/;

const asNumbers = inColumn(/./, (cell) => (NUMBER.test(cell) ? String(Number(cell)) : cell));
const withDecimalCommas = inColumn(/^(SITE_NO|ELEV|FREQ)$|_(DECIMAL|deg|mhz)$/, (cell) =>
  NUMBER.test(cell) ? cell.replace('.', ',') : cell,
);
const runwaysAsDates = inColumn(/^(RWY_ID|ELEMENT)$/, (cell) =>
  cell.replace(/^(0\d|1[0-2])\/(\d\d)$/, (_, month, day) => `${day}-${MONTHS[month - 1]}`),
);
const dated = (day) => inColumn(/^EFF_DATE$/, () => day);

function opened(out) {
  const [listing] = readManifest(out).packages;
  const path = join(out, listing.url);
  const database = new Sqlite(readFileSync(path));
  return { ...listing, path, all: (sql) => database.prepare(sql).all() };
}

describeOnRealData('importing NASR', () => {
  let folder, tables, foreign, clean, said;
  let builds = 0;
  beforeAll(async () => {
    folder = scratchFolder();
    tables = nasrCut(/"(SEATTLE|ABBEVILLE|DEXTER|SEA|SUMMA)"|JOS\xC9/);
    foreign = ourAirportsCut();
    said = jest.spyOn(console, 'error').mockImplementation(() => {});
    clean = await buildSaved();
  });
  afterAll(() => {
    said.mockRestore();
    folder.remove();
  });

  async function build(sources) {
    const out = join(folder.path, `out-${++builds}`);
    await buildDatabase({ ...sources, out });
    return opened(out);
  }

  const folderOf = (files) => dirname(writeInputs(folder.path, files)[0]);
  const buildSaved = (save = (rows) => latin1Csv(rows), saveForeign = (rows) => csvText(rows)) =>
    build({
      nasr: folderOf(saveTables(tables, save)),
      ourairports: folderOf(saveTables(foreign, saveForeign)),
    });
  /** With one table changed, of either source. */
  function buildWith(table, change) {
    const changed = (rows, name) => (name === `${table}.csv` ? change(rows) : rows);
    return buildSaved(
      (rows, name) => latin1Csv(changed(rows, name)),
      (rows, name) => csvText(changed(rows, name)),
    );
  }

  test.each([
    ['CRLF', (rows) => latin1Csv(rows, '\r\n')],
    ['a BOM', (rows) => `\uFEFF${csvText(rows)}`],
    ['UTF-16', (rows) => Buffer.from(`\uFEFF${csvText(rows, '\r\n', '\t')}`, 'utf16le')],
    ['semicolons and decimal commas', (rows) => latin1Csv(withDecimalCommas(rows), '\n', ';')],
    ['tabs', (rows) => latin1Csv(rows, '\n', '\t')],
    ['reordered columns', (rows) => latin1Csv(rows.map((cells) => cells.toReversed()))],
    ['blank rows', (rows) => latin1Csv(rows.flatMap((cells) => [[], cells, cells.map(() => '')]))],
    ['a title', (rows) => latin1Csv([['NASR export'], ...rows])],
  ])('tables with %s give the same database, byte for byte', async (_, save) => {
    expect((await buildSaved(save)).checksum).toBe(clean.checksum);
  });

  test.each([
    ['APT_RWY', 'its numbers stripped of zeros and points', asNumbers],
    ['APT_RWY_END', 'its numbers stripped of zeros and points', asNumbers],
    ['APT_BASE', 'its numbers stripped of zeros and points', asNumbers],
    ['APT_RWY', 'runways taken for dates', runwaysAsDates],
    ['APT_RWY_END', 'runways taken for dates', runwaysAsDates],
    ...['2/19/2026', '19.02.26', '19-Feb-26', '2026-02-19 00:00:00'].map((day) => [
      'APT_BASE',
      `the date ${day}`,
      dated(day),
    ]),
    ['airports', 'ids that end in .0', inColumn(/^id$/, (id) => `${id}.0`)],
    ['runways', 'ids and flags that end in .0', inColumn(/_ref|lighted|closed/, (id) => `${id}.0`)],
    [
      'runways',
      'lengths like 11 000',
      inColumn(/^length/, (feet) => feet.replace(/...$/, '\u00A0$&')),
    ],
    ['APT_BASE', 'no-break spaces', inColumn(/NAME$/, (name) => name.replaceAll(' ', '\u00A0'))],
    ['airport-frequencies', 'decimal commas', withDecimalCommas],
  ])('%s with %s gives the same database', async (table, _, change) => {
    const rows = { ...tables, ...foreign }[`${table}.csv`];
    expect(change(rows)).not.toEqual(rows);
    const database = await buildWith(table, change);
    const lengths = (ident) =>
      database
        .all(
          `SELECT lengthFt FROM runways JOIN airports ON id = airportId WHERE ident = '${ident}'`,
        )
        .map(({ lengthFt }) => lengthFt);
    expect(lengths('SEA')).toEqual([11_901, 9426, 8500]);
    expect(lengths('CYUL')).toEqual([11_000, 9600]);
    expect(database.checksum).toBe(clean.checksum);
  });

  test('a runway that a spreadsheet saved as 6.0 is 06', async () => {
    const database = await buildWith(
      'runways',
      inColumn(/^le_ident$/, (id) => id.replace('06L', '6.0')),
    );
    expect(database.all('SELECT ids FROM runways WHERE lengthFt = 11000')).toContainEqual({
      ids: '06/24R',
    });
  });

  test('a zip whose members are named with backslashes is read', async () => {
    const members = Object.entries(tables).map(([name, rows]) => [`CSV\\${name}`, latin1Csv(rows)]);
    const [nasr] = writeInputs(folder.path, { 'nasr.zip': zipSync(Object.fromEntries(members)) });
    const ourairports = folderOf(saveTables(foreign, (rows) => csvText(rows)));
    expect((await build({ nasr, ourairports })).checksum).toBe(clean.checksum);
  });

  test.each([
    [
      'APT_RWY',
      /APT_RWY.csv: the column RWY_LEN is missing/,
      (rows) => rows.map((cells) => cells.filter((_, at) => rows[0][at] !== 'RWY_LEN')),
    ],
    ['APT_RWY', /APT_RWY.csv: it has a header but no rows/, (rows) => rows.slice(0, 1)],
    ['APT_RWY', /APT_RWY_END.csv: .* match nothing/, (rows) => rows.slice(0, 9)],
    ['APT_BASE', /APT_RWY.csv: .* match nothing/, (rows) => rows.slice(0, 9)],
    ['airports', /runways.csv: .* match nothing/, (rows) => rows.slice(0, 2)],
    ['APT_RWY', /row 2: RWY_LEN is "5.000"/, inColumn(/^RWY_LEN$/, () => '5.000')],
    ['runways', /row 2: length_ft is "5,000"/, inColumn(/^length_ft$/, () => '5,000')],
    ['APT_BASE', /ARPT_ID is "100": a spreadsheet/, inColumn(/^ARPT_ID$/, () => '100')],
    [
      'FRQ',
      /FRQ.csv: row 2: it is of 2026-01-22 and APT_BASE.csv of 2026-02-19/,
      dated('2026/01/22'),
    ],
    ['WXL_SVC', /WXL_SVC.csv: row 2: it is of 2025-11-27/, dated('2025/11/27')],
    ['APT_BASE', /EFF_DATE is "46072"/, dated('46072')],
    ['airports', /no open field whose continent is "NA"/, inColumn(/^continent$/, () => '')],
  ])('a bad %s is refused with %s, and nothing is published', async (table, cause, change) => {
    await expect(buildWith(table, change)).rejects.toThrow(cause);
    expect(existsSync(join(folder.path, `out-${builds}`))).toBe(false);
  });

  test.each(['9/3/2026', '3/9/2026'])('%s is the day on which a cycle starts', async (day) => {
    expect((await buildSaved((rows) => latin1Csv(dated(day)(rows)))).cycle).toBe('2609');
  });

  test('a remark about no facility is reported', async () => {
    const stray = (rows) => inColumn(/^SITE_NO$/, () => '99999.9')(rows.slice(0, 2));
    await buildWith('APT_RMK', stray);
    expect(said).toHaveBeenCalledWith(
      'APT_RMK.csv: 1 of its 1 rows, from row 2, match nothing in the other tables and are left out',
    );
  });

  test('accents are kept, and text in the other encoding is refused by name', async () => {
    expect(clean.all("SELECT city FROM airports WHERE ident = 'MMUN'")).toEqual([
      { city: 'Cancún' },
    ]);
    await expect(buildSaved((rows) => csvText(rows))).rejects.toThrow(
      /\.csv: row \d+: it is in UTF-8 with no byte-order mark/,
    );
    await expect(buildSaved(undefined, (rows) => latin1Csv(rows))).rejects.toThrow(
      'airports.csv: it is not in UTF-8',
    );
  });

  test('a runway reads the same in both layouts, though its lights moved a column', async () => {
    const abbeville =
      "SELECT ids, lengthFt, widthFt, lighted, lights FROM runways JOIN airports ON id = airportId WHERE ident = '0J0'";
    const older = clean;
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
      database = opened(await nationwideDatabase());
    });

    test('has the rows that `build` expects of the nation, in every table that it expects', () => {
      const counts = readRowCounts(database.path);
      for (const [part, usual] of Object.entries(NATIONAL_COUNTS)) {
        // Of the stadiums, the real files have only Seattle's three.
        const short = part === 'Stadiums' ? ['stadiums'] : [];
        expect(shortTables(counts[part] ?? {}, usual)).toEqual(short);
        expect(Object.keys(usual).sort()).toEqual(Object.keys(counts[part]).sort());
      }
    });

    test('has every facility and tall obstacle in under 50 MB', () => {
      expect(database.all('SELECT count(faaId) AS count FROM airports')).toEqual([
        { count: 19_606 },
      ]);
      expect(database.all('SELECT count(*) AS count FROM obstacles')).toEqual([{ count: 9577 }]);
      expect(database.sizeBytes).toBeLessThan(50e6);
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
