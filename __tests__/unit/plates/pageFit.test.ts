import fc from 'fast-check';
import { fitPage } from '@/services/plates/pageFit';
import { AS_OPENED } from '@/services/plates/pageViews';
import { planeToScreen } from '@/utils/camera';
import { panBy } from '@/utils/cameraMotion';
import { inkedBox } from '@/utils/inkedBox';
import { boxAround } from '@/utils/polygon';
import { SEEDED } from '../map/views';

const PRINT = { x: 5, y: 30, width: 377, height: 540 };
const CORNERS = [
  { x: 5, y: 30 },
  { x: 382, y: 570 },
];
const areaOf = (width, height) => ({ x: 0, y: 100, width, height: height - 160 });
const fitOn = (width, height, turns = 0) =>
  fitPage(PRINT, turns, areaOf(width, height), { width, height });
const printOn = (view) => boxAround(CORNERS.map((corner) => planeToScreen(view, corner)));
const panned = (view, dx, dy) =>
  panBy({ view, limits: { extent: PRINT, window: areaOf(view.width, view.height) } }, dx, dy);

test('on any screen and at any turn, a page opens at its top with its print as wide as the room', () => {
  const side = fc.integer({ min: 320, max: 1366 });
  fc.assert(
    fc.property(side, side, fc.nat(3), (width, height, turns) => {
      const fit = fitOn(width, height, turns);
      expect(printOn(fit.viewOf(AS_OPENED))).toMatchObject({
        x: expect.closeTo(0),
        y: expect.closeTo(100),
        width: expect.closeTo(width),
      });
      const all = printOn(fit.viewOf({ ...AS_OPENED, fitted: 'page' }));
      expect(Math.max(all.width / width, all.height / (height - 160))).toBeCloseTo(1);
      expect(fit.scales.close / fit.scales.page).toBeGreaterThanOrEqual(2);
    }),
    SEEDED,
  );
});

test('a page at full width scrolls only up and down, and no further than its last line', () => {
  const { x, y, height } = printOn(panned(fitOn(844, 390).viewOf(AS_OPENED), 300, -5000));
  expect([x, y + height]).toEqual([expect.closeTo(0), expect.closeTo(330)]);
});

test('a page that was scrolled and not zoomed is fitted again when the phone turns, at the same line', () => {
  const sideways = fitOn(667, 375);
  const scrolled = panned(sideways.viewOf(AS_OPENED), 0, -20 * sideways.scales.width);
  const upright = fitOn(375, 667).viewOf(sideways.zoomOf(scrolled));
  expect(printOn(upright).width).toBeCloseTo(375);
  expect(planeToScreen(upright, { x: 0, y: 50 }).y).toBeCloseTo(100);
});

test('the print is what is not white, and a blank page has none', () => {
  const pixels = new Uint8Array(4 * 10 * 8).fill(255);
  expect(inkedBox(pixels, 10, 8)).toBeNull();
  for (const [x, y] of [
    [2, 5],
    [9, 1],
  ])
    pixels.fill(0, 4 * (10 * y + x), 4 * (10 * y + x) + 3);
  expect(inkedBox(pixels, 10, 8)).toEqual({ x: 2, y: 1, width: 8, height: 5 });
});
