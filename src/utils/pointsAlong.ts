import type { LatLon } from '@/models/geo';
import { distanceNm, greatCirclePoints } from './geodesy';

/** The route's own points, with more between them so that none is over a step from the next. */
export function pointsAlong(route: LatLon[], stepNm: number): LatLon[] {
  return route.flatMap((to, index) => {
    if (index === 0) return to;
    const steps = Math.ceil(distanceNm(route[index - 1], to) / stepNm) || 1;
    return greatCirclePoints(route[index - 1], to, steps).slice(1);
  });
}
