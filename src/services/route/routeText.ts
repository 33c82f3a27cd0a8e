import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';

function angleWord(degrees: number, digits: number, [positive, negative]: string): string {
  const seconds = Math.round(Math.abs(degrees) * 3600);
  const packed = Math.floor(seconds / 3600) * 10_000 + (Math.floor(seconds / 60) % 60) * 100;
  return (
    String(packed + (seconds % 60)).padStart(digits + 4, '0') + (degrees < 0 ? negative : positive)
  );
}

/** Degrees, minutes and seconds in one word: 473012N1221830W. */
export const positionWord = ({ lat, lon }: LatLon): string =>
  angleWord(lat, 2, 'NS') + angleWord(lon, 3, 'EW');

/** The points as a clearance, in which an airway or a procedure stands for the points along it. */
export function routeText(points: RoutePoint[]): string {
  return points
    .flatMap(({ word, via }, index) => {
      if (!via) return word;
      if (points[index + 1]?.via?.name === via.name) return [];
      return [via.name, word];
    })
    .join(' ');
}
