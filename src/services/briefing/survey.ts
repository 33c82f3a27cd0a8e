import type { ActivePoint } from '@/models/activePoint';
import type { Airport, AirportDetails } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { Stadium } from '@/models/weather';
import { boundsAround, boundsContain } from '@/utils/bounds';
import { distanceNm } from '@/utils/geodesy';
import { inBatches } from '@/utils/inBatches';
import { consecutivePairs, offLegNm } from '@/utils/legs';
import type { AirportService } from '../airports/airportService';
import type { DatabaseService } from '../database/databaseService';
import type { WayAhead } from '../route/wayAhead';
import { BORROW_WITHIN_NM } from '../weather/fieldStation';
import { selectStadiums, STADIUM_RADIUS_NM } from '../weather/stadiums';
import { STEP_NM, type Trip, type TripPoint } from './trip';

export interface SurveyNeeds {
  airports: Pick<AirportService, 'details' | 'nearest' | 'stationsNear'>;
  database: Pick<DatabaseService, 'store' | 'read'>;
}

export interface Field {
  airport: AirportDetails;
  /** The stations that it may borrow from, nearest first. */
  neighbors: Airport[];
}

export interface Abeam {
  station: Airport;
  alongNm: number;
  offNm: number;
}

/** What the database has along a way. */
export interface Survey {
  departure: Field | null;
  destination: Field | null;
  /** Public fields with a station of their own, nearest to the destination first. */
  alternates: Field[];
  /** In the order passed. One that is passed twice is here twice. */
  stations: Abeam[];
  stadiums: Stadium[];
}

export const CORRIDOR_NM = 20;
/** A station further behind the start, or past the end, is not on the way. */
const BEYOND_END_NM = 10;
export const ALTERNATE_REACH_NM = 60;
const MOST_ALTERNATES = 40;
const ALTERNATE_RUNWAY_FT = 3000;
const ON_FIELD_NM = 2;
const POINTS_PER_QUERY = 9;

async function stationsAlong({ airports }: SurveyNeeds, points: TripPoint[]): Promise<Abeam[]> {
  const reachNm = CORRIDOR_NM + (POINTS_PER_QUERY * STEP_NM) / 2;
  const stretches = inBatches([...points.keys()], POINTS_PER_QUERY).map(async (indexes) => {
    const near = await airports.stationsNear(points[indexes[indexes.length >> 1]], reachNm);
    return near.flatMap((station) => {
      const offAt = (index: number): number =>
        points[index] ? distanceNm(points[index], station) : Infinity;
      return indexes.flatMap((index) => {
        const offNm = offAt(index);
        const isEnd = index === 0 || index === points.length - 1;
        const isAbeam =
          offNm <= (isEnd ? BEYOND_END_NM : CORRIDOR_NM) &&
          offNm < offAt(index - 1) &&
          offNm <= offAt(index + 1);
        return isAbeam ? { station, offNm, alongNm: points[index].nm } : [];
      });
    });
  });
  return (await Promise.all(stretches)).flat().sort((a, b) => a.alongNm - b.alongNm);
}

function stadiumsCrossed(stadiums: Stadium[], points: TripPoint[]): Stadium[] {
  const crossed = consecutivePairs(points).flatMap(([from, to]) => {
    const box = boundsAround(from, STEP_NM + STADIUM_RADIUS_NM);
    return stadiums.filter(
      (one) => boundsContain(box, one) && offLegNm(from, to, one) <= STADIUM_RADIUS_NM,
    );
  });
  return [...new Set(crossed)];
}

/** The airport that a point names, or that a bare position is on. */
async function fieldAt(
  { airports }: SurveyNeeds,
  place: LatLon & Partial<ActivePoint>,
): Promise<Field | null> {
  const { waypoint } = place;
  if (waypoint && waypoint.kind !== 'airport') return null;
  const named =
    waypoint ??
    (await airports.nearest(place, 1)).find((near) => distanceNm(place, near) <= ON_FIELD_NM);
  const airport = named && (await airports.details(named.ident));
  if (!airport) return null;
  return { airport, neighbors: await airports.stationsNear(airport, BORROW_WITHIN_NM) };
}

async function alternatesNear(
  { airports }: SurveyNeeds,
  end: LatLon,
  destination: AirportDetails | undefined,
): Promise<Field[]> {
  const near = await airports.nearest(end, MOST_ALTERNATES, {
    publicUse: true,
    withWeather: true,
    minRunwayFt: Math.min(ALTERNATE_RUNWAY_FT, destination?.longestRunwayFt ?? Infinity),
  });
  const found = await Promise.all(
    near
      .filter(({ ident }) => ident !== destination?.ident)
      .filter((airport) => distanceNm(end, airport) <= ALTERNATE_REACH_NM)
      .map(({ ident }) => airports.details(ident)),
  );
  return found.flatMap((airport) => (airport ? { airport, neighbors: [] } : []));
}

/** Rejects when the database cannot be read. */
export async function surveyTrip(
  needs: SurveyNeeds,
  way: WayAhead,
  { points, isAirborne }: Trip,
): Promise<Survey> {
  const end = way.destination ?? points[points.length - 1];
  const [departure, destination, stations, stadiums] = await Promise.all([
    isAirborne ? null : fieldAt(needs, way.start ?? points[0]),
    fieldAt(needs, end),
    stationsAlong(needs, points),
    needs.database.read(selectStadiums),
  ]);
  return {
    departure,
    destination,
    alternates: await alternatesNear(needs, end, destination?.airport),
    stations,
    stadiums: stadiumsCrossed(stadiums, points),
  };
}
