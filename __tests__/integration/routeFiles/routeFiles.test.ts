import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';
import { writeGarmin } from '@/services/routeFiles/garmin';
import { writeGpx } from '@/services/routeFiles/gpx';
import { readRouteFile } from '@/services/routeFiles/readRouteFile';
import { createRouteFileService } from '@/services/routeFiles/routeFileService';
import { createFakeDocuments } from '../../../dev/fakes/documents';
import { openPhone } from '../../../dev/node/phone';
import { nationwideDatabase } from '../../support/nationwide';
import { describeOnRealData, realData } from '../../support/realData';

const fileOf = (content) => {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name: 'route', size: bytes.length, bytes };
};
const placesIn = (content) => readRouteFile(fileOf(content)).places;
const gpx = (inside) => `<gpx>${inside}</gpx>`;
const two = (name) => `<${name} lat="47.5" lon="-122"/><${name} lat="48" lon="-123"/>`;

describe('a route file', () => {
  test.each([
    ['a route', `<rte>${two('rtept')}</rte>`, undefined],
    ['waypoints alone', two('wpt'), undefined],
    ['a track alone', `<trk><trkseg>${two('trkpt')}</trkseg></trk>`, undefined],
    [
      'a route among waypoints',
      `<wpt lat="1" lon="1"/><rte/><rte>${two('rtept')}</rte>`,
      'Read only the file’s first route',
    ],
  ])('may be a GPX with %s', (_, inside, note) => {
    const places = [
      { name: null, lat: 47.5, lon: -122 },
      { name: null, lat: 48, lon: -123 },
    ];
    expect(readRouteFile(fileOf(gpx(inside)))).toEqual({ places, note });
  });

  test.each([
    ['', 'not a Garmin .fpl or a GPX'],
    ['%PDF-1.7', 'not a Garmin .fpl or a GPX'],
    ['<kml><gpx/></kml>', 'not a Garmin .fpl or a GPX'],
    [`<gpx>\n<rte>${two('rtept')}`, 'cut short at line 2'],
    [gpx('<a>'.repeat(50_000)), 'damaged'],
    [
      `<!DOCTYPE gpx [<!ENTITY a "b">]>${gpx('<wpt lat="1" lon="1"><name>&a;</name></wpt>')}`,
      'damaged',
    ],
    [gpx('<wpt lat="91" lon="1"><name>Far</name></wpt>'), 'Point 1 (Far) has no valid position'],
    [gpx('<wpt lat="1" lon="1"/><wpt lat="" lon="1"/>'), 'Point 2 has no valid position'],
  ])('is refused with its cause (%#)', (content, cause) => {
    expect(() => placesIn(content)).toThrow(cause);
  });

  test('is refused by its size', () => {
    expect(() => readRouteFile({ size: 52e6, bytes: null })).toThrow(
      'up to 1.0 MB, and this is 52 MB',
    );
  });

  test.each([
    ['GPX', writeGpx],
    ['Garmin', writeGarmin],
  ])('in %s keeps any names and places, on both sides of 180°', (_, write) => {
    const unit = fc.constantFrom(...'Aa1é&<>"\'/', '✈️', '🛩', ']]>', '&amp;', '</name>', 'WP002');
    const point = fc.record({
      label: fc.option(fc.string({ unit, minLength: 1, maxLength: 8 })),
      lat: fc.integer({ min: 1, max: 89e6 }).map((part) => part / 1e6),
      lon: fc.integer({ min: -180e6, max: 180e6 }).map((part) => part / 1e6),
    });
    fc.assert(
      fc.property(fc.array(point, { minLength: 1, maxLength: 12 }), (points) => {
        expect(placesIn(write('<A & B>\0', points, 0))).toEqual(
          points.map(({ label, ...place }) => ({ name: label, ...place })),
        );
      }),
      { seed: 19 },
    );
  });
});

