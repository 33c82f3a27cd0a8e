import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { radius, space } from '@/constants/theme';
import { fontFamily } from '@/constants/typography';
import { makeStyles } from '@/hooks/makeStyles';
import { useTheme } from '@/hooks/useTheme';
import type { TrackedFlight } from '@/models/flights';
import type { Point } from '@/models/geo';
import { fromAbove, fromTheSide, highestFt } from '@/services/flights/trackSketch';
import { formatFeet, formatZulu } from '@/utils/format';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { TerrainFact } from '../terrain/TerrainFact';

const PLAN_HEIGHT = 200;
const SIDE_HEIGHT = 96;
const MARGIN = 30;
const LEAST_TOP_FT = 1000;

const pathOf = (line: Point[]): string =>
  `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

function End({ at, name, fill }: { at: Point; name: string | null; fill: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Circle cx={at.x} cy={at.y} r={5} fill={fill} stroke={colors.text} strokeWidth={2} />
      <SvgText
        x={at.x}
        y={at.y + (at.y < PLAN_HEIGHT / 2 ? -11 : 20)}
        fill={colors.text}
        fontSize={12}
        fontFamily={fontFamily.bold}
        textAnchor="middle"
      >
        {name ?? ''}
      </SvgText>
    </>
  );
}

/** The track from above, and its altitude against time. */
export function TrackPicture({ flight, track }: TrackedFlight): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const plan = fromAbove(track, { width, height: PLAN_HEIGHT }, MARGIN);
  const topFt = highestFt(track);
  const side = fromTheSide(
    track,
    { width, height: SIDE_HEIGHT - 2 },
    Math.max(LEAST_TOP_FT, 1.15 * (topFt ?? 0)),
  );
  const pen = {
    fill: 'none',
    stroke: colors.accent,
    strokeWidth: 2.5,
    strokeLinejoin: 'round',
  } as const;

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label="The track, with north up"
        style={styles.frame}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={PLAN_HEIGHT}>
          <Path d={pathOf(plan)} {...pen} />
          <End at={plan[0]} name={flight.from} fill={colors.card} />
          <End
            at={plan[plan.length - 1]}
            name={flight.to === flight.from ? null : flight.to}
            fill={colors.text}
          />
        </Svg>
      </View>
      <View style={styles.side}>
        <TerrainFact
          name="Highest GPS altitude"
          value={topFt === null ? null : formatFeet(topFt)}
          otherwise="Not recorded"
        />
        {side.length > 0 && (
          <>
            <View accessible role="img" aria-label="Altitude against time" style={styles.frame}>
              <Svg width={width} height={SIDE_HEIGHT}>
                <Path
                  d={side.map((line) => `${pathOf(line)}V${SIDE_HEIGHT}H${line[0].x}Z`).join('')}
                  fill={colors.accent}
                  fillOpacity={0.16}
                />
                <Path d={side.map(pathOf).join('')} {...pen} />
              </Svg>
            </View>
            <View style={styles.times}>
              {[flight.takeoffAt, flight.endedAt].map((at, index) => (
                <Text key={index} variant="caption" color="secondary" numeric>
                  {formatZulu(at)}
                </Text>
              ))}
            </View>
          </>
        )}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { borderRadius: radius.row, overflow: 'hidden', backgroundColor: colors.neutralWash },
  side: { gap: space.xs },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
}));
