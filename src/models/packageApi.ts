import type { Manifest, PackageListing } from './packages';

export interface ByteStream {
  /**
   * The next bytes of the file: none, while a server repeats what is already held. Rejects with an
   * ApiError when no more will come.
   */
  read(): Promise<Uint8Array>;
  close(): void;
}

export interface PackageApi {
  fetchManifest(): Promise<Manifest>;
  streamPackage(listing: Pick<PackageListing, 'url' | 'sizeBytes'>, fromByte: number): ByteStream;
}
