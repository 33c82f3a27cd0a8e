/** Receivers without a fix report exactly 0, 0, whatever else they claim. NaN fails too. */
export function isRealPlace(lat: number, lon: number): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}
