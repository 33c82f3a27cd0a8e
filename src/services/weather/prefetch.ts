import type { Airport } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { Cancel } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { distanceNm } from '@/utils/geodesy';
import { pointsAlong } from '@/utils/pointsAlong';
import type { AirportService } from '../airports/airportService';
import type { DatabaseService } from '../database/databaseService';
import type { OwnshipService } from '../ownship/ownshipService';
import { airportsAhead } from '../route/airportsAhead';
import { pathAhead, type WayAhead } from '../route/wayAhead';

export interface PrefetchNeeds {
  airports: Pick<AirportService, 'nearest'>;
  database: Pick<DatabaseService, 'store'>;
  ownship: Pick<OwnshipService, 'store'>;
  wayAhead: Readable<WayAhead>;
}

const REPLAN_NM = 10;
const STEP_NM = 40;
/** A long flight is sampled more coarsely. */
const MAX_STEPS = 20;

/** How many airports are taken at the start, at the end and at each step between. */
const COUNTS = { start: 12, end: 6, between: 2 };

/** The public airports whose NOTAMs a flight may need once it has no internet. */
export async function airportsAlong(
  airports: PrefetchNeeds['airports'],
  route: LatLon[],
  stops: LatLon[] = [],
): Promise<Airport[]> {
  const points = pointsAlong(route, STEP_NM);
  const stride = Math.ceil(points.length / MAX_STEPS);
  const near = (point: LatLon, count: number): Promise<Airport[]> =>
    airports.nearest(point, count, { publicUse: true });
  const lookups = points.flatMap((point, index) => {
    if (index === 0) return near(point, COUNTS.start);
    if (index === points.length - 1) return near(point, COUNTS.end);
    return index % stride === 0 ? near(point, COUNTS.between) : [];
  });
  lookups.push(...stops.map((stop) => airports.nearest(stop, 1)));
  // Weather and TFRs need no database, and the screens that do say when it is missing.
  const results = await Promise.allSettled(lookups);
  return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}

/** Keeps reports fetched for where the airplane is, and for the way ahead. */
export function followFlight(
  { airports, database, ownship, wayAhead }: PrefetchNeeds,
  want: (route: LatLon[], airports: Airport[]) => Cancel,
): void {
  let planned: LatLon[] = [];
  let letGo: Cancel | undefined;

  async function replan(always: boolean): Promise<void> {
    const { position, lastKnown } = ownship.store.getState();
    const way = wayAhead.getState();
    const here = position ?? lastKnown?.position;
    // The airplane may be far from where its route starts.
    const route = [...(here ? [here] : []), ...pathAhead(way, null)];
    const isSame =
      route.length === planned.length &&
      route.every((end, index) => distanceNm(end, planned[index]) < REPLAN_NM);
    if (route.length === 0 || (isSame && !always)) return;

    planned = route;
    const found = await airportsAlong(airports, route, airportsAhead(way));
    if (planned !== route) return;
    letGo?.();
    letGo = want(route, found);
  }

  ownship.store.subscribe(() => void replan(false));
  wayAhead.subscribe(() => void replan(true));
  database.store.subscribe(() => void replan(true));
  void replan(true);
}
