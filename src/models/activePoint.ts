import { z } from 'zod';
import type { WaypointKind } from './airports';
import { latLonSchema } from './geo';

const WAYPOINT_KINDS: WaypointKind[] = ['airport', 'navaid', 'visualWaypoint', 'fix'];

export const activePointSchema = latLonSchema.extend({
  label: z.string().nullable(),
  /** Set when the point is one of the database's. */
  waypoint: z.object({ kind: z.enum(WAYPOINT_KINDS), ident: z.string() }).nullable(),
});
export type ActivePoint = z.infer<typeof activePointSchema>;

const routeLegSchema = z.object({
  /** The point's index in the route. */
  index: z.number().int().nonnegative(),
  /** The straight piece being flown. `from` is null when going direct. */
  from: latLonSchema.nullable(),
  to: latLonSchema,
  /** Stays the same as legs advance, and changes when the pilot chooses another line to fly. */
  choice: z.number(),
  isApproach: z.boolean(),
});
export type RouteLeg = z.infer<typeof routeLegSchema>;

export const activeCourseSchema = z.object({
  point: activePointSchema.nullable(),
  /** The live fix from which the course runs, never a placed position. Null until there is one. */
  origin: latLonSchema.extend({ simulated: z.boolean() }).nullable(),
  /** Set while a route feeds the point. */
  leg: routeLegSchema.optional(),
});
export type ActiveCourse = z.infer<typeof activeCourseSchema>;
