import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { OUTDATED_WARNING, SPACE_FACTOR } from '@/constants/downloads';
import { space } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/units';
import { useNavigator } from '@/hooks/useNavigator';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { PackageKind } from '@/models/packages';
import { packageAt, packagesAround } from '@/services/packages/coverage';
import { totalBytes } from '@/services/packages/editions';
import { stillToFetch, type PackageEntry } from '@/services/packages/overview';
import { formatShortfall } from '@/services/packages/storageCheck';
import { hasExpired } from '@/utils/cycles';
import { formatBytes } from '@/utils/format';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Emblem } from '../common/StateView';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PermissionBanners } from '../common/PermissionBanners';
import { FooterBar } from './FooterBar';
import { KIND_ICONS } from './kindIcons';
import { badgeOf, withSize } from './packageWords';
import { useDownloadRequest } from './useDownloadRequest';
import { useRoughPlace } from './useRoughPlace';

const PURPOSES: Record<PackageKind, string> = {
  database: 'Airports, navaids, obstacles',
  sectional: 'VFR chart',
  ifrLow: 'Airways below 18,000 ft',
  ifrHigh: 'Jet routes',
  wac: 'Wide-area VFR chart',
  tac: 'Class B in detail',
  terrain: 'Elevation and warnings',
  canadaTopo: 'Not an aeronautical chart',
  plates: 'Approaches, SIDs, STARs',
  diagrams: 'Taxi charts',
};

interface PickRowProps {
  entry: PackageEntry;
  purpose: string;
  picked: boolean;
  onChange: (picked: boolean) => void;
}

function PickRow({ entry, purpose, picked, onChange }: PickRowProps): ReactNode {
  const isExpired = hasExpired(entry.edition, useNow(MINUTE_MS));
  const label = (
    <>
      <Emblem icon={KIND_ICONS[entry.kind]} size={36} />
      <View style={styles.fill}>
        <Text weight="medium">{entry.name}</Text>
        <Text variant="caption" color="secondary">
          {formatBytes(entry.edition.sizeBytes)} · {purpose}
        </Text>
      </View>
    </>
  );
  if (entry.status !== 'notInstalled') {
    return (
      <View style={styles.row}>
        {label}
        <Badge {...badgeOf(entry)} />
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={picked}
      style={styles.row}
      onPress={() => onChange(!picked)}
    >
      {label}
      {isExpired && <Badge tone="danger" label="Expired" />}
      <Icon
        name={picked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={picked ? 'accent' : 'secondary'}
      />
    </Touchable>
  );
}

interface FirstDownloadsProps {
  entries: PackageEntry[];
  onBrowse: () => void;
}

/** The last step of the first run: all that the pilot's area needs, one tap from the map. */
export function FirstDownloads({ entries, onBrowse }: FirstDownloadsProps): ReactNode {
  const { packages, internalGps } = useServices();
  const { showMap, openPage } = useNavigator();
  const { request, prompt } = useDownloadRequest(showMap);
  const [picks, setPicks] = useState<Record<string, boolean | undefined>>({});
  const { freeBytes } = useStore(packages.storage);
  const mayLocate = useStore(internalGps.store, ({ permission }) => permission === 'granted');
  const place = useRoughPlace();

  const chart = place && packageAt(entries, 'sectional', place);
  const around = packagesAround(entries, place);
  const essentials = around.filter((entry) => entry.kind === 'database' || entry === chart);
  const extras = around.filter((entry) => !essentials.includes(entry));
  const isPicked = ({ series, status }: PackageEntry): boolean =>
    status === 'notInstalled' && (picks[series] ?? true);
  const listings = stillToFetch([...essentials, ...extras].filter(isPicked));
  const lackingBytes = totalBytes(listings) * SPACE_FACTOR - (freeBytes ?? Infinity);

  const rowOf = (entry: PackageEntry): ReactNode => (
    <PickRow
      key={entry.series}
      entry={entry}
      purpose={entry === chart ? 'The chart under you' : PURPOSES[entry.kind]}
      picked={isPicked(entry)}
      onChange={(picked) => setPicks({ ...picks, [entry.series]: picked })}
    />
  );
  const noChartNote = place
    ? 'No sectional covers your position. Choose a chart below.'
    : mayLocate
      ? 'Waiting for GPS to suggest your chart. You can also choose one below.'
      : 'You also need at least one chart. Choose it below.';

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text color="secondary" style={styles.lead}>
          Download once, then fly with no internet.
        </Text>
        <PermissionBanners />
        <ListGroup title="To get flying" footer={chart ? undefined : noChartNote}>
          {essentials.map(rowOf)}
        </ListGroup>
        {extras.length > 0 && <ListGroup title="Also for this area">{extras.map(rowOf)}</ListGroup>}
        <ListGroup title="Other places" footer={OUTDATED_WARNING}>
          <ListRow icon="map" title="Choose on a map" onPress={() => openPage('Coverage')} />
          <ListRow icon="list" title="See all packages" onPress={onBrowse} />
        </ListGroup>
      </ScrollView>
      <FooterBar>
        {lackingBytes > 0 && (
          <Text role="alert" variant="detail" weight="medium" color="danger" centered>
            Not enough storage. Choose less, or free {formatShortfall(lackingBytes)}.
          </Text>
        )}
        {listings.length > 0 ? (
          <Button
            large
            label={withSize('Download and fly', listings)}
            disabled={lackingBytes > 0}
            onPress={() => request(listings)}
          />
        ) : (
          <Button large label="Open the map" onPress={showMap} />
        )}
      </FooterBar>
      {prompt}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 9,
  },
  lead: { marginBottom: space.sm },
  fill: { flex: 1 },
});
