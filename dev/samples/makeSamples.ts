import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { cycleId } from '@/utils/cycles';
import { readManifest, updateManifest } from '../../backend/formats/manifestFile';
import { chartsMaker } from './charts/maker';
import { databaseMaker } from './database/maker';
import { platesMaker } from './plates/maker';
import type { SampleMaker } from './sampleMaker';
import { terrainMaker } from './terrain/maker';

const MAKERS = [chartsMaker, databaseMaker, platesMaker, terrainMaker];

function stampOf({ sources }: SampleMaker, now: number): string {
  const hash = createHash('sha256').update(cycleId(now));
  const files = sources
    .flatMap((source) => readdirSync(source, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  for (const file of files.sort()) hash.update(readFileSync(file));
  return hash.digest('hex');
}

function removeSamples(folder: string, { kinds }: SampleMaker): void {
  for (const { kind, url } of readManifest(folder).packages) {
    if (kinds.includes(kind)) rmSync(join(folder, url), { force: true });
  }
  updateManifest(folder, (manifest) => ({
    ...manifest,
    packages: manifest.packages.filter(({ kind }) => !kinds.includes(kind)),
  }));
}

/** Makes whichever samples are missing, of a past cycle, or older than the code that draws them. */
export async function makeSamples(folder: string, now: number): Promise<void> {
  mkdirSync(folder, { recursive: true });
  await Promise.all(
    MAKERS.map(async (maker) => {
      const stampFile = join(folder, `.${maker.name}.stamp`);
      const stamp = stampOf(maker, now);
      if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
      console.error(`Making the sample ${maker.name}`);
      rmSync(stampFile, { force: true });
      removeSamples(folder, maker);
      await maker.make(folder, now);
      writeFileSync(stampFile, stamp);
    }),
  );
}
