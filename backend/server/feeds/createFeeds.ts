import { setMaxListeners } from 'node:events';
import type { WeatherReport } from '@/models/weather';
import { createUpstream } from '../../upstream/upstream';
import type { ServerContext } from '../context';
import type { NmsNotice } from '../notams/aixm';
import { nmsSource } from '../notams/nmsSource';
import { type ListedTfr, tfrSource } from '../notams/tfrSource';
import { bulkReportSource } from '../weather/bulkReportSource';
import { type GfsFile, gfsSource } from '../weather/gfsSource';
import { createFeed, type Feed, type FeedContext } from './feed';

export type Feeds = {
  metars: Feed<WeatherReport>;
  tafs: Feed<WeatherReport>;
  pireps: Feed<WeatherReport>;
  winds: Feed<GfsFile>;
  tfrs: Feed<ListedTfr>;
  notams: Feed<NmsNotice>;
};

/** An answer that trickles in is given up after this many of the silences allowed. */
const SILENCES_PER_REQUEST = 10;

export function createFeeds(server: ServerContext, signal: AbortSignal): Feeds {
  const { UPSTREAM_MIRROR: mirror, UPSTREAM_TIMEOUT_MS: stallMs } = server.settings;
  // A feed backs off by itself, and the FAA counts every NOTAM request.
  const defaults = { retries: 0, stallMs, timeoutMs: SILENCES_PER_REQUEST * stallMs };
  const upstream = createUpstream({ mirror, signal, defaults });
  const context: FeedContext = { ...server, upstream, signal };
  setMaxListeners(0, signal);
  return {
    metars: createFeed('metars', bulkReportSource('metar', context), context),
    tafs: createFeed('tafs', bulkReportSource('taf', context), context),
    pireps: createFeed('pireps', bulkReportSource('pirep', context), context),
    winds: createFeed('winds', gfsSource(context), context),
    tfrs: createFeed('tfrs', tfrSource(context), context),
    notams: createFeed('notams', nmsSource(context), context),
  };
}
