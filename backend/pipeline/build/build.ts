import { existsSync } from 'node:fs';
import type { LatLon } from '@/models/geo';
import type { PackageListing } from '@/models/packages';
import { editionInEffect } from '@/utils/cycles';
import { errorMessage } from '@/utils/errorMessage';
import { formatBytes, formatUtcDay } from '@/utils/format';
import { readNasrAirports } from '../database/nasr/survey';
import { manifestPath, readManifest } from '../../formats/manifestFile';
import { addressStep } from './addressStep';
import { canadaTopoStep, faaChartStep } from './chartSteps';
import { databaseStep } from './databaseStep';
import { plateSteps } from './plateSteps';
import { prune } from './prune';
import type { Run, Step } from './run';
import { scopeNear, scopeOfRegion, WHOLE_COUNTRY, type Scope } from './scope';
import { trying } from './sourceCache';
import { nasrUrl } from './sourceUrls';
import { terrainStep } from './terrainStep';

export type Target = { near: string; radiusNm: number } | { region: string } | 'all';

export interface BuildRequest extends Omit<Run, 'edition' | 'airports' | 'fail'> {
  target: Target;
  cycle: 'current' | 'next';
}

export interface BuildReport {
  published: PackageListing[];
  failures: { name: string; cause: string }[];
}

function startRun(request: BuildRequest, fail: Run['fail']): Run {
  const edition = editionInEffect('database', request.now, request.cycle === 'next' ? 1 : 0);
  const readAirports: Run['airports'] = async () => {
    const nasr = await request.sources.fetch(nasrUrl(edition), edition);
    return trying([nasr], () => readNasrAirports(nasr));
  };
  let airports: ReturnType<Run['airports']> | undefined;
  return { ...request, edition, fail, airports: () => (airports ??= readAirports()) };
}

async function findAirport(run: Run, typed: string): Promise<LatLon> {
  const id = typed.trim().toUpperCase();
  const airports = await run.airports();
  const airport =
    [...airports.values()].find(({ icaoId }) => icaoId === id) ??
    airports.get(id) ??
    airports.get(id.replace(/^K(?=...$)/, ''));
  if (!airport) throw new Error(`The FAA lists no airport "${typed}"`);
  return airport;
}

async function scopeOf(run: Run, target: Target): Promise<Scope> {
  if (target === 'all') return WHOLE_COUNTRY;
  if ('region' in target) return scopeOfRegion(target.region);
  return scopeNear(await findAirport(run, target.near), target.radiusNm);
}

/**
 * Downloads and publishes what the folder lacks. A package that fails is reported and the rest go on,
 * except that a failed database is thrown: the app updates no chart ahead of its cycle's database.
 */
export async function build(request: BuildRequest): Promise<BuildReport> {
  const run = startRun(request, fail);
  const { out, now, edition, say } = run;
  const report: BuildReport = { published: [], failures: [] };

  async function take({ work }: Step): Promise<void> {
    for (const listing of await work()) {
      report.published.push(listing);
      say(`Published ${listing.id}, ${formatBytes(listing.sizeBytes)}`);
    }
  }
  function fail(name: string, error: unknown): never[] {
    report.failures.push({ name, cause: errorMessage(error) });
    say(`${name} failed: ${errorMessage(error)}`);
    return [];
  }
  async function takeEach(steps: Step[]): Promise<void> {
    for (const step of steps) await take(step).catch((error) => fail(step.name, error));
  }

  // A damaged manifest stops the build before it downloads anything.
  readManifest(out);
  const { sheets, wantsAirport, terrain, canadaTopo, counties } = await scopeOf(
    run,
    request.target,
  );
  await run.sources.removeExpired(now);

  if (sheets.length > 0 || wantsAirport) await take(databaseStep(run));
  const chartEdition = editionInEffect('sectional', Date.parse(edition.effectiveAt));
  if (request.cycle === 'current' || chartEdition.cycle === edition.cycle) {
    await takeEach(sheets.map((sheet) => faaChartStep(run, sheet)));
  } else if (sheets.length > 0) {
    say(`Charts do not change on ${formatUtcDay(edition.effectiveAt)}`);
  }
  if (wantsAirport) {
    await takeEach(await plateSteps(run, wantsAirport).catch((error) => fail('Plates', error)));
  }
  await takeEach(terrain.map((block) => terrainStep(run, block)));
  await takeEach(canadaTopo.map((area) => canadaTopoStep(run, area)));
  if (counties.length > 0) await takeEach([addressStep(run, counties)]);

  if (existsSync(manifestPath(out))) await prune(out, now);
  return report;
}
