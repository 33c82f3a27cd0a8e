import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { KIND_NAMES } from '@/constants/packageKinds';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { PACKAGE_KINDS, type PackageKind } from '@/models/packages';
import { packagesAround } from '@/services/packages/coverage';
import { searchPackages, type PackageEntry } from '@/services/packages/overview';
import { formatCount } from '@/utils/format';
import { Icon } from '../common/Icon';
import { SectionTitle } from '../common/ListGroup';
import { Emblem, StateView } from '../common/StateView';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { AreaButton } from './AreaButton';
import { KIND_ICONS } from './kindIcons';
import { PackageCard } from './PackageCard';
import { useRoughPlace } from './useRoughPlace';

interface GroupRowProps {
  kind: PackageKind;
  count: number;
  isOpen: boolean;
  onPress: () => void;
}

interface PackageListProps {
  entries: PackageEntry[];
  query: string;
  /** The header and the footer are hidden during a search. */
  header: ReactElement;
  footer: ReactElement;
}

function GroupRow({ kind, count, isOpen, onPress }: GroupRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${KIND_NAMES[kind]}, ${formatCount(count, 'package')}`}
      aria-expanded={isOpen}
      style={styles.group}
      onPress={onPress}
    >
      <Emblem icon={KIND_ICONS[kind]} size={32} />
      <Text weight="semibold" style={styles.fill}>
        {KIND_NAMES[kind]}
      </Text>
      <Text color="secondary">{count}</Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={17} color="secondary" />
    </Touchable>
  );
}

/** What is on the phone, what the area lacks, and then the rest by kind. */
export function PackageList({ entries, query, header, footer }: PackageListProps): ReactNode {
  const styles = useStyles();
  const place = useRoughPlace();
  const [openKinds, setOpenKinds] = useState<Partial<Record<PackageKind, boolean>>>({});
  // A card whose Download was tapped keeps its place in the list until the page closes.
  const [stayingPut, setStayingPut] = useState<string[]>([]);
  const holdInPlace = useCallback(
    (series: string) => setStayingPut((held) => [...held, series]),
    [],
  );
  const around = useMemo(() => packagesAround(entries, place), [entries, place]);
  const isSearching = query.trim() !== '';

  const cardOf = (entry: PackageEntry): ReactElement => (
    <PackageCard
      key={entry.series}
      entry={entry}
      onFirstDownload={isSearching ? undefined : holdInPlace}
    />
  );

  function section(title: string, rows: ReactElement[]): ReactElement[] {
    const heading = (
      <View key={title} style={styles.heading}>
        <SectionTitle>{title}</SectionTitle>
      </View>
    );
    return rows.length > 0 ? [heading, ...rows] : [];
  }

  function group(kind: PackageKind, members: PackageEntry[]): ReactElement[] {
    if (members.length === 0) return [];
    const isOpen = openKinds[kind] ?? false;
    const toggle = (): void => setOpenKinds({ ...openKinds, [kind]: !isOpen });
    return [
      <GroupRow key={kind} kind={kind} count={members.length} isOpen={isOpen} onPress={toggle} />,
      ...(isOpen ? members.map(cardOf) : []),
    ];
  }

  function sections(): ReactElement[] {
    const isMine = ({ status, series }: PackageEntry): boolean =>
      status !== 'notInstalled' && !stayingPut.includes(series);
    const near = around.filter((entry) => !isMine(entry)).map(cardOf);
    if (place && near.length > 1)
      near.unshift(<AreaButton key="area" entries={entries} place={place} />);
    const rest = entries.filter((entry) => !isMine(entry) && !around.includes(entry));
    const groups = PACKAGE_KINDS.flatMap((kind) =>
      group(
        kind,
        rest.filter((entry) => entry.kind === kind),
      ),
    );
    return [
      ...section('On this device', entries.filter(isMine).map(cardOf)),
      ...section(place ? 'For this area' : 'Start here', near),
      ...section('More to download', groups),
    ];
  }

  return (
    <FlatList
      key={isSearching ? 'results' : 'sections'}
      tabIndex={0}
      data={isSearching ? searchPackages(entries, query).map(cardOf) : sections()}
      renderItem={({ item }) => item}
      initialNumToRender={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={isSearching ? null : header}
      ListFooterComponent={isSearching ? null : footer}
      ListEmptyComponent={
        <StateView
          icon="search"
          tone="neutral"
          title="No package by that name"
          message="Charts are named for a city, and plates for a state. You can also choose by place, with the Map button."
        />
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xl },
  heading: { marginTop: space.lg },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.row,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
}));
