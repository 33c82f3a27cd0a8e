import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { aeronauticalInk, type AeronauticalInks } from '@/constants/aeronauticalInks';
import * as paths from '@/constants/chartSymbols';
import { useTheme } from '@/hooks/useTheme';
import { Caption } from './marks';

const useInks = (): AeronauticalInks => aeronauticalInk[useTheme().isNight ? 'night' : 'day'];

export function FieldMarks(): ReactNode {
  const { blue, magenta, halo } = useInks();
  return (
    <>
      <G transform="translate(-9 -9)" fill={blue}>
        <Path d={paths.FUEL_TICKS} />
        <Circle r={6.5} />
        <Path d={paths.RUNWAY_BAR} stroke={halo} strokeWidth={2.2} strokeLinecap="round" />
      </G>
      <Circle cx={11} cy={11} r={5.25} fill={halo} stroke={magenta} strokeWidth={2.5} />
    </>
  );
}

export function HeightMarks(): ReactNode {
  const { blue, blueEdge } = useInks();
  return (
    <>
      <Circle r={22} fill={blueEdge} fillOpacity={0.06} stroke={blueEdge} strokeWidth={1.7} />
      <Caption y={-7} text="100" color={blue} />
      <Path d="M-10 0H10" stroke={blue} />
      <Caption y={7} text="30" color={blue} />
    </>
  );
}

export function NavaidMarks(): ReactNode {
  const { navaid, victor, halo } = useInks();
  return (
    <G fill={halo} strokeWidth={1.2}>
      <Path d="M-11 9L14-12" stroke={victor} strokeOpacity={0.38} strokeWidth={2.2} />
      <Path d={paths.FIX_TRIANGLE} transform="translate(14 -12)" stroke={victor} />
      <Path d={paths.VOR_HEXAGON} transform="translate(-11 9)" stroke={navaid} />
      <Circle cx={-11} cy={9} r={1.5} fill={navaid} />
    </G>
  );
}
