import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { editionStarting } from '@/utils/cycles';
import { readManifest } from '../../../backend/formats/manifestFile';
import { publishTiles } from '../../../backend/pipeline/tileArchive';
import { scratchFolder } from '../../support/commands';
import { openArchive } from '../../support/tileArchives';

const sheet = {
  kind: 'sectional',
  region: 'St. Louis',
  ...editionStarting('sectional', Date.parse('2026-10-29T09:01Z')),
  bounds: { west: -91, south: 36, east: -84, north: 40.25 },
  credit: 'FAA',
};
const text = (tile) => tile && Buffer.from(tile.data).toString();

let folder;
beforeEach(() => (folder = scratchFolder()));
afterEach(() => folder.remove());

test('the reference reader finds the tiles, bounds and zooms that were written', async () => {
  const listing = await publishTiles(folder.path, sheet, (add) =>
    Promise.all([
      add({ z: 11, x: 509, y: 784 }, Buffer.from('near')),
      add({ z: 2, x: 0, y: 1 }, Buffer.from('far')),
      add({ z: 3, x: 8, y: 2 }, Buffer.from('past 180°')),
    ]),
  );
  expect(readManifest(folder.path).packages).toEqual([listing]);
  expect(listing).toMatchObject({ id: 'sectional-st-louis-2611', zooms: { min: 2, max: 11 } });

  const archive = openArchive(folder.path, listing);
  expect(await archive.getHeader()).toMatchObject({
    specVersion: 3,
    tileType: 4,
    minZoom: 2,
    maxZoom: 11,
    minLon: -91,
    minLat: 36,
    maxLon: -84,
    maxLat: 40.25,
  });
  expect(await archive.getMetadata()).toMatchObject({ name: 'St. Louis', attribution: 'FAA' });
  expect(text(await archive.getZxy(11, 509, 784))).toBe('near');
  expect(text(await archive.getZxy(2, 0, 1))).toBe('far');
  expect(text(await archive.getZxy(3, 0, 2))).toBe('past 180°');
  expect(await archive.getZxy(11, 509, 785)).toBeUndefined();
});

test('an index too large for the root directory goes into leaves', async () => {
  const tiles = Array.from({ length: 6000 }, (_, index) => {
    const scatter = createHash('md5').update(String(index)).digest();
    return { z: 20, x: scatter.readUInt32LE(0) >>> 12, y: scatter.readUInt32LE(4) >>> 12 };
  });
  const listing = await publishTiles(folder.path, sheet, (add) =>
    Promise.all(tiles.map((tile, index) => add(tile, Buffer.from(String(index))))),
  );
  const archive = openArchive(folder.path, listing);
  expect((await archive.getHeader()).leafDirectoryLength).toBeGreaterThan(0);
  for (const [index, { z, x, y }] of tiles.entries()) {
    if (index % 7 === 0) expect(text(await archive.getZxy(z, x, y))).toBe(String(index));
  }
});

test.each([
  ['St. Louis has no tiles', 0],
  ['Tile 0/0/0 was given twice', 2],
])('"%s" leaves nothing behind', async (message, times) => {
  const fill = async (add) => {
    for (let time = 0; time < times; time++) await add({ z: 0, x: 0, y: 0 }, Buffer.from('tile'));
  };
  await expect(publishTiles(folder.path, sheet, fill)).rejects.toThrow(message);
  expect(readdirSync(folder.path)).toEqual([]);
});
