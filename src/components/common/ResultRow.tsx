import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useCourseTo } from '@/hooks/useCourseTo';
import type { SearchResult } from '@/models/search';
import { withDotsTied } from '@/services/airports/airportWords';
import type { IconName } from './Icon';
import { Emblem } from './StateView';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';
import { RestrictionBadge } from './RestrictionBadge';

const EMBLEMS: Record<SearchResult['kind'], { icon: IconName; tone: Tone }> = {
  airport: { icon: 'airplane', tone: 'accent' },
  navaid: { icon: 'radio', tone: 'good' },
  visualWaypoint: { icon: 'flag', tone: 'caution' },
  fix: { icon: 'triangle-outline', tone: 'neutral' },
  position: { icon: 'locate', tone: 'danger' },
  address: { icon: 'location', tone: 'danger' },
};

interface ResultRowProps {
  result: SearchResult;
  onPress: (result: SearchResult) => void;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function ResultRow({ result, onPress, children }: ResultRowProps): ReactNode {
  const course = useCourseTo(result.point);
  return (
    <View style={[styles.row, styles.whole]}>
      <Touchable style={[styles.row, styles.main]} onPress={() => onPress(result)}>
        <Emblem size={32} {...EMBLEMS[result.kind]} />
        <View style={styles.words}>
          <Text weight="medium">{withDotsTied(result.title)}</Text>
          <View style={styles.details}>
            {[result.detail, course && `${course.bearing} ${course.distance}`].map(
              (words, index) =>
                words ? (
                  <Text
                    key={index}
                    variant="caption"
                    color="secondary"
                    numeric
                    style={styles.detail}
                  >
                    {withDotsTied(words)}
                  </Text>
                ) : null,
            )}
          </View>
          <RestrictionBadge restriction={result.restriction} />
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  whole: { paddingRight: space.sm },
  main: {
    flex: 1,
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: 10,
  },
  words: { flex: 1, alignItems: 'flex-start', gap: 1 },
  details: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  detail: { flexShrink: 1 },
});
