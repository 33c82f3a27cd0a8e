import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { AMBER_WITHIN_FT, clearanceInk, hatchInk, RED_WITHIN_FT } from '@/constants/terrain';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { heightToShowFt, type ProfileScale } from '@/services/airspace/profileShapes';
import type { ShelfStretch } from '@/services/airspace/stack';
import type { GroundProfile } from '@/services/terrain/profile';
import { clamp } from '@/utils/clamp';
import { formatFeet } from '@/utils/format';
import { ProfileShelves } from '../airspace/ProfileShelves';
import { Text } from '../common/Text';

const GROUND_HEIGHT = 72;
const AIRSPACE_HEIGHT = 124;
const TRIP_HEIGHT = 170;
const HEADROOM = 20;
const FOOTING = 5;
const LEAST_RANGE_FT = 500;
// Any higher, and the aircraft's line would flatten the ground to nothing.
const ALTITUDE_SHOWN_WITHIN_FT = 3000;
const SHOWN_OVER_PLAN_FT = 1000;
const HATCH_PITCH = 7;
const DOT_RADIUS = 4;

/** What a planned trip adds to a measurement. */
export interface ProfilePlan {
  altitudeFt: number | null;
  highestMarkFt: number;
  marks(scale: ProfileScale): ReactNode;
}

interface ProfileGraphProps extends GroundProfile {
  plan?: ProfilePlan;
  shelves: ShelfStretch[];
}

interface Stretch {
  left: number;
  right: number;
  /** Empty where the ground is unknown. */
  tops: { x: number; feet: number }[];
}

function stretchesOf(columnsFt: (number | null)[], width: number): Stretch[] {
  const pitch = width / columnsFt.length;
  const stretches: Stretch[] = [];
  columnsFt.forEach((feet, index) => {
    if (index === 0 || (feet === null) !== (columnsFt[index - 1] === null)) {
      stretches.push({ left: index * pitch, right: 0, tops: [] });
    }
    const stretch = stretches[stretches.length - 1];
    stretch.right = (index + 1) * pitch;
    if (feet !== null) stretch.tops.push({ x: (index + 0.5) * pitch, feet });
  });
  return stretches;
}

function hatching({ left, right }: Stretch, height: number): string {
  let path = '';
  for (let foot = left - height; foot < right; foot += HATCH_PITCH) {
    const [from, to] = [Math.max(left, foot), Math.min(right, foot + height)];
    path += `M${from} ${height - from + foot}L${to} ${height - to + foot}`;
  }
  return path;
}

function useFlyingAltitudeFt(): number | null {
  const { ownship, terrain } = useServices();
  const isAloft = useStore(terrain.store, ({ clearance }) => typeof clearance !== 'string');
  return useStore(ownship.store, ({ fix }) => (isAloft ? (fix?.altitudeFtMsl ?? null) : null));
}

