import { MINUTE_MS } from '@/constants/units';
import { type Advisory, KIND_FEEDS } from '@/models/advisories';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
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
  const path = Array.from({ length: LOOK_AHEAD_MINUTES + 1 }, (_, minute) =>
    placeAfter(position, 60 * minute),
  );
  return sigmets
    .filter((advisory) => entersAdvisory(path, advisory))
    .map((advisory) => {
      const minutes = path.findIndex((_, minute) =>
        entersAdvisory(path.slice(0, minute + 1), advisory),
      );
      return { advisory, minutes, place: path[minutes] };
    })
    .filter(({ advisory, minutes }) => phaseOf(advisory, now + (minutes - 1) * MINUTE_MS) === 'now')
    .sort((a, b) => a.minutes - b.minutes || gravestFirst(a.advisory, b.advisory));
}
