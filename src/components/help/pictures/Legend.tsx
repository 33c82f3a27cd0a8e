import type { ReactNode } from 'react';
import Svg, { G, Rect } from 'react-native-svg';
import { backdropInk, ink } from '@/constants/chartInks';
import { radius } from '@/constants/theme';
import { trafficInk } from '@/constants/traffic';
import { useTheme } from '@/hooks/useTheme';
import { Airplane, CasedLine, Course, ring, Target, Tfr, ThinLine, Tower } from './marks';

const SIDE = 56;

const SYMBOLS = {
  ownship: <Airplane y={-2} />,
  lastKnown: <Airplane y={-2} color={ink.ownshipStale} />,
  placed: (
    <CasedLine
      d={`${ring(0, 0, 13)}M6 0H20M-6 0H-20M0 6V20M0-6V-20`}
      color={ink.placed}
      width={3}
    />
  ),
  course: <Course d={`M-19 19L2-2${ring(9, -9, 10)}`} />,
  rings: <ThinLine d={ring(0, 0, 10) + ring(0, 0, 21)} />,
  traffic: <Target turnDeg={35} color={trafficInk.airborne} />,
  tfr: (
    <>
      <Tfr x={9} y={9} r={12} upcoming />
      <Tfr x={-8} y={-8} r={13} />
    </>
  ),
  obstacle: <Tower y={9} />,
};

export type LegendName = keyof typeof SYMBOLS;

export function Legend({ name }: { name: LegendName }): ReactNode {
  const { land } = backdropInk[useTheme().isNight ? 'night' : 'day'];
  return (
    <Svg width={SIDE} height={SIDE} aria-hidden>
      <Rect width={SIDE} height={SIDE} rx={radius.row} fill={land} />
      <G transform={`translate(${SIDE / 2} ${SIDE / 2})`}>{SYMBOLS[name]}</G>
    </Svg>
  );
}
