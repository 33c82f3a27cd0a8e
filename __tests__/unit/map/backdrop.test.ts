import { backdropUnder, stateNames } from '@/services/charts/backdrop';
import { mercator } from '@/utils/mercator';
import { polygonContains } from '@/utils/polygon';
import { stateContains } from '@/utils/states';

test.each([
  ['Kansas', 38.5, -98, true],
  ['the Gulf of Mexico', 25, -90, false],
  ['Lake Michigan', 43.5, -87, false],
  ['Mauna Kea', 19.82, -155.47, true],
  ['Guam', 13.4, 144.73, true],
  ['France', 47, 2, true],
  ['Chukotka, east of 180°', 67, -178, true],
  ['Chukotka, west of 180°', 67, 178, true],
  ['the Bering Sea at 180°', 57, 179.99, false],
])('the backdrop knows land from water at %s', (_, lat, lon, isLand) => {
  const point = mercator.toPlane({ lat, lon });
  for (const z of [4, 6, 12]) {
    const [x, y] = [point.x, point.y].map((share) => Math.floor(share * 2 ** z));
    const { land, lakes } = backdropUnder({ z, x, y });
    const rings = [...land, ...lakes].filter((ring) => polygonContains(ring, point));
    expect(rings.length % 2).toBe(isLand ? 1 : 0);
    expect(backdropUnder({ z, x: x + 2 ** z, y }).land).toBe(land);
  }
});

test('each state is named inside itself', () => {
  expect(stateNames().length).toBeGreaterThan(40);
  expect(stateNames().filter(([name, lat, lon]) => !stateContains(name, { lat, lon }))).toEqual([]);
});
