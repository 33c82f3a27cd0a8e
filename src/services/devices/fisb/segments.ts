import { keepRecent } from '@/utils/keepRecent';
import { TWGO_HEADER_BYTES } from './twgo';

// Many sets never complete. The longest one seen had 23 segments.
const MAX_OPEN_SETS = 128;
const MAX_SEGMENTS = 64;

export interface Segment {
  /** The same for every segment of one product file. */
  file: string;
  total: number;
  /** From 1. */
  index: number;
}

/** Gives a file's whole payload once its last missing segment is in, else null. */
export function createSegmentJoiner(): (segment: Segment, bytes: Uint8Array) => Uint8Array | null {
  const open = new Map<string, (Uint8Array | null)[]>();

  return ({ file, total, index }, bytes) => {
    if (index < 1 || index > total || total > MAX_SEGMENTS) return null;
    const key = `${file}/${total}`;
    const parts = open.get(key) ?? new Array<Uint8Array | null>(total).fill(null);
    // Every segment repeats the header.
    parts[index - 1] = bytes.slice(index === 1 ? 0 : TWGO_HEADER_BYTES);
    keepRecent(open, key, parts, MAX_OPEN_SETS);
    if (parts.includes(null)) return null;
    open.delete(key);
    return new Uint8Array(parts.flatMap((part) => Array.from(part!)));
  };
}
