// A terrain tile's pixel as 0xRRGGBB. Red and green hold whole metres, as in the Terrarium
// encoding. Blue is 1 where the survey has a void somewhere under the pixel.

export const SEA_LEVEL_CODE = 32768;

/** Outside the package. */
export const UNCOVERED = 0;
export const VOID = 1;

export const heightPixel = (metres: number): number => (metres + SEA_LEVEL_CODE) << 8;

/** The highest surveyed ground under a pixel. Null where none is surveyed. */
export const highestMetres = (pixel: number): number | null =>
  pixel > VOID ? (pixel >> 8) - SEA_LEVEL_CODE : null;

export const isWhollyKnown = (pixel: number): boolean => pixel > VOID && (pixel & VOID) === 0;

/** Joins two surveys of the same ground: the higher counts, and either fills the other's void. */
export function overlaid(a: number, b: number): number {
  const higher = Math.max(a, b);
  return isWhollyKnown(a) || isWhollyKnown(b) ? higher & ~VOID : higher;
}
