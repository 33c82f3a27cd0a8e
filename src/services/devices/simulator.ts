import { METRES_PER_FOOT, METRES_PER_NM } from '@/constants/units';
import type { LatLon, TrueDeg } from '@/models/geo';
import { trueDeg } from '@/utils/angles';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { isRealPlace } from '@/utils/isRealPlace';
import { numberIn, unlessNegative, type DecoderListener } from './decoding';

const KT_PER_MPS = 3600 / METRES_PER_NM;
const MAX_CALLSIGN_LENGTH = 10;

const DATA = {
  tag: [...'DATA'].map((letter) => letter.charCodeAt(0)),
  headerBytes: 5,
  rowBytes: 36,
};
const DATA_ROWS = { speeds: 3, position: 20 };
// X-Plane's 32-bit coordinates step by half a metre, so a shorter run gives a ragged track.
const TRACK_RUN_NM = 0.01;

/** Null unless there are that many, all of them numbers. */
function numbersAfterTag(fields: string[], count: number): number[] | null {
  const numbers = fields.slice(1, count + 1).flatMap((field) => numberIn(field) ?? []);
  return numbers.length === count ? numbers : null;
}

function readOwnship(fields: string[], listener: DecoderListener): boolean {
  const numbers = numbersAfterTag(fields, 5);
  if (!numbers) return false;
  const [lon, lat, metres, track, metresPerSecond] = numbers;
  // A simulator that is in its menus sits at 0, 0: alive, but nowhere.
  if (!isRealPlace(lat, lon)) return lat === 0 && lon === 0;
  listener.onSimulatedFix?.({
    lat,
    lon,
    altitudeFt: metres / METRES_PER_FOOT,
    altitudeDatum: 'msl',
    groundSpeedKt: unlessNegative(metresPerSecond * KT_PER_MPS),
    trackDeg: trueDeg(track),
    accuracyM: null,
    at: listener.now(),
  });
  return true;
}

function readTraffic(fields: string[], listener: DecoderListener): boolean {
  const numbers = numbersAfterTag(fields, 8);
  if (!numbers) return false;
  const [id, lat, lon, altitudeFt, climbFpm, airborne, track, speedKt] = numbers;
  if (!isRealPlace(lat, lon)) return false;
  listener.onTraffic?.({
    address: String(id),
    source: 'simulator',
    callsign: fields[9]?.trim().slice(0, MAX_CALLSIGN_LENGTH) || null,
    lat,
    lon,
    altitudeFt,
    trackDeg: trueDeg(track),
    speedKt: unlessNegative(speedKt),
    climbFpm,
    airborne: airborne !== 0,
    emitter: 0,
    receivedAt: listener.now(),
  });
  return true;
}

/** Answers whether the line was well formed. The simulator's name follows the tag unbroken. */
export function readSimulatorLine(line: string, listener: DecoderListener): boolean {
  const fields = line.split(',');
  if (line.startsWith('XGPS')) return readOwnship(fields, listener);
  if (line.startsWith('XTRA')) return readTraffic(fields, listener);
  return line.startsWith('XATT') && numbersAfterTag(fields, 3) !== null;
}

/** Reads X-Plane's binary "Data Output" packet, and answers whether the bytes were one. */
export function createXPlaneDataReader(listener: DecoderListener): (packet: Uint8Array) => boolean {
  let run: { from: LatLon; trackDeg: TrueDeg | null } | null = null;

  return (packet) => {
    const isTagged = DATA.tag.every((byte, at) => packet[at] === byte);
    if (!isTagged || packet.length % DATA.rowBytes !== DATA.headerBytes) return false;
    const view = new DataView(packet.buffer, packet.byteOffset, packet.length);
    const rowsAt = new Map<number, number>();
    for (let at = DATA.headerBytes; at < packet.length; at += DATA.rowBytes) {
      rowsAt.set(view.getInt32(at, true), at);
    }
    const cell = (row: number, column: number): number | null => {
      const value = rowsAt.has(row)
        ? view.getFloat32(rowsAt.get(row)! + 4 + 4 * column, true)
        : NaN;
      return Number.isFinite(value) ? value : null;
    };

    const place = {
      lat: cell(DATA_ROWS.position, 0) ?? NaN,
      lon: cell(DATA_ROWS.position, 1) ?? NaN,
    };
    if (!isRealPlace(place.lat, place.lon)) return true;
    // The packet has the heading, which in a crosswind is not the track.
    run ??= { from: place, trackDeg: null };
    if (distanceNm(run.from, place) > TRACK_RUN_NM) {
      run = { from: place, trackDeg: initialBearing(run.from, place) };
    }
    listener.onSimulatedFix?.({
      ...place,
      altitudeFt: cell(DATA_ROWS.position, 2),
      altitudeDatum: 'msl',
      groundSpeedKt: unlessNegative(cell(DATA_ROWS.speeds, 3)),
      trackDeg: run.trackDeg,
      accuracyM: null,
      at: listener.now(),
    });
    return true;
  };
}
