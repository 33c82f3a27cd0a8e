import type { DecoderListener, FormatDecoder, MessageCounts } from './decoding';
import { createGdl90Decoder } from './gdl90/gdl90Decoder';
import { createLineDecoder } from './lineDecoder';
import { createXPlaneDataReader } from './simulator';

export interface StreamDecoder {
  /** Bytes of a stream, which may start and end anywhere in a message. */
  push(bytes: Uint8Array): void;
  pushDatagram(bytes: Uint8Array): void;
  /** Ends a recording. */
  finish(): void;
  counts(): MessageCounts;
}

/** Reads GDL90, NMEA or a simulator's output. The bytes tell which, since ports do not. */
export function createStreamDecoder(listener: DecoderListener): StreamDecoder {
  const lines = createLineDecoder(listener);
  const readXPlaneData = createXPlaneDataReader(listener);
  /** The format that last decoded a message comes first. */
  const formats: FormatDecoder[] = [createGdl90Decoder(listener), lines];

  function makesSense(format: FormatDecoder, bytes: Uint8Array): boolean {
    const before = format.counts.good;
    format.push(bytes);
    return format.counts.good > before;
  }

  function push(bytes: Uint8Array): void {
    if (!makesSense(formats[0], bytes) && makesSense(formats[1], bytes)) formats.reverse();
  }

  return {
    push,
    pushDatagram(bytes) {
      if (readXPlaneData(bytes)) return void lines.counts.good++;
      push(bytes);
      lines.endDatagram();
    },
    finish: () => formats.forEach((format) => format.finish()),
    counts() {
      // To a format that the device does not speak, all of its bytes look like damage.
      const spoken = formats.map(({ counts }) => counts).filter(({ good }) => good > 0);
      return {
        good: spoken.reduce((sum, { good }) => sum + good, 0),
        damaged: spoken.reduce((sum, { damaged }) => sum + damaged, 0),
      };
    },
  };
}
