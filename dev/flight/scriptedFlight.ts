import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import type { Fix } from '@/models/position';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { ROUTE, type Phase, type RoutePoint } from './route';

export type Aircraft = Omit<Fix, 'at'>;

const STEPS_IN_A_TURN = 48;
const PARKED_MS = 2 * MINUTE_MS;

function blend(from: RoutePoint, to: RoutePoint, share: number): RoutePoint {
  const part = (name: Exclude<keyof RoutePoint, 'begins'>): number =>
    from[name] + (to[name] - from[name]) * share;
  return {
    lat: part('lat'),
    lon: part('lon'),
    altitudeFt: part('altitudeFt'),
    groundSpeedKt: part('groundSpeedKt'),
    turnNm: 0,
  };
}

/** The route with each corner replaced by a curve. */
const PATH = ROUTE.flatMap((corner, index) => {
  const neighbors = [ROUTE[index - 1], ROUTE[index + 1]];
  if (corner.turnNm === 0 || !neighbors.every(Boolean)) return corner;
  const [entry, exit] = neighbors.map((other) =>
    blend(corner, other, corner.turnNm / distanceNm(corner, other)),
  );
  return Array.from({ length: STEPS_IN_A_TURN + 1 }, (_, step) => {
    const share = step / STEPS_IN_A_TURN;
    const point = blend(blend(entry, corner, share), blend(corner, exit, share), share);
    return step === 0 ? { ...point, begins: corner.begins } : point;
  });
});

const TIMES_MS = PATH.slice(1).reduce(
  (times, to, index) => {
    const meanKt = (PATH[index].groundSpeedKt + to.groundSpeedKt) / 2;
    times.push(times[index] + (distanceNm(PATH[index], to) / meanKt) * HOUR_MS);
    return times;
  },
  [0],
);

/** After this the flight starts again. */
export const SCRIPT_MS = TIMES_MS[PATH.length - 1] + PARKED_MS;

export const phaseStartMs = (phase: Phase): number =>
  TIMES_MS[PATH.findIndex(({ begins }) => begins === phase)];

export function scriptedFlight(elapsedMs: number): Aircraft {
  const ms = Math.min(Math.max(0, elapsedMs) % SCRIPT_MS, TIMES_MS[PATH.length - 1]);
  const next = Math.max(
    1,
    TIMES_MS.findIndex((time) => time >= ms),
  );
  const [from, to] = [PATH[next - 1], PATH[next]];
  const timeShare = (ms - TIMES_MS[next - 1]) / (TIMES_MS[next] - TIMES_MS[next - 1]);
  const { groundSpeedKt } = blend(from, to, timeShare);
  const wayShare =
    (timeShare * (from.groundSpeedKt + groundSpeedKt)) / (from.groundSpeedKt + to.groundSpeedKt);
  const { lat, lon, altitudeFt } = blend(from, to, wayShare);
  return {
    lat,
    lon,
    altitudeFt,
    groundSpeedKt,
    trackDeg: initialBearing(from, to),
    altitudeDatum: 'msl',
    accuracyM: 6,
  };
}
