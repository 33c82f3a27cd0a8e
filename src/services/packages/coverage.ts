import { AREA_RADIUS_NM } from '@/constants/downloads';
import type { LatLon } from '@/models/geo';
import type { PackageKind } from '@/models/packages';
import { trueDeg } from '@/utils/angles';
import { boundsCentre, covers } from '@/utils/bounds';
import { destination, distanceNm } from '@/utils/geodesy';
import type { PackageEntry } from './overview';

const RIM_POINTS = 12;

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

/** Where sheets overlap, the one that has the place nearest its middle. */
export function packageAt(
  entries: PackageEntry[],
  kind: PackageKind,
  place: LatLon,
): PackageEntry | undefined {
  return packagesByDistance(entries, kind, place).find(({ edition }) => covers(edition, place));
}

/** "Everything for this area": the database, and each package that reaches near the place. */
export function packagesAround(entries: PackageEntry[], place: LatLon | null): PackageEntry[] {
  const rim = (centre: LatLon): LatLon[] =>
    Array.from({ length: RIM_POINTS }, (_, index) =>
      destination(centre, trueDeg((360 * index) / RIM_POINTS), AREA_RADIUS_NM),
    );
  const spots = place ? [place, ...rim(place)] : [];
  return entries.filter(
    ({ kind, edition }) => kind === 'database' || spots.some((spot) => covers(edition, spot)),
  );
}
