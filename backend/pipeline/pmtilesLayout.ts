import { gzipSync } from 'node:zlib';
import { Compression, type TileType } from 'pmtiles';
import type { Bounds } from '@/models/geo';
import { boundsCentre } from '@/utils/bounds';

// https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
const HEADER_BYTES = 127;
const SPEC_VERSION = 3;
const LEAF_ENTRIES = 4096;

/** The header and the root directory share this much, which a reader fetches in one go. */
export const FRONT_BYTES = 16_384;

export interface DirectoryEntry {
  tileId: number;
  offset: number;
  length: number;
  /** Zero marks a pointer to a leaf directory. */
  runLength: number;
}

export interface ArchiveContents {
  entries: DirectoryEntry[];
  tileBytes: number;
  tileType: TileType;
  bounds: Bounds;
  zooms: { min: number; max: number };
  metadata: Record<string, unknown>;
}

function packDirectory(entries: DirectoryEntry[]): Buffer {
  const bytes: number[] = [];
  const varint = (value: number): void => {
    for (; value >= 128; value = Math.floor(value / 128)) bytes.push((value % 128) + 128);
    bytes.push(value);
  };
  varint(entries.length);
  entries.forEach(({ tileId }, index) => varint(tileId - (entries[index - 1]?.tileId ?? 0)));
  entries.forEach(({ runLength }) => varint(runLength));
  entries.forEach(({ length }) => varint(length));
  entries.forEach(({ offset }) => varint(offset + 1));
  return gzipSync(Uint8Array.from(bytes));
}

function packDirectories(entries: DirectoryEntry[]): { root: Buffer; leaves: Buffer } {
  const leaves: Buffer[] = [];
  let level = [...entries].sort((a, b) => a.tileId - b.tileId);
  let root = packDirectory(level);
  let offset = 0;
  while (HEADER_BYTES + root.length > FRONT_BYTES) {
    const pointers: DirectoryEntry[] = [];
    for (let first = 0; first < level.length; first += LEAF_ENTRIES) {
      const leaf = packDirectory(level.slice(first, first + LEAF_ENTRIES));
      pointers.push({ tileId: level[first].tileId, offset, length: leaf.length, runLength: 0 });
      leaves.push(leaf);
      offset += leaf.length;
    }
    level = pointers;
    root = packDirectory(level);
  }
  return { root, leaves: Buffer.concat(leaves) };
}

/** The bytes that go before and after tile data which starts at FRONT_BYTES. */
export function frameArchive(contents: ArchiveContents): { front: Buffer; back: Buffer } {
  const { entries, tileBytes, tileType, bounds, zooms } = contents;
  const { root, leaves } = packDirectories(entries);
  const metadata = gzipSync(JSON.stringify(contents.metadata));
  const metadataAt = FRONT_BYTES + tileBytes;

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles');
  header[7] = SPEC_VERSION;
  const sections = [
    [HEADER_BYTES, root.length],
    [metadataAt, metadata.length],
    [metadataAt + metadata.length, leaves.length],
    [FRONT_BYTES, tileBytes],
  ];
  const tileCounts = [entries.length, entries.length, entries.length];
  [...sections.flat(), ...tileCounts].forEach((value, index) =>
    header.writeBigUInt64LE(BigInt(value), 8 + index * 8),
  );
  const clustered = 0;
  header.set([clustered, Compression.Gzip, Compression.None, tileType, zooms.min, zooms.max], 96);

  const writeDegrees = (at: number, values: number[]): void =>
    values.forEach((value, index) => header.writeInt32LE(Math.round(value * 1e7), at + index * 4));
  // The header has no way to say that a box crosses 180°.
  const [west, east] = bounds.west > bounds.east ? [-180, 180] : [bounds.west, bounds.east];
  const centre = boundsCentre(bounds);
  writeDegrees(102, [west, bounds.south, east, bounds.north]);
  header[118] = Math.max(zooms.min, zooms.max - 3);
  writeDegrees(119, [centre.lon, centre.lat]);

  return { front: Buffer.concat([header, root]), back: Buffer.concat([metadata, leaves]) };
}
