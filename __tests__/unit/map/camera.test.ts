import fc from 'fast-check';
import proj4 from 'proj4';
import { planeToScreen, pointGap, screenToPlane, viewShift, withCamera } from '@/utils/camera';
import { advance, isTravelling, panBy, zoomAbout } from '@/utils/cameraMotion';
import { mercator } from '@/utils/mercator';
import { anyView, between, motionAt, PHONE, SEEDED } from './views';

const anyScreenPoint = fc.record({ x: between(0, PHONE.width), y: between(0, PHONE.height) });
const ST_LOUIS = mercator.toPlane({ lat: 38.7487, lon: -90.37 });
const overStLouis = (bearingDeg = 0) =>
  withCamera(PHONE, { ...ST_LOUIS, scale: 2 ** 18, bearingDeg });

function runToRest(motion, frameMs = 16) {
  let frames = 0;
  do motion = advance(motion, frameMs);
  while (motion.moving && ++frames < 2000);
  expect(motion.moving).toBe(false);
  return motion;
}

test('the projection is EPSG:3857, as proj4 has it', () => {
  const worldMetres = 2 * Math.PI * 6378137;
  fc.assert(
    fc.property(between(-84, 84), between(-180, 179.999), (lat, lon) => {
      const [east, north] = proj4('EPSG:3857', [lon, lat]);
      const point = { x: 0.5 + east / worldMetres, y: 0.5 - north / worldMetres };
      expect(pointGap(mercator.toPlane({ lat, lon }), point)).toBeLessThan(1e-12);
      expect(mercator.toGround(point).lat).toBeCloseTo(lat, 9);
    }),
    SEEDED,
  );
});

test('with east up the screen, north is to the left', () => {
  const north = planeToScreen(overStLouis(90), { x: ST_LOUIS.x, y: ST_LOUIS.y - 100 / 2 ** 18 });
  expect(pointGap(north, { x: 95, y: 422 })).toBeLessThan(1e-6);
});

test('a pixel maps to the ground and back at any zoom and rotation, across 180° too', () => {
  fc.assert(
    fc.property(anyView, anyScreenPoint, (view, screen) => {
      const place = mercator.toGround(screenToPlane(view, screen));
      expect(pointGap(planeToScreen(view, mercator.toPlane(place)), screen)).toBeLessThan(1e-5);
    }),
    SEEDED,
  );
});

test('the ground stays under the fingers through a pan and a pinch', () => {
  fc.assert(
    fc.property(anyView, anyScreenPoint, between(0.5, 2), (view, screen, factor) => {
      const held = screenToPlane(view, screen);
      const pinched = zoomAbout(motionAt(view), factor, screen);
      expect(pointGap(planeToScreen(pinched, held), screen)).toBeLessThan(1e-5);
      const panned = planeToScreen(panBy(motionAt(view), 30, -40), held);
      expect(pointGap(panned, { x: screen.x + 30, y: screen.y - 40 })).toBeLessThan(1e-5);
    }),
    SEEDED,
  );
});

test('a change too small to redraw for moves nothing further than that', () => {
  const nudge = fc.record({
    pt: between(-1, 1),
    zoom: between(-1e-3, 1e-3),
    turn: between(-0.1, 0.1),
  });
  fc.assert(
    fc.property(anyView, nudge, anyScreenPoint, (from, { pt, zoom, turn }, screen) => {
      const to = withCamera(from, {
        x: from.x + pt / from.scale,
        y: from.y,
        scale: from.scale * (1 + zoom),
        bearingDeg: from.bearingDeg + turn,
      });
      const moved = pointGap(planeToScreen(to, screenToPlane(from, screen)), screen);
      expect(moved).toBeLessThan(viewShift(from, to) + 1e-3);
    }),
    SEEDED,
  );
});

test('a fling coasts the same way at any frame rate, and stops', () => {
  const [fast, slow] = [8, 50].map((frameMs) => {
    const { view } = runToRest({ ...motionAt(overStLouis()), fling: { x: 1, y: 0 } }, frameMs);
    return planeToScreen(view, ST_LOUIS).x - PHONE.width / 2;
  });
  expect(fast).toBeGreaterThan(200);
  expect(Math.abs(fast - slow)).toBeLessThan(1);
});

test('a turn from 350° to 010° goes through north', () => {
  const turning = { ...motionAt(overStLouis(350)), bearingGoal: 10 };
  expect(Math.abs(advance(turning, 100).view.bearingDeg)).toBeLessThan(10);
  expect(runToRest(turning).view.bearingDeg).toBe(10);
});

test('following with no fix counts as rest, so that the view is reported', () => {
  const view = withCamera(PHONE, { x: 0.2, y: 0.4, scale: 2 ** 18, bearingDeg: 0 });
  const afterAFrame = (subject) =>
    advance({ ...motionAt(view), anchor: { subject, to: { x: 9, y: 9 }, at: null } }, 16);
  expect(isTravelling(afterAFrame('ownship'))).toBe(false);
  expect(isTravelling(afterAFrame(view))).toBe(true);
});
