import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { NO_AIRCRAFT } from '@/models/aircraft';
import { createNavLogService, timedPath } from '@/services/navLog/navLogService';
import { planLeg } from '@/services/navLog/planLeg';
import { wrap180, wrap360 } from '@/utils/angles';
import { windTriangle } from '@/utils/windTriangle';
import { memoryKeyValues } from '../../support/fakePorts';
import { pointAt, routeOf, routeRig } from '../../support/routeRig';

const HOUR = 3_600_000;
const [A, B, C] = [pointAt('KAAA', 0, 0), pointAt('BBB', 0, 40), pointAt('KCCC', 0, 120)];

function rigOf({ aircraft = { cruiseKt: 100, fuelGalPerHour: 10 } } = {}) {
  const rig = routeRig();
  const needs = {
    ...rig,
    keyValues: memoryKeyValues(),
    aircraft: { store: createStore(() => ({ ...NO_AIRCRAFT, ...aircraft })) },
    weather: { reportStore: createStore(() => new Map()) },
  };
  const iso = (hours) => new Date(rig.clock.now() + hours * HOUR).toISOString();
  /** Each is a place, its groups for 3,000 and 6,000 ft, and its hours from now. */
  const forecast = (...stations) =>
    needs.weather.reportStore.setState(
      new Map(
        stations.map(([place, groups, from = -1, to = 6], index) => [
          index,
          {
            kind: 'winds',
            stationId: 'STL',
            raw: `FT 3000 6000\n${groups}`,
            place,
            observedAt: iso(-2),
            fetchedAt: iso(0),
            valid: { from: iso(from), to: iso(to) },
          },
        ]),
      ),
      true,
    );
  const navLog = createNavLogService(needs);
  rig.park(A);
  rig.route.fly(routeOf(A, B, C));
  navLog.choose({ altitudeFt: 3000 });
  return { ...rig, needs, navLog, forecast, log: navLog.store.getState };
}

describe('the wind triangle', () => {
  test.each([
    ['the ASA E6-B manual, page 30', 90, 125, 230, 18, 95, 138],
    ['e6b.noseapp.ca', 0, 90, 270, 10, 354, 89],
    ['Sporty’s E6B, in aviation.stackexchange.com question 98750', 43, 113.5, 60, 14, 45, 100],
  ])('agrees with %s', (_, course, airspeed, from, knots, heading, groundSpeed) => {
    const { correctionDeg, groundSpeedKt } = windTriangle(course, airspeed, from, knots);
    expect([wrap360(Math.round(course + correctionDeg)), Math.round(groundSpeedKt)]).toEqual([
      heading,
      groundSpeed,
    ]);
  });

  test('has no answer in a crosswind or headwind that is faster than the airplane', () => {
    expect([windTriangle(0, 50, 90, 60), windTriangle(0, 50, 0, 50)]).toEqual([null, null]);
  });

  test('a leg across 180° takes as long as the same leg anywhere else', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const place = fc.record({ lat: between(-60, 70), lon: between(172, 188) });
    const wind = fc.record({ fromDeg: between(0, 359), speedKt: between(0, 60) });
    fc.assert(
      fc.property(place, place, wind, (from, to, blowing) => {
        const conditions = { cruiseKt: 100, fuelGalPerHour: 9, now: 1.8e12, windAt: () => blowing };
        const [across, inland] = [0, 90].map((shift) =>
          planLeg(
            ...[from, to].map(({ lat, lon }) => ({ lat, lon: wrap180(lon + shift) })),
            0,
            conditions,
          ),
        );
        expect(across.ms / HOUR).toBeCloseTo(inland.ms / HOUR, 3);
        expect(across.ms / HOUR).toBeLessThanOrEqual(across.nm / 40 + 1e-6);
      }),
      { seed: 19, numRuns: 60 },
    );
  });
});

describe('the nav log', () => {
  test('120 nm into 20 kt at 100 kt takes an hour and a half, and 22.5 gal with reserve', () => {
    const rig = rigOf();
    rig.forecast([B, '3620 1820+05']);
    const log = rig.log();
    expect(log.legs.map(({ groundSpeedKt }) => Math.round(groundSpeedKt))).toEqual([80, 80]);
    expect(log.fuelGal + log.reserveGal).toBeCloseTo(22.5);
    const minutes = timedPath(log).map(({ at }) => Math.round((at - rig.clock.now()) / 60_000));
    expect(minutes).toEqual([0, 30, 90]);

    rig.navLog.choose({ altitudeFt: 6000 });
    expect(rig.log().ms / HOUR).toBeCloseTo(1);
  });

  test('a wind from the right turns the heading to the right of the course', () => {
    const rig = rigOf();
    rig.forecast([B, '0950 0950+05']);
    const [{ course, heading }] = rig.log().legs;
    expect(wrap180(heading - course)).toBeCloseTo(30);
  });

  test('each leg takes the forecast for when it is flown', () => {
    const rig = rigOf();
    rig.forecast([B, '3620 3620+05', -1, 2.25], [B, '1820 1820+05', 2.25, 9]);
    rig.navLog.choose({ departAt: rig.clock.now() + 2 * HOUR });
    expect(rig.log().legs.map((leg) => Math.round(leg.groundSpeedKt))).toEqual([80, 120]);
  });

  test('with no wind, times are for still air and no heading or ground speed is made up', () => {
    const log = rigOf().log();
    expect(log.ms / HOUR).toBeCloseTo(1.2);
    expect(log.legs[0]).toMatchObject({ heading: null, groundSpeedKt: null, lacksWind: true });
  });

  test('with no aircraft there are courses and distances, and no times or fuel', () => {
    const log = rigOf({ aircraft: {} }).log();
    expect(log).toMatchObject({ ms: null, arriveAt: null, fuelGal: null, reserveGal: null });
    expect([Math.round(log.nm), timedPath(log)]).toEqual([120, null]);
  });

  test('a wind that the airplane cannot beat leaves the totals unknown', () => {
    const rig = rigOf({ aircraft: { cruiseKt: 50, fuelGalPerHour: 4 } });
    rig.forecast([B, '3660 3660+05']);
    expect(rig.log()).toMatchObject({ ms: null, fuelGal: null, arriveAt: null });
    expect(rig.log().legs[0].isWindTooStrong).toBe(true);
  });

  test('a forecast that is not confirmed again turns stale', () => {
    const rig = rigOf();
    rig.forecast([B, '3620 3620+05']);
    expect(rig.log().legs[0].hasStaleWind).toBe(false);
    rig.clock.advance(3 * HOUR);
    expect(rig.log().legs[0].hasStaleWind).toBe(true);
  });

  test('in flight it runs from the airplane and from now, whatever departure was planned', () => {
    const rig = rigOf();
    rig.navLog.choose({ departAt: rig.clock.now() + 5 * HOUR });
    rig.flyThrough(A, pointAt('X', 0, 70));
    expect(rig.log()).toMatchObject({ start: null, departAt: rig.clock.now() });
    expect(rig.log().legs.map(({ nm }) => Math.round(nm))).toEqual([50]);
  });

  test('the choices survive a restart', () => {
    const { needs } = rigOf();
    expect(createNavLogService(needs).choices.getState().altitudeFt).toBe(3000);
  });
});
