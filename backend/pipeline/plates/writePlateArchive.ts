import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import type { PackageListing } from '@/models/packages';
import type { Plate } from '@/models/plates';
import {
  HEADER_BYTES,
  packWords,
  PLATE_ARCHIVE_FORMAT,
  PLATE_ARCHIVE_MAGIC,
  slotOf,
  toImagePath,
  type BlockRange,
} from '@/utils/plateArchive';
import { publishPackage, type PackageFacts } from '../publish';

/** Stores an encoded page and returns its `imagePath`. */
export type AddImage = (image: Uint8Array) => string;

function slotBlocks(plates: Plate[]): string[] {
  // Twice as many slots as airports, so that few blocks hold a second airport.
  const slots = 2 * new Set(plates.map((plate) => plate.airportIdent)).size + 1;
  const table = Array.from({ length: slots }, (): Record<string, Plate[]> => ({}));
  for (const plate of plates) {
    (table[slotOf(plate.airportIdent, slots)][plate.airportIdent] ??= []).push(plate);
  }
  return table.map((airports, slot) => JSON.stringify({ slot, slots, airports }));
}

/** Images go to disk as `fill` adds them. It returns the plates that use them. */
export function publishPlateArchive(
  folder: string,
  facts: Omit<PackageFacts, 'format'>,
  fill: (addImage: AddImage) => Promise<Plate[]>,
): Promise<PackageListing> {
  return publishPackage(folder, 'plates', async (path) => {
    const file = openSync(path, 'w');
    let end = 0;
    const append = (bytes: Uint8Array): BlockRange => {
      writeFileSync(file, bytes);
      end += bytes.length;
      return [end - bytes.length, bytes.length];
    };
    try {
      append(new Uint8Array(HEADER_BYTES));
      // An image is compressed already: its zlib wrapper is there for the checksum.
      const plates = await fill((image) => toImagePath(append(deflateSync(image, { level: 0 }))));
      const blocks = slotBlocks(plates).map((block) => append(deflateSync(block)));
      const [table] = append(packWords(blocks.flat()));
      const header = packWords([PLATE_ARCHIVE_MAGIC, PLATE_ARCHIVE_FORMAT, table, blocks.length]);
      writeSync(file, header, 0, HEADER_BYTES, 0);
    } finally {
      closeSync(file);
    }
    return { ...facts, format: PLATE_ARCHIVE_FORMAT };
  });
}
