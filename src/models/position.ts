import type { LatLon, TrueDeg } from './geo';

export type PositionSource = 'internal' | 'external' | 'simulator' | 'manual';

/** Null means unknown. No field stands in for it with zero. */
export interface Position extends LatLon {
  altitudeFtMsl: number | null;
  groundSpeedKt: number | null;
  trackDeg: TrueDeg | null;
  accuracyM: number | null;
  source: PositionSource;
  /** Epoch milliseconds, by the source's own clock where it has one. */
  at: number;
}

/** A valid reading as its source gives it, before the altitude is brought to sea level. */
export interface Fix extends Omit<Position, 'altitudeFtMsl' | 'source'> {
  altitudeFt: number | null;
  altitudeDatum: 'msl' | 'ellipsoid';
}

/** Where fixes come from, in order of priority. */
export const FIX_ORIGINS = ['gps', 'adsb', 'sim', 'internal'] as const;
export type FixOrigin = (typeof FIX_ORIGINS)[number];
