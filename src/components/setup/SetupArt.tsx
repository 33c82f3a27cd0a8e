import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { setupInk } from '@/constants/downloadInks';
import { AIRPLANE_OUTLINE } from '@/constants/symbols';
import { fontFamily } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

const HEADING_DEG = 25;
const TICK_DEGREES = Array.from({ length: 72 }, (_, index) => index * 5);
const CARDINALS: Record<number, string | undefined> = { 0: 'N', 90: 'E', 180: 'S', 270: 'W' };
const LINE_SHIFTS = [-700, -560, -420, -280, -140, 0, 140, 280, 420, 560];

const tickLength = (degrees: number): number =>
  degrees % 30 === 0 ? 11 : degrees % 10 === 0 ? 7 : 4;

/** The icon's sky, crossed by lines of equal variation. It fills its parent. */
export function SetupSky(): ReactNode {
  const [top, bottom] = setupInk.sky[useTheme().isNight ? 'night' : 'day'];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 1000 1000"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={top} />
          <Stop offset="1" stopColor={bottom} />
        </LinearGradient>
      </Defs>
      <Rect width={1000} height={1000} fill="url(#sky)" />
      <G fill="none" stroke={setupInk.line} strokeOpacity={0.08} strokeWidth={1.5}>
        {LINE_SHIFTS.map((shift) => (
          <Path key={shift} d={`M${300 + shift} 1040c60-360 210-730 500-1100`} />
        ))}
      </G>
    </Svg>
  );
}

/** The airplane on its course, inside a compass rose. */
export function SetupRose({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-112 -112 224 224">
      <Circle
        r={96}
        fill={setupInk.line}
        fillOpacity={0.06}
        stroke={setupInk.line}
        strokeOpacity={0.7}
      />
      <Circle r={58} fill={setupInk.line} fillOpacity={0.07} />
      {TICK_DEGREES.map((degrees) => (
        <G key={degrees} transform={`rotate(${degrees})`} opacity={0.75}>
          <Path d={`M0-96v${tickLength(degrees)}`} stroke={setupInk.line} />
          {CARDINALS[degrees] && (
            <Text
              y={-70}
              fill={setupInk.line}
              fontFamily={fontFamily.semibold}
              fontSize={12}
              textAnchor="middle"
            >
              {CARDINALS[degrees]}
            </Text>
          )}
        </G>
      ))}
      <G transform={`rotate(${HEADING_DEG})`}>
        <G fill="none" stroke={setupInk.isogon} strokeWidth={3.5} strokeLinecap="round">
          <Path d="M0-38V-104" />
          <Path d="M0 50V116" strokeDasharray="7 9" />
          <Circle cy={-110} r={5.5} />
        </G>
        <Path d={AIRPLANE_OUTLINE} fill={setupInk.line} transform="scale(2.1)" />
      </G>
    </Svg>
  );
}
