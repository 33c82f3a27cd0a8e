import { useMemo } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@/constants/units';
import { listPackages, type PackageEntry } from '@/services/packages/overview';
import { useServices } from './useServices';

/** Wall time to the minute, which is as exact as a cycle's start or end. */
export function useMinute(): number {
  return useStore(useServices().time, ({ now }) => now - (now % MINUTE_MS));
}

export function usePackageEntries(): PackageEntry[] {
  const { catalog, installed, queue } = useServices().packages;
  const manifest = useStore(catalog, (state) => state.manifest);
  const editions = useStore(installed, (state) => state.editions);
  const downloads = useStore(queue, (state) => state.downloads);
  const now = useMinute();
  return useMemo(
    () => listPackages({ manifest, editions, downloads, now }),
    [manifest, editions, downloads, now],
  );
}
