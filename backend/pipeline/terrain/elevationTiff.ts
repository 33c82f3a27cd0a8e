import { fromFile, type GeoTIFFImage } from 'geotiff';
import { formatWhole } from '@/utils/format';
import { readGeoreference } from '../chart/georeference';
import { VOID_POST, type Survey } from './survey';

// A 1/3" cell from the USGS has 117 million.
const MOST_POSTS = 150_000_000;
const METRE_CODE = 9001;

async function withImage<Result>(
  path: string,
  use: (image: GeoTIFFImage) => Result | Promise<Result>,
): Promise<Result> {
  const tiff = await fromFile(path);
  try {
    return await use(await tiff.getImage());
  } finally {
    await tiff.close();
  }
}

function checkIsElevation(image: GeoTIFFImage): void {
  if (image.getSamplesPerPixel() !== 1 || image.getBitsPerSample() < 16) {
    throw new Error('it is a picture, not one band of heights');
  }
  if ((image.getGeoKeys()?.VerticalUnitsGeoKey ?? METRE_CODE) !== METRE_CODE) {
    throw new Error('its heights are not in metres');
  }
  if (image.getWidth() * image.getHeight() > MOST_POSTS) {
    throw new Error(`it has over ${formatWhole(MOST_POSTS)} heights: cut it into smaller files`);
  }
}

async function readPosts(image: GeoTIFFImage): Promise<Int16Array> {
  const values = await image.readRasters({ interleave: true });
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  const posts = new Int16Array(values.length).fill(VOID_POST);
  for (let at = 0; at < posts.length; at++) {
    const metres = Math.round(values[at]);
    // A file that states no no-data value marks a void with NaN, or a height too large for 16 bits.
    if (Math.fround(values[at]) !== noData && Math.abs(metres) < 2 ** 15) posts[at] = metres;
  }
  return posts;
}

export async function openElevationTiff(path: string): Promise<Survey> {
  const georeference = await readGeoreference(path);
  if (!georeference) throw new Error('it has no georeferencing');
  await withImage(path, checkIsElevation);
  return { ...georeference, read: () => withImage(path, readPosts) };
}
