/** Near real masts and buildings, but with heights chosen for the scripted flight. */
export const SAMPLE_OBSTACLES = (
  [
    ['TOWER', 47.5475, -122.8045, 2410, 890],
    ['TOWER', 47.5535, -122.7705, 2180, 760],
    ['TOWER', 47.7715, -122.9205, 2350, 640],
    ['TOWER', 47.632, -122.354, 1020, 615],
    ['TOWER', 47.6165, -122.309, 1080, 680],
    ['BLDG', 47.6045, -122.3305, 1075, 935],
    ['BLDG', 47.615, -122.196, 785, 600],
    ['TOWER', 47.539, -122.108, 1745, 520],
    ['TOWER', 47.504, -121.969, 3150, 560],
    ['TOWER', 47.461, -122.442, 835, 515],
    ['TOWER', 47.397, -122.428, 700, 445],
    ['TOWER', 47.664, -122.535, 610, 400],
    ['TOWER', 47.478, -122.565, 825, 425],
    ['TOWER', 47.783, -122.565, 725, 420],
    ['TOWER', 47.279, -122.512, 940, 590],
    ['TOWER', 47.762, -122.35, 930, 435],
    ['TOWER', 47.745, -122.06, 880, 320],
    ['TOWER', 47.325, -122.3, 790, 330],
    ['TOWER', 47.97, -122.46, 760, 310],
    ['TOWER', 47.87, -122.72, 670, 205],
    ['STACK', 47.258, -122.395, 410, 390],
    ['TOWER', 47.06, -122.83, 690, 480],
    ...Array.from({ length: 14 }, (_, index) => {
      const [row, place] = [Math.floor(index / 7), index % 7];
      const lat = 47.566 + row * 0.0055 + place * 0.0008;
      const lon = -122.823 + place * 0.0065;
      return ['WINDMILL', lat, lon, 2110 + ((index * 5) % 9) * 10, 820] as const;
    }),
  ] as const
).map(([type, lat, lon, mslFt, aglFt], index) => ({
  id: `53-${900000 + index}`,
  type,
  lat,
  lon,
  mslFt,
  aglFt,
}));
