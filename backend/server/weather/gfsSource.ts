import { z } from 'zod';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/units';
import type { Bounds } from '@/models/geo';
import { errorMessage } from '@/utils/errorMessage';
import { toInstant } from '@/utils/weather/reportTime';
import { UpstreamError } from '../../upstream/upstreamError';
import { type Confirmation, confirmByAge } from '../feeds/confirmation';
import type { FeedContext, FeedSource } from '../feeds/feed';
import { readGrib } from './grib';

export const gfsFileSchema = z.object({
  runAt: z.number(),
  forecastHour: z.number(),
  /** Base64. */
  grib: z.string(),
});
export type GfsFile = z.infer<typeof gfsFileSchema>;

const FILTER_URL = 'https://nomads.ncep.noaa.gov/cgi-bin/filter_gfs_0p25.pl';
const VARIABLES = ['UGRD', 'VGRD', 'HGT', 'TMP'];
const LEVELS_HPA = [1000, 925, 850, 800, 700, 600, 500, 400, 300, 250, 200, 150];
const FORECAST_HOURS = [6, 12, 18];
/** From Hawaii and Alaska to the Virgin Islands. */
const AREA: Bounds = { west: -180, south: 15, east: -60, north: 72 };
/** A few points, to learn cheaply that a run is still served. */
const PROBE_AREA: Bounds = { west: -101, south: 39, east: -100, north: 40 };
const MAX_BYTES = 40e6;

const RUN_PERIOD_MS = 6 * HOUR_MS;
const POSTED_AFTER_MS = 4 * HOUR_MS;
/** The age of the newest run when the one after it is a whole period late. */
const QUIET_MS = POSTED_AFTER_MS + 2 * RUN_PERIOD_MS;
/** NOAA asks for this between requests. */
const PAUSE_MS = 10 * SECOND_MS;
const CONFIRM_PERIOD_MS = 30 * MINUTE_MS;

function subsetUrl(runAt: number, forecastHour: number, area: Bounds): string {
  const [day, hour] = toInstant(runAt).replaceAll('-', '').split(/[T:]/);
  const query = [
    `dir=/gfs.${day}/${hour}/atmos`,
    `file=gfs.t${hour}z.pgrb2.0p25.f${String(forecastHour).padStart(3, '0')}`,
    ...VARIABLES.map((name) => `var_${name}=on`),
    ...LEVELS_HPA.map((level) => `lev_${level}_mb=on`),
    `subregion=&toplat=${area.north}&bottomlat=${area.south}`,
    `leftlon=${area.west}&rightlon=${area.east}`,
  ];
  return `${FILTER_URL}?${query.join('&')}`;
}

const validAt = ({ runAt, forecastHour }: GfsFile): number => runAt + forecastHour * HOUR_MS;

/** NOAA's global model. A pull is one request: the next forecast hour that is missing, or a probe. */
export function gfsSource({ upstream, clock }: FeedContext): FeedSource<GfsFile> {
  let lateRun = { runAt: 0, askAgainAt: 0 };

  async function fetchGrib(
    runAt: number,
    forecastHour: number,
    area: Bounds,
  ): Promise<Confirmation & { grib: string }> {
    const file = await upstream.bytes(subsetUrl(runAt, forecastHour, area), {
      maxBytes: MAX_BYTES,
    });
    try {
      const runs = readGrib(file).map((field) => field.runAt);
      return { grib: file.toString('base64'), ...confirmByAge(runs, QUIET_MS, clock.now()) };
    } catch (error) {
      throw new UpstreamError(
        FILTER_URL,
        `sent a file that cannot be used: ${errorMessage(error)}`,
      );
    }
  }

  return async (held) => {
    const now = clock.now();
    const dueRunAt = Math.floor((now - POSTED_AFTER_MS) / RUN_PERIOD_MS) * RUN_PERIOD_MS;
    const isLate = lateRun.runAt === dueRunAt && now < lateRun.askAgainAt;
    const runAt = isLate ? dueRunAt - RUN_PERIOD_MS : dueRunAt;
    const [forecastHour, ...later] = FORECAST_HOURS.filter(
      (hour) =>
        !held.items.some((file) => file.runAt >= runAt && validAt(file) === runAt + hour * HOUR_MS),
    );

    if (forecastHour === undefined) {
      const { confirmedAt, problem } = await fetchGrib(runAt, FORECAST_HOURS[0], PROBE_AREA);
      return { items: held.items, confirmedAt, problem, nextPullMs: CONFIRM_PERIOD_MS };
    }
    try {
      const { grib, ...confirmation } = await fetchGrib(runAt, forecastHour, AREA);
      const file = { runAt, forecastHour, grib };
      const kept = held.items.filter(
        (old) => validAt(old) !== validAt(file) && validAt(old) > runAt,
      );
      const nextPullMs = later.length > 0 ? PAUSE_MS : CONFIRM_PERIOD_MS;
      return { items: [...kept, file], ...confirmation, nextPullMs };
    } catch (error) {
      // A run that is not posted yet gives a 404 or a web page. The one before it serves meanwhile.
      if (isLate || !(error instanceof UpstreamError) || error.transient) throw error;
      lateRun = { runAt, askAgainAt: now + CONFIRM_PERIOD_MS };
      return { ...held, nextPullMs: PAUSE_MS, problem: error.message };
    }
  };
}
