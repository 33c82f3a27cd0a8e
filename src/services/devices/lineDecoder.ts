import type { DecoderListener, FormatDecoder } from './decoding';
import { createNmeaFixes } from './nmea/nmeaFixes';
import { createNmeaSky } from './nmea/nmeaSky';
import { readSentence } from './nmea/sentence';
import { readSimulatorLine } from './simulator';

// The standard allows 82 characters, and real receivers exceed it.
const MAX_LINE_LENGTH = 1024;

const [DOLLAR, STAR, COMMA, SPACE] = [...'$*, '].map((mark) => mark.charCodeAt(0));
const SIMULATOR_LINE = /^X(?:GPS|ATT|TRA)/;
const SIMULATOR_TAGS = ['XGPS', 'XATT', 'XTRA'];

export interface LineDecoder extends FormatDecoder {
  /** A simulator's datagram has no line ending, so its end is the end of the line. */
  endDatagram(): void;
}

/** NMEA sentences and simulator lines, which may share a stream. */
export function createLineDecoder(listener: DecoderListener): LineDecoder {
  const counts = { good: 0, damaged: 0 };
  const readers = new Map(
    Object.entries({ ...createNmeaFixes(listener), ...createNmeaSky(listener) }),
  );
  let line = '';
  let isSentence = false;
  let endsAtLength = MAX_LINE_LENGTH;

  function read(text: string): boolean {
    if (!text.startsWith('$')) return readSimulatorLine(text, listener);
    const fields = readSentence(text);
    // P marks a maker's own sentence, such as Garmin's PGRMC.
    if (fields && !fields[0].startsWith('P')) readers.get(fields[0].slice(2))?.(fields);
    return fields !== null;
  }

  function endLine(): void {
    const text = line;
    const isMessage = isSentence || SIMULATOR_LINE.test(text);
    line = '';
    isSentence = false;
    endsAtLength = MAX_LINE_LENGTH;
    if (isMessage) counts[text.length < MAX_LINE_LENGTH && read(text) ? 'good' : 'damaged']++;
  }

  /** Datagrams that were saved or streamed end to end show their joins only by the next tag. */
  function splitAtTag(): void {
    const fieldAt = line.lastIndexOf(',') + 1;
    if (fieldAt === 0 && SIMULATOR_LINE.test(line)) return;
    const field = line.slice(fieldAt);
    const tagAt = Math.max(...SIMULATOR_TAGS.map((tag) => field.lastIndexOf(tag)));
    if (tagAt < 0) return;
    line = line.slice(0, fieldAt + tagAt);
    endLine();
    line = field.slice(tagAt);
  }

  const endDatagram = (): void => void (isSentence || endLine());

  return {
    counts,
    endDatagram,
    finish: endDatagram,
    push(bytes) {
      for (let at = 0; at < bytes.length; at++) {
        const byte = bytes[at];
        if (byte < SPACE) {
          if (line) endLine();
          continue;
        }
        if (byte === DOLLAR) {
          endLine();
          isSentence = true;
        } else if (byte === STAR && isSentence)
          endsAtLength = Math.min(endsAtLength, line.length + 3);
        else if (byte === COMMA && !isSentence) splitAtTag();
        line += String.fromCharCode(byte);
        if (line.length >= endsAtLength) endLine();
      }
    },
  };
}
