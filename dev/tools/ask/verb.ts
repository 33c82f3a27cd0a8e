import type { LatLon } from '@/models/geo';
import type { PackageKind } from '@/models/packages';
import type { Services } from '@/services/createServices';
import { parseCoordinates } from '@/services/search/coordinates';

export interface AskVerb {
  name: string;
  /** For --help: what one line of input holds, and what comes back. */
  description: string;
  /** The kinds to install from --packages, or the backend at --api. */
  needs: PackageKind[] | 'api';
  /** An error's message is printed as the question's `problem`, and the run goes on. */
  answer(question: string, app: Services): Promise<object>;
}

export function readPlace(text: string): LatLon {
  const place = parseCoordinates(text);
  if (place && place !== 'invalid') return place;
  throw new Error(`"${text}" is not a position such as 47.53,-122.30`);
}
