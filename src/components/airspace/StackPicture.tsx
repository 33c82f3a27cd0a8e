import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { radius } from '@/constants/theme';
import { typography } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import type { Box } from '@/models/camera';
import { sideViewOf } from '@/services/airspace/sideView';
import type { Shelf } from '@/services/airspace/stack';
import { kindLabels } from '@/services/airspace/words';
import { formatFeet, formatWhole } from '@/utils/format';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ShelfBlock } from './ShelfBlock';

const LEAST_HEIGHT = 68;
const LEAST_STEP = 28;
const GROUND = 4;
const AXIS = 42;
const AXIS_WITH_AGL = 68;
const TAG = { width: 64, height: 20 };
const GAP = 6;
const LETTER_WIDTH = 7.5;
const SEAM = 1.5;
const LINE = typography.label.lineHeight;

interface StackPictureProps {
  stack: Shelf[];
  groundFt: number | null;
  altitudeFt: number | null;
  chosenId: number | undefined;
}

/** The stack from the side, with the airplane's altitude through it. It is not to scale. */
export function StackPicture({
  stack,
  groundFt,
  altitudeFt,
  chosenId,
}: StackPictureProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { steps, levels, blocks, stepOf } = sideViewOf(stack, groundFt);
  const sky = Math.max(LEAST_HEIGHT, steps * LEAST_STEP);
  const yOf = (step: number): number => sky * (1 - step / steps);
  const axis = levels.some(({ label }) => label.endsWith('AGL')) ? AXIS_WITH_AGL : AXIS;
  const room = width - axis - (altitudeFt === null ? SEAM : TAG.width + GAP);
  const boxes = blocks.map(({ left, right, top, bottom }): Box => ({
    x: axis + GAP + left * room,
    y: yOf(top) + SEAM,
    width: Math.max(0, (right - left) * room - GAP),
    height: Math.max(0, yOf(bottom) - yOf(top) - 2 * SEAM),
  }));
  const yourY = altitudeFt === null ? null : yOf(stepOf(altitudeFt));

  return (
    <View
      accessible
      role="img"
      aria-label={`Airspace from the side${altitudeFt === null ? '' : `. You are at ${formatFeet(altitudeFt)}`}`}
      style={{ height: sky + GROUND }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={sky + GROUND}>
        <Path
          d={levels.map(({ step }) => `M${axis + 3} ${yOf(step)}H${width}`).join('')}
          stroke={colors.hairline}
        />
        <Rect y={sky} width={width} height={GROUND} rx={GROUND / 2} fill={colors.switchOff} />
        {blocks.map(({ shelf: { id, kind } }, index) => (
          <ShelfBlock key={id} kind={kind} box={boxes[index]} isChosen={id === chosenId} />
        ))}
        {yourY !== null && (
          <Path
            d={`M${axis + 3} ${yourY}H${width - TAG.width}`}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeDasharray="0.1 4"
            strokeLinecap="round"
          />
        )}
      </Svg>
      {levels.map(({ step, label }) => (
        <Text
          key={step}
          {...SMALL}
          color="secondary"
          style={[styles.level, { top: yOf(step) - LINE / 2, width: axis }]}
        >
          {label}
        </Text>
      ))}
      {boxes.map(({ x, y, width: across, height }, index) => (
        <Text
          key={blocks[index].shelf.id}
          {...SMALL}
          centered
          style={[
            styles.name,
            { left: x, width: across, top: clearOf(yourY, y, height) - LINE / 2 },
          ]}
        >
          {kindLabels(blocks[index].shelf).find(({ length }) => length * LETTER_WIDTH < across)}
        </Text>
      ))}
      {yourY !== null && (
        <View
          style={[styles.tag, { top: yourY - TAG.height / 2, backgroundColor: colors.accentFill }]}
        >
          <Icon name="airplane" size={11} color="onFill" />
          <Text {...SMALL} color="onFill">
            {formatWhole(altitudeFt)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** The middle of a block, or of its larger part where the airplane's line cuts it. */
function clearOf(lineY: number | null, top: number, height: number): number {
  const middle = top + height / 2;
  if (lineY === null || Math.abs(lineY - middle) > LINE || height < 2 * LINE) return middle;
  return (lineY + (lineY > middle ? top : top + height)) / 2;
}

const SMALL = {
  variant: 'label',
  numeric: true,
  allowFontScaling: false,
  numberOfLines: 1,
} as const;

const styles = StyleSheet.create({
  level: { position: 'absolute', textAlign: 'right' },
  name: { position: 'absolute' },
  tag: {
    ...TAG,
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.round,
  },
});
