import { existsSync } from 'node:fs';
import { manifestPath, updateManifest } from '../../formats/manifestFile';
import type { Verb } from '../verb';

function versionIn(text: string): string | null {
  if (/^none$/i.test(text.trim())) return null;
  const version = /^v?(\d+\.\d+\.\d+)$/i.exec(text.trim())?.[1];
  if (!version) throw new Error(`"${text}" is not a version: write it like 1.2.0, or "none"`);
  return version;
}

export const appVersionVerb: Verb = (program) => {
  program
    .command('app-version')
    .description('Names the latest app version, once both stores offer it')
    .argument('<version>', 'such as 1.2.0, or "none"')
    .requiredOption('--out <dir>', 'the packages folder')
    .action((text: string, { out }: { out: string }) => {
      const latestAppVersion = versionIn(text);
      if (!existsSync(manifestPath(out))) throw new Error(`${out} has no manifest.json`);
      updateManifest(out, (manifest) => ({ ...manifest, latestAppVersion }));
      console.error(`The latest app version is now ${latestAppVersion ?? 'not named'}`);
    });
};
