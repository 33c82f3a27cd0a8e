import fc from 'fast-check';
import { resolveTiles } from '@/services/charts/resolveTiles';
import { toSheets } from '@/services/charts/sheets';
import { createTileLoader } from '@/services/charts/tileLoader';
import { visibleTiles, wrappedColumn } from '@/services/charts/visibleTiles';
import { wantedTiles } from '@/services/charts/wantedTiles';
import { screenToPlane, withCamera } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import { settle } from '../../support/fakePorts';
import { anyView, between, PHONE, SEEDED } from './views';

const chart = (id, west, east, rest = {}) => ({
  id,
  localPath: id,
  bounds: { west, south: 36, east, north: 54 },
  zooms: { min: 2, max: 11 },
  ...rest,
});
const viewOf = (lat, lon, zoom) =>
  withCamera(PHONE, { ...mercator.toPlane({ lat, lon }), scale: 512 * 2 ** zoom, bearingDeg: 0 });
const DEMAND = { density: 1, marginPt: 0, maxTiles: 60 };
const nameOf = ({ z, x, y }) => `${z}/${x}/${y}`;
const [sheet] = toSheets([chart('st-louis', -91, -84)]);
const tile = (z, x, y) => ({ z, x, y, source: sheet });

describe('choosing tiles', () => {
  test('every pixel of a turned screen has its tile', () => {
    fc.assert(
      fc.property(anyView, between(0.001, 0.999), between(0.001, 0.999), (view, across, down) => {
        const z = Math.round(Math.log2(view.scale / 256));
        const { x, y } = screenToPlane(view, { x: across * view.width, y: down * view.height });
        const under = { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
        expect(visibleTiles(view, z, 0)).toContainEqual(under);
      }),
      SEEDED,
    );
  });

  test('the tile under the middle comes first, and is sharper on a denser screen', () => {
    const view = viewOf(38.7487, -90.37, 9);
    expect(nameOf(wantedTiles([sheet], view, DEMAND)[0])).toBe('9/127/196');
    expect(nameOf(wantedTiles([sheet], view, { ...DEMAND, density: 2 })[0])).toBe('10/254/392');
  });

  test('past the finest zoom its tiles are enlarged, and over budget coarser ones are taken', () => {
    expect(wantedTiles([sheet], viewOf(38.7, -88, 14), DEMAND)[0].z).toBe(11);
    const few = wantedTiles([sheet], viewOf(38.7, -88, 9), { ...DEMAND, density: 2, maxTiles: 6 });
    expect(few.map(({ z }) => z)).toEqual(few.map(() => 9));
  });

  test('a sheet across 180° is read on both sides of it', () => {
    const tiles = wantedTiles(
      toSheets([chart('aleutians', 178, -172)]),
      viewOf(52, 180, 8),
      DEMAND,
    );
    expect(new Set(tiles.map(wrappedColumn))).toEqual(new Set([0, 255]));
  });

  test('the finest sheet is drawn last, judged by its zooms where it gives no scale', () => {
    const sheets = toSheets([
      chart('a-fine', -91, -84, { metresPerPixel: 32 }),
      chart('b-unstated', -91, -84, { zooms: { min: 2, max: 11 } }),
      chart('c-coarse', -91, -84, { metresPerPixel: 65 }),
    ]);
    expect(sheets.map(({ edition }) => edition.id)).toEqual(['c-coarse', 'b-unstated', 'a-fine']);
  });

  test('a sheet with its collar is drawn first, and one out of sight not at all', () => {
    const sheets = toSheets([
      chart('a-cut', -91, -84),
      chart('b-whole', -98, -90, { beneath: true }),
      chart('c-far', -125, -117),
    ]);
    const order = wantedTiles(sheets, viewOf(38, -91, 9), DEMAND).map(
      (each) => each.source.edition.id,
    );
    expect([...new Set(order)]).toEqual(['b-whole', 'a-cut']);
  });
});

describe('standing in for a tile', () => {
  const from =
    (...names) =>
    (each) =>
      names.find((name) => name === nameOf(each));

  test('its quarter of the parent is shown', () => {
    expect(resolveTiles([tile(10, 255, 392)], from('9/127/196'))).toMatchObject([
      { image: '9/127/196', part: { x: 0.5, y: 0, width: 0.5, height: 0.5 } },
    ]);
  });

  test('a loaded child is preferred, with the parent round it', () => {
    const cells = resolveTiles([tile(9, 127, 196)], from('10/254/392', '8/63/98'));
    expect(cells.map(({ image }) => image)).toEqual([
      '10/254/392',
      '8/63/98',
      '8/63/98',
      '8/63/98',
    ]);
  });
});

describe('loading tiles', () => {
  function start(read = async (each) => nameOf(each)) {
    const seen = { reads: [], alive: new Set(), mostAlive: 0, scene: null };
    const loader = createTileLoader({
      capacity: 8,
      async load(each) {
        seen.reads.push(nameOf(each));
        const image = await read(each);
        if (image) seen.alive.add(image);
        return image;
      },
      release: (image) => seen.alive.delete(image),
      onChange(scene) {
        expect(scene.cells.filter(({ image }) => !seen.alive.has(image))).toEqual([]);
        seen.scene = scene;
        seen.mostAlive = Math.max(seen.mostAlive, seen.alive.size);
      },
    });
    return { loader, seen };
  }
  const screenful = (left) => [0, 1, 2, 3, 4, 5].map((step) => tile(10, left + step, 392));

  test('a long flight holds no more than the capacity, and closing frees it all', async () => {
    const { loader, seen } = start();
    for (let left = 0; left < 100; left++) {
      loader.want(screenful(left));
      await settle();
    }
    expect(seen.scene.cells).toHaveLength(6);
    expect(seen.reads).toHaveLength(105);
    expect(seen.mostAlive).toBe(8);
    loader.want(screenful(500));
    loader.close();
    await settle();
    expect(seen.alive.size).toBe(0);
  });

  test('a fling reads where it ends, not all that it passed', async () => {
    const { loader, seen } = start();
    for (let left = 0; left <= 100; left += 10) loader.want(screenful(left));
    await settle();
    expect(seen.reads).toHaveLength(8);
  });

  test('any source is loaded, and only one that is replaced is read again', async () => {
    const { loader, seen } = start();
    const radar = { box: { x: 0, y: 0, width: 1, height: 1 }, minZoom: 0, maxZoom: 3 };
    const readsFor = async (sources) => {
      loader.want(wantedTiles(sources, viewOf(38.7, -88, 9), DEMAND));
      await settle();
      return seen.reads.splice(0);
    };
    expect(await readsFor([sheet, radar])).toContain('3/2/3');
    const sheets = toSheets([sheet.edition, chart('far', -125, -117)]);
    expect(await readsFor([...sheets, radar])).toEqual([]);
    expect(await readsFor([...sheets, { ...radar }])).toEqual(['3/2/3']);
  });

  test('an unreadable tile names its package, and one off the sheet does not', async () => {
    const offSheet = start(async () => null);
    const damaged = start(() => Promise.reject(new Error('bad bytes')));
    for (const { loader } of [offSheet, damaged]) loader.want(screenful(0));
    await settle();
    expect(offSheet.seen.scene).toEqual({ cells: [], unreadable: [] });
    expect(damaged.seen.scene).toEqual({ cells: [], unreadable: [sheet] });
  });
});
