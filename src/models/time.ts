import { z } from 'zod';

/** ISO 8601 in UTC. Records that travel or are stored use it; live values use epoch milliseconds. */
export type Instant = string;
export const instantSchema = z.iso.datetime();

export interface Validity {
  effectiveAt: Instant;
  /** Null for data that never expires, such as terrain. */
  expiresAt: Instant | null;
}
