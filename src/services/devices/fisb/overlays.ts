import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import { resolveDayTime } from '@/utils/weather/reportTime';
import { nearestTimeOfDay } from '../decoding';
import type { BitReader } from './bits';

const CANCELLED = 13;
const POLYGONS = [3, 4];
const CYLINDERS = [7, 8];
const LINES = [11, 12];

export interface Vertex extends LatLon {
  feet: number;
}

export interface Cylinder extends LatLon {
  radiusNm: number;
  floorFt: number;
  topFt: number;
}

/** One graphic record: a polygon's `vertices`, some `cylinders` or a `line`. Points are not read. */
export interface Overlay {
  cancelled: boolean;
  /** A G-AIRMET's hazard, and the bits of its causes. */
  element: number;
  qualifier: number;
  startAt: number | null;
  endAt: number | null;
  reference: 'MSL' | 'AGL';
  vertices: Vertex[];
  cylinders: Cylinder[];
  line: Vertex[];
}

/** Format 1 starts at the month, 2 at the day and 3 at the hour. The clock supplies the rest. */
function readTime(bits: BitReader, format: number, now: number): number | null {
  if (format === 0) return null;
  const parts = Array.from({ length: 5 - format }, () => bits.unsigned(8));
  if (format === 3) return nearestTimeOfDay(parts[0] * HOUR_MS + parts[1] * MINUTE_MS, now);
  if (format === 2) {
    return resolveDayTime(parts.map((part) => String(part).padStart(2, '0')).join(''), now);
  }
  const [month, day, hour, minute] = parts;
  const year = new Date(now).getUTCFullYear();
  return [year - 1, year, year + 1]
    .map((candidate) => Date.UTC(candidate, month - 1, day, hour, minute))
    .sort((a, b) => Math.abs(a - now) - Math.abs(b - now))[0];
}

function readPlace(bits: BitReader, width: number): LatLon {
  const step = 360 / 2 ** width;
  return { lon: bits.signed(width) * step, lat: bits.signed(width) * step };
}

function readVertex(bits: BitReader): Vertex {
  const { lon, lat } = readPlace(bits, 19);
  return { lon, lat, feet: bits.unsigned(10) * 100 };
}

function readCylinder(bits: BitReader): Cylinder {
  const base = readPlace(bits, 18);
  bits.skip(36); // The centre of the top, which is over that of the base.
  const floorFt = bits.unsigned(7) * 500;
  const topFt = bits.unsigned(7) * 500;
  // An ellipse is drawn as the circle round it.
  const radiusNm = Math.max(bits.unsigned(9), bits.unsigned(9)) / 5;
  bits.skip(8);
  return { ...base, radiusNm, floorFt, topFt };
}

/** Reads on from the record's length, number and year. */
export function readOverlay(bits: BitReader, now: number): Overlay {
  bits.skip(8); // Start year, end year and record id.
  bits.skip(bits.unsigned(1) ? 72 : 16); // The label.
  const flags = bits.unsigned(3);
  const element = bits.unsigned(5);
  bits.skip(4); // The object type.
  const status = bits.unsigned(4);
  const qualifier = flags & 2 ? bits.unsigned(24) : 0;
  bits.skip(flags & 1 ? 16 : 0); // The parameter.
  const times = bits.unsigned(2);
  const timeFormat = bits.unsigned(2);
  const geometry = bits.unsigned(4);
  bits.skip(2); // The operator.
  const length = bits.unsigned(6) + 1;
  const readAll = <Item>(kinds: number[], read: () => Item): Item[] =>
    kinds.includes(geometry) ? Array.from({ length }, read) : [];

  return {
    cancelled: status === CANCELLED,
    element,
    qualifier,
    startAt: times & 1 ? readTime(bits, timeFormat, now) : null,
    endAt: times & 2 ? readTime(bits, timeFormat, now) : null,
    reference: geometry % 2 ? 'MSL' : 'AGL',
    vertices: readAll(POLYGONS, () => readVertex(bits)),
    cylinders: readAll(CYLINDERS, () => readCylinder(bits)),
    line: readAll(LINES, () => readVertex(bits)),
  };
}
