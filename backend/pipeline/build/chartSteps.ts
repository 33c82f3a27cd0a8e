import { basename } from 'node:path';
import { KIND_NAMES } from '@/constants/packageKinds';
import type { PackageListing } from '@/models/packages';
import { editionInEffect, type Edition } from '@/utils/cycles';
import { formatUtcDay } from '@/utils/format';
import type { CatalogSheet } from '../catalog/catalog';
import { ntsLayoutOfFile, SHEETS_IN_NTS_AREA } from '../catalog/nts';
import { editionInMetadata } from '../chart/chartDates';
import { publishSheets } from '../chart/publishChart';
import type { SheetFile } from '../chart/sheet';
import { stemOf, withSheetSources } from '../chart/sheetSources';
import { nameKey } from '../../formats/nameKey';
import { isPublished, wholePackages, type Run, type Step } from './run';
import { trying, usingUp } from './sourceCache';
import { chartZipUrl, toporamaUrl } from './sourceUrls';

function publishFromZip(
  out: string,
  zip: string,
  sheet: CatalogSheet,
  edition: Edition,
): Promise<PackageListing> {
  const { kind, region, file } = sheet;
  return withSheetSources(zip, (sources) => {
    const source = sources.find(({ name }) => nameKey(stemOf(name)) === nameKey(file));
    if (!source) throw new Error(`${basename(zip)} holds no ${file}.tif`);
    const stated = editionInMetadata(kind, source.metadata) ?? edition;
    if (stated.effectiveAt !== edition.effectiveAt) {
      const [found, wanted] = [stated, edition].map(({ effectiveAt }) => formatUtcDay(effectiveAt));
      throw new Error(`${source.name} is the edition of ${found}, not of ${wanted}`);
    }
    return publishSheets(out, { kind, region, ...stated }, async (scratch) => [
      { name: source.name, path: await source.place(scratch), layout: sheet },
    ]);
  });
}

export function faaChartStep(run: Run, sheet: CatalogSheet): Step {
  const edition = editionInEffect(sheet.kind, Date.parse(run.edition.effectiveAt));
  return {
    name: `${KIND_NAMES[sheet.kind]} ${sheet.region}`,
    async work() {
      if (await isPublished(run.out, { ...sheet, ...edition })) return [];
      const zip = await run.sources.fetch(chartZipUrl(sheet, edition), edition);
      return [await trying([zip], () => publishFromZip(run.out, zip, sheet, edition))];
    },
  };
}

function unzipToporama(zip: string, scratch: string): Promise<SheetFile> {
  const name = basename(zip);
  return withSheetSources(zip, async (sources) => {
    if (sources.length !== 1) throw new Error(`${name} does not hold exactly one GeoTIFF`);
    return { name, path: await sources[0].place(scratch), layout: ntsLayoutOfFile(name) };
  });
}

/** One package from the 1:50,000 sheets of a map area. Sheets over open water do not exist. */
export function canadaTopoStep({ out, now, edition, sources }: Run, areaName: string): Step {
  const kind = 'canadaTopo';
  const region = `NTS ${areaName}`;
  const name = `${KIND_NAMES[kind]} ${region}`;
  return {
    name,
    async work() {
      const published = await wholePackages(
        out,
        (other) => other.kind === kind && other.region === region,
      );
      if (published.length > 0) return [];
      const urls = Array.from({ length: SHEETS_IN_NTS_AREA }, (_, index) =>
        toporamaUrl(areaName, index + 1),
      );
      const zips = await sources.fetchExisting(name, urls, edition);
      if (zips.length === 0) throw new Error('Natural Resources Canada has no sheet there');
      const publish = (): Promise<PackageListing> =>
        publishSheets(out, { kind, region, ...editionInEffect(kind, now) }, async (scratch) => {
          const files: SheetFile[] = [];
          for (const zip of zips) files.push(await unzipToporama(zip, scratch));
          return files;
        });
      return [await usingUp(zips, publish)];
    },
  };
}
