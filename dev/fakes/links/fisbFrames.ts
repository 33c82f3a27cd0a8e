import type { LatLon } from '@/models/geo';
import { DLAC_ALPHABET } from '@/services/devices/fisb/dlac';
import type { Cylinder, Overlay, Vertex } from '@/services/devices/fisb/overlays';
import { PRODUCTS } from '@/services/devices/fisb/products';
import {
  TEXT_HEADER_BYTES,
  TWGO_FORMATS,
  TWGO_HEADER_BYTES,
  type ReportRef,
} from '@/services/devices/fisb/twgo';
import { DATA_VALID, LIST_FRAME, UPLINK_HEADER_BYTES } from '@/services/devices/fisb/uplink';
import { packBits, padBytes, type BitField } from './bitFields';
import { uplinkFrame } from './gdl90Frames';

const SEGMENT_BYTES = 400;
const IN_FORCE = 15;
const CANCELLED = 13;

/** A NOTAM or a TFR, unless it names another product. */
type Report = ReportRef & { product?: number };

const STATION: LatLon = { lat: 47.5, lon: -122.2 };

const angles = (degrees: number[], width: number): BitField[] =>
  degrees.map((angle) => [(angle * 2 ** width) / 360, width]);

const dlac = (text: string): number[] =>
  packBits([...text].map((letter) => [DLAC_ALPHABET.indexOf(letter), 6]));

/** One product as a frame of an uplink. `segment` is its file id, total and index. */
export function apdu(
  product: number,
  payload: number[],
  segment: BitField[] = [],
  issuedAt = 0,
): number[] {
  const [, , hour, minute] = timeBytes(issuedAt);
  const header = packBits([
    [product, 14],
    [segment.length > 0 ? 1 : 0, 1],
    [hour, 7],
    [minute, 6],
    ...segment,
  ]);
  return [...packBits([[header.length + payload.length, 9]]), ...header, ...payload];
}

export function uplinkOf(...apdus: number[][]): Uint8Array {
  const [[lat], lon] = angles([STATION.lat, STATION.lon], 24);
  const header = padBytes(packBits([[lat, 23], lon]), UPLINK_HEADER_BYTES);
  header[DATA_VALID.byte] = DATA_VALID.mask;
  return uplinkFrame([...header, ...apdus.flat()]);
}

export const weatherApdu = (text: string): number[] => apdu(PRODUCTS.textWeather, dlac(text));

/** The station's list of one product's reports, each of which has an outline. */
export function listUplink(product: number, rangeNm: number, reports: ReportRef[]): Uint8Array {
  const items = reports.flatMap(({ year, number }): BitField[] => [
    [year, 8],
    [product === PRODUCTS.gairmet ? 1 : 3, 2],
    [number, 14],
  ]);
  const list = packBits([[product, 11], [0, 5], [rangeNm / 5, 8], [reports.length, 8], ...items]);
  return uplinkOf([
    ...packBits([
      [list.length, 9],
      [LIST_FRAME, 7],
    ]),
    ...list,
  ]);
}

function noticeUplinks(report: Report, format: number, records: number[][]): Uint8Array[] {
  const header = padBytes(
    [format << 4, records.length << 4, ...dlac(report.location)],
    TWGO_HEADER_BYTES,
  );
  const body = records.flat();
  const total = Math.ceil(body.length / SEGMENT_BYTES);
  return Array.from({ length: total }, (_, index) => {
    const part = body.slice(index * SEGMENT_BYTES, (index + 1) * SEGMENT_BYTES);
    const segment: BitField[] = [
      [report.number, 10],
      [total, 9],
      [index + 1, 9],
    ];
    return uplinkOf(
      apdu(report.product ?? PRODUCTS.notams, [...header, ...part], total > 1 ? segment : []),
    );
  });
}

/** An empty text renews the notice, and null cancels it. */
export function noticeTextUplinks(report: Report, text: string | null): Uint8Array[] {
  const words = dlac(text ?? '');
  const heading = packBits([
    [TEXT_HEADER_BYTES + words.length, 16],
    [report.number, 14],
    [report.year, 7],
    [text === null ? 0 : 1, 1],
  ]);
  return noticeUplinks(report, TWGO_FORMATS.text, [[...heading, ...words]]);
}

function timeBytes(at: number | null): number[] {
  const date = new Date(at ?? NaN);
  return at === null
    ? []
    : [date.getUTCMonth() + 1, date.getUTCDate(), date.getUTCHours(), date.getUTCMinutes()];
}

const vertexBytes = ({ lon, lat, feet }: Vertex): number[] =>
  packBits([...angles([lon, lat], 19), [feet / 100, 10]]);

const cylinderBytes = ({ lon, lat, floorFt, topFt, radiusNm }: Cylinder): number[] =>
  packBits([
    ...angles([lon, lat, lon, lat], 18),
    [floorFt / 500, 7],
    [topFt / 500, 7],
    [radiusNm * 5, 9],
    [radiusNm * 5, 9],
    [0, 8],
  ]);

export function noticeShapeUplinks(report: Report, overlays: Partial<Overlay>[]): Uint8Array[] {
  const records = overlays.map((overlay) => {
    const { startAt = null, endAt = null, vertices = [], cylinders = [] } = overlay;
    const rest = [
      ...timeBytes(startAt),
      ...timeBytes(endAt),
      ...vertices.flatMap(vertexBytes),
      ...cylinders.flatMap(cylinderBytes),
    ];
    const heading = packBits([
      [11 + rest.length, 10],
      [report.number, 14],
      [report.year, 7],
      [0, 28],
      [overlay.element ?? 0, 5],
      [0, 4],
      [overlay.cancelled ? CANCELLED : IN_FORCE, 4],
      [(endAt === null ? 0 : 2) | (startAt === null ? 0 : 1), 2],
      [1, 2],
      [(cylinders.length > 0 ? 7 : 3) + (overlay.reference === 'AGL' ? 1 : 0), 4],
      [vertices.length + cylinders.length - 1, 8],
    ]);
    return [...heading, ...rest];
  });
  return noticeUplinks(report, TWGO_FORMATS.graphics, records);
}