/** The ground and the airspace from the side. Ground near the planned or flown altitude is red or amber. */
export function ProfileGraph({
  columnsFt,
  lengthNm,
  highest,
  shelves,
  plan,
}: ProfileGraphProps): ReactNode {
  const styles = useStyles();
  const { colors, isNight } = useTheme();
  const [width, setWidth] = useState(0);
  const liveFt = useFlyingAltitudeFt();
  const plannedFt = plan?.altitudeFt ?? null;
  // Of the two, the lower is nearer the ground.
  const flyingFt = Math.min(liveFt ?? Infinity, plannedFt ?? Infinity);
  const hasSky = plan !== undefined || shelves.length > 0;
  const height = plan ? TRIP_HEIGHT : hasSky ? AIRSPACE_HEIGHT : GROUND_HEIGHT;
  const topFt = Math.max(
    heightToShowFt(shelves, highest?.elevationFt ?? 0),
    plan?.highestMarkFt ?? 0,
    plannedFt === null ? 0 : plannedFt + SHOWN_OVER_PLAN_FT,
  );
  const altitudeFt =
    liveFt !== null && (hasSky || liveFt - topFt < ALTITUDE_SHOWN_WITHIN_FT) ? liveFt : null;

  const floorFt = Math.min(0, ...columnsFt.map((feet) => feet ?? 0));
  const rangeFt = Math.max(LEAST_RANGE_FT, Math.max(topFt, altitudeFt ?? 0) - floorFt);
  const yOf = (feet: number): number =>
    height - FOOTING - ((feet - floorFt) / rangeFt) * (height - FOOTING - HEADROOM);
  const stretches = stretchesOf(columnsFt, width);
  const known = stretches.filter(({ tops }) => tops.length > 0);

  const skyline = ({ left, right, tops }: Stretch, top = 0, bottom = height): string => {
    const ys = tops.map(({ feet }) => clamp(yOf(feet), top, bottom));
    return `M${left} ${ys[0]}${tops.map(({ x }, index) => `L${x} ${ys[index]}`).join('')}H${right}`;
  };
  const [amberY, redY] = [AMBER_WITHIN_FT, RED_WITHIN_FT].map((feet) =>
    clamp(yOf(flyingFt - feet), 0, height),
  );
  const bands = [
    { top: amberY, bottom: height, fill: colors.switchOff },
    { top: redY, bottom: amberY, fill: clearanceInk.amber },
    { top: 0, bottom: redY, fill: clearanceInk.red },
  ];
  const scale = { width, height, lengthNm, columnsFt, yOf };
  const key = [
    ...(plannedFt === null ? [] : [`— Planned, ${formatFeet(plannedFt)}`]),
    ...(altitudeFt === null ? [] : [`- - You, ${formatFeet(altitudeFt)}`]),
  ];
  const summitShare = (highest?.alongNm ?? 0) / (lengthNm || 1);

  return (
    <View
      accessible
      role="img"
      aria-label="Terrain profile"
      style={[
        styles.graph,
        { height },
        hasSky && [styles.withAirspace, { height: height + HEADROOM }],
      ]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <ProfileShelves stretches={shelves} {...scale} />
        {plan?.marks(scale)}
        {bands.map(({ top, bottom, fill }) => (
          <Path
            key={fill}
            fill={fill}
            d={known
              .map((part) => `${skyline(part, top, bottom)}V${bottom}H${part.left}Z`)
              .join('')}
          />
        ))}
        <Path
          d={known.map((part) => skyline(part)).join('')}
          fill="none"
          stroke={colors.secondary}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path
          d={stretches
            .filter(({ tops }) => tops.length === 0)
            .map((gap) => hatching(gap, height))
            .join('')}
          stroke={hatchInk(isNight)}
          strokeOpacity={hasSky ? 0.35 : 1}
        />
        {altitudeFt !== null && (
          <Path
            d={`M0 ${yOf(altitudeFt)}H${width}`}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        )}
        {plannedFt !== null && (
          <Path d={`M0 ${yOf(plannedFt)}H${width}`} stroke={colors.text} strokeWidth={2} />
        )}
        {highest && (
          <Circle
            cx={clamp(summitShare * width, DOT_RADIUS, width - DOT_RADIUS)}
            cy={yOf(highest.elevationFt)}
            r={DOT_RADIUS}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      {key.length > 0 && (
        <Text
          variant="label"
          color={plannedFt === null ? 'accent' : 'text'}
          numeric
          allowFontScaling={false}
          style={[
            hasSky ? styles.altitudeBelow : styles.altitude,
            summitShare < 0.5 ? styles.atRight : styles.atLeft,
          ]}
        >
          {key.join('    ')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  graph: {
    borderRadius: radius.row,
    overflow: 'hidden',
    backgroundColor: colors.accentWash,
  },
  // Shelves fill the sky, so the key goes under the ground.
  withAirspace: { backgroundColor: colors.neutralWash },
  altitudeBelow: { position: 'absolute', bottom: 3 },
  altitude: { position: 'absolute', top: 3 },
  atLeft: { left: space.sm },
  atRight: { right: space.sm },
}));
