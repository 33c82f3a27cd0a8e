import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { InstalledPackage, MapLayer, PackageKind } from '@/models/packages';
import { useServices } from './useServices';

export function usePackagesInUse(kind: PackageKind | MapLayer): InstalledPackage[] {
  return useStore(
    useServices().packages.inUse,
    useShallow(({ packages }) => packages.filter((edition) => edition.kind === kind)),
  );
}
