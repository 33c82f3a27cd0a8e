import { join } from 'node:path';
import { formatCount } from '@/utils/format';
import { loadSettings } from '../../settings';
import { createUpstream } from '../../upstream/upstream';
import { NATIONAL_COUNTS } from '../database/nationalCounts';
import type { Verb } from '../verb';
import { build, type BuildRequest, type Target } from './build';
import { createSourceCache } from './sourceCache';

const LARGEST_RADIUS_NM = 500;

interface BuildOptions {
  near?: string;
  radius: string;
  region?: string;
  all?: true;
  cycle: string;
  out: string;
}

function targetOf({ near, radius, region, all }: BuildOptions): Target {
  if ([near, region, all].filter((given) => given !== undefined).length !== 1) {
    throw new Error('Give exactly one of --near, --region and --all');
  }
  if (region !== undefined) return { region };
  if (near === undefined) return 'all';
  const radiusNm = Number(radius.replace(/nm$/i, ''));
  if (!(radiusNm >= 1 && radiusNm <= LARGEST_RADIUS_NM)) {
    throw new Error(`--radius must be from 1 to ${LARGEST_RADIUS_NM} nautical miles`);
  }
  return { near, radiusNm };
}

function cycleOf(typed: string): BuildRequest['cycle'] {
  const cycle = typed.trim().toLowerCase();
  if (cycle !== 'current' && cycle !== 'next') throw new Error('--cycle must be current or next');
  return cycle;
}

export const buildVerb: Verb = (program, { now }) => {
  program
    .command('build')
    .description('Downloads from the government sources and builds what the folder lacks')
    .option('--near <airport>', 'all that a pilot needs around a US airport, such as KSEA')
    .option('--radius <nm>', 'how far around it', '50')
    .option('--region <name>', 'a US state, an FAA chart, a country or a Canadian map area (041K)')
    .option('--all', "all of the FAA's charts and plates, and the database")
    .option('--cycle <current|next>', 'the cycle in effect, or the one after it', 'current')
    .requiredOption('--out <dir>', 'the packages folder')
    .action(async (options: BuildOptions) => {
      const { CACHE_DIR, UPSTREAM_MIRROR: mirror } = loadSettings();
      // What a mirror sent must never pass for the government's own files.
      const cache = join(CACHE_DIR, mirror ? 'mirrored-sources' : 'sources');
      const { published, failures } = await build({
        target: targetOf(options),
        cycle: cycleOf(options.cycle),
        out: options.out,
        now: now(),
        sources: createSourceCache(cache, createUpstream({ mirror })),
        nationalCounts: NATIONAL_COUNTS,
        say: (line) => console.error(line),
      });
      const summary = `${formatCount(published.length, 'new package')} in ${options.out}`;
      if (failures.length > 0) {
        throw new Error(`${summary}. Failed: ${failures.map(({ name }) => name).join('; ')}`);
      }
      console.error(summary);
    });
};
