import { createMapService } from '@/services/map/mapService';
import { createPressService } from '@/services/press/pressService';
import { placeOf } from '@/services/press/pressSession';
import { positionCall, radialDeg, spokenName } from '@/services/press/radioCall';
import { createSettingsService } from '@/services/settings/settingsService';
import { createToastService } from '@/services/toasts/toastService';
import { fakeHandset, manualClock, memoryKeyValues } from '../../support/fakePorts';
import { between, travel } from '../../support/sphere';

const NOW = Date.parse('2027-01-07T18:00:00Z');
// The variation here is nearly nothing.
const HERE = { lat: 40, lon: -93 };

const waypoint = (ident, kind, type, nmEast, rest = {}) => ({
  ident,
  kind,
  type,
  name: null,
  isPublic: true,
  stationVariationDeg: null,
  ...travel(HERE, 90, nmEast),
  ...rest,
});

function setUp(
  waypoints = [],
  airports = {
    waypointsNear: async (place, radiusNm) =>
      waypoints
        .filter((point) => between(place, point).nm <= radiusNm)
        .sort((a, b) => between(place, a).nm - between(place, b).nm),
  },
) {
  const map = createMapService({ keyValues: memoryKeyValues() });
  const toasts = createToastService({ clock: manualClock() });
  const handset = fakeHandset();
  const settings = createSettingsService({ keyValues: memoryKeyValues(), handset });
  const press = createPressService({ airports, map, toasts, handset, settings });
  const points = () => press.onMap.store.getState().points;
  const idents = () => points().map((point) => point.waypoint?.ident ?? null);
  return { map, settings, toasts, press, session: press.onMap, points, idents };
}

describe('snapping', () => {
  const field = (nm) => waypoint('FLD', 'airport', 'airport', nm);
  const vor = (nm) => waypoint('VOR', 'navaid', 'VORTAC', nm);
  const strip = (nm) => waypoint('PVT', 'airport', 'airport', nm, { isPublic: false });

  test.each([
    ['an airport within reach', [field(1.9)], 'FLD'],
    ['nothing beyond reach', [field(2.1)], null],
    ['a visual waypoint', [waypoint('VPABC', 'visualWaypoint', null, 1)], 'VPABC'],
    ['a private strip on its own', [strip(1)], 'PVT'],
    ['an airport before the VOR on its field', [vor(0.3), field(0.6)], 'FLD'],
    ['a VOR before an airport at the edge of reach', [vor(0.1), field(1.8)], 'VOR'],
    ['a public airport before a private strip under the finger', [strip(0), field(1.25)], 'FLD'],
  ])('takes %s', async (_, waypoints, ident) => {
    const { session, idents } = setUp(waypoints);
    await session.press(HERE, 2);
    expect(idents()).toEqual([ident]);
  });

  const fix = (ident, charts, nm) => waypoint(ident, 'fix', charts, nm);
  const fixes = [
    fix('APPCH', '', 0),
    fix('LOWWW', 'ENROUTE LOW', 0.4),
    fix('HIGHH', 'ENROUTE HIGH', 0.5),
  ];
  test.each([
    ['ifrLow', 'LOWWW', [...fixes, field(0.3)]],
    ['ifrHigh', 'HIGHH', [...fixes, field(0.3)]],
    ['sectional', 'FLD', [...fixes, field(1.5)]],
    ['ifrLow', 'FLD', [fix('LOWWW', 'ENROUTE LOW', 1.5), field(0.2)]],
    ['ifrLow', 'VOR', [vor(0.4), field(0.2)]],
    ['ifrLow', 'OLDER', [fix('OLDER', null, 0.2), field(0.5)]],
  ])('on %s takes %s', async (layer, ident, waypoints) => {
    const { session, settings, idents } = setUp(waypoints);
    settings.change({ layer });
    await session.press(HERE, 2);
    expect(idents()).toEqual([ident]);
  });

  test('offers fixes and helipads, but snaps to neither', async () => {
    const offered = [
      waypoint('FIXXX', 'fix', null, 0),
      waypoint('HEL', 'airport', 'heliport', 0.2),
    ];
    const { session, points } = setUp(offered);
    await session.press(HERE, 2);
    expect(points()[0]).toMatchObject({ waypoint: null, candidates: offered });
    session.choose(0, offered[1]);
    expect(placeOf(points()[0])).toBe(offered[1]);
    session.choose(0, null);
    expect(placeOf(points()[0])).toEqual(HERE);
  });

  test('a crowd of fixes does not push the airport off the list', async () => {
    const fixes = Array.from({ length: 200 }, (_, n) => waypoint(`F${n}`, 'fix', null, n / 200));
    const { session, points } = setUp([...fixes, field(1.5)]);
    await session.press(HERE, 2);
    expect(points()[0].candidates.map(({ ident }) => ident)).toEqual([
      'FLD',
      'F0',
      'F1',
      'F2',
      'F3',
    ]);
  });

  test('zoomed in on a runway, its airport is offered; zoomed out, no field 40 nm off is taken', async () => {
    const near = setUp([field(0.6)]);
    await near.session.press(HERE, 0.1);
    expect(near.points()[0]).toMatchObject({ waypoint: null, candidates: [{ ident: 'FLD' }] });
    const far = setUp([field(40)]);
    await far.session.press(HERE, 200);
    expect(far.idents()).toEqual([null]);
  });

  test('with no database the point is still measured, and says why it has no name', async () => {
    const { session, points } = setUp([], {
      waypointsNear: () => Promise.reject(new Error('Not installed')),
    });
    await session.press(HERE, 2);
    expect(points()).toMatchObject([{ exact: HERE, failure: 'Not installed' }]);
  });
});

