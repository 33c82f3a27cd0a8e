import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TARGET } from '@/constants/layout';
import { KIND_NAMES } from '@/constants/packageKinds';
import { space } from '@/constants/theme';
import { usePackageEntries } from '@/hooks/usePackageEntries';
import { useServices } from '@/hooks/useServices';
import type { LatLon } from '@/models/geo';
import type { ChartLayer } from '@/models/packages';
import { packageAt, packagesByDistance } from '@/services/packages/coverage';
import { boundsCentre } from '@/utils/bounds';
import { Button } from '../common/Button';
import { Glass } from '../common/Glass';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';
import { PackageOffer } from './PackageOffer';
import { useCatalogStatus } from './useCatalogStatus';

const WHY_NONE: Partial<Record<ChartLayer, string>> = {
  wac: 'The FAA ended World Aeronautical Charts in 2015. Only the Caribbean VFR charts remain at this scale.',
  tac: 'Terminal area charts cover only the busiest airspace.',
  canadaTopo: 'The server offers no Canadian topographic map for this place.',
};

interface NoticeProps {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

function Notice({ title, message, action, children }: NoticeProps): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.words}>
        <Text weight="semibold" role="heading">
          {title}
        </Text>
        <Text variant="detail" color="secondary">
          {message}
        </Text>
      </View>
      {action && <Button large look="tinted" {...action} />}
      {children}
    </ScrollView>
  );
}

interface Gap {
  kind: ChartLayer;
  place: LatLon;
}

function GapNotice({ kind, place }: Gap): ReactNode {
  const { map, settings } = useServices();
  const entries = usePackageEntries();
  const { known, checking, trouble, retry } = useCatalogStatus();
  const underWay = entries.filter(({ downloads }) => downloads.length > 0);
  const entry = packageAt(underWay, kind, place) ?? packageAt(entries, kind, place);

  if (entry) {
    const message = ['This chart is not installed yet.', entry.downloads.length === 0 && trouble];
    return (
      <Notice title={entry.name} message={message.filter(Boolean).join(' ')}>
        <PackageOffer entry={entry} />
      </Notice>
    );
  }

  const title = `No ${KIND_NAMES[kind]} chart here`;
  if (!known) {
    return checking || !trouble ? (
      <Notice title={title} message="Looking for one to download." />
    ) : (
      <Notice title={title} message={trouble} action={retry} />
    );
  }

  function wayOn(): NoticeProps['action'] {
    if ((kind === 'wac' || kind === 'tac') && packageAt(entries, 'sectional', place)) {
      return { label: 'Use the sectional', onPress: () => settings.change({ layer: 'sectional' }) };
    }
    const { region, bounds } = packagesByDistance(entries, kind, place)[0]?.edition ?? {};
    if (!bounds) return undefined;
    return {
      label: `Go to ${region}`,
      onPress: () => map.focusOn({ place: boundsCentre(bounds) }),
    };
  }

  const message = WHY_NONE[kind] ?? 'The server offers none for this place.';
  return <Notice title={title} message={message} action={wayOn()} />;
}

/** On a blank map: the package that would fill it, or why there is none. */
export function MissingChartCard({ onClose, ...gap }: Gap & { onClose: () => void }): ReactNode {
  return (
    <Glass role="region" aria-label="Missing chart" style={styles.card}>
      <GapNotice {...gap} />
      <View style={styles.close}>
        <RoundButton label="Put this notice away" onPress={onClose} />
      </View>
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, width: '100%', maxWidth: 300 },
  content: { gap: space.sm, padding: space.md },
  words: { gap: 2, paddingLeft: space.xs, paddingRight: TARGET - space.sm },
  close: { position: 'absolute', top: space.xs, right: space.xs },
});
