import { clipPolygon, clipPolyline } from 'lineclip';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Box } from '@/models/camera';
import { wrap180 } from '@/utils/angles';
import { mercator } from '@/utils/mercator';

/** On the Mercator square. */
export type Line = [x: number, y: number][];
type Extent = [left: number, top: number, right: number, bottom: number];

export interface Backdrop {
  land: Line[];
  borders: Line[];
}

interface Shape {
  line: Line;
  extent: Extent;
}

type Atlas = Topology<Record<string, GeometryCollection>>;

// A view wider than this share of the world gets the coarser coastline.
const COARSE_WIDTH = 0.06;

// Natural Earth and the Census Bureau. Each is unpacked only when bare ground first comes in sight.
/* eslint-disable @typescript-eslint/no-require-imports */
const ATLASES = {
  coarse: (): Atlas => require('world-atlas/countries-110m.json'),
  fine: (): Atlas => require('world-atlas/countries-50m.json'),
  states: (): Atlas => require('us-atlas/states-10m.json'),
};
/* eslint-enable @typescript-eslint/no-require-imports */

function toShape(coordinates: number[][]): Shape {
  const extent: Extent = [Infinity, Infinity, -Infinity, -Infinity];
  let lon = coordinates[0][0];
  const line = coordinates.map(([nextLon, lat]): [number, number] => {
    lon += wrap180(nextLon - lon);
    const { x, y } = mercator.toPlane({ lat, lon });
    if (x < extent[0]) extent[0] = x;
    if (y < extent[1]) extent[1] = y;
    if (x > extent[2]) extent[2] = x;
    if (y > extent[3]) extent[3] = y;
    return [x, y];
  });
  return { line, extent };
}

const innerBorders = (atlas: Atlas, name: string): Shape[] =>
  mesh(atlas, atlas.objects[name], (a, b) => a !== b).coordinates.map(toShape);

function unpack(world: Atlas): Record<keyof Backdrop, Shape[]> {
  const land = feature(world, world.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat().map(toShape) : [],
  );
  return {
    land,
    borders: [...innerBorders(world, 'countries'), ...innerBorders(ATLASES.states(), 'states')],
  };
}

function clipShapes(shapes: Shape[], box: Box, clip: (line: Line, to: Extent) => Line[]): Line[] {
  // The world repeats to either side of 180°.
  return [-1, 0, 1].flatMap((shift) => {
    const [left, top, right, bottom] = [
      box.x - shift,
      box.y,
      box.x + box.width - shift,
      box.y + box.height,
    ];
    return shapes
      .filter(
        ({ extent }) =>
          extent[0] < right && extent[2] > left && extent[1] < bottom && extent[3] > top,
      )
      .flatMap(({ line }) => clip(line, [left, top, right, bottom]))
      .map((line) => line.map(([x, y]): [number, number] => [x + shift, y]));
  });
}

const unpacked: Partial<Record<'coarse' | 'fine', ReturnType<typeof unpack>>> = {};

/** The coasts and borders inside a box, for where there is no chart. */
export function backdropWithin(box: Box): Backdrop {
  const detail = box.width > COARSE_WIDTH ? 'coarse' : 'fine';
  const { land, borders } = (unpacked[detail] ??= unpack(ATLASES[detail]()));
  return {
    land: clipShapes(land, box, (line, to) => [clipPolygon(line, to)]),
    borders: clipShapes(borders, box, (line, to) => clipPolyline(line, to)),
  };
}
