import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { PEN_LOOKS } from '@/constants/pens';
import { useTheme } from '@/hooks/useTheme';
import { Airplane, Caption, ring } from './marks';

const RULES = 'M-112 26H112V210H-112ZM-112 46H112M-112 146H112M30 146V210M-40 26V46';
const FEATHER = 'M62 122L-66 62L-60 73L-72 78Z';
const HOLD = 'M72 64h20a8 8 0 0 1 0 16h-20a8 8 0 0 1 0-16Z';

/** An approach plate in outline, inverted at night as the real ones are. */
export function PlateSketch(): ReactNode {
  const { colors } = useTheme();
  const { day, opacity } = PEN_LOOKS.highlighter;
  return (
    <>
      <Rect
        x={-124}
        y={14}
        width={248}
        height={200}
        rx={4}
        fill={colors.card}
        stroke={colors.hairline}
      />
      <G fill="none" stroke={colors.text} strokeLinejoin="round">
        <Path d={RULES + HOLD + ring(-84, 120, 16)} />
        <Path d={FEATHER} fill={colors.neutralWash} />
        <Path d="M82 128Q104 128 96 84" strokeDasharray={[3, 4]} strokeWidth={2} />
        <Path d="M62 122l18 7" strokeWidth={5} />
        <Path d="M-98 162H-60L10 188" strokeWidth={2.5} />
      </G>
      <Path d="M48 172H94" stroke={day} opacity={opacity} strokeWidth={18} strokeLinecap="round" />
      <Caption x={-76} y={36} text="110.9" color={colors.text} />
      <Caption x={36} y={36} text="ILS or LOC RWY 11" color={colors.text} />
      <Caption x={-84} y={120} text="MSA" color={colors.text} />
      <Caption x={71} y={172} text="DA 308" color={colors.text} />
      <Airplane x={-12} y={93} turnDeg={112} />
    </>
  );
}
