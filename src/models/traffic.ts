import type { LatLon, TrueDeg } from './geo';

/** How a target is known. TIS-B is ground radar, relayed; a radar track has no ICAO address. */
export type TrafficSource =
  'adsb' | 'anonymous' | 'tisb' | 'radarTrack' | 'vehicle' | 'beacon' | 'simulator';

/** Null means unknown. */
export interface Traffic extends LatLon {
  address: string;
  source: TrafficSource;
  callsign: string | null;
  /** Pressure altitude, except from a simulator, which gives height above sea level. */
  altitudeFt: number | null;
  trackDeg: TrueDeg | null;
  speedKt: number | null;
  climbFpm: number | null;
  airborne: boolean;
  /** The GDL90 emitter category. 0 is "not stated". */
  emitter: number;
  receivedAt: number;
}

/** What an ADS-B receiver knows of the airplane that carries it, apart from its position. */
export interface OwnReport {
  icaoAddress: string | null;
  pressureAltitudeFt: number | null;
}

export type Threat = 'none' | 'caution' | 'danger';

export interface RelativeHeight {
  /** Positive when the target is higher. */
  aboveFt: number;
  /** A pressure altitude was compared with a GPS altitude. */
  approximate: boolean;
}

/** A traffic report as it bears on us. Without a live fix it has no distance or bearing. */
export interface Target {
  id: string;
  report: Traffic;
  distanceNm: number | null;
  /** 1 to 12, from our track. */
  clockHour: number | null;
  height: RelativeHeight | null;
  threat: Threat;
  ageMs: number;
}
