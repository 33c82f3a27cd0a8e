import type { LatLon } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { initialBearing } from '@/utils/geodesy';
import { isSamePlace } from '@/utils/legs';
import type { KnownPlaces } from './lookUp';
import type { RouteWord } from './words';

/** With no distance, as in "PVD PVD167 NEWBE". */
export const BARE_RADIAL = /^([A-Z]{3})(\d{3})$/;
const ON_RADIAL_DEG = 3;

/** Whether the word is a radial on which both of its neighbors lie, and so only names their leg. */
export function joinsNeighbors(words: RouteWord[], index: number, known: KnownPlaces): boolean {
  const match = BARE_RADIAL.exec(words[index].text);
  const station =
    match && known.waypoints(match[1]).find((each) => each.stationVariationDeg !== null);
  if (!station) return false;
  const bearing = Number(match[2]) + station.stationVariationDeg!;
  const isOnIt = (place: LatLon): boolean =>
    isSamePlace(station, place) ||
    Math.abs(wrap180(initialBearing(station, place) - bearing)) <= ON_RADIAL_DEG;
  return [index - 1, index + 1].every((at) => known.waypoints(words[at]?.text).some(isOnIt));
}
