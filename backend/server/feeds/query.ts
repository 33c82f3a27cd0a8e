import { z, type ZodType } from 'zod';
import { MAX_IDS_PER_REQUEST } from '@/models/weather';

/** Fastify answers with its status and message. */
export class BadQuery extends Error {
  readonly statusCode = 400;
}

export function parseQuery<Query>(schema: ZodType<Query>, query: unknown): Query {
  const result = schema.safeParse(query);
  if (result.success) return result.data;
  throw new BadQuery(result.error.issues[0].message);
}

/** Identifiers in any letter case, parted by commas or spaces, or as a repeated parameter. */
export function idList(parameter: string): ZodType<string[]> {
  const hint = `${parameter} takes identifiers of 2 to 7 letters and digits, such as KSEA,KBFI`;
  return z
    .union([z.string(), z.array(z.string())], hint)
    .transform((given) => [
      ...new Set(
        String(given)
          .toUpperCase()
          .match(/[^\s,;]+/g),
      ),
    ])
    .pipe(
      z
        .array(z.string().regex(/^[A-Z0-9]{2,7}$/, hint))
        .min(1, hint)
        .max(MAX_IDS_PER_REQUEST, `${parameter} takes at most ${MAX_IDS_PER_REQUEST} identifiers`),
    );
}
