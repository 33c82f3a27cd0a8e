import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import { realData } from './realData';

export const probeFile = () => JSON.parse(readFileSync(realData('airspace/probes.json'), 'utf8'));

export const featuresOf = (name: string) =>
  JSON.parse(gunzipSync(readFileSync(realData(`airspace/${name}`))).toString()).features;

/** Whether the database should hold a row of the `class`, `sua` or `boundary` file. */
export const isWanted = (file: string, { LOCAL_TYPE, TYPE_CODE, NAME }) =>
  file === 'sua' ||
  TYPE_CODE === 'SATA' ||
  /^(CLASS_([BCD]|E[234])|MODE C)$/.test(LOCAL_TYPE) ||
  /D SAIPAN|POINT ROBERTS\)/.test(NAME);

/** The FAA's own outlines, untouched. */
export const faaFeatures = () =>
  Object.entries<string>(probeFile().files).flatMap(([file, name]) =>
    featuresOf(name).filter(({ properties }) => isWanted(file, properties)),
  );

/** Flatbush with turf's point-in-polygon. */
export function referenceLookup(features) {
  const index = new Flatbush(features.length);
  for (const { geometry } of features) {
    const corners = geometry.coordinates.flat();
    const [lons, lats] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
    index.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
  }
  index.finish();
  return ({ lat, lon }) =>
    index
      .search(lon, lat, lon, lat, (at) => booleanPointInPolygon([lon, lat], features[at]))
      .map((at) => features[at]);
}
