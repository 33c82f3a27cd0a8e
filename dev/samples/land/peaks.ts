/** Real summits, with how far each one's slopes reach. */
export const PEAKS = (
  [
    ['Mt Rainier', 46.853, -121.76, 14410, 19],
    ['Glacier Peak', 48.112, -121.114, 10541, 11],
    ['Mt Baker', 48.777, -121.814, 10781, 14],
    ['Mt Olympus', 47.801, -123.711, 7980, 9],
    ['Mt Deception', 47.813, -123.233, 7788, 6],
    ['Mt Constance', 47.773, -123.127, 7756, 6],
    ['Mt Anderson', 47.721, -123.332, 7330, 5],
    ['The Brothers', 47.654, -123.141, 6842, 5],
    ['Mt Washington', 47.529, -123.246, 6260, 5],
    ['Mt Townsend', 47.867, -123.06, 6243, 6],
    ['Mt Walker', 47.785, -122.903, 2804, 3.5],
    ['Gold Mtn', 47.549, -122.786, 1761, 5],
    ['Green Mtn', 47.565, -122.807, 1710, 4],
    ['Cougar Mtn', 47.52, -122.093, 1614, 4.5],
    ['Squak Mtn', 47.5, -122.046, 2024, 3.5],
    ['Tiger Mtn', 47.488, -121.947, 3004, 6.5],
    ['Rattlesnake Mtn', 47.459, -121.806, 3500, 4.5],
    ['Mt Si', 47.508, -121.74, 4167, 4],
    ['Mt Index', 47.774, -121.581, 5991, 5],
    ['Mt Pilchuck', 48.058, -121.797, 5344, 7],
    ['Three Fingers', 48.17, -121.688, 6859, 7],
    ['Mt Daniel', 47.565, -121.181, 7960, 7],
    ['Capitol Peak', 46.973, -123.131, 2664, 10],
    ['Mt Erie', 48.454, -122.625, 1273, 2.5],
    ['Mt Constitution', 48.678, -122.831, 2407, 4],
  ] as const
).map(([name, lat, lon, elevationFt, reachKm]) => ({ name, lat, lon, elevationFt, reachKm }));

/** Ovals of high ground, with the height of their ridges. */
export const RANGES = [
  { lat: 47.73, lon: -123.48, eastKm: 52, northKm: 47, crestM: 1950 },
  { lat: 48.2, lon: -121.1, eastKm: 78, northKm: 120, crestM: 2050 },
  { lat: 46.85, lon: -121.4, eastKm: 75, northKm: 78, crestM: 1800 },
  { lat: 48.66, lon: -123.98, eastKm: 44, northKm: 40, crestM: 850 },
];
