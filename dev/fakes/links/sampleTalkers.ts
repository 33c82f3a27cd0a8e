import { HOUR_MS, METRES_PER_FOOT, METRES_PER_NM, SECOND_MS } from '@/constants/units';
import type { DeviceKind } from '@/models/devices';
import type { Fix } from '@/models/position';
import { positionFields } from '@/services/autopilot/sentences';
import { writeSentence } from '@/services/devices/nmea/sentence';
import { altitudeFtMsl } from '@/services/ownship/seaLevel';
import { trueDeg } from '@/utils/angles';
import { destination } from '@/utils/geodesy';
import { asciiBytes } from './bitFields';
import {
  altitudeFrame,
  heartbeatFrame,
  identityFrame,
  reportFrame,
  type Reported,
} from './gdl90Frames';
import { sampleBroadcast } from './sampleBroadcast';
import { createSampleTraffic } from './sampleTraffic';

/** Gives what a device sends in one second, a datagram or a burst at a time. */
export type Talker = (aircraft: Fix) => Uint8Array[];

// The sample day's altimeter setting is 30.22, which puts pressure altitude this far below true.
const PRESSURE_OFFSET_FT = -300;
const BROADCAST_EVERY_S = 30;
const ECHO_LAG_NM = 0.09;

/** By talker: number, elevation and azimuth. */
// prettier-ignore
const SKY = {
  GP: [[2, 64, 305], [5, 41, 62], [7, 9, 20], [12, 77, 160], [13, 28, 110], [18, 47, 228], [24, 17, 275], [29, 33, 350], [46, 35, 188]],
  GL: [[66, 55, 25], [67, 22, 145], [75, 13, 240], [82, 6, 82]],
};

const textBytes = (text: string): Uint8Array => new Uint8Array(asciiBytes(text));

function createReceiver(): Talker {
  const others = createSampleTraffic();
  let second = 0;
  const report = (kind: 'ownship' | 'traffic', { altitudeFt, ...rest }: Reported): Uint8Array =>
    reportFrame(kind, {
      ...rest,
      altitudeFt: altitudeFt === null ? null : altitudeFt + PRESSURE_OFFSET_FT,
    });

  return (aircraft) => {
    const { lat, lon, trackDeg, groundSpeedKt: speedKt } = aircraft;
    const motion = {
      lat,
      lon,
      trackDeg,
      speedKt,
      altitudeFt: altitudeFtMsl(aircraft),
      climbFpm: null,
    };
    const own: Reported = {
      ...motion,
      address: 'F00000',
      source: 'anonymous',
      callsign: null,
      airborne: true,
      emitter: 1,
    };
    const behind = destination(aircraft, trackDeg ?? trueDeg(0), -ECHO_LAG_NM);
    const echo: Reported = { ...own, ...behind, address: '2700AA', source: 'radarTrack' };
    const isOnRadar = trackDeg !== null && Boolean(speedKt) && aircraft.altitudeFt !== null;
    return [
      heartbeatFrame(aircraft.at),
      identityFrame(aircraft.altitudeDatum),
      report('ownship', own),
      ...(aircraft.altitudeFt === null ? [] : [altitudeFrame(aircraft.altitudeFt)]),
      ...[...others(aircraft), ...(isOnRadar ? [echo] : [])].map((other) =>
        report('traffic', other),
      ),
      ...(second++ % BROADCAST_EVERY_S === 0 ? sampleBroadcast(aircraft.at) : []),
    ];
  };
}

function skyFields(now: number): string[][] {
  return Object.entries(SKY).flatMap(([talker, satellites]) => {
    const inView = satellites.map(([number, elevation, azimuth]) => {
      const signal = Math.round(22 + elevation / 3 + 2 * Math.sin(now / (3 * SECOND_MS) + number));
      const drifted = Math.round(azimuth + (30 * now) / HOUR_MS) % 360;
      return [number, elevation, drifted, elevation < 8 ? '' : signal].map(String);
    });
    const used = inView.filter(([, elevation]) => Number(elevation) > 15).map(([number]) => number);
    const parts = Math.ceil(inView.length / 4);
    return [
      [
        'GNGSA',
        'A',
        '3',
        ...Array.from({ length: 12 }, (_, slot) => used[slot] ?? ''),
        '1.4',
        '0.8',
        '1.1',
      ],
      ...Array.from({ length: parts }, (_, part) => [
        `${talker}GSV`,
        ...[parts, part + 1, inView.length].map(String),
        ...inView.slice(4 * part, 4 * part + 4).flat(),
      ]),
    ];
  });
}

const gps: Talker = (aircraft) => {
  const [rmc, gga] = positionFields(
    { ...aircraft, altitudeFtMsl: altitudeFtMsl(aircraft), source: 'external' },
    0,
  );
  const satellitesAndHdop = ['10', '0.8'];
  gga.splice(7, 2, ...satellitesAndHdop);
  return [textBytes([rmc, gga, ...skyFields(aircraft.at)].map(writeSentence).join(''))];
};

function createSimulator(): Talker {
  const others = createSampleTraffic();
  return (aircraft) => {
    const metres = (altitudeFtMsl(aircraft) ?? 0) * METRES_PER_FOOT;
    const metresPerSecond = ((aircraft.groundSpeedKt ?? 0) * METRES_PER_NM) / 3600;
    return [
      ['XGPSSample', aircraft.lon, aircraft.lat, metres, aircraft.trackDeg ?? 0, metresPerSecond],
      ...others(aircraft).map(
        ({ address, lat, lon, altitudeFt, climbFpm, trackDeg, speedKt, callsign }) => [
          'XTRAFFICSample',
          parseInt(address, 16),
          lat,
          lon,
          altitudeFt,
          climbFpm,
          1,
          trackDeg,
          speedKt,
          callsign,
        ],
      ),
    ].map((fields) => textBytes(fields.join(',')));
  };
}

export const SAMPLE_TALKERS: Record<DeviceKind, () => Talker> = {
  adsb: createReceiver,
  gps: () => gps,
  sim: createSimulator,
  autopilot: () => () => [],
};
