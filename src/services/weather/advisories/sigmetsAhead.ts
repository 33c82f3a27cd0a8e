import { MINUTE_MS } from '@/constants/units';
import { type Advisory, KIND_FEEDS } from '@/models/advisories';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { wrap180 } from '@/utils/angles';
import { placeAfter } from '@/utils/deadReckoning';
import { entersAdvisory, gravestFirst, phaseOf, reachesAltitude } from './advisorySelectors';

export interface SigmetAhead {
  advisory: Advisory;
  /** Rounded up. It is 0 from inside. */
  minutes: number;
  /** Where the airplane will be then. */
  place: LatLon;
}

/** At 120 kt, the 20 nm by which a thunderstorm should be avoided. */
const LOOK_AHEAD_MINUTES = 10;
const SHARES = Array.from({ length: LOOK_AHEAD_MINUTES + 1 }, (_, at) => at / LOOK_AHEAD_MINUTES);

/** The SIGMETs that the airplane is in or is flying into, the soonest first. */
export function sigmetsAhead(
  advisories: Advisory[],
  position: Position,
  now: number,
): SigmetAhead[] {
  const sigmets = advisories.filter(
    (advisory) =>
      KIND_FEEDS[advisory.kind] === 'sigmets' &&
      reachesAltitude(advisory, position.altitudeFtMsl) &&
      phaseOf(advisory, now) === 'now',
  );
  if (sigmets.length === 0) return [];
  // Over these few miles the track is straight in degrees, as a SIGMET's edges are.
  const end = placeAfter(position, 60 * LOOK_AHEAD_MINUTES);
  const met = sigmets.filter((advisory) => entersAdvisory([position, end], advisory));
  if (met.length === 0) return [];
  const [north, east] = [end.lat - position.lat, wrap180(end.lon - position.lon)];
  const path = SHARES.map((share) => ({
    lat: position.lat + share * north,
    lon: wrap180(position.lon + share * east),
  }));
  return met
    .map((advisory) => {
      const minutes = path.findIndex(
        (place, minute) =>
          minute === LOOK_AHEAD_MINUTES ||
          entersAdvisory([path[minute - 1] ?? place, place], advisory),
      );
      return { advisory, minutes, place: path[minutes] };
    })
    .filter(({ advisory, minutes }) => phaseOf(advisory, now + (minutes - 1) * MINUTE_MS) === 'now')
    .sort((a, b) => a.minutes - b.minutes || gravestFirst(a.advisory, b.advisory));
}
