const END = 0;
const SPACES = 28;
export const END_OF_RECORD = '\x1e';

/** By 6-bit code. Codes 32 to 63 are their ASCII selves. */
export const DLAC_ALPHABET = [
  '',
  ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  '',
  '',
  END_OF_RECORD,
  ...'\n| !"#$%&\'()*+,-./0123456789:;<=>?',
];

/** FIS-B text, packed four characters to three bytes. */
export function readDlac(bytes: Uint8Array): string {
  const alphabet = DLAC_ALPHABET;
  const lastStart = bytes.length * 8 - 6;
  let text = '';
  let countsSpaces = false;
  for (let bitAt = 0; bitAt <= lastStart; bitAt += 6) {
    const at = bitAt >> 3;
    const code = (((bytes[at] << 8) | bytes[at + 1]) >> (10 - (bitAt & 7))) & 0x3f;
    if (countsSpaces) text += ' '.repeat(code);
    else if (code === END) break;
    else text += alphabet[code];
    countsSpaces = !countsSpaces && code === SPACES;
  }
  return text;
}
