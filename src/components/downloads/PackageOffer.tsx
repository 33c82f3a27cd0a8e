import type { ReactNode } from 'react';
import type { PackageEntry } from '@/services/packages/overview';
import { Button } from '../common/Button';
import { DownloadProgress } from './DownloadProgress';
import { verbOf, withSize } from './packageWords';
import { useDownloadRequest } from './useDownloadRequest';

/** The Download or Repair button of a package that a screen lacks, and then its progress. */
export function PackageOffer({ entry }: { entry: PackageEntry }): ReactNode {
  const { request, prompt } = useDownloadRequest();
  const { name, wanted, downloads } = entry;
  if (downloads.length > 0) return <DownloadProgress name={name} downloads={downloads} />;
  return (
    <>
      <Button
        large
        label={withSize(verbOf(entry), wanted)}
        spokenLabel={withSize(`${verbOf(entry)} ${name}`, wanted)}
        onPress={() => request(wanted)}
      />
      {prompt}
    </>
  );
}
