import { z, type ZodType } from 'zod';
import type { Bounds } from '@/models/geo';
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

const BBOX_HINT = 'bbox takes west,south,east,north in degrees, such as -123,47,-121,48';
const lon = z.number(BBOX_HINT).min(-180, BBOX_HINT).max(180, BBOX_HINT);
const lat = z.number(BBOX_HINT).min(-90, BBOX_HINT).max(90, BBOX_HINT);

export const bboxSchema: ZodType<Bounds> = z
  .string(BBOX_HINT)
  .transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : NaN)))
  .pipe(z.tuple([lon, lat, lon, lat], BBOX_HINT))
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, BBOX_HINT);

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
