export interface PickedFile {
  name: string;
  size: number;
  /** Null for a file over the limit, which is not read. */
  bytes: Uint8Array | null;
}

export interface SharedFile {
  /** With no folder. */
  name: string;
  mimeType: string;
  text: string;
}

/** The system's file picker and share sheet. Each rejects if the system cannot show it. */
export interface Documents {
  /** Null when the pilot picks nothing. */
  pick(mostBytes: number): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
