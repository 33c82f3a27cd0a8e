import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import type { Bounds, LatLon, LonLatRing, Point } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { boundsOfPlaces } from '@/utils/boundsOfPlaces';
import { greatCirclePoints } from '@/utils/geodesy';
import { nameKey } from '../../formats/nameKey';

export type FaaChartKind = 'sectional' | 'tac' | 'wac' | 'ifrLow' | 'ifrHigh';

/** Corners joined by lines that are straight on the paper. */
export type Shape = { places: LatLon[] } | { pixels: Point[] };

/** A point of an inset: where its sheet's own georeferencing puts it, and the place that it is. */
export interface InsetTie {
  printedAt: LatLon;
  shows: LatLon;
}

/** What is known of a printed sheet before its file is opened. */
export interface SheetLayout {
  /** The box of its face, or only the area that it serves where the face is not given in degrees. */
  bounds: Bounds;
  /** The face on the ground, to within a few miles, where it is given in degrees. */
  outline?: LonLatRing;
  /** The map inside the neatline. Null where its edges are unknown. */
  face: Shape | null;
  /** The neatline in the whole sheet's pixels. IFR sheets barely overlap, so they need it exactly. */
  frame?: Point[];
  /** The ground at each corner of the frame, where a real sheet's header has given it. */
  exactCorners?: LatLon[];
  /** Set where this is an inset that is printed on another sheet. */
  insetOf?: { sheet: SheetLayout; ties: InsetTie[] };
  /** Printed over the face, but not a picture of the ground there. */
  insets: Shape[];
  /** Its neighbors do not overlap it, so any trim would leave a gap. */
  meetsEdgeToEdge?: boolean;
}

export interface CatalogSheet extends SheetLayout {
  kind: FaaChartKind;
  region: string;
  /** The names of the FAA's zip and of the GeoTIFF in it, without extensions. */
  zip: string;
  file: string;
}

// A chord this long strays 7 m from its parallel.
const PARALLEL_STEP_DEG = 0.25;
const OUTLINE_STEPS = 8;

const readTable = (name: string): Record<string, string>[] =>
  parse(readFileSync(join(__dirname, name)), { columns: true });

const pairs = (text: string): number[][] =>
  text.split('; ').map((pair) => pair.split(' ').map(Number));

const placesIn = (text: string): LatLon[] => pairs(text).map(([lon, lat]) => ({ lon, lat }));

function pixelsIn(text: string): Point[] {
  const corners = pairs(text).map(([x, y]) => ({ x, y }));
  const [first, last] = corners;
  if (corners.length > 2) return corners;
  return [first, { x: last.x, y: first.y }, last, { x: first.x, y: last.y }];
}

/** Adds corners to each side that runs along one of the parallels, which are arcs on the paper. */
export function alongParallels(corners: LatLon[], parallels: number[]): LatLon[] {
  return corners.flatMap((from, index) => {
    const to = corners[(index + 1) % corners.length];
    if (from.lat !== to.lat || !parallels.includes(from.lat)) return from;
    const span = wrap180(to.lon - from.lon);
    const steps = Math.max(4, Math.ceil(Math.abs(span) / PARALLEL_STEP_DEG));
    return Array.from({ length: steps }, (_, step) => ({
      lat: from.lat,
      lon: wrap180(from.lon + (span * step) / steps),
    }));
  });
}

function faceOf(
  row: Record<string, string>,
): Pick<SheetLayout, 'bounds' | 'outline' | 'face' | 'frame' | 'exactCorners'> {
  const frame = row.frame ? pixelsIn(row.frame) : undefined;
  const area = row.area ? { bounds: boundsOfPlaces(placesIn(row.area)) } : undefined;
  if (area && !row.corners) return { ...area, face: frame ? { pixels: frame } : null, frame };
  const places = alongParallels(placesIn(row.corners), row.parallel ? [Number(row.parallel)] : []);
  // A straight line on a Lambert chart is close to a great circle.
  const edge = places.flatMap((from, index) =>
    greatCirclePoints(from, places[(index + 1) % places.length], OUTLINE_STEPS).slice(0, -1),
  );
  const outline: LonLatRing = edge.map(({ lon, lat }) => [lon, lat]);
  return {
    ...(area ?? { bounds: boundsOfPlaces(edge), outline }),
    face: { places },
    frame,
    exactCorners: row.exact === 'yes' ? places : undefined,
  };
}

const sheetRows = readTable('sheets.csv');
const insetRows = readTable('insets.csv');
const tieRows = readTable('insetTies.csv');

/** The first row of a file is the sheet itself, and any other is an inset of it. */
function layoutOf(row: Record<string, string>): SheetLayout {
  const [first] = sheetRows.filter(({ file }) => file === row.file);
  if (row !== first) {
    const ties = tieRows
      .filter(({ region }) => region === row.region)
      .map((tie) => ({ printedAt: placesIn(tie['printed at'])[0], shows: placesIn(tie.shows)[0] }));
    return { ...faceOf(row), insets: [], insetOf: { sheet: layoutOf(first), ties } };
  }
  const insets = insetRows
    .filter(({ file }) => file === row.file)
    .map(({ unit, corners }) =>
      unit === 'pixels' ? { pixels: pixelsIn(corners) } : { places: placesIn(corners) },
    );
  return { ...faceOf(row), insets };
}

export const CATALOG: CatalogSheet[] = sheetRows.map((row) => ({
  kind: row.kind as FaaChartKind,
  region: row.region,
  zip: row.zip,
  file: row.file,
  ...layoutOf(row),
}));

/** A file may carry more words after the FAA's name, as "St_Louis_SEC_northwest.tif" does. */
export function sheetOfFile(fileName: string): CatalogSheet | undefined {
  const key = `${nameKey(fileName)} `;
  return CATALOG.filter((sheet) => !sheet.insetOf && key.startsWith(`${nameKey(sheet.file)} `))
    .sort((a, b) => a.file.length - b.file.length)
    .pop();
}

export function sheetsNamed(region: string): CatalogSheet[] {
  const letters = (name: string): string => nameKey(name).replaceAll(' ', '');
  return CATALOG.filter((sheet) => letters(sheet.region) === letters(region));
}
