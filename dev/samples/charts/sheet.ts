import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { Box } from '@/models/camera';
import type { Bounds, LatLon, Point } from '@/models/geo';
import type { ChartLayer } from '@/models/packages';
import { mercator } from '@/utils/mercator';
import type { Land } from '../land/land';
import { createRoom, type Room } from './room';

export type Pen = SKRSContext2D;

/** In printing order. */
export const PASSES = ['towns', 'water', 'roads', 'airspace', 'symbols', 'lettering'] as const;
type Pass = (typeof PASSES)[number];

export interface ReliefStyle {
  /** Each tint, with the elevation in feet at which it starts. */
  tints: [fromFt: number, color: string][];
  /** From 0, for flat tints, to 1. */
  shading: number;
  contourFt: number;
  contourInk: [color: string, opacity: number];
}

export interface SheetDesign {
  kind: ChartLayer;
  region: string;
  bounds: Bounds;
  /** Sheet units across the Mercator square. Type and line weights are in these units. */
  scale: number;
  maxZoom: number;
  relief: ReliefStyle | null;
  /** What is added first has the first pick of room for its lettering. */
  compose(sheet: Sheet): void;
}

export interface Mark {
  pass: Pass;
  box: Box;
  draw(pen: Pen): void;
}

export interface Ink {
  fill?: string;
  stroke?: string;
  width?: number;
  dash?: number[];
}

export interface Sheet {
  land: Land;
  bounds: Bounds;
  /** The face, whose top left corner is 0, 0. */
  face: Box;
  room: Room;
  marks: Mark[];
  at(place: LatLon): Point;
  lines(pass: Pass, lines: Point[][], ink: Ink): void;
  rings(pass: Pass, rings: Point[][], ink: Ink): void;
  /** `draw` works round 0, 0 and stays within `reach` of it. */
  stamp(pass: Pass, centre: Point, reach: number, draw: (pen: Pen) => void): void;
}

export function paint(pen: Pen, path: Path2D | string, { fill, stroke, width, dash }: Ink): void {
  const shape = typeof path === 'string' ? new Path2D(path) : path;
  if (fill) {
    pen.fillStyle = fill;
    pen.fill(shape, 'evenodd');
  }
  if (stroke) {
    pen.strokeStyle = stroke;
    pen.lineWidth = width ?? 1;
    pen.setLineDash(dash ?? []);
    pen.stroke(shape);
  }
}

export const disc = (radius: number, x = 0, y = 0): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

export function pathOf(lines: Point[][], closed: boolean): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    line.forEach(({ x, y }, index) => (index ? path.lineTo(x, y) : path.moveTo(x, y)));
    if (closed) path.closePath();
  }
  return path;
}

export const centredBox = ({ x, y }: Point, width: number, height = width): Box => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
});

export function createSheet({ bounds, scale }: SheetDesign, land: Land): Sheet {
  const origin = mercator.toPlane({ lat: bounds.north, lon: bounds.west });
  const at = (place: LatLon): Point => {
    const { x, y } = mercator.toPlane(place);
    return { x: (x - origin.x) * scale, y: (y - origin.y) * scale };
  };
  const end = at({ lat: bounds.south, lon: bounds.east });
  const face = { x: 0, y: 0, width: end.x, height: end.y };
  const marks: Mark[] = [];

  function trace(pass: Pass, path: Path2D, ink: Ink): void {
    const [left, top, right, bottom] = path.getBounds();
    const pad = 2 * (ink.width ?? 1);
    const middle = { x: (left + right) / 2, y: (top + bottom) / 2 };
    const box = centredBox(middle, right - left + pad, bottom - top + pad);
    marks.push({ pass, box, draw: (pen) => paint(pen, path, ink) });
  }

  return {
    land,
    bounds,
    face,
    room: createRoom(face),
    marks,
    at,
    lines: (pass, lines, ink) => trace(pass, pathOf(lines, false), ink),
    rings: (pass, rings, ink) => trace(pass, pathOf(rings, true), ink),
    stamp(pass, centre, reach, draw) {
      marks.push({
        pass,
        box: centredBox(centre, 2 * reach),
        draw(pen) {
          pen.translate(centre.x, centre.y);
          draw(pen);
        },
      });
    },
  };
}
