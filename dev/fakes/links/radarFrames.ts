import { CLEAR } from '@/constants/radar';
import { MINUTE_MS } from '@/constants/units';
import type { Bounds } from '@/models/geo';
import type { RadarBlock } from '@/models/radar';
import { RADAR_PRODUCTS } from '@/services/devices/fisb/products';
import { BLOCK, BLOCKS_ROUND_THE_EARTH } from '@/services/devices/fisb/radarBlocks';
import { wrap360 } from '@/utils/angles';
import { runsOf } from '@/utils/radar/runs';
import { latest } from '../weather/reports';
import { sampleRadarTimes, showerLevels } from '../weather/showers';
import { packBits } from './bitFields';
import { apdu, uplinkOf } from './fisbFrames';

type Product = RadarBlock['product'];

const UPLINK_ROOM_BYTES = 420;
const SPANS = { regional: 1, national: 5 };
const SENT: Record<Product, Bounds> = {
  regional: { west: -124.8, south: 46, east: -120, north: 49 },
  national: { west: -124, south: 42, east: -112, north: 50 },
};

/** One block, by its north-west corner, in its product's own levels. Null sends it as empty. */
export function radarApdu(
  product: Product,
  { north, west }: Pick<Bounds, 'north' | 'west'>,
  levels: Uint8Array | null,
  observedAt: number,
): number[] {
  const { columns, rows, widthArcmin, heightArcmin } = BLOCK;
  const ring = Math.round((north * 60) / heightArcmin) - 1;
  const header = packBits([
    [levels ? 2 : 0, 2],
    [product === 'national' ? 1 : 0, 2],
    [ring * BLOCKS_ROUND_THE_EARTH + (wrap360(west) * 60) / widthArcmin, 20],
  ]);
  const body = levels
    ? Array.from({ length: rows }, (_, row) =>
        runsOf(levels.subarray(row * columns, (row + 1) * columns)),
      ).flat()
    : [0];
  return apdu(RADAR_PRODUCTS[product], [...header, ...body], [], observedAt);
}

function showerApdus(product: Product, at: number): number[][] {
  const [width, height] = [BLOCK.widthArcmin, BLOCK.heightArcmin].map(
    (arcmin) => (arcmin * SPANS[product]) / 60,
  );
  const sent = SENT[product];
  const apdus: number[][] = [];
  for (let north = sent.north; north > sent.south + height / 2; north -= height) {
    for (let west = sent.west; west < sent.east - width / 2; west += width) {
      const bounds = { west, south: north - height, east: west + width, north };
      const levels = showerLevels(bounds, BLOCK, at);
      const own = levels.map((level) => (product === 'national' ? Math.max(1, level) : level));
      apdus.push(radarApdu(product, bounds, levels.some((one) => one !== CLEAR) ? own : null, at));
    }
  }
  return apdus;
}

/** The sample showers as a ground station sends them, with as many blocks in each uplink as fit. */
export function showerUplinks(now: number): Uint8Array[] {
  const regionalAt = sampleRadarTimes(now).at(-1)!;
  const loads: number[][] = [[]];
  for (const frame of [
    ...showerApdus('regional', regionalAt),
    ...showerApdus('national', latest(regionalAt, 15 * MINUTE_MS)),
  ]) {
    if (loads[0].length + frame.length > UPLINK_ROOM_BYTES) loads.unshift([]);
    loads[0].push(...frame);
  }
  return loads.map((load) => uplinkOf(load));
}
