import { z } from 'zod';
import { activePointSchema } from './activePoint';

export const searchResultSchema = z.object({
  point: activePointSchema,
  kind: z.enum(['airport', 'navaid', 'visualWaypoint', 'fix', 'position', 'address']),
  title: z.string(),
  detail: z.string(),
  /** What must not be missed about a field. */
  restriction: z.enum(['Closed', 'Military', 'Private', 'May be private']).nullable(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export interface SearchAnswer {
  results: SearchResult[];
  /** Why the text names no place, where that is not merely that nothing matches. */
  problem: { title: string; advice: string } | null;
}
