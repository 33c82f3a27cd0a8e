import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { LatLon } from '@/models/geo';
import type { HeldNotam } from '@/services/weather/heldNotam';
import { airportsAlong } from '@/services/weather/prefetch';
import { groupByWay } from '@/utils/weather/tfrKinds';
import { FoldedGroup } from '../../common/FoldedGroup';
import { ListGroup, SectionTitle } from '../../common/ListGroup';
import { Text } from '../../common/Text';
import { TfrRow } from '../notices/TfrRow';

const rowsOf = (tfrs: HeldNotam[]): ReactNode[] =>
  tfrs.map((tfr) => <TfrRow key={tfr.id} tfr={tfr} />);

/** The TFRs with no outline: those of the states on the way, with the rest folded. */
export function NotDrawn({ tfrs, route }: { tfrs: HeldNotam[]; route: LatLon[] }): ReactNode {
  const { airports } = useServices();
  // Taken once, so that the rows do not move while they are read.
  const [way] = useState(route);
  const along = useLoaded(
    useCallback(() => airportsAlong(airports, way), [airports, way]),
    useDatabaseEdition(),
  );
  if (tfrs.length === 0 || along.status === 'loading') return null;
  const states = along.status === 'ready' ? along.value.flatMap(({ state }) => state ?? []) : [];
  const { onTheWay, nationwide, elsewhere } = groupByWay(tfrs, states);
  return (
    <View style={styles.section}>
      <SectionTitle>{`Not drawn · ${tfrs.length}`}</SectionTitle>
      {onTheWay.length > 0 && <ListGroup>{rowsOf(onTheWay)}</ListGroup>}
      <FoldedGroup title="Nationwide">{rowsOf(nationwide)}</FoldedGroup>
      <FoldedGroup title="In other states">{rowsOf(elsewhere)}</FoldedGroup>
      <Text variant="caption" color="secondary" style={styles.note}>
        These have no outline, so only their text says where they are. Stadiums share one nationwide
        notice, which gives no event times.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  note: { marginHorizontal: space.lg },
});
