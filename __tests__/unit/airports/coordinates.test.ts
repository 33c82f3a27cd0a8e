import fc from 'fast-check';
import { parseCoordinates } from '@/services/search/coordinates';
import { between, SEEDED } from '../map/views';

const near = (lat, lon, digits = 4) => ({
  lat: expect.closeTo(lat, digits),
  lon: expect.closeTo(lon, digits),
});

test.each([
  ['37.62,-122.37', 37.62, -122.37],
  ['37.62 -122.37', 37.62, -122.37],
  [' ( 37.62 ;  −122.37 ) ', 37.62, -122.37],
  ['37.62, –122.37', 37.62, -122.37],
  ['37.62° N, 122.37° W', 37.62, -122.37],
  ['42.36,-71.01', 42.36, -71.01],
  ['34.255,-110.000', 34.255, -110],
  ['-0.5,-0.5', -0.5, -0.5],
  ['45,10', 45, 10],
  ['13.48 144.8', 13.48, 144.8],
  ['90,-180', 90, -180],
  ['37N 122W', 37, -122],
  ['w122.37 n37.62', 37.62, -122.37],
  ['N37 37.13 W122 22.52', 37.61883, -122.37533],
  ['37 37.13 -122 22.52', 37.61883, -122.37533],
  ['-0 30, -0 30', -0.5, -0.5],
  ["37°37.1'N 122°22.5'W", 37.61833, -122.375],
  ['37°37.1’n,122°22.5’w', 37.61833, -122.375],
  ['N37°37.10′ W122°22.50′', 37.61833, -122.375],
  ['37°37’08”N 122°22’31”W', 37.61889, -122.37528],
  ['37-37-08N 122-22-31W', 37.61889, -122.37528],
  ['3737N12222W', 37.61667, -122.36667],
  ['3845N/09022W', 38.75, -90.36667],
  ['373708N1222231W', 37.61889, -122.37528],
  ['1420S17043W', -14.33333, -170.71667],
])('%s is %d, %d', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual(near(lat, lon));
});

test.each([
  '91,10',
  '45,181',
  'N37 60 W122 22',
  '3760N12222W',
  '37-37-60N 122-22-31W',
  'N90 01 W122 00',
  'N37.5 30 W122 22',
  'N37 N122',
  'N-37 W122',
  '37,62 -122,37',
  '37.6.2,-122',
])('%s is not a valid coordinate', (text) => {
  expect(parseCoordinates(text)).toBe('invalid');
});

test.each(['1E2', '5N5W', 'S50', '42', '98109', 'SEA270010', '100 N 200 W, Provo', 'New', ''])(
  '"%s" is no attempt at one',
  (text) => expect(parseCoordinates(text)).toBeNull(),
);

test('any position reads back from each way of writing it', () => {
  const parts = (degrees) => {
    const seconds = Math.round(Math.abs(degrees) * 3600);
    return [seconds / 3600, (seconds / 60) % 60, seconds % 60].map((part) =>
      String(Math.floor(part)).padStart(2, '0'),
    );
  };
  fc.assert(
    fc.property(between(-89.9, 89.9), between(-179.9, 179.9), (lat, lon) => {
      const [north, east] = [lat < 0 ? 'S' : 'N', lon < 0 ? 'W' : 'E'];
      const spellings = [
        `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
        `${north}${parts(lat).join(' ')} ${east}${parts(lon).join(' ')}`.toLowerCase(),
        `${parts(lat).join('-')}${north} ${parts(lon).join('-')}${east}`,
        `${parts(lat).join('')}${north}${parts(lon).join('').padStart(7, '0')}${east}`,
      ];
      for (const text of spellings) expect(parseCoordinates(text)).toEqual(near(lat, lon, 3));
    }),
    SEEDED,
  );
});

test('no jumble of such characters gives a place off the Earth', () => {
  const jumble = fc.string({ unit: fc.constantFrom(...'0123456789 .,-NSEW°'), maxLength: 24 });
  fc.assert(
    fc.property(jumble, (text) => {
      const place = parseCoordinates(text);
      return (
        place === null ||
        place === 'invalid' ||
        (Math.abs(place.lat) <= 90 && Math.abs(place.lon) <= 180)
      );
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});
