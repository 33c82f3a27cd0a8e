import { inflate } from 'pako';
import type { Plate } from '@/models/plates';
import type { RangeReader } from '@/models/storage';
import {
  fromImagePath,
  HEADER_BYTES,
  PLATE_ARCHIVE_FORMAT,
  PLATE_ARCHIVE_MAGIC,
  SLOT_BYTES,
  slotOf,
  unpackWords,
  type BlockRange,
} from '@/utils/plateArchive';

export interface PlateArchive extends RangeReader {
  sizeBytes: number;
}

async function readRange(file: PlateArchive, [offset, length]: BlockRange): Promise<Uint8Array> {
  const bytes = offset + length <= file.sizeBytes ? await file.read(offset, length) : null;
  if (bytes?.length !== length) throw new Error('part of it is missing');
  return bytes;
}

async function readBlock(file: PlateArchive, range: BlockRange): Promise<Uint8Array> {
  return inflate(await readRange(file, range));
}

/** Three small reads, however many plates there are. Null where the airport is not listed. */
export async function readAirportPlates(
  file: PlateArchive,
  faaId: string,
): Promise<Plate[] | null> {
  const [magic, format, table, slots] = unpackWords(await readRange(file, [0, HEADER_BYTES]));
  if (magic !== PLATE_ARCHIVE_MAGIC) throw new Error('it is not a plate package');
  if (format !== PLATE_ARCHIVE_FORMAT) throw new Error('it is for another version of the app');

  const slot = slotOf(faaId, slots);
  const [offset, length] = unpackWords(
    await readRange(file, [table + slot * SLOT_BYTES, SLOT_BYTES]),
  );
  const block: { slot: number; slots: number; airports: Record<string, Plate[] | undefined> } =
    JSON.parse(new TextDecoder().decode(await readBlock(file, [offset, length])));
  // A damaged header or table could lead to another slot's valid block, and so to "no plates".
  if (block.slot !== slot || block.slots !== slots) throw new Error('its index is damaged');
  return block.airports[faaId] ?? null;
}

export function readPageImage(file: PlateArchive, imagePath: string): Promise<Uint8Array> {
  return readBlock(file, fromImagePath(imagePath));
}
