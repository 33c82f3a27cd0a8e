import type { Bounds } from '@/models/geo';
import { MINUTE_MS } from './units';

// Where cells are merged the highest level wins, so unknown outranks clear, and any echo both.
export const CLEAR = 0;
export const UNKNOWN = 1;
export const FIRST_ECHO = 2;

/** The levels from `FIRST_ECHO` up. They are the steps of ADS-B, with the words that ATC uses. */
export const ECHOES = [
  { minDbz: 20, strength: 'Light', color: '#12B33F' },
  { minDbz: 30, strength: 'Moderate', color: '#FFC400' },
  { minDbz: 40, strength: 'Heavy', color: '#FF6A00' },
  { minDbz: 45, strength: 'Heavy', color: '#EB1414' },
  { minDbz: 50, strength: 'Extreme', color: '#F019D2' },
  { minDbz: 55, strength: 'Extreme', color: '#8A2BF0' },
] as const;

/** A fill's opacity runs from the lightest echo's to the strongest's. */
export const RADAR_INKS = {
  day: { fillOpacities: [0.4, 0.64], edgeBrightness: 0.86, hatch: 'rgba(70,74,92,0.42)' },
  night: { fillOpacities: [0.27, 0.58], edgeBrightness: 0.8, hatch: 'rgba(175,180,195,0.34)' },
} as const;

export const RADAR_OLD_MS = 10 * MINUTE_MS;
export const RADAR_EXPIRED_MS = 30 * MINUTE_MS;

export const MOSAIC_BOUNDS: Bounds = { west: -130, south: 20, east: -60, north: 55 };
export const MOSAIC_CELLS_PER_DEG = 100;
export const SQUARE_DEG = 4;

/** Every piece has as many cells, so each size is half as sharp as the one before. */
export const PIECE_SIZES_DEG = [SQUARE_DEG, 8, 16, 32];
