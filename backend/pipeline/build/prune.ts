import { readdir, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@/constants/units';
import { PACKAGE_KINDS, type PackageListing } from '@/models/packages';
import { hasStarted } from '@/utils/cycles';
import { readManifest, updateManifest } from '../../formats/manifestFile';
import { nameKey } from '../../formats/nameKey';

/** Time for a phone to finish a download that it began from an older manifest. */
const GRACE_MS = 7 * DAY_MS;

const PACKAGE_FILE = new RegExp(
  `^(${PACKAGE_KINDS.join('|')})-[a-z0-9-]+-[0-9a-f]{12}\\.[a-z0-9]+$`,
);

// An empty file beside a package, whose time says since when the package has not been listed.
const MARK = '.unlisted-';

function isReplaced(listing: PackageListing, all: PackageListing[], now: number): boolean {
  return all.some(
    (other) =>
      other.kind === listing.kind &&
      Date.parse(other.effectiveAt) > Date.parse(listing.effectiveAt) &&
      hasStarted(other, now) &&
      nameKey(other.region) === nameKey(listing.region),
  );
}

/**
 * Unlists each edition whose successor is in effect, so the last one of a package always stays. Its
 * file is deleted a week later. No other file is touched.
 */
export async function prune(out: string, now: number): Promise<void> {
  updateManifest(out, (manifest) => ({
    ...manifest,
    packages: manifest.packages.filter((listing, _, all) => !isReplaced(listing, all, now)),
  }));
  const listed = new Set(readManifest(out).packages.map(({ url }) => url));
  const names = new Set(await readdir(out));

  for (const name of names) {
    if (!PACKAGE_FILE.test(name)) continue;
    const mark = join(out, MARK + name);
    if (listed.has(name)) {
      await rm(mark, { force: true });
    } else if (!names.has(MARK + name)) {
      await writeFile(mark, '');
      await utimes(mark, new Date(now), new Date(now));
    } else if (now - (await stat(mark)).mtimeMs >= GRACE_MS) {
      await rm(join(out, name), { force: true });
      await rm(mark);
    }
  }
}
