import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useSetting } from '@/hooks/useSetting';
import { clamp } from '@/utils/clamp';
import { formatDistance } from '@/utils/format';

const DOTS = [-1, -0.5, 0, 0.5, 1];
const ON_COURSE_NM = 0.05;
const HEIGHT = 10;
const NEEDLE_WIDTH = 4;

const percentAcross = (share: number): number => 50 + 50 * clamp(share, -1, 1);

/** As on a panel's indicator, the airplane is the middle and the needle is the course: fly to it. */
export function CourseIndicator({
  rightOfCourseNm,
  fullScaleNm,
}: {
  rightOfCourseNm: number | null;
  fullScaleNm: number;
}): ReactNode {
  const styles = useStyles();
  const unit = useSetting('distanceUnit');
  const needle = rightOfCourseNm === null ? null : percentAcross(-rightOfCourseNm / fullScaleNm);

  function inWords(): string {
    if (rightOfCourseNm === null) return 'Course deviation unknown';
    if (Math.abs(rightOfCourseNm) < ON_COURSE_NM) return 'On course';
    const side = rightOfCourseNm > 0 ? 'left' : 'right';
    return `Course is ${formatDistance(Math.abs(rightOfCourseNm), unit)} to the ${side}`;
  }

  return (
    <View accessible role="img" aria-label={inWords()} style={styles.scale}>
      <View style={styles.rail} />
      {DOTS.map((share) => (
        <View
          key={share}
          style={[styles.dot, share === 0 && styles.airplane, { left: `${percentAcross(share)}%` }]}
        />
      ))}
      {needle !== null && (
        <>
          <View
            style={[
              styles.swing,
              { left: `${Math.min(needle, 50)}%`, width: `${Math.abs(needle - 50)}%` },
            ]}
          />
          <View style={[styles.needle, { left: `${needle}%` }]} />
        </>
      )}
    </View>
  );
}

const mark = (width: number, height: number) =>
  ({
    position: 'absolute',
    width,
    height,
    marginLeft: -width / 2,
    borderRadius: radius.round,
  }) as const;

const useStyles = makeStyles(({ colors }) => ({
  scale: { height: HEIGHT, justifyContent: 'center', marginHorizontal: NEEDLE_WIDTH / 2 },
  rail: { height: 2, backgroundColor: colors.stripHairline },
  dot: { ...mark(4, 4), backgroundColor: colors.stripLabel },
  airplane: {
    ...mark(HEIGHT, HEIGHT),
    borderWidth: 1.5,
    borderColor: colors.stripText,
    backgroundColor: colors.strip,
  },
  swing: { position: 'absolute', height: 2, backgroundColor: colors.stripCourse },
  needle: { ...mark(NEEDLE_WIDTH, HEIGHT + 2), backgroundColor: colors.stripCourse },
}));
