import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';
import { fontFamily } from '@/constants/typography';
import { RADIANS_PER_DEGREE } from '@/constants/units';
import { useTheme } from '@/hooks/useTheme';
import type { Point } from '@/models/geo';
import type { Satellite } from '@/models/sky';
import { clamp } from '@/utils/clamp';
import { SATELLITE_LOOKS, satelliteUse } from './satelliteLooks';

const REACH = 150;
const HORIZON = 122;
const SATELLITE_RADIUS = 12;
const RING_ELEVATIONS = [0, 30, 60];
const CENTRED_TEXT = { fontFamily: fontFamily.semibold, textAnchor: 'middle' } as const;
const BASELINE_DROP = 4;

function polar(azimuthDeg: number, radius: number): Point {
  const angle = azimuthDeg * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

const radiusAt = (elevationDeg: number): number => HORIZON * (1 - clamp(elevationDeg, 0, 90) / 90);

/** The sky with true north at the top, the horizon at the rim and the zenith in the middle. */
export function SkyPlot({ satellites }: { satellites: Satellite[] }): ReactNode {
  const { colors } = useTheme();
  const usedLast = [...satellites].sort((a, b) => Number(a.usedInFix) - Number(b.usedInFix));
  return (
    <View accessible role="img" aria-label="Sky plot" style={styles.plot}>
      <Svg width="100%" height="100%" viewBox={`${-REACH} ${-REACH} ${2 * REACH} ${2 * REACH}`}>
        <Circle r={HORIZON} fill={colors.accentWash} />
        <G stroke={colors.switchOff} fill="none">
          {RING_ELEVATIONS.map((elevation) => (
            <Circle key={elevation} r={radiusAt(elevation)} />
          ))}
          <Line x1={-HORIZON} x2={HORIZON} />
          <Line y1={-HORIZON} y2={HORIZON} />
        </G>
        {[...'NESW'].map((letter, quarter) => {
          const { x, y } = polar(90 * quarter, REACH - 10);
          return (
            <SvgText
              key={letter}
              x={x}
              y={y + BASELINE_DROP}
              fontSize={12}
              fill={colors.secondary}
              {...CENTRED_TEXT}
            >
              {letter}
            </SvgText>
          );
        })}
        {usedLast.map((satellite) => {
          const { constellation, number, place } = satellite;
          if (!place) return null;
          const { x, y } = polar(place.azimuthDeg, radiusAt(place.elevationDeg));
          const { fill, rim, text } = SATELLITE_LOOKS[satelliteUse(satellite)];
          return (
            <G key={constellation + number}>
              <Circle
                cx={x}
                cy={y}
                r={SATELLITE_RADIUS}
                fill={colors[fill]}
                stroke={colors[rim]}
                strokeWidth={1.5}
              />
              <SvgText
                x={x}
                y={y + BASELINE_DROP}
                fontSize={number > 99 ? 9.5 : 11}
                fill={colors[text]}
                {...CENTRED_TEXT}
              >
                {number}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { alignSelf: 'center', width: '100%', maxWidth: 2 * REACH, aspectRatio: 1 },
});
