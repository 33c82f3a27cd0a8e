import type { RadarBlock } from '@/models/radar';
import { toRun } from '@/utils/radar/runs';

export const BLOCK = { columns: 32, rows: 4, widthArcmin: 48, heightArcmin: 4 } as const;
export const BLOCKS_ROUND_THE_EARTH = 450;

const HEADER_BYTES = 3;
/** How many of the smallest blocks one spans each way, by its scale. */
const SPANS = [1, 5, 9];
/** From 60° a block is twice as wide. */
const FIRST_WIDE_RING = 900;
const RINGS_TO_THE_POLE = 1350;

const allOf = (level: number): Uint8Array =>
  new Uint8Array(BLOCK.rows).fill(toRun(BLOCK.columns, level));

/** An empty block has been looked at and has no echo. In the national product, 0 is "no data". */
const EMPTY_RUNS = { regional: allOf(0), national: allOf(1) };

/** Reads a NEXRAD payload: one block with its levels, or a list of empty ones. */
export function readRadarBlocks(
  payload: Uint8Array,
  product: RadarBlock['product'],
  observedAt: number,
  onBlock: (block: RadarBlock) => void,
): void {
  const { columns, rows, widthArcmin, heightArcmin } = BLOCK;
  const span = SPANS[(payload[0] >> 4) & 3];
  const number = ((payload[0] & 0x0f) << 16) | (payload[1] << 8) | payload[2];
  const ring = Math.floor(number / BLOCKS_ROUND_THE_EARTH);
  if (payload.length <= HEADER_BYTES || !span || ring >= RINGS_TO_THE_POLE) return;

  const northArcmin = heightArcmin * (payload[0] & 0x40 ? -ring : ring + 1);
  const north = northArcmin / 60;
  const south = (northArcmin - span * heightArcmin) / 60;
  const stride = ring < FIRST_WIDE_RING ? span : 2 * span;
  const half = BLOCKS_ROUND_THE_EARTH / 2;

  function give(blocksEast: number, runs: Uint8Array, isEmpty: boolean): void {
    const column = ((number + blocksEast * stride + half) % (2 * half)) - half;
    const west = (column * widthArcmin) / 60;
    const east = ((column + stride) * widthArcmin) / 60;
    const bounds = { west, south, east, north };
    onBlock({ product, bounds, columns, rows, runs, isEmpty, observedAt });
  }

  if (payload[0] & 0x80) {
    // A copy, since the decoder uses its buffer again.
    const runs = new Uint8Array(payload.subarray(HEADER_BYTES));
    let cells = runs.length;
    for (let at = cells - 1; at >= 0; at--) cells += runs[at] >> 3;
    if (cells === columns * rows) give(0, runs, false);
    return;
  }

  // The first four bits count the bytes that follow, and each later bit is the next block east.
  const bitCount = 8 * (1 + (payload[HEADER_BYTES] & 0x0f));
  if (HEADER_BYTES + bitCount / 8 > payload.length) return;
  const empty = EMPTY_RUNS[product];
  give(0, empty, true);
  for (let bit = 4; bit < bitCount; bit++) {
    if ((payload[HEADER_BYTES + (bit >> 3)] >> (bit & 7)) & 1) give(bit - 3, empty, true);
  }
}
