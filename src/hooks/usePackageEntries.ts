import { useMemo } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@/constants/units';
import { listPackages, type PackageEntry } from '@/services/packages/overview';
import { useNow } from './useNow';
import { useServices } from './useServices';

export function usePackageEntries(): PackageEntry[] {
  const { catalog, installed, queue } = useServices().packages;
  const manifest = useStore(catalog, (state) => state.manifest);
  const editions = useStore(installed, (state) => state.editions);
  const damaged = useStore(installed, (state) => state.damaged);
  const downloads = useStore(queue, (state) => state.downloads);
  const now = useNow(MINUTE_MS);
  return useMemo(
    () => listPackages({ manifest, editions, damaged, downloads, now }),
    [manifest, editions, damaged, downloads, now],
  );
}
