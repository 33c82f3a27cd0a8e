import { BACKGROUND_KINDS } from '@/constants/airspace';
import {
  AIRSPACE_KINDS,
  type AirspaceCrossing,
  type AirspaceVolume,
  type Limit,
  type OutlinedVolume,
} from '@/models/airspace';
import { groupBy } from '@/utils/groupBy';

/** One unbroken column of one airspace. It has the facts of the lowest of the volumes that make it. */
export type Shelf = OutlinedVolume;

export interface ShelfStretch {
  shelf: Shelf;
  fromNm: number;
  toNm: number;
}

type Limits = Pick<AirspaceVolume, 'floor' | 'ceiling'>;

export const isSurface = ({ feet, datum }: Limit): boolean => feet === 0 && datum === 'agl';

export const needsGround = ({ floor, ceiling }: Limits): boolean =>
  ceiling.datum === 'agl' || (floor.datum === 'agl' && !isSurface(floor));

/** Above sea level. Over unknown ground, a floor is as low as it could be. */
export function floorFt({ floor }: Limits, groundFt: number | null): number {
  if (isSurface(floor)) return -Infinity;
  return (floor.feet ?? 0) + (floor.datum === 'agl' ? (groundFt ?? 0) : 0);
}

/** Above sea level. Over unknown ground, a ceiling is as high as it could be. */
export function ceilingFt({ ceiling }: Limits, groundFt: number | null): number {
  return (ceiling.feet ?? Infinity) + (ceiling.datum === 'agl' ? (groundFt ?? Infinity) : 0);
}

const lowestFirst =
  (groundFt: number | null) =>
  (a: Shelf, b: Shelf): number =>
    floorFt(a, groundFt) - floorFt(b, groundFt) ||
    ceilingFt(a, groundFt) - ceilingFt(b, groundFt) ||
    AIRSPACE_KINDS.indexOf(a.kind) - AIRSPACE_KINDS.indexOf(b.kind);

function joinOverlapping(volumes: OutlinedVolume[]): Shelf[] {
  const pockets = volumes.filter(({ isPocket }) => isPocket);
  const shelves: Shelf[] = [];
  for (const volume of (pockets.length > 0 ? pockets : volumes).sort(lowestFirst(0))) {
    const under = shelves[shelves.length - 1];
    const isComparable =
      under &&
      (under.floor.datum === volume.floor.datum || !(needsGround(under) || needsGround(volume))) &&
      (under.ceiling.datum === 'agl') === (volume.ceiling.datum === 'agl');
    if (!isComparable || floorFt(volume, 0) > ceilingFt(under, 0)) shelves.push(volume);
    else if (ceilingFt(volume, 0) > ceilingFt(under, 0)) {
      shelves[shelves.length - 1] = { ...under, ceiling: volume.ceiling };
    }
  }
  return shelves;
}

/**
 * Joins the volumes over one place into shelves, lowest first. A pocket's limits replace its
 * area's. A pocket of no height is ignored: it applies only while another area there is active.
 */
export function stackOf(volumes: OutlinedVolume[], groundFt: number | null = null): Shelf[] {
  const solid = volumes.filter(({ ceiling }) => ceiling.feet !== 0);
  return [...groupBy(solid, ({ airspaceKey }) => airspaceKey).values()]
    .flatMap(joinOverlapping)
    .sort(lowestFirst(groundFt));
}

/**
 * Splits a stack into main and background airspace. The background has one veil however many
 * overlap, and leaves out Class E that only replaces a tower's airspace while the tower is closed.
 */
export function partStack(stack: Shelf[]): { main: Shelf[]; background: Shelf[] } {
  const main = stack.filter(({ kind }) => !BACKGROUND_KINDS.includes(kind));
  const standsIn = ({ airportIdents: [ident], hours }: Shelf): boolean =>
    hours !== null &&
    main.some((shelf) => isSurface(shelf.floor) && shelf.airportIdents.includes(ident));
  const background = BACKGROUND_KINDS.flatMap(
    (kind) => stack.find((shelf) => shelf.kind === kind && !standsIn(shelf)) ?? [],
  );
  return { main, background };
}

const isSameLimit = (a: Limit, b: Limit): boolean => a.feet === b.feet && a.datum === b.datum;

// Shelves that share a border are drawn a few metres apart or over each other.
const SLIVER_NM = 0.02;

function edgesOf(crossings: AirspaceCrossing[]): number[] {
  const ends = crossings.flatMap(({ fromNm, toNm }) => [fromNm, toNm]).sort((a, b) => a - b);
  return ends.filter((nm, index) => index === 0 || nm - ends[index - 1] > SLIVER_NM);
}

/** The stack all along a path, the nearest first, without Class E and veils. */
export function shelvesAlong(crossings: AirspaceCrossing[]): ShelfStretch[] {
  const stretches: ShelfStretch[] = [];
  const wanted = crossings.filter(({ volume }) => !BACKGROUND_KINDS.includes(volume.kind));
  for (const own of groupBy(wanted, ({ volume }) => volume.airspaceKey).values()) {
    const edges = edgesOf(own);
    let open: ShelfStretch[] = [];
    edges.slice(1).forEach((toNm, index) => {
      const fromNm = edges[index];
      const middle = (fromNm + toNm) / 2;
      const over = own.filter((crossing) => crossing.fromNm <= middle && crossing.toNm >= middle);
      open = stackOf(over.map(({ volume }) => volume)).map((shelf) => {
        const same = open.find(
          ({ shelf: { floor, ceiling } }) =>
            isSameLimit(floor, shelf.floor) && isSameLimit(ceiling, shelf.ceiling),
        );
        if (same) return Object.assign(same, { toNm });
        stretches.push({ shelf, fromNm, toNm });
        return stretches[stretches.length - 1];
      });
    });
  }
  return stretches.sort((a, b) => a.fromNm - b.fromNm);
}
