import type { Airway, AirwayPoint } from '@/models/airways';
import type { Bounds, Point } from '@/models/geo';
import { boundsOverlap } from '@/utils/bounds';
import { mercator } from '@/utils/mercator';
import { greatCircleOnPlane } from '@/utils/planeLine';

export const AIRWAY_ZOOMS = { outline: 6, label: 7.5, fix: 8 };

/** Jet routes and Q routes, which begin at 18,000 ft. */
const HIGH = /^[JQ]\d/;

/** One stretch between two points, with every airway that runs along it. */
export interface ChartedLeg {
  id: string;
  names: string[];
  ends: [AirwayPoint, AirwayPoint];
  /** On the Mercator square. */
  line: Point[];
  /** Flown by GPS alone. */
  isRnav: boolean;
}

function boundsOf(a: AirwayPoint, b: AirwayPoint): Bounds {
  const [low, high] = [Math.min(a.lon, b.lon), Math.max(a.lon, b.lon)];
  const [west, east] = high - low > 180 ? [high, low] : [low, high];
  // A great circle bows toward the pole, by less than this.
  const bowDeg = 0.003 * Math.min(high - low, 360 - high + low) ** 2;
  return { west, east, south: Math.min(a.lat, b.lat), north: Math.max(a.lat, b.lat) + bowDeg };
}

/** The usable legs of the low airways that may cross a box, each once. */
export function legsWithin(airways: Airway[], bounds: Bounds): ChartedLeg[] {
  const legs = new Map<string, ChartedLeg>();
  for (const { name, points } of airways) {
    if (HIGH.test(name)) continue;
    points.forEach((from, index) => {
      const to = points[index + 1];
      if (!to || from.onward !== 'open' || !boundsOverlap(boundsOf(from, to), bounds)) return;
      const id = [from.ident, to.ident].sort().join(' ');
      const leg = legs.get(id) ?? {
        id,
        names: [],
        ends: [from, to],
        line: greatCircleOnPlane(mercator, from, to),
        isRnav: true,
      };
      leg.names.push(name);
      leg.isRnav &&= name.startsWith('T');
      legs.set(id, leg);
    });
  }
  return [...legs.values()];
}
