import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { PLATE_PACKAGE_KINDS } from '@/models/plates';
import { cycleId, editionInEffect } from '@/utils/cycles';
import { formatCount, formatWhole } from '@/utils/format';
import { readManifest } from '../../formats/manifestFile';
import { withInputs } from '../inputs';
import { buildPlates } from '../plates/buildPlates';
import { readMetafile, regionOfState, type MetafileAirport } from '../plates/metafile';
import { readSupplement } from '../plates/supplement';
import { packageId } from '../publish';
import { wholePackages, type Run, type Step } from './run';
import type { Scope } from './scope';
import { discard, trying } from './sourceCache';
import { metafileUrl, nasrUrl, plateUrl, supplementUrl } from './sourceUrls';

/** The Chart Supplement's zip, or nothing: plates are published without it. */
async function fetchSupplement({ edition, sources, fail }: Run): Promise<string[]> {
  const start = Date.parse(edition.effectiveAt);
  // It changes with the charts, every second cycle.
  const ownEdition = editionInEffect('sectional', start);
  try {
    const zip = await sources.fetch(supplementUrl(ownEdition), ownEdition);
    await trying([zip], () => withInputs(zip, (files) => readSupplement(files, start)));
    return [zip];
  } catch (error) {
    fail('Chart Supplement', error);
    return [];
  }
}

/** A region may have no diagrams, but each package that it does have must be whole. */
async function isRegionPublished({ out, edition }: Run, region: string): Promise<boolean> {
  const ids = PLATE_PACKAGE_KINDS.map((kind) => packageId({ kind, region, cycle: edition.cycle }));
  const isOwn = ({ id }: { id: string }): boolean => ids.includes(id);
  const listed = readManifest(out).packages.filter(isOwn);
  return listed.length > 0 && (await wholePackages(out, isOwn)).length === listed.length;
}

interface Indexes {
  metafile: string;
  supplement(): Promise<string[]>;
}

function regionStep(
  run: Run,
  { metafile, supplement }: Indexes,
  region: string,
  airports: MetafileAirport[],
): Step {
  const { out, edition, sources, say, fail } = run;
  const facts = { kind: 'plates', region, cycle: edition.cycle } as const;
  const name = `Plates ${region}`;
  // This file marks packages that were built with PDFs missing, and says how many that build had.
  const mark = join(out, `.incomplete-${packageId(facts)}`);

  async function work(): ReturnType<Step['work']> {
    const isPublished = await isRegionPublished(run, region);
    if (isPublished && !existsSync(mark)) return [];
    const names = new Set(airports.flatMap(({ records }) => records.map(({ pdf }) => pdf)));
    const urls = [...names].map((pdf) => plateUrl(edition, pdf));
    const pdfs = await sources.fetchExisting(`${region} plates`, urls, edition);
    if (pdfs.length === 0) throw new Error("none of its PDFs is on the FAA's server");
    if (pdfs.length < names.size) {
      fail(name, `the FAA's server lacks ${formatCount(names.size - pdfs.length, 'PDF')}`);
    }
    const books = await supplement();
    const found = pdfs.length + books.length;
    if (isPublished && found <= Number(await readFile(mark, 'utf8'))) return [];

    const nasr = await sources.fetch(nasrUrl(edition), edition);
    const inputs = { metafile, nasr, pdfs: dirname(pdfs[0]), supplement: books.at(0) };
    await writeFile(mark, '0');
    const report = await trying(pdfs, () =>
      buildPlates({ ...inputs, states: [airports[0].state], out }),
    );

    const unreadable = pdfs.filter((path) =>
      report.failures.some((line) => line.startsWith(`${basename(path)} `)),
    );
    await discard(unreadable);
    const used = found - unreadable.length;
    await (used === names.size + 1 ? rm(mark) : writeFile(mark, String(used)));

    for (const line of report.failures) say(`Left out ${line}`);
    if (report.failures.length > 0) {
      fail(name, `${formatCount(report.failures.length, 'PDF')} could not be read`);
    }
    say(
      `${region}: ${formatWhole(report.present)} of ${formatCount(report.listed, 'PDF')}, ` +
        `${formatCount(report.pages, 'page')}, ${formatWhole(report.georeferenced)} georeferenced`,
    );
    return report.listings;
  }
  return { name, work };
}

/** A step for each state in scope, which publishes its plates, diagrams and Supplement pages. */
export async function plateSteps(
  run: Run,
  wantsAirport: NonNullable<Scope['wantsAirport']>,
): Promise<Step[]> {
  const path = await run.sources.fetch(metafileUrl(run.edition), run.edition);
  const airports = await trying([path], async () => {
    const metafile = await readMetafile(path);
    const cycle = cycleId(metafile.effectiveAt);
    if (cycle !== run.edition.cycle) throw new Error(`the FAA's index is of cycle ${cycle}`);
    return metafile.airports;
  });
  const surveyed = await run.airports();
  const wanted = airports.filter(({ faaId }) => wantsAirport(surveyed.get(faaId)));
  let books: Promise<string[]> | undefined;
  const indexes: Indexes = {
    metafile: path,
    supplement: () => (books ??= fetchSupplement(run)),
  };
  return [...new Set(wanted.map(({ state }) => regionOfState(state)))].map((region) =>
    regionStep(
      run,
      indexes,
      region,
      airports.filter(({ state }) => regionOfState(state) === region),
    ),
  );
}
