import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useConnection } from '@/hooks/useConnection';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { connectionAllows } from '@/services/packages/downloadQueue';
import { formatCount } from '@/utils/format';
import { Chip } from '../common/Chip';

/** On the map while the queue runs or has failed. Offline, as in flight, it keeps out of the way. */
export function DownloadsChip(): ReactNode {
  const { downloads } = useStore(useServices().packages.queue);
  const { openPage } = useNavigator();
  const connection = useConnection();
  const possible = downloads.filter((download) => connectionAllows(download, connection));
  const running = possible.filter(({ state }) => state === 'queued').length;
  const failed = possible.filter(({ state }) => state === 'failed').length;
  if (running + failed === 0) return null;
  return (
    <Chip
      overChart
      icon="cloud-download"
      tone={running > 0 ? undefined : 'caution'}
      label={`${formatCount(running || failed, 'download')} ${running > 0 ? 'to go' : 'failed'}`}
      onPress={() => openPage('Downloads')}
    />
  );
}
