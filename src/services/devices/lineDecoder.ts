import type { DecoderListener, FormatDecoder } from './decoding';
import { createNmeaFixes } from './nmea/nmeaFixes';
import { createNmeaSky } from './nmea/nmeaSky';
import { isIntact } from './nmea/sentence';
import { readSimulatorLine } from './simulator';

// The standard allows a sentence 82 characters, and real receivers exceed that.
const SENTENCE = /\$[^$*\0-\x1f]{0,1000}(?:\*[^$\0-\x1f]{0,2})?/.source;
const TAG = /X(?:GPS|ATT|TRA)[^,$\0-\x1f]{0,60}/.source;
// Datagrams that were saved or streamed end to end show their joins only by the next tag.
const MESSAGE = `${SENTENCE}|${TAG}(?:(?!${TAG},)[^$\\0-\\x1f]){0,1000}`;

const PARTIAL_TAG_LENGTH = 3;
// Each byte becomes an argument, and those are limited.
const SLICE_BYTES = 4096;

interface LineDecoder extends FormatDecoder {
  /** A simulator's datagram has no line ending, so its end is the end of the line. */
  endDatagram(): void;
}

/** NMEA sentences and simulator lines, which may share a stream. */
export function createLineDecoder(listener: DecoderListener): LineDecoder {
  const counts = { good: 0, damaged: 0 };
  const readers = new Map(
    Object.entries({ ...createNmeaFixes(listener), ...createNmeaSky(listener) }),
  );
  const messages = new RegExp(MESSAGE, 'g');
  let unread = '';

  function read(message: string): boolean {
    if (message[0] !== '$') return readSimulatorLine(message, listener);
    if (!isIntact(message)) return false;
    // P marks a maker's own sentence, such as Garmin's PGRMC.
    if (message[1] !== 'P') readers.get(message.slice(3, 6))?.(message.slice(1, -3).split(','));
    return true;
  }

  function scan(text: string): void {
    let readTo = (messages.lastIndex = 0);
    for (let match = messages.exec(text); match; match = messages.exec(text)) {
      const message = match[0];
      readTo = messages.lastIndex;
      const mayGoOn = readTo === text.length && message[message.length - 3] !== '*';
      if (mayGoOn) return void (unread = message);
      if (read(message)) counts.good++;
      else counts.damaged++;
    }
    unread = text.slice(Math.max(readTo, text.length - PARTIAL_TAG_LENGTH));
  }

  const endDatagram = (): void => void (unread[0] === 'X' && scan(`${unread}\n`));

  return {
    counts,
    endDatagram,
    finish: endDatagram,
    push(bytes) {
      for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
        scan(
          unread + Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + SLICE_BYTES)),
        );
      }
    },
  };
}
