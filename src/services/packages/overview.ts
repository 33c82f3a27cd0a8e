import { KIND_NAMES } from '@/constants/packageKinds';
import { PLATE_REGIONS } from '@/constants/plateRegions';
import {
  PACKAGE_KINDS,
  type Download,
  type InstalledPackage,
  type Manifest,
  type PackageKind,
  type PackageListing,
  type PackageStatus,
} from '@/models/packages';
import { hasExpired } from '@/utils/cycles';
import { editionAt, groupBySeries, seriesOf, updatesFor, type AnyEdition } from './editions';
import type { Holdings } from './library';

/** One package as the pilot thinks of it: all its editions, offered, on the way and installed. */
export interface PackageEntry {
  series: string;
  kind: PackageKind;
  name: string;
  status: PackageStatus;
  /** The one in use, or else the one that Download would fetch. */
  edition: AnyEdition;
  /** Oldest first. */
  installed: InstalledPackage[];
  /** Those of `installed` that failed to be read. */
  damaged: InstalledPackage[];
  offered: PackageListing[];
  downloads: Download[];
  /** What Download, Update or Repair would fetch. */
  wanted: PackageListing[];
  /** The edition in use has expired, whatever has become of its update. */
  expired: boolean;
  /** It is installed, and the server no longer lists it. */
  withdrawn: boolean;
}

interface PackageFacts extends Holdings {
  manifest: Manifest | null;
  downloads: Download[];
  now: number;
}

export function packageName({ kind, region }: Pick<AnyEdition, 'kind' | 'region'>): string {
  return kind === 'database' ? KIND_NAMES.database : `${region} ${KIND_NAMES[kind]}`;
}

/** Installed, but not to be flown on. */
export const isUnfit = ({ expired, damaged }: PackageEntry): boolean =>
  expired || damaged.length > 0;

function statusOf(downloads: Download[], isInstalled: boolean, expired: boolean): PackageStatus {
  if (downloads.some(({ state }) => state === 'failed')) return 'failed';
  if (downloads.length > 0) return 'downloading';
  if (!isInstalled) return 'notInstalled';
  return expired ? 'outdated' : 'installed';
}

// So that L-2 comes before L-10.
const sortKeyOf = (series: string): string =>
  series.replace(/\d+/g, (digits) => digits.padStart(6, '0'));

/** Every package that is offered or held, by kind and then by name. */
export function listPackages(facts: PackageFacts): PackageEntry[] {
  const { manifest, editions, downloads, now } = facts;
  const offers = groupBySeries(manifest?.packages ?? []);
  const held = groupBySeries(editions);
  const asked = groupBySeries(downloads.map((download) => ({ ...download.listing, download })));

  function toEntry(series: string): PackageEntry {
    const [offered = [], installed = [], requests = []] = [
      offers.get(series),
      held.get(series),
      asked.get(series),
    ];
    const isInstalled = installed.length > 0;
    const firstDownload = offered.length > 0 ? [editionAt(offered, now)] : [];
    const edition = isInstalled ? editionAt(installed, now) : (requests[0] ?? firstDownload[0]);
    const expired = isInstalled && hasExpired(edition, now);
    const damaged = installed.filter(({ localPath }) => facts.damaged.includes(localPath));
    const underWay = requests.map(({ download }) => download);
    return {
      series,
      kind: edition.kind,
      name: packageName(edition),
      status: statusOf(underWay, isInstalled, expired),
      edition,
      installed,
      damaged,
      offered,
      downloads: underWay,
      wanted: isInstalled ? updatesFor(installed, offered, now, damaged) : firstDownload,
      expired,
      withdrawn: isInstalled && manifest !== null && offered.length === 0,
    };
  }

  const entries = [...new Set([...offers.keys(), ...held.keys(), ...asked.keys()])]
    .map((series) => ({ series, key: sortKeyOf(series) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ series }) => toEntry(series));
  return PACKAGE_KINDS.flatMap((kind) => entries.filter((entry) => entry.kind === kind));
}

/** What these packages lack that is not already on its way. */
export function stillToFetch(entries: PackageEntry[]): PackageListing[] {
  return entries.flatMap(({ wanted, downloads }) =>
    wanted.filter(
      ({ id }) => !downloads.some(({ listing, state }) => listing.id === id && state === 'queued'),
    ),
  );
}

/** What Update all fetches: only what is installed, the database first. */
export const allUpdates = (entries: PackageEntry[]): PackageListing[] =>
  stillToFetch(entries.filter(({ installed }) => installed.length > 0));

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\bsaint\b/g, 'st')
    .split(/[\s.,;/'’()_–-]+/)
    .filter(Boolean);

/** Ignores case, accents, punctuation and word order: "saint louis", "L1" and "tac seattle" match. */
export function searchPackages(entries: PackageEntry[], query: string): PackageEntry[] {
  const words = wordsOf(query);
  const state = PLATE_REGIONS[query.trim().toUpperCase()];
  return entries.filter(({ name, edition }) => {
    const parts = wordsOf(name);
    const tails = parts.map((_, index) => parts.slice(index).join(''));
    return (
      edition.region === state || words.every((word) => tails.some((tail) => tail.startsWith(word)))
    );
  });
}

export const findPackage = (
  entries: PackageEntry[],
  kind: PackageKind,
  region?: string,
): PackageEntry | undefined =>
  entries.find((entry) =>
    region === undefined ? entry.kind === kind : entry.series === seriesOf({ kind, region }),
  );
