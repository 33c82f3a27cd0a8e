import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import proj4 from 'proj4';
import { trueDeg } from '@/utils/angles';
import { planeToScreen, pointGap, screenToPlane, withCamera } from '@/utils/camera';
import { formatBearing, formatDistance } from '@/utils/format';
import {
  crossTrackNm,
  destination,
  distanceNm,
  greatCirclePoints,
  initialBearing,
} from '@/utils/geodesy';
import { describeLeg, measureLeg } from '@/utils/legs';
import { isMagneticModelOld, reciprocal, variationDeg } from '@/utils/magnetic';
import { mercator } from '@/utils/mercator';
import { greatCircleOnPlane, partWayAlong, segmentsOnScreen } from '@/utils/planeLine';
import { rangeRings } from '@/utils/rangeRings';
import { describeOnRealData, realData } from '../../support/realData';
import { angleBetween, between, travel } from '../../support/sphere';

fc.configureGlobal({ seed: 3, numRuns: 400 });

const NOW = Date.parse('2027-01-07T18:00:00Z');
const PHONE = { width: 390, height: 844, wraps: true };

// Evenly spread, where fc.double would crowd round zero.
const real = (min, max) =>
  fc.integer({ min: 0, max: 1e9 }).map((n) => min + ((max - min) * n) / 1e9);
const places = (lat, lon) => fc.record({ lat, lon });
const nearDateLine = fc.oneof(real(178, 180), real(-180, -178));
const REGIONS = [
  ['anywhere', places(real(-89.9, 89.9), real(-180, 180))],
  ['across 180°', places(real(50, 54), nearDateLine)],
  ['at high latitude', places(real(80, 89.99), real(-180, 180))],
  ['within one airport', places(real(47.52, 47.54), real(-122.31, -122.29))],
];

describe.each(REGIONS)('against GeographicLib, %s', (_, place) => {
  test('distance and initial bearing agree', () => {
    fc.assert(
      fc.property(place, place, (from, to) => {
        const expected = between(from, to);
        expect(distanceNm(from, to)).toBeCloseTo(expected.nm, 3);
        fc.pre(expected.nm > 0.001 && expected.nm < 10_800);
        expect(angleBetween(initialBearing(from, to), expected.trueDeg)).toBeLessThan(1e-5);
      }),
    );
  });

  test('destinations agree', () => {
    fc.assert(
      fc.property(place, real(0, 360), real(0, 5000), (from, bearing, nm) => {
        const reached = destination(from, trueDeg(bearing), nm);
        expect(between(reached, travel(from, bearing, nm)).nm).toBeLessThan(1e-4);
        expect(Math.abs(reached.lon)).toBeLessThanOrEqual(180);
      }),
    );
  });

  test('the drawn line is the great circle', () => {
    fc.assert(
      fc.property(place, real(0, 360), real(0.1, 5000), (from, bearing, nm) => {
        greatCirclePoints(from, travel(from, bearing, nm), 4).forEach((point, step) =>
          expect(between(point, travel(from, bearing, (nm * step) / 4)).nm).toBeLessThan(1e-4),
        );
      }),
    );
  });

  test('cross-track is the distance stepped off the course, positive to the right', () => {
    fc.assert(
      fc.property(
        place,
        real(0, 360),
        real(1, 900),
        real(-0.5, 1.5),
        real(-30, 30),
        (from, bearing, nm, share, rightNm) => {
          const abeam = travel(from, bearing, nm * share);
          const onward = between(abeam, travel(from, bearing, nm * share + 1)).trueDeg;
          const airplane = travel(abeam, onward + 90, rightNm);
          expect(crossTrackNm(from, travel(from, bearing, nm), airplane)).toBeCloseTo(rightNm, 4);
        },
      ),
    );
  });
});

describe('magnetic bearings', () => {
  test.each([
    ['40°N 93°W', { lat: 40, lon: -93 }, '090°', '270°'],
    ['San Francisco', { lat: 37.619, lon: -122.375 }, '077°', '257°'],
    ['Boston', { lat: 42.363, lon: -71.006 }, '104°', '284°'],
  ])('10 nm due true east of %s', (_, from, to, back) => {
    const { nm, course } = measureLeg(from, travel(from, 90, 10), NOW);
    expect([formatBearing(course), formatBearing(reciprocal(course))]).toEqual([to, back]);
    expect([formatDistance(nm, 'nm'), formatDistance(nm, 'sm')]).toEqual(['10.0 nm', '11.5 sm']);
  });

  test('over a long leg, the course back starts from the far end, with its variation', () => {
    const [sfo, bos] = [
      { lat: 37.619, lon: -122.375 },
      { lat: 42.363, lon: -71.006 },
    ];
    const out = Math.round(between(sfo, bos).trueDeg - 12.77);
    const back = Math.round(between(bos, sfo).trueDeg + 360 + 13.93);
    expect(describeLeg(sfo, bos, { now: NOW, unit: 'nm', speedKt: null })).toEqual([
      `${between(sfo, bos).nm.toFixed(1)} nm`,
      `0${out}° / ${back}°`,
    ]);
  });

  test('a leg has a time only at flying speed, and a course only if it has length', () => {
    const from = { lat: 40, lon: -93 };
    const at = (speedKt) => ({ now: NOW, unit: 'nm', speedKt });
    expect(describeLeg(from, travel(from, 90, 10), at(120))[0]).toBe('10.0 nm · 5 min');
    expect(describeLeg(from, travel(from, 90, 10), at(0))[0]).toBe('10.0 nm');
    expect(describeLeg(from, from, at(null))).toEqual(['0.0 nm', '— / —']);
  });

  test('in 2031 bearings still compute, and the model is known to be old', () => {
    const later = Date.parse('2031-06-01T00:00:00Z');
    expect(variationDeg({ lat: 37.619, lon: -122.375 }, later)).toBeCloseTo(12.5, 0);
    expect([isMagneticModelOld(NOW), isMagneticModelOld(later)]).toEqual([false, true]);
  });

  test('a phone whose clock has reset to 1970 still gets a bearing', () => {
    expect(angleBetween(variationDeg({ lat: 37.619, lon: -122.375 }, 0), 12.77)).toBeLessThan(0.5);
  });
});

