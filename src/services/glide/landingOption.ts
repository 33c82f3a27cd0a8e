import type { AirportDetails, AirportListing } from '@/models/airports';
import { usableRunways } from '@/utils/usableRunways';
import { describeLongestRunway } from '../airports/airportWords';
import { describeLighting } from '../airports/lighting';
import { closedRunways, closureOf, describeClosures, openRunways } from '../runways/closures';
import type { FieldNotams } from '../weather/airportNotams';
import { isCurrent } from '../weather/coverage';
import type { FieldReach } from './fieldReach';

/** What a field offers now. It is flat, so that a row can tell at little cost that nothing changed. */
export interface LandingOption {
  airport: AirportListing;
  /** Null when they could not be read. */
  details: AirportDetails | null;
  /** Of the longest runway that is not closed. */
  runwayFt: number | null;
  runwayWords: string;
  state: 'open' | 'mayBeClosed' | 'closed';
  closureWords: string;
  areNotamsKnown: boolean;
  /** Null by day. */
  lightingWords: string | null;
  isUnlitAtNight: boolean;
  /** Null when there is no glide to judge. */
  verdict: FieldReach['verdict'] | null;
  /** Rounded down to a hundred. */
  aboveFieldFt: number | null;
}

interface Facts extends FieldNotams {
  details: AirportDetails | null;
  reach: FieldReach | null;
  isNight: boolean;
  now: number;
}

export function landingOption(airport: AirportListing, facts: Facts): LandingOption {
  const { details, notams, check, reach, isNight, now } = facts;
  const closed = details ? closedRunways(details.runways, notams, now) : [];
  const open = details ? openRunways(details, closed) : [];
  const told = closed.filter(({ runway }) => details && usableRunways(details).includes(runway));
  const longest =
    told.length > 0
      ? {
          longestRunwayFt: open[0]?.lengthFt ?? null,
          longestRunwaySurface: open[0]?.surface ?? null,
        }
      : airport;
  const isClosed = told.length > 0 && open.length === 0;
  const isInDoubt = told.length > 0 && open.every((runway) => closureOf(closed, runway));
  const lighting = (): string =>
    details ? describeLighting(open, details.notes) : 'Lighting unknown';
  return {
    airport,
    details,
    runwayFt: longest.longestRunwayFt,
    runwayWords: isClosed ? 'No open runway' : describeLongestRunway(longest),
    state: isClosed ? 'closed' : isInDoubt ? 'mayBeClosed' : 'open',
    closureWords: describeClosures(told),
    areNotamsKnown: details !== null && isCurrent(check),
    lightingWords: isNight && !isClosed ? lighting() : null,
    isUnlitAtNight: isNight && !open.some(({ lighted }) => lighted),
    verdict: reach?.verdict ?? null,
    aboveFieldFt:
      reach && 'aboveFieldFt' in reach ? Math.floor(reach.aboveFieldFt / 100) * 100 : null,
  };
}
