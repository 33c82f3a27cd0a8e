import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { formatUtcDay, formatZulu } from '@/utils/format';
import { RoundButton } from '../common/RoundButton';
import { LoadingView, StateView } from '../common/StateView';
import { Text } from '../common/Text';
import { useCatalogStatus } from './useCatalogStatus';

/** In place of a list, while no manifest has ever been received or the server offers nothing. */
export function NoCatalog(): ReactNode {
  const { checking, trouble, retry } = useCatalogStatus();
  if (checking) return <LoadingView label="Looking for charts" />;
  return (
    <StateView
      icon="cloud-offline"
      tone="neutral"
      title={trouble ? 'Could not check for charts' : 'Nothing to download yet'}
      message={trouble ?? 'The server has published no packages.'}
      action={retry}
    />
  );
}

/** When the list was last confirmed. */
export function CatalogAge(): ReactNode {
  const { checking, checkedAt, trouble, retry } = useCatalogStatus();
  const when = checkedAt && `${formatUtcDay(checkedAt)} at ${formatZulu(checkedAt)}`;
  const hasFailed = trouble !== null && !checking;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {hasFailed && (
          <Text variant="detail" weight="medium" color="caution">
            Could not check for updates. {trouble}
          </Text>
        )}
        <Text variant="caption" color="secondary">
          {checking ? 'Checking for updates' : when ? `Last checked ${when}` : 'Never checked'}
        </Text>
      </View>
      {retry && <RoundButton icon="refresh" {...retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
