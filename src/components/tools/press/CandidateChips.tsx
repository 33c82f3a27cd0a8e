import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { Waypoint, WaypointKind } from '@/models/airports';
import type { PressedPoint } from '@/services/press/pressSession';
import { Chip } from '../../common/Chip';
import type { IconName } from '../../common/Icon';
import { Text } from '../../common/Text';

const ICONS: Record<WaypointKind, IconName> = {
  airport: 'airplane',
  navaid: 'radio',
  visualWaypoint: 'flag',
  fix: 'triangle-outline',
};

// A navaid often has its airport's identifier.
function chipLabel({ kind, ident, type }: Waypoint): string {
  return type && (kind === 'navaid' || type === 'heliport') ? `${ident} ${type}` : ident;
}

interface CandidateChipsProps {
  point: PressedPoint;
  /** Names the point, where there are several. */
  letter?: string;
  onChoose: (waypoint: Waypoint | null) => void;
}

/** What else the press may have meant. */
export function CandidateChips({ point, letter, onChoose }: CandidateChipsProps): ReactNode {
  if (point.candidates.length === 0) return null;
  return (
    <View role="group" aria-label={`Near ${letter ?? 'this point'}`} style={styles.chips}>
      {letter && <Text weight="bold">{letter}</Text>}
      {point.candidates.map((waypoint, index) => (
        <Chip
          key={index}
          label={chipLabel(waypoint)}
          icon={ICONS[waypoint.kind]}
          selected={waypoint === point.waypoint}
          onPress={() => onChoose(waypoint)}
        />
      ))}
      <Chip label="This exact point" selected={!point.waypoint} onPress={() => onChoose(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
