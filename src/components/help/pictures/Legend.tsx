import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { advisoryInk, backdropInk, ink } from '@/constants/chartInks';
import { PIREP_SYMBOLS } from '@/constants/pirepSymbols';
import { ECHOES } from '@/constants/radar';
import { radius } from '@/constants/theme';
import { trafficInk } from '@/constants/traffic';
import { useTheme } from '@/hooks/useTheme';
import { FieldMarks, HeightMarks, NavaidMarks } from './aeronauticalMarks';
import {
  Airplane,
  CasedLine,
  Course,
  LastKnownAirplane,
  ring,
  Target,
  Tfr,
  ThinLine,
  Tower,
} from './marks';

const SIDE = 56;

/** Outermost first. */
const ECHO_OUTLINES = [
  'M-20 18V4h4v-10h6v-8h8v-6h18v4h4v16h-4v8h-8v6h-10v4Z',
  'M-13 11V0h6v-8h8v-6h13v12h-4v6h-8v7Z',
  'M-7 6V0h4v-5h6v-4h7v7h-4v4h-6v4Z',
  'M0 0v-4h6v4Z',
];

const SYMBOLS = {
  ownship: <Airplane />,
  lastKnown: <LastKnownAirplane y={-2} />,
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
  radar: ECHO_OUTLINES.map((d, level) => <Path key={d} d={d} fill={ECHOES[level].color} />),
  advisory: (
    <>
      <Path
        d="M-7-15L15-10L9 14L-15 9Z"
        fill="none"
        stroke={advisoryInk.convective}
        strokeOpacity={0.32}
        strokeWidth={8}
      />
      <CasedLine d="M-10-20L20-13L12 19L-20 12Z" color={advisoryInk.convective} width={2.5} />
    </>
  ),
  pirep: (
    <>
      <Rect x={-11} y={-11} width={22} height={22} rx={6} fill={ink.dark} stroke={ink.halo} />
      <CasedLine d={PIREP_SYMBOLS.icing[2]} color={advisoryInk.ice} width={1.75} />
    </>
  ),
  stadium: <CasedLine d={ring(0, 0, 19)} color={ink.caution} width={1.5} dashes={[5, 7]} />,
  obstacle: <Tower y={9} />,
  fields: <FieldMarks />,
  heights: <HeightMarks />,
  navaid: <NavaidMarks />,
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
