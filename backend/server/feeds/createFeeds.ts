import { setMaxListeners } from 'node:events';
import { type Advisory, advisorySchema } from '@/models/advisories';
import { type RadarFrame, radarFrameSchema } from '@/models/radar';
import { type WeatherReport, weatherReportSchema } from '@/models/weather';
import { createUpstream } from '../../upstream/upstream';
import { advisoryListSource, gairmetSource } from '../advisories/advisorySources';
import type { ServerContext } from '../context';
import { type NmsNotice, nmsNoticeSchema } from '../notams/aixm';
import { nmsSource } from '../notams/nmsSource';
import { type ListedTfr, listedTfrSchema, tfrSource } from '../notams/tfrSource';
import { radarSource } from '../radar/radarSource';
import { bulkReportSource } from '../weather/bulkReportSource';
import { type GfsFile, gfsFileSchema, gfsSource } from '../weather/gfsSource';
import { createFeed, type Feed, type FeedContext } from './feed';

export type Feeds = {
  metars: Feed<WeatherReport>;
  tafs: Feed<WeatherReport>;
  pireps: Feed<WeatherReport>;
  winds: Feed<GfsFile>;
  sigmets: Feed<Advisory>;
  cwas: Feed<Advisory>;
  gairmets: Feed<Advisory>;
  radar: Feed<RadarFrame>;
  tfrs: Feed<ListedTfr>;
  notams: Feed<NmsNotice>;
};

/** A whole request may take this many times as long as its host may stay silent. */
const SILENCES_PER_REQUEST = 10;

export function createFeeds(server: ServerContext, signal: AbortSignal): Feeds {
  const { UPSTREAM_MIRROR: mirror, UPSTREAM_TIMEOUT_MS: stallMs } = server.settings;
  // A feed backs off by itself, and the FAA counts every NOTAM request.
  const defaults = { retries: 0, stallMs, timeoutMs: SILENCES_PER_REQUEST * stallMs };
  const upstream = createUpstream({ mirror, signal, defaults });
  const context: FeedContext = { ...server, upstream, signal };
  setMaxListeners(0, signal);
  return {
    metars: createFeed('metars', weatherReportSchema, bulkReportSource('metar', context), context),
    tafs: createFeed('tafs', weatherReportSchema, bulkReportSource('taf', context), context),
    pireps: createFeed('pireps', weatherReportSchema, bulkReportSource('pirep', context), context),
    winds: createFeed('winds', gfsFileSchema, gfsSource(context), context),
    sigmets: createFeed(
      'sigmets',
      advisorySchema,
      advisoryListSource('airsigmet', context),
      context,
    ),
    cwas: createFeed('cwas', advisorySchema, advisoryListSource('cwa', context), context),
    gairmets: createFeed('gairmets', advisorySchema, gairmetSource(context), context),
    radar: createFeed('radar', radarFrameSchema, radarSource(context), context),
    tfrs: createFeed('tfrs', listedTfrSchema, tfrSource(context), context),
    notams: createFeed('notams', nmsNoticeSchema, nmsSource(context), context),
  };
}
