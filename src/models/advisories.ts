import { z } from 'zod';
import { instantSchema } from './time';
import {
  type AdvisoryFeed,
  altitudeLimitSchema,
  type Answer,
  polygonSchema,
  sourceSchema,
} from './weather';

/** The gravest first. An `airmet` is the older form in words, which only ADS-B carries. */
export const ADVISORY_KINDS = ['convective', 'sigmet', 'cwa', 'gairmet', 'airmet'] as const;
export type AdvisoryKind = (typeof ADVISORY_KINDS)[number];

export const KIND_FEEDS: Record<AdvisoryKind, AdvisoryFeed | null> = {
  convective: 'sigmets',
  sigmet: 'sigmets',
  cwa: 'cwas',
  gairmet: 'gairmets',
  airmet: null,
};

export const HAZARDS = [
  'thunderstorms',
  'ash',
  'dust',
  'icing',
  'turbulence',
  'windShear',
  'ifr',
  'mountains',
  'surfaceWind',
  'freezingLevel',
] as const;
export type Hazard = (typeof HAZARDS)[number];

export const advisorySchema = z.object({
  /** The same from every source. */
  id: z.string(),
  kind: z.enum(ADVISORY_KINDS),
  /** Its own name or number, such as "39E", "NOVEMBER 1" or "ZHU 103". */
  series: z.string().nullable(),
  /** Null when only the text tells. */
  hazard: z.enum(HAZARDS).nullable(),
  text: z.string(),
  issuedAt: instantSchema,
  /** A G-AIRMET is a snapshot of this instant, and ends when the next is due. */
  startAt: instantSchema,
  endAt: instantSchema,
  /** Null where none is given, so that it may reach any altitude. */
  floor: altitudeLimitSchema.nullable(),
  ceiling: altitudeLimitSchema.nullable(),
  /** A freezing level is a contour line. Null when only the text says where it is. */
  shape: z
    .union([
      polygonSchema,
      z.object({
        type: z.literal('LineString'),
        coordinates: z.array(z.tuple([z.number(), z.number()])).min(2),
      }),
    ])
    .nullable(),
  source: sourceSchema,
});
export type Advisory = z.infer<typeof advisorySchema>;

export interface AdvisoryApi {
  /** All that are in force or forecast, everywhere. */
  fetchAdvisories(): Promise<Answer<Advisory>>;
}
