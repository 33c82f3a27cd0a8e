import type { NamedPlace } from '@/models/flightRoute';
import { isRealPlace } from '@/utils/isRealPlace';

const LONGEST_NAME = 80;
const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

/** What a route file holds. */
export interface FilePlaces {
  places: NamedPlace[];
  altitudeFt?: number;
  /** What was taken, where the file holds more than one route. */
  note?: string;
}

// Some programs write the decimal comma of their locale.
const degrees = (text = ''): number =>
  DECIMAL.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;

/** Throws where the position cannot be read. `index` is the point's place in the route. */
export function namedPlace(
  index: number,
  fullName: string,
  lat?: string,
  lon?: string,
): NamedPlace {
  const name = fullName.replace(/\s+/g, ' ').slice(0, LONGEST_NAME) || null;
  const place = { name, lat: degrees(lat), lon: degrees(lon) };
  if (isRealPlace(place.lat, place.lon)) return place;
  throw new Error(`Point ${index + 1}${name ? ` (${name})` : ''} has no valid position`);
}

/** To a tenth of a metre, and never with an exponent. */
export const degreesText = (value: number): string => value.toFixed(6);
