import { isMarked } from '@/services/obstacles/rules';
import { PHASES } from '../../../dev/flight/route';
import { phaseStartMs, SCRIPT_MS, scriptedFlight } from '../../../dev/flight/scriptedFlight';
import { SAMPLE_OBSTACLES } from '../../../dev/samples/obstacles/sampleObstacles';
import { angleBetween, between } from '../../support/sphere';

// The ends of Boeing Field's runway 14R, as the FAA surveyed them, and its elevation.
const THRESHOLD = { lat: 47.54054283, lon: -122.31135427 };
const FAR_END = { lat: 47.51673663, lon: -122.29122772 };
const FIELD_FT = 18;
const FEET_PER_NM = 6076.12;

const RUNWAY = between(THRESHOLD, FAR_END);
const FLIGHT = Array.from({ length: SCRIPT_MS / 1000 }, (_, second) =>
  scriptedFlight(1000 * second),
);

function fromThreshold(place) {
  const { nm, trueDeg } = between(THRESHOLD, place);
  const angle = ((trueDeg - RUNWAY.trueDeg) * Math.PI) / 180;
  return {
    pastFt: nm * FEET_PER_NM * Math.cos(angle),
    asideFt: Math.abs(nm * FEET_PER_NM * Math.sin(angle)),
  };
}

test('the flight is airborne from its first moment, goes through its phases in order and starts again', () => {
  expect(FLIGHT[0]).toMatchObject({ altitudeFt: 2300, groundSpeedKt: 124 });
  const starts = PHASES.map(phaseStartMs);
  starts.slice(1).forEach((start, index) => expect(start).toBeGreaterThan(starts[index]));
  expect(scriptedFlight(SCRIPT_MS)).toEqual(FLIGHT[0]);
});

test('it moves at the speed and on the track that it reports', () => {
  const jumps = FLIGHT.slice(1).filter((fix, second) => {
    const before = FLIGHT[second];
    const { nm, trueDeg } = between(before, fix);
    return (
      Math.abs(nm * 3600 - fix.groundSpeedKt) > 2 ||
      Math.abs(fix.altitudeFt - before.altitudeFt) * 60 > 800 ||
      (fix.groundSpeedKt > 20 && angleBetween(trueDeg, fix.trackDeg) > 5)
    );
  });
  expect(jumps).toEqual([]);
});

test('it passes marked obstacles', () => {
  const passed = SAMPLE_OBSTACLES.filter((obstacle) =>
    FLIGHT.some((fix) => isMarked(obstacle, fix.altitudeFt) && between(fix, obstacle).nm < 2.5),
  );
  expect(new Set(passed.map(({ type }) => type))).toEqual(new Set(['TOWER', 'WINDMILL', 'BLDG']));
});

test('it flies runway 14R’s centerline, and a 3° path over the last 4.5 nm', () => {
  const approach = FLIGHT.slice(phaseStartMs('Approach') / 1000 + 1)
    .map((fix) => ({ ...fix, ...fromThreshold(fix) }))
    .filter(({ pastFt }) => pastFt < 0);
  expect(approach[0].pastFt / FEET_PER_NM).toBeCloseTo(-9, 0);
  expect(Math.max(...approach.map(({ asideFt }) => asideFt))).toBeLessThan(150);
  const offPathFt = approach
    .filter(({ pastFt }) => pastFt > -4.5 * FEET_PER_NM)
    .map(({ altitudeFt, pastFt }) =>
      Math.abs(altitudeFt - FIELD_FT - 50 + pastFt * Math.tan(Math.PI / 60)),
    );
  expect(Math.max(...offPathFt)).toBeLessThan(40);
});

test('it touches down in the first third, leaves the runway slowly and parks', () => {
  const rolling = FLIGHT.filter(({ altitudeFt }) => altitudeFt === FIELD_FT).map((fix) => ({
    ...fix,
    ...fromThreshold(fix),
  }));
  expect(rolling[0].pastFt).toBeGreaterThan(500);
  expect(rolling[0].pastFt).toBeLessThan((RUNWAY.nm * FEET_PER_NM) / 3);
  expect(
    rolling.filter(({ asideFt, groundSpeedKt }) => asideFt > 20 && groundSpeedKt > 15),
  ).toEqual([]);
  expect(rolling.at(-1).groundSpeedKt).toBe(0);
  expect(rolling.at(-1).asideFt).toBeGreaterThan(500);
});
