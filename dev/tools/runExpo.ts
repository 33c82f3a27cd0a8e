import { spawn } from 'node:child_process';
import { once } from 'node:events';

const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // A browser needs neither the phone debugger's download nor announcements on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

export async function runExpo(
  project: '.' | 'dev',
  words: string[],
  settings: Record<string, string> = {},
): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...words], {
    cwd: project,
    stdio: ['inherit', process.stderr, 'inherit'],
    env: { ...process.env, ...EXPO_SETTINGS, ...settings },
  });
  const stop = (): boolean => expo.kill();
  process.once('SIGTERM', stop);
  const [code] = await once(expo, 'exit');
  process.off('SIGTERM', stop);
  if (code) throw new Error(`expo ${words[0]} stopped with code ${code}`);
}
