import { z } from 'zod';
import { activePointSchema } from './activePoint';
import { FIX_ROLES } from './approaches';
import { latLonSchema, type LatLon } from './geo';

export const MAX_ROUTE_POINTS = 300;

/** A point, and the leg that leads to it. */
const routePointSchema = activePointSchema.extend({
  /** How it is written in a route: KSEA, SEA, SEA250010 or 473012N1221830W. */
  word: z.string(),
  /** Absent on a direct leg. */
  via: z
    .object({ kind: z.enum(['airway', 'departure', 'arrival', 'approach']), name: z.string() })
    .optional(),
  /** The airway's minimum en route altitude as flown, and the other way. */
  meaFt: z.number().optional(),
  reverseMeaFt: z.number().optional(),
  /** The published limits at the point. */
  altitude: z.object({ minFt: z.number().nullable(), maxFt: z.number().nullable() }).optional(),
  /** The bends of an arc, a hold or a procedure turn, without the leg's two ends. */
  shape: z.array(latLonSchema).optional(),
  /** The leg ends on climbing to this altitude, so the point's place is only an estimate. */
  endsAtAltitudeFt: z.number().optional(),
  /** Only the pilot advances past it, as at a missed approach point. */
  waits: z.boolean().optional(),
  role: z.enum(FIX_ROLES).optional(),
  /** An approach's leg that is more than a line. A direct one starts wherever the turn to it ends. */
  path: z.enum(['arc', 'hold', 'procedureTurn', 'direct', 'vectors']).optional(),
  /** The turn to the next leg may not begin before it. */
  isFlyOver: z.boolean().optional(),
  /** True for an estimated place, such as where a climb, a heading or a turn ends, and false for a fix. */
  isEstimate: z.boolean().optional(),
});
export type RoutePoint = z.infer<typeof routePointSchema>;

const loadedApproachSchema = z.object({
  name: z.string(),
  plateId: z.string(),
  cycle: z.string(),
  airport: routePointSchema,
});
export type LoadedApproach = z.infer<typeof loadedApproachSchema>;

export const routeSchema = z.object({
  /** As typed, or as written from the points after an edit. It never names the approach. */
  text: z.string(),
  /** All that is flown. An approach's points take the place of the airport at the end. */
  points: z.array(routePointSchema).min(1),
  approach: loadedApproachSchema.optional(),
  /** The package that the text was read against. */
  databaseId: z.string().nullable(),
});
export type Route = z.infer<typeof routeSchema>;

/** A point as a route file gives it. */
export interface NamedPlace extends LatLon {
  name: string | null;
}
