import { readFileSync, rmSync, truncateSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { zipSync } from 'fflate';
import { editionInEffect } from '@/utils/cycles';
import { readManifest } from '../../../backend/formats/manifestFile';
import { trying } from '../../../backend/pipeline/build/sourceCache';
import { publishDatabase } from '../../../backend/pipeline/database/writeDatabase';
import { publishPackage } from '../../../backend/pipeline/publish';
import { scratchFolder } from '../../support/commands';
import { governmentMirror } from '../../support/governmentMirror';
import {
  csvText,
  latin1Csv,
  nasrCut,
  ourAirportsCut,
  redated,
  saveTables,
} from '../../support/nasrTables';
import { describeOnRealData } from '../../support/realData';

const TODAY = '2026-11-01';
const NASR = 'nfdc.faa.gov/webContent/28DaySub/extra/29_Oct_2026_CSV.zip';
const NEXT_NASR = 'nfdc.faa.gov/webContent/28DaySub/extra/26_Nov_2026_CSV.zip';
const DOF = 'aeronav.faa.gov/Obst_Data/DAILY_DOF_CSV.ZIP';
const OURAIRPORTS = 'davidmegginson.github.io/ourairports-data';

function dofZip(count, aglFt = 900) {
  const rows = Array.from({ length: count }, (_, at) => `53-00000${at},47,-122,${aglFt},1200\n`);
  return zipSync({ 'DOF.CSV': Buffer.from(`OAS,LATDEC,LONDEC,AGL,AMSL\n${rows.join('')}`) });
}

test('a failed write names the folder and the cause, and keeps the downloads', async () => {
  const { path: out, remove } = scratchFolder();
  const download = join(out, 'source.zip');
  await writeFile(download, 'whole');
  const full = Object.assign(new Error('write failed'), { code: 'ENOSPC' });
  const publish = () => publishPackage(out, 'sqlite', () => Promise.reject(full));
  await expect(trying([download], publish)).rejects.toThrow(
    `Cannot write in ${out}: the disk is full`,
  );
  expect(readFileSync(download, 'utf8')).toBe('whole');
  remove();
});

describeOnRealData("`build`'s database", () => {
  let tables, foreign, mirror;
  beforeAll(() => {
    tables = nasrCut(/"(SEATTLE|SEA|SUMMA)"/);
    foreign = saveTables(ourAirportsCut(), (rows) => csvText(rows));
  });

  const nasrZip = (change = (rows) => rows, day = '2026/10/29', own = tables) =>
    zipSync(
      saveTables(own, (rows, name) => latin1Csv(redated(day, '2026/10/29')(change(rows, name)))),
      { level: 0 },
    );
  const halving = (table) => (rows, name) =>
    name === `${table}.csv` ? rows.slice(0, rows.length / 2) : rows;
  const wholeSources = () => ({
    [NASR]: nasrZip(),
    [DOF]: dofZip(10),
    ...Object.fromEntries(
      Object.entries(foreign).map(([name, text]) => [`${OURAIRPORTS}/${name}`, text]),
    ),
  });

  beforeEach(async () => {
    const rowsOf = (table) => [table, tables[`${table}.csv`].length - 1];
    mirror = await governmentMirror(wholeSources(), {
      NASR: Object.fromEntries(['APT_RWY_END', 'APT_RMK', 'FRQ'].map(rowsOf)),
      Obstacles: { obstacles: 10 },
      OurAirports: { airports: 3 },
    });
  });
  afterEach(() => mirror.close());

  /** The mirror has no charts, nor the sources of other parts. */
  async function build(cycle?) {
    const { ids, failures } = await mirror.build({ region: 'Wichita' }, TODAY, cycle);
    const own = failures.filter(({ name }) => /^(NASR|Obstacles|OurAirports)$/.test(name));
    return { ids, lacks: own.map(({ name, cause }) => `${name}: ${cause}`) };
  }
  const publishedPath = () => join(mirror.out, readManifest(mirror.out).packages[0].url);
  const holdings = () =>
    new Sqlite(readFileSync(publishedPath()))
      .prepare(
        `SELECT (SELECT count(*) FROM runways JOIN airports ON id = airportId WHERE ident = 'SEA') AS seaRunways,
          (SELECT count(*) FROM obstacles) AS obstacles,
          (SELECT count(*) FROM airports WHERE ident = 'MMUN') AS cancun`,
      )
      .get();
  const WHOLE = { seaRunways: 3, obstacles: 10, cancun: 1 };

  async function expectRerunToMend() {
    Object.assign(mirror.files, wholeSources());
    expect(await build()).toEqual({ ids: ['database-nationwide-2611'], lacks: [] });
    expect(holdings()).toEqual(WHOLE);
    expect(await build()).toEqual({ ids: [], lacks: [] });
  }

  test.each([
    ['APT_RWY', /APT_RWY_END.csv: .* match nothing/],
    ['APT_RWY_END', /cut short: APT_RWY_END has \d+ rows/],
    ['FRQ', /cut short: FRQ has \d+ rows/],
  ])('is refused with %s cut at a line end, even on a first build', async (table, cause) => {
    mirror.files[NASR] = nasrZip(halving(table));
    await expect(build()).rejects.toThrow(cause);
    expect(mirror.listed()).toEqual([]);
    await expectRerunToMend();
  });

  test.each([
    ['half of the obstacles', DOF, dofZip(5), /^Obstacles: .* has 5 rows/, { obstacles: 0 }],
    ['no tall obstacle', DOF, dofZip(5, 100), /^Obstacles: .* has 0 rows/, { obstacles: 0 }],
    ['OurAirports down', `${OURAIRPORTS}/runways.csv`, 503, /^OurAirports: .*503/, { cancun: 0 }],
    ['OurAirports gone', `${OURAIRPORTS}/airports.csv`, 404, /^OurAirports: .*404/, { cancun: 0 }],
    ['a web page for a table', `${OURAIRPORTS}/runways.csv`, '<html>', /no header/, { cancun: 0 }],
  ])(
    'goes without the part given %s, says so, and gains it on a rerun',
    async (_, path, answer, cause, gap) => {
      mirror.files[path] = answer;
      const lacks = [expect.stringMatching(cause)];
      expect(await build()).toEqual({ ids: ['database-nationwide-2611'], lacks });
      expect(holdings()).toEqual({ ...WHOLE, ...gap });
      expect(await build()).toEqual({ ids: [], lacks });
      await expectRerunToMend();
    },
  );

  test('goes without remarks that the zip lacks, and gains them on a rerun', async () => {
    const { 'APT_RMK.csv': _, ...others } = tables;
    mirror.files[NASR] = nasrZip(undefined, undefined, others);
    expect((await build()).lacks).toEqual([expect.stringMatching(/^NASR: its zip lacks APT_RMK/)]);
    await expectRerunToMend();
  });

  test('never trades a part that it has for one that it lacks', async () => {
    mirror.files[`${OURAIRPORTS}/airports.csv`] = 404;
    await build();
    rmSync(mirror.cache, { recursive: true });
    Object.assign(mirror.files, wholeSources(), { [DOF]: 404 });
    expect((await build()).ids).toEqual([]);
    expect(holdings()).toEqual({ ...WHOLE, cancun: 0 });
  });

  test('holds back no chart while it only waits to be completed', async () => {
    mirror.files[DOF] = 404;
    await build();
    rmSync(mirror.cache, { recursive: true });
    mirror.files[NASR] = 404;
    await build();
    expect(mirror.requests).toContainEqual(expect.stringMatching(/Wichita\.zip$/));
  });

  test('is mended after its file was cut to 1,000 bytes', async () => {
    await build();
    truncateSync(publishedPath(), 1000);
    await expectRerunToMend();
  });

  test('replaces a gutted one that is already published', async () => {
    const edition = editionInEffect('database', Date.parse(TODAY));
    await publishDatabase(mirror.out, { edition, credit: 'FAA', airports: [], waypoints: [] });
    await expectRerunToMend();
  });

  test.each([
    ['has lost contacts', halving('APT_CON'), '2026/11/26', /APT_CON has \d+ rows, under 90%/],
    ['is of the last cycle', undefined, '2026/10/29', 'holds cycle 2611, not 2612'],
  ])('is refused for the next cycle if NASR %s', async (_, change, day, cause) => {
    await build();
    mirror.files[NEXT_NASR] = nasrZip(change, day);
    await expect(build('next')).rejects.toThrow(cause);
    expect(mirror.listed()).toEqual(['database-nationwide-2611']);
  });
});
