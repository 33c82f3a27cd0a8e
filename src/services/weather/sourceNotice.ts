import { MINUTE_MS } from '@/constants/units';
import { FEED_LABELS } from '@/constants/weather';
import type { FeedName } from '@/models/weather';
import { formatAge } from '@/utils/age';
import { formatWhen } from '@/utils/weather/wording';
import type { SourceCheck } from './coverage';
import type { FetchStatus } from './fetcher';

export type SourceChecks = Partial<Record<FeedName, SourceCheck>>;

export interface SourceNotice {
  /** `failed` can be retried. The others are normal in flight. */
  kind: 'failed' | 'adsb' | 'offline';
  message: string;
}

/** A ground station repeats its METARs every 5 minutes. */
const ADSB_SILENCE_MS = 6 * MINUTE_MS;

function outageOf(feed: FeedName, { confirmedAt }: SourceCheck, now: number): string {
  return confirmedAt === null
    ? `${FEED_LABELS[feed]} are unavailable from the server.`
    : `${FEED_LABELS[feed]} have not been updated since ${formatWhen(confirmedAt, now)}: their source is failing.`;
}

/** Why these kinds of report are not being kept up to date by the internet. Null when they are. */
export function sourceNotice(
  { online, problem }: Pick<FetchStatus, 'online' | 'problem'>,
  checks: SourceChecks,
  adsbHeardAt: number | null,
  now: number,
): SourceNotice | null {
  const isHearing = adsbHeardAt !== null && Math.abs(now - adsbHeardAt) < ADSB_SILENCE_MS;
  const adsb = isHearing && `Receiving by ADS-B, last heard ${formatAge(adsbHeardAt, now)}.`;
  if (!online)
    return adsb
      ? { kind: 'adsb', message: adsb }
      : { kind: 'offline', message: 'Offline. Showing what was last received.' };

  const outages = Object.entries(checks).flatMap(([feed, check]) =>
    check.failing ? outageOf(feed as FeedName, check, now) : [],
  );
  const faults = problem ? [`${problem}.`] : outages;
  if (faults.length === 0) return null;
  return { kind: 'failed', message: [...faults, adsb].filter(Boolean).join(' ') };
}
