import fc from 'fast-check';
import { LABEL_PRIORITIES } from '@/models/labels';
import { withCamera } from '@/utils/camera';
import { placeLabels } from '@/utils/placeLabels';
import { between, SEEDED } from './views';

// In this view a point of the plane is the same point of the screen.
const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
const view = withCamera({ ...SCREEN, wraps: false }, { x: 195, y: 422, scale: 1, bearingDeg: 0 });
const art = (width, height = width) => ({ box: { x: -width / 2, y: -height / 2, width, height } });
const SIDES = [
  { x: 36, y: 0 },
  { x: -36, y: 0 },
  { x: 0, y: -28 },
  { x: 0, y: 28 },
];
const label = (id, priority, x, y, rest = {}) => ({
  id,
  priority,
  at: { x, y },
  symbol: art(20),
  text: art(48, 32),
  spots: SIDES,
  ...rest,
});
const place = (labels, rest = {}) =>
  placeLabels(labels, {
    view,
    airplane: null,
    sight: SCREEN,
    controls: [],
    lastSpots: new Map(),
    ...rest,
  });
const boxOf = ({ at, x, y, art: { box } }) => ({
  ...box,
  x: at.x + x + box.x,
  y: at.y + y + box.y,
});
const shared = (a, b) =>
  Math.max(0, Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x)) *
  Math.max(0, Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y));
const ids = (placed) => placed.map((each) => each.label.id);

test('whatever is offered, no text is cut, under a control, or on the airplane or another text', () => {
  const anyLabel = fc.tuple(
    fc.constantFrom(...LABEL_PRIORITIES.slice(1)),
    between(-50, 440),
    between(-50, 900),
  );
  const dock = { x: 12, y: 760, width: 366, height: 60 };
  const airplane = {
    id: 'own',
    priority: 'airplane',
    at: { x: 0, y: 0 },
    ridesAlong: true,
    room: art(56).box,
  };
  const keptClear = [dock, { x: 167, y: 572, width: 56, height: 56 }];
  let placed = 0;
  fc.assert(
    fc.property(fc.array(anyLabel, { minLength: 40, maxLength: 120 }), (offered) => {
      const labels = offered.map((each, index) => label(`${index}`, ...each));
      const { texts } = place([...labels, airplane], {
        controls: [dock],
        airplane: { x: 195, y: 600 },
      });
      const boxes = texts.map(boxOf);
      const isSpoiled = (box) =>
        shared(box, SCREEN) < 48 * 32 - 1e-6 ||
        [...keptClear, ...boxes].some((other) => other !== box && shared(box, other) > 1e-6);
      placed += boxes.length;
      expect(boxes.filter(isSpoiled)).toEqual([]);
    }),
    SEEDED,
  );
  expect(placed / SEEDED.numRuns).toBeGreaterThan(25);
});

test('the higher priority has the spot, whichever layer offered first', () => {
  const only = { symbol: undefined, spots: undefined };
  const rivals = [
    label('airport', 'place', 200, 300, only),
    label('tag', 'traffic', 210, 305, only),
  ];
  expect(ids(place(rivals).texts)).toEqual(['tag']);
});

test('a threat keeps its tag in any crowd, and traffic never hides a tower', () => {
  const crowd = SIDES.map(({ x, y }) =>
    label(`${x} ${y}`, 'threat', 200 + x, 300 + y, { text: undefined }),
  );
  const { symbols, texts } = place([
    ...crowd,
    label('threat', 'threat', 200, 300, { isVital: true }),
    label('tower', 'obstacle', 200, 300),
  ]);
  expect(ids(texts)).toEqual(['threat']);
  expect(ids(symbols)).toContain('tower');
});

test('a wind farm is thinned into groups and labelled round its rim, and a lone tower keeps its own', () => {
  const groupSymbol = art(20);
  const farm = Array.from({ length: 200 }, (_, at) =>
    label(`${at}`, 'obstacle', 100 + 9 * (at % 20), 100 + 14 * Math.floor(at / 20), {
      groupSymbol,
    }),
  );
  const { symbols, texts } = place([...farm, label('lone', 'obstacle', 90, 600, { groupSymbol })]);
  const boxes = [...symbols, ...texts].map(boxOf);
  expect(boxes.filter((a) => boxes.some((b) => a !== b && shared(a, b) > 0))).toEqual([]);
  expect(ids(symbols)[0]).toBe('0');
  expect(ids(symbols.filter((each) => each.art === groupSymbol))).toContain('0');
  expect(symbols.at(-1).art).not.toBe(groupSymbol);
  expect(ids(texts)).toContain('lone');
  expect(texts.length).toBeGreaterThan(2);
  expect(texts.length).toBeLessThan(20);
});

test('a ring’s label goes round the ring until all of it is on the screen', () => {
  const onRing = (x, y) => ({ x: 0, y: 0, at: { x, y } });
  const spots = [onRing(-180, -240), onRing(-84, -288)];
  const ring = label('20 nm', 'ring', 0, 0, { symbol: undefined, ridesAlong: true, spots });
  expect(place([ring], { airplane: { x: 195, y: 422 } }).texts).toMatchObject([spots[1]]);
  expect(place([ring]).texts).toEqual([]);
});

test('a label that was pushed aside stays there, rather than hop back and forth', () => {
  const tower = label('tower', 'obstacle', 200, 300);
  const { spots } = place([tower, label('passing', 'traffic', 240, 300, { text: undefined })]);
  expect(place([tower], { lastSpots: spots }).texts).toMatchObject([SIDES[1]]);
});

test('a last resort is taken only while the other spots are blocked', () => {
  const spots = [SIDES[0], { x: 0, y: -80, isLastResort: true }];
  const threat = label('threat', 'threat', 200, 300, { spots });
  const beside = (priority) => label('other', priority, 240, 300, { text: undefined });
  const blocked = place([threat, beside('airplane')]);
  expect(blocked.texts).toMatchObject([{ y: -80 }]);
  expect(place([threat, beside('place')], { lastSpots: blocked.spots }).texts).toMatchObject([
    SIDES[0],
  ]);
});

test('a place keeps its symbol but not its name where the route has named it', () => {
  const field = label('field', 'place', 100, 100, { ident: 'TIW' });
  const onRoute = label('route', 'route', 100, 100, { ident: 'TIW' });
  const { symbols, texts } = place([field, onRoute]);
  expect([ids(symbols), ids(texts)]).toEqual([['field', 'route'], ['route']]);
  expect(ids(place([field, { ...onRoute, text: undefined }]).texts)).toEqual(['field']);
});
