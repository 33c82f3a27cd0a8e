export interface RangeReader {
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** One flat folder of package files. */
export interface FileStore {
  freeBytes(): Promise<number>;
}
