import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useCourseTo } from '@/hooks/useCourseTo';
import { useNavigator } from '@/hooks/useNavigator';
import type { AirportListing } from '@/models/airports';
import {
  describeCalling,
  describeFuel,
  describeLongestRunway,
  dotted,
  restrictionOf,
} from '@/services/airports/airportWords';
import { FACILITY_NAMES } from '@/constants/facilityTypes';
import { DASH } from '@/utils/format';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { AirportCategory } from '../weather/AirportCategory';
import { RestrictionBadge } from '../common/RestrictionBadge';

function Course({ airport }: { airport: AirportListing }): ReactNode {
  const course = useCourseTo(airport);
  if (!course) return null;
  return (
    <View style={styles.course}>
      <Text variant="row" weight="bold" numeric>
        {course.distance}
      </Text>
      <View style={styles.bearing}>
        {course.turnDeg !== null && (
          <View style={{ transform: [{ rotate: `${course.turnDeg}deg` }] }}>
            <Icon name="arrow-up-circle" size={22} color="accent" />
          </View>
        )}
        <Text weight="semibold" numeric>
          {course.bearing}
        </Text>
      </View>
      {course.time !== DASH && (
        <Text variant="caption" color="secondary" numeric>
          {course.time}
        </Text>
      )}
    </View>
  );
}

export const NearestRow = memo(function NearestRow({
  airport,
}: {
  airport: AirportListing;
}): ReactNode {
  const { openPage } = useNavigator();
  const calling = describeCalling(airport);
  return (
    <View role="listitem">
      <Touchable
        style={styles.row}
        onPress={() => openPage('AirportInfo', { airportIdent: airport.ident })}
      >
        <View style={styles.words}>
          <Text numberOfLines={2}>
            <Text variant="row" weight="bold">
              {airport.ident}
            </Text>
            {`  ${airport.name}`}
          </Text>
          <View style={styles.calling}>
            <Text
              variant="detail"
              weight={calling ? 'semibold' : 'regular'}
              color={calling ? 'accent' : 'secondary'}
              numeric
            >
              {calling ?? 'No frequency listed'}
            </Text>
            <RestrictionBadge restriction={restrictionOf(airport)} />
            <AirportCategory airport={airport} />
          </View>
          <Text variant="caption" color="secondary">
            {dotted(
              airport.type !== 'airport' && FACILITY_NAMES[airport.type],
              describeLongestRunway(airport),
              describeFuel(airport),
            )}
          </Text>
        </View>
        <Course airport={airport} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
  calling: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: 22,
  },
  course: { alignItems: 'flex-end', gap: 2, minWidth: 72 },
  bearing: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
