import { MINUTE_MS } from '@/constants/units';
import { FEED_LABELS } from '@/constants/weather';
import type { FeedName } from '@/models/weather';
import { formatAge } from '@/utils/age';
import { groupBy } from '@/utils/groupBy';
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

const outageOf = ({ confirmedAt }: SourceCheck, now: number): string =>
  confirmedAt === null
    ? 'are unavailable from the server.'
    : `have not been updated since ${formatWhen(confirmedAt, now)}: their source is failing.`;

/** Feeds that fail alike share a sentence. */
function describeOutages(checks: SourceChecks, now: number): string[] {
  const failing = Object.entries(checks).filter(([, check]) => check.failing);
  return [...groupBy(failing, ([, check]) => outageOf(check, now))].map(
    ([outage, feeds]) =>
      `${feeds.map(([feed]) => FEED_LABELS[feed as FeedName]).join(' and ')} ${outage}`,
  );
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

  const faults = problem ? [`${problem}.`] : describeOutages(checks, now);
  if (faults.length === 0) return null;
  return { kind: 'failed', message: [...faults, adsb].filter(Boolean).join(' ') };
}
