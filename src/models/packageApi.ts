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
  /** `servedAt` is the time on the server's own clock, where it gives one. */
  fetchManifest(): Promise<Manifest & { servedAt?: number }>;
  streamPackage(listing: Pick<PackageListing, 'url' | 'sizeBytes'>, fromByte: number): ByteStream;
}
