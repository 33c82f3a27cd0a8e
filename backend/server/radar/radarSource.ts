import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { RADAR_EXPIRED_MS, RADAR_OLD_MS } from '@/constants/radar';
import { MINUTE_MS } from '@/constants/units';
import type { RadarFrame } from '@/models/radar';
import { errorMessage } from '@/utils/errorMessage';
import { loopTimes } from '@/utils/radar/loopTimes';
import { CLOCK_SKEW_MS, confirmByAge } from '../feeds/confirmation';
import type { FeedContext, FeedSource } from '../feeds/feed';
import { cutMosaic } from './cutMosaic';
import { readMosaic } from './mosaic';

const URL =
  'https://mrms.ncep.noaa.gov/2D/MergedReflectivityQCComposite/MRMS_MergedReflectivityQCComposite.latest.grib2.gz';
const MAX_BYTES = 20e6;
const PERIOD_MS = 2 * MINUTE_MS;
/** A phone may go on asking for a frame this long after it was the newest. */
const GRACE_MS = 5 * MINUTE_MS;

const timeOf = ({ observedAt }: RadarFrame): number => Date.parse(observedAt);

function withNewest(held: RadarFrame[], newest: RadarFrame): RadarFrame[] {
  const ageOf = (frame: RadarFrame): number => timeOf(newest) - timeOf(frame);
  const frames = [...held, newest].filter((frame) => ageOf(frame) < RADAR_EXPIRED_MS);
  const looped = loopTimes(frames.map(timeOf));
  return frames.filter((frame) => looped.includes(timeOf(frame)) || ageOf(frame) <= GRACE_MS);
}

/** Holds the frames of a loop, oldest first. A file is cut only if it is newer than them all. */
export function radarSource({ upstream, clock }: FeedContext): FeedSource<RadarFrame> {
  async function withFile(held: RadarFrame[], packed: Buffer): Promise<RadarFrame[]> {
    const mosaic = readMosaic(await promisify(gunzip)(packed, { maxOutputLength: MAX_BYTES }));
    const latest = clock.now() + CLOCK_SKEW_MS;
    if (mosaic.observedAt > latest) throw new Error("it is dated ahead of this machine's clock");
    const past = held.filter((frame) => timeOf(frame) <= latest);
    if (past.every((frame) => timeOf(frame) < mosaic.observedAt))
      return withNewest(past, await cutMosaic(mosaic));
    return past.length === held.length ? held : past;
  }

  return async (held) => {
    const packed = await upstream.bytes(URL, { maxBytes: MAX_BYTES });
    const items = await withFile(held.items, packed).catch((cause: unknown) => {
      throw new Error(`${URL} could not be used: ${errorMessage(cause)}`, { cause });
    });
    const confirmation = confirmByAge(items.map(timeOf), RADAR_OLD_MS, clock.now());
    return { items, ...confirmation, nextPullMs: PERIOD_MS };
  };
}