describeOnRealData('the World Magnetic Model', () => {
  test('variation is within 0.01° of the 100 official values', () => {
    const rows = readFileSync(realData('feeds/wmm/WMM2025_FINAL_TEST_VALUES_HIGHPREC.txt'), 'utf8')
      .split('\n')
      .filter((line) => /^\d/.test(line))
      .map((line) => line.trim().split(/\s+/).map(Number));
    expect(rows).toHaveLength(100);
    for (const [year, heightKm, lat, lon, official] of rows) {
      const [start, end] = [0, 1].map((more) => Date.UTC(Math.floor(year) + more));
      const ours = variationDeg({ lat, lon }, start + (year % 1) * (end - start), heightKm);
      expect(angleBetween(ours, official)).toBeLessThanOrEqual(0.01);
    }
  });
});

describe('on the screen', () => {
  const charted = places(real(-72, 72), fc.oneof(real(-180, 180), nearDateLine));
  const viewOf = (centre, zoom, bearingDeg = 0) =>
    withCamera(PHONE, { ...mercator.toPlane(centre), scale: 2 ** zoom, bearingDeg });

  test('a pressed pixel maps to the right ground at any zoom and rotation', () => {
    const EQUATOR_M = 2 * Math.PI * 6378137;
    const webMercator = proj4('EPSG:4326', 'EPSG:3857');
    fc.assert(
      fc.property(
        charted,
        real(12, 22.5),
        real(0, 360),
        real(0, 360),
        real(0, 400),
        (centre, zoom, upDeg, clockwiseDeg, reachPt) => {
          const [onScreen, onGround] = [clockwiseDeg, clockwiseDeg + upDeg].map(
            (deg) => (deg * Math.PI) / 180,
          );
          const pixel = {
            x: 195 + reachPt * Math.sin(onScreen),
            y: 422 - reachPt * Math.cos(onScreen),
          };
          const metres = (reachPt * EQUATOR_M) / 2 ** zoom;
          const [east, north] = webMercator.forward([centre.lon, centre.lat]);
          const [lon, lat] = webMercator.inverse([
            east + metres * Math.sin(onGround),
            north + metres * Math.cos(onGround),
          ]);
          const pressed = mercator.toGround(screenToPlane(viewOf(centre, zoom, upDeg), pixel));
          expect(between(pressed, { lat, lon }).nm).toBeLessThan(1e-5);
        },
      ),
    );
  });

  test('every point of a range ring is within 1 pt of its stated distance', () => {
    fc.assert(
      fc.property(
        charted,
        real(15, 22.5),
        real(0, 360),
        fc.constantFrom('nm', 'sm'),
        (centre, zoom, bearing, unit) => {
          const view = viewOf(centre, zoom);
          const rings = rangeRings(centre, view, unit);
          expect(rings[0].radius * view.scale).toBeGreaterThan(60);
          expect(rings[0].radius * view.scale).toBeLessThan(195);
          for (const { label, radius, centreDrop } of rings) {
            const nm = parseFloat(label) / (unit === 'sm' ? 1.150779 : 1);
            const edge = planeToScreen(view, mercator.toPlane(travel(centre, bearing, nm)));
            const middle = planeToScreen(view, { x: view.x, y: view.y + centreDrop });
            expect(Math.abs(pointGap(edge, middle) - radius * view.scale)).toBeLessThan(1);
          }
        },
      ),
    );
  });

  test('a line across 180° goes the short way, and not across the far side of the world', () => {
    const line = greatCircleOnPlane(mercator, { lat: 52, lon: 179.5 }, { lat: 52, lon: -179.5 });
    const near = segmentsOnScreen(viewOf({ lat: 52, lon: 180 }, 16), line);
    const length = near.reduce((sum, [from, to]) => sum + pointGap(from, to), 0);
    expect(length).toBeCloseTo(2 ** 16 / 360, 1);
    expect(segmentsOnScreen(viewOf({ lat: 52, lon: 0.01 }, 16), line)).toEqual([]);
  });

  test('a leg with both ends out of sight is labelled where it crosses the screen', () => {
    const line = greatCircleOnPlane(mercator, { lat: 30, lon: -93 }, { lat: 41, lon: -93 });
    const label = partWayAlong(segmentsOnScreen(viewOf({ lat: 40, lon: -93 }, 22), line), 0.5);
    expect(pointGap(label, { x: 195, y: 422 })).toBeLessThan(0.01);
  });
});
