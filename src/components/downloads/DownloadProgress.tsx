import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { Download } from '@/models/packages';
import { formatBytes } from '@/utils/format';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';
import { RESUMABLE, STAGE_NAMES, useDownloadBytes, useDownloadStage } from './useDownloadProgress';
import { useDownloadRequest } from './useDownloadRequest';

interface DownloadProgressProps {
  name: string;
  downloads: Download[];
  cancellable?: boolean;
}

/** The bar of one package, with the reason for any wait or failure and the way on from it. */
export function DownloadProgress({
  name,
  downloads,
  cancellable,
}: DownloadProgressProps): ReactNode {
  const { packages } = useServices();
  const { request, prompt } = useDownloadRequest();
  const stage = useDownloadStage(downloads);
  const { done, total } = useDownloadBytes(downloads);
  const listings = downloads.map(({ listing }) => listing);
  const ids = listings.map(({ id }) => id);
  const problem = downloads.find((download) => download.problem)?.problem;
  const color = stage === 'active' ? 'accent' : 'secondary';
  const showsBytes = stage === 'active' || stage === 'failed';

  return (
    <View style={styles.stack}>
      {problem && (
        <Text role="alert" variant="detail" weight="medium" color="danger">
          {problem}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.gauge}>
          <View style={styles.row}>
            <Text variant="caption" color="secondary" numeric style={styles.fill}>
              {showsBytes ? `${formatBytes(done)} of ${formatBytes(total)}` : STAGE_NAMES[stage]}
            </Text>
            <Text variant="caption" weight="semibold" color={color} numeric>
              {Math.floor((100 * done) / total)}%
            </Text>
          </View>
          <ProgressBar label={name} share={done / total} color={color} />
        </View>
        {stage === 'failed' ? (
          <Button
            look="outlined"
            tone="caution"
            label="Retry"
            spokenLabel={`Retry ${name}`}
            onPress={() => request(listings)}
          />
        ) : RESUMABLE.includes(stage) ? (
          <RoundButton icon="play" label={`Resume ${name}`} onPress={() => request(listings)} />
        ) : (
          <RoundButton icon="pause" label={`Pause ${name}`} onPress={() => packages.pause(ids)} />
        )}
        {cancellable && (
          <RoundButton label={`Cancel ${name}`} onPress={() => void packages.cancel(ids)} />
        )}
      </View>
      {prompt}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'stretch', gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  gauge: { flex: 1, gap: 6, marginRight: space.sm },
  fill: { flex: 1 },
});
