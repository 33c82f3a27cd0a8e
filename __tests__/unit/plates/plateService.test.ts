import { createStore } from 'zustand/vanilla';
import { createDrawingService } from '@/services/drawings/drawingService';
import { createOwnshipService } from '@/services/ownship/ownshipService';
import { planViewMesh } from '@/services/plates/planViewMesh';
import { groupPlates } from '@/services/plates/plateGroups';
import { markOf, shortPlateName } from '@/services/plates/plateMarks';
import { createPlateService } from '@/services/plates/plateService';
import { distanceNm } from '@/utils/geodesy';
import { mercator } from '@/utils/mercator';
import { pageProjection } from '@/utils/platePlacement';
import { fakeHandset, fixAt, manualClock, memoryKeyValues, settle } from '../../support/fakePorts';

const field = (ident, lat, lon) => ({
  ident,
  faaId: ident,
  name: ident,
  state: 'MO',
  lat,
  lon,
  elevationFt: 460,
});
const SUS = field('SUS', 38.662, -90.652);
const STRIP = field('MO9', 38.662, -90.615);

/** A north-up page with the place in the middle of a 350 pt square. */
const placementAt = ({ lat, lon }, metresPerPt) => ({
  lambert: { originLat: lat, originLon: lon, parallels: [lat - 2, lat + 2] },
  toPage: { a: 1 / metresPerPt, b: 0, c: 175, d: 0, e: -1 / metresPerPt, f: 175 },
  outline: [
    [0, 0],
    [350, 0],
    [350, 350],
    [0, 350],
  ].map(([x, y]) => ({ x, y })),
  insets: [],
});
const plateNamed = (name, rest = {}) => ({
  id: name,
  name,
  category: 'approach',
  runway: null,
  openAt: 0,
  pages: [{ revision: 'first', placement: null }],
  ...rest,
});
const RNAV = plateNamed('RNAV (GPS) RWY 28');
const AMENDED = { ...RNAV, pages: [{ revision: 'second', placement: null }] };

function phoneWith(...plates) {
  const ports = { clock: manualClock(), handset: fakeHandset(), keyValues: memoryKeyValues() };
  const packages = {
    inUse: createStore(() => ({ packages: [] })),
    installed: createStore(() => ({ editions: [] })),
  };
  const parts = {
    ...ports,
    packages,
    ownship: createOwnshipService(ports),
    wayAhead: createStore(() => ({ destination: null })),
    airports: {
      nearest: async (place) =>
        [SUS, STRIP].sort((a, b) => distanceNm(a, place) - distanceNm(b, place)),
    },
    plateLibrary: {
      async platesOf({ faaId }) {
        const [edition] = packages.inUse.getState().packages;
        const own = faaId === 'SUS' ? edition.plates : [];
        return {
          plates: own.map((plate) => ({ ...plate, edition })),
          missing: [],
          unreadable: [],
          leftOut: [],
        };
      },
    },
  };
  let editionCount = 0;
  async function takeOver(next, { keepOld }) {
    const edition = { localPath: `edition-${++editionCount}`, plates: next };
    packages.installed.setState(({ editions }) => ({
      editions: [...(keepOld ? editions : []), edition],
    }));
    packages.inUse.setState({ packages: [edition] });
    await settle();
  }
  void takeOver(plates, { keepOld: false });
  const launch = () =>
    createPlateService({
      ...parts,
      drawings: createDrawingService({ ...ports, toasts: { show() {} } }),
    });
  return { ...parts, takeOver, launch };
}

async function withOpen(plate) {
  const phone = phoneWith(plate);
  const plates = phone.launch();
  plates.open(markOf(SUS, plate));
  await settle();
  return { ...phone, plates, held: plates.opened.getState };
}

describe('the open plate', () => {
  test('stays open through a change of cycle, with a notice, until the pilot opens the new one', async () => {
    const { plates, held, takeOver } = await withOpen(RNAV);
    await takeOver([AMENDED], { keepOld: true });
    expect(held()).toMatchObject({ superseded: true, plate: { pages: RNAV.pages } });
    plates.open(held().mark);
    await settle();
    expect(held()).toMatchObject({ superseded: false, plate: { pages: AMENDED.pages } });
  });

  test('is gone, and not swapped for a namesake, once an update cancels it', async () => {
    const { held, takeOver } = await withOpen(RNAV);
    const successors = ['RNAV (GPS) Y RWY 28', 'RNAV (GPS) Z RWY 28'];
    await takeOver(
      successors.map((name) => plateNamed(name)),
      { keepOld: false },
    );
    expect(held().plate).toBeNull();
    expect(held().found.plates.map(({ name }) => name)).toEqual(successors);
  });

  test('is never the one before, even for a moment', async () => {
    const { plates, held } = await withOpen(RNAV);
    plates.open(markOf(SUS, RNAV));
    plates.open(markOf(STRIP, plateNamed('VOR-A')));
    expect(held().plate).toBeNull();
    await settle();
    expect(held().plate).toBeNull();
  });

  test('returns after a restart with its pin, turn and zoom', async () => {
    const { plates, held, launch } = await withOpen(RNAV);
    const left = { quarterTurns: 1, zoomed: { x: 90, y: 500, scale: 3, bearingDeg: -90 } };
    plates.togglePin(held().mark);
    plates.views.change(held().plate, left);
    const again = launch();
    await settle();
    expect(again.views.of(again.opened.getState().plate)).toMatchObject(left);
    expect(again.arrangement.getState().pins).toEqual([held().mark]);
  });

  test("gives way once to a new destination's list, and not to a missed approach fix", async () => {
    const { plates, wayAhead } = await withOpen(RNAV);
    function listedAfterSetting(kind, ident) {
      wayAhead.setState({ destination: { waypoint: { kind, ident } } });
      plates.enter();
      const { request } = plates.list.getState();
      plates.showList(null);
      return request;
    }
    expect(listedAfterSetting('airport', 'SUS')).toBeNull();
    expect(listedAfterSetting('navaid', 'FTZ')).toBeNull();
    expect(listedAfterSetting('airport', 'STL')).toEqual({ airport: 'STL' });
    expect(listedAfterSetting('airport', 'STL')).toBeNull();
  });
});

