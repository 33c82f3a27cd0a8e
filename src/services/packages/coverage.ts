import { AREA_RADIUS_NM } from '@/constants/downloads';
import { NM_PER_DEGREE_OF_LATITUDE, RADIANS_PER_DEGREE } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import type { PackageKind } from '@/models/packages';
import { PLATE_PACKAGE_KINDS } from '@/models/plates';
import { wrap180 } from '@/utils/angles';
import { boundsAround, boundsCentre, boundsOverlap, covers } from '@/utils/bounds';
import { distanceNm } from '@/utils/geodesy';
import { nearestOnOutline } from '@/utils/polygon';
import { stateContains } from '@/utils/states';
import type { PackageEntry } from './overview';

/** The packages of a kind that are tied to a place, the one centred nearest first. */
export function packagesByDistance(
  entries: PackageEntry[],
  kind: PackageKind,
  place: LatLon,
): PackageEntry[] {
  return entries
    .flatMap((entry) => {
      const { bounds } = entry.edition;
      return entry.kind === kind && bounds
        ? { entry, nm: distanceNm(place, boundsCentre(bounds)) }
        : [];
    })
    .sort((a, b) => a.nm - b.nm)
    .map(({ entry }) => entry);
}

/**
 * Where sheets overlap, the one that has the place nearest its middle. Of plates, those of the
 * airport there, which may be filed across the border, or else those of the state.
 */
export function packageAt(
  entries: PackageEntry[],
  kind: PackageKind,
  place: LatLon,
  fieldRegion: string | null = null,
): PackageEntry | undefined {
  const over = packagesByDistance(entries, kind, place).filter(({ edition }) =>
    covers(edition, place),
  );
  if (!PLATE_PACKAGE_KINDS.some((byState) => byState === kind)) return over[0];
  const isHome = ({ edition: { region } }: PackageEntry): boolean =>
    fieldRegion ? region === fieldRegion : stateContains(region, place);
  return over.find(isHome) ?? over[0];
}

function reachesNear({ edition }: PackageEntry, place: LatLon): boolean {
  if (!edition.bounds || !boundsOverlap(edition.bounds, boundsAround(place, AREA_RADIUS_NM)))
    return false;
  const { west, south, east, north } = edition.bounds;
  const ring = edition.outline ?? [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  const nmPerLon = NM_PER_DEGREE_OF_LATITUDE * Math.cos(place.lat * RADIANS_PER_DEGREE);
  const corners = ring.map(([lon, lat]) => ({
    x: wrap180(lon - place.lon) * nmPerLon,
    y: (lat - place.lat) * NM_PER_DEGREE_OF_LATITUDE,
  }));
  const { x, y } = nearestOnOutline(corners, { x: 0, y: 0 });
  return covers(edition, place) || Math.hypot(x, y) <= AREA_RADIUS_NM;
}

/** "Everything for this area": the database, and each package that reaches near the place. */
export function packagesAround(entries: PackageEntry[], place: LatLon | null): PackageEntry[] {
  return entries.filter(
    (entry) => entry.kind === 'database' || (place && reachesNear(entry, place)),
  );
}
