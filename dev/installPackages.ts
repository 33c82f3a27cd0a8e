import type { PackageKind } from '@/models/packages';
import type { Services } from '@/services/createServices';
import { editionAt, groupBySeries } from '@/services/packages/editions';

/** Downloads today's edition of every offered package of these kinds. Rejects if one fails. */
export async function installPackages(
  { packages, clock }: Pick<Services, 'packages' | 'clock'>,
  kinds: readonly PackageKind[],
): Promise<void> {
  await packages.refreshCatalog();
  const { manifest, error } = packages.catalog.getState();
  if (error) throw error;
  const offered = manifest?.packages.filter(({ kind }) => kinds.includes(kind)) ?? [];
  const wanted = [...groupBySeries(offered).values()].map((all) => editionAt(all, clock.now()));
  await packages.download(wanted, { overMobileData: true });
  const [left] = packages.queue.getState().downloads;
  if (left) throw new Error(`${left.listing.id}: ${left.problem ?? 'it is still waiting'}`);
}
