import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';

const BUCKET_PT = 40;
const BUCKETS_IN_A_ROW = 1024;

export const shiftBox = ({ x, y, width, height }: Box, by: Point): Box => ({
  x: x + by.x,
  y: y + by.y,
  width,
  height,
});

/** Larger by a margin on every side, or smaller if that is negative. */
export const growBox = ({ x, y, width, height }: Box, margin: number): Box => ({
  x: x - margin,
  y: y - margin,
  width: width + 2 * margin,
  height: height + 2 * margin,
});

export const boxesOverlap = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

export interface BoxIndex<Entry> {
  add(entry: Entry): void;
  /** The first that overlaps the box and passes the test, which may be put to one more than once. */
  find(box: Box, test: (entry: Entry) => boolean): Entry | undefined;
}

function bucketsUnder({ x, y, width, height }: Box): number[] {
  const keys: number[] = [];
  for (let row = Math.floor(y / BUCKET_PT); row * BUCKET_PT < y + height; row++) {
    for (let column = Math.floor(x / BUCKET_PT); column * BUCKET_PT < x + width; column++) {
      keys.push(row * BUCKETS_IN_A_ROW + column);
    }
  }
  return keys;
}

/** Finds boxes on a screen, at a cost that does not grow with how many there are. */
export function createBoxIndex<Entry extends { box: Box }>(): BoxIndex<Entry> {
  const buckets = new Map<number, Entry[]>();
  return {
    add(entry) {
      for (const key of bucketsUnder(entry.box)) {
        const bucket = buckets.get(key);
        if (bucket) bucket.push(entry);
        else buckets.set(key, [entry]);
      }
    },
    find(box, test) {
      for (const key of bucketsUnder(box)) {
        const found = buckets
          .get(key)
          ?.find((entry) => boxesOverlap(entry.box, box) && test(entry));
        if (found) return found;
      }
      return undefined;
    },
  };
}
