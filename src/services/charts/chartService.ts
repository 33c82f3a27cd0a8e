import { ungzip } from 'pako';
import { Compression, PMTiles, SharedPromiseCache, type DecompressFunc } from 'pmtiles';
import type { InstalledPackage } from '@/models/packages';
import type { PackageService } from '../packages/packageService';
import { wrappedColumn, type TileAddress } from './visibleTiles';

const CACHED_DIRECTORIES = 16;

export interface ChartService {
  /** The encoded tile, or null where the package has none. Rejects if the file cannot be read. */
  readTile(source: InstalledPackage, address: TileAddress): Promise<Uint8Array | null>;
}

const toArrayBuffer = ({ buffer, byteOffset, byteLength }: Uint8Array): ArrayBuffer =>
  buffer.slice(byteOffset, byteOffset + byteLength) as ArrayBuffer;

// Hermes has no DecompressionStream.
const decompress: DecompressFunc = async (bytes, compression) =>
  compression === Compression.Gzip ? toArrayBuffer(ungzip(new Uint8Array(bytes))) : bytes;

export function createChartService({
  packages,
}: {
  packages: Pick<PackageService, 'reader' | 'reportDamage'>;
}): ChartService {
  const archives = new WeakMap<InstalledPackage, PMTiles>();

  function open(source: InstalledPackage): PMTiles {
    const file = {
      getKey: () => source.localPath,
      getBytes: async (offset: number, length: number) => ({
        data: toArrayBuffer(await packages.reader(source).read(offset, length)),
      }),
    };
    return new PMTiles(
      file,
      new SharedPromiseCache(CACHED_DIRECTORIES, true, decompress),
      decompress,
    );
  }

  return {
    async readTile(source, address) {
      const archive = archives.get(source) ?? open(source);
      archives.set(source, archive);
      try {
        const tile = await archive.getZxy(address.z, wrappedColumn(address), address.y);
        return tile ? new Uint8Array(tile.data) : null;
      } catch (error) {
        // The archive would go on answering from its cache of the failed read.
        archives.delete(source);
        packages.reportDamage(source);
        throw error;
      }
    },
  };
}
