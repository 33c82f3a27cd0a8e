import type { AirspaceKind } from '@/models/airspace';
import { formatFeet } from '@/utils/format';
import { ceilingFt, floorFt, type Shelf } from '../airspace/stack';

/** Those that need a clearance or a call, the gravest first. */
const GUARDED: AirspaceKind[] = [
  'prohibited',
  'restricted',
  'specialRules',
  'classB',
  'classC',
  'classD',
];
const MOST_NAMED = 5;

/** "R-6703" for "R-6703A", so that the parts of one area are named once. */
const areaName = ({ title }: Shelf): string => title.replace(/^([PR]-\d+)[A-Z]$/, '$1');

function isMetAt(shelf: Shelf, altitudeFt: number | null): boolean {
  // Most cruising altitudes are above a Class D.
  if (altitudeFt === null) return shelf.kind !== 'classD';
  return floorFt(shelf, null) <= altitudeFt && altitudeFt <= ceilingFt(shelf, null);
}

/** Names the shelves along a way that its cruise would enter. Null when there are none. */
export function describeAirspaceEntered(
  shelves: Shelf[],
  altitudeFt: number | null,
): string | null {
  const met = shelves.filter((shelf) => isMetAt(shelf, altitudeFt));
  const ranked = GUARDED.flatMap((kind) => met.filter((shelf) => shelf.kind === kind));
  const names = [...new Set(ranked.map(areaName))];
  if (names.length === 0) return null;
  const more = names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : '';
  const list = names.slice(0, MOST_NAMED).join(', ') + more;
  return altitudeFt === null
    ? `The way crosses ${list}.`
    : `At ${formatFeet(altitudeFt)} the way enters ${list}.`;
}
