import fc from 'fast-check';
import { createDrawingService } from '@/services/drawings/drawingService';
import { INK_TILE_PT, inkTiles, stepAcross } from '@/services/drawings/inkTiles';
import { guardKeyValues } from '@/services/saving/guardedKeyValues';
import { createToastService } from '@/services/toasts/toastService';
import { screenToPlane, withCamera } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import { thinOut } from '@/utils/planeLine';
import { manualClock, memoryKeyValues } from '../../support/fakePorts';

function launch(keyValues = memoryKeyValues()) {
  const clock = manualClock();
  const toasts = createToastService({ clock });
  return {
    ...createDrawingService({ clock, keyValues, toasts }),
    keyValues,
    toast: () => toasts.store.getState().toast,
    restart: () => launch(keyValues),
  };
}

const dot = (x) => [{ x, y: 1 }];
const dotsOn = (drawing) => drawing.store.getState().strokes.map(({ points }) => points[0].x);

test('a chart’s strokes return to the same ground after a restart, on that chart only', () => {
  const app = launch();
  const places = [
    { lat: 51.878, lon: 179.99 },
    { lat: 51.9, lon: -179.98 },
  ];
  app.choosePen('blue');
  app.onChart('sectional').add('blue', places.map(mercator.toPlane));

  const again = app.restart();
  const [stroke] = again.onChart('sectional').store.getState().strokes;
  expect([stroke.pen, again.store.getState().pen]).toEqual(['blue', 'blue']);
  expect(stroke.points.map(mercator.toGround)).toEqual(
    places.map(({ lat, lon }) => ({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) })),
  );
  expect(dotsOn(again.onChart('ifrLow'))).toEqual([]);
});

test('pages whose keys begin alike keep their own ink', () => {
  const app = launch();
  const keys = ['SUS', 'SUS/1', 'SUS/ILS 8R', 'SUS%2F1'];
  keys.forEach((key, index) => app.onPage(key).add('red', dot(index)));
  const again = app.restart();
  expect(keys.map((key) => dotsOn(again.onPage(key)))).toEqual([[0], [1], [2], [3]]);
});

test('after any run of strokes, Undos and Clears, what is stored is what is shown', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('add', 'add', 'undo', 'clear'), { minLength: 20, maxLength: 40 }),
      (steps) => {
        const app = launch();
        const page = app.onPage('plate');
        const history = [[]];
        steps.forEach((step, index) => {
          const shown = history.at(-1);
          if (step === 'add') history.push([...shown, index]);
          if (step === 'clear' && shown.length > 0) history.push([]);
          if (step === 'undo' && history.length > 1) history.pop();
          page[step]('red', dot(index));
          expect(dotsOn(page)).toEqual(history.at(-1));
        });
        expect(dotsOn(app.restart().onPage('plate'))).toEqual(history.at(-1));
      },
    ),
    { seed: 3 },
  );
});

test('the toast’s Undo brings back a Clear once, beneath what was drawn since', () => {
  const app = launch();
  const page = app.onPage('plate');
  page.add('red', dot(1));
  page.clear();
  page.add('red', dot(2));
  app.toast().action.onPress();
  app.toast().action.onPress();
  expect(dotsOn(page)).toEqual([1, 2]);
  expect(dotsOn(app.restart().onPage('plate'))).toEqual([1, 2]);
});

test('a damaged stroke costs only itself', () => {
  const app = launch();
  for (const x of [1, 2, 3]) app.onPage('plate').add('red', dot(x));
  app.keyValues.set(app.keyValues.keys()[1], '{"version":1,"val');
  expect(dotsOn(app.restart().onPage('plate'))).toEqual([1, 3]);
});

test('a stroke that cannot be saved stays on the screen, and the failure is reported', () => {
  const full = {
    ...memoryKeyValues(),
    set() {
      throw new Error('Storage is full');
    },
  };
  const keyValues = guardKeyValues({ keyValues: full, clock: manualClock() });
  const app = launch(keyValues);
  app.onPage('plate').add('red', dot(1));
  expect(dotsOn(app.onPage('plate'))).toEqual([1]);
  expect(keyValues.saving.getState().failing).toBe(true);
});

test('thinning keeps both ends of a stroke', () => {
  const line = [0, 1, 2, 3, 4, 5, 6, 7].map((x) => ({ x, y: 0 }));
  expect(thinOut(line, 3).map(({ x }) => x)).toEqual([0, 3, 6, 7]);
  expect(thinOut(dot(1), 3)).toEqual(dot(1));
});

describe('ink tiles', () => {
  const viewAt = (x, scale, bearingDeg) =>
    withCamera({ width: 390, height: 844, wraps: true }, { x, y: 0.35, scale, bearingDeg });
  const strokeAt = (id, point) => ({ id, pen: 'red', points: [point] });

  test('ink anywhere on the screen is on a tile, at any zoom and rotation and across 180°', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(0.2, 0.99999, 0.00001),
        fc.integer({ min: 12, max: 22 }),
        fc.nat(359),
        fc.record({ x: fc.nat(390), y: fc.nat(844) }),
        (x, zoom, bearingDeg, pixel) => {
          const view = viewAt(x, 2 ** zoom, bearingDeg);
          const point = mercator.toPlane(mercator.toGround(screenToPlane(view, pixel)));
          const holders = inkTiles([strokeAt(1, point)], view, view.scale, 1).filter(({ corner }) =>
            [stepAcross(corner.x, point.x, true), point.y - corner.y].every(
              (step) => step >= 0 && step * view.scale < INK_TILE_PT,
            ),
          );
          expect(holders).toHaveLength(1);
        },
      ),
      { seed: 3, numRuns: 300 },
    );
  });

  test('a new stroke changes only the tiles that it touches', () => {
    const view = viewAt(0.2, 2 ** 18, 0);
    const [top, bottom] = [20, 800].map((y, id) => strokeAt(id, screenToPlane(view, { x: 99, y })));
    const keys = (strokes) => inkTiles(strokes, view, view.scale, 0).map(({ key }) => key);
    expect(keys([top, bottom])).toEqual(expect.arrayContaining(keys([top])));
    expect(keys([top, { ...top, id: 2 }])).not.toContain(keys([top])[0]);
  });
});
