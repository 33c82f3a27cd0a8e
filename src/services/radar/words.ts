import { MOSAIC_BOUNDS, RADAR_EXPIRED_MS, RADAR_OLD_MS } from '@/constants/radar';
import { MINUTE_MS } from '@/constants/units';
import { formatAge } from '@/utils/age';
import { boundsCentre, boundsContain } from '@/utils/bounds';
import { groundBounds } from '@/utils/groundView';
import type { MosaicStatus } from './mosaicFeed';
import type { RadarState } from './radarService';

export interface RadarStanding {
  /** Follows the word "Radar": its age, or why there is none. */
  words: string;
  isCurrent: boolean;
  /** Why nothing newer is coming, and what to do. */
  advice: string | null;
  canRetry: boolean;
}

type Picture = NonNullable<RadarState['picture']>;

const minutesSince = (at: number, now: number): number =>
  Math.max(0, Math.floor((now - at) / MINUTE_MS));

function ageOf({ observed, lastAt }: Picture, mosaic: MosaicStatus, now: number): string {
  if (observed) {
    const ages = [observed.newestAt, observed.oldestAt].map((at) => minutesSince(at, now));
    return `${[...new Set(ages)].join('–')} min`;
  }
  const listedAt = mosaic.failing ? mosaic.times.map(Date.parse).at(-1) : undefined;
  const knownAt = lastAt ?? listedAt;
  if (mosaic.isFetching && !mosaic.failing && !mosaic.problem) return 'loading';
  if (knownAt === undefined) return 'unknown';
  return knownAt > now ? 'misdated' : 'too old';
}

function adviceOf({ lastAt, box }: Picture, mosaic: MosaicStatus, now: number): string | null {
  const listedAt = mosaic.times.map(Date.parse).at(-1);
  if (Math.max(lastAt ?? 0, listedAt ?? 0) > now + MINUTE_MS)
    return 'Radar is dated ahead of this phone’s clock. Check the date and time.';
  if (!boundsContain(MOSAIC_BOUNDS, boundsCentre(groundBounds(box))))
    return 'Internet radar covers only the lower 48. Elsewhere it needs an ADS-B receiver.';
  if (!mosaic.online) return 'Offline. Newer radar needs the internet or an ADS-B ground station.';
  if (mosaic.problem) return `${mosaic.problem}.`;
  if (!mosaic.failing) {
    const looksExpired = !mosaic.isFetching && now - (listedAt ?? now) >= RADAR_EXPIRED_MS;
    return looksExpired
      ? 'Even the newest radar is too old by this phone’s clock. Check it.'
      : null;
  }
  return listedAt === undefined
    ? 'Radar is unavailable from the server.'
    : `Its source is failing. Last picture ${formatAge(listedAt, now)}.`;
}

/** What the map says of the radar on it. The oldest part on the screen decides. */
export function radarStanding(picture: Picture, mosaic: MosaicStatus, now: number): RadarStanding {
  const { observed, source, lastAt } = picture;
  const isHearing = observed && source === 'adsb' && now - (lastAt ?? 0) < RADAR_OLD_MS;
  return {
    words: ageOf(picture, mosaic, now),
    isCurrent: observed !== null && now - observed.oldestAt < RADAR_OLD_MS,
    advice: isHearing ? null : adviceOf(picture, mosaic, now),
    canRetry: !isHearing && mosaic.online && (mosaic.failing || mosaic.problem !== null),
  };
}
