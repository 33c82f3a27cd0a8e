import { z } from 'zod';
import { type Bounds, type LatLon, latLonSchema } from './geo';
import { type Instant, instantSchema } from './time';

/** Best first. */
export const FLIGHT_CATEGORIES = ['VFR', 'MVFR', 'IFR', 'LIFR'] as const;
export type FlightCategory = (typeof FLIGHT_CATEGORIES)[number];

export const sourceSchema = z.enum(['internet', 'adsb']);
export type ReportSource = z.infer<typeof sourceSchema>;

export const weatherReportSchema = z.object({
  stationId: z.string(),
  kind: z.enum(['metar', 'taf', 'pirep', 'winds']),
  raw: z.string(),
  /** When a METAR or PIREP was observed, a TAF issued, or a winds forecast made. */
  observedAt: instantSchema,
  /** When its source last confirmed it, however much later it reached the phone. */
  fetchedAt: instantSchema,
  source: sourceSchema,
  flightCategory: z.enum(FLIGHT_CATEGORIES).nullable(),
  place: latLonSchema.nullable(),
  /** The hours that a forecast is for. */
  valid: z.object({ from: instantSchema, to: instantSchema }).nullable(),
});
export type WeatherReport = z.infer<typeof weatherReportSchema>;

/** The surface is 0 AGL. FL180 is 18,000 with the reference FL. */
export const altitudeLimitSchema = z.object({
  feet: z.number(),
  reference: z.enum(['MSL', 'AGL', 'FL']),
});
export type AltitudeLimit = z.infer<typeof altitudeLimitSchema>;

const tfrPeriodSchema = z.object({
  /** Null where the notice's own start or end applies. */
  startAt: instantSchema.nullable(),
  endAt: instantSchema.nullable(),
  /** Hours that repeat within the period, in minutes after 0000Z. They may cross midnight. */
  daily: z
    .object({
      fromMinute: z.number(),
      toMinute: z.number(),
      /** The days on which the hours begin, with Sunday as 0. Null is every day. */
      weekdays: z.array(z.number()).nullable(),
    })
    .nullable(),
});
export type TfrPeriod = z.infer<typeof tfrPeriodSchema>;

export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.tuple([z.array(z.tuple([z.number(), z.number()])).min(4)]),
});

const tfrAreaSchema = z.object({
  type: z.literal('Feature'),
  /** Null for an area that only the text describes. */
  geometry: polygonSchema.nullable(),
  properties: z.object({
    name: z.string().nullable(),
    floor: altitudeLimitSchema.nullable(),
    ceiling: altitudeLimitSchema.nullable(),
    /** Empty when the area is active for as long as the notice is. */
    schedule: z.array(tfrPeriodSchema),
  }),
});
export type TfrArea = z.infer<typeof tfrAreaSchema>;

export const notamSchema = z.object({
  /** The same from every source: "6/4313" for a TFR or FDC notice, else like "SEA 01/123". */
  id: z.string(),
  /** The FAA id of the airport or centre. Empty when the source gives none. */
  location: z.string(),
  /** The postal code of a TFR's state, where the source lists one. */
  state: z.string().optional(),
  /** A TFR's kind and place, where the source lists them. */
  title: z.string().nullable(),
  text: z.string(),
  issuedAt: instantSchema,
  startAt: instantSchema,
  endAt: instantSchema.nullable(),
  /** A notice with an estimated end stands until it is withdrawn. */
  endIsEstimate: z.boolean(),
  isTfr: z.boolean(),
  shape: z
    .object({ type: z.literal('FeatureCollection'), features: z.array(tfrAreaSchema) })
    .nullable(),
  source: sourceSchema,
});
export type Notam = z.infer<typeof notamSchema>;

/** A place round which a TFR applies during its events. */
export interface Stadium extends LatLon {
  id: string;
  name: string;
}

/** How and when a text arrived. */
export interface Receipt {
  source: ReportSource;
  /** Epoch milliseconds. It supplies the month and year that the text leaves out. */
  receivedAt: number;
}

/** The feeds behind `/wx`. */
export const REPORT_FEEDS = ['metars', 'tafs', 'pireps', 'winds'] as const;
export type ReportFeed = (typeof REPORT_FEEDS)[number];

/** The feeds behind `/advisories`. */
export const ADVISORY_FEEDS = ['sigmets', 'cwas', 'gairmets'] as const;
export type AdvisoryFeed = (typeof ADVISORY_FEEDS)[number];

export type FeedName = ReportFeed | AdvisoryFeed | 'radar' | 'tfrs' | 'notams';

/** A ground station's list of what it is sending of one kind, checked against what has arrived. */
export interface ReportList {
  /** The same for each list from one station of one product. */
  key: string;
  feed: AdvisoryFeed | 'tfrs';
  station: LatLon;
  rangeNm: number;
  listedAt: number;
  /** The station has more than a list can hold. */
  isCutShort: boolean;
  listed: string[];
  /** Those whose text or outline has yet to come. */
  missing: string[];
}

/** Lists `<feed>=<instant>`, or `<feed>=never`, for each feed behind an answer. */
export const CONFIRMED_HEADER = 'sources-confirmed';

/** Lists the feeds that may be missing something for this answer. Absent when there is none. */
export const FAILING_HEADER = 'sources-failing';

/** The most stations or locations that one request may name. */
export const MAX_IDS_PER_REQUEST = 100;

/** What an answer says of the feeds behind it. */
export interface FeedStates {
  /** When the backend last heard from each feed. One that is absent is unknown, not empty. */
  confirmedAt: Partial<Record<FeedName, Instant>>;
  /** Those that have failed since. */
  failing: string[];
}

export interface Answer<Item> extends FeedStates {
  items: Item[];
}

export interface WeatherApi {
  /** The METARs, TAFs, winds aloft and PIREPs of the box. */
  fetchWeather(bounds: Bounds): Promise<Answer<WeatherReport>>;
  /** The TFRs that touch the box, and every TFR that has no shape. */
  fetchTfrs(bounds: Bounds): Promise<Answer<Notam>>;
  /** The NOTAMs of these airports, by FAA or ICAO id. */
  fetchNotams(locations: string[]): Promise<Answer<Notam>>;
}
