import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/units';
import { makeStyles } from '@/hooks/makeStyles';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { totalBytes } from '@/services/packages/editions';
import type { PackageEntry } from '@/services/packages/overview';
import { hasExpired } from '@/utils/cycles';
import { formatBytes } from '@/utils/format';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { DownloadProgress } from './DownloadProgress';
import { KIND_ICONS } from './kindIcons';
import {
  badgeOf,
  describeEdition,
  describeOutlook,
  describeValidity,
  verbOf,
} from './packageWords';
import { useDownloadRequest } from './useDownloadRequest';

interface PackageCardProps {
  entry: PackageEntry;
  onFirstDownload?: (series: string) => void;
}

function DeleteButton({ entry }: { entry: PackageEntry }): ReactNode {
  const { packages } = useServices();
  const [asking, setAsking] = useState(false);
  const { name, series, installed, withdrawn } = entry;
  const wayBack = withdrawn
    ? 'It is no longer offered, so you cannot get it back.'
    : 'You will need internet to get it back.';

  function remove(): void {
    setAsking(false);
    void packages.remove(series);
  }

  return (
    <>
      <Button
        look="outlined"
        tone="danger"
        label="Delete"
        spokenLabel={`Delete ${name}`}
        style={useStyles().action}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={`Delete ${name}?`}
          message={`This frees ${formatBytes(totalBytes(installed))}. ${wayBack}`}
          confirm={{ label: 'Delete', tone: 'danger', onPress: remove }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export const PackageCard = memo(function PackageCard({
  entry,
  onFirstDownload,
}: PackageCardProps): ReactNode {
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  const { series, kind, name, edition, wanted, downloads } = entry;
  const isInstalled = entry.installed.length > 0;
  const isIdle = downloads.length === 0;
  const { request, prompt } = useDownloadRequest(() => isInstalled || onFirstDownload?.(series));
  const outlook = describeOutlook(entry, now);
  const verb = verbOf(entry);

  return (
    <View role="group" aria-label={name} style={styles.card}>
      <View style={styles.row}>
        <Icon name={KIND_ICONS[kind]} size={17} color="secondary" />
        <Text weight="medium" style={styles.name}>
          {name}
        </Text>
        <Badge {...badgeOf(entry)} />
      </View>
      <View style={[styles.row, styles.wrapping]}>
        <View style={styles.facts}>
          <Text variant="caption" color="secondary">
            {describeEdition(edition)}
          </Text>
          <Text variant="caption" color={hasExpired(edition, now) ? 'danger' : 'secondary'}>
            {kind === 'canadaTopo' ? 'Not an aeronautical chart' : describeValidity(edition, now)}
          </Text>
        </View>
        <View style={styles.row}>
          {isIdle && wanted.length > 0 && (
            <Button
              look="outlined"
              tone={isInstalled ? 'caution' : 'accent'}
              label={verb}
              spokenLabel={`${verb} ${name}`}
              style={styles.action}
              onPress={() => request(wanted)}
            />
          )}
          {isInstalled && <DeleteButton entry={entry} />}
        </View>
      </View>
      {outlook && (
        <Text variant="caption" color="secondary">
          {outlook}
        </Text>
      )}
      {!isIdle && <DownloadProgress name={name} downloads={downloads} cancellable />}
      {prompt}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.row,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  name: { flex: 1 },
  action: { paddingHorizontal: space.md },
  facts: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));
