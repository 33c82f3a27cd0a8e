import { z } from 'zod';
import type { Advisory } from '@/models/advisories';
import { advisoryShape } from '@/utils/weather/advisoryShape';
import { readAdvisory } from '@/utils/weather/readAdvisory';

const time = z.string().transform(Date.parse).pipe(z.number()).optional().catch(undefined);
const feet = z.number().nonnegative().optional().catch(undefined);

export const collectionSchema = z.object({ features: z.array(z.unknown()) });

/** Only the text is needed, since any other field can be null. */
const featureSchema = z.object({
  properties: z
    .object({
      airSigmetType: z.string().catch(''),
      rawAirSigmet: z.string().catch(''),
      cwaText: z.string().catch(''),
      validTimeFrom: time,
      validTimeTo: time,
      altitudeLow1: feet,
      altitudeLow2: feet,
      altitudeHi1: feet,
      altitudeHi2: feet,
      base: feet,
      top: feet,
    })
    .refine(({ rawAirSigmet, cwaText }) => (rawAirSigmet + cwaText).trim()),
  geometry: z
    .object({
      type: z.literal('Polygon'),
      coordinates: z.array(z.array(z.tuple([z.number(), z.number()]))),
    })
    .optional()
    .catch(undefined),
});

/** A feature of aviationweather.gov's `airsigmet` or `cwa`: none if it is no advisory, null if unreadable. */
export function readFeature(feature: unknown, receivedAt: number): Advisory[] | null {
  const { data } = featureSchema.safeParse(feature);
  if (!data) return null;
  const { properties: given, geometry } = data;
  if (given.airSigmetType === 'OUTLOOK') return [];
  const floors = [given.altitudeLow1, given.altitudeLow2, given.base].filter(
    (ft) => ft !== undefined,
  );
  const tops = [given.altitudeHi1, given.altitudeHi2, given.top].flatMap((ft) => ft || []);
  const advisory = readAdvisory(
    given.cwaText || given.rawAirSigmet,
    {
      kind: given.cwaText ? 'cwa' : 'sigmet',
      startAt: given.validTimeFrom,
      endAt: given.validTimeTo,
      floorFt: Math.min(...floors),
      ceilingFt: Math.max(...tops),
      shape: advisoryShape(geometry?.coordinates[0] ?? []),
    },
    { source: 'internet', receivedAt },
  );
  return advisory ? [advisory] : [];
}
