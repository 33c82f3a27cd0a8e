import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { Download, PackageListing } from '@/models/packages';
import { allUpdates, packageName, type PackageEntry } from '@/services/packages/overview';
import { formatBytes, formatCount } from '@/utils/format';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { FooterBar } from './FooterBar';
import { withSize } from './packageWords';
import { RESUMABLE, STAGE_NAMES, useDownloadBytes, useDownloadStage } from './useDownloadProgress';
import { useDownloadRequest } from './useDownloadRequest';

interface QueueSummaryProps {
  downloads: Download[];
  onResume: (listings: PackageListing[]) => void;
}

function QueueSummary({ downloads, onResume }: QueueSummaryProps): ReactNode {
  const { packages } = useServices();
  const stage = useDownloadStage(downloads);
  const { done, total } = useDownloadBytes(downloads);
  const listings = downloads.map(({ listing }) => listing);
  const isRunning = stage === 'active' || stage === 'queued';
  const isStopped = stage === 'failed' || RESUMABLE.includes(stage);
  // The bar repeats a failure, since that package's card may be scrolled out of sight.
  const failed = downloads.find(({ problem }) => problem);
  const note = isRunning ? 'Keep Isogon open' : formatCount(downloads.length, 'package');
  return (
    <View style={[styles.row, styles.half]}>
      <View role="group" aria-label="Download queue" style={styles.fill}>
        <Text variant="detail" weight="semibold" color={failed ? 'danger' : 'text'}>
          {failed?.problem ?? STAGE_NAMES[isRunning ? 'active' : stage]}
        </Text>
        <Text variant="caption" color="secondary" numeric>
          {failed ? packageName(failed.listing) : `${formatBytes(total - done)} to go · ${note}`}
        </Text>
      </View>
      {isStopped ? (
        <Button
          look="tinted"
          label={stage === 'failed' ? 'Retry all' : 'Resume all'}
          onPress={() => onResume(listings)}
        />
      ) : (
        <Button
          look="tinted"
          label="Pause all"
          onPress={() => packages.pause(listings.map(({ id }) => id))}
        />
      )}
    </View>
  );
}

/** The queue as a whole, and Update all for whatever is not yet in it. */
export function QueueBar({ entries }: { entries: PackageEntry[] }): ReactNode {
  const { downloads } = useStore(useServices().packages.queue);
  const { request, prompt } = useDownloadRequest();
  const updates = allUpdates(entries);
  const asked = new Set(downloads.map(({ listing }) => listing.id));
  const offersUpdates = updates.some(({ id }) => !asked.has(id));
  if (downloads.length === 0 && !offersUpdates) return null;
  return (
    <FooterBar>
      <View style={[styles.row, styles.wrapping]}>
        {downloads.length > 0 && <QueueSummary downloads={downloads} onResume={request} />}
        {offersUpdates && (
          <Button
            large
            icon="sync"
            style={styles.half}
            label={withSize('Update all', updates)}
            onPress={() => request(updates)}
          />
        )}
      </View>
      {prompt}
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrapping: { flexWrap: 'wrap' },
  half: { flexGrow: 1, flexBasis: 280 },
  fill: { flex: 1 },
});
