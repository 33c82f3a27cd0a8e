import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { PackageListing } from '@/models/packages';
import type { Edition } from '@/utils/cycles';
import type { SurveyedAirport } from '../database/nasr/survey';
import { readManifest } from '../../formats/manifestFile';
import { packageId } from '../publish';
import type { SourceCache } from './sourceCache';

/** What every step of one build shares. */
export interface Run {
  out: string;
  now: number;
  /** The 28-day cycle that is being built. */
  edition: Edition;
  sources: SourceCache;
  /** The FAA's airports of this cycle, by FAA id. */
  airports(): Promise<Map<string, SurveyedAirport>>;
  say(line: string): void;
}

export interface Step {
  name: string;
  /** What it published: nothing, if an earlier run finished it. */
  work(): Promise<PackageListing[]>;
}

/** The listed packages whose files are there. */
export const publishedIn = (out: string): PackageListing[] =>
  readManifest(out).packages.filter(({ url }) => existsSync(join(out, url)));

export function isPublished(out: string, facts: Parameters<typeof packageId>[0]): boolean {
  const wanted = packageId(facts);
  return publishedIn(out).some(({ id }) => id === wanted);
}
