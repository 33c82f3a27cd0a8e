import fc from 'fast-check';
import { frameClear, largestClearBox, nearestClearSpot, zoomClear } from '@/utils/clearSpace';
import { SEEDED } from './views';

const box = (x, y, width, height) => ({ x, y, width, height });
const whole = (min, max) => fc.integer({ min, max });
const gapTo = ({ x, y, width, height }, at) =>
  Math.max(x - at.x, at.x - x - width, y - at.y, at.y - y - height);

const STRIP = box(0, 0, 400, 100);
const CARD = box(0, 600, 400, 200);
const PHONE = { area: box(0, 0, 400, 800), controls: [STRIP, CARD] };
const HERE = { x: 0, y: 0 };

test('a spot that is clear stays put, and a covered one moves no further than it must', () => {
  expect(nearestClearSpot(PHONE, { x: 200, y: 400 })).toEqual({ x: 200, y: 400 });
  expect(nearestClearSpot(PHONE, { x: 200, y: 700 })).toEqual({ x: 200, y: 562 });
});

test('the chart slides to show two points, and zooms out only when they cannot both fit', () => {
  const wanted = { spot: { x: 200, y: 500 }, scale: 1 };
  expect(frameClear(PHONE, [HERE, { x: 0, y: 200 }], wanted)).toEqual({
    spot: { x: 200, y: 362 },
    scale: 1,
  });
  expect(frameClear(PHONE, [HERE, { x: 0, y: 848 }], wanted)).toEqual({
    spot: { x: 200, y: 138 },
    scale: 0.5,
  });
});

test('a destination too far away for the least scale is given up', () => {
  const from = { spot: { x: 200, y: 500 }, scale: 1 };
  const { scale } = zoomClear(PHONE, [{ x: 0, y: -724 }], from, 0.1);
  expect(scale).toBeGreaterThan(0.45);
  expect(scale).toBeLessThanOrEqual(0.5);
  expect(zoomClear(PHONE, [{ x: 0, y: -7240 }], from, 0.1)).toBeNull();
});

test('the largest clear box may lie beside a card', () => {
  const layout = {
    area: box(0, 0, 800, 400),
    controls: [box(0, 0, 800, 60), box(0, 150, 300, 250)],
  };
  expect(largestClearBox(layout)).toEqual(box(300, 60, 500, 340));
});

test('on any screen, among any controls, all that is framed is on the screen and under none', () => {
  const controls = fc.array(
    fc.tuple(whole(-50, 900), whole(60, 900), whole(20, 400), whole(20, 250)),
    { maxLength: 14 },
  );
  const offsets = fc.array(fc.record({ x: whole(-900, 900), y: whole(-900, 900) }), {
    maxLength: 4,
  });
  const wanted = fc.record({ x: whole(-100, 1400), y: whole(-100, 1400) });
  fc.assert(
    fc.property(
      whole(320, 1366),
      whole(320, 1366),
      controls,
      offsets,
      wanted,
      (width, height, sizes, others, from) => {
        const layout = {
          area: box(0, 0, width, height),
          controls: sizes.map((size) => box(...size)),
        };
        const { spot, scale } = frameClear(layout, [HERE, ...others], { spot: from, scale: 1 });
        expect(scale).toBeGreaterThan(0);
        expect(scale).toBeLessThanOrEqual(1);
        for (const { x, y } of [HERE, ...others]) {
          const at = { x: spot.x + x * scale, y: spot.y + y * scale };
          expect(gapTo(layout.area, at)).toBeLessThan(0);
          for (const control of layout.controls) expect(gapTo(control, at)).toBeGreaterThan(19.9);
        }
      },
    ),
    SEEDED,
  );
});
