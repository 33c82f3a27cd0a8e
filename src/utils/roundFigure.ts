/** The largest of 0.1, 0.2, 0.5, 1, 2, 5, 10 and so on that is no more than the limit. */
export function roundFigureBelow(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  const lead = [5, 2].find((digit) => digit * power <= limit) ?? 1;
  return Number((lead * power).toPrecision(1));
}
