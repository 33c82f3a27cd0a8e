export interface RangeReader {
  /** Gives fewer bytes where the file ends first. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ReadableFile extends RangeReader {
  close(): Promise<void>;
}

export interface WritableFile {
  /** The caller may reuse `bytes` once this resolves. */
  write(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** One flat folder of package files. */
export interface FileStore {
  freeBytes(): Promise<number>;
  /** Null when there is no such file. */
  sizeOf(name: string): Promise<number | null>;
  openToRead(name: string): Promise<ReadableFile>;
  /** Creates the file, or keeps what it holds. */
  openToWrite(name: string): Promise<WritableFile>;
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
}
