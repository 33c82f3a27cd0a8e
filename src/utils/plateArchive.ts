// The layout of a plate package, shared by its writer and its reader. See docs/georeferencing.md.

export const PLATE_ARCHIVE_FORMAT = 1;

/** "ISPL", as a little-endian word. */
export const PLATE_ARCHIVE_MAGIC = 0x4c505349;

const WORD_BYTES = 4;

/** Magic, format, the slot table's offset and the number of slots. */
export const HEADER_BYTES = 4 * WORD_BYTES;

/** The offset and length of the block that lists a slot's airports. */
export const SLOT_BYTES = 2 * WORD_BYTES;

export type BlockRange = [offset: number, length: number];

/** By the FNV-1a hash of the FAA id. */
export function slotOf(faaId: string, slots: number): number {
  let hash = 0x811c9dc5;
  for (const letter of faaId) hash = Math.imul(hash ^ letter.charCodeAt(0), 0x01000193);
  return (hash >>> 0) % slots;
}

export const toImagePath = (range: BlockRange): string => range.join('+');

export const fromImagePath = (path: string): BlockRange =>
  path.split('+').map(Number) as BlockRange;

export function packWords(words: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(words.length * WORD_BYTES));
  words.forEach((word, index) => view.setUint32(index * WORD_BYTES, word, true));
  return new Uint8Array(view.buffer);
}

export function unpackWords({ buffer, byteOffset, byteLength }: Uint8Array): number[] {
  const view = new DataView(buffer, byteOffset, byteLength);
  return Array.from({ length: byteLength / WORD_BYTES }, (_, index) =>
    view.getUint32(index * WORD_BYTES, true),
  );
}
