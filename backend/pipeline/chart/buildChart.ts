import { statSync } from 'node:fs';
import { KIND_LIFETIME_DAYS, KIND_NAMES } from '@/constants/packageKinds';
import type { PackageListing } from '@/models/packages';
import { boundsOverlap } from '@/utils/bounds';
import { editionInEffect, type Edition } from '@/utils/cycles';
import { sheetOfFile, sheetsNamed, type CatalogSheet, type SheetLayout } from '../catalog/catalog';
import { ntsLayoutOfFile } from '../catalog/nts';
import { packageId } from '../publish';
import { editionFrom, editionInMetadata } from './chartDates';
import {
  publishSheets,
  publishTileFolder,
  type ChartEdition,
  type ChartKind,
} from './publishChart';
import { stemOf, withSheetSources, type SheetSource } from './sheetSources';

// The FAA zips these with its terminal area charts. None is for navigation.
const NOT_A_CHART = /[ _](FLY|Graphic|Planning Charts?)\.tiff?$/i;

export interface ChartRequest {
  /** A GeoTIFF, a zip of them, or a folder of z/x/y tiles. */
  input: string;
  kind: ChartKind;
  region: string;
  /** The edition's first day, as it was typed. */
  effective?: string;
  out: string;
  now: number;
}

function editionOf({ kind, effective, now }: ChartRequest, name: string, metadata = ''): Edition {
  const stated = editionInMetadata(kind, metadata);
  const given = effective === undefined ? null : editionFrom(kind, effective);
  if (stated && given && stated.effectiveAt !== given.effectiveAt) {
    const day = stated.effectiveAt.slice(0, 10);
    throw new Error(`The FAA dates ${name} from ${day}, but --effective says ${effective}`);
  }
  const edition = stated ?? given;
  if (edition) return edition;
  if (KIND_LIFETIME_DAYS[kind] === null) return editionInEffect(kind, now);
  throw new Error(`${name} has no .htm with its dates: give --effective YYYY-MM-DD`);
}

/** Refuses the name of another sheet of its kind, or of a charted place that it does not overlap. */
function mayBeNamed(sheet: CatalogSheet, region: string): boolean {
  const namesakes = sheetsNamed(region);
  if (namesakes.some(({ kind }) => kind === sheet.kind)) return namesakes.includes(sheet);
  return (
    namesakes.length === 0 || namesakes.some(({ bounds }) => boundsOverlap(bounds, sheet.bounds))
  );
}

function planSheet(
  request: ChartRequest,
  { name, metadata }: SheetSource,
  isAlone: boolean,
): { chart: ChartEdition; layout?: SheetLayout } {
  const { kind } = request;
  const named = sheetsNamed(request.region).find((sheet) => isAlone && sheet.kind === kind);
  const byFile = sheetOfFile(name);
  // An inset shares its sheet's file, and is told from it by its name.
  const known = !byFile || byFile.file === named?.file ? named : byFile;
  const region = isAlone ? request.region : (known?.region ?? `${request.region} ${stemOf(name)}`);
  if (known && !(known.kind === kind && mayBeNamed(known, region))) {
    throw new Error(
      `${name} is ${KIND_NAMES[known.kind]} ${known.region}, not ${KIND_NAMES[kind]} ${region}`,
    );
  }
  return {
    chart: { kind, region, ...editionOf(request, name, metadata) },
    layout: kind === 'canadaTopo' ? ntsLayoutOfFile(name) : known,
  };
}

/** Publishes one package for each sheet of the input. */
export async function buildChart(request: ChartRequest): Promise<PackageListing[]> {
  const { input, kind, region, out } = request;
  // A name that cannot be published is refused before the slow work.
  packageId({ kind, region, cycle: '' });
  if (statSync(input, { throwIfNoEntry: false })?.isDirectory()) {
    return [await publishTileFolder(out, { kind, region, ...editionOf(request, input) }, input)];
  }

  return withSheetSources(input, async (all) => {
    const sources = all.filter(({ name }) => !NOT_A_CHART.test(name));
    if (sources.length === 0) throw new Error(`${input} holds no GeoTIFF of a chart`);
    const plans = sources.map((source) => ({
      source,
      ...planSheet(request, source, sources.length === 1),
    }));
    const listings: PackageListing[] = [];
    for (const { source, chart, layout } of plans) {
      listings.push(
        await publishSheets(out, chart, async (scratch) => [
          { name: source.name, path: await source.place(scratch), layout },
        ]),
      );
    }
    return listings;
  });
}
