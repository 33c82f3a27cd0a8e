import { findInput, readInput, withInputs } from '../inputs';
import { degreeGrid, type Survey } from './survey';

const CELL_NAME = /([NS])(\d\d)[ _-]?([EW])(\d\d\d)/i;
// Posts 3 or 1 seconds of arc apart. The file has no header, so any other square is a cell cut short.
const SIDES = [1201, 3601];

function readCell(path: string): Promise<{ name: string; bytes: Buffer }> {
  return withInputs(path, async (files) => {
    const file = findInput(files, /\.hgt$/i);
    if (!file) throw new Error('it holds no .hgt file');
    return { name: file.name, bytes: await readInput(file) };
  });
}

/** A square of big-endian metres, named for its south-west corner, with posts on all four edges. */
export async function openHgt(path: string): Promise<Survey> {
  const {
    name,
    bytes: { length },
  } = await readCell(path);
  const [, northSouth, lat, eastWest, lon] = CELL_NAME.exec(name.toUpperCase()) ?? [];
  const south = Number(lat) * (northSouth === 'S' ? -1 : 1);
  const west = Number(lon) * (eastWest === 'W' ? -1 : 1);
  if (!(south >= -90 && south < 90 && west >= -180 && west < 180)) {
    throw new Error('its name must give its south-west corner, as N47W122.hgt does');
  }
  const side = Math.sqrt(length / 2);
  if (!SIDES.includes(side)) {
    throw new Error(`its ${length} bytes are not a square of ${SIDES.join(' or ')} heights a side`);
  }
  const rim = 0.5 / (side - 1);
  const bounds = {
    west: west - rim,
    south: south - rim,
    east: west + 1 + rim,
    north: south + 1 + rim,
  };
  return {
    ...degreeGrid(bounds, side, side),
    async read() {
      const posts = new Int16Array(side * side);
      (await readCell(path)).bytes.swap16().copy(new Uint8Array(posts.buffer));
      return posts;
    },
  };
}
