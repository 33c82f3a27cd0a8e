import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { typography } from '@/constants/typography';
import { DASH } from '@/utils/format';
import { Text } from '../../common/Text';

const FIGURES = new RegExp(`([\\d.,]+°?|${DASH})`);

interface FigureLineProps {
  /** Its numbers are set large, and the words between them small. */
  text: string;
  timeEnRoute: string | null;
}

export function FigureLine({ text, timeEnRoute }: FigureLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="heading" weight="bold" numeric>
        {text.split(FIGURES).map((part, index) =>
          index % 2 === 1 ? (
            part
          ) : (
            <Text
              key={index}
              variant="heading"
              weight="medium"
              color="secondary"
              style={part === ' ' ? styles.gap : styles.words}
            >
              {part}
            </Text>
          ),
        )}
      </Text>
      {timeEnRoute && timeEnRoute !== DASH && (
        <Text variant="detail" weight="semibold" color="secondary">
          {timeEnRoute}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  // The heading's line height stays, since a phone takes a line's height from its first run.
  words: { fontSize: typography.detail.fontSize, letterSpacing: 0 },
  gap: { letterSpacing: space.xs },
});
