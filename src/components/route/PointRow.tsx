import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ink } from '@/constants/chartInks';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const DOT = 12;

interface PointRowProps {
  name: string;
  /** The leg that leads to it. */
  detail: string;
  stage: 'passed' | 'next' | 'ahead';
  isFirst: boolean;
  isLast: boolean;
  onPickLeg?: () => void;
  /** Buttons at the right. */
  children: ReactNode;
}

/** A stop on the line that runs down the list. */
export function PointRow({
  name,
  detail,
  stage,
  isFirst,
  isLast,
  onPickLeg,
  children,
}: PointRowProps): ReactNode {
  const styles = useStyles();
  const isNext = stage === 'next';
  const content = (
    <>
      <View style={styles.rail}>
        <View style={[styles.line, isNext && styles.flown, isFirst && styles.unseen]} />
        <View style={[styles.dot, (isFirst || isLast) && styles.end, isNext && styles.flown]} />
        <View style={[styles.line, isLast && styles.unseen]} />
      </View>
      <View style={styles.words}>
        <Text
          variant="row"
          weight={isNext ? 'bold' : 'medium'}
          color={stage === 'passed' ? 'secondary' : 'text'}
        >
          {name}
        </Text>
        <Text variant="detail" color="secondary" numeric>
          {detail}
        </Text>
      </View>
    </>
  );
  return (
    <View role="group" aria-label={name} style={[styles.row, isNext && styles.next]}>
      {onPickLeg ? (
        <Touchable
          role="radio"
          aria-label={`Leg to ${name}, ${detail}`}
          aria-checked={isNext}
          style={styles.main}
          onPress={onPickLeg}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  next: { backgroundColor: colors.accentWash },
  main: { flex: 1, flexDirection: 'row', gap: space.md, paddingLeft: space.lg },
  words: { flex: 1, paddingVertical: 7 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 3, backgroundColor: colors.switchOff },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.round,
    borderWidth: 2.5,
    borderColor: colors.secondary,
  },
  end: { backgroundColor: colors.secondary },
  flown: { backgroundColor: ink.course, borderColor: ink.course },
  unseen: { opacity: 0 },
}));
