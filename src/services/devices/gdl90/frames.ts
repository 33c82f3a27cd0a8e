import type { MessageCounts } from '../decoding';

export const FLAG = 0x7e;
export const ESCAPE = 0x7d;
export const ESCAPE_MASK = 0x20;

const CRC_BYTES = 2;
// An uplink, the longest message, is 876 bytes with every byte escaped.
const MAX_FRAME_BYTES = 1024;

const CRC_TABLE = new Uint16Array(256).map((_, byte) => {
  let crc = byte << 8;
  for (let bit = 0; bit < 8; bit++) crc = (crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0);
  return crc;
});

/** Not XMODEM: the data byte joins after the table lookup (GDL 90 ICD, section 2.2.3). */
export function frameCrc(bytes: Uint8Array, length: number): number {
  const table = CRC_TABLE;
  let crc = 0;
  for (let at = 0; at < length; at++) crc = table[crc >> 8] ^ ((crc & 0xff) << 8) ^ bytes[at];
  return crc;
}

/** In place. Gives the new length. */
function unescape(frame: Uint8Array, length: number): number {
  // A sentinel, so that `indexOf` always finds a match. It is far quicker than a loop of ours.
  frame[length] = ESCAPE;
  let kept = frame.indexOf(ESCAPE);
  for (let at = kept; at < length; at++) {
    frame[kept++] = frame[at] === ESCAPE ? frame[++at] ^ ESCAPE_MASK : frame[at];
  }
  return kept;
}

/**
 * Cuts a stream into checked messages. `accept` is lent a buffer that the next message
 * overwrites, and answers whether the message was well formed.
 */
export function createFrameReader(
  counts: MessageCounts,
  accept: (message: Uint8Array, length: number) => boolean,
): (bytes: Uint8Array) => void {
  const frame = new Uint8Array(MAX_FRAME_BYTES + 1);
  let filled = 0;
  let hasSeenFlag = false;

  function closeFrame(): void {
    const length = filled > MAX_FRAME_BYTES ? 0 : unescape(frame, filled) - CRC_BYTES;
    const isIntact =
      length > 0 && frameCrc(frame, length) === (frame[length] | (frame[length + 1] << 8));
    filled = 0;
    if (isIntact && accept(frame, length)) counts.good++;
    // Joining a stream in the middle of a frame is no damage.
    else if (hasSeenFlag) counts.damaged++;
  }

  return (bytes) => {
    for (let start = 0; start < bytes.length;) {
      const flagAt = bytes[start] === FLAG ? start : bytes.indexOf(FLAG, start);
      const end = flagAt < 0 ? bytes.length : flagAt;
      if (end > start && filled + end - start <= MAX_FRAME_BYTES) {
        frame.set(bytes.subarray(start, end), filled);
      }
      filled += end - start;
      if (flagAt < 0) return;
      if (filled > 0) closeFrame();
      hasSeenFlag = true;
      start = end + 1;
    }
  };
}
