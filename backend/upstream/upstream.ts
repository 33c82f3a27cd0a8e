import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import type { ZodType } from 'zod';
import { MINUTE_MS, SECOND_MS } from '@/constants/units';
import { type BodyReader, type Connection, requestOnce, type UpstreamRequest } from './requestOnce';
import { UpstreamError } from './upstreamError';

/** The only way to a government host. Each call takes the real `https://` address. */
export interface Upstream {
  /** Hands over the body as it arrives. `reader` runs afresh on each attempt. */
  read<Result>(url: string, request: UpstreamRequest, reader: BodyReader<Result>): Promise<Result>;
  bytes(url: string, request: UpstreamRequest): Promise<Buffer>;
  text(url: string, request: UpstreamRequest): Promise<string>;
  json<Body>(url: string, request: UpstreamRequest, schema: ZodType<Body>): Promise<Body>;
  /** Streams to disk. The file appears only once it is whole. */
  download(url: string, path: string, request: UpstreamRequest): Promise<void>;
}

export interface UpstreamOptions extends Connection {
  /** The wait before the first retry, which then doubles. */
  backoffMs?: number;
  defaults?: Partial<UpstreamRequest>;
}

const DEFAULT_RETRIES = 3;
const LONGEST_WAIT_MS = MINUTE_MS;

export function createUpstream({
  backoffMs = SECOND_MS,
  defaults,
  ...connection
}: UpstreamOptions): Upstream {
  const { signal } = connection;

  async function shouldRetry({ error }: { error: Error }): Promise<boolean> {
    if (!(error instanceof UpstreamError) || !error.transient) return false;
    if (error.retryAfterMs > LONGEST_WAIT_MS) return false;
    await sleep(error.retryAfterMs, undefined, { signal });
    return true;
  }

  const read: Upstream['read'] = (url, request, reader) =>
    pRetry(() => requestOnce(connection, url, { ...defaults, ...request }, reader), {
      retries: request.retries ?? defaults?.retries ?? DEFAULT_RETRIES,
      minTimeout: backoffMs,
      maxTimeout: LONGEST_WAIT_MS,
      randomize: true,
      signal,
      shouldRetry,
    });

  return {
    read,
    bytes: (url, request) => read(url, request, buffer),
    text: (url, request) => read(url, request, text),
    async json(url, request, schema) {
      const body = await read(url, request, text);
      try {
        return schema.parse(JSON.parse(body));
      } catch {
        throw new UpstreamError(url, 'did not send the data expected');
      }
    },
    async download(url, path, request) {
      const partial = `${path}.${process.pid}.part`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await read(url, request, (body) => pipeline(body, createWriteStream(partial)));
        await rename(partial, path);
      } finally {
        await rm(partial, { force: true });
      }
    },
  };
}
