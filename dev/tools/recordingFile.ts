import { fromHex } from '@exodus/bytes/hex.js';
import { ungzip } from 'pako';
import { SECOND_MS } from '@/constants/units';
import { uplinkFrame } from '../fakes/links/gdl90Frames';

const UPLINK_LINE = /^\+([0-9a-f]{864});(?:.*\bt=([\d.]+))?/gim;
const SNIFF_BYTES = 65_536;

export interface RecordedPart {
  bytes: Uint8Array;
  /** When it was heard, where the file says. */
  at: number | null;
}

const asText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

/** A device's raw bytes or dump978's uplink lines, either of which may be gzipped. */
export function readRecording(file: Uint8Array): RecordedPart[] {
  const bytes = file[0] === 0x1f && file[1] === 0x8b ? ungzip(file) : file;
  if (asText(bytes.subarray(0, SNIFF_BYTES)).search(UPLINK_LINE) < 0) return [{ bytes, at: null }];
  return [...asText(bytes).matchAll(UPLINK_LINE)].map(([, hex, seconds]) => ({
    bytes: uplinkFrame([...fromHex(hex)]),
    at: seconds ? Math.round(Number(seconds) * SECOND_MS) : null,
  }));
}
