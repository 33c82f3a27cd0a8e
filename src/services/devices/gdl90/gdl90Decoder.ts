import { isRealPlace } from '@/utils/isRealPlace';
import { type DecoderListener, type FormatDecoder } from '../decoding';
import { createUplinkReader } from '../fisb/uplink';
import { createFrameReader } from './frames';
import { createOwnPosition } from './ownPosition';
import { readPositionReport } from './positionReport';

export const MESSAGES = {
  heartbeat: { id: 0, length: 7 },
  uplink: { id: 7, length: 436 },
  ownship: { id: 10, length: 28 },
  geometricAltitude: { id: 11, length: 5 },
  traffic: { id: 20, length: 28 },
} as const;

/** Makers add these, and reuse each id for messages of several lengths. */
export const EXTENSIONS = { attitude: 0x4c, identity: 0x65, stratuxStatus: 0xcc } as const;

/** The id and the time of reception come before an uplink's payload. */
const UPLINK_PAYLOAD_AT = 4;

export function createGdl90Decoder(listener: DecoderListener): FormatDecoder {
  const counts = { good: 0, damaged: 0 };
  const own = createOwnPosition(listener);
  const readUplink = createUplinkReader(listener);
  const { heartbeat, uplink, ownship, geometricAltitude, traffic } = MESSAGES;
  const lengths = new Map<number, number>(
    Object.values(MESSAGES).map(({ id, length }) => [id, length]),
  );

  function accept(message: Uint8Array, length: number): boolean {
    // Zero bytes in front leave the CRC unchanged, so only the length shows up a false heartbeat.
    if (length !== (lengths.get(message[0]) ?? length)) return false;
    switch (message[0]) {
      case traffic.id: {
        const report = readPositionReport(message, listener.now());
        if (isRealPlace(report.lat, report.lon)) listener.onTraffic?.(report);
        break;
      }
      case uplink.id:
        readUplink(message.subarray(UPLINK_PAYLOAD_AT, length));
        break;
      case heartbeat.id:
        own.heartbeat(message);
        break;
      case ownship.id:
        own.ownship(message);
        break;
      case geometricAltitude.id:
        own.geometricAltitude(message);
        break;
      case EXTENSIONS.attitude:
        if (length === 24 && message[1] === 0x45 && message[2] === 1) own.attitude(message);
        break;
      case EXTENSIONS.identity:
        if (length === 39 && message[1] === 0) own.identity(message);
        break;
      case EXTENSIONS.stratuxStatus:
        own.stratuxStatus();
    }
    return true;
  }

  return { counts, push: createFrameReader(counts, accept), finish: own.release };
}
