import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { DeviceKind } from '@/models/devices';
import type { DecoderListener } from '@/services/devices/decoding';
import type { DeviceService } from '@/services/devices/deviceService';
import { createStreamDecoder } from '@/services/devices/streamDecoder';
import { readRecording } from '../../tools/recordingFile';
import type { Talker } from './sampleTalkers';
import { SAMPLE_UNITS } from './sampleUnits';

const SNIFF_BYTES = 200_000;
// The pace of a recording that has no clock of its own.
const MOST_BYTES_A_SECOND = 24_000;
const MESSAGE_ENDS = [0x7e, 0x0a];

interface Playing {
  name: string;
  kind: DeviceKind;
  talker: Talker;
}

/** The recording that has taken a sample device's place. It lasts until the page is reloaded. */
export const recordings = createStore<{ playing: Playing | null }>(() => ({ playing: null }));

const decoderFor = (listener: Omit<DecoderListener, 'now'>) =>
  createStreamDecoder({ now: Date.now, ...listener });

function kindOf(bytes: Uint8Array): DeviceKind | null {
  let kind: DeviceKind = 'gps';
  const decoder = decoderFor({
    onSimulatedFix: () => (kind = 'sim'),
    onOwnReport: () => (kind = 'adsb'),
    onUplink: () => (kind = 'adsb'),
    onTraffic: ({ source }) => (kind = source === 'simulator' ? 'sim' : 'adsb'),
  });
  decoder.pushDatagram(bytes.subarray(0, SNIFF_BYTES));
  return decoder.counts().good > 0 ? kind : null;
}

/** Plays whole messages until the recording's own clock shows a new second. At the end it is silent. */
function createPlayer(bytes: Uint8Array): Talker {
  let at = 0;
  let second = 0;
  const pacer = decoderFor({
    onTime: (time) => (second = Math.floor(time / SECOND_MS)),
    onSimulatedFix: () => second++,
  });
  return () => {
    const [start, startSecond] = [at, second];
    while (at < bytes.length && second === startSecond && at - start < MOST_BYTES_A_SECOND) {
      const from = at;
      while (at < bytes.length && !MESSAGE_ENDS.includes(bytes[at++]));
      pacer.push(bytes.subarray(from, at));
    }
    return at > start ? [bytes.subarray(start, at)] : [];
  };
}

/** Plays a file through the kind of device that could have made it, and switches that device on. */
export async function playRecording(
  file: File,
  devices: Pick<DeviceService, 'connectTo'>,
): Promise<DeviceKind> {
  const parts = readRecording(new Uint8Array(await file.arrayBuffer()));
  const bytes =
    parts.length === 1 ? parts[0].bytes : new Uint8Array(parts.flatMap((part) => [...part.bytes]));
  const kind = kindOf(bytes);
  if (!kind) throw new Error(`${file.name} holds no GDL90, NMEA or simulator message`);
  recordings.setState({ playing: { name: file.name, kind, talker: createPlayer(bytes) } });
  devices.connectTo(kind, SAMPLE_UNITS.find((unit) => unit.kind === kind)!.endpoint);
  return kind;
}

export const stopRecording = (): void => recordings.setState({ playing: null });
