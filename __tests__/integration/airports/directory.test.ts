import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { groupFrequencies } from '@/services/airports/frequencyGroups';
import { openNationwide } from '../../support/nationwide';
import { describeOnRealData, realData } from '../../support/realData';
import { between, SEEDED } from '../../unit/map/views';

const NASR = realData('feeds/nasr/2026-02-19');
const SEATTLE = { lat: 47.6, lon: -122.33 };
const LAX = { lat: 33.9425, lon: -118.408 };

describeOnRealData('the nationwide directory', () => {
  let phone;
  beforeAll(async () => (phone = await openNationwide()));
  afterAll(() => phone.remove());

  async function found(text, from = SEATTLE) {
    phone.ownship.place(from);
    return (await phone.search.find(text)).results;
  }
  const firstFound = async (text, from) => {
    const [{ kind, point }] = await found(text, from);
    return `${kind} ${point.label}`;
  };

  test('Nearest equals brute force at 1,000 points, the Aleutians and mid-ocean among them', async () => {
    const fields = await phone.database.all(
      "SELECT ident, lat, lon FROM airports WHERE isOpen AND type = 'airport'",
    );
    const toVector = ({ lat, lon }) => {
      const [up, round] = [lat, lon].map((degrees) => (degrees * Math.PI) / 180);
      return [Math.cos(up) * Math.cos(round), Math.cos(up) * Math.sin(round), Math.sin(up)];
    };
    const vectors = fields.map(toVector);
    const chord = (a, b) => (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2;
    const within = (south, north, west, east) =>
      fc.record({ lat: between(south, north), lon: between(west, east) });
    const anywhere = fc.oneof(
      { arbitrary: within(25, 49, -125, -67), weight: 7 },
      { arbitrary: within(50, 55, 172, 180), weight: 1 },
      { arbitrary: within(50, 55, -180, -170), weight: 1 },
      { arbitrary: within(-90, 90, -180, 180), weight: 1 },
    );
    const chords = new Float64Array(vectors.length);
    for (const place of fc.sample(anywhere, { ...SEEDED, numRuns: 1000 })) {
      const from = toVector(place);
      vectors.forEach((to, index) => (chords[index] = chord(from, to)));
      const listed = (await phone.airports.nearest(place, 50)).map((field) =>
        chord(from, toVector(field)),
      );
      expect(listed).toHaveLength(50);
      expect(listed).toEqual([...chords.filter((each) => each <= listed[49]).sort()].slice(0, 50));
    }
  });

  test("filters apply before the 50 are taken, and agree with the FAA's table", async () => {
    const rows = parse(
      gunzipSync(readFileSync(`${NASR}/APT_BASE.csv.gz`))
        .toString('latin1')
        .split('\n')
        .filter((line, index) => index === 0 || line.includes('"CA"'))
        .join('\n'),
      { columns: true },
    );
    const rowOf = ({ ident }) => rows.find((row) => row.ARPT_ID === ident);
    const fuelled = await phone.airports.nearest(LAX, 20, { publicUse: true, withFuel: true });
    expect(
      fuelled.map(rowOf).filter((row) => row.FUEL_TYPES && row.FACILITY_USE_CODE === 'PU'),
    ).toHaveLength(20);
    const withPads = await phone.airports.nearest(LAX, 50, { heliports: true });
    expect(withPads.filter((field) => rowOf(field).SITE_TYPE_CODE === 'H').length).toBeGreaterThan(
      40,
    );
    const long = await phone.airports.nearest(LAX, 50, { paved: true, minRunwayFt: 5000 });
    expect(long.filter(({ longestRunwayFt }) => longestRunwayFt >= 5000)).toHaveLength(50);
  });

  test.each([
    ['ksea', 'airport SEA'],
    [' sea ', 'airport SEA'],
    ['PAKH', 'airport AKK'],
    ['boeing field', 'airport BFI'],
    ['Renton airport', 'airport RNT'],
    ['O’Hare', 'airport ORD'],
    ['saint louis lambert', 'airport STL'],
    ['portland, me', 'airport PWM'],
    ['cyvr', 'airport CYVR'],
    ['HAROB', 'fix HAROB'],
  ])('"%s" finds %s first', async (text, first) => {
    expect(await firstFound(text)).toBe(first);
  });

  test('CYN is the VOR before it is CYND, and 1E2 is an identifier', async () => {
    const ottawa = { lat: 45.52, lon: -75.56 };
    expect(await firstFound('CYN', ottawa)).toBe('navaid CYN');
    expect((await found('CYN', ottawa)).map(({ point }) => point.label)).toContain('CYND');
    expect(await firstFound('1E2')).toBe('airport 1E2');
  });

  test('public and nearer fields come first, for a rare word and a common letter alike', async () => {
    const restrictions = (await found('springfield'))
      .filter(({ kind }) => kind === 'airport')
      .map(({ restriction }) => restriction !== null);
    expect(restrictions).toEqual([...restrictions].sort());
    expect(await firstFound('springfield', { lat: 37.2, lon: -93.4 })).toBe('airport SGF');
    expect(await firstFound('springfield', { lat: 39.8, lon: -89.7 })).toBe('airport SPI');
    expect(await firstFound('s', { lat: 47.45, lon: -122.31 })).toBe('airport SEA');
  });

  test.each(['SEA270010', 'sea 270/10', 'SEA R-270 10 nm'])(
    "%s uses the station's own 19° east",
    async (text) => {
      const [{ point }] = await found(text);
      const { azi1, s12 } = Geodesic.WGS84.Inverse(47.43537, -122.30961, point.lat, point.lon);
      expect([azi1 + 360, s12 / 1852]).toEqual([expect.closeTo(289, 0), expect.closeTo(10, 1)]);
    },
  );

  test.each([
    ['SEA370010', 'Not a valid radial'],
    ['91,10', 'Not a valid coordinate'],
    ['1 '.repeat(5000), 'That is too long'],
  ])('bad text is named as such (%#)', async (text, title) => {
    expect(await phone.search.find(text)).toMatchObject({ results: [], problem: { title } });
  });

  test.each(['%', '_', 'B_EING', 'BO%NG FLD', "zq' OR '1'='1", '"; DROP TABLE airports; --'])(
    '%s stays text',
    async (text) => {
      expect(await found(text)).toEqual([]);
    },
  );

  test('a recent search is read again from the database, and dropped if no longer in it', async () => {
    const [bfi] = await found('BFI');
    const renamed = {
      ...bfi,
      title: 'Gone',
      point: { ...bfi.point, waypoint: { kind: 'airport', ident: 'ZQZQ' } },
    };
    expect(await phone.search.refresh([renamed, { ...bfi, restriction: 'Closed' }])).toEqual([bfi]);
  });

  test("SFO's 106 frequency rows open as under 25 lines, in the order of use", async () => {
    const shown = groupFrequencies((await phone.airports.details('KSFO')).frequencies)
      .filter(({ folded }) => !folded)
      .flatMap(({ frequencies }) => frequencies);
    expect(shown.length).toBeLessThan(25);
    expect([...new Set(shown.map(({ type }) => type))].slice(0, 4)).toEqual([
      'ATIS',
      'Clearance',
      'Ground',
      'Tower',
    ]);
    expect(shown.filter(({ type }) => type === 'Tower').map(({ mhz }) => mhz)).toEqual([120.5]);
  });
});
