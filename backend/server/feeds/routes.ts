import type { FastifyPluginAsync } from 'fastify';
import { toInstant } from '@/utils/weather/reportTime';
import type { ServerContext } from '../context';
import { answerNotams } from '../notams/answerNotams';
import { PIECE_PATH, pieceRoute } from '../radar/pieceRoute';
import { answerWeather } from '../weather/answerWeather';
import { createFeeds } from './createFeeds';
import type { Feed } from './feed';
import { feedRoute } from './feedRoute';

function healthOf({ name, snapshot, status }: Feed<unknown>): [string, object] {
  const { confirmedAt, items } = snapshot();
  return [
    name,
    { confirmedAt: confirmedAt && toInstant(confirmedAt), items: items.length, ...status() },
  ];
}

export const feedRoutes: FastifyPluginAsync<ServerContext> = async (server, context) => {
  const shutdown = new AbortController();
  const feeds = createFeeds(context, shutdown.signal);
  const { metars, tafs, pireps, winds, radar, tfrs, notams } = feeds;
  const all: Feed<unknown>[] = Object.values(feeds);

  server.addHook('onListen', async () => all.forEach((feed) => void feed.start()));
  server.addHook('preClose', async () => shutdown.abort());
  server.addHook('onClose', () => Promise.all(all.map((feed) => feed.stopped())));

  server.get('/wx', feedRoute([metars, tafs, pireps, winds], context.clock, answerWeather(feeds)));
  server.get('/notams', feedRoute([tfrs, notams], context.clock, answerNotams(feeds)));
  const advisories = [feeds.sigmets, feeds.cwas, feeds.gairmets];
  server.get(
    '/advisories',
    feedRoute(advisories, context.clock, () => ({
      items: advisories.flatMap((feed) => feed.snapshot().items),
    })),
  );
  server.get(
    '/radar',
    feedRoute([radar], context.clock, () => ({
      items: radar.snapshot().items.map(({ observedAt }) => observedAt),
    })),
  );
  // A loop is dozens of pieces, each ready made, so they are outside the rate limit.
  server.get(PIECE_PATH, { config: { rateLimit: false } }, pieceRoute(radar));

  // It stays 200 through an upstream outage, since the app reads it as "the internet is there".
  server.get('/health', { config: { rateLimit: false } }, (_, reply) => {
    reply.header('cache-control', 'no-store');
    return { status: 'ok', feeds: Object.fromEntries(all.map(healthOf)) };
  });
};
