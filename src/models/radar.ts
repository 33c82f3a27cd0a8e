import { z } from 'zod';
import type { Bounds } from './geo';
import { type Instant, instantSchema } from './time';
import type { Answer } from './weather';

/** A grid of levels over a box of latitude and longitude, as it was at one time. */
export interface RadarPatch {
  bounds: Bounds;
  columns: number;
  rows: number;
  /** West to east, north row first. See `utils/radar/runs.ts`. */
  runs: ArrayLike<number>;
  observedAt: number;
}

/** A block as a ground station sends it. Its runs hold its product's own levels. */
export interface RadarBlock extends RadarPatch {
  product: 'regional' | 'national';
  runs: Uint8Array;
  /** It was only named in a list of the blocks that have no echo. */
  isEmpty: boolean;
}

/** One square of the mosaic, `side` cells each way, by its south-west corner. */
export const radarSquareSchema = z.object({
  west: z.int().min(-180).max(180),
  south: z.int().min(-90).max(90),
  side: z.int().min(1).max(400),
  runs: z.string(),
});
export type RadarSquare = z.infer<typeof radarSquareSchema>;

/** The whole mosaic at one time. A piece is named `<size>/<west>/<south>`, in degrees. */
export const radarFrameSchema = z.object({
  observedAt: instantSchema,
  pieces: z.record(z.string(), z.array(radarSquareSchema)),
});
export type RadarFrame = z.infer<typeof radarFrameSchema>;

export interface RadarApi {
  /** When each frame that the backend holds was observed, oldest first. */
  fetchRadarTimes(): Promise<Answer<Instant>>;
  fetchRadarPiece(observedAt: Instant, piece: string): Promise<RadarSquare[]>;
}
