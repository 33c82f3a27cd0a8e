import { join } from 'node:path';
import { build } from '../../backend/pipeline/build/build';
import { createSourceCache } from '../../backend/pipeline/build/sourceCache';
import { readManifest } from '../../backend/formats/manifestFile';
import { createUpstream } from '../../backend/upstream/upstream';
import { loopbackServer, scratchFolder } from './commands';

/**
 * A loopback mirror with a packages folder to build into. `files` is keyed by "<host>/<path>", and
 * a function there answers with bytes or a status. A database is whole with `nationalCounts` rows.
 */
export async function governmentMirror(files = {}, nationalCounts = {}) {
  const requests = [];
  const server = await loopbackServer(({ url }, response) => {
    const path = url.slice(1);
    requests.push(path);
    const answer = (typeof files[path] === 'function' ? files[path]() : files[path]) ?? 404;
    if (typeof answer === 'number') response.writeHead(answer).end();
    else response.end(answer);
  });
  const folder = scratchFolder();
  const [out, cache] = ['packages', 'cache'].map((name) => join(folder.path, name));

  return {
    files,
    requests,
    out,
    cache,
    url: server.url,
    listed: () => readManifest(out).packages.map(({ id }) => id),
    async build(target, at: string, cycle = 'current') {
      requests.length = 0;
      const said = [];
      const sources = createSourceCache(
        cache,
        createUpstream({ mirror: server.url, backoffMs: 1 }),
      );
      const say = (line) => said.push(line);
      const now = Date.parse(at);
      const report = await build({ target, cycle, out, now, sources, nationalCounts, say });
      return { ...report, said, ids: report.published.map(({ id }) => id) };
    },
    close() {
      server.close();
      folder.remove();
    },
  };
}
