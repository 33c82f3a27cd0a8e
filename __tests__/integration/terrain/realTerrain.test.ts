import { readFileSync } from 'node:fs';
import { scratchFolder } from '../../support/commands';
import { cutTerrain, realCell } from '../../support/elevation';
import { describeOnRealData, realData } from '../../support/realData';

// Each cell's south-west corner, and its maximum by `gdalinfo -mm`.
const CELLS = [
  ['N47W121', 47, -121, 2835],
  ['N47W122', 47, -122, 2411],
  ['N47W123', 47, -123, 1339],
  ['N48W123', 48, -123, 1979],
] as const;

// By `gdallocationinfo -wgs84`.
const GDAL_HEIGHTS = [
  [47.475, -120.9025, 2835],
  [47.42, -120.31, 213],
  [47.995, -120.005, 1119],
  [47.565, -121.18, 2397],
  [47.425, -121.4125, 921],
  [47.5075, -121.74, 1235],
  [47.3, -121, 936],
  [47.45, -122.3125, 123],
  [47.55, -122.785, 497],
  [47.7, -122.45, 0],
  [48.6775, -122.83, 645],
  [48.75, -122.05, 840],
];

const postsOf = (name) =>
  new Int16Array(new Uint8Array(readFileSync(realCell(name)).swap16()).buffer);

describeOnRealData('the real Cascades', () => {
  let folder, cascades;
  beforeAll(async () => {
    folder = scratchFolder();
    cascades = await cutTerrain(
      folder.path,
      CELLS.map(([name]) => realCell(name)),
    );
  });
  afterAll(() => folder.remove());

  const atPost = (south, west, index, zoom?) =>
    cascades.metresAt(
      south + 1 - Math.floor(index / 1201) / 1200,
      west + (index % 1201) / 1200,
      zoom,
    );

  test.each(CELLS)('%s keeps its highest point at every zoom', async (name, south, west, top) => {
    const summit = postsOf(name).indexOf(top);
    expect(cascades.zooms).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10]);
    for (const zoom of cascades.zooms) {
      // A wide pixel at a cell's edge may also hold higher ground of the next cell.
      const metres = await atPost(south, west, summit, zoom);
      if (zoom >= 8) expect(metres).toBe(top);
      else expect(metres).toBeGreaterThanOrEqual(top);
    }
  });

  test.each(CELLS)('%s is lossless at the deepest zoom', async (name, south, west) => {
    const posts = postsOf(name);
    const wrong = [];
    for (let index = 0; index < posts.length; index += 211) {
      const excess = (await atPost(south, west, index)) - posts[index];
      // Neighboring cells share an edge, on which they can disagree. The higher counts.
      const isShared = [index % 1201, Math.floor(index / 1201)].some((at) => at % 1200 === 0);
      if (isShared ? excess < 0 : excess !== 0) wrong.push(index);
    }
    expect(wrong).toEqual([]);
  });

  test('heights agree with GDAL’s', async () => {
    for (const [lat, lon, metres] of GDAL_HEIGHTS) {
      expect([lat, lon, await cascades.metresAt(lat, lon)]).toEqual([lat, lon, metres]);
    }
  });

  test('the cell that was not given is unknown', async () => {
    expect(await cascades.metresAt(48.777, -121.814)).toBeNull();
  });

  test('a Web Mercator GeoTIFF agrees with GDAL, and keeps Rainier at every zoom', async () => {
    const tiff = realData('raster/terrain/puget_sound_rainier_3857.tif');
    const { zooms, metresAt } = await cutTerrain(folder.path, [tiff], { region: 'Rainier' });
    for (const zoom of zooms) expect(await metresAt(46.8529, -121.7604, zoom)).toBe(4408);
    expect(await metresAt(47.4499, -122.3118)).toBe(138);
    expect(await metresAt(47.801, -123.711)).toBe(2438);
    expect(await metresAt(48.777, -121.814)).toBe(3297);
  });
});
