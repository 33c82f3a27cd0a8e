import { HOUR_MS, SECOND_MS } from '@/constants/units';
import { errorMessage } from '@/utils/errorMessage';
import { formatBytes } from '@/utils/format';
import { UpstreamError } from './upstreamError';

export interface Connection {
  /** `UPSTREAM_MIRROR`. When set, nothing else is contacted, even by a redirect. */
  mirror: string | undefined;
  /** Ends every call in progress. */
  signal?: AbortSignal;
}

export interface UpstreamRequest {
  /** A larger body is refused. */
  maxBytes: number;
  /** The longest silence allowed. */
  stallMs?: number;
  /** The longest that one attempt may take. A large download sets none. */
  timeoutMs?: number;
  retries?: number;
  headers?: Record<string, string>;
  /** Sent as a POST. */
  form?: Record<string, string>;
  onProgress?(receivedBytes: number, totalBytes: number | null): void;
}

export type BodyReader<Result> = (body: AsyncIterable<Uint8Array>) => Promise<Result>;

// Some FAA hosts refuse a library's default name.
const USER_AGENT = 'Mozilla/5.0 (compatible; Isogon)';
const DEFAULT_STALL_MS = 30 * SECOND_MS;
const MAX_REDIRECTS = 5;

function mirrored(url: URL, mirror: string | undefined): string {
  if (!mirror || url.origin === new URL(mirror).origin) return url.href;
  return `${mirror.replace(/\/$/, '')}/${url.host}${url.pathname}${url.search}`;
}

async function followRedirects(
  url: string,
  { headers: { authorization, ...headers } = {}, form }: UpstreamRequest,
  { mirror, signal }: Connection,
): Promise<Response> {
  let target = new URL(url);
  const { origin } = target;
  for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
    const response = await fetch(mirrored(target, mirror), {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: {
        'user-agent': USER_AGENT,
        ...headers,
        ...(authorization && target.origin === origin ? { authorization } : {}),
      },
      redirect: 'manual',
      signal,
    });
    const location = response.headers.get('location');
    if (!location || response.status < 300 || response.status > 399) return response;
    await response.body?.cancel();
    target = new URL(location, target);
  }
  throw new UpstreamError(url, 'redirects too many times');
}

function checkAnswer(url: string, { status, headers }: Response): void {
  if (status !== 200) {
    throw new UpstreamError(url, `answered with status ${status}`, {
      status,
      transient: status === 408 || status === 429 || status >= 500,
      retryAfterMs: Math.min((Number(headers.get('retry-after')) || 0) * SECOND_MS, HOUR_MS),
    });
  }
  if (headers.get('content-type')?.includes('text/html'))
    throw new UpstreamError(url, 'sent a web page instead of data');
}

export async function requestOnce<Result>(
  { mirror, signal: shutdown }: Connection,
  url: string,
  request: UpstreamRequest,
  reader: BodyReader<Result>,
): Promise<Result> {
  const { maxBytes, stallMs = DEFAULT_STALL_MS, timeoutMs, onProgress } = request;
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  let stall = setTimeout(abort, stallMs);
  const deadline = timeoutMs === undefined ? undefined : setTimeout(abort, timeoutMs);
  shutdown?.addEventListener('abort', abort);

  function fail(error: unknown): never {
    if (error instanceof UpstreamError) throw error;
    if (shutdown?.aborted) throw new UpstreamError(url, 'was given up');
    const cause = attempt.signal.aborted
      ? 'took too long to answer'
      : `could not be read: ${errorMessage((error as Error).cause ?? error)}`;
    throw new UpstreamError(url, cause, { transient: true });
  }

  async function* chunksOf({ body, headers }: Response): AsyncGenerator<Uint8Array> {
    const tooLarge = new UpstreamError(url, `is larger than ${formatBytes(maxBytes)}`);
    const total = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
    if (total > maxBytes) throw tooLarge;
    const stream = body?.getReader();
    for (let received = 0; stream;) {
      const { value } = await stream.read().catch(fail);
      clearTimeout(stall);
      if (!value) return;
      if ((received += value.length) > maxBytes) throw tooLarge;
      onProgress?.(received, total || null);
      yield value;
      stall = setTimeout(abort, stallMs);
    }
  }

  try {
    const connection = { mirror, signal: attempt.signal };
    const response = await followRedirects(url, request, connection).catch(fail);
    checkAnswer(url, response);
    return await reader(chunksOf(response));
  } finally {
    clearTimeout(stall);
    clearTimeout(deadline);
    shutdown?.removeEventListener('abort', abort);
    abort();
  }
}
