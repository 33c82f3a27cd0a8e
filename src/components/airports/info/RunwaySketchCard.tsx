import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as Lettering } from 'react-native-svg';
import { ink } from '@/constants/chartInks';
import { AIRPLANE_OUTLINE } from '@/constants/symbols';
import { fontFamily } from '@/constants/typography';
import { usePosition } from '@/hooks/usePosition';
import { useTheme } from '@/hooks/useTheme';
import type { Runway } from '@/models/airports';
import { placeRunwayNumbers } from '@/services/airports/runwayNumbers';
import { sketchRunways, type RunwaySketch } from '@/services/airports/runwaySketch';
import { closureOf, type ClosedRunway } from '@/services/runways/closures';
import { crossesAlong } from '@/services/runways/crosses';
import { formatFeet } from '@/utils/format';
import { roundFigureBelow } from '@/utils/roundFigure';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';

const HEIGHT = 280;
const MARGIN_PT = 36;
const SCALE_BAR_MAX_PT = 80;

function EndNumbers({ sketch, width }: { sketch: RunwaySketch; width: number }): ReactNode {
  const { colors } = useTheme();
  const numbers = useMemo(
    () => placeRunwayNumbers(sketch.runways, { width, height: HEIGHT }),
    [sketch, width],
  );
  // An edge in the card's color goes down first, for a number that has to lie on a runway.
  return [colors.card, undefined].flatMap((stroke) =>
    numbers.map(({ id, middle: { x, y }, angleDeg }, index) => (
      <G key={`${stroke} ${index}`} transform={`translate(${x} ${y}) rotate(${angleDeg})`}>
        <Lettering
          y={4.3}
          textAnchor="middle"
          fontFamily={fontFamily.bold}
          fontSize={12}
          fill={colors.accent}
          stroke={stroke}
          strokeWidth={3}
        >
          {id}
        </Lettering>
      </G>
    )),
  );
}

function Airplane({ toSketch }: RunwaySketch): ReactNode {
  const position = usePosition();
  if (!position || position.source === 'manual') return null;
  const { x, y } = toSketch(position);
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${position.trackDeg ?? 0}) scale(0.8)`}
      fill={ink.ownship}
      stroke={ink.light}
    >
      {[4, 0].map((strokeWidth) =>
        position.trackDeg === null ? (
          <Circle key={strokeWidth} r={9} strokeWidth={strokeWidth} />
        ) : (
          <Path key={strokeWidth} d={AIRPLANE_OUTLINE} strokeWidth={strokeWidth} />
        ),
      )}
    </G>
  );
}

function Crosses({ sketch, closed }: { sketch: RunwaySketch; closed: ClosedRunway[] }): ReactNode {
  const { colors } = useTheme();
  return sketch.runways.map(({ runway, ends }) => {
    const closure = closureOf(closed, runway);
    if (!closure) return null;
    const strokes = crossesAlong(...ends)
      .map(([a, b]) => `M${a.x} ${a.y}L${b.x} ${b.y}`)
      .join('');
    return (
      <G key={runway.ids} strokeLinecap="round">
        <Path d={strokes} stroke={colors.card} strokeWidth={6} />
        <Path
          d={strokes}
          stroke={colors[closure.isCertain ? 'danger' : 'caution']}
          strokeWidth={3}
        />
      </G>
    );
  });
}

export function RunwaySketchCard({
  runways,
  closed,
}: {
  runways: Runway[];
  closed: ClosedRunway[];
}): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(HEIGHT);
  const sketch = useMemo(
    () => sketchRunways(runways, { width, height: HEIGHT, marginPt: MARGIN_PT }),
    [runways, width],
  );
  const undrawn = runways.filter(
    (runway) => !sketch?.runways.some((drawn) => drawn.runway === runway),
  );
  const caption = undrawn.length > 0 && (
    <Text variant="caption" color="secondary" centered>
      Not drawn, for lack of surveyed ends: {undrawn.map(({ ids }) => ids).join(', ')}
    </Text>
  );
  if (!sketch) return caption;

  const barFt = roundFigureBelow(SCALE_BAR_MAX_PT / sketch.ptPerFoot);
  const small = { fontFamily: fontFamily.semibold, fontSize: 11, fill: colors.secondary };
  const rule = { stroke: colors.secondary, strokeWidth: 1.5, fill: 'none' };
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label="Sketch of the runways, true north up"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <Svg width="100%" height={HEIGHT}>
          {sketch.runways.map(({ runway, ends: [a, b], widthPt }) => (
            <Line
              key={runway.ids}
              x1={a.x}
              y1={a.y}
              x2={b.x}
              y2={b.y}
              stroke={colors.text}
              strokeWidth={widthPt}
            />
          ))}
          <Crosses sketch={sketch} closed={closed} />
          <EndNumbers sketch={sketch} width={width} />
          <Path d="M8 38V16M3 22L8 16L13 22" {...rule} />
          <Lettering x={4} y={11} {...small}>
            N
          </Lettering>
          <Path d={`M1 ${HEIGHT - 6}v5h${barFt * sketch.ptPerFoot}v-5`} {...rule} />
          <Lettering y={HEIGHT - 10} {...small}>
            {formatFeet(barFt)}
          </Lettering>
          <Airplane {...sketch} />
        </Svg>
      </View>
      {caption}
    </Card>
  );
}
