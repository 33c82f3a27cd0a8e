import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { MINUTE_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import type { MapLayer, PackageListing } from '@/models/packages';
import type { Position } from '@/models/position';
import type { OwnshipState } from '../ownship/ownshipService';

// Long enough to bridge the sparse fixes of a hotel room, and too short to have flown far.
const POSITION_LASTS_MS = 10 * MINUTE_MS;

export interface Trip {
  /** Its points in order, joined by great circles. One for a local flight; none with no position. */
  path: LatLon[];
  layer: MapLayer;
  now: number;
  /** In the phone's own days: 0 is the rest of today. */
  daysAhead: number;
}

export interface Verdict {
  /** A `warning` is for the pilot to weigh, since no download would change it. */
  state: 'ready' | 'lacking' | 'warning' | 'unknown';
  detail: string;
  /** The downloads that would put it right, as far as any can. */
  fix: PackageListing[];
}

export const verdict = (state: Verdict['state'], detail: string): Verdict => ({
  state,
  detail,
  fix: [],
});

export const NO_POSITION = verdict('unknown', 'Waiting for position');

/** The first and the last moment at which the trip may be flown. */
export function hoursOf({ now, daysAhead }: Pick<Trip, 'now' | 'daysAhead'>): [number, number] {
  const day = addDays(now, daysAhead);
  return [Math.max(now, startOfDay(day).getTime()), endOfDay(day).getTime()];
}

/** Where a trip from "here" starts. Null once the last position is too old to be here. */
export function startingPosition(
  { position, lastKnown }: OwnshipState,
  now: number,
): Position | null {
  const isRecent = lastKnown && Math.abs(now - lastKnown.receivedAt) <= POSITION_LASTS_MS;
  return position ?? (isRecent ? lastKnown.position : null);
}
