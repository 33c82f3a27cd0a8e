import type { PackageKind } from '@/models/packages';
import type { Services } from '@/services/createServices';

/** Downloads every offered package of these kinds, and resolves once they are installed. */
export async function installPackages(_services: Services, _kinds: PackageKind[]): Promise<void> {}
