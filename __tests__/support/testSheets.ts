import { lambertKeys } from './geoTiffs';

export const [WHITE, GREEN, RED, BLACK] = [
  [255, 255, 255],
  [40, 180, 60],
  [220, 30, 30],
  [0, 0, 0],
];

export const IFR_LAMBERT = lambertKeys({ parallels: [45, 33], lat: 39, lon: -95 });
export const ST_LOUIS_LAMBERT = lambertKeys({
  parallels: [38 + 2 / 3, 33 + 1 / 3],
  lat: 38,
  lon: -87.5,
});

/** Which of the test colors a pixel is, allowing for lossy compression. */
export function colorName([red, green, blue, alpha]: number[]) {
  if (alpha === 0) return 'clear';
  const near = (color) => Math.hypot(red - color[0], green - color[1], blue - color[2]) < 40;
  const known = Object.entries({ WHITE, GREEN, RED, BLACK }).find(([, color]) => near(color));
  return alpha === 255 && known ? known[0].toLowerCase() : String([red, green, blue, alpha]);
}

/** A square sheet centred on projected coordinates, green unless it is given `colorAt`. */
export function sheetAround(
  [east, north],
  keys,
  { metres = 42, turnedDeg = 0, side = 200, ...rest } = {},
) {
  const cos = metres * Math.cos((turnedDeg * Math.PI) / 180);
  const sin = metres * Math.sin((turnedDeg * Math.PI) / 180);
  const half = side / 2;
  return {
    size: [side, side],
    geoTransform: [east - half * (cos + sin), cos, sin, north - half * (sin - cos), sin, -cos],
    keys,
    colorAt: () => GREEN,
    ...rest,
  };
}

export const steps = (from: number, to: number, count: number) =>
  Array.from({ length: count + 1 }, (_, step) => from + ((to - from) * step) / count);
