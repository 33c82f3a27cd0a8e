import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { hasExpired, type Edition } from '@/utils/cycles';
import type { Upstream } from '../../upstream/upstream';
import { UpstreamError } from '../../upstream/upstreamError';
import { diskFault } from '../diskFaults';
import { withProgress } from '../progress';
import { removeLeftovers } from '../scratch';

const LARGEST_SOURCE_BYTES = 2e9;
const DOWNLOADS_AT_ONCE = 4;
const EDITION_FOLDER = /^until-(\d{4}-\d\d-\d\d)$/;
const PARTIAL_DOWNLOAD = /\.(\d+)\.part$/;

/** Downloads that are kept until the edition which they belong to expires. */
export interface SourceCache {
  /** The path of a whole copy. */
  fetch(url: string, edition: Edition): Promise<string>;
  /** The paths of those that exist. Any failure but "not found" is thrown. */
  fetchExisting(label: string, urls: string[], edition: Edition): Promise<string[]>;
  /** For a file that takes many requests to put together. `url` only names it. */
  assemble(
    url: string,
    edition: Edition,
    make: (upstream: Upstream) => Promise<string>,
  ): Promise<string>;
  /** Also removes the half-finished downloads of a killed run. */
  removeExpired(now: number): Promise<void>;
}

export async function discard(paths: string[]): Promise<void> {
  await Promise.all(paths.map((path) => rm(path, { force: true, recursive: true })));
}

/**
 * Discards the downloads if the work on them fails, so that a damaged one cannot fail every rerun.
 * They are kept if the fault is this machine's disk.
 */
export async function trying<Outcome>(
  paths: string[],
  work: () => Promise<Outcome>,
): Promise<Outcome> {
  try {
    return await work();
  } catch (error) {
    if (!diskFault(error)) await discard(paths);
    throw error;
  }
}

/** For downloads that only one package is ever made from. */
export async function usingUp<Outcome>(
  paths: string[],
  work: () => Promise<Outcome>,
): Promise<Outcome> {
  const outcome = await trying(paths, work);
  await discard(paths);
  return outcome;
}

export function createSourceCache(folder: string, upstream: Upstream): SourceCache {
  function pathOf(url: string, { expiresAt }: Edition): string {
    const { host, pathname } = new URL(url);
    return join(folder, `until-${expiresAt?.slice(0, 10)}`, host, pathname);
  }

  async function download(
    url: string,
    edition: Edition,
    onProgress?: (received: number, total: number | null) => void,
  ): Promise<string> {
    const path = pathOf(url, edition);
    if (!existsSync(path)) {
      await upstream.download(url, path, { maxBytes: LARGEST_SOURCE_BYTES, onProgress });
    }
    return path;
  }

  return {
    fetch: (url, edition) =>
      withProgress(`Downloading ${basename(url)}`, 1, (advance) => {
        let shown = 0;
        return download(url, edition, (received, total) => {
          const share = total ? received / total : 0;
          advance(share - shown);
          shown = share;
        });
      }),

    fetchExisting: (label, urls, edition) =>
      withProgress(`Downloading ${label}`, urls.length, async (advance) => {
        const failures: unknown[] = [];
        const paths = await pLimit(DOWNLOADS_AT_ONCE).map(urls, async (url) => {
          try {
            return failures.length > 0 ? [] : [await download(url, edition)];
          } catch (error) {
            if (!(error instanceof UpstreamError && error.status === 404)) failures.push(error);
            return [];
          } finally {
            advance();
          }
        });
        if (failures.length > 0) throw failures[0];
        return paths.flat();
      }),

    async assemble(url, edition, make) {
      const path = pathOf(url, edition);
      if (existsSync(path)) return path;
      const text = await make(upstream);
      const partial = `${path}.${process.pid}.part`;
      await mkdir(dirname(path), { recursive: true });
      await writeFile(partial, text);
      await rename(partial, path);
      return path;
    },

    async removeExpired(now) {
      if (!existsSync(folder)) return;
      await removeLeftovers(folder, PARTIAL_DOWNLOAD, { recursive: true });
      for (const name of await readdir(folder)) {
        const day = EDITION_FOLDER.exec(name)?.[1];
        if (day && hasExpired({ expiresAt: `${day}T09:01Z` }, now)) {
          await rm(join(folder, name), { recursive: true });
        }
      }
    },
  };
}
