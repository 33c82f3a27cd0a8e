import { setTimeout as sleep } from 'node:timers/promises';
import { createServer } from '../../backend/server/createServer';
import { parseSettings } from '../../backend/settings';
import { scratchFolder } from './commands';
import { manualClock } from './fakePorts';
import { CREDENTIALS, feedMirror, type Served } from './feedMirror';

/** The server in this process, on a mirror and a clock that the test controls. */
export async function feedBackend(
  served: Record<string, Served>,
  { at = '2027-01-07T18:00:00Z', settings = {} } = {},
) {
  const mirror = await feedMirror(served);
  const cache = scratchFolder();
  const clock = manualClock(at);
  const log: string[] = [];
  const start = (changes = {}) =>
    createServer({
      clock,
      log: (line) => log.push(line),
      settings: parseSettings({
        ...CREDENTIALS,
        UPSTREAM_MIRROR: mirror.url,
        CACHE_DIR: cache.path,
        PACKAGES_DIR: cache.path,
        ...settings,
        ...changes,
      }),
    });
  let server = await start();
  const get = (url: string, headers = {}) => server.inject({ url, headers });
  const health = async () => (await get('/health')).json().feeds;

  /** Starts every feed, and waits until none is pulling. */
  async function settled() {
    const paths = ['/wx?station=KSEA', '/notams?location=SEA', '/advisories', '/radar'];
    await Promise.all(paths.map((path) => get(path)));
    while (Object.values<{ pulling: boolean }>(await health()).some(({ pulling }) => pulling))
      await sleep(5);
  }

  return {
    mirror,
    cache,
    clock,
    log,
    get,
    health,
    settled,
    listen: () => server.listen({ host: '127.0.0.1', port: 0 }),
    async wait(minutes: number) {
      await settled();
      clock.advance(minutes * 60_000);
      await settled();
    },
    async restart(changes = {}) {
      await server.close();
      server = await start(changes);
    },
    async close() {
      await server.close();
      mirror.close();
      cache.remove();
    },
  };
}
