import { Geodesic } from 'geographiclib-geodesic';
import { planeToScreen, pointGap, withCamera } from '@/utils/camera';
import { advance } from '@/utils/cameraMotion';
import { smoothedPose, smoothTo, toPlaneFix } from '@/utils/smoothedFix';
import { mercator } from '@/utils/mercator';
import { motionAt, PHONE } from './views';

const READING_SCALE = 2 ** 19;

function flown({ lat, lon }, courseDeg, seconds) {
  const { lat2, lon2, azi2 } = Geodesic.WGS84.Direct(
    lat,
    lon,
    courseDeg,
    (150 * 1852 * seconds) / 3600,
  );
  return { lat: lat2, lon: lon2, trackDeg: (azi2 + 360) % 360, groundSpeedKt: 150 };
}

test.each([
  ['from St. Louis', { lat: 38.7487, lon: -90.37 }, 65],
  ['from Adak across 180°', { lat: 51.88, lon: -176.65 }, 280],
])('two hours at 150 kt %s stay within a pixel of the chart', (_, start, course) => {
  const spot = { x: 195, y: 600 };
  let motion = {
    ...motionAt(
      withCamera(PHONE, { ...mercator.toPlane(start), scale: READING_SCALE, bearingDeg: 0 }),
    ),
    anchor: { subject: 'ownship', to: spot, at: spot },
    bearingGoal: 'track',
  };
  let worstPt = 0;
  for (let second = 0; second < 7200; second++) {
    motion.smoothedFix = smoothTo(
      motion.smoothedFix,
      toPlaneFix(mercator, flown(start, course, second)),
    );
    for (const since of [0.5, 1]) {
      motion = advance(motion, 500);
      const truly = planeToScreen(
        motion.view,
        mercator.toPlane(flown(start, course, second + since)),
      );
      const drawn = planeToScreen(motion.view, smoothedPose(motion.smoothedFix));
      worstPt = Math.max(worstPt, pointGap(drawn, truly), pointGap(drawn, spot));
    }
  }
  expect(worstPt).toBeLessThan(1 / 3);
});

describe('between fixes', () => {
  const start = { lat: 47, lon: -122 };
  const fixAfter = (seconds) => toPlaneFix(mercator, flown(start, 90, seconds));
  const gapPt = (a, b) => pointGap(a, b) * READING_SCALE;

  test('a late fix does not make the airplane jump', () => {
    const before = { ...smoothTo(null, fixAfter(0)), ageMs: 1400 };
    expect(gapPt(smoothedPose(smoothTo(before, fixAfter(1))), smoothedPose(before))).toBeLessThan(
      1e-6,
    );
  });

  test('the airplane does not fly on by itself when fixes stop', () => {
    const silent = { ...smoothTo(null, fixAfter(0)), ageMs: 60_000 };
    expect(gapPt(smoothedPose(silent), fixAfter(1.5))).toBeLessThan(0.05);
  });

  test('a fix from somewhere else is shown at once, not slid to', () => {
    const elsewhere = fixAfter(600);
    expect(gapPt(smoothedPose(smoothTo(smoothTo(null, fixAfter(0)), elsewhere)), elsewhere)).toBe(
      0,
    );
  });
});

test('with no word from JavaScript, the frame loop runs on until the airplane is overdue at 5 s', () => {
  const fix = toPlaneFix(mercator, flown({ lat: 47.6, lon: -122.4 }, 90, 0));
  const view = withCamera(PHONE, { ...fix, scale: READING_SCALE, bearingDeg: 0 });
  let motion = { ...motionAt(view), smoothedFix: smoothTo(null, fix) };
  const overdue = [];
  while (motion.moving) {
    motion = advance(motion, 100);
    overdue.push(smoothedPose(motion.smoothedFix).isOverdue);
  }
  expect(overdue).toEqual([...Array(49).fill(false), true]);
  expect(smoothedPose(smoothTo(motion.smoothedFix, fix)).isOverdue).toBe(false);
});
