import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useFirstPosition } from '@/hooks/useAirport';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { AirportMark } from '@/models/plateBookmarks';
import { pointName } from '@/services/activePoint/pointName';
import type { CodedApproach } from '@/services/approaches/approachService';
import { approachStage } from '@/services/approaches/approachStage';
import type { LibraryPlate } from '@/services/plateLibrary/plateLibrary';
import { destinationOf } from '@/services/route/routePoints';
import { airportPoint } from '@/services/routeReader/lookUp';
import { formatDistance } from '@/utils/format';
import { distanceNm } from '@/utils/geodesy';
import { isSamePlace } from '@/utils/legs';
import { Button } from '../common/Button';
import { Choice } from '../common/Choice';
import { Drawer } from '../common/Drawer';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { SettingSwitch } from '../settings/SettingSwitch';
import { useIsLoadedFrom } from './useIsLoadedFrom';

interface ApproachDrawerProps {
  plate: LibraryPlate;
  airport: AirportMark & { icaoId: string | null };
  /** Several where the plate's title has "OR". */
  coded: CodedApproach[];
  onClose: () => void;
}

export function ApproachDrawer({ plate, airport, coded, onClose }: ApproachDrawerProps): ReactNode {
  const { approaches, route } = useServices();
  const [kind, setKind] = useState(coded[0].kind);
  const approach = coded.find((each) => each.kind === kind) ?? coded[0];
  // Ranked once, so that no row moves under a finger.
  const [from] = useState(airport);
  const entries = useMemo(() => approaches.entries(approach, from), [approaches, approach, from]);
  const position = useFirstPosition();
  const unit = useSetting('distanceUnit');
  const isLoaded = useIsLoadedFrom(plate);
  const stage = useStore(route.store, approachStage);
  const end = useStore(route.store, (state) => state.route && destinationOf(state.route));
  const closing = (act: () => void) => (): void => {
    onClose();
    act();
  };

  return (
    <Drawer title={approach.name} onClose={onClose}>
      {isLoaded && (
        <View style={styles.row}>
          {stage === 'loaded' && (
            <Button label="Start now" style={styles.fill} onPress={closing(route.startApproach)} />
          )}
          <Button
            look="tinted"
            tone="danger"
            label="Remove approach"
            style={styles.fill}
            onPress={closing(route.removeApproach)}
          />
        </View>
      )}
      {coded.length > 1 && (
        <Choice
          label="Kind of approach"
          options={Object.fromEntries(coded.map((each) => [each.kind, each.kind]))}
          value={approach.kind}
          onChange={setKind}
        />
      )}
      {end && !isSamePlace(end, airport) && (
        <Text variant="detail" color="caution" style={styles.aside}>
          This replaces your route to {pointName(end)}.
        </Text>
      )}
      <ListGroup
        title="Begin with"
        footer="Advisory only: fly the plate. The autopilot output does not steer an approach."
      >
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon={entry.start ? 'git-commit' : 'compass'}
            title={entry.title}
            detail={entry.detail}
            accessory={
              position &&
              entry.start && (
                <Text variant="detail" color="secondary" numeric>
                  {formatDistance(distanceNm(position, entry.start), unit)}
                </Text>
              )
            }
            onPress={closing(() =>
              approaches.fly(approach, entry, plate.id, airportPoint(airport)),
            )}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <SettingSwitch name="classAirspaceAlerts" />
      </ListGroup>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  aside: { marginHorizontal: space.lg },
});
