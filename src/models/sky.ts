export const CONSTELLATIONS = [
  'GPS',
  'SBAS',
  'GLONASS',
  'Galileo',
  'BeiDou',
  'QZSS',
  'NavIC',
] as const;
export type Constellation = (typeof CONSTELLATIONS)[number];

export interface Satellite {
  constellation: Constellation;
  /** As the receiver numbers it. */
  number: number;
  /** Null until the receiver has worked out where it is. */
  place: { elevationDeg: number; azimuthDeg: number } | null;
  /** Null while it is not heard. */
  signalDbHz: number | null;
  usedInFix: boolean;
}
