import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useCourseTo } from '@/hooks/useCourseTo';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { AirportDetails } from '@/models/airports';
import { pointOfAirport, restrictionOf } from '@/services/airports/airportWords';
import { DASH } from '@/utils/format';
import { ActionTiles } from '../../common/ActionTiles';
import { Text } from '../../common/Text';
import { PlacedChip } from '../../tools/PlacedChip';
import { AirportCategory } from '../../weather/AirportCategory';
import { RestrictionBadge } from '../../common/RestrictionBadge';

export function AirportHeader({ airport }: { airport: AirportDetails }): ReactNode {
  const { activePoint, map } = useServices();
  const { showMap, showPlates } = useNavigator();
  const course = useCourseTo(airport);
  const airportIdent = airport.ident;

  function goDirect(): void {
    activePoint.set(pointOfAirport(airport));
    map.closeCard();
    map.focusOn({ place: airport, withAirplane: true });
    showMap();
  }

  return (
    <View style={styles.header}>
      <View style={styles.course}>
        {course ? (
          <Text variant="heading" weight="bold" numeric style={styles.figures}>
            {course.bearing} {course.distance}
            <Text weight="semibold" color="secondary" numeric>
              {course.time === DASH ? '' : `  ${course.time}`}
            </Text>
          </Text>
        ) : (
          <Text color="secondary" style={styles.figures}>
            No position to measure from
          </Text>
        )}
        <RestrictionBadge restriction={restrictionOf(airport)} />
        <AirportCategory airport={airport} />
        <PlacedChip />
      </View>
      <ActionTiles
        actions={[
          { label: 'Set as Active', icon: 'navigate', onPress: goDirect },
          {
            label: 'Plates',
            icon: 'document-text',
            onPress: () => showPlates({ airportIdent, open: 'list' }),
          },
          {
            label: 'Diagram',
            icon: 'git-branch',
            onPress: () => showPlates({ airportIdent, open: 'diagram' }),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  course: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  figures: { flexGrow: 1 },
});
