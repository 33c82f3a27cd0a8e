import { z } from 'zod';
import { latLonSchema, type Point } from './geo';
import { instantSchema, type Instant } from './time';

export const PENS = ['red', 'blue', 'highlighter'] as const;
export const penSchema = z.enum(PENS);
export type Pen = z.infer<typeof penSchema>;

export const notepadPageSchema = z.enum(['blank', 'clearance', 'atis']);
export type NotepadPage = z.infer<typeof notepadPageSchema>;

/** On a chart a stroke is stored as places on the ground; on a page, in the page's own units. */
export const storedStrokeSchema = z.object({
  pen: penSchema,
  createdAt: instantSchema,
  points: z.array(z.union([latLonSchema, z.object({ x: z.number(), y: z.number() })])).min(1),
});

export interface Stroke {
  /** Rises in the order of drawing. */
  id: number;
  pen: Pen;
  createdAt: Instant;
  /** On the plane of the surface. A single point is a dot. */
  points: Point[];
}
