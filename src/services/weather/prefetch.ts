import { TFR_RADIUS_NM } from '@/constants/weather';
import type { Airport } from '@/models/airports';
import type { Bounds, LatLon } from '@/models/geo';
import type { Cancel } from '@/models/ports';
import { distanceNm } from '@/utils/geodesy';
import type { ActivePointService } from '../activePoint/activePointService';
import type { AirportFilter, AirportService } from '../airports/airportService';
import type { DatabaseService } from '../database/databaseService';
import type { OwnshipService } from '../ownship/ownshipService';
import { boundsAroundAll, pointsAlong } from './tfrCoverage';

export interface PrefetchNeeds {
  activePoint: Pick<ActivePointService, 'store'>;
  airports: Pick<AirportService, 'nearest'>;
  database: Pick<DatabaseService, 'store'>;
  ownship: Pick<OwnshipService, 'store'>;
}

/** What a flight will need once it has no internet. */
export interface Briefing {
  stations: string[];
  locations: string[];
  area: Bounds;
}

const REPLAN_NM = 10;
const STEP_NM = 40;
/** A long flight is sampled more coarsely. */
const MAX_STEPS = 20;

/** How many airports are taken at the start, at the end and at each step between. */
const STATIONS = { start: 30, end: 12, between: 4 };
const LOCATIONS = { start: 12, end: 6, between: 2 };

/** The FAA's id for a field's NOTAMs. Null abroad, where the backend's list is not known to be whole. */
export function notamLocation({ faaId, country }: Airport): string | null {
  return country === 'US' ? faaId : null;
}

export async function planBriefing(
  airports: PrefetchNeeds['airports'],
  route: LatLon[],
): Promise<Briefing> {
  const points = pointsAlong(route, STEP_NM);
  const stride = Math.ceil(points.length / MAX_STEPS);

  async function near(counts: typeof STATIONS, only: AirportFilter): Promise<Airport[]> {
    const lookups = points.flatMap((point, index) => {
      if (index === 0) return airports.nearest(point, counts.start, only);
      if (index === points.length - 1) return airports.nearest(point, counts.end, only);
      return index % stride === 0 ? airports.nearest(point, counts.between, only) : [];
    });
    // TFRs need no database, and the screens that do say when it is missing.
    const results = await Promise.allSettled(lookups);
    return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  }

  const reporting = await near(STATIONS, { withWeather: true });
  const usable = await near(LOCATIONS, { publicUse: true });
  return {
    stations: reporting.flatMap((airport) => airport.weatherStationId ?? []),
    locations: usable.flatMap((airport) => notamLocation(airport) ?? []),
    area: boundsAroundAll(points, TFR_RADIUS_NM + 2 * REPLAN_NM),
  };
}

/** Keeps wanting a briefing for where the airplane is and the way to the active point. */
export function followFlight(
  { activePoint, airports, database, ownship }: PrefetchNeeds,
  want: (briefing: Briefing) => Cancel,
): void {
  let planned: LatLon[] = [];
  let letGo: Cancel | undefined;

  async function replan(always: boolean): Promise<void> {
    const { position, lastKnown } = ownship.store.getState();
    const ends = [position ?? lastKnown?.position, activePoint.store.getState().point];
    const route = ends.flatMap((end): LatLon[] => (end ? [end] : []));
    const isSame =
      route.length === planned.length &&
      route.every((end, index) => distanceNm(end, planned[index]) < REPLAN_NM);
    if (route.length === 0 || (isSame && !always)) return;

    planned = route;
    const briefing = await planBriefing(airports, route);
    if (planned !== route) return;
    letGo?.();
    letGo = want(briefing);
  }

  ownship.store.subscribe(() => void replan(false));
  activePoint.store.subscribe((state, before) => void replan(state.point !== before.point));
  database.store.subscribe(() => void replan(true));
  void replan(true);
}
