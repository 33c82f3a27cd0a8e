import { PACKAGE_KINDS, type PackageKind } from '@/models/packages';
import { createPackageService } from '@/services/packages/packageService';
import { guardKeyValues } from '@/services/saving/guardedKeyValues';
import { createTimeStore } from '@/stores/timeStore';
import { installPackages } from '../../dev/installPackages';
import { nodePorts } from '../../dev/node/phone';
import { manualClock } from './fakePorts';

/**
 * A phone that has downloaded today's edition of everything in a built packages folder, and runs no
 * other service. It holds the ports too, to hand to a service's factory. Call `remove` when done.
 */
export async function installedPackages(
  packagesDir: string,
  { clock = manualClock(), kinds = PACKAGE_KINDS as readonly PackageKind[] } = {},
) {
  const ports = { ...nodePorts({ packagesDir }), clock, time: createTimeStore(clock) };
  const packages = createPackageService({ ...ports, keyValues: guardKeyValues(ports) });
  await installPackages({ packages, clock }, kinds);
  await packages.checkStorage();
  return { ...ports, packages };
}
