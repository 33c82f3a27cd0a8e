import { CATEGORY_FACTS } from '@/constants/plateCategories';
import type { Bounds, LatLon } from '@/models/geo';
import type { PackageListing } from '@/models/packages';
import { PLATE_PACKAGE_KINDS } from '@/models/plates';
import { wrap180, wrap360 } from '@/utils/angles';
import { cycleId } from '@/utils/cycles';
import { plateRegion } from '@/utils/plateRegion';
import { readNasrAirports, type SurveyedAirport } from '../database/nasr/survey';
import { sum } from '../georef/leastSquares';
import { withInputs, type InputFile } from '../inputs';
import { withWorkers } from '../workerPool';
import { readMetafile, regionOfState, type Metafile } from './metafile';
import { proceduresOf, type Procedure } from './procedures';
import { publishRegion, type Build, type Entry } from './publishRegion';
import { readSupplement } from './supplement';

export interface PlateSources {
  metafile: string;
  /** A folder or a zip. */
  pdfs: string;
  nasr: string;
  supplement?: string;
  /** Postal codes, with XX for the Pacific. Without it, every state that has a PDF is built. */
  states?: string[];
  out: string;
}

export interface PlatesReport {
  listings: PackageListing[];
  /** PDFs, each counted once however many airports share it. */
  listed: number;
  present: number;
  pages: number;
  georeferenced: number;
  /** A line for each PDF that could not be read. */
  failures: string[];
  /** A line for each approach or diagram that shows no position, with the reason. */
  noPosition: string[];
}

type RegionEntry = Entry & { region: string };

const BOUNDS_MARGIN_DEG = 0.05;

/** Longitudes are counted east from Greenwich, since Alaska and the Pacific cross 180°. */
export function boundsOfAirports(airports: LatLon[]): Bounds | null {
  if (airports.length === 0) return null;
  const lats = airports.map(({ lat }) => lat);
  const lons = airports.map(({ lon }) => wrap360(lon));
  return {
    west: wrap180(Math.min(...lons) - BOUNDS_MARGIN_DEG),
    south: Math.min(...lats) - BOUNDS_MARGIN_DEG,
    east: wrap180(Math.max(...lons) + BOUNDS_MARGIN_DEG),
    north: Math.max(...lats) + BOUNDS_MARGIN_DEG,
  };
}

/** Finds PDFs by name in any letter case. Two of one name are refused, since either could be stale. */
function pdfFinder(files: InputFile[]): (name: string) => InputFile | undefined {
  const byName = new Map<string, InputFile[]>();
  for (const file of files) {
    const key = file.name.toUpperCase();
    byName.set(key, [...(byName.get(key) ?? []), file]);
  }
  return (name) => {
    const [file, twin] = byName.get(name.toUpperCase()) ?? [];
    if (twin) throw new Error(`${name} was found twice: keep only this cycle's`);
    return file;
  };
}

async function listEntries(
  metafile: Metafile,
  surveyed: Map<string, SurveyedAirport>,
  pdfs: InputFile[],
  supplement: InputFile[] | null,
): Promise<RegionEntry[]> {
  const listed = new Map(metafile.airports.map((airport) => [airport.faaId, airport]));
  const entriesOf = (procedures: Procedure[], files: InputFile[]): RegionEntry[] => {
    const findPdf = pdfFinder(files);
    return procedures.flatMap((procedure) => {
      const filed = listed.get(procedure.airportIdent);
      const airport = surveyed.get(procedure.airportIdent);
      const region = filed ? regionOfState(filed.state) : airport && plateRegion(airport);
      const icaoId = filed?.icaoId ?? null;
      return region
        ? { procedure, region, icaoId, airport, files: procedure.pdfs.map(findPdf) }
        : [];
    });
  };
  return [
    ...entriesOf(metafile.airports.flatMap(proceduresOf), pdfs),
    ...(supplement
      ? entriesOf(await readSupplement(supplement, metafile.effectiveAt), supplement)
      : []),
  ];
}

async function publishAll(
  metafile: Metafile,
  entries: RegionEntry[],
  out: string,
): Promise<PlatesReport> {
  const present = new Set(entries.flatMap(({ files }) => files.filter(Boolean))).size;
  if (present === 0) throw new Error('None of the PDFs that the metafile lists was found');
  const edition = {
    cycle: cycleId(metafile.effectiveAt),
    effectiveAt: new Date(metafile.effectiveAt).toISOString(),
    expiresAt: new Date(metafile.expiresAt).toISOString(),
  };
  const listings: PackageListing[] = [];
  const outcomes: Build['outcomes'] = new Map();

  async function publishEach(workers: Build['workers']): Promise<void> {
    for (const region of new Set(entries.map((entry) => entry.region))) {
      for (const kind of PLATE_PACKAGE_KINDS) {
        const own = entries.filter(
          (entry) =>
            entry.region === region &&
            CATEGORY_FACTS[entry.procedure.category].packageKind === kind,
        );
        if (!own.some(({ files }) => files.some(Boolean))) continue;
        const bounds = boundsOfAirports(own.flatMap(({ airport }) => airport ?? []));
        const listing = await publishRegion(
          { out, workers, outcomes },
          { kind, region, ...edition, bounds },
          own,
        );
        if (listing) listings.push(listing);
      }
    }
  }
  await withWorkers(require.resolve('./renderWorker'), publishEach, present);

  const results = [...outcomes.values()];
  const failures = results.flatMap(({ failure }) => failure ?? []).sort();
  if (listings.length === 0) throw new Error(`No PDF could be read. ${failures[0]}`);
  return {
    listings,
    listed: new Set(entries.flatMap(({ procedure }) => procedure.pdfs)).size,
    present,
    pages: sum(results, ({ pages }) => pages),
    georeferenced: sum(results, ({ georeferenced }) => georeferenced),
    failures,
    noPosition: results.flatMap(({ noPosition }) => noPosition ?? []).sort(),
  };
}

/** Publishes a `plates` and a `diagrams` package for each state. A bad PDF does not stop the rest. */
export async function buildPlates(sources: PlateSources): Promise<PlatesReport> {
  const metafile = await readMetafile(sources.metafile);
  const regions = sources.states?.map(regionOfState);
  return withInputs(sources.pdfs, async (pdfs) => {
    const build = async (supplement: InputFile[] | null): Promise<PlatesReport> => {
      const entries = await listEntries(
        metafile,
        await readNasrAirports(sources.nasr),
        pdfs,
        supplement,
      );
      return publishAll(
        metafile,
        entries.filter(({ region }) => regions?.includes(region) ?? true),
        sources.out,
      );
    };
    return sources.supplement ? withInputs(sources.supplement, build) : build(null);
  });
}
