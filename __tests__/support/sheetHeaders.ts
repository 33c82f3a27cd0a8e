import { readFileSync } from 'node:fs';
import { georeferenceFrom } from '../../backend/pipeline/chart/georeference';
import { realData } from './realData';

function geoKeys(proj: string) {
  const value = (name: string) => Number(new RegExp(`\\+${name}=(\\S+)`).exec(proj)![1]);
  return {
    ProjCoordTransGeoKey: 8,
    ProjStdParallel1GeoKey: value('lat_1'),
    ProjStdParallel2GeoKey: value('lat_2'),
    ProjFalseOriginLatGeoKey: value('lat_0'),
    ProjFalseOriginLongGeoKey: value('lon_0'),
    ProjFalseOriginEastingGeoKey: value('x_0'),
    ProjFalseOriginNorthingGeoKey: value('y_0'),
  };
}

/** The headers of the FAA's real sheets, each with the image that the pipeline makes of it. */
export const sheetHeaders = () =>
  readFileSync(realData('raster/charts/sheet-headers.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => {
      const { file, size, proj, transform, checks } = JSON.parse(line);
      const [c, a, b, f, d, e] = transform;
      const imageWith = ({ east = 0, north = 0, keys = {} }) =>
        georeferenceFrom({
          width: size[0],
          height: size[1],
          keys: { ...geoKeys(proj), ...keys },
          affine: [a, b, c + east, d, e, f + north],
        });
      return { file, checks, image: imageWith({}), imageWith, metresPerPixel: Math.hypot(a, d) };
    });
