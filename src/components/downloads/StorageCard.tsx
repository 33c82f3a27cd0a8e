import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { totalBytes } from '@/services/packages/editions';
import { DASH, formatBytes } from '@/utils/format';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { CatalogAge } from './CatalogStatus';
import { useDownloadBytes } from './useDownloadProgress';

// A few charts on a large phone would otherwise leave the bar looking empty.
const LEAST_VISIBLE_SHARE = 0.02;

export function StorageCard(): ReactNode {
  const { installed, queue, storage } = useServices().packages;
  const partial = useDownloadBytes(useStore(queue).downloads).done;
  const used = useStore(installed, ({ editions }) => totalBytes(editions)) + partial;
  const { freeBytes } = useStore(storage);
  const share =
    used === 0 || freeBytes === null ? 0 : Math.max(LEAST_VISIBLE_SHARE, used / (used + freeBytes));
  const figures = (
    <Text variant="caption" color="secondary" numeric style={styles.figures}>
      {formatBytes(used)} used · {freeBytes === null ? DASH : formatBytes(freeBytes)} free
    </Text>
  );
  return (
    <Card title="Storage" accessory={figures} style={styles.card}>
      <ProgressBar label="Storage used by Isogon" share={share} />
      <CatalogAge />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.md },
  figures: { maxWidth: '70%', textAlign: 'right' },
});
