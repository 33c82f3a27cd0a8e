import fc from 'fast-check';
import { legsWithin } from '@/services/aeronautical/airwayLegs';
import { createCellGrid } from '@/services/aeronautical/cellGrid';
import { chartFigures } from '@/services/aeronautical/chartFigures';
import { createChartReader } from '@/services/aeronautical/chartReader';
import { coversBox } from '@/services/charts/cover';
import { tileBox, wantedTiles } from '@/services/charts/wantedTiles';
import { withCamera } from '@/utils/camera';
import { mercator, scaleAtZoom } from '@/utils/mercator';
import { polygonContains } from '@/utils/polygon';
import { steadySpots } from '@/utils/steadySpots';

const msl = (feet, isIncluded = true) => ({ feet, datum: 'msl', isIncluded });
const agl = (feet) => ({ feet, datum: 'agl', isIncluded: true });
const BOX = { x: 0.2, y: 0.2, width: 0.2, height: 0.2 };

test.each([
  ['classB', msl(3000), msl(10_000), [['100', '30']]],
  ['classB', msl(500, false), msl(7000), [['70', '+5']]],
  ['classD', agl(0), msl(2500, false), [['−25', 'SFC']]],
  ['classD', agl(300), msl(2700), null],
  ['classC', msl(1250), msl(4000), null],
  ['moa', msl(3000), msl(10_000), null],
])('%s from %j to %j is printed as %j', (kind, floor, ceiling, figures) => {
  expect(chartFigures([{ kind, floor, ceiling }])).toEqual(figures);
});

test('the cells in a ring are exactly those whose middle it contains', () => {
  const share = fc.integer({ min: 100, max: 500 }).map((steps) => steps / 997 + 1e-5);
  const corners = fc.array(fc.record({ x: share, y: share.map(Math.sin) }), { minLength: 3 });
  const grid = createCellGrid(BOX, 0.01);
  const all = Array.from({ length: grid.count }, (_, cell) => cell);
  fc.assert(
    fc.property(corners, (ring) => {
      const inside = all.filter((cell) => polygonContains(ring, grid.middleOf(cell)));
      expect(grid.cellsIn([[...ring, ring[0]]])).toEqual(inside);
    }),
    { seed: 18, numRuns: 60 },
  );
});

test('a shared leg is drawn once, and no gap, unusable leg or jet route is', () => {
  const point = (ident, lon, onward = 'open') => ({ ident, kind: 'fix', lat: 40, lon, onward });
  const airways = [
    {
      name: 'V2',
      points: [
        point('A', -101),
        point('B', -100, 'unusable'),
        point('C', -99, 'gap'),
        point('D', -98),
      ],
    },
    {
      name: 'T5',
      points: [point('B', -100), point('A', -101), point('E', -102), point('F', -110)],
    },
    { name: 'J7', points: [point('A', -101), point('D', -98)] },
  ];
  expect(legsWithin(airways, { west: -101.5, east: -97, south: 39, north: 41 })).toMatchObject([
    { id: 'A B', names: ['V2', 'T5'], isRnav: false },
    { id: 'A E', names: ['T5'], isRnav: true },
  ]);
});

test('no tile is drawn under a sheet, and those across its edge are', () => {
  const sheets = [{ bounds: { west: -124, east: -120, south: 45, north: 49 } }];
  const omits = (address) => coversBox(sheets, tileBox(address));
  const source = { box: { x: 0, y: 0, width: 1, height: 1 }, minZoom: 1, maxZoom: 15, omits };
  function eastEdgesAt(lon) {
    const camera = { ...mercator.toPlane({ lat: 47, lon }), scale: scaleAtZoom(9), bearingDeg: 0 };
    const view = withCamera({ width: 800, height: 800, wraps: true }, camera);
    const tiles = wantedTiles([source], view, { density: 2, marginPt: 0, maxTiles: 99 });
    return tiles.map(({ x, z }) => ((x + 1) / 2 ** z) * 360 - 180);
  }
  expect(eastEdgesAt(-122)).toEqual([]);
  expect(Math.min(...eastEdgesAt(-120))).toBeCloseTo(-119.883, 3);
});

test('a spot that is still in sight keeps its index', () => {
  const spots = (...places) => places.map((x) => ({ x: 0, y: 0, at: { x, y: 0 } }));
  expect(steadySpots(spots(1, 2, 3), spots(5, 3, 4), ({ x }) => x > 1)).toEqual(spots(5, 2, 3, 4));
});

test.each([
  ['absent', 0],
  ['unreadable', 1],
])('with airspace %s the airports are still given, with %i failures', async (status, failures) => {
  const onFailure = jest.fn();
  const reader = createChartReader(
    {
      database: { all: async () => [{ ident: 'BFI' }] },
      airspace: { within: async () => null, store: { getState: () => ({ status }) } },
      airways: { within: async () => null },
    },
    { hasDatabase: true, showsAirways: true, onFailure },
  );
  expect(await reader.lines(BOX, 8)).toEqual({ volumes: [], legs: [], runways: [] });
  expect(await reader.fields(BOX, 8)).toEqual([{ ident: 'BFI' }]);
  expect(onFailure).toHaveBeenCalledTimes(failures);
});
