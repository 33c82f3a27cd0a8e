import { z } from 'zod';
import { type Bounds, boundsSchema } from '@/models/geo';
import type { FeedName, FeedStates } from '@/models/weather';
import { wrap360 } from '@/utils/angles';
import { boundsContain, boundsOverlap, lonSpan } from '@/utils/bounds';
import { isStale, laterOf } from '@/utils/weather/age';

/** What one answer said of one feed, for the area that it was asked about. */
export const checkedAreaSchema = z.object({
  bounds: boundsSchema,
  /** When the feed's whole list was last known. Null when it never was. */
  confirmedAt: z.number().nullable(),
  failing: z.boolean().optional(),
});
export type CheckedArea = z.infer<typeof checkedAreaSchema>;

/** How well one kind of report is known somewhere. */
export interface SourceCheck {
  /** Epoch milliseconds. Null when some of the area has never been checked. */
  confirmedAt: number | null;
  stale: boolean;
  /** The source was failing at the last answer, so something newer may be missing. */
  failing: boolean;
}

/** Only then may an empty list be shown as "none", or anything as green. */
export const isCurrent = ({ confirmedAt, stale, failing }: SourceCheck): boolean =>
  confirmedAt !== null && !stale && !failing;

export function feedState(
  { confirmedAt, failing }: FeedStates,
  feed: FeedName,
): Omit<SourceCheck, 'stale'> {
  const at = confirmedAt[feed];
  return { confirmedAt: at ? Date.parse(at) : null, failing: !at || failing.includes(feed) };
}

/** The middle of each stretch between the cuts that fall within a length. */
function middles(length: number, cuts: number[]): number[] {
  const edges = [0, ...new Set(cuts.filter((cut) => cut > 0 && cut < length)), length].sort(
    (a, b) => a - b,
  );
  return edges.slice(1).map((edge, index) => (edges[index] + edge) / 2);
}

/** Cuts a box along the edges of the areas, and lists those that lie over each piece. */
function areasOverPieces(all: CheckedArea[], box: Bounds): CheckedArea[][] {
  const areas = all.filter(({ bounds }) => boundsOverlap(bounds, box));
  if (box.south === box.north && box.west === box.east) return [areas];
  const norths = middles(
    box.north - box.south,
    areas.flatMap(({ bounds }) => [bounds.south - box.south, bounds.north - box.south]),
  );
  const easts = middles(
    lonSpan(box),
    areas.flatMap(({ bounds }) => [bounds.west, bounds.east].map((lon) => wrap360(lon - box.west))),
  );
  return easts.flatMap((east) =>
    norths.map((north) => {
      const place = { lat: box.south + north, lon: box.west + east };
      return areas.filter(({ bounds }) => boundsContain(bounds, place));
    }),
  );
}

/** The boxes are known only as well as their worst part. `areas` are in the order received. */
export function checkAreas(areas: CheckedArea[], boxes: Bounds[], now: number): SourceCheck {
  const pieces = boxes.flatMap((box) => areasOverPieces(areas, box));
  const times = pieces.map((over) =>
    Math.max(...over.map((area) => area.confirmedAt ?? -Infinity)),
  );
  const oldest = times.reduce((a, b) => Math.min(a, b), Infinity);
  const isKnown = Number.isFinite(oldest);
  return {
    confirmedAt: isKnown ? oldest : null,
    stale: isKnown && isStale(oldest, now),
    failing: pieces.some((over) => over[over.length - 1]?.failing),
  };
}

const MAX_AREAS = 60;

/** Adds an answer's area, and drops those that it makes needless. */
export function withArea(areas: CheckedArea[], area: CheckedArea, now: number): CheckedArea[] {
  const at = area.confirmedAt ?? 0;
  const isOutdone = ({ bounds, confirmedAt }: CheckedArea): boolean =>
    (confirmedAt === null ||
      (area.failing ? confirmedAt <= at : laterOf(confirmedAt, at, now) === at)) &&
    areasOverPieces([area], bounds).every((over) => over.length > 0);
  return [...areas.filter((old) => !isOutdone(old)), area].slice(-MAX_AREAS);
}
