import { z } from 'zod';
import type { LatLon } from './geo';

export interface TrackPoint extends LatLon {
  /** Epoch milliseconds, in whole seconds. */
  at: number;
  /** By GPS, above sea level. */
  altitudeFt: number | null;
}

/** Times are epoch milliseconds. */
export const flightSchema = z.object({
  /** Names its track's file. */
  id: z.number().int(),
  takeoffAt: z.number(),
  /** Null in the air, and where the recording stopped there. */
  landedAt: z.number().nullable(),
  /** When its last point was recorded. */
  endedAt: z.number(),
  /** Airport identifiers. Null away from any known field. */
  from: z.string().nullable(),
  to: z.string().nullable(),
  distanceNm: z.number(),
  pointCount: z.number().int(),
  isSimulated: z.boolean(),
});
export type Flight = z.infer<typeof flightSchema>;

export interface TrackedFlight {
  flight: Flight;
  /** That of the flight in progress grows in place. */
  track: TrackPoint[];
}
