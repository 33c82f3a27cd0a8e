import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { OUTDATED_WARNING } from '@/constants/downloads';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { usePackageEntries } from '@/hooks/usePackageEntries';
import { useParams } from '@/hooks/useParams';
import { useServices } from '@/hooks/useServices';
import type { PackageEntry } from '@/services/packages/overview';
import { newerAppVersion } from '@/services/packages/updateGate';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Page } from '../common/Page';
import { SearchField } from '../common/SearchField';
import { Text } from '../common/Text';
import { PermissionBanners } from '../common/PermissionBanners';
import { NoCatalog } from './CatalogStatus';
import { FirstDownloads } from './FirstDownloads';
import { PackageList } from './PackageList';
import { creditLines } from './packageWords';
import { QueueBar } from './QueueBar';
import { ReadyCard } from './ReadyCard';
import { StorageCard } from './StorageCard';

const TITLE = 'Downloads';

function Summary({
  entries,
  forUpdates,
}: {
  entries: PackageEntry[];
  forUpdates: boolean;
}): ReactNode {
  const { packages, handset } = useServices();
  const version = useStore(packages.catalog, ({ manifest }) =>
    newerAppVersion(manifest, handset.appVersion),
  );
  return (
    <View style={styles.stack}>
      <PermissionBanners />
      <ReadyCard entries={entries} startsOpen={!forUpdates} />
      {entries.some(({ expired }) => expired) && (
        <Banner tone="danger" message={OUTDATED_WARNING} />
      )}
      {version && (
        <Banner
          tone="caution"
          message={`Isogon ${version} is in your app store. Install it before you update charts.`}
        />
      )}
      <StorageCard />
    </View>
  );
}

function SmallPrint({ entries }: { entries: PackageEntry[] }): ReactNode {
  const warning = entries.some(({ expired }) => expired) ? [] : [OUTDATED_WARNING];
  return (
    <View style={[styles.stack, styles.smallPrint]}>
      {[...warning, ...creditLines(entries)].map((line) => (
        <Text key={line} variant="caption" color="secondary">
          {line}
        </Text>
      ))}
    </View>
  );
}

export function DownloadsPage(): ReactNode {
  const { packages } = useServices();
  const { openPage } = useNavigator();
  const intent = useParams<'Downloads'>()?.intent;
  const entries = usePackageEntries();
  const [query, setQuery] = useState('');

  useEffect(() => {
    void packages.refreshCatalog();
    void packages.checkStorage();
  }, [packages]);

  if (entries.length === 0) {
    return (
      <Page title={TITLE}>
        <PermissionBanners />
        <NoCatalog />
      </Page>
    );
  }
  if (intent === 'firstRun') {
    return (
      <Page title={TITLE} scrolls={false}>
        <FirstDownloads entries={entries} onBrowse={() => openPage('Downloads')} />
      </Page>
    );
  }

  const finders = (
    <View style={styles.finders}>
      <View style={styles.fill}>
        <SearchField
          label="Search packages"
          placeholder="City or state"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <Button
        look="tinted"
        icon="map"
        label="Map"
        spokenLabel="Choose on a map"
        onPress={() => openPage('Coverage')}
      />
    </View>
  );
  return (
    <Page title={TITLE} pinned={finders} scrolls={false}>
      <PackageList
        entries={entries}
        query={query}
        header={<Summary entries={entries} forUpdates={intent === 'updateAll'} />}
        footer={<SmallPrint entries={entries} />}
      />
      <QueueBar entries={entries} />
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  smallPrint: { marginTop: space.sm, marginHorizontal: space.lg },
  finders: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
});
