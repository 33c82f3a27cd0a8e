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
  ['4130125N/08722153W', 41.50347, -87.37092],
  ['N41301250W087221530', 41.50347, -87.37092],
  ['41d30m12.5sN 87d22m15.3sW', 41.50347, -87.37092],
  ['41 deg 30\' 12.50" N, 87 deg 22\' 15.30" W', 41.50347, -87.37092],
  ['41,503; -87,371', 41.503, -87.371],
  ['37,62 -122,37', 37.62, -122.37],
  ['N41 30,6 W87 22,5', 41.51, -87.375],
  ['N47.6, -122.3', 47.6, -122.3],
  ['47.6 122.3W', 47.6, -122.3],
  ['47.6N -122.3W', 47.6, -122.3],
  ['47.6 north, 122.3 west', 47.6, -122.3],
  ['4130N 08718W 1200', 41.5, -87.3],
  ['+41.5-087.3/', 41.5, -87.3],
  ['geo:0,0?q=41.5,-87.3(Lake)', 41.5, -87.3],
  ['https://maps.example/@41.5,-87.3,15z', 41.5, -87.3],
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
  'N47.6, 122.3',
  '41,87,300',
  '41 30.5 87',
  '-87.3,41.5,0',
  '4130125N/1222153W',
  '4160125N/08722153W',
  'Lat 41.5',
  'Lat 41.5 Lat 87.3',
  'Lat 91 Lon 10',
  'geo:91,10',
  'geo:0,0?q=Gary',
  '41.5 near -87.3',
  '41.5,-87.3,42.5,-88.3',
  '37.6.2,-122',
])('%s is not a valid coordinate', (text) => {
  expect(parseCoordinates(text)).toBe('invalid');
});

test.each([
  '1E2',
  '5N5W',
  'S50',
  '42',
  '98109',
  'SEA270010',
  '100 N 200 W, Provo',
  '100 W 200',
  'S-43',
  'Long Beach 2',
  'New',
  '',
])('"%s" is no attempt at one', (text) => expect(parseCoordinates(text)).toBeNull());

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

test('a position survives whatever another program puts between and around its halves', () => {
  const separator = fc.constantFrom(',', ', ', ' ', '\t', '\n', ';', ' / ', '|', '_');
  const altitude = fc.constantFrom('', ',180', ', 590.5 m', ' 1,200 ft MSL', ' alt 1200');
  fc.assert(
    fc.property(
      between(-59, 89),
      between(-179, 179),
      separator,
      altitude,
      (north, east, gap, tail) => {
        const [lat, lon] = [north.toFixed(5), east.toFixed(5)];
        const spellings = [
          `${lat}${gap}${lon}${tail}`,
          `Lat ${lat}${gap}Lon ${lon}${tail}`.replace('_', ' '),
          `longitude=${lon}&latitude=${lat}`,
          `{"lat": ${lat}, "lng": ${lon}}`,
          `Lat/Long: [${lat}${gap}${lon}]`,
          `geo:${lat},${lon},180;u=35`,
          `${lat}; ${lon}`.replaceAll('.', ','),
          `${lat}, ${lon}`.replaceAll('.', ','),
        ];
        for (const text of spellings)
          expect([text, parseCoordinates(text)]).toEqual([text, near(north, east)]);
      },
    ),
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
