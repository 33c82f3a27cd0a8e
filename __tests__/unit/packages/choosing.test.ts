import type { PackageKind } from '@/models/packages';
import { packageAt, packagesAround } from '@/services/packages/coverage';
import { fileNameOf } from '@/services/packages/editions';
import { listPackages, searchPackages } from '@/services/packages/overview';
import { checkReadiness } from '@/services/readiness/readiness';
import { makeEdition } from '../../support/packageRig';

const NOW = Date.parse('2027-02-10T18:00:00Z');
const SEA = { lat: 47.45, lon: -122.31 };
const SFO = { lat: 37.62, lon: -122.38 };

const strip = (
  kind: PackageKind,
  region: string,
  south: number,
  north: number,
  day = '2027-02-10',
) => makeEdition(kind, region, day, { bounds: { west: -125, east: -117, south, north } }).listing;

const database = makeEdition('database', 'US', '2027-02-10').listing;
const seattle = strip('sectional', 'Seattle', 44.3, 49);
const klamath = strip('sectional', 'Klamath Falls', 40, 44.6);
const sanFrancisco = strip('sectional', 'San Francisco', 36, 40.1);
const terrain = strip('terrain', 'Northwest', 42, 49);
const washington = [
  strip('plates', 'Washington', 45.6, 49),
  strip('diagrams', 'Washington', 45.6, 49),
];
const california = [strip('plates', 'California', 32, 42), strip('diagrams', 'California', 32, 42)];
const HOME = [database, seattle, terrain, ...washington];
const OFFERED = [...HOME, klamath, sanFrancisco, ...california];

const entriesOf = (packages = OFFERED, installed: typeof OFFERED = []) =>
  listPackages({
    manifest: { format: 1, latestAppVersion: null, packages },
    editions: installed.map((listing) => ({ ...listing, localPath: fileNameOf(listing) })),
    damaged: [],
    downloads: [],
    now: NOW,
  });
const names = (entries: { name: string }[]) => entries.map(({ name }) => name);

describe('by name', () => {
  const entries = entriesOf([
    ...['L-10', 'L-2'].map((region) => strip('ifrLow', region, 0, 1)),
    ...['St. Louis', 'Montréal'].map((region) => strip('sectional', region, 0, 1)),
    strip('tac', 'Seattle', 0, 1),
    strip('plates', 'Texas', 0, 1),
    seattle,
  ]);

  test.each([
    ['st louis', 'St. Louis Sectional'],
    ['  SAINT LOUIS ', 'St. Louis Sectional'],
    ['stlouis', 'St. Louis Sectional'],
    ['montreal', 'Montréal Sectional'],
    ['tac, seattle', 'Seattle TAC'],
    ['l2', 'L-2 IFR Low'],
    ['L-10', 'L-10 IFR Low'],
    ['tx', 'Texas Plates'],
  ])('"%s" finds %s', (query, name) => {
    expect(names(searchPackages(entries, query))).toEqual([name]);
  });

  test('symbols are only text', () => expect(searchPackages(entries, '[a-z]*')).toEqual([]));

  test('numbered sheets are in order', () => {
    expect(names(searchPackages(entries, 'ifr'))).toEqual(['L-2 IFR Low', 'L-10 IFR Low']);
  });
});

describe('by place', () => {
  test('an overlap goes to the sheet that is centred nearer', () => {
    const nameAt = (lat: number) => packageAt(entriesOf(), 'sectional', { lat, lon: -121 })?.name;
    expect([44.35, 44.55, 50].map(nameAt)).toEqual([
      'Klamath Falls Sectional',
      'Seattle Sectional',
      undefined,
    ]);
  });

  test.each([
    ['STL', 38.7487, -90.37, 'Missouri'],
    ['SUS', 38.6621, -90.652, 'Missouri'],
    ['CPS', 38.5704, -90.1551, 'Illinois'],
    ['UIN', 39.9422, -91.1924, 'Illinois'],
  ])('at %s, in the boxes of two states, the plates are its own state’s', (_, lat, lon, state) => {
    const boxes = {
      Illinois: { west: -91.24, south: 37.01, east: -87.48, north: 42.47 },
      Missouri: { west: -95.42, south: 36.05, east: -89.31, north: 40.5 },
    };
    const offered = Object.entries(boxes).map(
      ([region, bounds]) => makeEdition('plates', region, '2027-02-10', { bounds }).listing,
    );
    expect(packageAt(entriesOf(offered), 'plates', { lat, lon })?.edition.region).toBe(state);
  });

  test('DLS lies in Washington, and has Oregon’s plates', () => {
    const entries = entriesOf([...washington, strip('plates', 'Oregon', 42, 46.2)]);
    const place = { lat: 45.6194, lon: -121.1683 };
    expect(packageAt(entries, 'plates', place, 'Oregon')?.name).toBe('Oregon Plates');
  });

  test('a sheet across 180° is found from both sides', () => {
    const bounds = { west: 170, east: -172, south: 51, north: 54 };
    const entries = entriesOf([
      makeEdition('sectional', 'Aleutians', '2027-02-10', { bounds }).listing,
    ]);
    const found = [173, -176, 0].map((lon) => !!packageAt(entries, 'sectional', { lat: 52, lon }));
    expect(found).toEqual([true, true, false]);
  });

  test('an area takes the database, and a neighboring sheet only when its edge is near', () => {
    expect(packagesAround(entriesOf(), SEA).map(({ edition }) => edition)).toEqual(HOME);
    const salem = { lat: 44.91, lon: -123 };
    expect(names(packagesAround(entriesOf(), salem))).toContain('Klamath Falls Sectional');
    expect(names(packagesAround(entriesOf(), null))).toEqual(['Aviation database']);
  });
});

