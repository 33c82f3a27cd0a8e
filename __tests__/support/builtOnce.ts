import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { buildSync } from 'esbuild';
import { lock } from 'proper-lockfile';
import { buildPackages } from './commands';

const CACHE = resolve('node_modules/.cache/isogon');

/** Changes with the commands, and with any of our code that their verbs import. */
function stampOf(commands: string[][]) {
  const { outputFiles } = buildSync({
    entryPoints: [...new Set(commands.map(([verb]) => `backend/pipeline/${verb}/verb.ts`))],
    bundle: true,
    packages: 'external',
    platform: 'node',
    outdir: CACHE,
    write: false,
  });
  const hash = createHash('sha256').update(JSON.stringify(commands));
  for (const { text } of outputFiles) hash.update(text);
  return hash.digest('hex');
}

/** A packages folder that all suites share, filled by these `packages` commands. Only read it. */
export async function builtOnce(name: string, ...commands: string[][]) {
  const folder = `${CACHE}/${name}`;
  const [stampFile, stamp] = [`${folder}.stamp`, stampOf(commands)];
  mkdirSync(CACHE, { recursive: true });
  const retries = { forever: true, minTimeout: 200, maxTimeout: 200 };
  const unlock = await lock(folder, { realpath: false, stale: 60_000, retries });
  try {
    if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return folder;
    for (const path of [stampFile, folder]) rmSync(path, { recursive: true, force: true });
    for (const words of commands) await buildPackages([...words, '--out', folder]);
    writeFileSync(stampFile, stamp);
    return folder;
  } finally {
    await unlock();
  }
}
