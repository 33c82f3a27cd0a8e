import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { PackageListing } from '@/models/packages';
import type { Edition } from '@/utils/cycles';
import type { SurveyedAirport } from '../database/nasr/survey';
import type { PartCounts } from '../database/rowCounts';
import { readManifest } from '../../formats/manifestFile';
import { digestFile, packageId } from '../publish';
import type { SourceCache } from './sourceCache';

/** What every step of one build shares. */
export interface Run {
  out: string;
  now: number;
  /** The 28-day cycle that is being built. */
  edition: Edition;
  sources: SourceCache;
  /** The parts that a whole database has, and about how many rows. */
  nationalCounts: PartCounts;
  /** The FAA's airports of this cycle, by FAA id. */
  airports(): Promise<Map<string, SurveyedAirport>>;
  say(line: string): void;
  /** Reports something that the build goes on without, and makes it exit with 1. */
  fail(name: string, cause: unknown): void;
}

export interface Step {
  name: string;
  /** What it published: nothing, if an earlier run finished it. */
  work(): Promise<PackageListing[]>;
}

/** Those of the wanted packages whose files are there and match their checksums. */
export async function wholePackages(
  out: string,
  isWanted: (listing: PackageListing) => boolean,
): Promise<PackageListing[]> {
  const whole: PackageListing[] = [];
  for (const listing of readManifest(out).packages.filter(isWanted)) {
    const path = join(out, listing.url);
    if (existsSync(path) && (await digestFile(path)).checksum === listing.checksum) {
      whole.push(listing);
    }
  }
  return whole;
}

export async function isPublished(
  out: string,
  facts: Parameters<typeof packageId>[0],
): Promise<boolean> {
  const wanted = packageId(facts);
  return (await wholePackages(out, ({ id }) => id === wanted)).length > 0;
}
