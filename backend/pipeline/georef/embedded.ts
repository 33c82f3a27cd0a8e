import { PDFArray, PDFDict, PDFHexString, PDFName, PDFNumber, PDFString } from 'pdf-lib';
import type { Lambert, Placement } from '@/models/plates';
import { lambertProjection } from '@/utils/lambert';
import { parsePdf } from '../plates/pdf/checkWhole';
import { fitAffine, miss, type Pair } from './leastSquares';

export type Transform = Pick<Placement, 'lambert' | 'toPage'>;

const MOST_MISS_PT = 0.1;
// Known by its radius and flattening, since it goes by several names. WGS 84 differs by 0.1 mm.
const GRS_80 = /,\s*6378137(\.0*)?\s*,\s*298\.25722/;

function numbersAt(dictionary: PDFDict, key: string): number[] {
  const array = dictionary.lookup(PDFName.of(key), PDFArray);
  return array.asArray().map((_, index) => array.lookup(index, PDFNumber).asNumber());
}

function lambertIn(wkt: string): Lambert {
  if (!/Lambert_Conformal_Conic/i.test(wkt) || !GRS_80.test(wkt)) {
    throw new Error('its embedded projection is not a Lambert conic on NAD 83 or WGS 84');
  }
  const parameter = (name: string): number =>
    Number(new RegExp(`"${name}"\\s*,([^\\]]+)`, 'i').exec(wkt)?.[1]);
  return {
    originLat: parameter('Latitude_Of_Origin'),
    originLon: parameter('Central_Meridian'),
    parallels: [parameter('Standard_Parallel_1'), parameter('Standard_Parallel_2')],
  };
}

/** The georeferencing that the FAA stores in the first page's viewport, if there is any. */
export async function readEmbedded(pdf: Buffer): Promise<Transform | null> {
  const document = await parsePdf(pdf);
  const page = document.getPage(0);
  const viewports = page.node.lookupMaybe(PDFName.of('VP'), PDFArray);
  const [found, second] = (viewports?.asArray() ?? []).flatMap((entry) => {
    const viewport = document.context.lookup(entry, PDFDict);
    const measure = viewport.lookupMaybe(PDFName.of('Measure'), PDFDict);
    return measure?.has(PDFName.of('GPTS')) ? [{ viewport, measure }] : [];
  });
  if (!found) return null;
  if (second) throw new Error('it has more than one georeferenced area');
  if (page.getRotation().angle % 360 !== 0) throw new Error('its page is stored rotated');

  const system = found.measure.lookup(PDFName.of('GCS'), PDFDict);
  const lambert = lambertIn(system.lookup(PDFName.of('WKT'), PDFString, PDFHexString).decodeText());
  const conic = lambertProjection(lambert);
  const paper = page.getCropBox();
  const [left, bottom, right, top] = numbersAt(found.viewport, 'BBox');
  const fractions = numbersAt(found.measure, 'LPTS');
  const places = numbersAt(found.measure, 'GPTS');
  const pairs = Array.from({ length: places.length / 2 }, (_, index): Pair => [
    conic.toPlane({ lat: places[2 * index], lon: places[2 * index + 1] }),
    {
      x: left + fractions[2 * index] * (right - left) - paper.x,
      y: paper.y + paper.height - (bottom + fractions[2 * index + 1] * (top - bottom)),
    },
  ]);
  const toPage = fitAffine(pairs);
  // Three points always fit. The fourth shows whether the projection was read rightly.
  if (pairs.length < 4 || !pairs.every((pair) => miss(toPage, pair) <= MOST_MISS_PT)) {
    throw new Error('its embedded control points disagree with each other');
  }
  return { lambert, toPage };
}
