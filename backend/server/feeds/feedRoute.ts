import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest, RouteHandlerMethod } from 'fastify';
import { SECOND_MS } from '@/constants/units';
import type { Clock } from '@/models/ports';
import { CONFIRMED_HEADER, FAILING_HEADER, type FeedName } from '@/models/weather';
import { toInstant } from '@/utils/weather/reportTime';
import type { Feed } from './feed';

export interface FeedAnswer<Item = unknown> {
  items: Item[];
  /** Overrides a feed's confirmation time, where this query's part is less up to date than the rest. */
  confirmedAt?: Partial<Record<FeedName, number | null>>;
}

interface ReadyAnswer {
  json: Buffer;
  gzipped?: Promise<Buffer>;
  headers: Record<string, string>;
}

/** How long the first requests wait for the first pulls. The app gives up at 8 s. */
const WARM_UP_MS = 5 * SECOND_MS;
const MAX_CACHED_BYTES = 32e6;
/** What an entry costs beside its body, so that many empty answers are bounded too. */
const ENTRY_BYTES = 1000;
const MIN_GZIP_BYTES = 1400;

/** When each feed was last confirmed for an answer, and which may be missing something for it. */
function stateHeaders(
  feeds: Feed<unknown>[],
  own: FeedAnswer['confirmedAt'] = {},
): Record<string, string> {
  const confirmed: string[] = [];
  const failing: string[] = [];
  for (const { name, snapshot, status } of feeds) {
    const { [name]: at = snapshot().confirmedAt } = own;
    confirmed.push(`${name}=${at === null ? 'never' : toInstant(at)}`);
    if (at === null || at !== snapshot().confirmedAt || status().isDown) failing.push(name);
  }
  return {
    [CONFIRMED_HEADER]: confirmed.join(', '),
    ...(failing.length > 0 && { [FAILING_HEADER]: failing.join(', ') }),
  };
}

/** Answers from feeds alone. Each answer is built once, until one of them changes. */
export function feedRoute(
  feeds: Feed<unknown>[],
  clock: Clock,
  answer: (query: unknown) => FeedAnswer,
): RouteHandlerMethod {
  const answers = new Map<string, ReadyAnswer>();
  let cachedBytes = 0;
  let builtFrom: unknown[] = [];
  let warmingUp: Promise<void> | undefined;
  let isWarm = false;

  function warmUp(): Promise<void> {
    return new Promise<void>((resolve) => {
      const cancel = clock.after(WARM_UP_MS, resolve);
      void Promise.all(feeds.map((feed) => feed.start()))
        .then(cancel)
        .then(resolve);
    }).then(() => void (isWarm = true));
  }

  function build(query: unknown): ReadyAnswer {
    const { items, confirmedAt } = answer(query);
    const json = Buffer.from(JSON.stringify(items));
    const states = stateHeaders(feeds, confirmedAt);
    // The ETag covers these headers too, since not every cache renews headers on a 304.
    const digest = createHash('sha1')
      .update(JSON.stringify(states))
      .update(json)
      .digest('base64url');
    const headers = {
      'content-type': 'application/json; charset=utf-8',
      'cache-control': 'public, max-age=0, s-maxage=30',
      vary: 'accept-encoding',
      etag: `W/"${digest}"`,
      ...states,
    };
    return { json, headers };
  }

  function readyAnswer({ url, query }: FastifyRequest): ReadyAnswer {
    const sources = feeds.flatMap((feed) => [feed.snapshot(), feed.status().isDown]);
    const changed = sources.some((source, index) => source !== builtFrom[index]);
    if (changed || cachedBytes > MAX_CACHED_BYTES) {
      answers.clear();
      cachedBytes = 0;
      builtFrom = sources;
    }
    let ready = answers.get(url);
    if (!ready) {
      answers.set(url, (ready = build(query)));
      cachedBytes += ENTRY_BYTES + url.length + ready.json.length;
    }
    return ready;
  }

  function send(request: FastifyRequest, reply: FastifyReply): unknown {
    const ready = readyAnswer(request);
    const { 'if-none-match': knownTags, 'accept-encoding': encodings } = request.headers;
    reply.headers(ready.headers);
    if (knownTags?.includes(ready.headers.etag)) return reply.code(304).send();
    if (ready.json.length < MIN_GZIP_BYTES || !encodings?.includes('gzip')) return ready.json;
    reply.header('content-encoding', 'gzip');
    return (ready.gzipped ??= promisify(gzip)(ready.json));
  }

  return (request, reply) =>
    isWarm ? send(request, reply) : (warmingUp ??= warmUp()).then(() => send(request, reply));
}
