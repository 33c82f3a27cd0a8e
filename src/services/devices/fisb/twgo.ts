import { BitReader } from './bits';
import { END_OF_RECORD, readDlac } from './dlac';
import { readOverlay, type Overlay } from './overlays';

export const TWGO_HEADER_BYTES = 6;
export const TWGO_FORMATS = { text: 2, graphics: 8 } as const;
export const TEXT_HEADER_BYTES = 5;

/** What ties a notice's text to its shapes, which travel apart. */
export interface ReportRef {
  location: string;
  year: number;
  number: number;
}

export type TwgoRecord = ReportRef & ({ active: boolean; text: string } | { overlay: Overlay });

export const reportKey = ({ year, number, location }: ReportRef): string =>
  `${year}/${number}/${location}`;

export function overlaysByReport(records: TwgoRecord[]): Map<string, Overlay[]> {
  const overlays = new Map<string, Overlay[]>();
  for (const record of records) {
    if (!('overlay' in record)) continue;
    const key = reportKey(record);
    overlays.set(key, [...(overlays.get(key) ?? []), record.overlay]);
  }
  return overlays;
}

/** Reads "text with graphical overlay", the wrapping of NOTAMs, TFRs and advisories. */
export function readTwgo(payload: Uint8Array, now: number): TwgoRecord[] {
  const format = payload[0] >> 4;
  const isText = format === TWGO_FORMATS.text;
  if (!isText && format !== TWGO_FORMATS.graphics) return [];
  const location = readDlac(payload.subarray(2, 5)).replace(/\W/g, '');
  const records: TwgoRecord[] = [];

  let rest = payload.subarray(TWGO_HEADER_BYTES);
  for (let left = payload[1] >> 4; left > 0; left--) {
    const bits = new BitReader(rest);
    // A renewal may claim far more bytes than it has.
    const length = Math.min(bits.unsigned(isText ? 16 : 10), rest.length);
    if (length < TEXT_HEADER_BYTES) break;
    const report = { location, number: bits.unsigned(14), year: bits.unsigned(7) };
    if (isText) {
      const [text] = readDlac(rest.subarray(TEXT_HEADER_BYTES, length)).split(END_OF_RECORD);
      records.push({ ...report, active: bits.unsigned(1) === 1, text: text.trim() });
    } else {
      records.push({ ...report, overlay: readOverlay(bits, now) });
      // Some of a TFR's areas would pass for all of them.
      if (bits.bytesRead > length) return [];
    }
    rest = rest.subarray(length);
  }
  return records;
}
