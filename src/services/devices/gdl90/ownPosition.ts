import { DEVICE_FIX_PRIORITY_MS } from '@/constants/thresholds';
import { DAY_MS, SECOND_MS } from '@/constants/units';
import type { Fix } from '@/models/position';
import { isRealPlace } from '@/utils/isRealPlace';
import { nearestTimeOfDay, type DecoderListener } from '../decoding';
import { accuracyOf, readPositionReport } from './positionReport';

// The ends of the field's range are over 160,000 ft from the ground, so can only mean "unknown".
const NO_ALTITUDE_STEPS = [0x7fff, -0x8000];

// A fix waits for the altitude message after it, until that has been missing this many times in a row.
const PATIENCE = 3;

interface Heard<Value> {
  value: Value;
  at: number;
}

export interface OwnPosition {
  heartbeat(message: Uint8Array): void;
  ownship(message: Uint8Array): void;
  geometricAltitude(message: Uint8Array): void;
  /** ForeFlight's ID extension, which states the altitude's datum. */
  identity(message: Uint8Array): void;
  stratuxStatus(): void;
  attitude(message: Uint8Array): void;
  release(): void;
}

/** Puts a fix together from the several messages in which a receiver describes itself. */
export function createOwnPosition(listener: DecoderListener): OwnPosition {
  let heartbeat: Heard<{ hasFix: boolean; time: number | null }> | null = null;
  let altitudeFt: Heard<number | null> | null = null;
  let held: Heard<Omit<Fix, 'altitudeFt' | 'altitudeDatum'>> | null = null;
  let ownshipsWithNoAltitudeAfter = 0;
  let lastWasOwnship = false;
  let statedDatum: Fix['altitudeDatum'] | null = null;
  let isStratux = false;
  let hasBarometer = false;

  const fresh = <Value>(heard: Heard<Value> | null): Value | null =>
    heard && Math.abs(listener.now() - heard.at) < DEVICE_FIX_PRIORITY_MS ? heard.value : null;

  function release(): void {
    const place = fresh(held);
    held = null;
    // The ICD says ellipsoid, but a Stratux too old to state its datum sends sea level.
    const altitudeDatum = statedDatum ?? (isStratux ? 'msl' : 'ellipsoid');
    if (place) listener.onFix?.({ ...place, altitudeFt: fresh(altitudeFt), altitudeDatum });
  }

  return {
    release,
    heartbeat(message) {
      release();
      lastWasOwnship = false;
      const ms = (((message[2] & 0x80) << 9) | (message[4] << 8) | message[3]) * SECOND_MS;
      const hasFix = (message[1] & 0x80) !== 0;
      // Until a fix has set a receiver's clock, its time is not to be trusted.
      const knowsTime = hasFix && (message[2] & 0x01) !== 0 && ms < DAY_MS;
      const time = knowsTime ? nearestTimeOfDay(ms, listener.now()) : null;
      if (time !== null) listener.onTime?.(time);
      heartbeat = { value: { hasFix, time }, at: listener.now() };
    },
    ownship(message) {
      release();
      const now = listener.now();
      const { lat, lon, trackDeg, ...report } = readPositionReport(message, now);
      listener.onOwnReport?.({
        icaoAddress: report.source === 'adsb' ? report.address : null,
        // A Stratux without a barometer passes GPS altitude off as pressure altitude.
        pressureAltitudeFt: isStratux && !hasBarometer ? null : report.altitudeFt,
      });
      const beat = fresh(heartbeat);
      const hasIntegrity = message[13] >> 4 > 0;
      if (isRealPlace(lat, lon) && (beat?.hasFix ?? hasIntegrity)) {
        const motion = { trackDeg, groundSpeedKt: report.speedKt, accuracyM: accuracyOf(message) };
        held = { value: { lat, lon, ...motion, at: beat?.time ?? now }, at: now };
      }
      if (ownshipsWithNoAltitudeAfter++ >= PATIENCE) release();
      lastWasOwnship = true;
    },
    geometricAltitude(message) {
      const steps = ((message[1] << 24) | (message[2] << 16)) >> 16;
      altitudeFt = {
        value: NO_ALTITUDE_STEPS.includes(steps) ? null : steps * 5,
        at: listener.now(),
      };
      if (lastWasOwnship) ownshipsWithNoAltitudeAfter = 0;
      lastWasOwnship = false;
      release();
    },
    identity: (message) => void (statedDatum = message[38] & 0x01 ? 'msl' : 'ellipsoid'),
    stratuxStatus: () => void (isStratux = true),
    attitude: (message) => void (hasBarometer = (message[18] & message[19]) !== 0xff),
  };
}
