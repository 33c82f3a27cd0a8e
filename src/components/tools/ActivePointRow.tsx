import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { usePosition } from '@/hooks/usePosition';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { courseStart, timeToGo } from '@/services/activePoint/course';
import { formatBearing, formatDistance } from '@/utils/format';
import { crossTrackNm } from '@/utils/geodesy';
import { measureLeg } from '@/utils/legs';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CourseIndicator } from './CourseIndicator';

/** The strip's row for the active point. A tap opens that point's card. */
export function ActivePointRow(): ReactNode {
  const { activePoint, press, clock } = useServices();
  const { openPage } = useNavigator();
  const course = useStore(activePoint.store);
  const position = usePosition();
  const unit = useSetting('distanceUnit');
  const { point } = course;
  if (!point) return null;

  const leg = position && measureLeg(position, point, clock.now());
  const nm = leg?.nm ?? null;
  const start = courseStart(course, position);

  return (
    <View role="group" aria-label="Active point" style={styles.row}>
      <Touchable style={styles.guidance} onPress={() => void press.onMap.show(point)}>
        <View style={styles.figures}>
          <Text
            variant="row"
            weight="bold"
            color="stripCourse"
            numberOfLines={1}
            style={styles.name}
          >
            {point.label ?? 'Point'}
          </Text>
          <Text variant="row" weight="bold" color="stripText" numeric>
            {formatBearing(leg?.course ?? null)}
          </Text>
          <Text variant="row" weight="bold" color="stripText" numeric>
            {formatDistance(nm, unit)}
          </Text>
          <Text variant="detail" weight="semibold" color="stripLabel" numeric>
            {timeToGo(position, point)}
          </Text>
        </View>
        <CourseIndicator
          rightOfCourseNm={
            position && start && crossTrackNm(start, course.leg?.to ?? point, position)
          }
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
