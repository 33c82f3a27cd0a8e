import { readFileSync, statSync } from 'node:fs';
import type { PickedFile } from '@/models/documents';
import type { Route } from '@/models/flightRoute';
import { pointName } from '@/services/activePoint/pointName';
import { MAX_ROUTE_FILE_BYTES } from '@/services/routeFiles/readRouteFile';
import { distanceNm } from '@/utils/geodesy';
import { pathLengthNm } from '@/utils/legs';
import type { AskVerb } from './verb';

const tenths = (nm: number): number => Number(nm.toFixed(1));

const describe = ({ text, points }: Route): object => ({
  text,
  distanceNm: tenths(pathLengthNm(points)),
  points: points.map((point, index) => ({
    ident: point.waypoint?.ident ?? null,
    name: pointName(point),
    kind: point.waypoint?.kind ?? 'position',
    lat: point.lat,
    lon: point.lon,
    via: point.via?.name ?? null,
    legNm: index > 0 ? tenths(distanceNm(points[index - 1], point)) : null,
    meaFt: point.meaFt ?? null,
  })),
});

function fileAt(path: string): PickedFile {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found?.isFile()) throw new Error(`There is no file at ${path}`);
  const { size } = found;
  return { name: path, size, bytes: size > MAX_ROUTE_FILE_BYTES ? null : readFileSync(path) };
}

export const route: AskVerb = {
  name: 'route',
  description:
    'Reads a route as a pilot types it, or the path of a .fpl or .gpx file, and gives its points and length',
  needs: ['database'],
  async answer(question, app) {
    if (/\.(fpl|gpx)$/i.test(question)) {
      const { route: opened, ...rest } = await app.routeFiles.read(fileAt(question));
      return { ...describe(opened), ...rest, marks: [] };
    }
    const reading = await app.routeReader.read(question);
    const marks = reading.words
      .filter(({ problem, note }) => problem ?? note)
      .map(({ text, start, problem, note }) => ({ word: text, start, problem, note }));
    return reading.route
      ? { ...describe(reading.route), marks }
      : { problem: reading.problem, marks };
  },
};
