import {
  BACKDROP_PARTS,
  BACKDROP_STEPS,
  type Backdrop,
  type BackdropFile,
} from '@/models/backdrop';
import type { Point } from '@/models/geo';
import { keepRecent } from '@/utils/keepRecent';
import { ancestorAt, wrappedColumn, type TileAddress } from './visibleTiles';

const MOST_UNPACKED = 8;

// Written by `npm run backdrop`, and loaded only when bare ground first comes in sight.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const file = (): BackdropFile => require('./backdropTiles.json');

const keyOf = ({ z, x, y }: TileAddress): string => `${z}/${x}/${y}`;

function unpack(address: TileAddress): Backdrop {
  const side = 2 ** -address.z;
  const step = side / BACKDROP_STEPS;
  function toLine(steps: number[]): Point[] {
    const line: Point[] = [];
    for (let at = 0, x = address.x * side, y = address.y * side; at < steps.length; at += 2) {
      line.push({ x: (x += steps[at] * step), y: (y += steps[at + 1] * step) });
    }
    return line;
  }
  const parts: number[][][] = JSON.parse(file().tiles[keyOf(address)]);
  const named = BACKDROP_PARTS.map((part, index) => [part, parts[index].map(toLine)]);
  return Object.fromEntries(named);
}

const unpacked = new Map<string, Backdrop>();

/** The finest land, water and borders that suit a tile of zoom 1 or more. They may reach far past it. */
export function backdropUnder(tile: TileAddress): Backdrop {
  let address = { ...tile, x: wrappedColumn(tile) };
  while (address.z > 1 && !(keyOf(address) in file().tiles)) {
    address = ancestorAt(address, address.z - 1);
  }
  const backdrop = unpacked.get(keyOf(address)) ?? unpack(address);
  keepRecent(unpacked, keyOf(address), backdrop, MOST_UNPACKED);
  return backdrop;
}

export const stateNames = (): BackdropFile['states'] => file().states;
