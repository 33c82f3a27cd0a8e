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
  for (const z of [4, 7, 12]) {
    const [x, y] = [point.x, point.y].map((share) => Math.floor(share * 2 ** z));
    const { seas, lakes } = backdropUnder({ z, x, y });
    const rings = [...seas, ...lakes].filter((ring) => polygonContains(ring, point));
    expect(rings.length % 2).toBe(isLand ? 0 : 1);
    expect(backdropUnder({ z, x: x + 2 ** z, y }).seas).toBe(seas);
  }
});

test('each state is named inside itself', () => {
  expect(stateNames().length).toBeGreaterThan(40);
  expect(stateNames().filter(([name, lat, lon]) => !stateContains(name, { lat, lon }))).toEqual([]);
});

test.each([
  ['Elliott Bay', 47.605, -122.365, true],
  ['Lake Washington', 47.63, -122.26, true],
  ['San Francisco International', 37.619, -122.375, false],
  ['LaGuardia', 40.777, -73.873, false],
  ['Boston Logan', 42.363, -71.006, false],
  ['Key West International', 24.556, -81.76, false],
])('close in, the shore is on the right side of %s', (_, lat, lon, isWater) => {
  const point = mercator.toPlane({ lat, lon });
  const { seas, lakes } = backdropUnder({ z: 7, x: (point.x * 128) | 0, y: (point.y * 128) | 0 });
  const rings = [...seas, ...lakes].filter((ring) => polygonContains(ring, point));
  expect(rings.length % 2 === 1).toBe(isWater);
});
