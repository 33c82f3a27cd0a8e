// GRIB2 (WMO FM 92). Offsets count from a section's start.

export const NO_BITMAP = 255;

/** GRIB writes a sign bit, not two's complement. */
export function readSigned(section: Buffer, offset: number, bytes: number): number {
  const value = section.readUIntBE(offset, bytes);
  const signBit = 2 ** (8 * bytes - 1);
  return value < signBit ? value : signBit - value;
}

/** From a packed number to its value, by section 5. */
export function scaling(packing: Buffer): (packed: number) => number {
  const reference = packing.readFloatBE(11);
  const step = 2 ** readSigned(packing, 15, 2);
  const divisor = 10 ** readSigned(packing, 17, 2);
  return (packed) => (reference + packed * step) / divisor;
}

function sectionsOf(message: Buffer): Buffer[] {
  const sections: Buffer[] = [];
  for (let at = 16; at < message.length - 4;) {
    const length = message.readUInt32BE(at);
    if (length < 5) throw new Error('a section has no length');
    sections[message[at + 4]] = message.subarray(at, (at += length));
  }
  return sections;
}

/** Each message's sections, by their numbers. Throws unless the file is whole. */
export function gribMessages(file: Buffer): Buffer[][] {
  const messages: Buffer[][] = [];
  for (let at = 0; at < file.length;) {
    if (file.toString('latin1', at, at + 4) !== 'GRIB') throw new Error('it is not GRIB');
    const end = at + file.readUIntBE(at + 10, 6);
    if (end <= at || file.toString('latin1', end - 4, end) !== '7777')
      throw new Error('it is cut short');
    messages.push(sectionsOf(file.subarray(at, end)));
    at = end;
  }
  return messages;
}
