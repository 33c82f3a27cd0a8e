import { z } from 'zod';
import { latLonSchema } from './geo';

/** Enough of an airport to find its plates, so that they open without the database. */
export const airportMarkSchema = latLonSchema.extend({
  ident: z.string(),
  faaId: z.string().nullable(),
  name: z.string(),
  state: z.string().nullable(),
});
export type AirportMark = z.infer<typeof airportMarkSchema>;

/** Names a plate in whichever edition is in use. */
export const plateMarkSchema = z.object({
  airport: airportMarkSchema,
  plateId: z.string(),
  packageKind: z.enum(['plates', 'diagrams']),
  name: z.string(),
});
export type PlateMark = z.infer<typeof plateMarkSchema>;
