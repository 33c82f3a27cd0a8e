import type { OutlinedVolume } from '@/models/airspace';
import type { LatLon } from '@/models/geo';

const EDGES_PER_STRIP = 4;

/** An outline's edges sorted into strips of latitude, so that a question meets only a few of them. */
export interface EdgeIndex {
  contains(lat: number, lon: number): boolean;
  /** The shares of a straight line at which it meets an edge, unsorted and perhaps repeated. */
  cuts(from: LatLon, to: LatLon): number[];
}

export function indexEdges({ rings, bounds }: Pick<OutlinedVolume, 'rings' | 'bounds'>): EdgeIndex {
  const { south, north } = bounds;
  const edgeCount = rings.reduce((sum, ring) => sum + ring.length / 2, 0);
  const last = Math.floor(edgeCount / EDGES_PER_STRIP);
  const perDegree = last / (north - south || 1);
  const stripAt = (lat: number): number =>
    lat <= south ? 0 : lat >= north ? last : ((lat - south) * perDegree) | 0;

  // Each edge is four numbers in a row: longitude and latitude of one end, then of the other.
  const strips = Array.from({ length: last + 1 }, (): number[] => []);
  for (const ring of rings) {
    for (let at = 0; at + 3 < ring.length; at += 2) {
      const from = stripAt(ring[at + 1]);
      const to = stripAt(ring[at + 3]);
      for (let strip = from < to ? from : to; strip <= from || strip <= to; strip++) {
        strips[strip].push(ring[at], ring[at + 1], ring[at + 2], ring[at + 3]);
      }
    }
  }

  return {
    contains(lat, lon) {
      const edges = strips[stripAt(lat)];
      let isInside = false;
      for (let at = 0; at < edges.length; at += 4) {
        const fromLat = edges[at + 1];
        const toLat = edges[at + 3];
        if (fromLat > lat === toLat > lat) continue;
        const share = (lat - fromLat) / (toLat - fromLat);
        if (lon < edges[at] + share * (edges[at + 2] - edges[at])) isInside = !isInside;
      }
      return isInside;
    },

    cuts(from, to) {
      const [east, up] = [to.lon - from.lon, to.lat - from.lat];
      const top = stripAt(Math.max(from.lat, to.lat));
      const shares: number[] = [];
      for (let strip = stripAt(Math.min(from.lat, to.lat)); strip <= top; strip++) {
        const edges = strips[strip];
        for (let at = 0; at < edges.length; at += 4) {
          const edgeEast = edges[at + 2] - edges[at];
          const edgeUp = edges[at + 3] - edges[at + 1];
          const gapEast = edges[at] - from.lon;
          const gapUp = edges[at + 1] - from.lat;
          const turn = east * edgeUp - up * edgeEast;
          const share = (gapEast * edgeUp - gapUp * edgeEast) / turn;
          const edgeShare = (gapEast * up - gapUp * east) / turn;
          // A little past its ends, or rounding could let a line slip through a corner.
          if (share > 0 && share < 1 && edgeShare > -1e-9 && edgeShare < 1 + 1e-9)
            shares.push(share);
        }
      }
      return shares;
    },
  };
}
