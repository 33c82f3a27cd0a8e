import { parse } from 'csv-parse/sync';
import { reversed } from '@/services/route/edits';
import { routeText } from '@/services/route/routeText';
import { looksLikeRoute } from '@/services/routeReader/looksLikeRoute';
import { distanceNm } from '@/utils/geodesy';
import { pathLengthNm } from '@/utils/legs';
import { realText } from '../../support/nasrTables';
import { openNationwide } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';

const table = (name) => parse(realText(`feeds/nasr/2026-02-19/${name}.csv.gz`), { columns: true });
const words = ({ points }) => points.map(({ word }) => word).join(' ');

describeOnRealData('a clearance, read against the nation', () => {
  let phone;
  beforeAll(async () => (phone = await openNationwide()));
  afterAll(() => phone.remove());
  const read = (text) => phone.routeReader.read(text);
  const routeOf = async (text) => (await read(text)).route;

  test.each([
    ['KBFI SEA V23 BTG KPDX', 119.9],
    ['KSUS FTZ V12 COU KCOU', 74.3],
    ['PHNL HNL V2 LNY PHOG', 95.1],
    ['KSEA SUMMA2 LKV KLKV', 327.8],
  ])('%s is %d nm', async (text, nm) => {
    expect(pathLengthNm((await routeOf(text)).points)).toBeCloseTo(nm, 1);
  });

  test.each([
    'KBFI SEA V23 BTG KPDX',
    '  kbfi   sea\tv23 btg\nkpdx ',
    'KBFI..SEA.V23.BTG..KPDX',
    'BFI DCT SEA V23 MALAY V23 BTG direct PDX',
    'KBFI-SEA-V23-BTG → KPDX',
    'KBFI, SEA, V23, BTG, KPDX.',
  ])('%j runs down V23', async (text) => {
    expect(words(await routeOf(text))).toBe('KBFI SEA MCKEN ONALS MALAY COUGA ROARK BTG KPDX');
  });

  test.each([
    ['SUS SPI CMI', 'KSUS SPI KCMI', /Spinner VORTAC. For the airport, type KSPI/],
    ['KSEA SUMMA2.LKV', 'KSEA SUMMA LKV', /type KSEA\/16C/],
    ['KSEA/34L SUMMA2 BKE', 'KSEA/34L NEZUG SUMMA BKE', /^$/],
    ['BTG.HAWKZ8 SEA', 'BTG PTERA KRIEG HAWKZ LIINE KSEA', /runway/],
    ['KRIEG HAWKZ8 KSEA/RW34R', 'KRIEG HAWKZ LIINE FOOTT GOALZ SONDR KSEA/34R', /^$/],
    ['KSEA/16L SUMMA2 KPDX', 'KSEA/16L NEVJO SUMMA KPDX', /No transition to KPDX/],
    ['KBFI V23 MCKEN', 'KBFI SEA MCKEN', /Joined at SEA/],
    ['ONALS V23 V2 VAMPS', 'ONALS MCKEN SEA VAMPS', /Left for V2 at SEA/],
    ['KBDL PVD PVD167 NEWBE', 'KBDL PVD NEWBE', /Providence/],
    ['KBFI BOSOX KPAE', 'KBFI BOSOX KPAE', /Far from the rest/],
    ['KBFI SUMMA2 LKV', 'KBFI SUMMA LKV', /Not published for BFI/],
  ])('%s is %s, and says what was chosen', async (text, expected, note) => {
    const reading = await read(text);
    expect(words(reading.route)).toBe(expected);
    expect(reading.words.map((word) => word.note).join('')).toMatch(note);
  });

  test.each([
    ['KBFI SEA V23 BTGG KPDX', 'BTGG', /No airport, navaid or fix/],
    ['KBFI OLM V23 BTG', 'OLM', /Not on V23/],
    ['SEA V23 ELN KELN', 'ELN', /Not on V23/],
    ['SEA V23 OLM', 'OLM', /Not on V23/],
    ['SEA V2 LNY PHOG', 'LNY', /Not on V2/],
    ['MMB V12 ICT', 'V12', /gap between MMB and ICT/],
    ['HVQ V4 HYK', 'V4', /gap between HYK and HVQ/],
    ['KBFI SEA V23', 'V23', /needs a point after/],
    ['SEA V23 V1 JFK', 'V23', /does not meet V1/],
    ['KSEA SUMMA1 LKV', 'SUMMA1', /current departure is SUMMA2/],
    ['KSUS SUMMA2 LKV', 'SUMMA2', /serves SEA, not SUS/],
    ['KSEA/09 SUMMA2 LKV', 'SUMMA2', /for runway 16C.*not 09/],
    ['KPDX BTG HAWKZ8', 'HAWKZ8', /needs its airport/],
    ['KBFI SEA400010 KPDX', 'SEA400010', /001 to 360/],
    ['PVD PVD090 NEWBE', 'PVD090', /needs a distance/],
    ['KBFI 4790N12218W', '4790N12218W', /Not a valid position/],
  ])('%s is refused at %s', async (text, word, cause) => {
    const reading = await read(text);
    const faulty = reading.words.filter(({ problem }) => problem);
    expect(faulty.map(({ start, end }) => text.slice(start, end))).toEqual([word]);
    expect([reading.route, reading.problem]).toEqual([null, expect.stringMatching(cause)]);
  });

  test.each([
    '4730N12215W',
    '473000n1221500w',
    '47.5N/122.25W',
    'N47.5W122.25',
    '47.5, -122.25',
    '47.5/-122.25',
  ])('%s is a position among dots', async (position) => {
    expect((await routeOf(`KBFI..${position}..KPDX`)).points[1]).toMatchObject({
      lat: 47.5,
      lon: -122.25,
    });
  });

  test('of two navaids named AA it takes the nearer', async () => {
    const lats = await Promise.all(
      ['KFAR AA KGFK', 'KAGS AA KATL'].map(async (text) => (await routeOf(text)).points[1].lat),
    );
    expect(lats.map(Math.round)).toEqual([47, 34]);
  });

  test.each([
    ['SEA V2 VAMPS', 8400, 4000],
    // The table gives this one's southbound figure first, though it lists the airway northward.
    ['MALAY V23 ONALS', 5000, 6000],
  ])('%s has the MEA of its direction', async (text, meaFt, backFt) => {
    const route = await routeOf(text);
    const back = await routeOf(text.split(' ').reverse().join(' '));
    expect([route, back, reversed(route)].map(({ points }) => points[1].meaFt)).toEqual([
      meaFt,
      backFt,
      backFt,
    ]);
  });

  test('300 points are read, and 301 or a flood of text refused', async () => {
    const text = 'KBFI KPDX '.repeat(150);
    expect((await routeOf(text)).points).toHaveLength(300);
    expect((await read(`${text} KBFI`)).problem).toMatch(/at most 300 points, and this has 301/);
    expect((await read(text.repeat(1000))).problem).toMatch(/up to 8,000 characters/);
  });

  test('a point named like an airport is that airport only if it lies there', async () => {
    const route = await phone.routeReader.fromPlaces([
      { name: 'ksea', lat: 47.449, lon: -122.309 },
      { name: 'SEA', lat: 47.4354, lon: -122.3096 },
      { name: 'KPDX', lat: 47, lon: -122.5 },
    ]);
    expect(route.text).toBe('KSEA SEA 470000N1223000W');
    expect((await phone.routeReader.read(route.text, route.points)).route).toEqual(route);
  });

  test.each([
    ...['KSUS KSPI KCMI', 'sus spi', 'KBFI XXXX', 'SEA V23'].map((text) => [text, true]),
    ...[
      'san jose',
      'long beach',
      'sea vor',
      'SEA 270/10',
      '400 Broad St, Seattle',
      'las vegas',
      'st louis',
    ].map((text) => [text, false]),
  ])('Search takes %j for a route: %s', async (text, expected) => {
    const { results } = await phone.search.find(text);
    expect(looksLikeRoute(await read(text), results.length > 0)).toBe(expected);
  });

  test('97% of the preferred routes expand and read back from their points; the rest name a word', async () => {
    const airports = await phone.database.all(
      'SELECT ident, icaoId FROM airports WHERE faaId IS NOT NULL',
    );
    const codes = new Map(airports.map(({ ident, icaoId }) => [ident, icaoId ?? ident]));
    const all = await phone.database.all('SELECT * FROM preferredRoutes');
    expect(all.length).toBeGreaterThan(10_800);
    const [refused, unexplained, misread] = [[], [], []];
    for (const [index, { origin, destination, text }] of all.entries()) {
      const reading = await read(`${codes.get(origin)} ${text} ${codes.get(destination)}`);
      const { route } = reading;
      if (!route) (reading.words.some(({ problem }) => problem) ? refused : unexplained).push(text);
      else if (index % 7 === 0) {
        const again = await routeOf(routeText(route.points));
        if (!again || words(again) !== words(route)) misread.push(route.text);
      }
    }
    expect([unexplained, misread]).toEqual([[], []]);
    expect(refused.length / all.length).toBeLessThan(0.03);
  });

  test('airway legs are as long as the FAA publishes them', async () => {
    const published = new Map(
      table('AWY_SEG_ALT').map((row) => [
        `${row.AWY_ID} ${row.FROM_POINT} ${row.TO_POINT}`,
        Number(row.MAG_COURSE_DIST),
      ]),
    );
    const airways = await phone.airways.within({ west: -180, south: -90, east: 180, north: 90 });
    const legs = airways.flatMap(({ name, points }) =>
      points.slice(1).flatMap((to, index) => {
        const leg = `${name} ${points[index].ident} ${to.ident}`;
        const nm = published.get(leg);
        return nm && points[index].onward !== 'gap'
          ? { leg, nm, ours: distanceNm(points[index], to) }
          : [];
      }),
    );
    expect(legs.length).toBeGreaterThan(17_000);
    // A sphere differs from the ellipsoid by up to half a percent.
    expect(legs.filter(({ nm, ours }) => Math.abs(ours - nm) > 0.1 + 0.006 * nm)).toEqual([]);
  });
});
