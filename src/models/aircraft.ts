import { z } from 'zod';

export const aircraftSchema = z.object({
  /** The airplane's own ADS-B Out, as the receiver hears it. */
  identity: z.object({ address: z.string(), callsign: z.string().nullable() }).nullable(),
});
export type Aircraft = z.infer<typeof aircraftSchema>;
