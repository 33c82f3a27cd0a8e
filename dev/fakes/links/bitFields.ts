export type BitField = [value: number, width: number];

/** Most significant bit first, padded with zeros to a whole byte. Values are rounded. */
export function packBits(fields: BitField[]): number[] {
  const bytes: number[] = [];
  let at = 0;
  for (const [value, width] of fields) {
    const whole = Math.round(value);
    for (let bit = width - 1; bit >= 0; bit--, at++) {
      bytes[at >> 3] |= ((whole >> bit) & 1) << (7 - (at & 7));
    }
  }
  return bytes;
}

export const padBytes = (bytes: number[], length: number): number[] =>
  Array.from({ length }, (_, at) => bytes[at] ?? 0);

export const asciiBytes = (text: string): number[] =>
  [...text].map((letter) => letter.charCodeAt(0));
