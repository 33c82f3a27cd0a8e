import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useAirport } from '@/hooks/useAirport';
import { useCourseTo } from '@/hooks/useCourseTo';
import { useFieldCall } from '@/hooks/useFieldCall';
import { useNavigator } from '@/hooks/useNavigator';
import type { AirportListing } from '@/models/airports';
import {
  describeCalling,
  describeFuel,
  describeLongestRunway,
  dotted,
  restrictionOf,
} from '@/services/airports/airportWords';
import { radioRemarks } from '@/services/airports/radioRemarks';
import { FACILITY_NAMES } from '@/constants/facilityTypes';
import { DASH } from '@/utils/format';
import { Icon } from '../common/Icon';
import { SectorLines } from '../common/SectorLines';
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

function Calling({ ident }: { ident: string }): ReactNode {
  const loaded = useAirport(ident);
  const airport = loaded.status === 'ready' ? loaded.value : null;
  const call = useFieldCall(airport);
  if (loaded.status === 'loading') return null;
  if (airport && call) {
    return (
      <View style={styles.call}>
        <Text variant="detail" weight="semibold" color="accent" numeric>
          {describeCalling(call, airport.ctafMhz)}
        </Text>
        <SectorLines call={call} approach={null} />
      </View>
    );
  }
  const absence =
    airport &&
    (radioRemarks(airport.notes).length > 0 ? 'Radio: see remarks' : 'No frequency listed');
  return (
    <Text variant="detail" color="secondary">
      {absence ?? 'Frequency unknown'}
    </Text>
  );
}

export const NearestRow = memo(function NearestRow({
  airport,
}: {
  airport: AirportListing;
}): ReactNode {
  const { openPage } = useNavigator();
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
            <Calling ident={airport.ident} />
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
  call: { flexShrink: 1 },
  course: { alignItems: 'flex-end', gap: 2, minWidth: 72 },
  bearing: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
