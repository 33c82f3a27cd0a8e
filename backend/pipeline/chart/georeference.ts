import { fromFile, type GeoTIFFImage } from 'geotiff';
import proj4 from 'proj4';
import sharp from 'sharp';
import type { GroundProjection } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { coordinateSystem } from './coordinateSystem';

const PIXEL_IS_POINT = 2;

/** Its plane is the image, with (0, 0) at the outer corner of the first pixel. */
export interface Georeference extends GroundProjection {
  width: number;
  height: number;
}

interface Header {
  width: number;
  height: number;
  keys: Record<string, number>;
  /** East is a·x + b·y + c and north is d·x + e·y + f. IFR sheets are rotated, so all six matter. */
  affine: number[];
}

async function readAffine({ fileDirectory }: GeoTIFFImage): Promise<number[] | null> {
  const matrix = await fileDirectory.loadValue('ModelTransformation');
  if (matrix) return [0, 1, 3, 4, 5, 7].map((index) => matrix[index]);
  const scale = await fileDirectory.loadValue('ModelPixelScale');
  const tiepoint = await fileDirectory.loadValue('ModelTiepoint');
  if (!scale || !tiepoint) return null;
  const [x, y, , east, north] = tiepoint;
  return [scale[0], 0, east - x * scale[0], 0, -scale[1], north + y * scale[1]];
}

export function georeferenceFrom({ width, height, keys, affine }: Header): Georeference {
  const system = coordinateSystem((name) => keys[`${name}GeoKey`]);
  const projection = proj4(system);
  const [a, b, c, d, e, f] = affine;
  const determinant = a * e - b * d;
  const shift = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  return {
    width,
    height,
    toPlane({ lat, lon }) {
      const [east, north] =
        system === 'EPSG:4326' ? [c + wrap180(lon - c), lat] : projection.forward([lon, lat]);
      return {
        x: (e * (east - c) - b * (north - f)) / determinant + shift,
        y: (a * (north - f) - d * (east - c)) / determinant + shift,
      };
    },
    toGround(point) {
      const [x, y] = [point.x - shift, point.y - shift];
      const [lon, lat] = projection.inverse([a * x + b * y + c, d * x + e * y + f]);
      return { lat, lon: wrap180(lon) };
    },
  };
}

/** Null for a plain picture. */
export async function readGeoreference(path: string): Promise<Georeference | null> {
  const refuse = (cause: unknown): never => {
    throw new Error('it is damaged, or not a TIFF', { cause });
  };
  // libtiff checks the file's structure. geotiff does not, and reads past its end as zeros.
  await sharp(path, { limitInputPixels: false, failOn: 'error' }).metadata().catch(refuse);
  const tiff = await fromFile(path).catch(refuse);
  try {
    const image = await tiff.getImage();
    const keys: Header['keys'] | null = image.getGeoKeys();
    const affine = await readAffine(image);
    if (!keys || !affine) return null;
    return georeferenceFrom({ width: image.getWidth(), height: image.getHeight(), keys, affine });
  } finally {
    await tiff.close();
  }
}
