import type { InstalledPackage, PackageListing } from '@/models/packages';
import { hasExpired, hasStarted } from '@/utils/cycles';

/** What an offered edition and an installed one have in common. */
export type AnyEdition = Omit<PackageListing, 'chunkChecksums'>;

/** The same for every edition of one package. */
export const seriesOf = ({ kind, region }: Pick<AnyEdition, 'kind' | 'region'>): string =>
  `${kind}/${region.toLowerCase()}`;

/** Named by content, so that a corrected edition is never written over the one in use. */
export const fileNameOf = ({ id, checksum }: AnyEdition): string =>
  `${id}-${checksum.slice(0, 12)}.package`;

export const startOf = ({ effectiveAt }: AnyEdition): number => Date.parse(effectiveAt);

export const isValidAt = (edition: AnyEdition, at: number): boolean =>
  edition.expiresAt === null || (hasStarted(edition, at) && !hasExpired(edition, at));

export const totalBytes = (editions: AnyEdition[]): number =>
  editions.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

/** The editions of each package, oldest first. */
export function groupBySeries<Edition extends AnyEdition>(
  editions: Edition[],
): Map<string, Edition[]> {
  const groups = new Map<string, Edition[]>();
  for (const edition of editions) {
    const series = seriesOf(edition);
    groups.set(series, [...(groups.get(series) ?? []), edition]);
  }
  groups.forEach((group) => group.sort((a, b) => startOf(a) - startOf(b)));
  return groups;
}

/**
 * Of one package's editions, oldest first: the latest to have taken effect. Where none has, the
 * earliest, so that a phone whose clock is wrong still has its charts.
 */
export function editionAt<Edition extends AnyEdition>(editions: Edition[], at: number): Edition {
  return editions.filter((edition) => hasStarted(edition, at)).pop() ?? editions[0];
}

/** The one edition of each package to fly with at a time. */
export const editionsAt = (editions: InstalledPackage[], at: number): InstalledPackage[] =>
  [...groupBySeries(editions).values()].map((series) => editionAt(series, at));

/** What an installed package lacks: today's edition, a correction or repair, the next. */
export function updatesFor(
  installed: InstalledPackage[],
  offered: PackageListing[],
  now: number,
  damaged: InstalledPackage[],
): PackageListing[] {
  if (installed.length === 0 || offered.length === 0) return [];
  const inUse = editionAt(installed, now);
  const from = Math.max(
    startOf(editionAt(offered, now)),
    hasStarted(inUse, now) ? startOf(inUse) : 0,
  );
  return offered.filter(
    (listing) =>
      startOf(listing) >= from &&
      !installed.some((held) => held.localPath === fileNameOf(listing) && !damaged.includes(held)),
  );
}