describe('Ready to fly?', () => {
  const local = { path: [SEA], regions: ['Washington'], layer: 'tac', now: NOW, daysAhead: 0 };
  const check = (entries, { regions, lacksAirspace = null, ...trip }) =>
    checkReadiness(entries, trip, {
      ends: regions?.map((region) => ({ ident: 'CYVR', region, leftOut: [] })),
      hasAllHeights: true,
      lacksAirspace,
    });
  const states = (readiness: object) => Object.values(readiness).map(({ state }) => state);

  test.each([
    ['all', 'This edition holds no airspace'],
    ['some', 'This edition holds only part of the airspace'],
  ])('gives no tick to a database that lacks %s of the airspace', (lacksAirspace, detail) => {
    const { database } = check(entriesOf(OFFERED, HOME), { ...local, lacksAirspace });
    expect(database).toEqual({ state: 'warning', detail, fix: [] });
  });

  test('says yes for a local flight with everything for the area', () => {
    const readiness = check(entriesOf(OFFERED, HOME), local);
    expect(states(readiness)).toEqual(['ready', 'ready', 'ready', 'ready']);
    expect(readiness.charts.detail).toBe('Seattle, until 18 Feb 2027');
  });

  test('finds the sheet in the middle of the way, and the plates of the far end', () => {
    const trip = { ...local, path: [SEA, SFO], regions: ['Washington', 'California'] };
    expect(check(entriesOf(OFFERED, [...HOME, sanFrancisco]), trip)).toMatchObject({
      charts: {
        state: 'lacking',
        detail: 'Klamath Falls Sectional is not installed',
        fix: [klamath],
      },
      plates: { state: 'lacking', fix: california },
      terrain: { state: 'unknown', detail: 'No package is known for part of the way' },
    });
  });

  test('checks every leg of a route that returns to its start', () => {
    const trip = { ...local, path: [SEA, { lat: 42.16, lon: -121.73 }, SEA] };
    expect(check(entriesOf(OFFERED, HOME), trip).charts.fix).toEqual([klamath]);
  });

  test('gives no tick for the plates of a flight that ends abroad', () => {
    const trip = { ...local, regions: ['Washington', null] };
    expect(check(entriesOf(OFFERED, HOME), trip).plates).toMatchObject({
      state: 'unknown',
      detail: 'The FAA publishes none for CYVR',
    });
  });

  test('asks for one sheet where the way only starts in an overlap', () => {
    const trip = { ...local, path: [{ lat: 44.4, lon: -122 }, SEA] };
    expect(check(entriesOf(), trip).charts.fix).toEqual([seattle]);
  });

  test('for a day in the next cycle, asks for its edition or says that there is none yet', () => {
    const next = strip('sectional', 'Seattle', 44.3, 49, '2027-02-20');
    const trip = { ...local, daysAhead: 12 };
    expect(check(entriesOf([...OFFERED, next], HOME), trip)).toMatchObject({
      charts: { detail: 'Seattle Sectional expires 18 Feb 2027 0901Z', fix: [next] },
      database: {
        state: 'lacking',
        detail: expect.stringContaining('no edition for that day'),
        fix: [],
      },
      terrain: { state: 'ready' },
    });
    const { charts } = check(entriesOf([...OFFERED, next], [...HOME, next]), trip);
    expect(charts).toMatchObject({ state: 'ready', detail: 'Seattle, until 15 Apr 2027' });
  });

  test('never says yes to what it cannot know', () => {
    const entries = entriesOf(OFFERED, HOME);
    expect(states(check(entries, { ...local, path: [] }))).toEqual([
      'ready',
      'unknown',
      'unknown',
      'unknown',
    ]);
    expect(check(entries, { ...local, layer: 'ifrLow' }).charts.state).toBe('unknown');
    expect(states(check([], { ...local, regions: null }))).not.toContain('ready');
  });
});
