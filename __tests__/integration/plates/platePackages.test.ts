import { cpSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { createPlateLibrary } from '@/services/plateLibrary/plateLibrary';
import { plateRegion } from '@/utils/plateRegion';
import { readManifest } from '../../../backend/formats/manifestFile';
import { buildPlates } from '../../../backend/pipeline/plates/buildPlates';
import { openPhone } from '../../../dev/node/phone';
import { buildPackages, scratchFolder } from '../../support/commands';
import { manualClock } from '../../support/fakePorts';
import {
  approachPage,
  diagramPage,
  FIELD,
  metafileOf,
  pdfOf,
  RUNWAY_ENDS,
  textPage,
} from '../../support/platePdfs';

const AUBURN = { faaId: 'AUN', state: 'CA', ...FIELD };
const UNALAKLEET = { faaId: 'UNK', state: 'AK', lat: 63.89, lon: -160.8 };
const LINCOLN = { faaId: 'LHM', state: 'CA', lat: 38.91, lon: -121.35 };
const GEORGETOWN = { faaId: 'E36', state: 'CA', lat: 38.92, lon: -120.86 };
const OVER_THE_BORDER = { faaId: 'MEV', state: 'NV', lat: 39, lon: -119.75 };

const scratch = scratchFolder();
const at = (name) => join(scratch.path, name);
const sources = { metafile: at('metafile.xml'), pdfs: at('pdfs'), nasr: at('nasr') };
let run, library;

function writeFolder(folder, files) {
  mkdirSync(folder, { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
}

/** Reads a folder's packages through `alter`, which stands for what storage may do to them. */
function libraryOn(folder, alter = (bytes) => bytes) {
  const { packages } = readManifest(folder);
  const files = new Map(
    packages.map((edition) => [edition, alter(readFileSync(join(folder, edition.url)))]),
  );
  const reader = (edition) => ({
    read: async (from, length) => files.get(edition).subarray(from, from + length),
  });
  return createPlateLibrary({
    packages: { inUse: { getState: () => ({ packages }) }, reader, reportDamage() {} },
  });
}

const plateAt = async (airport, name, from = library) =>
  (await from.platesOf(airport)).plates.find((plate) => plate.name === name);

beforeAll(async () => {
  const table = (columns, rows) =>
    [`EFF_DATE,SITE_NO,SITE_TYPE_CODE,${columns}`, ...rows.map((row) => `2026/10/29,${row}`)].join(
      '\n',
    );
  writeFolder(sources.nasr, {
    'APT_BASE.csv': table(
      'ARPT_ID,ICAO_ID,ARPT_NAME,STATE_CODE,LAT_DECIMAL,LONG_DECIMAL',
      [AUBURN, UNALAKLEET, LINCOLN, GEORGETOWN, OVER_THE_BORDER].map(
        ({ faaId, state, lat, lon }) => `${faaId},A,${faaId},,,${state},${lat},${lon}`,
      ),
    ),
    'APT_RWY.csv': table('RWY_ID,RWY_LEN,RWY_WIDTH', ['AUN,A,01/19,6000,100']),
    'APT_RWY_END.csv': table(
      'RWY_ID,RWY_END_ID,LAT_DECIMAL,LONG_DECIMAL',
      RUNWAY_ENDS.map(({ lat, lon }, end) => `AUN,A,01/19,${end},${lat},${lon}`),
    ),
  });
  const words = await pdfOf(textPage('Climb on runway heading'));
  writeFolder(sources.pdfs, {
    'r28.pdf': await pdfOf(approachPage()),
    'AD.PDF': await pdfOf(diagramPage()),
    'SID.PDF': words,
    'SID_C.PDF': words,
    'CUT.PDF': words.subarray(0, 400),
    'PORTAL.PDF': '<html>Sign in</html>',
    'TO.PDF': await pdfOf(
      textPage('UNALAKLEET (UNK) (PAUN)'),
      textPage(
        'LINCOLN RGNL (LHM)\nRwy 15, turn left direct Auburn (AUN) and hold.\n(AUN) VORTAC R-120',
      ),
      textPage('AUBURN, CA\nAUBURN MUNI (AUN)'),
    ),
  });
  const takeoff = ['MIN', 'TAKEOFF MINIMUMS', 'TO.PDF'];
  const index = `<airports from_edate="0901Z 12/24/26" to_edate="0901Z 02/18/27"><location>
    <airport><aptid>E36</aptid><pages><pdf>sw_1.pdf</pdf><pdf>sw_2.pdf</pdf></pages></airport>
    <airport><aptid/><navidname>CAÑON</navidname><pages><pdf>sw_9.pdf</pdf></pages></airport></location></airports>`;
  writeFolder(scratch.path, {
    'supplement.zip': zipSync({
      'afd_24DEC2026.xml': Buffer.from(index, 'latin1'),
      'SW_1.PDF': words,
      'sw_2.pdf': words,
    }),
    'metafile.xml': metafileOf({
      'AK UNK PAUN': [takeoff],
      'CA AUN KAUN': [
        takeoff,
        [
          'IAP',
          'RNAV (GPS) RWY 28',
          'R28.PDF',
          '<amdtnum>0A</amdtnum><amdtdate>6/7/2021</amdtdate>',
        ],
        ['IAP', 'VOR RWY 07', 'SID.PDF', '<useraction>D</useraction>'],
        ['IAP', 'NDB RWY 07', 'DEL_APT_SERVED.PDF'],
        ['DP', 'THREE RIVERS FOUR (RNAV), CONT.1', 'SID_C.PDF'],
        ['DP', 'THREE RIVERS FOUR (RNAV)', 'SID.PDF'],
        ['APD', 'AIRPORT DIAGRAM', 'AD.PDF'],
      ],
      'CA LHM KLHM': [
        takeoff,
        ['STR', 'GOLD ONE', 'SID.PDF'],
        ['STR', 'GOLD ONE, CONT.1', 'CUT.PDF'],
        ['IAP', 'ILS RWY 15', 'PORTAL.PDF'],
        ['NEW', 'SOMETHING ELSE', '../absent.pdf'],
      ],
      'CA MEV KMEV': [takeoff],
    }),
  });
  const options = Object.entries({ ...sources, supplement: at('supplement.zip'), out: at('out') });
  run = await buildPackages(['plates', ...options.flatMap(([name, path]) => [`--${name}`, path])]);
  library = libraryOn(at('out'));
});

afterAll(scratch.remove);

test('a build reports its counts and names each bad PDF', () => {
  expect(JSON.parse(run.stdout)).toEqual({ listed: 10, present: 9, pages: 9, georeferenced: 2 });
  expect(run.stderr).toContain('CUT.PDF (LHM GOLD ONE): it is cut short');
  expect(run.stderr).toContain('PORTAL.PDF (LHM ILS RWY 15): it is not a PDF');
  expect(readManifest(at('out')).packages.map(({ id }) => id)).toEqual([
    'plates-alaska-2613',
    'plates-california-2613',
    'diagrams-california-2613',
  ]);
});

test('a phone lists both packages as one, with continuations joined and deletions gone', async () => {
  const phone = await openPhone({
    packagesDir: at('out'),
    clock: manualClock('2027-01-07T12:00:00Z'),
  });
  const onPhone = createPlateLibrary(phone);
  const found = await onPhone.platesOf(AUBURN);
  expect(found).toMatchObject({
    plates: [
      { procType: 'diagram', edition: { kind: 'diagrams', expiresAt: '2027-01-21T09:01:00.000Z' } },
      { procType: 'approach', runway: '28', amendment: 'Orig-A', amendedOn: '2021-06-07' },
      { name: 'THREE RIVERS FOUR (RNAV)', amendment: '4', pages: [{}, {}], geoRef: null },
      { category: 'takeoffMinimums' },
    ],
    leftOut: [],
    missing: [],
    unreadable: [],
  });
  const { a, b, c, d, e, f } = found.plates[0].geoRef;
  expect([a * 190 + b * 320 + c, d * 190 + e * 320 + f]).toEqual([
    expect.closeTo(FIELD.lon, 4),
    expect.closeTo(FIELD.lat, 4),
  ]);
  expect(await sharp(await onPhone.pageImage(found.plates[2], 1)).metadata()).toMatchObject({
    width: 1614,
    height: 2475,
  });
  phone.remove();
});

test("takeoff minimums for KAUN open at California's page with PAUN installed", async () => {
  const [auburn, lincoln, unalakleet] = await Promise.all(
    [AUBURN, LINCOLN, UNALAKLEET].map((airport) => plateAt(airport, 'TAKEOFF MINIMUMS')),
  );
  expect(auburn).toMatchObject({ openAt: 2, edition: { region: 'California' } });
  expect(unalakleet).toMatchObject({ openAt: 0, edition: { region: 'Alaska' } });
  expect(lincoln).toMatchObject({ openAt: 1, pages: auburn.pages });
});

test('the new cycle lists exactly Y and Z, and a renumbered SID keeps its id', async () => {
  const charts = [
    ['IAP', 'RNAV (GPS) Y RWY 28', 'SID.PDF'],
    ['IAP', 'RNAV (GPS) Z RWY 28', 'SID.PDF'],
    ['DP', 'THREE RIVERS FIVE (RNAV)', 'SID.PDF'],
  ];
  writeFileSync(
    at('next.xml'),
    `\uFEFF${metafileOf({ 'CA AUN KAUN': charts }, ['01/21/27', '02/18/27'])}`,
  );
  cpSync(at('out'), at('both'), { recursive: true });
  await buildPlates({ ...sources, metafile: at('next.xml'), out: at('both') });
  const phone = await openPhone({
    packagesDir: at('both'),
    clock: manualClock('2027-01-21T09:02:00Z'),
  });
  const next = createPlateLibrary(phone);

  const approaches = (await next.platesOf(AUBURN)).plates.filter(
    ({ category }) => category === 'approach',
  );
  expect(approaches.map(({ name }) => name)).toEqual([
    'RNAV (GPS) Y RWY 28',
    'RNAV (GPS) Z RWY 28',
  ]);
  const [four, five] = [
    await plateAt(AUBURN, 'THREE RIVERS FOUR (RNAV)'),
    await plateAt(AUBURN, 'THREE RIVERS FIVE (RNAV)', next),
  ];
  expect(five.id).toBe(four.id);
  expect(five.pages[0].revision).not.toBe(four.pages[0].revision);
  phone.remove();
});

test('what is lacking is named, and never shown as none', async () => {
  expect((await library.platesOf(LINCOLN)).leftOut).toEqual(['ILS RWY 15', 'SOMETHING ELSE']);
  expect(await plateAt(LINCOLN, 'GOLD ONE')).toMatchObject({
    procType: 'arrival',
    missingFiles: 1,
  });
  expect((await library.platesOf(UNALAKLEET)).missing).toEqual([
    { kind: 'diagrams', region: 'Alaska' },
  ]);
  expect(await library.platesOf(OVER_THE_BORDER)).toMatchObject({
    plates: [{ openAt: null, edition: { region: 'California' } }],
    missing: [{ kind: 'diagrams', region: 'Nevada' }],
  });
});

test('a field with no procedures still has its Chart Supplement pages', async () => {
  expect((await library.platesOf(GEORGETOWN)).plates).toMatchObject([
    { category: 'supplement', pages: [{}, {}], edition: { kind: 'diagrams' } },
  ]);
});

test.each([
  [{ faaId: 'GUM', state: 'GU', lat: 13.48, lon: 144.8 }, 'Pacific Territories'],
  [{ faaId: 'PPG', state: 'AS', lat: -14.33, lon: -170.71 }, 'Pacific Territories'],
  [{ faaId: 'SJU', state: 'PR', lat: 18.44, lon: -66 }, 'Puerto Rico'],
  [{ faaId: 'CYVR', state: 'BC', lat: 49.19, lon: -123.18 }, null],
])('the plates of %j are in the region %s', (airport, region) => {
  expect(plateRegion(airport)).toBe(region);
});

test('a damaged byte anywhere gives a clear error or changes nothing', async () => {
  async function contents(from) {
    const { plates, unreadable } = await from.platesOf(AUBURN);
    if (unreadable.length > 0) throw new Error(unreadable[0].message);
    return { plates, diagram: Buffer.from(await from.pageImage(plates[0], 0)).toString('base64') };
  }
  const sound = await contents(library);
  let refusals = 0;
  // The header is at the start of a package, and the index at its end.
  const offsets = fc.oneof(
    fc.nat(15),
    fc.nat(9000),
    fc.integer({ min: -900, max: -1 }),
    fc.integer({ min: -56, max: -1 }),
  );
  await fc.assert(
    fc.asyncProperty(offsets, fc.nat(7), async (offset, bit) => {
      const flip = (bytes) => ((bytes[(offset + bytes.length) % bytes.length] ^= 1 << bit), bytes);
      const outcome = await contents(libraryOn(at('out'), flip)).catch(({ message }) => message);
      if (typeof outcome !== 'string') return void expect(outcome).toEqual(sound);
      expect(outcome).toMatch(/for California cannot be read .* Repair the package/);
      refusals++;
    }),
    { seed: 4, numRuns: 150 },
  );
  expect(refusals).toBeGreaterThan(75);
});

test.each([
  ['a web page', '<html></html>', /starts with <html>/],
  [
    'cut short',
    metafileOf({ 'CA AUN': [['IAP', 'VOR-A', 'R28.PDF']] }).slice(0, -20),
    /bad\.xml cannot be read/,
  ],
  [
    'misdated',
    metafileOf({ 'CA AUN': [['IAP', 'VOR-A', 'R28.PDF']] }, ['24/12/26', '21/01/27']),
    /not a date/,
  ],
  ['for other PDFs', metafileOf({ 'AK UNK': [['IAP', 'VOR-A', 'NONE.PDF']] }), /None of the PDFs/],
  [
    'older than the Supplement',
    metafileOf({ 'AK UNK': [['IAP', 'VOR-A', 'R28.PDF']] }, ['11/26/26', '12/24/26']),
    /does not go with/,
  ],
])('a metafile that is %s is refused, and nothing is written', async (_, xml, message) => {
  writeFileSync(at('bad.xml'), xml);
  const bad = {
    ...sources,
    metafile: at('bad.xml'),
    supplement: at('supplement.zip'),
    states: ['AK'],
    out: at('none'),
  };
  await expect(buildPlates(bad)).rejects.toThrow(message);
  expect(existsSync(at('none'))).toBe(false);
});
