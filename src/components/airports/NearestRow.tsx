import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useCourseTo } from '@/hooks/useCourseTo';
import { useFieldCall } from '@/hooks/useFieldCall';
import { useNavigator } from '@/hooks/useNavigator';
import type { AirportDetails, AirportListing } from '@/models/airports';
import {
  describeCalling,
  describeFuel,
  restrictionOf,
  withDotsTied,
} from '@/services/airports/airportWords';
import type { LandingOption } from '@/services/glide/landingOption';
import { radioRemarks } from '@/services/airports/radioRemarks';
import { FACILITY_NAMES } from '@/constants/facilityTypes';
import { DASH, formatFeet } from '@/utils/format';
import { Icon } from '../common/Icon';
import { SectorLines } from '../common/SectorLines';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { AirportCategory } from '../weather/AirportCategory';
import { RestrictionBadge } from '../common/RestrictionBadge';
import { GlideVerdict } from './GlideVerdict';
import { useDirectTo } from './useDirectTo';

interface NearestRowProps {
  option: LandingOption;
  /** False while the page says once, for every row, that NOTAMs are unknown. */
  tellsOfUnknownNotams: boolean;
}

function DirectButton({ airport }: { airport: AirportListing }): ReactNode {
  const styles = useStyles();
  const course = useCourseTo(airport);
  const directTo = useDirectTo();
  if (!course) return null;
  return (
    <Touchable
      aria-label={`Direct to ${airport.ident}, ${course.distance}, ${course.bearing}`}
      style={styles.course}
      onPress={() => directTo(airport)}
    >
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
      <Text variant="detail" weight="semibold" color="accent">
        Direct
      </Text>
    </Touchable>
  );
}

function Calling({ airport }: { airport: AirportDetails | null }): ReactNode {
  const styles = useStyles();
  const call = useFieldCall(airport);
  if (airport && call) {
    return (
      <View style={styles.shrinks}>
        <Text variant="detail" weight="semibold" color="accent" numeric>
          {withDotsTied(describeCalling(call, airport.ctafMhz))}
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
  option,
  tellsOfUnknownNotams,
}: NearestRowProps): ReactNode {
  const styles = useStyles();
  const { openPage } = useNavigator();
  const { airport, closureWords } = option;
  const facts = [
    airport.type !== 'airport' && FACILITY_NAMES[airport.type],
    option.runwayWords,
    `Elev ${formatFeet(airport.elevationFt)}`,
    option.lightingWords,
    describeFuel(airport),
    tellsOfUnknownNotams && !option.areNotamsKnown && 'Closures unknown',
  ].filter((fact) => typeof fact === 'string');
  return (
    <View role="listitem" style={styles.row}>
      <Touchable
        style={styles.words}
        onPress={() => openPage('AirportInfo', { airportIdent: airport.ident })}
      >
        <Text numberOfLines={2}>
          <Text variant="row" weight="bold">
            {airport.ident}
          </Text>
          {`  ${airport.name}`}
        </Text>
        <GlideVerdict option={option} />
        <View style={styles.flow}>
          <Calling airport={option.details} />
          <RestrictionBadge restriction={restrictionOf(airport)} />
          <AirportCategory airport={airport} />
        </View>
        {closureWords !== '' && (
          <Text variant="caption" weight="semibold" color="danger">
            {closureWords}
          </Text>
        )}
        <View style={styles.flow}>
          {facts.map((fact) => (
            <Text key={fact} variant="caption" color="secondary" style={styles.shrinks}>
              {fact}
            </Text>
          ))}
        </View>
      </Touchable>
      <DirectButton airport={airport} />
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, alignSelf: 'stretch', gap: 2, paddingLeft: space.lg, paddingVertical: 10 },
  flow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  shrinks: { flexShrink: 1 },
  course: {
    alignItems: 'center',
    minWidth: 88,
    margin: space.sm,
    padding: 6,
    borderRadius: radius.row,
    backgroundColor: colors.accentWash,
  },
  bearing: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
