import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import { readReport } from '@/utils/weather/readReport';
import { type DecoderListener, nearestTimeOfDay } from '../decoding';
import { createAdvisoryBook } from './advisoryBook';
import { BitReader } from './bits';
import { END_OF_RECORD, readDlac } from './dlac';
import { createNoticeBook } from './noticeBook';
import { ADVISORY_PRODUCTS, NOTICE_PRODUCTS, PRODUCTS, RADAR_PRODUCTS } from './products';
import { readRadarBlocks } from './radarBlocks';
import { createListChecker } from './reportLists';
import { createSegmentJoiner } from './segments';
import { readTwgo } from './twgo';

export const UPLINK_HEADER_BYTES = 8;
export const DATA_VALID = { byte: 6, mask: 0x20 } as const;

const FRAME_HEADER_BYTES = 2;
const APDU_FRAME = 0;
export const LIST_FRAME = 14;

/** A product's time ends in the hour and minute of its issue, which is seldom over 10 hours back. */
function issueTime(time: number, now: number): number {
  const msAfterMidnight = ((time >> 6) & 0x1f) * HOUR_MS + (time & 0x3f) * MINUTE_MS;
  return nearestTimeOfDay(msAfterMidnight, now - 6 * HOUR_MS);
}

/** Reads the 432-byte messages of FIS-B ground stations. */
export function createUplinkReader(listener: DecoderListener): (uplink: Uint8Array) => void {
  const joinSegment = createSegmentJoiner();
  const fileNotices = createNoticeBook(listener);
  const fileAdvisories = createAdvisoryBook(listener);
  const lists = createListChecker(listener);

  function readWeather(payload: Uint8Array): void {
    for (const text of readDlac(payload).split(END_OF_RECORD)) {
      const report = readReport(text, { source: 'adsb', receivedAt: listener.now() });
      if (report) listener.onWeather?.(report);
    }
  }

  function readRadar(product: number, time: number, payload: Uint8Array): void {
    if (!listener.onRadar) return;
    const kind = product === RADAR_PRODUCTS.regional ? 'regional' : 'national';
    readRadarBlocks(payload, kind, issueTime(time, listener.now()), listener.onRadar);
  }

  function readApdu(apdu: Uint8Array): void {
    const bits = new BitReader(apdu);
    bits.skip(3);
    const product = bits.unsigned(11);
    const advisories = ADVISORY_PRODUCTS[product];
    const isTwgo = advisories || NOTICE_PRODUCTS.includes(product);
    const isRadar = product === RADAR_PRODUCTS.regional || product === RADAR_PRODUCTS.national;
    if (!isTwgo && !isRadar && product !== PRODUCTS.textWeather) return;
    const isSegmented = bits.unsigned(1) === 1;
    const timeOption = bits.unsigned(2);
    const time = bits.unsigned(timeOption & 2 ? 20 : 11);
    if (timeOption & 1) bits.skip(6);
    // File ids come round again, so the file's time is part of its name.
    const segment = isSegmented
      ? {
          file: `${product}/${bits.unsigned(10)}/${time}`,
          total: bits.unsigned(9),
          index: bits.unsigned(9),
        }
      : null;
    const payload = apdu.subarray(bits.bytesRead);

    if (isRadar) return segment ? undefined : readRadar(product, time, payload);
    if (!isTwgo) return segment ? undefined : readWeather(payload);
    const whole = segment ? joinSegment(segment, payload) : payload;
    if (!whole) return;
    const records = readTwgo(whole, listener.now());
    if (advisories) fileAdvisories(advisories, records, issueTime(time, listener.now()));
    else fileNotices(records);
    lists.noteArrival(product, records);
  }

  return (uplink) => {
    listener.onUplink?.();
    if (!(uplink[DATA_VALID.byte] & DATA_VALID.mask)) return;
    for (let at = UPLINK_HEADER_BYTES; ;) {
      const start = at + FRAME_HEADER_BYTES;
      const end = start + ((uplink[at] << 1) | (uplink[at + 1] >> 7));
      if (end === start || end > uplink.length) return;
      const type = uplink[at + 1] & 0x0f;
      if (type === APDU_FRAME) readApdu(uplink.subarray(start, end));
      else if (type === LIST_FRAME) lists.readList(uplink.subarray(start, end), uplink);
      at = end;
    }
  };
}
