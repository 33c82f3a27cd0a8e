import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { cycleId, editionInEffect } from '@/utils/cycles';
import { formatCount, formatWhole } from '@/utils/format';
import { buildPlates } from '../plates/buildPlates';
import { readMetafile, regionOfState, type MetafileAirport } from '../plates/metafile';
import { packageId } from '../publish';
import { isPublished, type Run, type Step } from './run';
import type { Scope } from './scope';
import { discard, trying } from './sourceCache';
import { metafileUrl, nasrUrl, plateUrl, supplementUrl } from './sourceUrls';

function regionStep(run: Run, metafile: string, region: string, airports: MetafileAirport[]): Step {
  const { out, edition, sources, say } = run;
  const facts = { kind: 'plates', region, cycle: edition.cycle } as const;
  // The Chart Supplement changes with the charts, every second cycle.
  const supplementEdition = editionInEffect('sectional', Date.parse(edition.effectiveAt));
  // It exists until the packages are built from every file, and says how many the last build had.
  const mark = join(out, `.incomplete-${packageId(facts)}`);

  async function work(): ReturnType<Step['work']> {
    if (isPublished(out, facts) && !existsSync(mark)) return [];
    const names = new Set(airports.flatMap(({ records }) => records.map(({ pdf }) => pdf)));
    const urls = [...names].map((name) => plateUrl(edition, name));
    const pdfs = await sources.fetchExisting(`${region} plates`, urls, edition);
    if (pdfs.length === 0) throw new Error("none of its PDFs is on the FAA's server");
    const books = await sources.fetchExisting(
      'the Chart Supplement',
      [supplementUrl(supplementEdition)],
      supplementEdition,
    );
    const found = pdfs.length + books.length;
    if (isPublished(out, facts) && found <= Number(await readFile(mark, 'utf8'))) return [];

    const nasr = await sources.fetch(nasrUrl(edition), edition);
    const inputs = { metafile, nasr, pdfs: dirname(pdfs[0]), supplement: books.at(0) };
    await writeFile(mark, '0');
    const report = await trying([...pdfs, ...books], () =>
      buildPlates({ ...inputs, states: [airports[0].state], out }),
    );

    const unreadable = pdfs.filter((path) =>
      report.failures.some((line) => line.startsWith(`${basename(path)} `)),
    );
    await discard(unreadable);
    const used = found - unreadable.length;
    await (used === names.size + 1 ? rm(mark) : writeFile(mark, String(used)));

    for (const line of report.failures) say(`Left out ${line}`);
    if (books.length === 0) say(`${region}: the Chart Supplement was not found`);
    say(
      `${region}: ${formatWhole(report.present)} of ${formatCount(report.listed, 'PDF')}, ` +
        `${formatCount(report.pages, 'page')}, ${formatWhole(report.georeferenced)} georeferenced`,
    );
    return report.listings;
  }
  return { name: `Plates ${region}`, work };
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
  return [...new Set(wanted.map(({ state }) => regionOfState(state)))].map((region) =>
    regionStep(
      run,
      path,
      region,
      airports.filter(({ state }) => regionOfState(state) === region),
    ),
  );
}
