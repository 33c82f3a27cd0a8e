import { readReport } from '@/utils/weather/readReport';
import type { DecoderListener } from '../decoding';
import { BitReader } from './bits';
import { END_OF_RECORD, readDlac } from './dlac';
import { createNoticeBook } from './noticeBook';
import { createSegmentJoiner } from './segments';
import { readTwgo } from './twgo';

export const PRODUCTS = { notams: 8, textWeather: 413 } as const;
export const UPLINK_HEADER_BYTES = 8;
export const DATA_VALID = { byte: 6, mask: 0x20 } as const;

const FRAME_HEADER_BYTES = 2;
const APDU_FRAME = 0;

/** Reads the 432-byte messages of FIS-B ground stations. */
export function createUplinkReader(listener: DecoderListener): (uplink: Uint8Array) => void {
  const joinSegment = createSegmentJoiner();
  const fileNotices = createNoticeBook(listener);

  function readWeather(payload: Uint8Array): void {
    for (const text of readDlac(payload).split(END_OF_RECORD)) {
      const report = readReport(text, { source: 'adsb', receivedAt: listener.now() });
      if (report) listener.onWeather?.(report);
    }
  }

  function readApdu(apdu: Uint8Array): void {
    const bits = new BitReader(apdu);
    bits.skip(3);
    const product = bits.unsigned(11);
    if (product !== PRODUCTS.notams && product !== PRODUCTS.textWeather) return;
    const isSegmented = bits.unsigned(1) === 1;
    const timeOption = bits.unsigned(2);
    const time = bits.unsigned(timeOption & 2 ? 20 : 11);
    if (timeOption & 1) bits.skip(6);
    // File ids come round again, so the file's time is part of its name.
    const segment = isSegmented
      ? { file: `${bits.unsigned(10)}/${time}`, total: bits.unsigned(9), index: bits.unsigned(9) }
      : null;
    const payload = apdu.subarray(bits.bytesRead);

    if (product === PRODUCTS.notams) {
      const whole = segment ? joinSegment(segment, payload) : payload;
      if (whole) fileNotices(readTwgo(whole, listener.now()));
    } else if (!segment) readWeather(payload);
  }

  return (uplink) => {
    listener.onUplink?.();
    if (!(uplink[DATA_VALID.byte] & DATA_VALID.mask)) return;
    for (let at = UPLINK_HEADER_BYTES; ;) {
      const start = at + FRAME_HEADER_BYTES;
      const end = start + ((uplink[at] << 1) | (uplink[at + 1] >> 7));
      if (end === start || end > uplink.length) return;
      if ((uplink[at + 1] & 0x0f) === APDU_FRAME) readApdu(uplink.subarray(start, end));
      at = end;
    }
  };
}
