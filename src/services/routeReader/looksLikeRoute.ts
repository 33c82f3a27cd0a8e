import { isAirport } from './choosePoint';
import type { RouteReading } from './routeReader';

/** Longer than any identifier, or a house number. */
const PLAIN_WORD = /^([A-Z]{7,}|\d+)$/;

/** Many names read as identifiers too: "long beach" ends in a fix, and "san diego" starts at an airport. */
export function looksLikeRoute({ words, route }: RouteReading, namesAPlace: boolean): boolean {
  const understood = words.filter(({ role }) => role !== 'unknown');
  if (understood.length > 1 && understood.some(({ role }) => role !== 'point')) return true;
  if (!route) {
    const plain = words.filter(({ text }) => PLAIN_WORD.test(text));
    return !namesAPlace && 2 * (understood.length - plain.length) >= words.length;
  }
  const { points } = route;
  return points.length > 1 && (!namesAPlace || (isAirport(points[0]) && isAirport(points.at(-1))));
}
