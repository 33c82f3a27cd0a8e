import type { AirportDetails } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { Ports } from '@/models/ports';
import { distanceNm } from '@/utils/geodesy';
import { variationDeg } from '@/utils/magnetic';
import type { AirportService } from '../airports/airportService';
import type { DatabaseService } from '../database/databaseService';
import type { OwnshipService } from '../ownship/ownshipService';
import { LEG_REACH_NM, stripsOf, type Strip } from './runwayLeg';

const RELOAD_NM = 3;
// A long runway ends this far from the middle of its field.
const FIELD_RADIUS_NM = 2;
const MOST_FIELDS = 25;

export interface StripNeeds extends Pick<Ports, 'clock'> {
  airports: Pick<AirportService, 'nearest' | 'details'>;
  database: Pick<DatabaseService, 'store'>;
  ownship: Pick<OwnshipService, 'store'>;
}

export interface Nearby {
  fields: AirportDetails[];
  strips: Strip[];
  nearestFieldFt: number | null;
}

const NONE: Nearby = { fields: [], strips: [], nearestFieldFt: null };

/** Keeps the runways round the live fix in memory, so that a fix is judged without a query. */
export function watchNearbyStrips({
  airports,
  clock,
  database,
  ownship,
}: StripNeeds): () => Nearby {
  let nearby = NONE;
  let centre: LatLon | null = null;

  async function read(place: LatLon): Promise<Nearby> {
    const fields = await airports.nearest(place, MOST_FIELDS, { seaplaneBases: true });
    const details = await Promise.all(
      fields
        .filter((field) => distanceNm(place, field) <= LEG_REACH_NM + RELOAD_NM + FIELD_RADIUS_NM)
        .map(({ ident }) => airports.details(ident)),
    );
    const variation = variationDeg(place, clock.now());
    return {
      fields: details.filter((field) => field !== null),
      strips: details.flatMap((field) => (field ? stripsOf(field, variation) : [])),
      nearestFieldFt: details[0]?.elevationFt ?? null,
    };
  }

  async function follow(): Promise<void> {
    const { fix } = ownship.store.getState();
    if (!fix || (centre && distanceNm(centre, fix) < RELOAD_NM)) return;
    centre = fix;
    // With no runways known, nothing quiets an alert.
    const found = await read(fix).catch(() => NONE);
    if (centre === fix) nearby = found;
  }

  ownship.store.subscribe(() => void follow());
  database.store.subscribe(() => {
    centre = null;
    void follow();
  });
  return () => nearby;
}