describe('notes', () => {
  const scribble = (notes) => notes.drawing.add('red', [{ x: 10, y: 20 }]);

  test('outlive a cycle, and are flagged on an amended page until checked or cleared', () => {
    const { launch } = phoneWith(RNAV);
    scribble(launch().notes.on(RNAV, 0));
    expect(launch().notes.on(RNAV, 0).predateThePage()).toBe(false);

    const notes = launch().notes.on(AMENDED, 0);
    scribble(notes);
    expect([notes.drawing.store.getState().strokes.length, notes.predateThePage()]).toEqual([
      2,
      true,
    ]);
    notes.drawing.clear();
    expect(notes.predateThePage()).toBe(false);
    notes.drawing.undo();
    expect(notes.predateThePage()).toBe(true);
    notes.confirm();
    expect(launch().notes.on(AMENDED, 0).predateThePage()).toBe(false);
  });

  test("follow the airport's page when it moves within the minimums", () => {
    const { notes } = phoneWith().launch();
    const pages = ['a', 'b', 'c'].map((revision) => ({ revision }));
    const minimums = (openAt) => plateNamed('TAKEOFF MINIMUMS', { pages, openAt });
    scribble(notes.on(minimums(1), 1));
    const strokesOn = (index) =>
      notes.on(minimums(2), index).drawing.store.getState().strokes.length;
    expect([0, 1, 2].map(strokesOn)).toEqual([0, 0, 1]);
  });
});

test('the diagram is offered on its field at taxi speed only, even nearer to a neighbor', async () => {
  const pages = [{ placement: placementAt(SUS, 12) }];
  const { launch, ownship } = phoneWith(
    plateNamed('AIRPORT DIAGRAM', { category: 'diagram', pages }),
  );
  const plates = launch();
  async function offeredAt(lon, groundSpeedKt, altitudeFt) {
    ownship.report('internal', fixAt(SUS.lat, lon, { groundSpeedKt, altitudeFt }));
    await settle();
    return plates.diagramOffer.getState().mark?.airport.ident;
  }
  expect(await offeredAt(-90.66, 20, 3000)).toBeUndefined();
  expect(await offeredAt(-90.65, 65, 470)).toBeUndefined();
  expect(await offeredAt(-90.63, 20, 470)).toBe('SUS');
  expect(await offeredAt(-90.615, 5, 470)).toBeUndefined();
  expect(plates.opened.getState().mark).toBeNull();
});

test('approaches are grouped by runway, in order of number and side', () => {
  const approaches = ['26L', null, '8R', '16C', '8L', '16L', '8R'].map((runway) =>
    plateNamed('', { runway }),
  );
  const groups = groupPlates([plateNamed('', { category: 'arrival' }), ...approaches]);
  expect(
    groups.map(
      ({ heading, plates }) => `${heading.replace('Approaches to runway ', '')} ${plates.length}`,
    ),
  ).toEqual([
    '8L 1',
    '8R 2',
    '16L 1',
    '16C 1',
    '26L 1',
    'Circling and other approaches 1',
    'Arrivals 1',
  ]);
});

test.each([
  ['ILS OR LOC RWY 08R', 'SUS ILS 08R'],
  ['ILS Z OR LOC Z RWY 28L', 'SUS ILS Z 28L'],
  ['ILS RWY 16L (CAT II - III)', 'SUS ILS 16L (CAT II - III)'],
  ['RNAV (GPS) Y RWY 14R', 'SUS RNAV Y 14R'],
  ['RNAV (RNP) Z RWY 14R', 'SUS RNAV (RNP) Z 14R'],
])('a pin shortens %s to %s', (name, short) => {
  expect(shortPlateName(markOf(SUS, plateNamed(name)))).toBe(short);
});

test('laid on the map at Anchorage, a plan view is within 10 m between the points of its mesh', () => {
  const placement = placementAt({ lat: 61.17, lon: -150 }, 176);
  const { onPage, onMap, triangles } = planViewMesh(placement);
  const middle = (points, first) => {
    const [a, b, c] = triangles.slice(first, first + 3).map((index) => points[index]);
    return { x: (a.x + b.x + c.x) / 3, y: (a.y + b.y + c.y) / 3 };
  };
  const errorsM = Array.from({ length: triangles.length / 3 }, (_, index) => {
    const truly = pageProjection(placement).toGround(middle(onPage, 3 * index));
    return 1852 * distanceNm(truly, mercator.toGround(middle(onMap, 3 * index)));
  });
  expect(errorsM).toHaveLength(200);
  expect(Math.max(...errorsM)).toBeLessThan(10);
});
