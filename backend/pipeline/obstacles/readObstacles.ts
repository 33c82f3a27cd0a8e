import { latLonSchema } from '@/models/geo';
import { isTall, type Obstacle } from '@/models/obstacles';
import { readCsv } from '../csv';
import { numberIn, placeIn } from '../csvCells';
import { readInput, withInputs, type InputFile } from '../inputs';

type Take = (obstacle: Obstacle) => void;

const CSV_COLUMNS = ['OAS', 'LATDEC', 'LONDEC', 'AGL', 'AMSL'] as const;
// CHG.DAT lists the changes since the last edition, dismantled towers among them.
const OBSTACLE_FILE = /^(?!CHG\.).*\.(csv|dat)$/i;

// Anywhere in a line, so that a first record out of its columns is not taken for a heading.
const OBSTACLE_NUMBER = /\w\w-\d{6}/;
// Columns from 1: id 1-9, latitude 36-47, longitude 49-61, AGL 84-88, AMSL 90-94.
const RECORD =
  /^(.{9}).{26}([ \d]\d [0-5]\d [0-6]\d\.\d\d[NS]) ([ \d]{2}\d [0-5]\d [0-6]\d\.\d\d[EW]).{22}(\d{5}) ([-\d]\d{4})/;

function degreesOf(text: string): number {
  const [degrees, minutes, seconds] = text.trim().split(' ').map(parseFloat);
  return (degrees + minutes / 60 + seconds / 3600) * (/[SW]$/.test(text) ? -1 : 1);
}

function parseRecord(line: string): Obstacle | null {
  const [, id, lat, lon, agl, msl] = RECORD.exec(line) ?? [];
  if (!id) return null;
  const { data: place } = latLonSchema.safeParse({ lat: degreesOf(lat), lon: degreesOf(lon) });
  return place ? { id, ...place, aglFt: Number(agl), mslFt: Number(msl) } : null;
}

async function readFixedColumns(file: InputFile, take: Take): Promise<void> {
  const lines = (await readInput(file)).toString('latin1').split(/\r\n?|\n/);
  const firstRecord = lines.findIndex((line) => OBSTACLE_NUMBER.test(line));
  if (firstRecord < 0) throw new Error(`${file.name} has no obstacle records`);
  for (let index = firstRecord; index < lines.length; index++) {
    if (lines[index].trim() === '') continue;
    const obstacle = parseRecord(lines[index]);
    if (!obstacle) {
      throw new Error(`${file.name}: line ${index + 1} has no readable position and heights`);
    }
    take(obstacle);
  }
}

function readCommaSeparated(file: InputFile, take: Take): Promise<unknown> {
  return readCsv(file, { columns: CSV_COLUMNS, encoding: 'latin1' }, (row) => {
    const place = placeIn(row, 'LATDEC', 'LONDEC');
    const [aglFt, mslFt] = [numberIn(row, 'AGL'), numberIn(row, 'AMSL')];
    if (!row.OAS || !place || aglFt === null || mslFt === null) {
      throw new Error('its number, its position or a height is missing');
    }
    take({ id: row.OAS, ...place, aglFt, mslFt });
  });
}

/** The obstacles over 500 ft AGL in the FAA's Digital Obstacle File, in either of its layouts. */
export function readObstacles(path: string): Promise<Obstacle[]> {
  return withInputs(path, async (files) => {
    // The 56-day zip holds each obstacle twice: in DOF.DAT, and in its state's file.
    const tall = new Map<string, Obstacle>();
    let records = 0;
    for (const file of files.filter(({ name }) => OBSTACLE_FILE.test(name))) {
      const read = /\.csv$/i.test(file.name) ? readCommaSeparated : readFixedColumns;
      await read(file, (obstacle) => {
        records += 1;
        if (isTall(obstacle)) tall.set(obstacle.id, obstacle);
      });
    }
    if (records === 0) throw new Error(`${path} holds no obstacles in a DOF.CSV or .Dat file`);
    return [...tall.values()];
  });
}