describe('a session', () => {
  const FIELDS = [0, 10, 20].map((nm) => waypoint(`A${nm}`, 'airport', 'airport', nm));

  test('adds legs, drags an end, and goes back to one point', async () => {
    const { session, points, idents } = setUp(FIELDS);
    for (const nm of [0, 5, 20]) await session.press(travel(HERE, 90, nm), 2);
    expect(idents()).toEqual(['A0', null, 'A20']);

    const before = points();
    session.drag(1, travel(HERE, 90, 9.5));
    expect(points()).toBe(before);
    await session.drop(1);
    expect(idents()).toEqual(['A0', 'A10', 'A20']);

    session.removeLast();
    session.keepOnlyLast();
    expect(idents()).toEqual(['A10']);
  });

  test('a second press beside the same airport measures from it to the exact point', async () => {
    const { session, idents } = setUp(FIELDS);
    for (const nm of [0.1, 1.8]) await session.press(travel(HERE, 0, nm), 2);
    expect(idents()).toEqual(['A0', null]);
  });

  test('a slow answer never names a later point, nor reopens a closed card', async () => {
    const answers = [];
    const { session, idents, map } = setUp([], {
      waypointsNear: () => new Promise((resolve) => answers.push(resolve)),
    });
    const first = session.press(HERE, 2);
    session.clear();
    const second = session.press(travel(HERE, 0, 50), 2);
    answers[0]([FIELDS[0]]);
    await first;
    expect(idents()).toEqual([null]);
    map.closeCard();
    answers[1]([]);
    await second;
    expect([idents(), map.store.getState().card]).toEqual([[], null]);
  });

  test('ends when another card opens, and is apart from a plate’s', async () => {
    const { session, points, map, press } = setUp();
    await press.createSession().press(HERE, 2);
    expect(map.store.getState().card).toBeNull();
    await session.press(HERE, 2);
    expect(map.store.getState().card.kind).toBe('press');
    map.openCard({ kind: 'tfr', id: '7/1234' });
    expect([points(), map.store.getState().card.kind]).toEqual([[], 'tfr']);
  });

  test('shows the active point as what it is, not as its neighbor', async () => {
    const vor = waypoint('A0', 'navaid', 'VOR', 0.2);
    const { session, points } = setUp([...FIELDS, vor]);
    await session.show({ ...vor, label: 'A0', waypoint: { kind: 'navaid', ident: 'A0' } });
    expect(points()[0].waypoint).toBe(vor);
    await session.show({ ...travel(HERE, 0, 0.1), label: '1 Main St', waypoint: null });
    expect(points()).toMatchObject([{ waypoint: null, label: '1 Main St' }]);
  });

  test('refuses a 27th point, and says so', async () => {
    const { session, points, toasts } = setUp();
    for (let nm = 0; nm < 27; nm++) await session.press(travel(HERE, 0, nm), 1);
    expect(points()).toHaveLength(26);
    expect(toasts.store.getState().toast.message).toMatch(/up to 26 points/);
  });
});

