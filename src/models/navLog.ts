import { z } from 'zod';
import type { ActivePoint } from './activePoint';
import type { RoutePoint } from './flightRoute';
import type { LatLon, MagneticDeg, TrueDeg } from './geo';

export const ALTITUDE_LIMITS_FT = [100, 60_000] as const;

/** What the pilot chooses for a trip, beside its route. */
export const tripChoicesSchema = z.object({
  /** Cruise, above sea level. Null until chosen. */
  altitudeFt: z.number().min(ALTITUDE_LIMITS_FT[0]).max(ALTITUDE_LIMITS_FT[1]).nullable(),
  /** Epoch milliseconds. Null, or a time that has passed, means now. */
  departAt: z.number().nullable(),
  reserveMinutes: z.number().positive(),
});
export type TripChoices = z.infer<typeof tripChoicesSchema>;

/** A point of a route, or a lone active point. */
export type LogPoint = ActivePoint & Partial<RoutePoint>;

/** Null is unknown throughout. */
export interface LogLeg {
  to: LogPoint;
  /** From the point before, through any bends. */
  line: LatLon[];
  nm: number;
  /** Null also on a leg that bends. */
  course: MagneticDeg | null;
  heading: MagneticDeg | null;
  /** Where the leg begins, as the heading is. */
  wind: { fromDeg: TrueDeg; speedKt: number } | null;
  /** The mean. Null unless the wind is known for all of the leg. */
  groundSpeedKt: number | null;
  /** In still air where the wind is unknown. */
  ms: number | null;
  fuelGal: number | null;
  /** When its end is passed, in epoch milliseconds. */
  at: number | null;
  lacksWind: boolean;
  hasStaleWind: boolean;
  isWindTooStrong: boolean;
}

export interface NavLog {
  /** Null means from the airplane. */
  start: ActivePoint | null;
  departAt: number;
  altitudeFt: number | null;
  legs: LogLeg[];
  nm: number;
  ms: number | null;
  arriveAt: number | null;
  fuelGal: number | null;
  reserveGal: number | null;
}
