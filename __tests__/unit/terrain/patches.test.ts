import fc from 'fast-check';
import { patchesOf } from '@/services/terrain/patches';

const square = (x, y, side) => ({ x, y, width: side, height: side });
const holds = (box, { x, y }) =>
  x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;

function expectColoredOnce(area, cells) {
  const patches = patchesOf(area, cells);
  for (let step = 1; step <= 60; step++) {
    const point = {
      x: area.x + area.width * ((step * Math.SQRT2) % 1),
      y: area.y + area.height * ((step * Math.PI) % 1),
    };
    const found = patches.filter(({ box }) => holds(box, point));
    expect(found).toHaveLength(1);
    const due = cells.filter(({ box, extent }) => holds(box, point) && holds(extent, point));
    expect(due.filter((cell) => !found[0].cells.includes(cell))).toEqual([]);
    expect(found[0].cells.filter(({ box }) => !holds(box, point))).toEqual([]);
  }
  return patches;
}

test('each point is in one patch, with every tile that covers it, at any zooms and across 180°', () => {
  const cell = fc.tuple(fc.integer({ min: 2, max: 6 }), fc.nat(3), fc.nat(3)).map(([z, x, y]) => ({
    box: square(1 + (x - 2) / 2 ** z, 0.5 + (y - 2) / 2 ** z, 1 / 2 ** z),
    extent: square(0.9, 0.4, 0.25),
  }));
  fc.assert(
    fc.property(fc.array(cell, { maxLength: 8 }), (cells) => {
      expectColoredOnce(square(0.83, 0.31, 0.4), cells);
    }),
    { seed: 8, numRuns: 40 },
  );
});

test('thirty packages that share one tile are all drawn, no more than four at a time', () => {
  const tile = square(0, 0.25, 0.25);
  const cells = Array.from({ length: 30 }, (_, index) => ({
    box: tile,
    extent: square((11 + (index % 6)) / 72, 0.33 + Math.floor(index / 6) / 72, 1.001 / 72),
  }));
  const patches = expectColoredOnce(square(0.14, 0.32, 0.11), cells);
  expect(Math.max(...patches.map((patch) => patch.cells.length))).toBe(4);
  expect(patches.length).toBeLessThan(100);
});
