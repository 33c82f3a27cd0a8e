/** Reads fields of up to 24 bits, most significant first. Past the end it reads zeros. */
export class BitReader {
  private readonly bytes: Uint8Array;
  private bitAt = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  /** How many bytes have been touched. */
  get bytesRead(): number {
    return (this.bitAt + 7) >> 3;
  }

  skip(width: number): void {
    this.bitAt += width;
  }

  signed(width: number): number {
    const { bytes, bitAt } = this;
    const at = bitAt >> 3;
    const word = (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3];
    this.bitAt += width;
    return (word << (bitAt & 7)) >> (32 - width);
  }

  unsigned(width: number): number {
    return this.signed(width) & ((1 << width) - 1);
  }
}
