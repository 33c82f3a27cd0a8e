import { dirname } from 'node:path';
import fc from 'fast-check';
import { readObstacles } from '../../../backend/pipeline/obstacles/readObstacles';
import { scratchFolder } from '../../support/commands';
import { writeInputs } from '../../support/elevation';
import { describeOnRealData, realData } from '../../support/realData';

const folder = scratchFolder();
afterAll(folder.remove);
const read = (files) => readObstacles(dirname(writeInputs(folder.path, files)[0]));

/** A record in the columns that the FAA's README gives. */
const record = (id, place, agl, msl) =>
  `${id} O US WA ${'ANYTOWN'.padEnd(16)} ${place} ${'TOWER'.padEnd(18)} 1 ${agl} ${msl} R 1 B N 2020ANM00001OE C 2021001 `;
const dat = (...records) =>
  ['  CURRENCY DATE = 01/03/27', 'LATITUDE', 'OAS#', '-----', ...records, ''].join('\r\n');
const csv = (...rows) => ['OAS,CITY,LATDEC,LONDEC,AGL,AMSL', ...rows, ''].join('\r\n');

const PLACE = '47 30 00.00N 122 15 00.00W';
const MAST = { id: '53-000001', lat: 47.5, lon: -122.25, aglFt: 501, mslFt: 1200 };
const MAST_RECORD = record(MAST.id, PLACE, '00501', '01200');
const MAST_ROW = '53-000001,ANYTOWN  ,47.5,-122.25,00501,01200';

test('both layouts keep 501 ft AGL, and drop exactly 500', async () => {
  const short = [
    record('53-000002', PLACE, '00500', '01200'),
    record('06-000003', PLACE, '00020', '-0018'),
  ];
  expect(await read({ '53-WA.Dat': dat(MAST_RECORD, ...short) })).toEqual([MAST]);
  expect(await read({ 'DOF.CSV': csv(MAST_ROW, '53-000002,X,47,-122,00500,01200') })).toEqual([
    MAST,
  ]);
});

test('the 56-day folder gives each obstacle once, and its list of changes is passed over', async () => {
  const dismantled = dat(record('53-000009', PLACE, '00900', '01200'));
  const files = {
    'DOF.DAT': dat(MAST_RECORD),
    '53-WA.Dat': dat(MAST_RECORD),
    'CHG.DAT': dismantled,
  };
  expect(await read({ ...files, 'DOF_README.pdf': '%PDF' })).toEqual([MAST]);
});

test.each([
  ['dof.dat', `\uFEFF${dat(MAST_RECORD)}`],
  ['dof.dat', dat(MAST_RECORD.trimEnd(), '', '').replaceAll('\r\n', '\n')],
  [
    'dof.dat',
    dat(record('53-000002', PLACE, '00100', '00200'), MAST_RECORD).replaceAll('\r\n', '\r'),
  ],
  ['dof.csv', `\uFEFFObstacles\n\n${csv(MAST_ROW, ',,,,,').toLowerCase()}`],
  ['dof.csv', csv('"53-000001","A, B",47.5,-122.25,501,1200')],
])('%s saved another way reads the same (%#)', async (name, text) => {
  expect(await read({ [name]: text })).toEqual([MAST]);
});

test('degrees, minutes and seconds are read in every hemisphere', async () => {
  const angle = (most) => fc.tuple(fc.nat(most), fc.nat(59), fc.nat(5999), fc.boolean());
  const pad = (value, digits) => String(value).padStart(digits, '0');
  const spell = ([d, m, s, isBelow], digits, sides) =>
    `${pad(d, digits)} ${pad(m, 2)} ${pad((s / 100).toFixed(2), 5)}${sides[+isBelow]}`;
  const value = ([d, m, s, isBelow]) => (((d * 60 + m) * 6000 + s) / 360_000) * (isBelow ? -1 : 1);
  const places = fc.sample(fc.tuple(angle(89), angle(179)), { seed: 8, numRuns: 300 });
  const records = places.map(([lat, lon], at) =>
    record(`53-${pad(at, 6)}`, `${spell(lat, 2, 'NS')} ${spell(lon, 3, 'EW')}`, '14947', '15000'),
  );
  expect((await read({ 'DOF.DAT': dat(...records) })).map(({ lat, lon }) => [lat, lon])).toEqual(
    places.map((place) => place.map((part) => expect.closeTo(value(part), 9))),
  );
});

test.each([
  ['DOF.DAT', dat(MAST_RECORD, MAST_RECORD.slice(0, 91)), /DOF\.DAT: line 6 has no readable/],
  ['DOF.DAT', dat(` ${MAST_RECORD}`, MAST_RECORD), /line 5/],
  ['DOF.DAT', dat(MAST_RECORD.replace('47 30', '97 30')), /line 5/],
  ['DOF.DAT', dat(MAST_RECORD.replace('47 30', '47 80')), /line 5/],
  ['DOF.DAT', '<html>Sign in</html>', /DOF\.DAT has no obstacle records/],
  ['DOF.CSV', csv(MAST_ROW.replace('00501', '')), /row 2: .* height is missing/],
  ['DOF.CSV', csv(MAST_ROW.replace('00501', 'tall')), /AGL is "tall", not a number/],
  ['DOF.CSV', csv(MAST_ROW.replace('00501', '1.501')), /AGL is "1.501": .* no thousands sep/],
  ['DOF.CSV', csv(MAST_ROW.replace('01200', '2.000')), /AMSL is "2.000": .* no thousands sep/],
  ['DOF.CSV', csv(MAST_ROW).replace('AMSL', 'TOP'), /column AMSL is missing/],
  ['DOF.CSV', csv(), /a header but no rows/],
])('a bad %s is refused with its cause (%#)', async (name, text, cause) => {
  await expect(read({ [name]: text })).rejects.toThrow(cause);
});

describeOnRealData('the FAA’s own files', () => {
  const readReal = (path) => readObstacles(realData('feeds/dof', path));
  const ONE_WORLD_TRADE_CENTER = {
    id: '36-020633',
    lat: expect.closeTo(40.712985, 5),
    lon: expect.closeTo(-74.013131, 5),
    aglFt: 1792,
    mslFt: 1806,
  };

  test('of 2025 give 10,736 over 500 ft AGL', async () => {
    const obstacles = await readReal('DOF_250119');
    expect(obstacles).toHaveLength(10_736);
    expect(obstacles).toContainEqual(ONE_WORLD_TRADE_CENTER);
  });

  // These counts are awk's.
  test('read the same as CSV', async () => {
    const obstacles = await readReal('DOF_2026-09-28.northeast-extract.CSV.gz');
    expect(obstacles).toHaveLength(249);
    expect(obstacles).toContainEqual(ONE_WORLD_TRADE_CENTER);
  });

  test('of 2022 give 9,577, with no cap on a tethered balloon’s height', async () => {
    const obstacles = await readReal('DOF_220807/DOF.agl-500-and-up.DAT.gz');
    expect(obstacles).toHaveLength(9577);
    expect(Math.max(...obstacles.map(({ aglFt }) => aglFt))).toBe(14_947);
  });
});
