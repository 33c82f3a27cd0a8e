import { existsSync } from 'node:fs';
import type { Bounds } from '@/models/geo';
import type { PackageListing } from '@/models/packages';
import { lonSpan } from '@/utils/bounds';
import { errorMessage } from '@/utils/errorMessage';
import { packageId } from '../publish';
import { footprintOf } from './footprint';
import { openHgt } from './hgt';
import { publishTerrain, type TerrainEdition } from './publishTerrain';
import { degreeGrid, type Survey } from './survey';

const WIDEST_DEG = 170;

export interface TerrainRequest extends TerrainEdition {
  inputs: string[];
  /** Cells for which the survey has no file because they are all sea. Other gaps stay unknown. */
  seaCells?: Bounds[];
}

async function openByExtension(path: string): Promise<Survey> {
  if (!existsSync(path)) throw new Error('it does not exist');
  if (/\.(hgt|hgt\.gz|zip)$/i.test(path)) return openHgt(path);
  // The TIFF and projection libraries are slow to load.
  if (/\.tiff?$/i.test(path)) return (await import('./elevationTiff')).openElevationTiff(path);
  throw new Error('it is not a .hgt, .hgt.gz, .zip or .tif file');
}

async function openSurvey(path: string): Promise<Survey> {
  const refuse = (cause: unknown): never => {
    throw new Error(`${path} cannot be read as terrain: ${errorMessage(cause)}`, { cause });
  };
  try {
    const survey = await openByExtension(path);
    if (!(lonSpan(footprintOf(survey)) <= WIDEST_DEG)) {
      throw new Error(`it is over ${WIDEST_DEG}° wide: cut it into smaller files`);
    }
    return { ...survey, read: () => survey.read().catch(refuse) };
  } catch (cause) {
    return refuse(cause);
  }
}

export async function buildTerrain({
  inputs,
  seaCells = [],
  ...edition
}: TerrainRequest): Promise<PackageListing> {
  // A region that cannot name a package is refused before the work, not after it.
  packageId({ kind: 'terrain', region: edition.region, cycle: '' });
  const surveys = seaCells.map((cell): Survey => ({
    ...degreeGrid(cell, 1, 1),
    read: async () => new Int16Array(1),
  }));
  for (const path of inputs) surveys.push(await openSurvey(path));
  return publishTerrain(surveys, edition);
}
