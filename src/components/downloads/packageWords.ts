import { KIND_NAMES } from '@/constants/packageKinds';
import type { PackageStatus } from '@/models/packages';
import { startOf, totalBytes, type AnyEdition } from '@/services/packages/editions';
import type { PackageEntry } from '@/services/packages/overview';
import { hasExpired, hasStarted } from '@/utils/cycles';
import { formatBytes, formatUtcDay, formatZulu } from '@/utils/format';
import type { Tone } from '../common/tones';

interface BadgeWords {
  label: string;
  tone: Tone;
}

const BADGES: Record<PackageStatus, BadgeWords> = {
  notInstalled: { label: 'Not installed', tone: 'neutral' },
  downloading: { label: 'Downloading', tone: 'accent' },
  installed: { label: 'Installed', tone: 'good' },
  outdated: { label: 'Outdated', tone: 'danger' },
  failed: { label: 'Failed', tone: 'caution' },
};

/** An expired package stays red until its update is whole. */
export function badgeOf({ status, expired, damaged, downloads }: PackageEntry): BadgeWords {
  if (expired) return BADGES.outdated;
  if (damaged.length > 0) return { label: 'Damaged', tone: 'danger' };
  const states = downloads.map(({ state }) => state);
  if (status !== 'downloading' || states.includes('queued')) return BADGES[status];
  return { label: states.includes('paused') ? 'Paused' : 'Waiting', tone: 'neutral' };
}

/** Whether the first thing to fetch is an edition that is on the phone already. */
const needsRepair = ({ damaged, wanted: [first] }: PackageEntry): boolean =>
  damaged.some(({ checksum }) => checksum === first?.checksum);

export const verbOf = (entry: PackageEntry): string =>
  entry.installed.length === 0 ? 'Download' : needsRepair(entry) ? 'Repair' : 'Update';

/** "Download · 12 MB". */
export const withSize = (label: string, editions: AnyEdition[]): string =>
  `${label} · ${formatBytes(totalBytes(editions))}`;

export const describeEdition = ({ sizeBytes, cycle }: AnyEdition): string =>
  `${formatBytes(sizeBytes)} · Cycle ${cycle}`;

export function describeValidity(edition: AnyEdition, now: number): string {
  if (edition.expiresAt === null) return 'Does not expire';
  if (!hasStarted(edition, now)) return `Not valid until ${formatUtcDay(edition.effectiveAt)}`;
  const verb = hasExpired(edition, now) ? 'Expired' : 'Valid until';
  return `${verb} ${formatUtcDay(edition.expiresAt)}`;
}

const describeTakeover = ({ effectiveAt }: AnyEdition): string =>
  `takes over on ${formatUtcDay(effectiveAt)} at ${formatZulu(effectiveAt)}`;

/** What is to become of an installed package, if anything. */
export function describeOutlook(entry: PackageEntry, now: number): string | null {
  const { installed, wanted, edition, withdrawn, expired, damaged } = entry;
  if (installed.length === 0) return null;
  if (needsRepair(entry)) return 'Part of it cannot be read. Repair downloads it again.';
  if (damaged.length > 0 && wanted.length === 0)
    return 'Part of it cannot be read, and no copy was offered at the last check.';
  const [update] = wanted;
  if (update) {
    const offer = `cycle ${update.cycle} (${formatBytes(totalBytes(wanted))})`;
    if (startOf(update) === startOf(edition))
      return `Update replaces it with a corrected ${offer}.`;
    return hasStarted(update, now)
      ? `Update replaces it with ${offer}.`
      : `Update adds ${offer}, which ${describeTakeover(update)}.`;
  }
  const next = installed.find((other) => startOf(other) > startOf(edition));
  if (next) return `Cycle ${next.cycle} is downloaded, and ${describeTakeover(next)}.`;
  if (withdrawn) return 'No longer offered. It stays until you delete it.';
  return expired ? 'No newer edition was offered at the last check.' : null;
}

/** Each credit once, with what it is for: "Aviation database source: FAA". */
export function creditLines(entries: PackageEntry[]): string[] {
  const credits = new Set(entries.flatMap(({ edition }) => edition.credit ?? []));
  return [...credits].map((credit) => {
    const credited = entries.filter(({ edition }) => edition.credit === credit);
    const kinds = new Set(credited.map(({ kind }) => KIND_NAMES[kind]));
    return `${[...kinds].join(', ')} source: ${credit}`;
  });
}
