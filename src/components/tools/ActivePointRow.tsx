import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { usePosition } from '@/hooks/usePosition';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { courseStart, timeToGo } from '@/services/activePoint/course';
import { approachStage, FULL_SCALE_NM } from '@/services/approaches/approachStage';
import { describeRole } from '@/services/route/routeWords';
import { formatBearing, formatDistance } from '@/utils/format';
import { crossTrackNm, distanceNm } from '@/utils/geodesy';
import { measureLeg } from '@/utils/legs';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { AltitudeLimits } from './AltitudeLimits';
import { CourseIndicator } from './CourseIndicator';

// On the side of a phone shorter than this, the time would take a line of its own.
const SIDEWAYS_ROOM_FOR_TIME_PT = 620;

/** The strip's row for the active point. On the map, a tap opens that point's card. */
export function ActivePointRow({ onPlate }: { onPlate?: boolean }): ReactNode {
  const { activePoint, press, clock, route } = useServices();
  const { openPage } = useNavigator();
  const course = useStore(activePoint.store);
  const position = usePosition();
  const unit = useSetting('distanceUnit');
  const stage = useStore(route.store, approachStage);
  const points = useStore(route.store, (state) => state.route?.points);
  const { width } = useWindowDimensions();
  const showsTime = usePanelLayout().form !== 'sideways' || width >= SIDEWAYS_ROOM_FOR_TIME_PT;
  const { point } = course;
  if (!point) return null;

  const { index = 0, isApproach } = course.leg ?? {};
  const onApproach = isApproach ? points?.[index] : undefined;
  // A procedure turn must stay within a distance of the fix that it left.
  const turnFix = onApproach?.path === 'procedureTurn' ? points?.[index - 1] : undefined;
  const start = courseStart(course, position);
  const end = course.leg?.to ?? point;
  // An approach is flown by its courses, not by the bearing to a fix that a hold or an arc leads away from.
  const from = (onApproach && course.leg?.from) || position;
  const leg = from && measureLeg(from, end, clock.now());
  const nm =
    position && (turnFix || !onApproach?.isEstimate)
      ? distanceNm(position, turnFix ?? point)
      : null;

  return (
    <View role="group" aria-label="Active point" style={styles.row}>
      <Touchable
        style={styles.guidance}
        onPress={() => (onPlate ? openPage('Route') : void press.onMap.show(point))}
      >
        <View style={styles.figures}>
          <Text
            variant="row"
            weight="bold"
            color="stripCourse"
            numberOfLines={1}
            style={styles.name}
          >
            {(turnFix ?? point).label ?? 'Point'}
            {onApproach && (
              <Text variant="label" color="stripLabel">{` ${describeRole(onApproach) ?? ''}`}</Text>
            )}
          </Text>
          <Text variant="row" weight="bold" color="stripText" numeric>
            {formatBearing(leg?.course ?? null)}
          </Text>
          <Text variant="row" weight="bold" color="stripText" numeric>
            {formatDistance(nm, unit)}
          </Text>
          {onApproach ? (
            <AltitudeLimits point={onApproach} />
          ) : (
            showsTime && (
              <Text variant="detail" weight="semibold" color="stripLabel" numeric>
                {timeToGo(position, point)}
              </Text>
            )
          )}
        </View>
        <CourseIndicator
          fullScaleNm={FULL_SCALE_NM[stage ?? 'loaded']}
          rightOfCourseNm={position && start && crossTrackNm(start, end, position)}
        />
      </Touchable>
      {course.leg ? (
        <Touchable aria-label="Open route" style={styles.side} onPress={() => openPage('Route')}>
          <Icon name="list" size={22} color="stripText" />
        </Touchable>
      ) : (
        <Touchable
          aria-label="Clear active point"
          style={styles.side}
          onPress={() => activePoint.set(null)}
        >
          <Icon name="close-circle" size={22} color="stripLabel" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  guidance: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingLeft: space.lg,
    paddingBottom: 3,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  // Room for an identifier. With less, the time drops to a second line.
  name: { flexGrow: 1, flexBasis: 48, minWidth: 0 },
  side: { alignItems: 'center', justifyContent: 'center' },
});
