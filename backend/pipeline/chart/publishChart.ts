import { KIND_NAMES } from '@/constants/packageKinds';
import type { ChartLayer, PackageListing } from '@/models/packages';
import { boundsOverlap } from '@/utils/bounds';
import { boundsOfPlaces } from '@/utils/boundsOfPlaces';
import type { Edition } from '@/utils/cycles';
import { sheetsNamed } from '../catalog/catalog';
import { withScratch } from '../scratch';
import { publishTiles } from '../tileArchive';
import { misplaced } from './checkPlace';
import { cutSheets } from './cutSheets';
import { openSheet, type Sheet, type SheetFile } from './sheet';
import { openTileFolder } from './tileFolder';

export type ChartKind = Exclude<ChartLayer, 'terrain'>;

export interface ChartEdition extends Edition {
  kind: ChartKind;
  region: string;
}

// The second sentence is the wording that the licence asks for.
const NRCAN_CREDIT =
  'Natural Resources Canada. Contains information licensed under the Open Government Licence – Canada.';

const creditOf = ({ kind }: ChartEdition): { credit?: string } =>
  kind === 'canadaTopo' ? { credit: NRCAN_CREDIT } : {};

const labelOf = ({ kind, region }: ChartEdition): string => `${KIND_NAMES[kind]} ${region}`;

/** Publishes GeoTIFFs as one package. `gather` may put them in the scratch folder that it is given. */
export function publishSheets(
  out: string,
  chart: ChartEdition,
  gather: (scratch: string) => Promise<SheetFile[]>,
): Promise<PackageListing> {
  return withScratch(async (scratch) => {
    const files = await gather(scratch);
    const sheets: Sheet[] = [];
    for (const file of files) sheets.push(await openSheet(file, scratch));

    const bounds = boundsOfPlaces(
      sheets.flatMap(({ face: { bounds: box } }) => [
        { lat: box.south, lon: box.west },
        { lat: box.north, lon: box.east },
      ]),
    );
    const hasCollar = files.some(({ layout }) => !layout?.face);
    const facts = {
      ...chart,
      ...creditOf(chart),
      bounds,
      ...(sheets.length === 1 && { outline: sheets[0].face.outline }),
      metresPerPixel: Math.min(...sheets.map(({ face }) => face.metresPerPixel)),
      ...(hasCollar && { beneath: true }),
    };
    return publishTiles(out, facts, (addTile) => cutSheets(labelOf(chart), sheets, addTile));
  });
}

export async function publishTileFolder(
  out: string,
  chart: ChartEdition,
  folder: string,
): Promise<PackageListing> {
  const { bounds, copy } = await openTileFolder(folder);
  const known = sheetsNamed(chart.region).find(({ kind }) => kind === chart.kind);
  if (known && !boundsOverlap(bounds, known.bounds)) {
    throw new Error(`${folder} cannot be used: ${misplaced(bounds, known)}`);
  }
  const facts = { ...chart, ...creditOf(chart), bounds };
  return publishTiles(out, facts, (addTile) => copy(labelOf(chart), addTile));
}