describe('the words to say', () => {
  const callFrom = (field, bearing, nm, altitudeFtMsl) =>
    positionCall({ ...travel(field, bearing, nm), altitudeFtMsl }, field, 'Podunk', NOW);

  test.each([
    [45, 8.4, 3470, '8 miles northeast of Podunk, 3,500'],
    [270, 9.6, 10_449, '10 miles west of Podunk, 10,400'],
    [350, 1.2, 960, '1 mile north of Podunk, 1,000'],
    [200, 3, null, '3 miles south of Podunk'],
    [205, 3, -30, '3 miles southwest of Podunk, 0'],
    [90, 0.4, 2000, 'Over Podunk, 2,000'],
    [0, 0, 2000, 'Over Podunk, 2,000'],
  ])('%d° and %d nm from the field, at %s ft', (bearing, nm, feet, words) => {
    expect(callFrom(HERE, bearing, nm, feet)).toBe(words);
  });

  test('the compass word is magnetic, like the from bearing beside it', () => {
    expect(callFrom({ lat: 47.53, lon: -122.3 }, 30, 5, null)).toBe('5 miles north of Podunk');
  });

  test.each([
    ['Spirit of St Louis', 'Spirit of St Louis'],
    ['Chicago/Rockford Intl', 'Chicago/Rockford International'],
    ['St Louis Rgnl', 'St Louis Regional'],
    ['Munising', 'Munising'],
    [null, 'VPABC'],
  ])('%s is said as %s', (name, spoken) => {
    expect(spokenName({ name, ident: 'VPABC' })).toBe(spoken);
  });

  test('a navaid is not called by its town’s name alone', () => {
    expect(spokenName(waypoint('SEA', 'navaid', 'VORTAC', 0, { name: 'Seattle' }))).toBe(
      'Seattle VOR',
    );
  });

  test('a radial uses the station’s declared variation, and only a VOR has one', () => {
    const vor = waypoint('VOR', 'navaid', 'VOR/DME', 0, { stationVariationDeg: 8 });
    expect(radialDeg(vor, travel(vor, 5, 12))).toBeCloseTo(357);
    expect(radialDeg({ ...vor, stationVariationDeg: -11 }, travel(vor, 90, 12))).toBeCloseTo(101);
    expect(radialDeg(vor, vor)).toBeNull();
    expect(radialDeg({ ...vor, type: 'NDB' }, travel(vor, 5, 12))).toBeNull();
    expect(radialDeg({ ...vor, stationVariationDeg: null }, travel(vor, 5, 12))).toBeNull();
  });
});

test('a measurement that another card closes can be brought back', async () => {
  const { map, toasts, session, points } = setUp();
  await session.press(HERE, 2);
  await session.press(travel(HERE, 90, 10), 2);
  const measured = points();
  map.openCard({ kind: 'station', id: 'FLD' });
  expect(points()).toEqual([]);
  toasts.store.getState().toast.action.onPress();
  expect(points()).toEqual(measured);
  expect(map.store.getState().card.kind).toBe('press');
});
