import { scopeNear, scopeOfRegion } from '../../../backend/pipeline/build/scope';
import { elevationUrl } from '../../../backend/pipeline/build/sourceUrls';

const sheetsOf = ({ sheets }) => sheets.map(({ kind, region }) => `${kind} ${region}`);
const terrainOf = ({ terrain }) => terrain.map(({ region }) => region);

test('near Seattle are its charts, its plates and its terrain', () => {
  const scope = scopeNear({ lat: 47.4499, lon: -122.3118 }, 40);
  expect(sheetsOf(scope)).toEqual([
    'sectional Seattle',
    'tac Seattle',
    'ifrLow L-1',
    'ifrLow L-13',
    'ifrHigh H-1',
  ]);
  expect(terrainOf(scope)).toEqual(['Washington and Canada, 45°N 125°W']);
  const [tacoma, portland] = [
    { lat: 47.27, lon: -122.58 },
    { lat: 45.59, lon: -122.6 },
  ];
  expect([tacoma, portland].map(scope.wantsAirport)).toEqual([true, false]);
});

test('near Amchitka the terrain lies on both sides of 180°', () => {
  const scope = scopeNear({ lat: 51.38, lon: 179.26 }, 50);
  expect(sheetsOf(scope)).toContain('sectional Western Aleutian Islands East');
  expect(scope.terrain.map(({ corner }) => corner).sort()).toEqual(['50°N 175°E', '50°N 180°W']);
});

test.each(['Missouri', ' mo'])('"%s" is the state, with its 114 counties and one city', (name) => {
  const scope = scopeOfRegion(name);
  expect(scope.counties).toHaveLength(115);
  expect(sheetsOf(scope)).toEqual(expect.arrayContaining(['tac Kansas City', 'tac St. Louis']));
});

test.each([
  ['VI', ['78010', '78020', '78030']],
  ['Guam', ['66010']],
])('%s is a US region', (name, counties) => expect(scopeOfRegion(name).counties).toEqual(counties));

test('a country gets terrain alone, and a state comes before a country of its name', () => {
  const fiji = scopeOfRegion('FIJI');
  expect(fiji.sheets).toEqual([]);
  expect(fiji.terrain.flatMap(({ cells }) => cells.map(elevationUrl))).toContain(
    'https://copernicus-dem-90m.s3.amazonaws.com/Copernicus_DSM_COG_30_S18_00_E178_00_DEM/Copernicus_DSM_COG_30_S18_00_E178_00_DEM.tif',
  );
  expect(sheetsOf(scopeOfRegion('Georgia'))).toContain('tac Atlanta');
  expect(scopeOfRegion('Georgia (country)').terrain.map(({ corner }) => corner)).toContain(
    '40°N 40°E',
  );
});

test('names are found as people write them', () => {
  expect(sheetsOf(scopeOfRegion('l27'))).toEqual(['ifrLow L-27']);
  expect(sheetsOf(scopeOfRegion('st_louis'))).toEqual(['sectional St. Louis', 'tac St. Louis']);
  expect(scopeOfRegion('Dominican Republic').terrain).toHaveLength(2);
});

test.each(['Atlantis', '', '999Z'])('"%s" is no region', (name) => {
  expect(() => scopeOfRegion(name)).toThrow('is not a US state');
});
