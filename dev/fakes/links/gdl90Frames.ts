import { DAY_MS, SECOND_MS } from '@/constants/units';
import type { Traffic } from '@/models/traffic';
import { ESCAPE, ESCAPE_MASK, FLAG, frameCrc } from '@/services/devices/gdl90/frames';
import { EXTENSIONS, MESSAGES } from '@/services/devices/gdl90/gdl90Decoder';
import { ADDRESS_TYPES } from '@/services/devices/gdl90/positionReport';
import { asciiBytes, packBits, padBytes } from './bitFields';

export type Reported = Omit<Traffic, 'receivedAt'>;

const STEPS_PER_DEGREE = 2 ** 23 / 180;
const NO_RECEPTION_TIME = [0xff, 0xff, 0xff];

export function frame(message: number[]): Uint8Array {
  const crc = frameCrc(new Uint8Array(message), message.length);
  const escaped: number[] = [];
  for (const byte of [...message, crc & 0xff, crc >> 8]) {
    if (byte === FLAG || byte === ESCAPE) escaped.push(ESCAPE, byte ^ ESCAPE_MASK);
    else escaped.push(byte);
  }
  return new Uint8Array([FLAG, ...escaped, FLAG]);
}

export function heartbeatFrame(at: number, hasFix = true): Uint8Array {
  const seconds = Math.floor((at % DAY_MS) / SECOND_MS);
  const time = [((seconds >> 16) << 7) | 1, seconds & 0xff, (seconds >> 8) & 0xff];
  return frame([MESSAGES.heartbeat.id, hasFix ? 0x81 : 0x01, ...time, 0, 0]);
}

export function reportFrame(
  kind: 'ownship' | 'traffic',
  report: Reported,
  integrity = 8,
): Uint8Array {
  const { altitudeFt, trackDeg, climbFpm } = report;
  const fields = packBits([
    [MESSAGES[kind].id, 8],
    [ADDRESS_TYPES.indexOf(report.source), 8],
    [parseInt(report.address, 16), 24],
    [report.lat * STEPS_PER_DEGREE, 24],
    [report.lon * STEPS_PER_DEGREE, 24],
    [altitudeFt === null ? 0xfff : (altitudeFt + 1000) / 25, 12],
    [(report.airborne ? 8 : 0) | (trackDeg === null ? 0 : 1), 4],
    [integrity, 4],
    [10, 4],
    [report.speedKt ?? 0xfff, 12],
    [climbFpm === null ? 0x800 : climbFpm / 64, 12],
    [((trackDeg ?? 0) * 256) / 360, 8],
    [report.emitter, 8],
  ]);
  return frame([...fields, ...asciiBytes((report.callsign ?? '').padEnd(8)), 0]);
}

export function altitudeFrame(feet: number): Uint8Array {
  return frame([MESSAGES.geometricAltitude.id, ...packBits([[feet / 5, 16]]), 0, 10]);
}

export function identityFrame(datum: 'msl' | 'ellipsoid'): Uint8Array {
  return frame([...padBytes([EXTENSIONS.identity, 0, 1], 38), datum === 'msl' ? 1 : 0]);
}

export function uplinkFrame(payload: number[]): Uint8Array {
  const { id, length } = MESSAGES.uplink;
  return frame(padBytes([id, ...NO_RECEPTION_TIME, ...payload], length));
}
