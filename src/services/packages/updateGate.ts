import { NEWEST_PACKAGE_FORMAT } from '@/constants/downloads';
import type { InstalledPackage, Manifest, PackageListing } from '@/models/packages';
import { fileNameOf, isValidAt, seriesOf, startOf, type AnyEdition } from './editions';

export interface GateFacts {
  installed: InstalledPackage[];
  manifest: Manifest | null;
  appVersion: string;
  now: number;
}

export type Gate =
  | { needs: 'app' }
  /** With no `databases`, the server does not offer the cycle that is needed. */
  | { needs: 'database'; databases: PackageListing[] };

function isNewer(version: string, than: string): boolean {
  const [ours, theirs] = [version, than].map((text) => text.match(/\d+/g) ?? []);
  const steps = [0, 1, 2].map((part) => Number(ours[part] ?? 0) - Number(theirs[part] ?? 0));
  return (steps.find((step) => step !== 0) ?? 0) > 0;
}

/** The version to install, or null when this one is the latest. */
export function newerAppVersion(manifest: Manifest | null, appVersion: string): string | null {
  const latest = manifest?.latestAppVersion;
  return latest && isNewer(latest, appVersion) ? latest : null;
}

const isDatabaseAt = (at: number) => (edition: AnyEdition) =>
  edition.kind === 'database' && isValidAt(edition, at);

/**
 * What has to be updated before these editions may be fetched. A first download, a repair and the
 * database need only be readable. A database among them counts as installed, since it goes first.
 */
export function gateFor(
  wanted: PackageListing[],
  { installed, manifest, appVersion, now }: GateFacts,
): Gate | null {
  if (wanted.some(({ format }) => format > NEWEST_PACKAGE_FORMAT)) return { needs: 'app' };

  const held = new Set(installed.map(seriesOf));
  const files = new Set(installed.map(fileNameOf));
  const updates = wanted.filter(
    (item) => item.kind !== 'database' && held.has(seriesOf(item)) && !files.has(fileNameOf(item)),
  );
  if (updates.length === 0) return null;

  if (newerAppVersion(manifest, appVersion)) return { needs: 'app' };

  const moments = [...new Set(updates.map((update) => Math.max(now, startOf(update))))];
  const unmet = moments.filter((at) => ![...installed, ...wanted].some(isDatabaseAt(at)));
  if (unmet.length === 0) return null;
  const offered = manifest?.packages ?? [];
  return {
    needs: 'database',
    databases: offered.filter((listing) => unmet.some((at) => isDatabaseAt(at)(listing))),
  };
}
