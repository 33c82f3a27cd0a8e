import type { ReactNode } from 'react';
import type { LatLon } from '@/models/geo';
import { packagesAround } from '@/services/packages/coverage';
import { isUnfit, stillToFetch, type PackageEntry } from '@/services/packages/overview';
import { Button } from '../common/Button';
import { withSize } from './packageWords';
import { useDownloadRequest } from './useDownloadRequest';

/** Fetches all that a place lacks. It is absent when that is nothing. */
export function AreaButton({
  entries,
  place,
}: {
  entries: PackageEntry[];
  place: LatLon;
}): ReactNode {
  const { request, prompt } = useDownloadRequest();
  const lacking = stillToFetch(
    packagesAround(entries, place).filter(
      (entry) => entry.installed.length === 0 || isUnfit(entry),
    ),
  );
  if (lacking.length === 0) return null;
  return (
    <>
      <Button
        look="tinted"
        icon="cloud-download"
        label={withSize('Everything for this area', lacking)}
        onPress={() => request(lacking)}
      />
      {prompt}
    </>
  );
}
