import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runCommand } from '../../backend/runCommand';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const NOT_FOR_PHONES = /^\/(dev|backend|__tests__)\/|canvaskit/;
// These bundles are only checked, never shipped, so they need no real backend.
const NO_SERVER = 'https://isogon.invalid';

function sourcesOf(platform: string): string[] {
  const folder = join('dist/_expo/static/js', platform);
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);
}

runCommand(async () => {
  // Hermes publishes no compiler for Linux on Arm.
  const canCompile = process.platform !== 'linux' || process.arch === 'x64';
  await runExpo(
    '.',
    [
      'export',
      '--source-maps',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(canCompile ? [] : ['--no-bytecode']),
    ],
    { EXPO_PUBLIC_API_URL: NO_SERVER },
  );
  for (const platform of PLATFORMS) {
    const sources = sourcesOf(platform);
    const stray = sources.find((source) => NOT_FOR_PHONES.test(source));
    if (stray) throw new Error(`The ${platform} bundle holds ${stray}, which must not ship`);
    if (!sources.includes('/index.ts')) throw new Error(`The ${platform} bundle lacks index.ts`);
    console.error(`${platform}: ${sources.length} modules, none of them from dev/`);
  }
});