describeOnRealData('real route files', () => {
  const shared = [];
  const real = (name) => readFileSync(realData('feeds/routes', name), 'utf8');
  const utf16 = (text) => Buffer.from(`\uFEFF${text}`, 'utf16le');
  let phone;
  let routeFiles;
  beforeAll(async () => {
    const documents = createFakeDocuments({ save: (file) => shared.push(file) });
    phone = await openPhone({ packagesDir: await nationwideDatabase(), documents });
    routeFiles = createRouteFileService(phone);
  });
  afterAll(() => phone.remove());
  const open = async (content) => (await routeFiles.read(fileOf(content))).route;

  test.each([
    ['as it is', (text) => text],
    ['in UTF-16 while declaring UTF-8', utf16],
    ['in big-endian UTF-16', (text) => utf16(text).swap16()],
    [
      'with a byte-order mark, a blank line and CRLF',
      (text) => `\uFEFF\n${text}`.replaceAll('\n', '\r\n'),
    ],
    ['with no country codes', (text) => text.replaceAll('>K1<', '><')],
    ['with decimal commas', (text) => text.replace(/(\d)\.(\d{6})/g, '$1,$2')],
    ['with a prefix on each element', (text) => text.replace(/<(\/?)(?=[a-z])/g, '<$1ns0:')],
  ])('each opens %s', async (_, saved) => {
    const { points } = await open(saved(real('KCLM-KBLI.fpl')));
    expect(points.map(({ label }) => label)).toEqual(['CLM', 'SV001', 'CVV', 'BVS', 'BLI']);
    expect(points.slice(0, 3).map(({ waypoint }) => waypoint?.kind)).toEqual([
      'airport',
      undefined,
      'navaid',
    ]);
    const welsh = await open(saved(real('EGOV.gpx')));
    expect(welsh.points).toHaveLength(real('EGOV.gpx').match(/<rtept/g).length);
    expect(welsh.points[1]).toMatchObject({ label: 'SV001', lat: 52.716667, lon: -4.066667 });
  });

  test('a ForeFlight plan gives its altitude and its bare positions', async () => {
    const text = real('KCLM-KBLI.fpl')
      .replace('<waypoint-table>', '<flight-data><altitude-ft>5500</altitude-ft></flight-data>$&')
      .replaceAll('USER WAYPOINT', '')
      .replaceAll('SV001', '48.3N/123.1W');
    const { route, altitudeFt } = await routeFiles.read(fileOf(utf16(text)));
    expect([altitudeFt, route.points[1].lat]).toEqual([5500, 48.26409]);
  });

  test('a point that is named like an airport stays where the file puts it', async () => {
    const { points } = await open(real('KCLM-KBLI.fpl').replaceAll('SV001', 'KBLI'));
    expect(points[1]).toMatchObject({ label: 'KBLI', waypoint: null, lon: -123.082993 });
    expect(points[4].waypoint).toEqual({ kind: 'airport', ident: 'BLI' });
  });

  test('a missing row, no points and too many are each refused', async () => {
    await expect(open(real('KCLM-KBLI.fpl').replace('>CVV<', '>XXX<'))).rejects.toThrow(
      'Point 3 (CVV) is not in',
    );
    await expect(open(gpx(''))).rejects.toThrow('at least one point');
    await expect(open(gpx(two('wpt').repeat(151)))).rejects.toThrow(
      'at most 300 points, and this has 302',
    );
  });

  test.each(['fpl', 'gpx'])('what is shared as %s reads back the same', async (format) => {
    const bare = ({ points }) =>
      points.map(({ waypoint, label, lat, lon }) => [
        waypoint,
        label,
        lat.toFixed(5),
        lon.toFixed(5),
      ]);
    for (const text of [
      'KSEA SEA V23 BTG S50 KSEA',
      'PHNL HNL V2 LNY PHOG',
      'KBFI SEA250010 4700N12300W KOLM',
    ]) {
      const { route } = await phone.routeReader.read(text);
      await routeFiles.share(route, format);
      expect(bare(await open(shared.at(-1).text))).toEqual(bare(route));
    }
    expect(shared.at(-1).name).toBe(`BFI-to-OLM.${format}`);
  });

  test('another parser finds each waypoint of a Garmin file once, with its type', async () => {
    const { route } = await phone.routeReader.read('PADU DUT CDB MORDI PADU');
    await routeFiles.share(route, 'fpl');
    const { waypoint } = new XMLParser().parse(shared.at(-1).text)['flight-plan']['waypoint-table'];
    expect(waypoint.map(({ identifier, type }) => `${identifier} ${type}`)).toEqual([
      'PADU AIRPORT',
      'DUT NDB',
      'CDB VOR',
      'MORDI INT',
    ]);
  });
});
