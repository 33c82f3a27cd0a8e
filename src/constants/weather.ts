import type { FeedName, FlightCategory } from '@/models/weather';
import type { ColorName } from './theme';
import { HOUR_MS } from './units';

/** Weather and NOTAMs older than this are marked stale. */
export const STALE_AFTER_MS = 2 * HOUR_MS;

export const PIREP_RADIUS_NM = 100;

/** How far round the airplane "no TFRs here" reaches. */
export const TFR_RADIUS_NM = 100;

/** Each is plural, and may open a sentence. */
export const FEED_LABELS: Record<FeedName, string> = {
  metars: 'METARs',
  tafs: 'TAFs',
  pireps: 'PIREPs',
  winds: 'Winds aloft',
  sigmets: 'SIGMETs',
  cwas: 'Center advisories',
  gairmets: 'G-AIRMETs',
  radar: 'Radar pictures',
  tfrs: 'TFRs',
  notams: 'NOTAMs',
};

export const CATEGORY_FILLS: Record<FlightCategory, ColorName> = {
  VFR: 'goodFill',
  MVFR: 'accentFill',
  IFR: 'dangerFill',
  LIFR: 'lowIfrFill',
};
