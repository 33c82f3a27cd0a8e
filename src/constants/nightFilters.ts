// Rec. 709 weights of red, green and blue in brightness.
const LUMA = [0.2126, 0.7152, 0.0722];

/**
 * A 4 by 5 color matrix that sets where black and white land, and scales color apart from
 * brightness. Hues stay as they are, so blue airspace is still blue and magenta still magenta.
 */
function relight(black: number, white: number, chroma: number): number[] {
  const rows = LUMA.flatMap((_, row) => [
    ...LUMA.map(
      (weight, column) => (white - black - chroma) * weight + (row === column ? chroma : 0),
    ),
    0,
    black,
  ]);
  return [...rows, 0, 0, 0, 1, 0];
}

/** What each ground and ink of a visual chart is printed in at night. */
export const nightChartInk = {
  lowland: '#181B1B',
  highland: '#28201A',
  water: '#0A1F3A',
  town: '#3E3014',
  black: '#CDCFD2',
  blue: '#68AEE8',
  magenta: '#FA86CC',
} as const;

/** For ink on white paper: enroute charts, topographic maps and plates. */
export const NIGHT_INVERTED = relight(0.8, 0.07, 0.8);
