import { backdropWithin } from '@/services/charts/backdrop';
import { mercator } from '@/utils/mercator';
import { polygonContains } from '@/utils/polygon';

test.each([
  ['Kansas', 38.5, -98, true],
  ['the Gulf of Mexico', 25, -90, false],
  ['Mauna Kea', 19.82, -155.47, true],
  ['Chukotka, east of 180°', 67, -178, true],
  ['Chukotka, west of 180°', 67, 178, true],
  ['the Bering Sea at 180°', 57, 179.99, false],
])('the backdrop knows land from sea at %s', (_, lat, lon, isLand) => {
  const point = mercator.toPlane({ lat, lon });
  for (const side of [0.02, 0.2]) {
    const box = { x: point.x - side / 2, y: point.y - side / 2, width: side, height: side };
    const rings = backdropWithin(box).land.map((line) => line.map(([x, y]) => ({ x, y })));
    expect(rings.filter((ring) => polygonContains(ring, point))).toHaveLength(isLand ? 1 : 0);
  }
});
