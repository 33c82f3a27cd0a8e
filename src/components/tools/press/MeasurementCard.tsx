import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { METRES_PER_FOOT, METRES_PER_NM } from '@/constants/units';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { DistanceUnit } from '@/models/settings';
import {
  letterOf,
  namedPlaceOf,
  placeOf,
  type PressedPoint,
  type PressSession,
} from '@/services/press/pressSession';
import { formatBearing, formatDistance, formatFeet, formatTimeEnRoute } from '@/utils/format';
import { consecutivePairs, describeLeg, measureLeg, pathLengthNm } from '@/utils/legs';
import { CardFrame } from '../../common/CardFrame';
import { Text } from '../../common/Text';
import { MapPart } from '../../common/MapPart';
import { useRouteActions } from '../../route/useRouteActions';
import { TerrainProfile } from '../../terrain/TerrainProfile';
import { CandidateChips } from './CandidateChips';
import { Facts } from './Facts';
import { FigureLine } from './FigureLine';

// A measurement this short is probably of a runway.
const ALSO_IN_FEET_NM = 2;

function formatTotal(nm: number, unit: DistanceUnit, legCount: number): string {
  const total = `${formatDistance(nm, unit)}${legCount > 1 ? ' total' : ''}`;
  const feet = 10 * Math.round((nm * METRES_PER_NM) / METRES_PER_FOOT / 10);
  return nm < ALSO_IN_FEET_NM ? `${total} / ${formatFeet(feet)}` : total;
}

function Course({
  from,
  to,
  degrees,
}: {
  from: number;
  to: number;
  degrees: number | null;
}): ReactNode {
  return (
    <Text color="secondary">
      {letterOf(from)} to {letterOf(to)}{' '}
      <Text weight="bold" numeric>
        {formatBearing(degrees)}
      </Text>
    </Text>
  );
}

/** Two or more pressed points, measured from each other. It needs no position. */
export function MeasurementCard({
  session,
  points,
}: {
  session: PressSession;
  points: PressedPoint[];
}): ReactNode {
  const { clock, ownship } = useServices();
  const { flyThrough } = useRouteActions();
  const unit = useSetting('distanceUnit');
  const speedKt = useStore(ownship.store, ({ position }) => position?.groundSpeedKt ?? null);
  const route = useMemo(() => points.map(placeOf), [points]);
  const now = clock.now();
  const legs = consecutivePairs(route);
  const totalNm = pathLengthNm(route);
  const last = legs.length;
  const names = points.map(({ waypoint }, index) => waypoint?.ident ?? letterOf(index));

  function flyThis(): void {
    flyThrough(points.map(namedPlaceOf));
    session.clear();
  }

  const more = (
    <>
      <Facts
        facts={legs.map(([from, to], index) => ({
          label: `${names[index]} to ${names[index + 1]}`,
          value: describeLeg(from, to, { now, unit, speedKt }).join(' · '),
        }))}
      />
      <MapPart name="Terrain profile">
        <TerrainProfile route={route} />
      </MapPart>
      {points.map((point, index) => (
        <CandidateChips
          key={index}
          point={point}
          letter={letterOf(index)}
          onChoose={(waypoint) => session.choose(index, waypoint)}
        />
      ))}
    </>
  );

  return (
    <CardFrame
      label="Measurement"
      title={`${letterOf(0)} to ${letterOf(last)}`}
      subtitle={points.some(({ waypoint }) => waypoint) ? names.join(' – ') : null}
      actions={[
        { label: 'Fly this', icon: 'navigate', onPress: flyThis },
        { label: `Remove ${letterOf(last)}`, icon: 'arrow-undo', onPress: session.removeLast },
        { label: `Only ${names[last]}`, icon: 'location', onPress: session.keepOnlyLast },
      ]}
      more={more}
      onClose={session.clear}
    >
      <FigureLine
        text={formatTotal(totalNm, unit, legs.length)}
        timeEnRoute={formatTimeEnRoute(totalNm, speedKt)}
      />
      <View style={styles.courses}>
        {[
          [last - 1, last],
          [last, last - 1],
        ].map(([from, to]) => (
          <Course
            key={from}
            from={from}
            to={to}
            degrees={measureLeg(route[from], route[to], now).course}
          />
        ))}
        <Text variant="caption" color="secondary">
          magnetic
        </Text>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  courses: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.lg },
});
